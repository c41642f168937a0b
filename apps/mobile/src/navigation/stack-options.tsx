import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { typeScale } from "@/theme/scales";
import { IconButton } from "@/ui/Button";

const inBrowser = Platform.OS === "web";

function BackButton(): ReactNode {
  return <IconButton icon={ChevronLeft} label="Back" onPress={useNavigation().goBack} />;
}

export const stackOptions: NativeStackNavigationOptions = {
  headerTitleAlign: "center",
  headerTitleStyle: { ...typeScale.subheading, ...(inBrowser && { fontFamily: "System" }) },
  headerBackButtonDisplayMode: "minimal",
  // The web's stock back button is too small for a thumb.
  ...(inBrowser && { headerLeft: ({ canGoBack }) => canGoBack && <BackButton /> }),
};
