import type { UserId } from "@watch/shared/contracts/ids";

/** `unavailable`: a browser with no notifications, such as Safari on an iPhone. */
export type NotificationPermission = "granted" | "denied" | "undecided" | "unavailable";

/** Each is a channel of its own on Android, so that silencing chat does not silence alerts. */
export type NotificationChannel = "emergency" | "news" | "chat" | "silent";

/** What a tap opens, and for whom: the next person to sign in on this phone must not be led there. */
export type NotificationTarget = { path: string; userId: UserId };

export type LocalNotification = {
  /** A later notification with the same key takes this one's place. */
  key: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  target: NotificationTarget;
};
