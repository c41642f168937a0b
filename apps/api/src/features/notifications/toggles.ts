import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { GroupToggles, TogglesOfGroup } from "@watch/shared/contracts/notifications";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, eq, gt } from "drizzle-orm";
import { seqAfter, toPage } from "#platform/db/paging";
import { enterGroup } from "#features/groups/gate";
import { membershipOf } from "#features/groups/membership";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";

export async function listToggles(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<TogglesOfGroup>> {
  const rows = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), gt(memberships.joinedSeq, seqAfter(cursor))))
    .orderBy(memberships.joinedSeq)
    .limit(limit + 1);
  return toPage(rows, limit, ({ joinedSeq }) => joinedSeq);
}

export function setToggles(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  change: Partial<GroupToggles>,
): Promise<TogglesOfGroup> {
  return inTransaction(runtime, async (tx) => {
    const { membership } = await enterGroup(tx, userId, groupId, "editOwnMembership");
    const { notifyReports, notifyAlarms, notifyChat } = { ...membership, ...change };
    const toggles = { notifyReports, notifyAlarms, notifyChat };
    await tx.db.update(memberships).set(toggles).where(membershipOf(groupId, userId));
    invalidate(tx, [userId], "/me/notifications");
    return { groupId, ...toggles };
  });
}
