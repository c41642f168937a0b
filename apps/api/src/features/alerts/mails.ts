import type { Alert } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { and, eq, not, notExists, type SQL, sql } from "drizzle-orm";
import { uuidArray } from "#platform/db/columns";
import { enqueue, type Job } from "#platform/outbox/jobs";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { audienceOf, isActive, reaches, stillOpen } from "./audience";
import { lockAlert } from "./revising";
import { loadAlert } from "./present";
import { alertMails, alertResponses, alerts } from "./tables";
import { noticeAbout } from "./words";

interface Addressee {
  alertId: AlertId;
  userId: UserId;
}

const giveUpAfterMs = alertTiming.endsByItselfAfterMs;

function mailRowOf({ alertId, userId }: Addressee): SQL | undefined {
  return and(eq(alertMails.alertId, alertId), eq(alertMails.userId, userId));
}

function compose({ publicUrl }: Runtime, alert: Alert): { subject: string; text: string } {
  const { title, body, path } = noticeAbout(alert);
  return {
    subject: title,
    text: [
      `${title}.`,
      body,
      `${publicUrl}/app${path}`,
      "Neighbourhood Watch does not contact the emergency services. You got this e-mail because the alert was not seen in your app in time.",
    ].join("\n\n"),
  };
}

/** Sends the alert in its present state, if the condition holds at this moment. */
async function mailIf(
  runtime: Runtime,
  addressee: Addressee,
  stillWanted: SQL | undefined,
): Promise<boolean> {
  const [recipient] = await runtime.db
    .select({ email: users.email, revision: alerts.revision, outcome: alerts.outcome })
    .from(alertMails)
    .innerJoin(alerts, eq(alerts.id, alertMails.alertId))
    .innerJoin(users, eq(users.id, alertMails.userId))
    .where(and(mailRowOf(addressee), stillWanted));
  if (!recipient) return false;
  const alert = await loadAlert(runtime.db, addressee.alertId);
  if (alert.outcome !== recipient.outcome) return false;
  return (await runtime.mailer.send({ to: recipient.email, ...compose(runtime, alert) })) === "sent";
}

export const mailEnding: Job<Addressee> = {
  name: "alert ending mail",
  lane: "mail",
  priority: "ordinary",
  giveUpAfterMs,
  async run(runtime, addressee) {
    await mailIf(runtime, addressee, and(not(isActive), reaches(runtime.db, addressee.userId)));
  },
};

export const mailAlert: Job<Addressee> = {
  name: "alert mail",
  lane: "mail",
  priority: "alert",
  giveUpAfterMs,
  async run(runtime, addressee) {
    const { db } = runtime;
    const { alertId, userId } = addressee;
    const unseen = notExists(
      db
        .select({ one: sql`1` })
        .from(alertResponses)
        .where(
          and(eq(alertResponses.alertId, alertId), eq(alertResponses.userId, userId), alertResponses.seen),
        ),
    );
    const stillWanted = and(isActive, not(alertMails.sent), reaches(db, userId, stillOpen(db)), unseen);
    if (!(await mailIf(runtime, addressee, stillWanted))) return;

    await inTransaction(runtime, async (tx) => {
      const row = await lockAlert(tx, alertId);
      await tx.db.update(alertMails).set({ sent: true }).where(mailRowOf(addressee));
      // It ended while this mail was on its way, too late for `queueEndingMails` to know of it.
      if (row?.outcome) await enqueue(tx, mailEnding, [addressee]);
    });
  },
};

/** Queues a mail for everyone whose app has not confirmed the alert, or who has not seen it. Each gets one. */
export const mailTheUnreached: Job<{ alertId: AlertId; wave?: number; unless: "delivered" | "seen" }> = {
  name: "alert follow-up",
  lane: "local",
  priority: "alert",
  giveUpAfterMs,
  run: (runtime, { alertId, wave, unless }) =>
    inTransaction(runtime, async (tx) => {
      const row = await lockAlert(tx, alertId);
      if (!row || row.outcome) return;
      const audience = await audienceOf(tx.db, row, { wave, through: stillOpen(tx.db) });
      const { rows } = await tx.db.execute<{ alertId: AlertId; userId: UserId }>(sql`
        insert into ${alertMails} (alert_id, user_id)
        select ${alertId}, id from unnest(${uuidArray(audience)}) id
        where id not in (
          select user_id from ${alertResponses} where alert_id = ${alertId} and (seen or ${unless === "delivered"}))
        on conflict do nothing
        returning alert_id as "alertId", user_id as "userId"`);
      await enqueue(tx, mailAlert, rows, { priority: row.drill ? "bulk" : "alert" });
    }),
};

export async function queueEndingMails(tx: Transaction, alertId: AlertId): Promise<void> {
  const mailed = await tx.db
    .select({ alertId: alertMails.alertId, userId: alertMails.userId })
    .from(alertMails)
    .where(and(eq(alertMails.alertId, alertId), alertMails.sent));
  await enqueue(tx, mailEnding, mailed);
}
