import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The service's working folder, as in `deploy/neighbourhood-watch.service`. */
export const SERVICE_FOLDER = "/var/lib/neighbourhood-watch";

export function settingsFilePath(folder: string): string {
  return join(folder, ".env");
}

/** The text of the folder's `.env`, which is empty if there is none. */
export function readSettingsFile(folder: string): string {
  const path = settingsFilePath(folder);
  // TextDecoder drops the byte-order mark that Notepad writes.
  return existsSync(path) ? new TextDecoder().decode(readFileSync(path)) : "";
}
