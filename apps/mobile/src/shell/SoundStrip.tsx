import { t } from "@watch/shared/i18n/translate";
import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactNode } from "react";
import { useSoundArmed } from "@/device/media/siren";
import { space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** Shows while the browser would not play the siren. Any tap arms it, so the button has nothing to add. */
export function SoundStrip(): ReactNode {
  const styles = useStyles();
  if (useSoundArmed() !== false) return null;
  return (
    <Touchable onPress={() => {}} role="button" style={styles.strip}>
      <Icon glyph={VolumeOff} size={18} tone="onWarning" />
      <Text tone="onWarning" variant="label">
        {t("Sound is off. Tap to turn it on.")}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colours.warningFill,
  },
}));
