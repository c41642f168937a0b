import type { FeatureScreens } from "@/navigation/routes";
import { MapScreen } from "./MapScreen";

export const screens: FeatureScreens = { tabs: { Map: { getComponent: () => MapScreen } } };
