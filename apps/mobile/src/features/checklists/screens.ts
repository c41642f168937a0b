import type { FeatureScreens } from "../../widgets/routes";
import { ChecklistScreen } from "./ChecklistScreen";
import { ChecklistsScreen } from "./ChecklistsScreen";

export const screens: FeatureScreens = {
  stack: {
    Checklists: { component: ChecklistsScreen, options: { title: "Checklists" } },
    Checklist: { component: ChecklistScreen, options: { title: "Checklist" } },
  },
};
