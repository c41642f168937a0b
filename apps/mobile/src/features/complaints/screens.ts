import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { ComplaintsScreen } from "./ComplaintsScreen";

export const screens: FeatureScreens = {
  stack: {
    Complaints: { getComponent: () => ComplaintsScreen, options: () => ({ title: t("Complaints") }) },
  },
};
