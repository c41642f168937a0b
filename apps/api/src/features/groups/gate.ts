import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type GroupAction, type GroupObstacle, groupObstacle } from "@watch/shared/rules/group-access";
import { and, eq } from "drizzle-orm";
import { prepared, param } from "#platform/db/prepared";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { together } from "#platform/db/together";
import { missing, forbidden, type HttpError } from "#platform/errors";
import type { Transaction } from "#platform/transaction";
import { type GroupRow, groups, type MembershipRow, memberships } from "./tables";

/** A group and one person's place in it. */
export interface GroupAccess {
  group: GroupRow;
  membership: MembershipRow;
}

const obstacleWords: Record<GroupObstacle, string> = {
  not_member: "You are not a member of this group.",
  not_coordinator: "Only a coordinator of this group can do that.",
  archived: "This group is archived, so nothing can be added or changed.",
};

export function groupError(obstacle: GroupObstacle): HttpError {
  return forbidden(obstacle, obstacleWords[obstacle]);
}

const findAccess = prepared("find seats", (db) =>
  db
    .select({ group: groups, membership: memberships })
    .from(groups)
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, param("userId"))))
    .where(amongIds(groups.id, param("groupIds"))),
);

async function checkAccess(
  db: Db,
  userId: UserId,
  groupIds: GroupId[],
  action: GroupAction,
): Promise<GroupAccess[]> {
  const rows = await findAccess(db).execute({ userId, groupIds });
  if (rows.length < new Set(groupIds).size) throw missing("group");
  return rows.map(({ group, membership }) => {
    if (!membership) throw groupError("not_member");
    const obstacle = groupObstacle({ role: membership.role, archived: group.archived }, action);
    if (obstacle) throw groupError(obstacle);
    return { group, membership };
  });
}

function groupLock(strength: "share" | "no key update") {
  return prepared(`lock groups for ${strength}`, (db) =>
    db
      .select({ id: groups.id })
      .from(groups)
      .where(amongIds(groups.id, param("groupIds")))
      .orderBy(groups.id)
      .for(strength),
  );
}

const groupLocks = { post: groupLock("share"), change: groupLock("no key update") };

/** Posts share the lock; whatever changes a group or its members takes it alone. In id order, against deadlock. */
export async function lockGroups(
  { db }: Transaction,
  groupIds: GroupId[],
  purpose: "post" | "change",
): Promise<void> {
  await groupLocks[purpose](db).execute({ groupIds });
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
  const [, accesses] = await together(
    lockGroups(tx, groupIds, action === "post" ? "post" : "change"),
    checkAccess(tx.db, userId, groupIds, action),
  );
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
