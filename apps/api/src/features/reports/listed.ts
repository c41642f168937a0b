import type { Report } from "@watch/shared/contracts/reports";
import DataLoader from "dataloader";
import { millisecondsInMinute } from "date-fns/constants";
import { compact } from "es-toolkit";
import { LRUCache } from "lru-cache";
import type { Entry } from "#features/feed/entries";
import { perRuntime, type Runtime } from "#platform/runtime";
import { loadReports } from "./present";

export const MOST_KEPT_REPORTS = 5000;
/** Only a change made by hand in the database, which leaves the version as it was, waits for this. */
const KEPT_FOR_MS = millisecondsInMinute;

const keptReportsOf = perRuntime(
  ({ db }) =>
    new DataLoader<Entry, Report | undefined, string>(
      async (entries) => {
        const ids = entries.map(({ id }) => id);
        const byId = new Map((await loadReports(db, ids)).map((report) => [report.id, report]));
        return ids.map((id) => byId.get(id));
      },
      {
        cacheKeyFn: ({ id, version }) => id + version,
        cacheMap: new LRUCache({ max: MOST_KEPT_REPORTS, ttl: KEPT_FOR_MS }),
      },
    ),
);

/**
 * The reports on a page that was just read, which settles who may see them and in which version. Each
 * version is read once and kept, since a post sets every member's app fetching much the same page.
 */
export async function listedReports(runtime: Runtime, entries: Entry[]): Promise<Report[]> {
  const kept = keptReportsOf(runtime);
  const reports = entries.filter(({ type }) => type === "report").map((entry) => kept.load(entry));
  return compact(await Promise.all(reports));
}
