import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { publishDraft } from "@watch/durable-files/sync-path";
import { bundledFiles } from "#platform/bundled-files";
import type { Settings } from "#platform/settings";
import { SERVICE_FOLDER, settingsFilePath } from "#platform/settings-file";
import { CADDY_SITE, caddySite, withOurSite } from "./caddy";

export interface FileChange {
  path: string;
  /** What the file holds now, if it exists. */
  before: string | undefined;
  after: string;
  secret: boolean;
}

/** The files of an installation under `root` that are missing, or differ from what they should hold. */
export function planFiles(root: string, settingsText: string, settings: Settings): FileChange[] {
  function change(name: string, textFrom: (before: string) => string, secret: boolean = false): FileChange {
    const path = join(root, name);
    const before = existsSync(path) ? readFileSync(path, "utf8") : undefined;
    return { path, before, after: textFrom(before ?? ""), secret };
  }
  return [
    change(settingsFilePath(SERVICE_FOLDER), () => settingsText, true),
    change("/etc/systemd/system/neighbourhood-watch.service", () =>
      readFileSync(bundledFiles.service, "utf8"),
    ),
    change(`/etc/caddy/${CADDY_SITE}`, () => caddySite(settings)),
    change("/etc/caddy/Caddyfile", withOurSite),
  ].filter(({ before, after }) => before !== after);
}

function writeWhole(path: string, text: string, secret: boolean): void {
  mkdirSync(dirname(path), { recursive: true, mode: secret ? 0o700 : 0o755 });
  const draft = `${path}.${randomUUID()}`;
  writeFileSync(draft, text, { mode: secret ? 0o600 : 0o644 });
  publishDraft(draft, path);
}

/** What a file held stays beside it, as NAME.old. */
export function writeFiles(changes: FileChange[]): void {
  // Caddy reads its files as a user of its own.
  const mask = process.umask(0o022);
  for (const { path, before, after, secret } of changes) {
    if (before !== undefined) writeWhole(`${path}.old`, before, true);
    writeWhole(path, after, secret);
  }
  process.umask(mask);
}
