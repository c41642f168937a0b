import { isOpen } from "@watch/client-core/features/alerts/merge";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { StatusBar } from "expo-status-bar";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeOff from "lucide-react-native/icons/volume-off";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSoundArmed } from "@/device/media/siren";
import { space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "@/ui/Icon";
import { Column, Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useCramped } from "@/ui/use-cramped";
import { headlineOf } from "@watch/shared/rules/alert-display";

/** The bar never scrolls, so it must leave room for the alert itself. */
const BAR_SCALE = 1.3;
const ICONS_FROM_WIDTH = 260;

type BarButtonProps = { label: string; icon: Glyph; onPress: () => void; wide?: boolean };

function BarButton({ label, icon, onPress, wide }: BarButtonProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} role="button" style={[styles.button, wide && styles.wide]}>
      {width >= ICONS_FROM_WIDTH && <Icon glyph={icon} tone="onHeader" />}
      <Text maxFontSizeMultiplier={BAR_SCALE} numberOfLines={2} tone="onHeader" variant="action">
        {label}
      </Text>
    </Touchable>
  );
}

type TakeoverBarProps = { front: AlertView; behind: AlertView[]; ringing: boolean };

/** The buttons that close a takeover or switch to an alert behind it. */
export function TakeoverBar({ front, behind, ringing }: TakeoverBarProps): ReactNode {
  const takeover = takeoverOf(useAccount());
  const { top, left, right } = useSafeAreaInsets();
  const cramped = useCramped();
  const soundIsOff = useSoundArmed() === false;
  const { header } = useColours();
  // The last alert comes to the front, so repeated taps cycle through them all.
  const next = behind.findLast(isOpen);
  const others = t("{count, plural, one {# more alert} other {# more alerts}}", { count: behind.length });

  return (
    <View style={{ backgroundColor: header, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <StatusBar style="light" />
      <Column>
        <Row gap="none" style={styles.line}>
          {ringing && soundIsOff ? (
            // Any tap arms the sound.
            <BarButton icon={Volume2} label={cramped ? t("Unmute") : t("Turn on sound")} onPress={() => {}} />
          ) : ringing ? (
            <BarButton
              icon={VolumeOff}
              label={t("Silence", {}, "button that stops the sound")}
              onPress={() => takeover.touch(front.id)}
            />
          ) : (
            <Text maxFontSizeMultiplier={BAR_SCALE} style={styles.title} tone="onHeader" variant="action">
              {front.drill ? t("Drill") : t("Alert")}
            </Text>
          )}
          <BarButton icon={X} label={t("Close")} onPress={() => takeover.close(front.id)} />
        </Row>
        {next && (
          <BarButton
            icon={ChevronRight}
            label={`${others}. ${headlineOf(next)}`}
            onPress={() => {
              takeover.touch(front.id);
              takeover.bringToFront(next.id);
            }}
            wide
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "space-between" },
  title: { paddingLeft: space.lg },
  button: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
  wide: { flexDirection: "row-reverse", justifyContent: "space-between", paddingBottom: space.xs },
});
