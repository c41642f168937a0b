import { formats } from "@lingui/core";
import { currentLocale } from "./translate";

const clock = { hour: "2-digit", minute: "2-digit" } as const;

/** Each style is named by how it reads in British English. */
const dateStyles = {
  "14:30": clock,
  Wed: { weekday: "short" },
  "6 Jan": { day: "numeric", month: "short" },
  "6 Jan, 14:30": { day: "numeric", month: "short", ...clock },
  "6 Jan 2027": { day: "numeric", month: "short", year: "numeric" },
  "6 January 2027": { day: "numeric", month: "long", year: "numeric" },
  "January 2027": { month: "long", year: "numeric" },
  "Wed 6 Jan": { weekday: "short", day: "numeric", month: "short" },
  "Wed 6 Jan, 14:30": { weekday: "short", day: "numeric", month: "short", ...clock },
  "Wed 6 Jan 2027": { weekday: "short", day: "numeric", month: "short", year: "numeric" },
  "Wed 6 Jan 2027, 14:30": { weekday: "short", day: "numeric", month: "short", year: "numeric", ...clock },
  "Wed 6 January": { weekday: "short", day: "numeric", month: "long" },
  "Wednesday 6 January": { weekday: "long", day: "numeric", month: "long" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(time: Date | string | number, style: keyof typeof dateStyles): string {
  return new Date(time).toLocaleString(currentLocale(), dateStyles[style]);
}

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return formats.number(currentLocale(), value, options);
}

/** For sorting names as the reader's alphabet does. */
export function compareWords(first: string, second: string): number {
  return first.localeCompare(second, currentLocale(), { numeric: true });
}
