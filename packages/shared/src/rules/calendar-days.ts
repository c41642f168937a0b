import { addDays } from "date-fns/addDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isThisYear } from "date-fns/isThisYear";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";

// Days are counted on the device's calendar and never in steps of 24 hours, which clock changes break.

type Period = { startsAt: string; endsAt: string };

const FROM_MONDAY = { weekStartsOn: 1 } as const;

/** The whole weeks that a month touches. */
export function weeksOf(month: Date): Date[][] {
  const days = eachDayOfInterval({
    start: startOfWeek(startOfMonth(month), FROM_MONDAY),
    end: endOfWeek(endOfMonth(month), FROM_MONDAY),
  });
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

/** An event that ends at midnight does not mark the day that begins then. */
export function fallsOn({ startsAt, endsAt }: Period, day: Date): boolean {
  return new Date(startsAt) < startOfDay(addDays(day, 1)) && new Date(endsAt) > startOfDay(day);
}

function dayAndTime(time: string): string {
  return format(time, isThisYear(time) ? "EEE d MMM, HH:mm" : "EEE d MMM yyyy, HH:mm");
}

export function periodInWords({ startsAt, endsAt }: Period): string {
  return `${dayAndTime(startsAt)} to ${isSameDay(startsAt, endsAt) ? format(endsAt, "HH:mm") : dayAndTime(endsAt)}`;
}
