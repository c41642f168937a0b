import type { UserId } from "@watch/shared/contracts/ids";
import { subMinutes } from "date-fns";
import { and, gt, isNotNull } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Transaction } from "#platform/transaction";
import { ntfyTopics, phoneNumbers } from "./tables";

/** An open stream is recorded more often than this. */
const LISTENING_MINUTES = 2;

/** Whether an alert can ring for any of them now: in the app, by ntfy or by text. A mail wakes nobody. */
export async function canRingAny({ db, now, runtime }: Transaction, userIds: UserId[]): Promise<boolean> {
  const { connected } = await runtime.broadcaster.presence();
  if (userIds.some((userId) => connected.includes(userId))) return true;
  const isListening = gt(ntfyTopics.heardAt, subMinutes(now, LISTENING_MINUTES));
  if (await db.$count(ntfyTopics, and(amongIds(ntfyTopics.userId, userIds), isListening))) return true;
  if (!runtime.texts || runtime.outbox.isFailing("sms")) return false;
  const hasNumber = and(amongIds(phoneNumbers.userId, userIds), isNotNull(phoneNumbers.confirmed));
  return (await db.$count(phoneNumbers, hasNumber)) > 0;
}
