import type { FeedItem } from "@watch/shared/contracts/feed";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, eq, lt, max, sql } from "drizzle-orm";
import { loadAlarmNotices } from "#features/alarms/alarm-notices";
import { viewAlerts } from "#features/alerts/present";
import { param } from "#platform/db/prepared";
import { viewGroup } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import { listedReports } from "#features/reports/listed";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import { type Entry, entryPager, fillPage } from "./entries";
import { feedEntries } from "./tables";

const pageHome = entryPager("Home's feed");
const pageGroup = entryPager("a group's feed", eq(memberships.groupId, param("groupId")));

/** One group's feed, or without a group, Home's. */
export async function readFeed(
  runtime: Runtime,
  userId: UserId,
  query: PageQuery,
  groupId?: GroupId,
): Promise<Page<FeedItem>> {
  const { db, clock } = runtime;
  if (groupId) await viewGroup(db, userId, groupId, "read");
  const page = await (groupId ? pageGroup : pageHome)(db, userId, query, { groupId });
  const idsOf = (wanted: Entry["type"]): string[] =>
    page.items.filter(({ type }) => type === wanted).map(({ id }) => id);
  const [reports, alerts, alarms] = await Promise.all([
    listedReports(runtime, page.items),
    viewAlerts(db, userId, idsOf("alert")),
    loadAlarmNotices(db, idsOf("alarm"), clock.now()),
  ]);
  return fillPage<FeedItem>(page, [
    ...reports.map((report) => ({ ...report, type: "report" as const })),
    ...alerts.map((alert) => ({ ...alert, type: "alert" as const })),
    ...alarms.map((alarm) => ({ ...alarm, type: "alarm" as const })),
  ]);
}

/** Reading is no change to the group, so it works in an archived one. The sequence number never moves back. */
export function markFeedRead(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  upToId?: string,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await viewGroup(tx.db, userId, groupId, "read");
    const readUpTo = tx.db
      .select({ seq: max(feedEntries.seq) })
      .from(feedEntries)
      .where(and(eq(feedEntries.groupId, groupId), upToId ? eq(feedEntries.itemId, upToId) : undefined));
    const moved = await tx.db
      .update(memberships)
      .set({ feedReadSeq: sql`${readUpTo}` })
      .where(
        and(
          eq(memberships.groupId, groupId),
          eq(memberships.userId, userId),
          lt(memberships.feedReadSeq, readUpTo),
        ),
      )
      .returning({ groupId: memberships.groupId });
    if (moved.length > 0) invalidate(tx, [userId], "/groups", `/groups/${groupId}`);
  });
}
