import { randomUUID } from "node:crypto";
import type { Group } from "@watch/shared/contracts/groups";
import { eq } from "drizzle-orm";
import { notifyGroups } from "#features/notifications/notify";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { tellStale, transact, type Work } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutGroup } from "./audience";
import { enterGroup } from "./gate";
import { membershipOf } from "./membership";
import { type GroupRow, groups, memberships } from "./tables";
import { readGroup } from "./views";

/** Call with the group locked for a change. Null takes the notice down. */
export async function pinNotice(
  work: Work,
  group: GroupRow,
  userId: string,
  text: string | null,
): Promise<void> {
  const pin = text
    ? { pinnedNotice: text, pinId: randomUUID(), pinnedBy: userId, pinnedAt: work.now }
    : { pinnedNotice: null, pinId: null, pinnedBy: null, pinnedAt: null };
  await work.db.update(groups).set(pin).where(eq(groups.id, group.id));
  await logAdminAction(work, group.id, userId, text ? "pinned" : "unpinned");
  if (!text) return;
  await spend(work, "pinsPerGroup", group.id);
  await work.db.update(memberships).set({ readPinId: pin.pinId }).where(membershipOf(group.id, userId));
  await notifyGroups(work, [group.id], aboutGroup(group, `Pinned notice: ${text}`, userId));
}

/** A notice that has been replaced meanwhile does not count as reading the new one. */
export function markPinRead(
  runtime: Runtime,
  userId: string,
  groupId: string,
  pinId: string,
): Promise<Group> {
  return transact(runtime, async (work) => {
    const { group } = await enterGroup(work, userId, groupId, "post");
    if (group.pinId === pinId) {
      await work.db.update(memberships).set({ readPinId: pinId }).where(membershipOf(groupId, userId));
      tellStale(work, [userId], "/groups", `/groups/${groupId}`);
    }
    return readGroup(work, userId, groupId);
  });
}
