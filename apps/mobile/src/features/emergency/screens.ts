import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { AwakeWhileSending } from "./AwakeWhileSending";
import { EmergencyScreen } from "./flow/EmergencyScreen";
import { HomeCards } from "./HomeCards";
import { MyAlertScreen } from "./my-alert/MyAlertScreen";
import { HeldAlertsWarning } from "./parts/HeldAlertsWarning";
import { Locator } from "./parts/locating";
import { ResumeFlow } from "./ResumeFlow";

// These screens draw their own bar, with larger targets, and appear at once.
const options = { headerShown: false, animation: "none" } as const;

export const screens: FeatureScreens = {
  stack: {
    Emergency: {
      getComponent: () => EmergencyScreen,
      options: () => ({ ...options, title: t("Emergency"), gestureEnabled: false }),
    },
    MyAlert: { getComponent: () => MyAlertScreen, options: () => ({ ...options, title: t("Your alert") }) },
  },
  appWide: [ResumeFlow, Locator, AwakeWhileSending],
  homeTop: [HomeCards, HeldAlertsWarning],
};
