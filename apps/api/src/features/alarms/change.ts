import type { AlarmChange, AlarmNotice } from "@watch/shared/contracts/alarms";
import type { AlarmId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { nextAlarmStatuses } from "@watch/shared/rules/alarms";
import { eq } from "drizzle-orm";
import { lockUser } from "#features/accounts/profile";
import { groupsAllowing, refuseIfBlocked } from "#features/feed/access";
import { copyToFeeds } from "#features/feed/entries";
import { enterGroups } from "#features/groups/gate";
import { conflict, forbidden } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { announce, findNotice, lockNotice } from "./alarm-notices";
import { takeNoticeOut } from "./deletion";
import { alarmNotices } from "./tables";

export function changeAlarmNotice(
  runtime: Runtime,
  userId: UserId,
  id: AlarmId,
  change: AlarmChange,
): Promise<AlarmNotice> {
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    await lockUser(tx, userId);
    const before = await lockNotice(tx, id, change.groupIds);
    await refuseIfBlocked(db, before.ownerId, userId);
    if (before.ownerId !== userId)
      throw forbidden("not_owner", t("Only the alarm’s owner can update this notice."));
    const openGroupIds = await groupsAllowing(tx, userId, before.groupIds, "post");

    const { status = before.status, groupIds = before.groupIds } = change;
    const note = change.note === undefined ? before.note : change.note || null;
    const added = groupIds.filter((groupId) => !before.groupIds.includes(groupId));
    const dropped = before.groupIds.filter((groupId) => !groupIds.includes(groupId));
    const hasNewStatus = status !== before.status;
    if (!hasNewStatus && note === before.note && added.length + dropped.length === 0) return before;
    if (hasNewStatus && !nextAlarmStatuses(before.status).includes(status)) {
      throw conflict(
        "alarm_settled",
        t("A notice cannot go back to triggered. If the alarm goes off again, send a new one."),
      );
    }
    if (note !== before.note) await groupsAllowing(tx, userId, groupIds, "publish");

    if (added.length > 0) {
      await enterGroups(tx, userId, added, "publish");
      await copyToFeeds(tx, id, added);
    }
    if (dropped.length > 0) await takeNoticeOut(tx, await findNotice(db, id, now), dropped);
    await db.update(alarmNotices).set({ status, note, updatedAt: now }).where(eq(alarmNotices.id, id));
    const notice = await findNotice(db, id, now);
    const toldAgain = hasNewStatus ? openGroupIds.filter((groupId) => groupIds.includes(groupId)) : [];
    await announce(tx, notice, [...toldAgain, ...added]);
    return notice;
  });
}
