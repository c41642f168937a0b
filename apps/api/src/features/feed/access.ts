import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type GroupAction, groupDenial, mayDo } from "@watch/shared/rules/group-access";
import { and, eq } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { groupError } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";

/**
 * Those of an item's groups in which this person may do the action. Throws 403 if there is none.
 * Before a write, lock the groups first.
 */
export async function groupsAllowing(
  db: Db,
  userId: UserId,
  groupIds: GroupId[],
  action: GroupAction,
): Promise<GroupId[]> {
  const accesses = await db
    .select({ id: groups.id, role: memberships.role, archived: groups.archived })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), amongIds(memberships.groupId, groupIds)));
  const allowing = accesses.filter((access) => mayDo(access, action));
  if (allowing.length > 0) return allowing.map(({ id }) => id);
  const [first] = accesses;
  throw groupError((first && groupDenial(first, action)) ?? "not_member");
}

export async function viewItem<Item extends { groupIds: GroupId[] }>(
  db: Db,
  userId: UserId,
  item: Item,
): Promise<Item> {
  await groupsAllowing(db, userId, item.groupIds, "read");
  return item;
}
