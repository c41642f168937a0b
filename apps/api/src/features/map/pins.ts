import type { AlertId, FeedItemId, ReportId, UserId } from "@watch/shared/contracts/ids";
import type { MapItem } from "@watch/shared/contracts/map";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { positionOf } from "@watch/shared/rules/alert-position";
import { millisecondsInDay } from "date-fns/constants";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import { viewAlerts } from "#features/alerts/views";
import { alerts } from "#features/alerts/tables";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { firstRows, toPage } from "#platform/db/paging";
import { entryColumns, type FeedEntry, idsOfType, visibleEntriesFrom } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { memberships } from "#features/groups/tables";
import { reports } from "#features/reports/tables";
import type { Runtime } from "#platform/runtime";

const SHOWN_FOR_MS = 30 * millisecondsInDay;
const EXCERPT_LENGTH = 120;

/** Sorts a month of the person's feed from its index, then looks up items only until the page is full. */
async function pageOfPinnedEntries(
  db: Db,
  userId: UserId,
  since: Date,
  { cursor, limit }: PageQuery,
): Promise<Page<FeedEntry>> {
  const recent = db
    .selectDistinctOn([feedEntries.seq], entryColumns)
    .from(memberships)
    .innerJoin(feedEntries, visibleEntriesFrom(cursor))
    .where(and(eq(memberships.userId, userId), gt(feedEntries.createdAt, since)))
    .orderBy(desc(feedEntries.seq))
    .as("recent");
  const rows = await db
    .select()
    .from(recent)
    .where(
      sql`case ${recent.type}
        when 'report' then (select status = 'open' and occurred_at > ${since} from ${reports} where id = ${recent.id})
        when 'alert' then (select lat is not null and not drill from ${alerts} where id = ${recent.id}) end`,
    )
    .orderBy(desc(recent.seq))
    .limit(firstRows(limit + 1));
  return toPage(rows, limit, ({ seq }) => seq);
}

async function reportPins(db: Db, ids: ReportId[]): Promise<MapItem[]> {
  const { id, lat, lng, category, createdAt, occurredAt, description } = reports;
  const excerpt = sql<string>`left(${description}, ${EXCERPT_LENGTH})`;
  const rows = await db
    .select({ id, lat, lng, category, createdAt, occurredAt, excerpt })
    .from(reports)
    .where(amongIds(id, ids));
  return rows.map((row) => ({
    ...row,
    type: "report",
    createdAt: row.createdAt.toISOString(),
    occurredAt: row.occurredAt.toISOString(),
  }));
}

async function alertPins(db: Db, userId: UserId, ids: AlertId[]): Promise<MapItem[]> {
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
  query: PageQuery,
): Promise<Page<MapItem>> {
  const since = new Date(clock.now().getTime() - SHOWN_FOR_MS);
  const page = await pageOfPinnedEntries(db, userId, since, query);
  const pins = [
    ...(await reportPins(db, idsOfType(page, "report"))),
    ...(await alertPins(db, userId, idsOfType(page, "alert"))),
  ];
  const pinsById = new Map<FeedItemId, MapItem>(pins.map((pin) => [pin.id, pin]));
  return { ...page, items: page.items.flatMap(({ id }) => pinsById.get(id) ?? []) };
}
