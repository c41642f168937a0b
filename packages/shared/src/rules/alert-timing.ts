import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

export const alertTiming = {
  betweenAlertsMs: 2 * millisecondsInMinute,
  betweenRepeatsMs: 2 * millisecondsInMinute,
  heldForCoordinatorsMs: millisecondsInMinute,
  retryForMs: 5 * millisecondsInMinute,
  mailUndeliveredAfterMs: 5000,
  mailUnseenAfterMs: 30_000,
  /** Further alerts to one person travel together, in one mail or text. */
  betweenMessagesMs: 30_000,
  warnUnseenAfterMs: millisecondsInMinute,
  endsByItselfAfterMs: 12 * millisecondsInHour,
  drillEndsAfterMs: millisecondsInHour,
  linkAfterEndMs: millisecondsInDay,
  blurAfterEndMs: millisecondsInDay,
} as const;
