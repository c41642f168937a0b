import { readFile, stat } from "node:fs/promises";
import { sizes } from "@watch/shared/limits";
import { replaceStreetFile, streetFilePath } from "./street-file";
import { cutTiles } from "@watch/street-tiles/tiles/cut-tiles";
import { ExtractError } from "@watch/street-tiles/osm/extract-error";
import { packArchive } from "@watch/street-tiles/tiles/pmtiles-archive";
import { CUT_SMALLER, readExtract } from "@watch/street-tiles/read-extract";
import type { Bounds } from "@watch/street-tiles/plan/street-plan";

export type StreetMapImport = {
  extractPath: string;
  dataDir: string;
  /** Gets a line to print, such as "Reading the extract: 40%", at most ten times a step. */
  onProgress?: (line: string) => void;
};

export type ImportedStreetMap = {
  path: string;
  bytes: number;
  bounds: Bounds;
  streetNames: number;
  houseNumbers: number;
};

function inTenths(step: string, onProgress: StreetMapImport["onProgress"]): (fraction: number) => void {
  let reported = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 10) * 10;
    if (percent > reported) onProgress?.(`${step}: ${percent}%`);
    reported = percent;
  };
}

async function loadExtract(path: string): Promise<Buffer> {
  const found = await stat(path).catch(() => null);
  if (!found?.isFile())
    throw new ExtractError(`There is no file at ${path}. Give the path of an .osm.pbf file.`);
  if (found.size > sizes.mapExtractMegabytes * 1e6) {
    const size = Math.ceil(found.size / 1e6);
    throw new ExtractError(
      `The extract is ${size} MB, and the limit is ${sizes.mapExtractMegabytes} MB. ${CUT_SMALLER}`,
    );
  }
  return readFile(path);
}

/** Makes the street tiles from an OpenStreetMap extract. On an `ExtractError` the present map stays. */
export async function importStreetMap({
  extractPath,
  dataDir,
  onProgress,
}: StreetMapImport): Promise<ImportedStreetMap> {
  const { plan, bounds } = readExtract(
    await loadExtract(extractPath),
    inTenths("Reading the extract", onProgress),
  );
  const tiles = cutTiles(plan, bounds, inTenths("Making tiles", onProgress));
  const archive = packArchive(tiles, bounds, "© OpenStreetMap contributors");
  await replaceStreetFile(dataDir, archive);
  return {
    path: streetFilePath(dataDir),
    bytes: archive.length,
    bounds,
    streetNames: new Set(plan.roads.flatMap(({ properties }) => properties.name ?? [])).size,
    houseNumbers: plan.addresses.length,
  };
}
