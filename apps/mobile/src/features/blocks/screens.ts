import type { FeatureScreens } from "@/navigation/routes";
import { BlockedPeopleScreen } from "./BlockedPeopleScreen";

export const screens: FeatureScreens = {
  stack: { BlockedPeople: { getComponent: () => BlockedPeopleScreen, options: { title: "Blocked people" } } },
};
