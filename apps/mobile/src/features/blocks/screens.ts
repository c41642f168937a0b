import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { BlockedPeopleScreen } from "./BlockedPeopleScreen";

export const screens: FeatureScreens = {
  stack: {
    BlockedPeople: {
      getComponent: () => BlockedPeopleScreen,
      options: () => ({ title: t("Blocked people") }),
    },
  },
};
