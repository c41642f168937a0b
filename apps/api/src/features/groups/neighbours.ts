import { anyId } from "@watch/shared/contracts/ids";
import type { MemberQuery, Neighbour } from "@watch/shared/contracts/groups";
import type { UserId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import { and, eq, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { idList } from "#platform/db/columns";
import { firstRows, mapPage, readCursor, toPage } from "#platform/db/paging";
import { personBy } from "#features/accounts/person";
import type { Runtime } from "#platform/runtime";
import { containsWords, orderKeyCursor, readersOrder } from "./roster-keys";
import { toNamedPerson } from "./sharing";
import { memberships } from "./tables";

const theirs = alias(memberships, "theirs");
const nameThenId = z.tuple([orderKeyCursor, anyId]);

/**
 * Takes one page from each of the caller's groups and merges them. Anyone on the merged page is also on the
 * page of every group that they share, so their `groupIds` are complete.
 */
export async function listNeighbours(
  { db }: Runtime,
  userId: UserId,
  { search, cursor, limit }: MemberQuery,
): Promise<Page<Neighbour>> {
  const after = readCursor(nameThenId, cursor);
  const nameOrder = theirs[readersOrder()];
  const order = [nameOrder, theirs.userId];
  const first = db
    .select({ userId: theirs.userId, nameOrder })
    .from(theirs)
    .where(
      and(
        eq(theirs.groupId, memberships.groupId),
        ne(theirs.userId, userId),
        containsWords(theirs.nameSearch, search),
        after && sql`${order} > ${after}`,
      ),
    )
    .orderBy(...order)
    .limit(firstRows(limit + 1))
    .as("first");
  const merged = db
    .select({
      userId: first.userId,
      nameOrder: first.nameOrder,
      groupIds: idList(memberships.groupId).as("group_ids"),
    })
    .from(memberships)
    .crossJoinLateral(first)
    .where(eq(memberships.userId, userId))
    .groupBy(first.nameOrder, first.userId)
    .orderBy(first.nameOrder, first.userId)
    .limit(limit + 1)
    .as("merged");
  const person = personBy(db, merged.userId);
  const rows = await db
    .select({
      userId: merged.userId,
      nameOrder: merged.nameOrder,
      groupIds: merged.groupIds,
      displayName: person.displayName,
    })
    .from(merged)
    .crossJoinLateral(person)
    .orderBy(merged.nameOrder, merged.userId);
  return mapPage(
    toPage(rows, limit, (row) => [row.nameOrder, row.userId]),
    (row) => ({ ...toNamedPerson(row), groupIds: row.groupIds }),
  );
}
