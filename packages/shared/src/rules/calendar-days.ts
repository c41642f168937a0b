import type { Day } from "date-fns";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { endOfWeek } from "date-fns/endOfWeek";
import { isSameDay } from "date-fns/isSameDay";
import { isThisYear } from "date-fns/isThisYear";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { formatDate } from "../i18n/formats";
import { t } from "../i18n/translate";

// Days are counted on the device's calendar and never in steps of 24 hours, which clock changes break.

type Period = { startsAt: string; endsAt: string; allDay?: boolean };

/** The whole weeks that a month touches. */
export function weeksOf(month: Date, weekStartsOn: Day): Date[][] {
  const days = eachDayOfInterval({
    start: startOfWeek(startOfMonth(month), { weekStartsOn }),
    end: endOfWeek(endOfMonth(month), { weekStartsOn }),
  });
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

/** An all-day event was saved at its maker's midnights. The nearest ones keep its days in another time zone. */
export function inLocalDays<Event extends Period>(event: Event): Event {
  const nearestMidnight = (time: string): string => startOfDay(addHours(time, 12)).toISOString();
  return event.allDay
    ? { ...event, startsAt: nearestMidnight(event.startsAt), endsAt: nearestMidnight(event.endsAt) }
    : event;
}

/** The start of the last day that something with this end touches. */
export function lastDayBefore(end: string): string {
  return startOfDay(Date.parse(end) - 1).toISOString();
}

export function midnightAfter(day: string | Date): string {
  return startOfDay(addDays(day, 1)).toISOString();
}

/** The end that goes with a new start: as many days, hours and minutes later on the wall clock as before. */
export function movedEnd({ startsAt, endsAt }: Period, newStart: string): string {
  const minuteOf = (time: string): number => new Date(time).getHours() * 60 + new Date(time).getMinutes();
  const end = addDays(newStart, differenceInCalendarDays(endsAt, startsAt));
  end.setHours(0, minuteOf(newStart) + minuteOf(endsAt) - minuteOf(startsAt));
  return end.toISOString();
}

/** An event that ends at midnight does not mark the day that begins then. */
export function fallsOn({ startsAt, endsAt }: Period, day: Date): boolean {
  return new Date(startsAt) < startOfDay(addDays(day, 1)) && new Date(endsAt) > startOfDay(day);
}

function dayAndTime(time: string): string {
  return isThisYear(time) ? formatDate(time, "Wed 6 Jan, 14:30") : formatDate(time, "Wed 6 Jan 2027, 14:30");
}

export function periodInWords({ startsAt, endsAt, allDay }: Period): string {
  if (allDay) {
    const [first, last] = [startsAt, lastDayBefore(endsAt)].map((day) =>
      isThisYear(day) ? formatDate(day, "Wed 6 Jan") : formatDate(day, "6 Jan 2027"),
    ) as [string, string];
    return first === last
      ? t("{day}, all day", { day: first })
      : t("{first} to {last}, all day", { first, last });
  }
  return t(
    "{start} to {end}",
    {
      start: dayAndTime(startsAt),
      end: isSameDay(startsAt, endsAt) ? formatDate(endsAt, "14:30") : dayAndTime(endsAt),
    },
    "two times",
  );
}
