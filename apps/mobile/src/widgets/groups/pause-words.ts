import { t } from "@watch/shared/i18n/translate";
import { isPaused } from "@watch/shared/rules/group-access";
import { formatDate } from "@watch/shared/i18n/formats";

/** When a pause ends, if there is one now. */
export function pauseEnd({ pausedUntil }: { pausedUntil: string | null }, now: Date): string | undefined {
  return pausedUntil && isPaused({ pausedUntil }, now) ? formatDate(pausedUntil, "6 Jan, 14:30") : undefined;
}

/** For the person who is paused. */
export function pauseWords(group: { pausedUntil: string | null }, now: Date): string | undefined {
  const end = pauseEnd(group, now);
  return (
    end &&
    t("A coordinator has paused your posting until {end}. You can still send an emergency alert.", { end })
  );
}
