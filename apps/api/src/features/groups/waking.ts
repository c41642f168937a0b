import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { WayToWake } from "@watch/shared/contracts/reach";
import { and, eq, ne, not, type SQL, sql } from "drizzle-orm";
import { hasBlocked } from "#features/blocks/conditions";
import { queueNotification } from "#features/notifications/queue";
import { canBeWoken, waysToWakeOf } from "#features/notifications/within-reach";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { enterGroup } from "./gate";
import { memberships } from "./tables";

/** A column for a query over `memberships`. Night watch says that someone is in bed, so their block hides it. */
export async function waysToWakeMembers(runtime: Runtime, viewerId: UserId): Promise<SQL<WayToWake[]>> {
  const ways = waysToWakeOf(runtime, await runtime.broadcaster.presence(), memberships.userId);
  return sql`array_remove(${ways}, case when ${hasBlocked(memberships.userId, viewerId)} then 'night_watch' end)`;
}

export async function remindToSetUp(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
): Promise<{ reminded: number }> {
  const ways = await waysToWakeMembers(runtime, userId);
  return inTransaction(runtime, async (tx) => {
    const { group } = await enterGroup(tx, userId, groupId, "administer");
    const members = await tx.db
      .select({ id: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.groupId, groupId), ne(memberships.userId, userId), not(canBeWoken(ways))));
    if (members.length > 0) {
      await consumeRateLimit(tx, "reachRemindersPerGroup", groupId);
      await logAdminAction(tx, groupId, userId, "reach_reminded", { count: members.length });
      await queueNotification(tx, {
        kind: "reach_reminder",
        params: { groupId, groupName: group.name },
        audience: { userIds: members.map(({ id }) => id) },
      });
    }
    return { reminded: members.length };
  });
}
