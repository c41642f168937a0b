import { eq, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { theRow } from "#platform/db/rows";
import { clash, missing, notAllowed, type Refusal } from "#platform/errors";
import type { Work } from "#platform/transaction";
import { type AlertRow, alerts } from "./tables";

/** Lock it after the user and any groups. */
export async function lockAlert({ db }: Work, alertId: string): Promise<AlertRow | undefined> {
  const [row] = await db.select().from(alerts).where(eq(alerts.id, alertId)).for("no key update");
  return row;
}

export async function lockOwnAlert(work: Work, userId: string, alertId: string): Promise<AlertRow> {
  const row = await lockAlert(work, alertId);
  if (!row) throw missing("alert");
  if (row.senderId !== userId)
    throw notAllowed("not_sender", "Only the person who sent this alert can do that.");
  return row;
}

/** Every change counts up, so that an app can tell which of two copies is the newer. */
export const nextRevision: SQL = sql`${alerts.revision} + 1`;

export function revise(
  { db }: Work,
  alertId: string,
  change: PgUpdateSetSource<typeof alerts>,
): Promise<AlertRow> {
  return db
    .update(alerts)
    .set({ ...change, revision: nextRevision })
    .where(eq(alerts.id, alertId))
    .returning()
    .then(theRow);
}

export function alertEnded(): Refusal {
  return clash("alert_ended", "This alert has ended.");
}
