import type { Checklist } from "@watch/shared/contracts/checklists";
import type { ChecklistId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { numbered } from "@watch/shared/rules/checklist-items";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt, type SQL, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { seqBefore, toPage } from "#platform/db/paging";
import { missing } from "#platform/errors";
import { haveGroupInCommon, toNamedPerson } from "#features/groups/sharing";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { notBlocked } from "#features/blocks/conditions";
import { checklistPeople, checklists } from "./tables";

function visibleTo(userId: UserId): SQL {
  return sql`${checklists.id} in (
    select id from ${checklists} where owner_id = ${userId}
    union all
    select checklist_id from ${checklistPeople} where user_id = ${userId}
  ) and (${checklists.ownerId} = ${userId} or ${haveGroupInCommon(userId, checklists.ownerId)})`;
}

async function findChecklists(
  db: Db,
  userId: UserId,
  where: SQL | undefined,
  limit: number,
): Promise<(Checklist & { seq: number })[]> {
  const rows = await db
    .select({ list: checklists, ownerName: users.displayName })
    .from(checklists)
    .innerJoin(users, eq(users.id, checklists.ownerId))
    .where(and(visibleTo(userId), notBlocked(checklists.ownerId, userId), where))
    .orderBy(desc(checklists.seq))
    .limit(limit);
  const listIds = rows.map(({ list }) => list.id);
  const shares = await db
    .select({ listId: checklists.id, userId: users.id, displayName: users.displayName })
    .from(checklistPeople)
    .innerJoin(checklists, eq(checklists.id, checklistPeople.checklistId))
    .innerJoin(users, eq(users.id, checklistPeople.userId))
    .where(
      and(amongIds(checklistPeople.checklistId, listIds), haveGroupInCommon(checklists.ownerId, users.id)),
    )
    .orderBy(users.displayName);
  const peopleByList = Map.groupBy(shares, ({ listId }) => listId);

  return rows.map(({ list, ownerName }) => {
    const people = peopleByList.get(list.id) ?? [];
    return {
      ...list,
      ownerName: shownName(ownerName),
      sharedUserIds: people.map((person) => person.userId),
      sharedPeople: people.map(toNamedPerson),
      items: numbered(list.id, list.items),
      updatedAt: list.updatedAt.toISOString(),
    };
  });
}

export async function listChecklists(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<Checklist>> {
  const where = lt(checklists.seq, seqBefore(cursor));
  return toPage(await findChecklists(db, userId, where, limit + 1), limit, ({ seq }) => seq);
}

export async function readChecklist(
  { db }: { db: Db },
  userId: UserId,
  checklistId: ChecklistId,
): Promise<Checklist> {
  const [list] = await findChecklists(db, userId, eq(checklists.id, checklistId), 1);
  if (!list) throw missing();
  return list;
}
