import type { FeedItem } from "@watch/shared/contracts/feed";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { and, eq, lt, max, sql } from "drizzle-orm";
import { viewGroup } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import { fillPage, idsOfType, pageOfEntries } from "./entries";
import { feedEntries } from "./tables";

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

/** Works in an archived group too. The read position never moves back. */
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
      .where(
        and(eq(feedEntries.groupId, groupId), upToId ? sql`${feedEntries.itemId} = ${upToId}` : undefined),
      );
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
    if (moved.length > 0)
      invalidate(tx, [userId], pathOf(groupApi.list), pathOf(groupApi.read, { id: groupId }));
  });
}
