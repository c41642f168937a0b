import type { AlertView } from "@watch/shared/contracts/alerts";
import { kindNames } from "@watch/shared/rules/alert-words";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { dayWords } from "@/ui/message-rules";

export function momentWords(time: string, now: Date): string {
  const clock = format(time, "HH:mm");
  return isSameDay(time, now) ? clock : `${clock} (${dayWords(time, now)})`;
}

/** "Fire. Raised at 02:10, ended at 02:25" */
export function timesOf({ kind, raisedAt, resolvedAt }: AlertView, now: Date): string {
  const raised = `${kindNames[kind]}. Raised at ${momentWords(raisedAt, now)}`;
  if (!resolvedAt) return raised;
  const ended = isSameDay(resolvedAt, raisedAt) ? format(resolvedAt, "HH:mm") : momentWords(resolvedAt, now);
  return `${raised}, ended at ${ended}`;
}
