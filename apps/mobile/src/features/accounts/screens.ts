import { t } from "@watch/shared/i18n/translate";
import type { FeatureScreens } from "@/navigation/routes";
import { EditProfileScreen } from "./profile/EditProfileScreen";
import { HomeAddressScreen } from "./home/HomeAddressScreen";
import { DeleteAccountScreen } from "./settings/DeleteAccountScreen";
import { DevicesScreen } from "./settings/DevicesScreen";
import { EmailAddressScreen } from "./settings/EmailAddressScreen";
import { YourDataScreen } from "./settings/YourDataScreen";
import { OtherDeviceScreen } from "./settings/OtherDeviceScreen";
import { SettingsScreen } from "./settings/SettingsScreen";

export const screens: FeatureScreens = {
  stack: {
    Settings: { getComponent: () => SettingsScreen, options: () => ({ title: t("Settings") }) },
    EditProfile: { getComponent: () => EditProfileScreen, options: () => ({ title: t("Edit profile") }) },
    HomeAddress: { getComponent: () => HomeAddressScreen, options: () => ({ title: t("Home address") }) },
    OtherDevice: { getComponent: () => OtherDeviceScreen, options: () => ({ title: t("Another device") }) },
    Devices: { getComponent: () => DevicesScreen, options: () => ({ title: t("Your devices") }) },
    EmailAddress: { getComponent: () => EmailAddressScreen, options: () => ({ title: t("E-mail address") }) },
    YourData: { getComponent: () => YourDataScreen, options: () => ({ title: t("Your data") }) },
    DeleteAccount: {
      getComponent: () => DeleteAccountScreen,
      options: () => ({ title: t("Delete account") }),
    },
  },
};
