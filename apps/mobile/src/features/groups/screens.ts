import type { FeatureScreens } from "../../widgets/routes";

export const screens: FeatureScreens = {};
