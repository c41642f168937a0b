import type { Settings } from "#platform/settings";
import { importStreetMap } from "#features/map/import-street-map";

export async function importMap({ dataDir }: Settings, extractPath: string): Promise<void> {
  const map = await importStreetMap({ extractPath, dataDir, onProgress: console.log });
  console.log(`The map now has ${map.streetNames} named streets and ${map.houseNumbers} house numbers.`);
  console.log(`Saved ${map.path} (${(map.bytes / 1e6).toFixed(1)} MB). The server needs no restart.`);
}
