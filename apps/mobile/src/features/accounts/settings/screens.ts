import type { FeatureScreens } from "@/navigation/routes";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { SettingsScreen } from "./SettingsScreen";

export const screens: FeatureScreens = {
  stack: {
    Settings: { getComponent: () => SettingsScreen, options: { title: "Settings" } },
    DeleteAccount: { getComponent: () => DeleteAccountScreen, options: { title: "Delete account" } },
  },
};
