import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { AlertScreen } from "./AlertScreen";
import { AlertTakeover } from "./AlertTakeover";
import { DrillResultsScreen } from "./DrillResultsScreen";
import { DrillsScreen } from "./DrillsScreen";
import { NeighboursAlerts } from "./NeighboursAlerts";

export const screens: FeatureScreens = {
  stack: {
    Alert: { getComponent: () => AlertScreen, options: () => ({ title: t("Alert") }) },
    Drills: { getComponent: () => DrillsScreen, options: () => ({ title: t("Drills") }) },
    DrillResults: { getComponent: () => DrillResultsScreen, options: () => ({ title: t("Drill") }) },
  },
  appWide: [AlertTakeover],
  homeTop: [NeighboursAlerts],
};
