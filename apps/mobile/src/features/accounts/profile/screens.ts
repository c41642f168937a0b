import type { FeatureScreens } from "@/navigation/routes";
import { EditProfileScreen } from "./EditProfileScreen";
import { HomeAddressScreen } from "./HomeAddressScreen";

export const screens: FeatureScreens = {
  stack: {
    EditProfile: { getComponent: () => EditProfileScreen, options: { title: "Edit profile" } },
    HomeAddress: { getComponent: () => HomeAddressScreen, options: { title: "Home address" } },
  },
};
