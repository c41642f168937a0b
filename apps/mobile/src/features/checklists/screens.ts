import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { ChecklistScreen } from "./ChecklistScreen";
import { ChecklistsScreen } from "./ChecklistsScreen";

export const screens: FeatureScreens = {
  stack: {
    Checklists: { getComponent: () => ChecklistsScreen, options: () => ({ title: t("Checklists") }) },
    Checklist: { getComponent: () => ChecklistScreen, options: () => ({ title: t("Checklist") }) },
  },
};
