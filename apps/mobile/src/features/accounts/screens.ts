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
    Settings: { getComponent: () => SettingsScreen, options: { title: "Settings" } },
    EditProfile: { getComponent: () => EditProfileScreen, options: { title: "Edit profile" } },
    HomeAddress: { getComponent: () => HomeAddressScreen, options: { title: "Home address" } },
    OtherDevice: { getComponent: () => OtherDeviceScreen, options: { title: "Another device" } },
    Devices: { getComponent: () => DevicesScreen, options: { title: "Your devices" } },
    EmailAddress: { getComponent: () => EmailAddressScreen, options: { title: "E-mail address" } },
    YourData: { getComponent: () => YourDataScreen, options: { title: "Your data" } },
    DeleteAccount: { getComponent: () => DeleteAccountScreen, options: { title: "Delete account" } },
  },
};
