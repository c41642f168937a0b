import { t } from "@watch/shared/i18n/translate";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { openPhoneSettings } from "@/device/lifecycle/app-state";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { askForNotifications, useNotificationPermission } from "./use-notification-permission";

const troubles = {
  undecided: () => ({
    title: t("Notifications are not on yet"),
    message: t("With them, an alert can reach you while you are using another app."),
  }),
  denied: () => ({
    title: t("Notifications are turned off"),
    message: [
      t("You may miss an alert while you are using another app."),
      t("Everything still updates when you open the app."),
      openPhoneSettings
        ? t("Allow notifications in your phone's settings.")
        : t("Allow notifications in your browser's settings for this site."),
    ].join(" "),
  }),
  muted: () => ({
    title: t("Emergency alerts are silenced"),
    message: t("Turn the sound for “Emergency alerts” back on in your phone's settings."),
  }),
  unavailable: () => ({
    title: t("This browser shows no notifications"),
    message: t("Everything still updates when you open the app."),
  }),
};

/** Shows only while notifications would not be heard, with a button that turns them on. */
export function NotificationBanner(): ReactNode {
  const permission = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Callout icon={BellOff} kind="pinned" {...troubles[permission]()}>
      {permission === "undecided" ? (
        <Button label={t("Allow notifications")} onPress={askForNotifications} />
      ) : (
        openPhoneSettings && (
          <Button kind="outline" label={t("Open the phone's settings")} onPress={openPhoneSettings} />
        )
      )}
    </Callout>
  );
}
