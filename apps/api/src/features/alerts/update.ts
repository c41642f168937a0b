import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { onlyRow } from "#platform/db/rows";
import { conflict, missing, forbidden, type HttpError } from "#platform/errors";
import type { Transaction } from "#platform/transaction";
import { isHeard } from "./audience";
import { type AlertRow, alerts } from "./tables";

/** Lock it after the user and any groups. */
export async function lockAlert({ db }: Transaction, alertId: AlertId): Promise<AlertRow | undefined> {
  const [row] = await db.select().from(alerts).where(eq(alerts.id, alertId)).for("no key update");
  return row;
}

export async function lockOwnAlert(tx: Transaction, userId: UserId, alertId: AlertId): Promise<AlertRow> {
  const row = await lockAlert(tx, alertId);
  if (!row) throw missing();
  if (row.senderId !== userId)
    throw forbidden("not_sender", t("Only the person who sent this alert can do that."));
  return row;
}

/** Throws if every group has both closed the alert and lost its sender. They can still end it. */
export async function refuseCutOff({ db }: Transaction, alertId: AlertId): Promise<void> {
  if ((await db.$count(alerts, and(eq(alerts.id, alertId), isHeard))) > 0) return;
  throw forbidden(
    "cut_off",
    t(
      "Nobody was told: a coordinator has closed this alert, and you are no longer in the group. Call 112 if you need help.",
    ),
  );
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
  return conflict("alert_ended", t("This alert has ended."));
}
