import type { FeatureScreens } from "@/navigation/routes";
import { InstallScreen } from "./InstallScreen";

export const screens: FeatureScreens = {
  stack: { Install: { getComponent: () => InstallScreen, options: { title: "Install the app" } } },
};
