import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { formatDate } from "@watch/shared/i18n/formats";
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
  if (isSameDay(time, now)) return t("Today");
  if (isSameDay(time, subDays(now, 1))) return t("Yesterday");
  return isSameYear(time, now) ? formatDate(time, "Wednesday 6 January") : formatDate(time, "6 January 2027");
}
