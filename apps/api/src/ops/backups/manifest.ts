import { join } from "node:path";
import { z } from "zod";

// A backup is a tar file of `tables/`, `photos/`, `secrets.json` and, last, the manifest.
export const TABLES = "tables";
export const MANIFEST = "manifest.json";

const sqlName = z.string().regex(/^\w+$/);

export const manifestSchema = z.object({
  madeAt: z.iso.datetime(),
  format: z.int(),
  tables: z.array(z.object({ name: sqlName, batches: z.int() })),
  sequences: z.array(z.object({ name: sqlName, value: z.string() })),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type Progress = (step: string) => void;

/** Rows are kept as gzipped JSON arrays, which any PostgreSQL version reads. */
export function batchFile(folder: string, table: string, batch: number): string {
  return join(folder, TABLES, `${table}.${batch}.json.gz`);
}

/** A daily backup's photos are hard links in a folder beside its file, so a week of backups stores each photo once. */
export function photosBeside(file: string): string {
  return `${file.replace(/\.tar$/, "")}-photos`;
}
