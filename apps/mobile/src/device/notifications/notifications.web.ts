import type { LocalNotification, NotificationPermission, NotificationTarget } from "./notification-kinds";

const shown = new Map<string, Notification>();
const tapListeners = new Set<(target: NotificationTarget) => void>();

export async function notificationPermission(): Promise<NotificationPermission> {
  // Browsers on Android grant the permission, and then show notifications only from a service worker.
  if (!("Notification" in window) || navigator.userAgent.includes("Android")) return "unavailable";
  return Notification.permission === "default" ? "undecided" : Notification.permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await Notification.requestPermission();
  return notificationPermission();
}

export async function isEmergencyChannelMuted(): Promise<boolean> {
  return false;
}

export async function showNotification({
  key,
  title,
  body,
  channel,
  target,
}: LocalNotification): Promise<void> {
  dismissNotification(key);
  const notification = new Notification(title, {
    body,
    tag: key,
    silent: channel === "silent",
    requireInteraction: channel === "emergency",
  });
  notification.onclick = () => {
    window.focus();
    dismissNotification(key);
    tapListeners.forEach((listener) => listener(target));
  };
  shown.set(key, notification);
}

export function dismissNotification(key: string): void {
  shown.get(key)?.close();
  shown.delete(key);
}

export function dismissAllNotifications(): void {
  for (const key of shown.keys()) dismissNotification(key);
}

export function watchNotificationTaps(onTap: (target: NotificationTarget) => void): () => void {
  tapListeners.add(onTap);
  return () => void tapListeners.delete(onTap);
}
