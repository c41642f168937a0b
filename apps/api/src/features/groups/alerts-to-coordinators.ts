import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { type SQL, sql } from "drizzle-orm";
import { queueNotification } from "#features/notifications/queue";
import { invalidate, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutGroup } from "./audience";
import { adminLog, type GroupRow, memberships } from "./tables";

/** The member is told at once, so that they do not find out in an emergency. */
export async function setAlertsToCoordinators(
  tx: Transaction,
  group: GroupRow,
  actorId: UserId,
  userId: UserId,
  alertsToCoordinators: boolean,
): Promise<void> {
  await tx.db
    .update(memberships)
    .set({ alertsToCoordinators })
    .where(sql`${memberships.groupId} = ${group.id} and ${memberships.userId} = ${userId}`);
  invalidate(tx, [userId], pathOf(groupApi.list), pathOf(groupApi.read, { id: group.id }));
  const action = alertsToCoordinators ? "alerts_held" : "alerts_freed";
  await logAdminAction(tx, group.id, actorId, action, { subjectId: userId });
  await queueNotification(tx, {
    kind: alertsToCoordinators ? "member_alerts_held" : "member_alerts_freed",
    params: aboutGroup(group),
    audience: { userIds: [userId] },
  });
}

/** The coordinators' last decision, from the log, so that leaving and joining again does not undo it. */
export function alertsWereHeld(groupId: GroupId, userId: UserId): SQL<boolean> {
  return sql`coalesce((
    select (array_agg(action order by seq desc))[1] = 'alerts_held' from ${adminLog}
    where subject_id = ${userId} and group_id = ${groupId} and action in ('alerts_held', 'alerts_freed')
  ), false)`;
}
