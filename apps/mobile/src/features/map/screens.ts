import type { FeatureScreens } from "../../widgets/routes";
import { MapScreen } from "./MapScreen";

export const screens: FeatureScreens = { tabs: { Map: { getComponent: () => MapScreen } } };
