import { alarmApi, type AlarmNotice } from "@watch/shared/contracts/alarms";
import { type AlarmId, type GroupId, ids, type UserId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { actionToDelete } from "@watch/shared/rules/group-access";
import { and, eq } from "drizzle-orm";
import { groupsAllowing, refuseIfBlocked } from "#features/feed/access";
import { invalidateFeeds, removeFromFeeds } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { isChosen, logTakeDown, type Moderation } from "#features/groups/moderation";
import { addTombstone } from "#platform/create-once";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { lockNotice } from "./alarm-notices";
import { alarmNotices } from "./tables";

/** A notice that is left in no group is deleted. */
export async function takeNoticeOut(
  tx: Transaction,
  notice: AlarmNotice,
  groupIds: GroupId[],
): Promise<void> {
  const { id, ownerId } = notice;
  await removeFromFeeds(tx, id, groupIds);
  await invalidateFeeds(tx, { groupIds: notice.groupIds, authorId: ownerId }, pathsUnder(alarmApi.list));
  if (groupIds.length < notice.groupIds.length) return;
  await tx.db.delete(alarmNotices).where(eq(alarmNotices.id, id));
  await addTombstone(tx, id, ownerId);
}

/** The owner deletes it everywhere. A coordinator takes it out of their own groups only. */
export function deleteAlarmNotice(runtime: Runtime, userId: UserId, id: AlarmId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const notice = await lockNotice(tx, id);
    const { ownerId, groupIds } = notice;
    await refuseIfBlocked(tx.db, ownerId, userId);
    const allowed = await groupsAllowing(tx, userId, groupIds, actionToDelete(ownerId, userId));
    await takeNoticeOut(tx, notice, ownerId === userId ? groupIds : allowed);
    if (ownerId !== userId) await logTakeDown(tx, allowed, userId, "alarm", ownerId);
  });
}

export const alarmModeration: Moderation = {
  async view(tx, viewerId, postId) {
    const { ownerId, groupIds, note } = await lockNotice(tx, ids.alarm.parse(postId));
    await refuseIfBlocked(tx.db, ownerId, viewerId);
    await groupsAllowing(tx, viewerId, groupIds, "read");
    return { authorId: ownerId, groupIds, text: note ?? "" };
  },
  async takeDown(tx, groupId, choice) {
    const { id, ownerId: authorId, createdAt } = alarmNotices;
    const chosen = await tx.db
      .select({ id })
      .from(alarmNotices)
      .innerJoin(feedEntries, eq(feedEntries.alarmNoticeId, id))
      .where(and(eq(feedEntries.groupId, groupId), isChosen(choice, { id, authorId, createdAt })));
    for (const notice of chosen) await takeNoticeOut(tx, await lockNotice(tx, notice.id), [groupId]);
    return chosen.length;
  },
};
