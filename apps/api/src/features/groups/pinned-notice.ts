import { randomUUID } from "node:crypto";
import type { Group } from "@watch/shared/contracts/groups";
import type { GroupId, PinnedNoticeId, UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import { notifyGroups } from "#features/notifications/notify";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutGroup } from "./audience";
import { enterGroup } from "./gate";
import { membershipOf } from "./membership";
import { type GroupRow, groups, memberships } from "./tables";
import { readGroup } from "./views";

/** Call with the group locked for a change. Null takes the notice down. */
export async function pinNotice(
  tx: Transaction,
  group: GroupRow,
  userId: UserId,
  text: string | null,
): Promise<void> {
  const pin = text
    ? { pinnedNotice: text, pinId: randomUUID(), pinnedBy: userId, pinnedAt: tx.now }
    : { pinnedNotice: null, pinId: null, pinnedBy: null, pinnedAt: null };
  await tx.db.update(groups).set(pin).where(eq(groups.id, group.id));
  await logAdminAction(tx, group.id, userId, text ? "pinned" : "unpinned");
  if (!text) return;
  await consumeRateLimit(tx, "pinsPerGroup", group.id);
  await tx.db.update(memberships).set({ readPinId: pin.pinId }).where(membershipOf(group.id, userId));
  await notifyGroups(tx, [group.id], aboutGroup(group, `Pinned notice: ${text}`, userId));
}

/** A notice that has been replaced meanwhile does not count as reading the new one. */
export function markPinnedNoticeRead(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  pinId: PinnedNoticeId,
): Promise<Group> {
  return inTransaction(runtime, async (tx) => {
    const { group } = await enterGroup(tx, userId, groupId, "post");
    if (group.pinId === pinId) {
      await tx.db.update(memberships).set({ readPinId: pinId }).where(membershipOf(groupId, userId));
      invalidate(tx, [userId], "/groups", `/groups/${groupId}`);
    }
    return readGroup(tx, userId, groupId);
  });
}
