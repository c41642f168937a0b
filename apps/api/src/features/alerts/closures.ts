import { alertApi, type AlertView, type NewClosure } from "@watch/shared/contracts/alerts";
import { feedApi } from "@watch/shared/contracts/feed";
import { mapApi } from "@watch/shared/contracts/map";
import { pathOf } from "@watch/shared/contracts/paths";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { eq } from "drizzle-orm";
import { invalid } from "#platform/errors";
import { feedEntries } from "#features/feed/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup } from "#features/groups/gate";
import { queueNotification } from "#features/notifications/queue";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import { audienceOf, withSender } from "./audience";
import { alertEnded, lockAlert, updateAlert } from "./update";
import { viewAlert } from "./views";
import { alertClosures } from "./tables";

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
      throw invalid({ groupId: t("This alert was not sent to that group.") });
    if (alert.closures.some((closure) => closure.groupId === groupId)) return alert;
    if (alert.outcome) throw alertEnded();

    // Listed first, since closing may cut the group off from the alert.
    const userIds = await audienceOf(tx.db, alert, { through: eq(feedEntries.groupId, groupId) });
    await tx.db
      .insert(alertClosures)
      .values({ alertId, groupId, reason, closedBy: userId, closedAt: tx.now });
    await updateAlert(tx, alertId, {});
    await logAdminAction(tx, groupId, userId, "alert_closed", { subjectId: alert.senderId });

    invalidate(
      tx,
      withSender(alert, userIds),
      pathOf(alertApi.list),
      pathOf(alertApi.read, { id: alertId }),
      pathOf(feedApi.home),
      pathOf(feedApi.group, { id: groupId }),
      pathOf(mapApi.pins),
    );
    await queueNotification(tx, {
      kind: "alert_closed",
      params: { alertId, senderName: alert.senderName },
      authorId: alert.senderId,
      audience: { userIds: userIds.filter((id) => id !== userId), groupIds: [groupId] },
    });
    return viewAlert(tx.db, userId, alertId);
  });
}
