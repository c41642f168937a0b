import type { FeatureScreens } from "@/navigation/routes";
import { NightWatchScreen } from "./NightWatchScreen";

export const screens: FeatureScreens = {
  stack: {
    NightWatch: {
      getComponent: () => NightWatchScreen,
      options: { title: "Night watch", headerShown: false },
    },
  },
};
