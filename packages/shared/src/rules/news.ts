import { type NotificationData, notificationFacts, type NotificationKind } from "./notification-kinds";
import type { NewsFrequency } from "../contracts/notifications";
import { t } from "../i18n/translate";

// News is every notification that is not about an alert. A kind that is in none of these lists has a line of
// its own in the inbox, goes quietly over ntfy, and is mailed if it stays unread.

/** However many there are about one subject, they are one line in the inbox. */
const oneLineKinds: NotificationKind[] = ["member_joined", "join_requested", "report_commented"];

/** Too slight to send to a closed phone. */
export const inboxOnlyKinds: NotificationKind[] = ["member_joined", "member_renamed"];

/** They change whom a person's alerts reach, so they are mailed at once, read or not, whatever was chosen. */
export const alwaysMailedKinds: NotificationKind[] = [
  "join_approved",
  "member_removed",
  "member_moved_out",
  "group_archived",
];

/** Notifications with the same line are shown as one, the latest. Null for one that stands alone. */
export function inboxLineOf(data: NotificationData): string | null {
  const { topic, subjectId } = notificationFacts(data);
  if (topic === "alert" || topic === "alarm" || topic === "chat") return subjectId;
  if ("announcementId" in data.params || "eventId" in data.params) return subjectId;
  return oneLineKinds.includes(data.kind) ? `${data.kind} ${subjectId}` : null;
}

export const frequencyWords: Record<NewsFrequency, () => string> = {
  soon: () => t("You get an e-mail about news that you have not read in 5 minutes, at most once an hour."),
  daily: () => t("You get one e-mail a day, if there is news that you have not read."),
  never: () => t("You get no news by e-mail."),
};

export function stillMailedWords(): string {
  return t(
    "Emergency alerts are not affected. You always get an e-mail when you are approved or removed, or a group is archived.",
  );
}
