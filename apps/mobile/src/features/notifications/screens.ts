import type { FeatureScreens } from "@/navigation/routes";
import { AlertReachScreen } from "./AlertReachScreen";
import { LocalNotifications } from "./LocalNotifications";
import { NotificationsScreen } from "./NotificationsScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

export const screens: FeatureScreens = {
  stack: {
    Notifications: { getComponent: () => NotificationsScreen, options: { title: "Inbox" } },
    NotificationSettings: {
      getComponent: () => NotificationSettingsScreen,
      options: { title: "Notifications" },
    },
    AlertReach: { getComponent: () => AlertReachScreen, options: { title: "Will alerts reach me?" } },
  },
  appWide: [LocalNotifications],
};
