import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { notificationWords } from "@watch/shared/rules/notification-words";
import { addMilliseconds } from "date-fns";
import { millisecondsInHour } from "date-fns/constants";
import { and, desc, eq, gt, not, type SQL, sql } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import { uuidArray } from "#platform/db/columns";
import type { Mail } from "#platform/mail/mailer";
import { enqueue, type Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { linkFor } from "../alert-link";
import type { Notification } from "../notification";
import { listRecipients, upToDate } from "../recipients";
import { dataOf } from "../stored";
import { alertMails, notifications } from "../tables";
import { type Channel, priorityOf } from "./channel";

// Mail is the fallback for an alert that the app did not confirm in time. Whoever got one is mailed the ending.

type ActiveAlert = Extract<Notification, { kind: "alert_active" }>;

interface Mailing<Kind extends Notification = Notification> {
  notification: Kind;
  userId: UserId;
}

const giveUpAfterMs = alertTiming.endsByItselfAfterMs;

function compose(runtime: Runtime, notification: Notification, userId: UserId): Omit<Mail, "to"> {
  const { title, body } = notificationWords(notification);
  if (notification.kind === "test_alert") return { subject: title, text: body };
  return {
    subject: title,
    text: [
      `${title}.`,
      body,
      linkFor(runtime, notification, userId),
      "Neighbourhood Watch does not contact the emergency services. You got this e-mail because the alert was not seen in your app in time.",
    ].join("\n\n"),
  };
}

/** Returns whether the mail server took a mail. None is sent if it is no longer true, or no longer for them. */
async function send(runtime: Runtime, mailing: Mailing): Promise<boolean> {
  const [user] = await runtime.db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, mailing.userId));
  const notification = await upToDate(runtime, mailing.notification);
  if (!user?.email || !notification) return false;
  if ((await listRecipients(runtime, notification, [mailing.userId])).length === 0) return false;
  return (
    (await runtime.mailer.send({ to: user.email, ...compose(runtime, notification, mailing.userId) })) ===
    "sent"
  );
}

const mailNotification: Job<Mailing> = {
  name: "notification mail",
  lane: "mail",
  priority: "ordinary",
  giveUpAfterMs,
  async run(runtime, mailing) {
    await send(runtime, mailing);
  },
};

function alertMailOf(alertId: AlertId, userId: UserId): SQL | undefined {
  return and(eq(alertMails.alertId, alertId), eq(alertMails.userId, userId));
}

/** If the alert ended while its mail was on the way, `queueEndingMails` has passed this person over. */
async function recordSent(tx: Transaction, { notification, userId }: Mailing<ActiveAlert>): Promise<void> {
  const { alertId } = notification.params;
  const updated = await tx.db
    .update(alertMails)
    .set({ sent: true })
    .where(alertMailOf(alertId, userId))
    .returning();
  const { id, kind, params, audienceSeq, subjectId } = notifications;
  const [ending] = await tx.db
    .select({ id, kind, params, audienceSeq })
    .from(notifications)
    .where(and(eq(subjectId, alertId), eq(kind, "alert_ended"), gt(audienceSeq, notification.audienceSeq)))
    .orderBy(desc(notifications.seq))
    .limit(1);
  if (updated.length === 0 || !ending) return;
  await enqueue(tx, mailNotification, [{ notification: { ...notification, ...dataOf(ending) }, userId }]);
}

const mailAlert: Job<Mailing<ActiveAlert>> = {
  name: "alert mail",
  lane: "mail",
  priority: "alert",
  giveUpAfterMs,
  async run(runtime, mailing) {
    const { alertId } = mailing.notification.params;
    const hasSeen = runtime.hooks.notifications.alerts.hasConfirmed(sql`${mailing.userId}`, alertId, "seen");
    const isPending = and(alertMailOf(alertId, mailing.userId), not(alertMails.sent), not(hasSeen));
    if ((await runtime.db.$count(alertMails, isPending)) === 0) return;
    if (await send(runtime, mailing)) await inTransaction(runtime, (tx) => recordSent(tx, mailing));
  },
};

/** Queues one mail for each recipient who has not confirmed the alert. It does not wait for the mail server. */
const mailUnconfirmed: Job<{ notification: ActiveAlert; unless: "delivered" | "seen" }> = {
  name: "alert follow-up",
  lane: "local",
  priority: "alert",
  giveUpAfterMs,
  async run(runtime, { notification: queued, unless }) {
    const notification = await upToDate(runtime, queued);
    if (!notification) return;
    const { alertId, drill } = notification.params;
    const userIds = await listRecipients(runtime, notification);
    const hasConfirmed = runtime.hooks.notifications.alerts.hasConfirmed(sql`recipient.id`, alertId, unless);
    await inTransaction(runtime, async (tx) => {
      const { rows } = await tx.db.execute<{ userId: UserId }>(sql`
        insert into ${alertMails} (alert_id, user_id)
        select ${alertId}, recipient.id from unnest(${uuidArray(userIds)}) recipient(id) where not ${hasConfirmed}
        on conflict do nothing
        returning user_id as "userId"`);
      const mailings = rows.map(({ userId }) => ({ notification, userId }));
      await enqueue(tx, mailAlert, mailings, { priority: drill ? "bulk" : "alert" });
    });
  },
};

async function queueFollowUps(tx: Transaction, notification: ActiveAlert): Promise<void> {
  const waitsMs = [
    ["delivered", alertTiming.mailUndeliveredAfterMs],
    ["seen", alertTiming.mailUnseenAfterMs],
  ] as const;
  for (const [unless, waitMs] of waitsMs) {
    await enqueue(tx, mailUnconfirmed, [{ notification, unless }], {
      dueAt: addMilliseconds(notification.dueAt, waitMs),
      priority: priorityOf(notification),
    });
  }
}

async function queueEndingMails(
  tx: Transaction,
  notification: Notification,
  alertId: AlertId,
): Promise<void> {
  // Unsent rows are locked too, so that either this or `recordSent` queues each ending, and never both.
  const rows = await tx.db.select().from(alertMails).where(eq(alertMails.alertId, alertId)).for("share");
  const mailings = rows.filter(({ sent }) => sent).map(({ userId }) => ({ notification, userId }));
  await enqueue(tx, mailNotification, mailings);
}

/** For an alert that is reopened, so that everyone can be mailed about it again. */
export async function forgetAlertMails({ db }: Transaction, alertId: AlertId): Promise<void> {
  await db.delete(alertMails).where(eq(alertMails.alertId, alertId));
}

export const mailChannel: Channel = {
  name: "mail",
  jobs: [mailUnconfirmed, mailAlert, mailNotification],
  async queue(tx, notification) {
    if (notification.kind === "alert_active") await queueFollowUps(tx, notification);
    if (notification.kind === "alert_ended")
      await queueEndingMails(tx, notification, notification.params.alertId);
    if (notification.kind === "test_alert") {
      const mailing = { notification, userId: notification.params.userId };
      await enqueue(tx, mailNotification, [mailing], { giveUpAfterMs: millisecondsInHour });
    }
  },
  isFailing: ({ mailer }) => mailer.isFailing(),
};
