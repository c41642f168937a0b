import type { LastReach } from "@watch/shared/contracts/group-admin";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, desc, eq, isNull, not, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { feedEntries } from "#features/feed/tables";
import type { LastAlert } from "#features/groups/hooks";
import { memberships } from "#features/groups/tables";
import { hasBlocked } from "#features/blocks/conditions";
import { reachedBy } from "./reached-by";
import { alerts } from "./tables";

/** For a group's roster and summary. */
export async function findLastAlert(
  db: Db,
  viewerId: UserId,
  groupId: GroupId,
  only?: "drills",
): Promise<LastAlert | undefined> {
  const { id, senderId, drill, createdAt } = alerts;
  const [alert] = await db
    .select({ id, senderId, drill, createdAt, audienceSeq: feedEntries.audienceSeq })
    .from(feedEntries)
    .innerJoin(alerts, eq(alerts.id, feedEntries.itemId))
    .where(
      and(
        eq(feedEntries.groupId, groupId),
        eq(feedEntries.type, "alert"),
        isNull(feedEntries.heldSince),
        not(hasBlocked(senderId, viewerId)),
        only && eq(drill, true),
      ),
    )
    .orderBy(desc(feedEntries.seq))
    .limit(1);
  if (!alert) return undefined;
  const reach = sql<LastReach>`case
    when ${memberships.userId} = ${alert.senderId} or ${memberships.joinedSeq} >= ${alert.audienceSeq} then 'untested'
    when ${hasBlocked(alert.senderId, memberships.userId)} then 'untested'
    else coalesce(${reachedBy(alert.id, memberships.userId)}, 'missed') end`;
  return { createdAt: alert.createdAt, drill: alert.drill, reach };
}
