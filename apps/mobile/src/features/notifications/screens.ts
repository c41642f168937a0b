import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { AlertReachScreen } from "./AlertReachScreen";
import { LocalNotifications } from "./LocalNotifications";
import { NotificationsScreen } from "./NotificationsScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";
import { TestRinger } from "./TestRinger";

export const screens: FeatureScreens = {
  stack: {
    Notifications: { getComponent: () => NotificationsScreen, options: () => ({ title: t("Inbox") }) },
    NotificationSettings: {
      getComponent: () => NotificationSettingsScreen,
      options: () => ({ title: t("Notifications") }),
    },
    AlertReach: {
      getComponent: () => AlertReachScreen,
      options: () => ({ title: t("Will alerts reach me?") }),
    },
  },
  appWide: [LocalNotifications, TestRinger],
};
