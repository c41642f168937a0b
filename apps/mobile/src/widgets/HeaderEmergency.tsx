import { useNavigation } from "@react-navigation/native";
import { t } from "@watch/shared/i18n/translate";
import Siren from "lucide-react-native/icons/siren";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { hapticPulse } from "@/device/media/haptics";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useCramped } from "@/ui/use-cramped";
import { useWide } from "@/ui/use-wide";

/** The Emergency button, sized for the bar of a screen that covers the tabs. A wide window has it in the rail. */
export function HeaderEmergency(): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const cramped = useCramped();
  if (useWide()) return null;

  function press(): void {
    hapticPulse();
    navigation.navigate("Emergency");
  }

  return (
    <Touchable aria-label={t("Emergency")} onPress={press} role="button" style={styles.button}>
      <Icon glyph={Siren} tone="onFill" />
      {!cramped && (
        <Text maxFontSizeMultiplier={1.2} tone="onFill" variant="caption" weight="bold">
          {t("Emergency")}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    // A phone's own bar has a margin already.
    marginRight: Platform.OS === "web" ? space.sm : 0,
    borderRadius: radius.button,
    backgroundColor: colours.emergencyFill,
  },
}));
