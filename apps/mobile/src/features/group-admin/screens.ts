import type { FeatureScreens } from "../../widgets/routes";
import { AdminLogScreen } from "./AdminLogScreen";
import { RosterScreen } from "./RosterScreen";

export const screens: FeatureScreens = {
  stack: {
    Roster: { component: RosterScreen, options: { title: "Roster" } },
    AdminLog: { component: AdminLogScreen, options: { title: "Admin log" } },
  },
};
