import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { NightWatchScreen } from "./NightWatchScreen";

export const screens: FeatureScreens = {
  stack: {
    NightWatch: {
      getComponent: () => NightWatchScreen,
      options: () => ({ title: t("Night watch"), headerShown: false }),
    },
  },
};
