import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { openPhoneSettings } from "@/device/lifecycle/app-state";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { askForNotifications, useNotificationPermission } from "./use-notification-permission";

const where = openPhoneSettings ? "your phone's settings" : "your browser's settings for this site";
const stillWorks = "Everything still updates when you open the app.";

const troubles = {
  undecided: {
    title: "Notifications are not on yet",
    message: "With them, an alert can reach you while you are using another app.",
  },
  denied: {
    title: "Notifications are turned off",
    message: `You may miss an alert while you are using another app. ${stillWorks} Allow notifications in ${where}.`,
  },
  muted: {
    title: "Emergency alerts are silenced",
    message: `Turn the sound for “Emergency alerts” back on in ${where}.`,
  },
  unavailable: { title: "This browser shows no notifications", message: stillWorks },
};

/** Shows only while notifications would not be heard, with a button that turns them on. */
export function NotificationBanner(): ReactNode {
  const permission = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  return (
    <Callout icon={BellOff} kind="pinned" {...troubles[permission]}>
      {permission === "undecided" ? (
        <Button label="Allow notifications" onPress={askForNotifications} />
      ) : (
        openPhoneSettings && (
          <Button kind="outline" label="Open the phone's settings" onPress={openPhoneSettings} />
        )
      )}
    </Callout>
  );
}
