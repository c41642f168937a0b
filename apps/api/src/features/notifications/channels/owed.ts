import type { ChangedPart } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import { subMinutes } from "date-fns";
import { and, eq, gt, lt, not, type SQL, sql } from "drizzle-orm";
import { amongIds, uuidArray } from "#platform/db/columns";
import type { Transaction } from "#platform/transaction";
import { inBatches } from "#platform/db/batches";
import { perRuntime } from "#platform/runtime";
import { type AlertMessageRow, alertMessages } from "../tables";
import type { Medium } from "./medium";

// Every write to `alertMessages`. A person has one row for each alert, so later news replaces earlier.

/** One notification about an alert. */
export interface Occasion {
  alertId: AlertId;
  seq: number;
}

/** For this long after a call for help, a person's next message counts as their second. */
const AWAKE_MINUTES = 15;

/** The person, in the condition that `owe` takes. */
export const recipient: SQL = sql`recipient.id`;

/** Returns those who were not owed it for this occasion already. A change that is still owed outranks lesser news. */
export async function owe(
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

/**
 * Also to those who have been sent nothing yet, since their message may be on its way. A closure ends nothing
 * for someone who has the alert through another group too.
 */
export async function oweEnding(
  { db, runtime }: Transaction,
  medium: Medium,
  { alertId, seq, kind }: Occasion & { kind: "alert_ended" | "alert_closed" },
  userIds: UserId[],
): Promise<UserId[]> {
  const isOpen = runtime.hooks.notifications.alerts.isOpenFor(
    db,
    alertMessages.userId,
    alertMessages.alertId,
  );
  const rows = await db
    .update(alertMessages)
    .set({ owed: "ending", seq })
    .where(
      and(
        eq(alertMessages.alertId, alertId),
        eq(alertMessages.channel, medium.name),
        amongIds(alertMessages.userId, userIds),
        lt(alertMessages.seq, seq),
        kind === "alert_closed" ? not(isOpen) : undefined,
      ),
    )
    .returning({ id: alertMessages.userId });
  return rows.map(({ id }) => id);
}

export async function listAwake(
  { db, now }: Transaction,
  medium: Medium,
  userIds: UserId[],
): Promise<Set<UserId>> {
  const { userId, channel, calledAt } = alertMessages;
  const rows = await db
    .selectDistinct({ userId })
    .from(alertMessages)
    .where(
      and(amongIds(userId, userIds), eq(channel, medium.name), gt(calledAt, subMinutes(now, AWAKE_MINUTES))),
    );
  return new Set(rows.map((row) => row.userId));
}

/** Stores what was sent. A later notification may have made something else owed in the meantime. */
export const settle = perRuntime(({ db }) =>
  inBatches(async (rows: readonly AlertMessageRow[]) => {
    await db.execute(sql`
      update ${alertMessages} stored
      set sent = settled.sent, called_at = "calledAt", owed = case when stored.seq > settled.seq then owed end
      from json_to_recordset(${JSON.stringify(rows)})
        as settled("alertId" uuid, "userId" uuid, channel text, seq bigint, sent boolean, "calledAt" timestamptz)
      where alert_id = "alertId" and user_id = "userId" and stored.channel = settled.channel`);
    return rows.map(() => undefined);
  }),
);
