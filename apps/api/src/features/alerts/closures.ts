import { randomUUID } from "node:crypto";
import type { AlertView, NewClosure } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import { invalid } from "#platform/errors";
import { feedEntries } from "#features/feed/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup } from "#features/groups/gate";
import { deliverPersonalNotice } from "#features/notifications/notify";
import { enqueue } from "#platform/outbox/jobs";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import { audienceOf, withSender } from "./audience";
import { alertEnded, lockAlert, revise } from "./revising";
import { viewAlert } from "./present";
import { alertClosures } from "./tables";
import { noticeAbout } from "./words";

/** Takes an alert off one group's screens. It stays active for its sender and for other groups. */
export function closeAlertForGroup(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  { groupId, reason }: NewClosure,
): Promise<AlertView> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await enterGroup(tx, userId, groupId, "closeAlert");
    await lockAlert(tx, alertId);
    const alert = await viewAlert(tx.db, userId, alertId);
    if (!alert.groupIds.includes(groupId))
      throw invalid({ groupId: "This alert was not sent to that group." });
    if (alert.closures.some((closure) => closure.groupId === groupId)) return alert;
    if (alert.outcome) throw alertEnded();

    await tx.db
      .insert(alertClosures)
      .values({ alertId, groupId, reason, closedBy: userId, closedAt: tx.now });
    await revise(tx, alertId, {});
    await logAdminAction(tx, groupId, userId, "alert_closed");

    const userIds = await audienceOf(tx.db, alert, { through: eq(feedEntries.groupId, groupId) });
    const paths = ["/alerts", `/alerts/${alertId}`, "/feed", "/map/pins", `/groups/${groupId}/feed`];
    invalidate(tx, withSender(alert, userIds), ...paths);
    const notice = noticeAbout(alert, {
      // A notice is erased with one account only, so it names one person.
      title: `A coordinator closed ${alert.senderName}'s alert for your group`,
      body: "This is not an all-clear. Open it to read why.",
    });
    const payload = { ...notice, id: randomUUID(), groupIds: [groupId] };
    await enqueue(tx, deliverPersonalNotice, [{ payload, userIds: userIds.filter((id) => id !== userId) }]);
    return viewAlert(tx.db, userId, alertId);
  });
}
