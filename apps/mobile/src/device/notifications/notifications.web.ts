import { sirenVibration } from "../media/siren-sounds";
import type { LocalNotification, NotificationPermission, NotificationTarget } from "./notification-kinds";

/** Missing without HTTPS, and in some private windows. */
const { serviceWorker } = navigator as Partial<Navigator>;
const shownByPage = new Map<string, Notification>();
const tapListeners = new Set<(target: NotificationTarget) => void>();
let lastChange = Promise.resolve();

function reportTap(target: NotificationTarget): void {
  tapListeners.forEach((listener) => listener(target));
}

// From public/offline.js.
serviceWorker?.addEventListener("message", ({ data }: MessageEvent<NotificationTarget>) => reportTap(data));

/** In turn, so that dismissing an alert cannot take away the all-clear that follows it. */
function changeTray(change: (worker: ServiceWorkerRegistration | undefined) => Promise<void>): Promise<void> {
  const changed = lastChange.then(() => serviceWorker?.getRegistration()).then(change);
  lastChange = changed.catch(() => {});
  return changed;
}

export async function notificationPermission(): Promise<NotificationPermission> {
  if (!("Notification" in window)) return "unavailable";
  return Notification.permission === "default" ? "undecided" : Notification.permission;
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await Notification.requestPermission();
  return notificationPermission();
}

export async function isEmergencyChannelMuted(): Promise<boolean> {
  return false;
}

export function showNotification({ key, title, body, channel, target }: LocalNotification): Promise<void> {
  const options = {
    body,
    tag: key,
    data: target,
    icon: "/app/icons/192.png",
    badge: "/app/icons/badge.png",
    silent: channel === "silent",
    renotify: channel !== "silent",
    ...(channel === "emergency" && { requireInteraction: true, vibrate: sirenVibration.slice(1) }),
  };
  return changeTray(async (worker) => {
    // A phone shows notifications only from a service worker.
    if (worker?.active) return worker.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      dismissNotification(key);
      reportTap(target);
    };
    shownByPage.set(key, notification);
  });
}

function dismiss(matches: (key: string) => boolean): void {
  void changeTray(async (worker) => {
    for (const notification of [...shownByPage.values(), ...((await worker?.getNotifications()) ?? [])]) {
      if (!matches(notification.tag)) continue;
      notification.close();
      shownByPage.delete(notification.tag);
    }
  });
}

export function dismissNotification(key: string): void {
  dismiss((other) => other === key);
}

export function dismissAllNotifications(): void {
  dismiss(() => true);
}

export function watchNotificationTaps(onTap: (target: NotificationTarget) => void): () => void {
  tapListeners.add(onTap);
  return () => void tapListeners.delete(onTap);
}
