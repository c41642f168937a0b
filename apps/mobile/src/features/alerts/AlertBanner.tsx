import type { AlertView } from "@watch/shared/contracts/alerts";
import type { ColourName } from "@watch/shared/design/colours";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import { kindName } from "@watch/shared/rules/alert-words";
import CircleCheck from "lucide-react-native/icons/circle-check";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "@/ui/Icon";
import { Row, Stack } from "@/ui/Stack";
import { Text, type Tone } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { headlineOf, type DisplayState, displayStateOf } from "@watch/shared/rules/alert-display";
import { momentWords, timesOf } from "@/widgets/alerts/alert-times";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { useServerNow } from "@/widgets/use-server-now";

export const displayLooks: Record<DisplayState, { fill: ColourName; tone: Tone; icon?: Glyph }> = {
  emergency: { fill: "emergencyFill", tone: "onFill" },
  drill: { fill: "blueFill", tone: "onFill", icon: GraduationCap },
  drillOver: { fill: "blueFill", tone: "onFill", icon: GraduationCap },
  clear: { fill: "greenFill", tone: "onFill", icon: CircleCheck },
  closed: { fill: "warningFill", tone: "onWarning", icon: TriangleAlert },
  unconfirmed: { fill: "warningFill", tone: "onWarning", icon: TriangleAlert },
};

/** With less height than this, counted at normal text size, a full banner would push the answers out of view. */
const FULL_FROM_HEIGHT = 720;

/** `scale` bounds the headings, which are large already: at full scale one word would be wider than a small phone. */
const sizes = {
  full: { first: "display", second: "title", third: "body", scale: 1.4 },
  short: { first: "heading", second: "large", third: "body", scale: 1.4 },
  cramped: { first: "large", second: "action", third: "caption", scale: 2 },
} as const;

function wordsOf(alert: AlertView, now: Date): { big?: string; main: string; when: string } {
  const { kind, senderName, raisedAt, reopenedAt } = alert;
  const raised = t("Raised {timeAgo}, at {time}", {
    timeAgo: ageWords(raisedAt, now),
    time: momentWords(raisedAt, now),
  });
  const when = reopenedAt
    ? `${t("Alerted again {timeAgo}.", { timeAgo: ageWords(reopenedAt, now) })} ${raised}`
    : raised;
  switch (displayStateOf(alert)) {
    case "emergency":
      return { big: kindName(kind), main: t("{name} needs help", { name: senderName }), when };
    case "drill":
      return {
        big: t("Drill"),
        main: t("Not a real emergency"),
        when: `${t("{name} is holding it.", { name: senderName }, "running a drill")} ${when}`,
      };
    default:
      return { main: headlineOf(alert), when: timesOf(alert, now) };
  }
}

/** What has happened and to whom, in the colour of the alert's state. */
export function AlertBanner({ alert }: { alert: AlertView }): ReactNode {
  const { fill, tone, icon = kindIcons[alert.kind] } = displayLooks[displayStateOf(alert)];
  const { big, main, when } = wordsOf(alert, useServerNow());
  const { height, fontScale } = useWindowDimensions();
  const full = height / fontScale >= FULL_FROM_HEIGHT;
  const cramped = useCramped();
  const { first, second, third, scale } = sizes[cramped ? "cramped" : full ? "full" : "short"];

  return (
    <Stack gap="xs" style={[styles.banner, cramped && styles.tight, { backgroundColor: useColours()[fill] }]}>
      <View accessible aria-label={headlineOf(alert)} role="heading">
        <Stack aria-hidden gap="xs">
          <Row gap="md">
            {!cramped && <Icon glyph={icon} size={full ? 40 : 28} tone={tone} />}
            <Text maxFontSizeMultiplier={scale} tone={tone} variant={big ? first : second}>
              {big ?? main}
            </Text>
          </Row>
          {big ? (
            <Text maxFontSizeMultiplier={scale} tone={tone} variant={second}>
              {main}
            </Text>
          ) : null}
        </Stack>
      </View>
      <Text tone={tone} variant={third}>
        {when}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.md },
  tight: { paddingVertical: space.sm },
});
