import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { readSettings, type Settings } from "#platform/settings";

/** A variable in the environment wins over the same one in `.env`. */
export function settingsFromEnvironment(): Settings {
  // TextDecoder drops the byte-order mark that Notepad writes.
  const file = existsSync(".env") ? parseEnv(new TextDecoder().decode(readFileSync(".env"))) : {};
  return readSettings({ ...file, ...process.env });
}
