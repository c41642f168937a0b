import type { ChangedPart } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import { addMilliseconds, subMinutes } from "date-fns";
import { millisecondsInHour } from "date-fns/constants";
import { and, eq, gt, lt, not, type SQL, sql } from "drizzle-orm";
import { difference } from "es-toolkit";
import { languageOf } from "#features/accounts/language";
import { amongIds, uuidArray } from "#platform/db/columns";
import { enqueue, enqueueEach, type Job } from "#platform/outbox/jobs";
import { inTransaction, type Transaction } from "#platform/transaction";
import type { AlertAudience, PeopleAudience } from "../notification";
import { alertMessages } from "../tables";
import { type Channel, priorityOf } from "./channel";
import type { Medium } from "./medium";
import { sendOwed } from "./send-owed";

/** One notification about an alert. */
interface Occasion {
  alertId: AlertId;
  seq: number;
}

/** A message goes after this long to whoever is not connected, has not confirmed, or has not seen it. */
const waitsMs = {
  connected: 0,
  delivered: alertTiming.mailUndeliveredAfterMs,
  seen: alertTiming.mailUnseenAfterMs,
};
type FollowUp = Occasion & { audience: AlertAudience | PeopleAudience; unless: keyof typeof waitsMs };

/** For this long after a call for help, a person's next message counts as their second. */
const AWAKE_MINUTES = 15;
const giveUpAfterMs = alertTiming.endsByItselfAfterMs;
const recipient = sql`recipient.id`;

/** Returns those who were not owed it for this occasion already. A change that is still owed outranks lesser news. */
async function owe(
  { db }: Transaction,
  medium: Medium,
  { alertId, seq, owed }: Occasion & { owed: "call" | "reply" | ChangedPart },
  userIds: UserId[],
  only: SQL = sql`true`,
): Promise<UserId[]> {
  const { rows } = await db.execute<{ id: UserId }>(sql`
    insert into ${alertMessages} (alert_id, user_id, channel, owed, seq)
    select ${alertId}, recipient.id, ${medium.name}, ${owed}, ${seq} from unnest(${uuidArray(userIds)}) recipient(id)
    where ${medium.addressOf(recipient)} is not null and ${only}
    on conflict (alert_id, user_id, channel) do update set seq = excluded.seq,
      owed = case when alert_messages.owed in ('kind', 'place') and excluded.owed in ('place', 'reply')
        then alert_messages.owed else excluded.owed end
      where alert_messages.seq < excluded.seq
    returning user_id as id`);
  return rows.map(({ id }) => id);
}

/** Also to those who have been sent nothing yet, since their message may be on its way. */
async function oweEnding(
  { db }: Transaction,
  medium: Medium,
  { alertId, seq }: Occasion,
  userIds: UserId[],
): Promise<UserId[]> {
  const rows = await db
    .update(alertMessages)
    .set({ owed: "ending", seq })
    .where(
      and(
        eq(alertMessages.alertId, alertId),
        eq(alertMessages.channel, medium.name),
        amongIds(alertMessages.userId, userIds),
        lt(alertMessages.seq, seq),
      ),
    )
    .returning({ id: alertMessages.userId });
  return rows.map(({ id }) => id);
}

async function listAwake({ db, now }: Transaction, medium: Medium, userIds: UserId[]): Promise<Set<UserId>> {
  const { userId, channel, calledAt } = alertMessages;
  const rows = await db
    .selectDistinct({ userId })
    .from(alertMessages)
    .where(
      and(amongIds(userId, userIds), eq(channel, medium.name), gt(calledAt, subMinutes(now, AWAKE_MINUTES))),
    );
  return new Set(rows.map((row) => row.userId));
}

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
      const { kind, params, audience, audienceSeq: seq } = notification;
      if (!medium.isSetUp(tx.runtime)) return;
      if (kind === "test_alert") await enqueue(tx, test, [params]);
      if (kind === "alert_active") {
        const about = {
          alertId: params.alertId,
          seq,
          audience: "alertId" in audience ? audience : { userIds: recipientIds },
        };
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
        const userIds = await oweEnding(tx, medium, { alertId: params.alertId, seq }, recipientIds);
        await queueMessages(tx, params.alertId, userIds, new Set(userIds));
      }
    },
  };
}
