import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { InstallScreen } from "./InstallScreen";

export const screens: FeatureScreens = {
  stack: { Install: { getComponent: () => InstallScreen, options: () => ({ title: t("Install the app") }) } },
};
