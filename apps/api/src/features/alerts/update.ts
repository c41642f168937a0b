import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { eq, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { onlyRow } from "#platform/db/rows";
import { conflict, missing, forbidden, type HttpError } from "#platform/errors";
import type { Transaction } from "#platform/transaction";
import { type AlertRow, alerts } from "./tables";

/** Lock it after the user and any groups. */
export async function lockAlert({ db }: Transaction, alertId: AlertId): Promise<AlertRow | undefined> {
  const [row] = await db.select().from(alerts).where(eq(alerts.id, alertId)).for("no key update");
  return row;
}

export async function lockOwnAlert(tx: Transaction, userId: UserId, alertId: AlertId): Promise<AlertRow> {
  const row = await lockAlert(tx, alertId);
  if (!row) throw missing("alert");
  if (row.senderId !== userId)
    throw forbidden("not_sender", "Only the person who sent this alert can do that.");
  return row;
}

/** Every change increments the revision, so that an app can tell which of two copies is the newer. */
export const nextRevision: SQL = sql`${alerts.revision} + 1`;

export function updateAlert(
  { db }: Transaction,
  alertId: AlertId,
  change: PgUpdateSetSource<typeof alerts>,
): Promise<AlertRow> {
  return db
    .update(alerts)
    .set({ ...change, revision: nextRevision })
    .where(eq(alerts.id, alertId))
    .returning()
    .then(onlyRow);
}

export function alertEnded(): HttpError {
  return conflict("alert_ended", "This alert has ended.");
}
