import { differenceInHours } from "date-fns/differenceInHours";
import { t } from "../i18n/translate";
import type { AlarmStatus } from "../contracts/alarms";

export const HOURS_UNTIL_UNCONFIRMED = 24;

export type ShownAlarmStatus = AlarmStatus | "unconfirmed";

export const alarmWords: Record<ShownAlarmStatus, () => string> = {
  triggered: () => t("Triggered"),
  false_alarm: () => t("False alarm"),
  real_incident: () => t("Real incident"),
  unconfirmed: () => t("Unconfirmed"),
};

export function shownAlarmStatus(
  { status, createdAt }: { status: AlarmStatus; createdAt: Date | string },
  now: Date,
): ShownAlarmStatus {
  const isOverdue = differenceInHours(now, createdAt) >= HOURS_UNTIL_UNCONFIRMED;
  return status === "triggered" && isOverdue ? "unconfirmed" : status;
}

/** Nothing goes back to triggered, but an alarm that was called false may turn out to be real. */
export function nextAlarmStatuses(current: AlarmStatus): AlarmStatus[] {
  return (["false_alarm", "real_incident"] as const).filter((status) => status !== current);
}
