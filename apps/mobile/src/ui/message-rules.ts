import type { UserId } from "@watch/shared/contracts/ids";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { subDays } from "date-fns/subDays";

export type MessageMeta = { authorId: UserId | null; createdAt: string };

const RUN_MS = 5 * 60_000;

export function startsDay(message: MessageMeta, previous: MessageMeta | undefined): boolean {
  return !previous || !isSameDay(message.createdAt, previous.createdAt);
}

/** The same person again within five minutes needs no new name and picture. */
export function continuesRun(message: MessageMeta, previous: MessageMeta | undefined): boolean {
  if (!previous || message.authorId === null || message.authorId !== previous.authorId) return false;
  return (
    !startsDay(message, previous) && Date.parse(message.createdAt) - Date.parse(previous.createdAt) < RUN_MS
  );
}

export function dayWords(time: string | Date, now: Date = new Date()): string {
  if (isSameDay(time, now)) return "Today";
  if (isSameDay(time, subDays(now, 1))) return "Yesterday";
  return format(time, isSameYear(time, now) ? "EEEE d MMMM" : "d MMMM yyyy");
}
