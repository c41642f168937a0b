import { and, eq, ne } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { noteErased } from "#platform/db/erased-ids";
import { clash } from "#platform/errors";
import { notifyPeople } from "#features/notifications/notify";
import { takeReportsOutOf } from "#features/reports/erasure";
import type { Runtime } from "#platform/runtime";
import { tellStale, transact, type Work } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutClosedGroup, isCoordinator, refreshCoordinators } from "./audience";
import { enterGroup, lockGroups } from "./gate";
import { keepACoordinator, lastCoordinator, release } from "./membership";
import { waitingFor } from "./requests";
import { type GroupRow, groups, joinRequests, type MembershipRow, memberships } from "./tables";

/** Call with the group locked for a change. */
export async function leave(work: Work, membership: MembershipRow): Promise<void> {
  const { groupId, userId, role } = membership;
  await keepACoordinator(work.db, membership);
  await release(work, [groupId], userId);
  if (role === "coordinator") await logAdminAction(work, groupId, userId, "coordinator_left");
}

export function leaveGroup(runtime: Runtime, userId: string, groupId: string): Promise<void> {
  return transact(runtime, async (work) => {
    const { membership } = await enterGroup(work, userId, groupId, "leave");
    await leave(work, membership);
  });
}

async function erase(work: Work, group: GroupRow, lastMemberId: string): Promise<void> {
  const requests = await work.db.delete(joinRequests).where(waitingFor(group.id)).returning();
  await takeReportsOutOf(work, group.id);
  await noteErased(work.db, group.id);
  await work.db.delete(groups).where(eq(groups.id, group.id));
  tellStale(work, [lastMemberId], "/groups");
  if (requests.length === 0) return;
  const waitingIds = requests.map(({ userId }) => userId);
  tellStale(work, waitingIds, "/join-requests");
  await notifyPeople(
    work,
    waitingIds,
    aboutClosedGroup(group, "The group that you asked to join has been deleted."),
  );
}

/** For its only member this is the way to leave, so it works in an archived group. */
export function deleteGroup(runtime: Runtime, userId: string, groupId: string): Promise<void> {
  return transact(runtime, async (work) => {
    const { group } = await enterGroup(work, userId, groupId, "handOver");
    if (group.memberCount > 1) {
      throw clash(
        "has_members",
        "A group with other members cannot be deleted. Archive it, or hand it over.",
      );
    }
    await erase(work, group, userId);
  });
}

/**
 * For deleting an account, with the user locked. A group in which they are alone is deleted. Throws
 * `last_coordinator`, naming every group that they must hand over first.
 */
export async function leaveEveryGroup(work: Work, userId: string): Promise<void> {
  const { db } = work;
  const theirs = eq(memberships.userId, userId);
  const before = await db.select({ id: memberships.groupId }).from(memberships).where(theirs);
  const groupIds = before.map(({ id }) => id);
  await lockGroups(work, groupIds, "change");
  const seats = await db
    .select({ group: groups, role: memberships.role })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(theirs);
  const covered = await db
    .selectDistinct({ id: memberships.groupId })
    .from(memberships)
    .where(and(amongIds(memberships.groupId, groupIds), isCoordinator, ne(memberships.userId, userId)));

  const shared = seats.filter(({ group }) => group.memberCount > 1);
  const sharedIds = shared.map(({ group }) => group.id);
  const toHandOver = sharedIds.filter((groupId) => !covered.some(({ id }) => id === groupId));
  if (toHandOver.length > 0) throw lastCoordinator(toHandOver);

  await release(work, sharedIds, userId);
  for (const { group, role } of seats) {
    if (group.memberCount === 1) await erase(work, group, userId);
    else if (role === "coordinator") await logAdminAction(work, group.id, userId, "coordinator_left");
  }
  const requests = await db.delete(joinRequests).where(eq(joinRequests.userId, userId)).returning();
  for (const { groupId } of requests) await refreshCoordinators(work, groupId);
}
