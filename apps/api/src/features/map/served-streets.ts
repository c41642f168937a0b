import { createHash } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import type { StreetMapInfo, StreetRange } from "@watch/shared/contracts/map";
import { missing } from "#platform/errors";
import { perRuntime, type Runtime } from "#platform/runtime";
import { streetFilePath } from "./street-file";

type Streets = { version: string; bytes: Buffer<ArrayBuffer> };

const lastRead = perRuntime((): { stamp?: string; streets?: Streets } => ({}));

/** Notices a new import without a restart. */
async function currentStreets(runtime: Runtime): Promise<Streets | undefined> {
  const path = streetFilePath(runtime.settings.dataDir);
  const file = await stat(path).catch(() => undefined);
  if (!file) return undefined;
  const known = lastRead(runtime);
  const stamp = `${file.ino} ${file.mtimeMs}`;
  if (known.stamp !== stamp) {
    const bytes = await readFile(path);
    // Expo names a bundled asset by its MD5 too, so a phone can tell that it already has these tiles.
    Object.assign(known, {
      stamp,
      streets: { bytes, version: createHash("md5").update(bytes).digest("hex") },
    });
  }
  return known.streets;
}

export async function describeStreets(runtime: Runtime): Promise<StreetMapInfo> {
  const streets = await currentStreets(runtime);
  return { tiles: streets ? { version: streets.version, bytes: streets.bytes.length } : null };
}

export async function readStreetRange(
  runtime: Runtime,
  { version, offset, length }: StreetRange,
): Promise<Buffer<ArrayBuffer>> {
  const streets = await currentStreets(runtime);
  if (streets?.version !== version) throw missing();
  return streets.bytes.subarray(offset, offset + length);
}
