import { anyId } from "@watch/shared/contracts/ids";
import type { LastReach, RosterEntry, RosterOrder, RosterQuery } from "@watch/shared/contracts/group-admin";
import type { Member, MemberQuery } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import type { WayToWake } from "@watch/shared/contracts/reach";
import { and, desc, eq, isNull, not, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, seqCursor, readCursor, toPage } from "#platform/db/paging";
import { personBy } from "#features/accounts/person";
import type { Runtime } from "#platform/runtime";
import { isCoordinator } from "./audience";
import { viewGroup } from "./gate";
import { containsWords, orderKeyCursor, readersOrder } from "./roster-keys";
import { memberships } from "./tables";
import { canBeWoken } from "#features/notifications/within-reach";
import { waysToWakeMembers } from "./waking";

/** The columns of one of the indexes of `memberships`, and a cursor that holds their values. */
interface Order {
  columns: PgColumn[];
  cursor: z.ZodType<unknown[]>;
  backwards?: true;
}

const { userId: memberId, role, addressLabel, sectionId, joinedAt, joinedSeq } = memberships;
const { nameOrder, nameSearch, addressOrder, addressSearch } = memberships;

const textsThenId = z.tuple([orderKeyCursor, orderKeyCursor, anyId]);

function orders(): Record<RosterOrder | "coordinatorsFirst", Order> {
  const name = memberships[readersOrder()];
  return {
    coordinatorsFirst: { columns: [role, name, memberId], cursor: textsThenId },
    name: { columns: [name, addressOrder, memberId], cursor: textsThenId },
    address: { columns: [addressOrder, nameOrder, memberId], cursor: textsThenId },
    newest: { columns: [joinedSeq, memberId], cursor: z.tuple([seqCursor, anyId]), backwards: true },
  };
}

const untested = sql<LastReach>`'untested'`;

async function pageMembers(
  db: Db,
  which: SQL | undefined,
  { columns, cursor, backwards }: Order,
  query: PageQuery,
  lastReach: SQL<LastReach> = untested,
  waysToWake: SQL<WayToWake[]> = sql`array[]::text[]`,
): Promise<Page<RosterEntry>> {
  const after = readCursor(cursor, query.cursor);
  const person = personBy(db, memberId);
  const rows = await db
    .select({
      userId: memberId,
      displayName: person.displayName,
      photoUrl: person.photoUrl,
      withoutEmail: person.withoutEmail,
      role,
      title: memberships.title,
      addressLabel,
      sectionId,
      alertsToCoordinators: memberships.alertsToCoordinators,
      joinedAt,
      pausedUntil: memberships.pausedUntil,
      lastReach,
      waysToWake,
      key: sql<unknown[]>`json_build_array${columns}`,
    })
    .from(memberships)
    .crossJoinLateral(person)
    .where(and(which, after && (backwards ? sql`${columns} < ${after}` : sql`${columns} > ${after}`)))
    .orderBy(...(backwards ? columns.map(desc) : columns))
    .limit(firstRows(query.limit + 1));
  return mapPage(
    toPage(rows, query.limit, ({ key }) => key),
    (row) => ({
      ...row,
      displayName: shownName(row.displayName),
      joinedAt: row.joinedAt.toISOString(),
      pausedUntil: row.pausedUntil?.toISOString() ?? null,
    }),
  );
}

/** Neither the search nor the cursor may touch the address labels, which members do not see. */
export async function listMembers(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  query: MemberQuery,
): Promise<Page<Member>> {
  await viewGroup(db, userId, groupId, "read");
  const which = and(eq(memberships.groupId, groupId), containsWords(nameSearch, query.search));
  return pageMembers(db, which, orders().coordinatorsFirst, query);
}

export async function listRoster(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  query: RosterQuery,
): Promise<Page<RosterEntry>> {
  const { db, hooks } = runtime;
  await viewGroup(db, userId, groupId, "readAdmin");
  const ways = await waysToWakeMembers(runtime, userId);
  const lastReach = (await hooks.groups.findLastAlert(db, userId, groupId))?.reach ?? untested;
  const filters = {
    coordinators: isCoordinator,
    missed: sql`${lastReach} in ('missed', 'mail')`,
    cannot_be_woken: not(canBeWoken(ways)),
  };
  const which = and(
    eq(memberships.groupId, groupId),
    query.sectionId && (query.sectionId === "none" ? isNull(sectionId) : eq(sectionId, query.sectionId)),
    query.only && filters[query.only],
    containsWords(sql`${nameSearch} || ' ' || ${addressSearch}`, query.search),
  );
  return pageMembers(db, which, orders()[query.order], query, lastReach, ways);
}
