import type { Day } from "date-fns";
import { getCalendars } from "expo-localization";

export function firstDayOfWeek(): Day {
  // Expo counts from Sunday as 1.
  return ((getCalendars()[0].firstWeekday ?? 2) - 1) as Day;
}
