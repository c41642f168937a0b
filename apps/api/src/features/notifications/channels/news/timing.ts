import type { NewsFrequency } from "@watch/shared/contracts/notifications";
import { alwaysMailedKinds, inboxOnlyKinds } from "@watch/shared/rules/news";
import { addHours, addMinutes, max, subDays } from "date-fns";
import { notInArray, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Stored } from "#features/notifications/unread";

export const UNREAD_MINUTES = 5;
export const STALE_AFTER_DAYS = 7;
/** Late afternoon or early evening in Europe. */
const DAILY_HOUR_UTC = 16;

/** A condition: it is news that may be mailed, and was too young for this person's last mail. */
export function isUnmailedNews(
  { topic, kind, createdAt }: Stored,
  mailedAt: SQLWrapper | Date | null,
  now: Date,
): SQL {
  return sql`${topic} <> 'alert' and ${notInArray(kind, [...inboxOnlyKinds, ...alwaysMailedKinds])}
    and ${createdAt} > greatest(${subDays(now, STALE_AFTER_DAYS)},
      ${mailedAt}::timestamptz - make_interval(mins => ${UNREAD_MINUTES}))`;
}

/** When news from `postedAt` may be mailed. */
export function mailDueAt(postedAt: Date, frequency: NewsFrequency | null, mailedAt: Date | null): Date {
  const soonest = max([addMinutes(postedAt, UNREAD_MINUTES), addHours(mailedAt ?? 0, 1)]);
  if (frequency !== "daily") return soonest;
  const thatDay = new Date(new Date(soonest).setUTCHours(DAILY_HOUR_UTC, 0, 0, 0));
  return thatDay < soonest ? addHours(thatDay, 24) : thatDay;
}
