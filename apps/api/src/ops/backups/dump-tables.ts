import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import pg from "pg";
import { withLongDeadline } from "#platform/db/deadlines";
import { storedFormat } from "#platform/db/migrate";
import { batchFile, type Manifest, type Progress, TABLES } from "./manifest";

const ROWS_IN_BATCH = 2000;

export async function listTables(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(({ name }) => name);
}

/** Returns the number of batches written. */
async function dumpTable(client: pg.ClientBase, table: string, folder: string): Promise<number> {
  await client.query(
    `declare dump no scroll cursor for select to_json(t.*)::text as json from ${pg.escapeIdentifier(table)} t`,
  );
  for (let batch = 0; ; batch++) {
    const { rows } = await client.query<{ json: string }>(`fetch ${ROWS_IN_BATCH} from dump`);
    if (rows.length === 0) {
      await client.query("close dump");
      return batch;
    }
    const text = `[${rows.map(({ json }) => json).join(",\n")}]`;
    await writeFile(batchFile(folder, table, batch), await promisify(gzip)(text));
  }
}

/** Writes every table as it was at one instant. */
export async function dumpTables(pool: pg.Pool, folder: string, progress: Progress): Promise<Manifest> {
  await mkdir(join(folder, TABLES));
  return withLongDeadline(pool, async (client) => {
    await client.query("begin isolation level repeatable read read only");
    const madeAt = new Date().toISOString();
    const format = await storedFormat(client);
    const tables: Manifest["tables"] = [];
    for (const name of await listTables(client)) {
      progress(`Saving ${name}`);
      tables.push({ name, batches: await dumpTable(client, name, folder) });
    }
    const { rows: sequences } = await client.query<Manifest["sequences"][number]>(
      `select sequencename as name, last_value::text as value from pg_sequences
       where schemaname = 'public' and last_value is not null`,
    );
    return { madeAt, format, tables, sequences };
  });
}
