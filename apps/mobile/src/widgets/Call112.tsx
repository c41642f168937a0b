import { t } from "@watch/shared/i18n/translate";
import Phone from "lucide-react-native/icons/phone";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { dial112 } from "@/device/sharing/dialler";
import { space } from "@/theme/scales";
import { Button, Link } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Callout } from "@/ui/Callout";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

type Call112Props = {
  /** In a practice or a drill the dialler is never opened. */
  practice?: boolean;
  /** Called on the press, which does not prove a call: only a person can say that 112 was called. */
  onPress?: () => void;
  /** Where the text is so large already that huge digits would cover the address. */
  brief?: boolean;
  /** A link, for a screen whose main button it must not be taken for. */
  quiet?: boolean;
};

/** Opens the dialler. It needs no account, group or network. */
export function Call112({ practice = false, onPress, brief, quiet }: Call112Props): ReactNode {
  const [outcome, setOutcome] = useState<"practised" | "unsure">();

  async function call(): Promise<void> {
    onPress?.();
    if (practice) return setOutcome("practised");
    const opened = await dial112();
    // A browser reports success even on a computer that cannot dial.
    if (!opened || Platform.OS === "web") setOutcome("unsure");
    if (!opened) announce(t("If no call started, dial 1 1 2 on any phone."));
  }

  return (
    <Stack gap="sm">
      {quiet ? (
        <Link centred label={t("Call 112")} onPress={() => void call()} tone="danger" />
      ) : (
        <Button
          icon={Phone}
          kind={practice ? "danger" : "emergency"}
          label={practice ? t("Call 112 (practice)") : t("Call 112")}
          onPress={() => void call()}
          size="large"
        />
      )}
      {outcome === "practised" && (
        <Callout
          announced
          message={t(
            "This is practice, so nothing was dialled. In a real emergency this opens your phone's dialler.",
          )}
        />
      )}
      {outcome === "unsure" && brief && (
        <Text centred tone="danger" variant="action">
          {t("No call? Dial 112 on any phone.")}
        </Text>
      )}
      {outcome === "unsure" && !brief && (
        <Card kind="danger">
          <Row style={styles.number} wrap>
            <Text maxFontSizeMultiplier={1.3} tone="danger" variant="digits">
              112
            </Text>
            <Text style={styles.advice} tone="danger" variant="action">
              {t("If no call started, dial it on any phone.")}
            </Text>
          </Row>
        </Card>
      )}
    </Stack>
  );
}

// Side by side where they fit, so that the address to read out is not pushed away.
const styles = StyleSheet.create({
  number: { justifyContent: "center", columnGap: space.lg, rowGap: 0, marginVertical: -space.sm },
  advice: { flexGrow: 1, flexBasis: 120 },
});
