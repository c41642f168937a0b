import type { AlertView } from "../contracts/alerts";
import { alertHeadline, endingHeadline, isAllClear } from "./alert-words";
import { t } from "../i18n/translate";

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
  return alert.closedForMe
    ? t("Closed by a coordinator: {name}'s alert", { name: alert.senderName })
    : alertHeadline(alert);
}
