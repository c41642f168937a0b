import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { instant } from "./fields";
import { anyId, ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { withFallback } from "./tolerance";
import { t } from "../i18n/translate";

/** `report`, `alarm` and `chat` follow each group's toggles. Nothing mutes `alert` or `group`. */
export const notificationTopic = z.enum(["alert", "report", "alarm", "chat", "group"]);
export type NotificationTopic = z.output<typeof notificationTopic>;

/** What a notification says. It leaves our app, so it never holds a position or an address. */
const notificationContent = z.object({
  // An older app still shows the words of a topic that it does not know.
  topic: withFallback(notificationTopic, "group"),
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, such as `/alerts/ID`. */
  path: z.string(),
  /** The alert, report, conversation or group that it is about. */
  subjectId: anyId,
  /** Whose name or words it holds. It is erased with their account. */
  authorId: ids.user.nullable(),
  /** Should wake a sleeping person. */
  rings: z.boolean(),
});
export type NotificationContent = z.output<typeof notificationContent>;

export const notification = notificationContent.extend({
  id: ids.notification,
  /** Seeing its subject up to this position reads it too. Null if only the inbox shows it. */
  position: z.number().nullable(),
  /** It replaces earlier notifications with the same line. */
  line: z.string().nullable(),
  createdAt: instant,
});
export type AppNotification = z.output<typeof notification>;

const groupToggles = z.object({
  notifyReports: z.boolean(),
  notifyAlarms: z.boolean(),
  notifyChat: z.boolean(),
});
export type GroupToggles = z.output<typeof groupToggles>;

const togglesOfGroup = groupToggles.extend({ groupId: ids.group });
export type TogglesOfGroup = z.output<typeof togglesOfGroup>;

/** How often unread news is mailed: at most once an hour, at most once a day, or not at all. */
export const newsFrequency = z.enum(["soon", "daily", "never"]);
export type NewsFrequency = z.output<typeof newsFrequency>;

const newsMail = z.object({ frequency: newsFrequency });

/** A secret: whoever has it can read this person's alerts. It ends with the session that made it. */
const ntfySubscription = z.object({
  topic: z.string(),
  /** The topic's address on our server. */
  url: z.string(),
  /** Opens the ntfy app and subscribes. */
  subscribeUrl: z.string(),
  /** When an ntfy client was last known to be listening; null if none ever was. */
  heardAt: instant.nullable(),
});
export type NtfySubscription = z.output<typeof ntfySubscription>;

const pushToken = z.object({
  token: z
    .string()
    .max(sizes.token)
    .regex(/^[\w-]{16,}$/, { error: () => t("Use the app's installation id.") }),
});

export const notificationApi = {
  list: endpoint({
    method: "GET",
    path: "/notices",
    summary: "List your notifications of the last 30 days, newest first",
    query: pageQuery,
    response: pageOf(notification.extend({ read: z.boolean() })),
  }),
  markRead: endpoint({
    method: "POST",
    path: "/notices/read",
    summary: "Mark all your notifications as read",
  }),
  registerToken: endpoint({
    method: "PUT",
    path: "/me/push-token",
    summary: "Register this installation for notifications",
    body: pushToken,
  }),
  unregisterToken: endpoint({
    method: "DELETE",
    path: "/me/push-token",
    summary: "Unregister this installation; signing out does so too",
    query: pushToken,
  }),
  toggles: endpoint({
    method: "GET",
    path: "/me/notifications",
    summary: "Read your notification toggles for each group",
    query: pageQuery,
    response: pageOf(togglesOfGroup),
  }),
  setToggles: endpoint({
    method: "PATCH",
    path: "/groups/:id/notifications",
    summary: "Change your notification toggles for a group; alerts have none",
    body: groupToggles.partial(),
    response: togglesOfGroup,
    errors: [403],
  }),
  newsMail: endpoint({
    method: "GET",
    path: "/me/news-mail",
    summary: "Read how often your unread news is mailed",
    response: newsMail,
  }),
  chooseNewsMail: endpoint({
    method: "PUT",
    path: "/me/news-mail",
    summary: "Choose how often your unread news is mailed",
    body: newsMail,
    response: newsMail,
  }),
  ntfy: endpoint({
    method: "GET",
    path: "/me/ntfy",
    summary: "Read your ntfy topic",
    response: z.object({ subscription: ntfySubscription.nullable() }),
  }),
  enableNtfy: endpoint({
    method: "PUT",
    path: "/me/ntfy",
    summary: "Get an ntfy topic, or keep the one that you have",
    response: z.object({ subscription: ntfySubscription }),
  }),
  revokeNtfy: endpoint({ method: "DELETE", path: "/me/ntfy", summary: "Revoke your ntfy topic" }),
  testAlert: endpoint({
    method: "POST",
    path: "/me/test-alert",
    summary: "Send yourself a test in the app, by ntfy and by e-mail",
    /** The delay gives time to lock the phone first. */
    body: z.object({ inSeconds: z.number().min(0).max(sizes.testAlertDelaySeconds).default(0) }),
    response: z.object({ mail: z.enum(["queued", "no_mail_server"]) }),
    errors: [429],
  }),
};
