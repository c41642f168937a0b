import { useIsFocused } from "@react-navigation/native";
import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import { type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, StyleSheet } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { Text } from "@/ui/Text";
import { t } from "@watch/shared/i18n/translate";
import { useOnline } from "./OnlineProvider";

const troubles = {
  offline: { wording: () => t("Offline. You may miss alerts."), fill: "dangerFill", tone: "danger" },
  reconnecting: { wording: () => t("Reconnecting…"), fill: "warningFill", tone: "onWarning" },
} as const;

export function ConnectionStrip(): ReactNode {
  const online = useOnline();
  const status = useLiveStatus();
  if (!useIsFocused()) return null;
  if (!online) return <Strip {...troubles.offline} />;
  return status === "reconnecting" ? <Strip {...troubles.reconnecting} /> : null;
}

function Strip({ wording, fill, tone }: (typeof troubles)[keyof typeof troubles]): ReactNode {
  const words = wording();
  const [slide] = useState(() => new Animated.Value(-space.xxl));

  useEffect(() => announce(words), [words]);
  useEffect(() => {
    Animated.timing(slide, { toValue: 0, duration: 250, useNativeDriver: Platform.OS !== "web" }).start();
  }, [slide]);

  return (
    <Animated.View style={[styles.strip, { backgroundColor: useColours()[fill] }]}>
      <Animated.View style={{ transform: [{ translateY: slide }] }}>
        <Text centred tone={tone} variant="label">
          {words}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: 6, paddingHorizontal: space.lg, overflow: "hidden" },
});
