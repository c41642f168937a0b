import type { UserId } from "@watch/shared/contracts/ids";
import type { MyReach, WayToWake } from "@watch/shared/contracts/reach";
import { subMinutes } from "date-fns";
import { and, eq, gt, isNotNull, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import type { Presence } from "#platform/broadcaster";
import { amongIds, uuidArray } from "#platform/db/columns";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { failingChannels } from "./channels/channels";
import { ntfyTopics, phoneNumbers } from "./tables";

/** An open stream is recorded more often than this. */
const LISTENING_MINUTES = 2;

/** The one rule for how someone can be woken now, as a column. A mail wakes nobody. */
export function waysToWakeOf(
  runtime: Runtime,
  { onNightWatch }: Presence,
  userId: SQLWrapper,
): SQL<WayToWake[]> {
  const failing = failingChannels(runtime);
  const textsWork = runtime.texts !== undefined && !failing.includes("sms");
  const hasNumber = and(eq(phoneNumbers.userId, userId), isNotNull(phoneNumbers.confirmed));
  const isListening = and(
    eq(ntfyTopics.userId, userId),
    gt(ntfyTopics.heardAt, subMinutes(runtime.clock.now(), LISTENING_MINUTES)),
  );
  const isOnWatch = sql`${userId} = any(${uuidArray(onNightWatch)})`;
  return sql`array_remove(array[
    case when ${textsWork} and exists (select from ${phoneNumbers} where ${hasNumber}) then 'sms' end,
    case when ${!failing.includes("ntfy")} and exists (select from ${ntfyTopics} where ${isListening}) then 'ntfy' end,
    case when ${isOnWatch} then 'night_watch' end], null)`;
}

export function canBeWoken(ways: SQL<WayToWake[]>): SQL {
  return sql`(cardinality(${ways}) > 0)`;
}

/** Whether an alert can ring for any of them now: in the app, by ntfy or by text. */
export async function canRingAny({ db, runtime }: Transaction, userIds: UserId[]): Promise<boolean> {
  const presence = await runtime.broadcaster.presence();
  if (userIds.some((userId) => presence.connected.includes(userId))) return true;
  // It only builds a column, and runs no query outside the transaction.
  const ways = waysToWakeOf(runtime as Runtime, presence, users.id);
  return (await db.$count(users, and(amongIds(users.id, userIds), canBeWoken(ways)))) > 0;
}

export async function readMyReach(runtime: Runtime, userId: UserId): Promise<MyReach> {
  const ways = waysToWakeOf(runtime, await runtime.broadcaster.presence(), users.id);
  const [me] = await runtime.db.select({ ways, email: users.email }).from(users).where(eq(users.id, userId));
  const failing = failingChannels(runtime);
  return {
    ways: me?.ways ?? [],
    failing,
    getsMail: Boolean(me?.email && runtime.settings.smtp) && !failing.includes("mail"),
  };
}
