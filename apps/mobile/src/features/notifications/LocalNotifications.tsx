import { NavigationContainerRefContext } from "@react-navigation/native";
import { alertStore, knownAlert } from "@watch/client-core/features/alerts/store";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { mayBeHiding, useOwnFlowOpen } from "@watch/client-core/features/emergency/presence";
import { shouldStillRing, presentationOf } from "@watch/client-core/features/notifications/presentation";
import { useAccount } from "@watch/client-core/platform/session/hooks";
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
import { toastNews } from "@/ui/toast";
import { useOpenNotification } from "./use-open-notification";

/** Turns the server's notices into the phone's notifications, and opens the right screen on a tap. */
export function LocalNotifications(): null {
  const account = useAccount();
  const navigator = use(NavigationContainerRefContext);
  const ownFlowOpen = useOwnFlowOpen();
  const open = useOpenNotification();

  const present = useEffectEvent(async (notice: AppNotification): Promise<void> => {
    const { title, body, path, subjectId } = notice;
    const allowed = (await notificationPermission()) === "granted";
    const [covering] = takeoverOf(account).state.getState().stack;
    const inView: unknown[] = covering
      ? [covering.id]
      : Object.values(navigator?.getCurrentRoute()?.params ?? {});
    const presentation = presentationOf(notice, {
      inFront: isInFront(),
      subjectInView: inView.includes(subjectId),
      ownFlowOpen,
      mayBeHiding: mayBeHiding(account),
      alert: knownAlert(account, subjectId)?.view,
    });
    // One neighbour's all-clear must not be read as another's.
    if (presentation === "toast" && !covering) toastNews(title);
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

  useEffect(() => account.live.on("notice:new", (notice) => void present(notice).catch(() => {})), [account]);
  useEffect(() => watchNotificationTaps((target) => openTapped(target)), []);
  useEffect(() => account.onClose(dismissAllNotifications), [account]);
  useEffect(
    () =>
      alertStore(account).known.subscribe((now, before) => {
        for (const [id, { view }] of Object.entries(before)) {
          const alert = now[id]?.view;
          if (!alert || (shouldStillRing(view) && !shouldStillRing(alert))) dismissNotification(id);
        }
      }),
    [account],
  );

  return null;
}
