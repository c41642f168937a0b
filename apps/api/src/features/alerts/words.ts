import type { Alert } from "@watch/shared/contracts/alerts";
import type { NotificationContent } from "@watch/shared/contracts/notifications";
import { alertHeadline, endingHeadline, isAllClear } from "@watch/shared/rules/alert-words";

type Words = Pick<NotificationContent, "title" | "body">;

function adviceFor(alert: Alert): string {
  const { drill, outcome } = alert;
  if (drill)
    return outcome
      ? "Thank you for taking part."
      : "Nobody needs help. Do not call 112. Open it and answer, for practice.";
  if (!outcome) return "Call 112 if anyone may be in danger. Open the alert to see where, and to answer.";
  return isAllClear(alert)
    ? "The alert has ended, and no more help is needed."
    : "This is not an all-clear. If you are worried about them, call 112.";
}

/** What leaves the app about an alert, by mail or as a notice: never a position, an address or the note. */
export function noticeAbout(alert: Alert, words?: Words): NotificationContent {
  return {
    topic: "alert",
    title: alert.outcome ? endingHeadline(alert) : alertHeadline(alert),
    body: adviceFor(alert),
    path: `/alerts/${alert.id}`,
    subjectId: alert.id,
    authorId: alert.senderId,
    rings: !alert.outcome && !words,
    ...words,
  };
}
