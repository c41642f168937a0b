import type { GroupRole } from "@watch/shared/contracts/groups";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import { everyPath, pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { sizes } from "@watch/shared/limits";
import { isPaused } from "@watch/shared/rules/group-access";
import { and, eq, ne, type SQL, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { takeSeq } from "#platform/db/sequence";
import { conflict, notFound, type HttpError } from "#platform/errors";
import { users } from "#features/accounts/tables";
import { invalidate, type Transaction } from "#platform/transaction";
import { alertsWereHeld } from "./alerts-to-coordinators";
import { isCoordinator, invalidateCoordinatorMarks, invalidateForCoordinators } from "./audience";
import { labelWithKeys, nameKeys } from "./roster-keys";
import {
  type GroupRow,
  groups,
  joinRequests,
  type keptPlaces,
  leftPauses,
  type MembershipRow,
  memberships,
  removals,
} from "./tables";
import { nameMarkApi } from "@watch/shared/contracts/name-marks";
import { t } from "@watch/shared/i18n/translate";
import { addKnownName, invalidateNamesakes } from "./namesakes";

// The steps shared by every way of joining and leaving. Call them with the group locked for a change.

type PeopleTable =
  | typeof memberships
  | typeof joinRequests
  | typeof removals
  | typeof keptPlaces
  | typeof leftPauses;

export function rowFor(table: PeopleTable, groupId: GroupId, userId: UserId): SQL {
  return sql`${table.groupId} = ${groupId} and ${table.userId} = ${userId}`;
}

export function membershipOf(groupId: GroupId, userId: UserId): SQL {
  return rowFor(memberships, groupId, userId);
}

export async function findMember(db: Db, groupId: GroupId, userId: UserId): Promise<MembershipRow> {
  const [membership] = await db.select().from(memberships).where(membershipOf(groupId, userId));
  if (!membership) throw notFound("not_found", t("That person is no longer in this group."));
  return membership;
}

/** The person, who is not yet a member, must be locked too. */
export async function addMembership(
  tx: Transaction,
  group: GroupRow,
  userId: UserId,
  {
    role = "member",
    addressLabel,
    sectionId,
  }: { role?: GroupRole; addressLabel?: string | null; sectionId?: SectionId | null },
): Promise<void> {
  const { db } = tx;
  if (group.memberCount >= sizes.membersPerGroup) {
    throw conflict(
      "group_full",
      t("This group is full. It can have {most, number} members.", { most: sizes.membersPerGroup }),
    );
  }
  if ((await db.$count(memberships, eq(memberships.userId, userId))) >= sizes.groupsPerPerson) {
    throw conflict(
      "too_many_groups",
      t("One person can be in {most, number} groups. One has to be left first.", {
        most: sizes.groupsPerPerson,
      }),
    );
  }
  const seq = await takeSeq(db);
  const { displayName } = await db.select().from(users).where(eq(users.id, userId)).then(onlyRow);
  const [pause] = await db
    .delete(leftPauses)
    .where(rowFor(leftPauses, group.id, userId))
    .returning();
  await db.insert(memberships).values({
    groupId: group.id,
    userId,
    role,
    ...nameKeys(displayName),
    ...labelWithKeys(addressLabel),
    sectionId,
    pausedUntil: pause?.pausedUntil,
    alertsToCoordinators: alertsWereHeld(group.id, userId),
    joinedAt: tx.now,
    joinedSeq: seq,
  });
  await db.delete(joinRequests).where(rowFor(joinRequests, group.id, userId));
  await db
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} + 1` })
    .where(eq(groups.id, group.id));
  await addKnownName(tx, group, userId, displayName);
  invalidate(tx, [userId], everyPath);
  await tx.runtime.hooks.groups.groupsChanged(tx, userId);
}

/** Their apps refetch the list of groups, and drop the cached content of any that is missing from it. */
export async function deleteMemberships(tx: Transaction, groupIds: GroupId[], userId: UserId): Promise<void> {
  const ended = await tx.db
    .delete(memberships)
    .where(and(eq(memberships.userId, userId), amongIds(memberships.groupId, groupIds)))
    .returning();
  const paused = ended.filter((membership) => isPaused(membership, tx.now));
  if (paused.length > 0) await tx.db.insert(leftPauses).values(paused);
  await tx.db
    .update(groups)
    .set({ memberCount: sql`${groups.memberCount} - 1` })
    .where(amongIds(groups.id, groupIds));
  invalidate(
    tx,
    [userId],
    pathOf(groupApi.list),
    pathOf(nameMarkApi.read),
    ...groupIds.map((id) => pathsUnder(groupApi.read, { id })),
  );
  for (const groupId of groupIds) await invalidateForCoordinators(tx, groupId);
  for (const { groupId, role } of ended)
    if (role === "coordinator") await invalidateCoordinatorMarks(tx, groupId);
  await invalidateNamesakes(tx, groupIds, userId);
  await tx.runtime.hooks.groups.groupsChanged(tx, userId);
  await tx.runtime.hooks.groups.afterLeaving(tx, userId, groupIds);
}

export function lastCoordinator(groupIds: GroupId[]): HttpError {
  return conflict("last_coordinator", t("A group must have a coordinator. Promote another member first."), {
    groupIds,
  });
}

/** Throws if this member is the group's only coordinator. */
export async function requireOtherCoordinator(
  db: Db,
  { groupId, userId, role }: MembershipRow,
): Promise<void> {
  if (role !== "coordinator") return;
  const others = and(eq(memberships.groupId, groupId), isCoordinator, ne(memberships.userId, userId));
  if ((await db.$count(memberships, others)) === 0) throw lastCoordinator([groupId]);
}
