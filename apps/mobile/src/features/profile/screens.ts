import type { FeatureScreens } from "../../widgets/routes";
import { EditProfileScreen } from "./EditProfileScreen";
import { HomeAddressScreen } from "./HomeAddressScreen";

export const screens: FeatureScreens = {
  stack: {
    EditProfile: { component: EditProfileScreen, options: { title: "Edit profile" } },
    HomeAddress: { component: HomeAddressScreen, options: { title: "Home address" } },
  },
};
