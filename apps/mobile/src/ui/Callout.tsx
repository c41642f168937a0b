import type { ColourName } from "@watch/shared/design/colours";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import Pin from "lucide-react-native/icons/pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { announce } from "@/device/accessibility/announce";
import { radius, space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "./Icon";
import { Row, Stack } from "./Stack";
import { Text, type Tone } from "./Text";
import { useCramped } from "./use-cramped";

const looks = {
  emergency: {
    fill: "emergencyFill",
    edge: "emergencyFill",
    accent: "onFill",
    words: "onFill",
    glyph: TriangleAlert,
  },
  danger: { fill: "dangerFill", edge: "dangerLine", accent: "danger", words: "danger", glyph: CircleAlert },
  warning: {
    fill: "warningFill",
    edge: "warningFill",
    accent: "onWarning",
    words: "onWarning",
    glyph: TriangleAlert,
  },
  pinned: { fill: "pinnedFill", edge: "line", accent: "pinned", words: "body", glyph: Pin },
  info: { fill: "card", edge: "line", accent: "strong", words: "body", glyph: Info },
  success: { fill: "card", edge: "greenText", accent: "green", words: "body", glyph: CircleCheck },
} satisfies Record<string, { fill: ColourName; edge: ColourName; accent: Tone; words: Tone; glyph: Glyph }>;

type CalloutProps = {
  kind?: keyof typeof looks;
  title?: string;
  message?: string;
  icon?: Glyph;
  /** Has a screen reader say it as it appears or changes. Danger always does. */
  announced?: boolean;
  /** Buttons or links, under the words. */
  children?: ReactNode;
};

export function Callout(props: CalloutProps): ReactNode {
  const { kind = "info", title, message, icon, announced = kind === "danger", children } = props;
  const colours = useColours();
  const cramped = useCramped();
  const { fill, edge, accent, words, glyph } = looks[kind];

  useEffect(() => {
    if (announced) announce([title, message].filter(Boolean).join(". "));
  }, [announced, title, message]);

  return (
    <Stack style={[styles.box, { backgroundColor: colours[fill], borderColor: colours[edge] }]}>
      <Row style={styles.top}>
        {!cramped && <Icon glyph={icon ?? glyph} tone={accent} />}
        <Stack gap="xs" grow>
          {title ? (
            <Text tone={accent} variant="action">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text tone={words} variant="message">
              {message}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.field, borderWidth: 1 },
  top: { alignItems: "flex-start" },
});
