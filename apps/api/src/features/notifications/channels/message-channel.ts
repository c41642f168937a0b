import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds } from "date-fns";
import { millisecondsInHour } from "date-fns/constants";
import { not, sql } from "drizzle-orm";
import { difference } from "es-toolkit";
import { languageOf } from "#features/accounts/language";
import { enqueue, enqueueEach, type Job } from "#platform/outbox/jobs";
import { inTransaction, type Transaction } from "#platform/transaction";
import type { AlertAudience, PeopleAudience } from "../notification";
import { type Channel, priorityOf } from "./channel";
import type { Medium } from "./medium";
import { sendOwed } from "./send-owed";
import { listAwake, type Occasion, owe, oweEnding, recipient } from "./owed";

/** A message goes after this long to whoever is not connected, has not confirmed, or has not seen it. */
const waitsMs = {
  connected: 0,
  delivered: alertTiming.mailUndeliveredAfterMs,
  seen: alertTiming.mailUnseenAfterMs,
};

/** Only a job that format 1 stored has an `AlertAudience`. */
type FollowUp = Occasion & { audience: AlertAudience | PeopleAudience; unless: keyof typeof waitsMs };

const giveUpAfterMs = alertTiming.endsByItselfAfterMs;

/** Alerts, their changes and endings, drills and tests, by mail or by text. Its jobs hold only ids. */
export function messageChannel(medium: Medium): Channel {
  const message: Job<{ userId: UserId }> = {
    name: `alert ${medium.name}`,
    lane: medium.name,
    priority: "alert",
    giveUpAfterMs,
    language: languageOf,
    run: (runtime, { userId }) => sendOwed(runtime, medium, userId),
  };

  /** One job for each person, however many alerts they are owed. */
  async function queueMessages(
    tx: Transaction,
    alertId: AlertId,
    userIds: UserId[],
    second: Set<UserId> = new Set(),
  ): Promise<void> {
    if (userIds.length === 0) return;
    const { alerts } = tx.runtime.hooks.notifications;
    const priority = await alerts.priorityOf(tx.db, alertId);
    const entries = (await alerts.sortByNeed(tx.db, alertId, userIds)).map((userId) => ({
      key: userId,
      payload: { userId },
      priority: priority === "alert" && second.has(userId) ? ("nextAlert" as const) : priority,
    }));
    await enqueueEach(tx, message, entries);
  }

  const followUp: Job<FollowUp> = {
    name: `alert ${medium.name} follow-up`,
    lane: "local",
    priority: "alert",
    giveUpAfterMs,
    async run(runtime, { audience, unless, ...occasion }) {
      const { alerts } = runtime.hooks.notifications;
      if ((await alerts.describe(runtime.db, occasion.alertId)).kind !== "alert_active") return;
      const everyone =
        "userIds" in audience ? audience.userIds : await alerts.listAudience(runtime.db, audience);
      const { connected = [] } = unless === "connected" ? await runtime.broadcaster.presence() : {};
      const confirmed = alerts.hasConfirmed(
        recipient,
        occasion.alertId,
        unless === "delivered" ? unless : "seen",
      );
      await inTransaction(runtime, async (tx) => {
        const userIds = await owe(
          tx,
          medium,
          { ...occasion, owed: "call" },
          difference(everyone, connected),
          not(confirmed),
        );
        await queueMessages(tx, occasion.alertId, userIds, await listAwake(tx, medium, userIds));
      });
    },
  };

  const test: Job<{ userId: UserId }> = {
    name: `test alert ${medium.name}`,
    lane: medium.name,
    priority: "ordinary",
    giveUpAfterMs: millisecondsInHour,
    language: languageOf,
    async run(runtime, params) {
      const reader = sql`${params.userId}::uuid`;
      const { rows } = await runtime.db.execute<{ address: string | null; isHiding: boolean }>(
        sql`select ${medium.addressOf(reader)} as address, ${runtime.hooks.notifications.alerts.mayBeHiding(reader)} as "isHiding"`,
      );
      if (!rows[0]?.address || (medium.isLoud && rows[0].isHiding)) return {};
      return medium.sendTest(runtime, rows[0].address, { kind: "test_alert", params });
    },
  };

  return {
    name: medium.name,
    jobs: [followUp, message, test],
    async queue(tx, notification, recipientIds) {
      const { kind, params, audienceSeq: seq } = notification;
      if (!medium.isSetUp(tx.runtime)) return;
      if (kind === "test_alert") await enqueue(tx, test, [params]);
      if (kind === "alert_active") {
        // Its own recipients, since the alert's audience changes when it is passed on or closed.
        const about = { alertId: params.alertId, seq, audience: { userIds: recipientIds } };
        const entries = (["connected", "delivered", "seen"] as const).map((unless) => ({
          payload: { ...about, unless },
          dueAt: addMilliseconds(notification.dueAt, waitsMs[unless]),
          priority: priorityOf(notification),
        }));
        await enqueueEach(tx, followUp, entries);
      }
      // A text rings a silenced phone, which a reply must not.
      if (kind === "alert_changed" || (kind === "alert_reply" && !medium.isLoud)) {
        const owed = kind === "alert_changed" ? params.what : "reply";
        const userIds = await owe(tx, medium, { alertId: params.alertId, seq, owed }, recipientIds);
        await queueMessages(tx, params.alertId, userIds);
      }
      if (kind === "alert_ended" || kind === "alert_closed") {
        const userIds = await oweEnding(tx, medium, { alertId: params.alertId, seq, kind }, recipientIds);
        await queueMessages(tx, params.alertId, userIds, new Set(userIds));
      }
    },
  };
}
