import type { ErasurePreview } from "@watch/shared/contracts/accounts";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, ne } from "drizzle-orm";
import { addTombstone } from "#platform/create-once";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { purge } from "#platform/db/purge";
import { conflict } from "#platform/errors";
import { type Job, runAfterCommit } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { groupIdsOfMember, invalidateForCoordinators, isCoordinator } from "./audience";
import { enterGroup, lockGroups } from "./gate";
import { requireOtherCoordinator, lastCoordinator, deleteMemberships } from "./membership";
import { endRequests } from "./requests";
import { type GroupRow, groups, joinRequests, type MembershipRow, memberships } from "./tables";

/** Call with the group locked for a change. */
export async function leave(tx: Transaction, membership: MembershipRow): Promise<void> {
  const { groupId, userId, role } = membership;
  await requireOtherCoordinator(tx.db, membership);
  await deleteMemberships(tx, [groupId], userId);
  if (role === "coordinator") await logAdminAction(tx, groupId, userId, "coordinator_left");
}

export function leaveGroup(runtime: Runtime, userId: UserId, groupId: GroupId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { membership } = await enterGroup(tx, userId, groupId, "leave");
    await leave(tx, membership);
  });
}

export const purgeGroup: Job<{ groupId: GroupId }> = {
  name: "group purge",
  lane: "purge",
  priority: "ordinary",
  giveUpAfterMs: 365 * millisecondsInDay,
  async run(runtime, { groupId }) {
    while (await inTransaction(runtime, (tx) => runtime.hooks.groups.deleteSomePosts(tx, groupId)));
    await purge(runtime.db, groups, eq(groups.id, groupId));
  },
};

/** Puts the group out of everyone's reach at once. Years of posts take longer to delete. */
async function deleteWithLastMember(tx: Transaction, group: GroupRow, lastMemberId: UserId): Promise<void> {
  await endRequests(tx, group, "group_deleted");
  await addTombstone(tx, group.id, group.createdBy);
  await tx.db.delete(memberships).where(eq(memberships.groupId, group.id));
  await tx.db
    .update(groups)
    .set({ archived: true, memberCount: 0, inviteCode: group.id })
    .where(eq(groups.id, group.id));
  await runAfterCommit(tx, purgeGroup, { groupId: group.id });
  invalidate(tx, [lastMemberId], pathOf(groupApi.list));
}

/** For its only member this is the way to leave, so it works in an archived group. */
export function deleteGroup(runtime: Runtime, userId: UserId, groupId: GroupId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { group } = await enterGroup(tx, userId, groupId, "handOver");
    if (group.memberCount > 1) {
      throw conflict(
        "has_members",
        t("A group with other members cannot be deleted. Archive it, or hand it over."),
      );
    }
    await deleteWithLastMember(tx, group, userId);
  });
}

type GroupToLeave = { group: GroupRow; role: MembershipRow["role"]; hasOtherCoordinator: boolean };

async function groupsToLeave(db: Db, userId: UserId): Promise<GroupToLeave[]> {
  const accesses = await db
    .select({ group: groups, role: memberships.role })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(eq(memberships.userId, userId));
  const groupIds = accesses.map(({ group }) => group.id);
  const withOtherCoordinator = await db
    .selectDistinct({ id: memberships.groupId })
    .from(memberships)
    .where(and(amongIds(memberships.groupId, groupIds), isCoordinator, ne(memberships.userId, userId)));
  return accesses.map(({ group, role }) => ({
    group,
    role,
    hasOtherCoordinator: withOtherCoordinator.some(({ id }) => id === group.id),
  }));
}

function mustHandOver({ group, hasOtherCoordinator }: GroupToLeave): boolean {
  return group.memberCount > 1 && !hasOtherCoordinator;
}

/** What `leaveEveryGroup` would do now. */
export async function previewLeaving(db: Db, userId: UserId): Promise<ErasurePreview> {
  const accesses = await groupsToLeave(db, userId);
  return {
    groupsDeleted: accesses.map(({ group }) => group).filter(({ memberCount }) => memberCount === 1),
    groupsToHandOver: accesses.filter(mustHandOver).map(({ group }) => group),
  };
}

/**
 * For deleting an account, with the user locked. A group in which they are alone is deleted. Throws
 * `last_coordinator`, naming every group that they must hand over first.
 */
export async function leaveEveryGroup(tx: Transaction, userId: UserId): Promise<void> {
  const { db } = tx;
  const groupIds = await groupIdsOfMember(db, userId);
  await lockGroups(tx, groupIds, "change");
  const accesses = await groupsToLeave(db, userId);
  const toHandOver = accesses.filter(mustHandOver).map(({ group }) => group.id);
  if (toHandOver.length > 0) throw lastCoordinator(toHandOver);

  const sharedIds = accesses.filter(({ group }) => group.memberCount > 1).map(({ group }) => group.id);
  await deleteMemberships(tx, sharedIds, userId);
  for (const { group, role } of accesses) {
    if (group.memberCount === 1) await deleteWithLastMember(tx, group, userId);
    else if (role === "coordinator") await logAdminAction(tx, group.id, userId, "coordinator_left");
  }
  const requests = await db.delete(joinRequests).where(eq(joinRequests.userId, userId)).returning();
  for (const { groupId } of requests) await invalidateForCoordinators(tx, groupId);
}
