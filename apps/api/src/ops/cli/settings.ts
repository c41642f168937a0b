import { existsSync, readdirSync } from "node:fs";
import { resolve } from "node:path";
import { parseEnv } from "node:util";
import { SECRETS } from "#platform/files/data-folder";
import { OperatorError } from "#platform/operator-error";
import { readSettings, type Settings } from "#platform/settings";
import { readSettingsFile, SERVICE_FOLDER } from "#platform/settings-file";

/** The settings of a server that runs in `folder`. */
export function settingsIn(folder: string, variables: NodeJS.Dict<string>): Settings {
  return readSettings({ ...variables, DATA_DIR: resolve(folder, variables.DATA_DIR?.trim() || "data") });
}

/** A variable in the environment wins over the same one in `.env`. */
export function settingsFromEnvironment(folder: string = "."): Settings {
  return settingsIn(folder, { ...parseEnv(readSettingsFile(folder)), ...process.env });
}

/** A command that is pointed at no installation of its own is meant for the installed service. */
export function settingsForCommand(): Settings {
  const { DATA_DIR, DATABASE_URL } = process.env;
  const hasOwn = DATA_DIR || DATABASE_URL || existsSync(".env") || existsSync(`data/${SECRETS}`);
  if (hasOwn || !existsSync(SERVICE_FOLDER)) return settingsFromEnvironment();
  try {
    readdirSync(SERVICE_FOLDER);
  } catch {
    throw new OperatorError(`This user may not read ${SERVICE_FOLDER}. Put sudo before the command.`);
  }
  return settingsFromEnvironment(SERVICE_FOLDER);
}
