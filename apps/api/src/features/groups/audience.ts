import { announcementApi } from "@watch/shared/contracts/announcements";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { AboutGroup } from "@watch/shared/rules/notification-kinds";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { and, eq, not, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { amongIds, idList } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { invalidate, type Transaction } from "#platform/transaction";
import { notBlocked } from "#features/blocks/conditions";
import { type GroupRow, memberships } from "./tables";
import { nameMarkApi } from "@watch/shared/contracts/name-marks";

/** Everyone who is in any of these groups now, each once. */
export async function memberIdsOf(db: Db, groupIds: GroupId[], only?: SQL): Promise<UserId[]> {
  const { ids } = await db
    .select({ ids: idList(memberships.userId) })
    .from(memberships)
    .where(and(amongIds(memberships.groupId, groupIds), only))
    .then(onlyRow);
  return ids;
}

export async function groupIdsOfMember(db: Db, userId: UserId): Promise<GroupId[]> {
  const rows = await db
    .select({ id: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  return rows.map(({ id }) => id);
}

/** Those members who get what this person writes, the writer included. */
export function readerIdsOf(db: Db, groupIds: GroupId[], authorId: UserId | null): Promise<UserId[]> {
  return memberIdsOf(db, groupIds, notBlocked(authorId, memberships.userId));
}

export const isCoordinator: SQL = sql`${memberships.role} = 'coordinator'`;

/** An empty list means the whole group. A deleted section's id stays in a list, so that it never widens. */
export function isInSections(sectionIds: SQLWrapper): SQL {
  return sql`(cardinality(${sectionIds}) = 0 or (${memberships.sectionId} = any(${sectionIds})) is true)`;
}

/** For changes that only Admin shows. Members are left out, so that one join does not make 2,000 apps refetch. */
export async function invalidateForCoordinators(tx: Transaction, groupId: GroupId): Promise<void> {
  invalidate(
    tx,
    await memberIdsOf(tx.db, [groupId], isCoordinator),
    pathOf(groupApi.list),
    pathsUnder(groupApi.read, { id: groupId }),
    // Who has not read a notice follows the roster.
    pathsUnder(announcementApi.mine),
  );
}

/** For changes to the group itself. */
export async function invalidateForMembers(tx: Transaction, groupId: GroupId): Promise<void> {
  invalidate(
    tx,
    await memberIdsOf(tx.db, [groupId], not(isCoordinator)),
    pathOf(groupApi.list),
    pathOf(groupApi.read, { id: groupId }),
  );
  await invalidateForCoordinators(tx, groupId);
}

/** For when someone becomes or stops being a coordinator, or their title changes. */
export async function invalidateCoordinatorMarks(tx: Transaction, groupId: GroupId): Promise<void> {
  invalidate(
    tx,
    await memberIdsOf(tx.db, [groupId]),
    pathOf(nameMarkApi.read),
    pathOf(groupApi.members, { id: groupId }),
  );
}

/** The params of a notification about the group itself. */
export function aboutGroup({ id, name }: Pick<GroupRow, "id" | "name">): AboutGroup {
  return { groupId: id, groupName: name };
}
