import type { FeatureScreens } from "@/navigation/routes";
import { AlertScreen } from "./AlertScreen";
import { AlertTakeover } from "./AlertTakeover";
import { DrillResultsScreen } from "./DrillResultsScreen";
import { DrillsScreen } from "./DrillsScreen";
import { NeighboursAlerts } from "./NeighboursAlerts";

export const screens: FeatureScreens = {
  stack: {
    Alert: { getComponent: () => AlertScreen, options: { title: "Alert" } },
    Drills: { getComponent: () => DrillsScreen, options: { title: "Drills" } },
    DrillResults: { getComponent: () => DrillResultsScreen, options: { title: "Drill" } },
  },
  appWide: [AlertTakeover],
  homeTop: [NeighboursAlerts],
};
