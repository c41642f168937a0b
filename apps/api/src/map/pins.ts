import type { PinnedThing } from "@watch/shared/contracts/map";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { positionOf } from "@watch/shared/rules/alert-position";
import { millisecondsInDay } from "date-fns/constants";
import { and, eq, gt, isNotNull, not, sql } from "drizzle-orm";
import { viewAlerts } from "../alerts/present";
import { alerts } from "../alerts/tables";
import { amongIds } from "../db/columns";
import type { Db } from "../db/database";
import { pageEntries } from "../feed/entries";
import { feedEntries } from "../feed/tables";
import { reports } from "../reports/tables";
import type { Runtime } from "../runtime";

const shownForMs = 30 * millisecondsInDay;
const excerptLength = 120;

async function reportPins(db: Db, ids: string[]): Promise<PinnedThing[]> {
  const { id, lat, lng, category, createdAt, description } = reports;
  const rows = await db
    .select({
      id,
      lat,
      lng,
      category,
      createdAt,
      excerpt: sql<string>`left(${description}, ${excerptLength})`,
    })
    .from(reports)
    .where(amongIds(id, ids));
  return rows.map((row) => ({ ...row, type: "report", createdAt: row.createdAt.toISOString() }));
}

async function alertPins(db: Db, userId: string, ids: string[]): Promise<PinnedThing[]> {
  return (await viewAlerts(db, userId, ids)).flatMap((alert) => {
    const position = positionOf(alert);
    const status = alert.status === "active" && alert.closedForMe ? "closed" : alert.status;
    return position ? [{ ...alert, ...position, type: "alert", status }] : [];
  });
}

/** The map shows a part of the caller's feed, so the same rule decides who sees what. */
export async function listPins(
  { db, clock }: Runtime,
  userId: string,
  query: PageQuery,
): Promise<Page<PinnedThing>> {
  const since = new Date(clock.now().getTime() - shownForMs);
  const page = await pageEntries(
    db,
    userId,
    query,
    sql`(${feedEntries.type}, ${feedEntries.itemId}) in (
      select 'report', id from ${reports} where ${and(gt(reports.createdAt, since), eq(reports.status, "open"))}
      union all
      select 'alert', id from ${alerts} where ${and(gt(alerts.createdAt, since), isNotNull(alerts.lat), not(alerts.drill))}
    )`,
  );
  const idsOf = (type: PinnedThing["type"]): string[] =>
    page.items.filter((entry) => entry.type === type).map(({ id }) => id);
  const pins = [...(await reportPins(db, idsOf("report"))), ...(await alertPins(db, userId, idsOf("alert")))];
  const pinsById = new Map(pins.map((pin) => [pin.id, pin]));
  return { ...page, items: page.items.flatMap(({ id }) => pinsById.get(id) ?? []) };
}
