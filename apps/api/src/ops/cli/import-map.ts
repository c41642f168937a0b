import { makeStreetMap } from "@watch/street-tiles/make-street-map";
import { parseCut } from "@watch/street-tiles/parse-cut";
import { replaceStreetFile, streetFilePath } from "#features/map/street-file";
import { actAsOwnerOf } from "./act-as-owner";

/** If the extract is refused, the present map stays. */
export async function importMap(
  dataDir: string,
  extractPath: string,
  area: { centre?: string; radius?: string },
  print: (line: string) => void = console.log,
): Promise<void> {
  const map = makeStreetMap(extractPath, { cut: parseCut(area), onProgress: print });
  // Only now, since the download often lies in root's own folder.
  actAsOwnerOf(dataDir);
  await replaceStreetFile(dataDir, map.archive);
  const megabytes = (map.archive.length / 1e6).toFixed(1);
  print(`The map now has ${map.streetNames} named streets and ${map.houseNumbers} house numbers.`);
  print(`Saved ${streetFilePath(dataDir)} (${megabytes} MB). The server needs no restart.`);
}
