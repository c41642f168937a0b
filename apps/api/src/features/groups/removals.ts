import type { NonMember, RemovalOptions } from "@watch/shared/contracts/group-admin";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt } from "drizzle-orm";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { queueNotification } from "#features/notifications/queue";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { copyBlocks } from "#features/blocks/copying";
import { logAdminAction } from "./admin-log";
import { aboutGroup } from "./audience";
import { enterGroup, viewGroup } from "./gate";
import { replaceCode } from "./groups";
import { findMember, deleteMemberships, membershipOf, requireOtherCoordinator, rowFor } from "./membership";
import { type GroupRow, keptPlaces, memberships, removals } from "./tables";

/** The actor is another coordinator, so the group keeps one. */
export function removeMember(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  userId: UserId,
  { movedOut, regenerateCode, deletePosts }: RemovalOptions,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { group } = await enterGroup(tx, actorId, groupId, "administer");
    const { addressLabel, sectionId } = await findMember(tx.db, groupId, userId);
    await deleteMemberships(tx, [groupId], userId);
    await runtime.hooks.groups.afterRemoval(tx, groupId, userId, { movedOut });
    if (!movedOut) {
      await tx.db
        .insert(removals)
        .values({ groupId, userId, addressLabel, sectionId, seq: nextSeq, removedAt: tx.now });
    }
    await logAdminAction(tx, groupId, actorId, movedOut ? "moved_out" : "removed", { subjectId: userId });
    if (deletePosts) {
      await runtime.hooks.groups.takeDownRecentPosts(tx, groupId, userId);
      await logAdminAction(tx, groupId, actorId, "recent_posts_deleted", { subjectId: userId });
    }
    if (regenerateCode) await replaceCode(tx, groupId, actorId);
    await queueNotification(tx, {
      kind: movedOut ? "member_moved_out" : "member_removed",
      params: aboutGroup(group),
      audience: { userIds: [userId] },
    });
  });
}

/** Takes out the account of a lost phone, as its owner joins with a new one. Call it with the group locked. */
export async function replaceMember(
  tx: Transaction,
  group: GroupRow,
  oldId: UserId,
  newId: UserId,
): Promise<void> {
  const [membership] = await tx.db.select().from(memberships).where(membershipOf(group.id, oldId));
  if (!membership) return;
  await requireOtherCoordinator(tx.db, membership);
  await deleteMemberships(tx, [group.id], oldId);
  await copyBlocks(tx, oldId, () => newId);
  await logAdminAction(tx, group.id, newId, "account_replaced", { subjectId: oldId });
  await queueNotification(tx, {
    kind: "member_replaced",
    params: aboutGroup(group),
    audience: { userIds: [oldId] },
  });
}

export async function listRemoved(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  { cursor, limit }: PageQuery,
): Promise<Page<NonMember>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const rows = await db
    .select({ removal: removals, name: users.displayName })
    .from(removals)
    .innerJoin(users, eq(users.id, removals.userId))
    .where(and(eq(removals.groupId, groupId), lt(removals.seq, seqBefore(cursor))))
    .orderBy(desc(removals.seq))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ removal }) => removal.seq),
    ({ removal, name }) => ({
      ...removal,
      displayName: shownName(name),
      since: removal.removedAt.toISOString(),
    }),
  );
}

/** Lets a removed person join again. It does not add them. */
export function allowBack(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  userId: UserId,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { group } = await enterGroup(tx, actorId, groupId, "administer");
    const [removal] = await tx.db
      .delete(removals)
      .where(rowFor(removals, groupId, userId))
      .returning();
    if (!removal) return;
    const { addressLabel, sectionId } = removal;
    await tx.db.insert(keptPlaces).values({ groupId, userId, addressLabel, sectionId });
    await logAdminAction(tx, groupId, actorId, "allowed_back", { subjectId: userId });
    await queueNotification(tx, {
      kind: "member_allowed_back",
      params: aboutGroup(group),
      audience: { userIds: [userId] },
    });
  });
}
