import type { AlertListQuery, AlertView } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import { subDays } from "date-fns";
import { and, desc, eq, gt, inArray, isNotNull, lt, not, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Db } from "#platform/db/database";
import { seqBefore, toPage } from "#platform/db/paging";
import { feedEntries } from "#features/feed/tables";
import { entryReachesMember } from "#features/feed/visibility";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { isActive, visibleTo } from "./audience";
import { viewAlert, viewAlerts } from "./views";
import { alertResponses, alerts } from "./tables";

export async function pageOfAlerts(
  db: Db,
  userId: UserId,
  { cursor, limit }: AlertListQuery,
  only: SQL | undefined,
): Promise<Page<AlertView>> {
  const rows = await db
    .select({ id: alerts.id, seq: alerts.seq })
    .from(alerts)
    .where(and(only, lt(alerts.seq, seqBefore(cursor))))
    .orderBy(desc(alerts.seq))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ seq }) => seq);
  const alertIds = items.map(({ id }) => id);
  return { items: await viewAlerts(db, userId, alertIds), nextCursor };
}

function activeOrUnseenEnding(db: Db, userId: UserId, now: Date): SQL {
  const { newsRevision, newsSeen } = alertResponses;
  const endedLately = gt(alerts.resolvedAt, subDays(now, 1));
  const ids = unionAll(
    db.select({ id: alerts.id }).from(alerts).where(isActive),
    db
      .select({ id: alerts.id })
      .from(alertResponses)
      .innerJoin(alerts, eq(alerts.id, alertResponses.alertId))
      .where(and(eq(alertResponses.userId, userId), isNotNull(newsRevision), not(newsSeen), endedLately)),
  );
  return sql`${alerts.id} = any(array(${ids}))`;
}

export function listAlerts(
  { db, clock }: Runtime,
  userId: UserId,
  query: AlertListQuery,
): Promise<Page<AlertView>> {
  // Few alerts are active at once, so start from those. For the others, start from the person's groups.
  if (query.status === "active") {
    const wanted = query.unseenEndings ? activeOrUnseenEnding(db, userId, clock.now()) : isActive;
    return pageOfAlerts(db, userId, query, and(wanted, visibleTo(db, userId)));
  }
  const theirs = unionAll(
    db.select({ id: alerts.id }).from(alerts).where(eq(alerts.senderId, userId)),
    db
      .select({ id: sql<AlertId>`${feedEntries.itemId}` })
      .from(memberships)
      .innerJoin(feedEntries, entryReachesMember)
      .where(and(eq(memberships.userId, userId), eq(feedEntries.type, "alert"))),
  );
  return pageOfAlerts(db, userId, query, and(inArray(alerts.id, theirs), query.status && not(isActive)));
}

export function readAlert({ db }: Runtime, userId: UserId, alertId: AlertId): Promise<AlertView> {
  return viewAlert(db, userId, alertId);
}
