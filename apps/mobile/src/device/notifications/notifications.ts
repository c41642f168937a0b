import { ids } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import * as Notifications from "expo-notifications";
import { sirenVibration } from "../media/siren-sounds";
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationTarget,
} from "./notification-kinds";

const { AndroidAudioUsage, AndroidImportance } = Notifications;
const emergencySound = "emergency.wav";

function channels(): Record<NotificationChannel, Notifications.NotificationChannelInput> {
  return {
    emergency: {
      name: t("Emergency alerts"),
      importance: AndroidImportance.MAX,
      sound: emergencySound,
      // The alarm volume stays up when the ringer is turned down for the night.
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      bypassDnd: true,
      enableVibrate: true,
      vibrationPattern: sirenVibration,
    },
    news: { name: t("Reports, burglar alarms and group news"), importance: AndroidImportance.DEFAULT },
    chat: { name: t("Chat"), importance: AndroidImportance.DEFAULT },
    silent: {
      name: t("While you may be hiding"),
      importance: AndroidImportance.LOW,
      sound: null,
      enableVibrate: false,
    },
  };
}

const sounds = { emergency: emergencySound, news: "default", chat: "default", silent: false } as const;

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: request.content.data?.channel !== "silent",
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. iOS has none, and ignores this. */
async function createChannels(): Promise<void> {
  for (const [id, channel] of Object.entries(channels()))
    await Notifications.setNotificationChannelAsync(id, channel);
}

function toPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return status === Notifications.PermissionStatus.DENIED && !canAskAgain ? "denied" : "undecided";
}

export function notificationPermission(): Promise<NotificationPermission> {
  return Notifications.getPermissionsAsync().then(toPermission, () => "unavailable");
}

export function requestNotificationPermission(): Promise<NotificationPermission> {
  return createChannels()
    .then(() => Notifications.requestPermissionsAsync())
    .then(toPermission, () => "unavailable");
}

/** Someone has turned the emergency channel down in Android's settings. */
export async function isEmergencyChannelMuted(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync("emergency").catch(() => null);
  return channel !== null && (channel.importance < AndroidImportance.DEFAULT || channel.sound === null);
}

export async function showNotification({
  key,
  title,
  body,
  channel,
  target,
}: LocalNotification): Promise<void> {
  await Notifications.setNotificationChannelAsync(channel, channels()[channel]);
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    content: {
      title,
      body,
      sound: sounds[channel],
      // Any other level lights up an iPhone in the dark.
      interruptionLevel: channel === "silent" ? "passive" : "active",
      data: { ...target, channel },
    },
    trigger: { channelId: channel },
  });
}

export function dismissNotification(key: string): void {
  Notifications.dismissNotificationAsync(key).catch(() => {});
}

export function dismissAllNotifications(): void {
  Notifications.dismissAllNotificationsAsync().catch(() => {});
}

/** Reports the tap that started the app, once only, and each tap while it runs. */
export function watchNotificationTaps(onTap: (target: NotificationTarget) => void): () => void {
  function take(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { path, userId } = response.notification.request.content.data ?? {};
    const { data: recipient } = ids.user.safeParse(userId);
    if (typeof path === "string" && recipient) onTap({ path, userId: recipient });
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
