import type { UserId } from "@watch/shared/contracts/ids";
import type { MapItem } from "@watch/shared/contracts/map";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { positionOf } from "@watch/shared/rules/alert-position";
import { millisecondsInDay } from "date-fns/constants";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import { viewAlerts } from "#features/alerts/present";
import { alerts } from "#features/alerts/tables";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { firstRows, seqBefore, toPage } from "#platform/db/paging";
import { prepared, param } from "#platform/db/prepared";
import { entriesOnOffer, entryColumns } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import { reports } from "#features/reports/tables";
import type { Runtime } from "#platform/runtime";

const SHOWN_FOR_MS = 30 * millisecondsInDay;
const EXCERPT_LENGTH = 120;

/** A month of the person's feed is sorted from its index, and only then are things looked up, until the page is full. */
const pinnedEntries = prepared("page of pins", (db) => {
  const recent = db
    .selectDistinctOn([feedEntries.seq], entryColumns)
    .from(memberships)
    .innerJoin(feedEntries, entriesOnOffer)
    .where(and(eq(memberships.userId, param("userId")), gt(feedEntries.createdAt, param("since"))))
    .orderBy(desc(feedEntries.seq))
    .as("recent");
  return db
    .select()
    .from(recent)
    .where(
      sql`case ${recent.type}
        when 'report' then (select status = 'open' from ${reports} where id = ${recent.id})
        when 'alert' then (select lat is not null and not drill from ${alerts} where id = ${recent.id}) end`,
    )
    .orderBy(desc(recent.seq))
    .limit(firstRows(param("rows")));
});

const pinnedReports = prepared("pinned reports", (db) => {
  const { id, lat, lng, category, createdAt, description } = reports;
  return db
    .select({
      id,
      lat,
      lng,
      category,
      createdAt,
      excerpt: sql<string>`left(${description}, ${EXCERPT_LENGTH})`,
    })
    .from(reports)
    .where(amongIds(id, param("ids")));
});

async function reportPins(db: Db, ids: string[]): Promise<MapItem[]> {
  const rows = await pinnedReports(db).execute({ ids });
  return rows.map((row) => ({ ...row, type: "report", createdAt: row.createdAt.toISOString() }));
}

async function alertPins(db: Db, userId: UserId, ids: string[]): Promise<MapItem[]> {
  return (await viewAlerts(db, userId, ids)).flatMap((alert) => {
    const position = positionOf(alert);
    const status = alert.status === "active" && alert.closedForMe ? "closed" : alert.status;
    return position ? [{ ...alert, ...position, type: "alert", status }] : [];
  });
}

/** The map shows a part of the caller's feed, so the same rule decides who sees what. */
export async function listPins(
  { db, clock }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<MapItem>> {
  const since = new Date(clock.now().getTime() - SHOWN_FOR_MS);
  const rows = await pinnedEntries(db).execute({
    userId,
    since,
    before: seqBefore(cursor),
    rows: limit + 1,
  });
  const page = toPage(rows, limit, ({ seq }) => seq);
  const idsOf = (type: MapItem["type"]): string[] =>
    page.items.filter((entry) => entry.type === type).map(({ id }) => id);
  const pins = [...(await reportPins(db, idsOf("report"))), ...(await alertPins(db, userId, idsOf("alert")))];
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  return { ...page, items: page.items.flatMap(({ id }) => pinsById.get(id) ?? []) };
}
