import type { AlertView } from "@watch/shared/contracts/alerts";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import { isSameDay } from "date-fns/isSameDay";
import { dayWords } from "@/ui/message-rules";

export function momentWords(time: string, now: Date): string {
  const clock = formatDate(time, "14:30");
  return isSameDay(time, now) ? clock : `${clock} (${dayWords(time, now)})`;
}

/** "Fire. Raised at 02:10, ended at 02:25" */
export function timesOf({ kind, raisedAt, resolvedAt }: AlertView, now: Date): string {
  const time = momentWords(raisedAt, now);
  if (!resolvedAt) return `${kindName(kind)}. ${t("Raised at {time}", { time })}`;
  const endTime = isSameDay(resolvedAt, raisedAt)
    ? formatDate(resolvedAt, "14:30")
    : momentWords(resolvedAt, now);
  return `${kindName(kind)}. ${t("Raised at {time}, ended at {endTime}", { time, endTime })}`;
}
