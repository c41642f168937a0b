import type { Group } from "@watch/shared/contracts/groups";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, PinnedNoticeId, UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { and, eq } from "drizzle-orm";
import { newId } from "#platform/ids";
import { queueNotification } from "#features/notifications/queue";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { notifications } from "#features/notifications/tables";
import { markNotificationsSeen } from "#features/notifications/unread";
import { logAdminAction } from "./admin-log";
import { aboutGroup } from "./audience";
import { enterGroup } from "./gate";
import { membershipOf } from "./membership";
import { type GroupRow, groups, memberships } from "./tables";
import { readGroupIn } from "./views";

/** Call with the group locked for a change. Null takes the notice down. */
export async function setPinnedNotice(
  tx: Transaction,
  group: GroupRow,
  userId: UserId,
  text: string | null,
): Promise<void> {
  const columns = text
    ? { pinnedNotice: text, pinnedNoticeId: newId("pinnedNotice"), pinnedBy: userId, pinnedAt: tx.now }
    : { pinnedNotice: null, pinnedNoticeId: null, pinnedBy: null, pinnedAt: null };
  await tx.db.update(groups).set(columns).where(eq(groups.id, group.id));
  await logAdminAction(tx, group.id, userId, text ? "pinned" : "unpinned");
  if (!text) return;
  await consumeRateLimit(tx, "pinsPerGroup", group.id);
  await tx.db
    .update(memberships)
    .set({ readPinnedNoticeId: columns.pinnedNoticeId })
    .where(membershipOf(group.id, userId));
  await queueNotification(tx, {
    kind: "notice_pinned",
    params: { ...aboutGroup(group), text },
    authorId: userId,
    audience: { groupIds: [group.id] },
  });
}

/** Does nothing if the notice has been replaced meanwhile. */
export function markPinnedNoticeRead(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  pinnedNoticeId: PinnedNoticeId,
): Promise<Group> {
  return inTransaction(runtime, async (tx) => {
    const { group } = await enterGroup(tx, userId, groupId, "post");
    if (group.pinnedNoticeId === pinnedNoticeId) {
      await tx.db
        .update(memberships)
        .set({ readPinnedNoticeId: pinnedNoticeId })
        .where(membershipOf(groupId, userId));
      await markNotificationsSeen(
        tx,
        userId,
        and(eq(notifications.kind, "notice_pinned"), eq(notifications.subjectId, groupId)),
      );
      invalidate(tx, [userId], pathOf(groupApi.list), pathOf(groupApi.read, { id: groupId }));
    }
    return readGroupIn(tx, userId, groupId);
  });
}
