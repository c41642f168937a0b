import { useEffect } from "react";
import { create } from "zustand";
import { watchAppState } from "@/device/lifecycle/app-state";
import type { NotificationPermission } from "@/device/notifications/notification-kinds";
import {
  isEmergencyChannelMuted,
  notificationPermission,
  requestNotificationPermission,
} from "@/device/notifications/notifications";

/** `muted`: allowed, but with emergency alerts turned down in the phone's settings. */
export type NotificationStanding = NotificationPermission | "muted";

const useStanding = create<NotificationStanding | undefined>(() => undefined);

async function keep(asked: Promise<NotificationPermission>): Promise<void> {
  const permission = await asked;
  useStanding.setState(
    permission === "granted" && (await isEmergencyChannelMuted()) ? "muted" : permission,
    true,
  );
}

export function askForNotifications(): void {
  void keep(requestNotificationPermission());
}

/** Undefined until known. It is read again on each return to the app, which may be from the phone's settings. */
export function useNotificationPermission(): NotificationStanding | undefined {
  useEffect(() => {
    const read = (): void => void keep(notificationPermission());
    read();
    return watchAppState(read);
  }, []);
  return useStanding();
}
