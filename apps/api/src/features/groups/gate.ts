import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type GroupAction, type GroupDenial, groupDenial, isPaused } from "@watch/shared/rules/group-access";
import { and, eq } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { missing, forbidden, type HttpError } from "#platform/errors";
import type { Transaction } from "#platform/transaction";
import { type GroupRow, groups, type MembershipRow, memberships } from "./tables";
import { t } from "@watch/shared/i18n/translate";

/** A group and the caller's membership of it. */
export interface GroupAccess {
  group: GroupRow;
  membership: MembershipRow;
}

const errorMessages: Record<GroupDenial, () => string> = {
  not_member: () => t("You are not a member of this group."),
  not_coordinator: () => t("Only a coordinator of this group can do that."),
  paused: () =>
    t("A coordinator has paused your posting in this group. You can still send an emergency alert."),
  archived: () => t("This group is archived, so nothing can be added or changed."),
};

export function groupError(denial: GroupDenial): HttpError {
  return forbidden(denial, errorMessages[denial]());
}

async function checkAccess(
  db: Db,
  userId: UserId,
  groupIds: GroupId[],
  action: GroupAction,
): Promise<GroupAccess[]> {
  const rows = await db
    .select({ group: groups, membership: memberships })
    .from(groups)
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, userId)))
    .where(amongIds(groups.id, groupIds));
  if (rows.length < new Set(groupIds).size) throw missing();
  return rows.map(({ group, membership }) => {
    if (!membership) throw groupError("not_member");
    const denial = groupDenial({ role: membership.role, archived: group.archived }, action);
    // A post may go to several groups, so the one at fault is named.
    if (denial === "archived")
      throw forbidden(
        denial,
        t("{name} is archived, so nothing can be added or changed.", { name: group.name }),
      );
    if (denial) throw groupError(denial);
    return { group, membership };
  });
}

/** Posts share the lock, and a change to a group or its members takes it alone. Id order prevents deadlocks. */
export async function lockGroups(
  { db }: Transaction,
  groupIds: GroupId[],
  purpose: "post" | "change",
): Promise<void> {
  await db
    .select({ id: groups.id })
    .from(groups)
    .where(amongIds(groups.id, groupIds))
    .orderBy(groups.id)
    .for(purpose === "post" ? "share" : "no key update");
}

/**
 * The gate for every write to groups: locks them, then applies the rule. The membership is read in a
 * second statement, since the first one's snapshot dates from before it waited for the lock.
 */
export async function enterGroups(
  tx: Transaction,
  userId: UserId,
  groupIds: GroupId[],
  action: GroupAction,
): Promise<GroupAccess[]> {
  await lockGroups(tx, groupIds, action === "post" || action === "publish" ? "post" : "change");
  const accesses = await checkAccess(tx.db, userId, groupIds, action);
  if (action === "publish" && accesses.some(({ membership }) => isPaused(membership, tx.now))) {
    throw groupError("paused");
  }
  return accesses;
}

export function enterGroup(
  tx: Transaction,
  userId: UserId,
  groupId: GroupId,
  action: GroupAction,
): Promise<GroupAccess> {
  return enterGroups(tx, userId, [groupId], action).then(onlyRow);
}

/** The same rule for reads, without a lock. */
export function viewGroup(
  db: Db,
  userId: UserId,
  groupId: GroupId,
  action: "read" | "readAdmin",
): Promise<GroupAccess> {
  return checkAccess(db, userId, [groupId], action).then(onlyRow);
}
