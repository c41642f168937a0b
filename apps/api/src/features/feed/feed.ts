import type { FeedItem } from "@watch/shared/contracts/feed";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { eq } from "drizzle-orm";
import { viewGroup } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { fillPage, idsOfType, pageOfEntries } from "./entries";

/** One group's feed, or without a group, Home's. */
export async function readFeed(
  runtime: Runtime,
  userId: UserId,
  query: PageQuery,
  groupId?: GroupId,
): Promise<Page<FeedItem>> {
  const { db, hooks } = runtime;
  if (groupId) await viewGroup(db, userId, groupId, "read");
  const page = await pageOfEntries(db, userId, query, groupId && eq(memberships.groupId, groupId));
  const [reports, alerts, alarms] = await Promise.all([
    hooks.feed.report(runtime, userId, idsOfType(page, "report")),
    hooks.feed.alert(runtime, userId, idsOfType(page, "alert")),
    hooks.feed.alarm(runtime, userId, idsOfType(page, "alarm")),
  ]);
  return fillPage<FeedItem>(page, [
    ...reports.map((report) => ({ ...report, type: "report" as const })),
    ...alerts.map((alert) => ({ ...alert, type: "alert" as const })),
    ...alarms.map((alarm) => ({ ...alarm, type: "alarm" as const })),
  ]);
}
