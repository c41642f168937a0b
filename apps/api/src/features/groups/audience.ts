import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { NotificationContent } from "@watch/shared/contracts/notifications";
import { and, not, type SQL, sql } from "drizzle-orm";
import { amongIds, idList } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { invalidate, type Transaction } from "#platform/transaction";
import { type GroupRow, memberships } from "./tables";

/** Everyone who is in any of these groups now, each once. */
export async function memberIdsOf(db: Db, groupIds: GroupId[], only?: SQL): Promise<UserId[]> {
  const { ids } = await db
    .select({ ids: idList(memberships.userId) })
    .from(memberships)
    .where(and(amongIds(memberships.groupId, groupIds), only))
    .then(onlyRow);
  return ids;
}

export const isCoordinator: SQL = sql`${memberships.role} = 'coordinator'`;

/** For changes that only Admin shows. Members are spared, so one join does not set 2,000 apps fetching. */
export async function invalidateForCoordinators(tx: Transaction, groupId: GroupId): Promise<void> {
  invalidate(tx, await memberIdsOf(tx.db, [groupId], isCoordinator), "/groups", `/groups/${groupId}/*`);
}

/** For changes to the group itself. */
export async function invalidateForMembers(tx: Transaction, groupId: GroupId): Promise<void> {
  invalidate(tx, await memberIdsOf(tx.db, [groupId], not(isCoordinator)), "/groups", `/groups/${groupId}`);
  await invalidateForCoordinators(tx, groupId);
}

/** A notice about the group itself, which opens it. */
export function aboutGroup(
  { id, name }: Pick<GroupRow, "id" | "name">,
  body: string,
  authorId: UserId | null = null,
): Omit<NotificationContent, "rings"> {
  return { topic: "group", title: name, body, path: `/groups/${id}`, subjectId: id, authorId };
}

/** The same for someone who is not in the group, and so cannot open it. */
export function aboutClosedGroup(
  group: Pick<GroupRow, "id" | "name">,
  body: string,
): Omit<NotificationContent, "rings"> {
  return { ...aboutGroup(group, body), path: "/groups" };
}
