import type { LastReach, RosterEntry, RosterOrder, RosterQuery } from "@watch/shared/contracts/group-admin";
import type { Member, MemberQuery } from "@watch/shared/contracts/groups";
import type { Page } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { eq, type SQL, sql } from "drizzle-orm";
import Papa from "papaparse";
import type { Db } from "../db/database";
import { theRow } from "../db/rows";
import { users } from "../people/tables";
import type { Runtime } from "../runtime";
import { transact } from "../work";
import { logAdminAction } from "./admin-log";
import { viewGroup } from "./gate";
import { lastAlertIn, reachOf } from "./last-alert";
import { naturalPage, searchFor, type SortKey, sortNaturally } from "./natural-order";
import { memberships } from "./tables";

/** The whole group as one JSON value, which is several times quicker to read than 2,000 rows. */
async function everyoneIn(
  db: Db,
  groupId: string,
  lastReach: SQL<LastReach> = reachOf(undefined),
): Promise<RosterEntry[]> {
  const { entries } = await db
    .select({
      entries: sql<RosterEntry[] | null>`json_agg(json_build_object(
        'userId', ${users.id}, 'displayName', ${users.displayName}, 'photoUrl', ${users.photoUrl},
        'role', ${memberships.role}, 'addressLabel', ${memberships.addressLabel}, 'lastReach', ${lastReach},
        'joinedAt', to_char(${memberships.joinedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.groupId, groupId))
    .then(theRow);
  return (entries ?? []).map((entry) => ({ ...entry, displayName: shownName(entry.displayName) }));
}

const orders: Record<RosterOrder, (entry: RosterEntry) => SortKey> = {
  name: ({ displayName, addressLabel, userId }) => [displayName, addressLabel ?? "", userId],
  address: (entry) => [
    entry.addressLabel ? "0" : "1",
    entry.addressLabel ?? "",
    entry.displayName,
    entry.userId,
  ],
  newest: ({ joinedAt, userId }) => [String(Number.MAX_SAFE_INTEGER - Date.parse(joinedAt)), userId],
};

/** Neither the search nor the cursor may touch the address labels, which members do not see. */
export async function listMembers(
  { db }: Runtime,
  userId: string,
  groupId: string,
  query: MemberQuery,
): Promise<Page<Member>> {
  await viewGroup(db, userId, groupId, "read");
  const matches = searchFor(query.search);
  const found = (await everyoneIn(db, groupId)).filter(({ displayName }) => matches(displayName));
  return naturalPage(found, (member) => [member.role, member.displayName, member.userId], query);
}

const filters = {
  everyone: () => true,
  coordinators: ({ role }: RosterEntry) => role === "coordinator",
  missed: ({ lastReach }: RosterEntry) => lastReach === "missed" || lastReach === "mail",
};

export async function listRoster(
  { db }: Runtime,
  userId: string,
  groupId: string,
  query: RosterQuery,
): Promise<Page<RosterEntry>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const matches = searchFor(query.search);
  const found = (await everyoneIn(db, groupId, reachOf(await lastAlertIn(db, groupId))))
    .filter(filters[query.only ?? "everyone"])
    .filter(({ displayName, addressLabel }) => matches(`${displayName} ${addressLabel ?? ""}`));
  return naturalPage(found, orders[query.order], query);
}

export async function exportMembers(
  runtime: Runtime,
  userId: string,
  groupId: string,
  timeZone: string,
): Promise<Response> {
  const everyone = await transact(runtime, async (work) => {
    await viewGroup(work.db, userId, groupId, "readAdmin");
    await logAdminAction(work, groupId, userId, "exported");
    return everyoneIn(work.db, groupId);
  });
  // Swedish dates are year-month-day, which Excel reads in every language.
  const day = new Intl.DateTimeFormat("sv-SE", { timeZone });
  const data = sortNaturally(everyone, orders.name).map(({ row }) => [
    row.displayName,
    day.format(new Date(row.joinedAt)),
  ]);
  const csv = Papa.unparse(
    { fields: ["Name", "Joined"], data },
    // Where Excel splits on semicolons, what follows one in an unquoted name would be a cell of its own.
    { escapeFormulae: true, quotes: (cell: string) => cell.includes(";") },
  );
  return new Response(`${Papa.BYTE_ORDER_MARK}${csv}`, {
    headers: {
      "content-type": "text/csv; charset=utf-8",
      "content-disposition": 'attachment; filename="members.csv"',
      "cache-control": "no-store",
    },
  });
}
