import type { FeatureScreens } from "@/navigation/routes";
import { AdminLogScreen } from "./AdminLogScreen";
import { RosterScreen } from "./RosterScreen";

export const screens: FeatureScreens = {
  stack: {
    Roster: { getComponent: () => RosterScreen, options: { title: "Roster" } },
    AdminLog: { getComponent: () => AdminLogScreen, options: { title: "Admin log" } },
  },
};
