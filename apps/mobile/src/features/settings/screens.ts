import type { FeatureScreens } from "../../widgets/routes";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { SettingsScreen } from "./SettingsScreen";

export const screens: FeatureScreens = {
  stack: {
    Settings: { component: SettingsScreen, options: { title: "Settings" } },
    DeleteAccount: { component: DeleteAccountScreen, options: { title: "Delete account" } },
  },
};
