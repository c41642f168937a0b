import { useIsFocused } from "@react-navigation/native";
import { palettes } from "@watch/shared/design/colours";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import { StatusBar } from "expo-status-bar";
import Moon from "lucide-react-native/icons/moon";
import Siren from "lucide-react-native/icons/siren";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { ScreenProps } from "@/navigation/routes";
import { space } from "@/theme/scales";
import { SchemeContext } from "@/theme/theme";
import { Button, Link } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Icon } from "@/ui/Icon";
import { Column, Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { useSiren } from "@/widgets/alerts/use-siren";
import { useServerNow } from "@/widgets/use-server-now";
import { type NightWatchStatus, useNightWatch } from "./use-night-watch";

const TEST_FOR_MS = 2500;

const troubles = (): Record<
  Exclude<NightWatchStatus, "armed" | "starting">,
  { title: string; message: string }
> => ({
  disconnected: {
    title: t("No connection"),
    message: t("Alerts cannot ring here now. Check the Wi-Fi. The app keeps trying."),
  },
  hiding: {
    title: t("This phone stays silent"),
    message: t("You have an alert of your own, and may be hiding."),
  },
  muted: { title: t("Sound is off"), message: t("Alerts cannot ring until you tap.") },
  mayLock: {
    title: t("The screen may lock"),
    message: t("A locked screen does not ring. Turn off battery saving, or set the screen to never lock."),
  },
});

function Clock(): ReactNode {
  return (
    <Text
      centred
      maxFontSizeMultiplier={1.2}
      role={undefined}
      tone="muted"
      variant={useCramped() ? "display" : "digits"}
      weight="regular"
    >
      {formatDate(useServerNow(1000), "14:30")}
    </Text>
  );
}

/** A web page can neither read nor set the phone's volume, so the person has to hear it. */
function SoundTest(): ReactNode {
  const [tests, setTests] = useState(0);
  useSiren(tests > 0 ? String(tests) : undefined, "emergency", TEST_FOR_MS);
  return <Link centred label={t("Test the sound")} onPress={() => setTests(tests + 1)} tone="muted" />;
}

/** A dim bedside screen. An alert covers it and rings, as on any other. */
export function NightWatchScreen({ navigation }: ScreenProps<"NightWatch">): ReactNode {
  const [neverLocks, setNeverLocks] = useState(false);
  const status = useNightWatch(neverLocks);
  const focused = useIsFocused();

  return (
    <SchemeContext value="dark">
      <SafeAreaView style={styles.page}>
        {focused && <StatusBar hidden />}
        <ScrollView contentContainerStyle={styles.scroll}>
          <Column style={styles.column}>
            <Stack gap="lg" style={[styles.middle, status === "armed" && styles.dim]}>
              <Clock />
              {status === "starting" ? (
                <Text centred tone="muted">
                  {t("Starting…")}
                </Text>
              ) : status === "armed" ? (
                <Stack centred gap="sm">
                  <Row centred>
                    <Icon glyph={Moon} tone="muted" />
                    <Text tone="muted" variant="subheading">
                      {t("Night watch is on")}
                    </Text>
                  </Row>
                  <Text centred tone="muted" variant="message">
                    {t("An alert rings here. Keep this screen open, the charger in and the volume up.")}
                  </Text>
                </Stack>
              ) : (
                <Callout announced kind="warning" {...troubles()[status]} />
              )}
              {/* Any tap arms the sound. */}
              {status === "muted" && <Button label={t("Turn on sound")} onPress={() => {}} size="large" />}
              {status === "mayLock" && (
                <Button
                  kind="outline"
                  label={t("It is set to never lock")}
                  onPress={() => setNeverLocks(true)}
                />
              )}
            </Stack>
            <Button
              icon={Siren}
              kind="danger"
              label={t("Emergency")}
              onPress={() => navigation.navigate("Emergency")}
              size="large"
            />
            <Row centred style={styles.dim} wrap>
              {focused && status !== "hiding" && <SoundTest />}
              <Link centred label={t("End Night watch")} onPress={navigation.goBack} tone="muted" />
            </Row>
          </Column>
        </ScrollView>
      </SafeAreaView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palettes.dark.night },
  scroll: { flexGrow: 1 },
  column: { flexGrow: 1, gap: space.lg, padding: space.lg },
  middle: { flexGrow: 1, justifyContent: "center" },
  // As dim as a contrast of 4.5 allows.
  dim: { opacity: 0.7 },
});
