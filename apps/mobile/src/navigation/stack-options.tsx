import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { t } from "@watch/shared/i18n/translate";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { space, typeScale } from "@/theme/scales";
import { IconButton } from "@/ui/Button";
import { Text } from "@/ui/Text";

const inBrowser = Platform.OS === "web";

function BackButton(): ReactNode {
  return <IconButton icon={ChevronLeft} label={t("Back")} onPress={useNavigation().goBack} />;
}

function wrappingTitle({ children }: { children: string }): ReactNode {
  return (
    <Text numberOfLines={2} variant="subheading">
      {children}
    </Text>
  );
}

/** In a browser a long title would otherwise run under the buttons. A phone's own bar shortens it. */
const titleGivesWay = {
  headerTitle: wrappingTitle,
  headerLeftContainerStyle: { minWidth: "max-content" },
  headerRightContainerStyle: { minWidth: "max-content" },
  headerTitleContainerStyle: { flexShrink: 1, marginHorizontal: space.xs },
};

export const stackOptions: NativeStackNavigationOptions = {
  headerTitleAlign: "center",
  headerTitleStyle: { ...typeScale.subheading, ...(inBrowser && { fontFamily: "System" }) },
  headerBackButtonDisplayMode: "minimal",
  ...(inBrowser && titleGivesWay),
  // The web's stock back button is too small for a thumb.
  ...(inBrowser && { headerLeft: ({ canGoBack }) => canGoBack && <BackButton /> }),
};
