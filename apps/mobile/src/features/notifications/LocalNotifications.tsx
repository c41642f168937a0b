import { NavigationContainerRefContext } from "@react-navigation/native";
import { alertStore, knownAlert } from "@watch/client-core/features/alerts/store";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { mayBeHiding, useOwnFlowOpen } from "@watch/client-core/features/emergency/presence";
import { shouldStillRing, presentationOf } from "@watch/client-core/features/notifications/presentation";
import { HELD_UP_MS, restOfBacklog } from "@watch/client-core/platform/live/backlog";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { ids } from "@watch/shared/contracts/ids";
import type { AppNotification } from "@watch/shared/contracts/notifications";
import { use, useEffect, useEffectEvent } from "react";
import { isInFront } from "@/device/lifecycle/app-state";
import {
  dismissAllNotifications,
  dismissNotification,
  notificationPermission,
  showNotification,
  watchNotificationTaps,
} from "@/device/notifications/notifications";
import type { NotificationTarget } from "@/device/notifications/notification-kinds";
import { toastInfo } from "@/ui/toast";
import { useOpenNotification } from "./use-open-notification";

/** Shows the server's notifications in the phone's tray, and opens the right screen on a tap. */
export function LocalNotifications(): null {
  const account = useAccount();
  const navigator = use(NavigationContainerRefContext);
  const ownFlowOpen = useOwnFlowOpen();
  const open = useOpenNotification();

  const present = useEffectEvent(async (notification: AppNotification): Promise<void> => {
    const { title, body, path, subjectId } = notification;
    const ageMs = account.serverNow().getTime() - Date.parse(notification.createdAt);
    if (notification.rings && ageMs > HELD_UP_MS) await restOfBacklog();
    const allowed = (await notificationPermission()) === "granted";
    const [covering] = takeoverOf(account).state.getState().stack;
    const inView: unknown[] = covering
      ? [covering.id]
      : Object.values(navigator?.getCurrentRoute()?.params ?? {});
    const presentation = presentationOf(notification, {
      inFront: isInFront(),
      subjectInView: inView.includes(subjectId),
      ownFlowOpen,
      mayBeHiding: mayBeHiding(account),
      alert: knownAlert(account, ids.alert.parse(subjectId))?.view,
    });
    // No toast over an alert: it could be read as the all-clear for the one on screen.
    if (presentation === "toast" && !covering) toastInfo(title);
    if (presentation === "nothing" || presentation === "toast" || !allowed) return;
    await showNotification({
      key: subjectId,
      title,
      body,
      channel: presentation,
      target: { path, userId: account.userId },
    });
  });

  const openTapped = useEffectEvent(({ path, userId }: NotificationTarget): void => {
    if (userId === account.userId) open(path);
  });

  useEffect(
    () => account.live.on("notice:new", (notification) => void present(notification).catch(() => {})),
    [account],
  );
  useEffect(() => watchNotificationTaps((target) => openTapped(target)), []);
  useEffect(() => account.onClose(dismissAllNotifications), [account]);
  useEffect(
    () =>
      alertStore(account).known.subscribe((now, before) => {
        for (const { view } of Object.values(before)) {
          const { id } = view;
          const alert = now[id]?.view;
          if (!alert || (shouldStillRing(view) && !shouldStillRing(alert))) dismissNotification(id);
        }
      }),
    [account],
  );

  return null;
}
