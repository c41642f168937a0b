import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { type GroupAction, groupDenial, mayDo } from "@watch/shared/rules/group-access";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { groupError } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import { readersAmong } from "#features/blocks/readers";
import { missing } from "#platform/errors";
import type { Transaction } from "#platform/transaction";

/**
 * Those of an item's groups in which this person may do the action. Throws 403 if there is none.
 * Before a write, lock the groups first.
 */
export async function groupsAllowing(
  { db, now }: Pick<Transaction, "db" | "now">,
  userId: UserId,
  groupIds: GroupId[],
  action: GroupAction,
): Promise<GroupId[]> {
  const accesses = await db
    .select({
      id: groups.id,
      role: memberships.role,
      archived: groups.archived,
      paused: sql<boolean>`(${memberships.pausedUntil} > ${now}) is true`,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), amongIds(memberships.groupId, groupIds)));
  const allowing = accesses.filter((access) => mayDo(access, action));
  if (allowing.length > 0) return allowing.map(({ id }) => id);
  const [first] = accesses;
  throw groupError((first && groupDenial(first, action)) ?? "not_member");
}

/** Across a block, a thing looks just as if it had been deleted. */
export async function refuseIfBlocked(db: Db, authorId: UserId | null, readerId: UserId): Promise<void> {
  if ((await readersAmong(db, authorId, [readerId])).length === 0) throw missing();
}
