import type { Day } from "date-fns";

type WithWeek = { baseName: string; getWeekInfo?(): { firstDay: number } };

/** A browser counts from Monday as 1, and may not say. */
export function firstDayOfWeek(): Day {
  const locale: WithWeek = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Day;
}
