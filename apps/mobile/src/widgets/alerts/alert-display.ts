import type { AlertView } from "@watch/shared/contracts/alerts";
import { alertHeadline, endingHeadline, isAllClear, kindNames } from "@watch/shared/rules/alert-words";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { dayWords } from "@/ui/message-rules";

/** Only `clear` is good news. */
export type DisplayState = "emergency" | "drill" | "closed" | "clear" | "unconfirmed" | "drillOver";

export function displayStateOf(alert: AlertView): DisplayState {
  const { status, drill, closedForMe } = alert;
  if (status === "active") return closedForMe ? "closed" : drill ? "drill" : "emergency";
  if (drill) return "drillOver";
  return isAllClear(alert) ? "clear" : "unconfirmed";
}

export function headlineOf(alert: AlertView): string {
  if (alert.status === "resolved") return endingHeadline(alert);
  return alert.closedForMe ? `Closed by a coordinator: ${alert.senderName}'s alert` : alertHeadline(alert);
}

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
