import type { ColourName } from "@watch/shared/design/colours";
import type { ReactNode } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { typeScale } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";

export type TextVariant = keyof typeof typeScale;

/** Names in the palette, not translated. */
export const toneColours = {
  strong: "textStrong",
  body: "textBody",
  muted: "textMuted",
  blue: "blueText",
  green: "greenText",
  danger: "dangerText",
  pinned: "pinnedText",
  onFill: "onFill",
  onHeader: "headerText",
  onWarning: "warningText",
} as const satisfies Record<string, ColourName>;

export type Tone = keyof typeof toneColours;

const headings = new Set<TextVariant>(["display", "title", "heading", "subheading"]);
const strongByDefault = new Set<TextVariant>([...headings, "digits", "large", "action"]);

// A browser turns styles from a sheet into classes once, and works out any others for each text that it draws.
const variants = StyleSheet.create({ ...typeScale });
const weights = StyleSheet.create({
  regular: { fontWeight: "400" },
  medium: { fontWeight: "500" },
  semibold: { fontWeight: "600" },
  bold: { fontWeight: "700" },
});
const styles = StyleSheet.create({
  // Without these bounds, a browser lets one long word push out of its box.
  bounded: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  centred: { textAlign: "center" },
});
const useTones = themedStyles(
  (colours) =>
    Object.fromEntries(
      Object.entries(toneColours).map(([tone, name]) => [tone, { color: colours[name] }]),
    ) as Record<Tone, TextStyle>,
);

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  weight?: keyof typeof weights;
  centred?: boolean;
};

/** `display`, `title`, `heading` and `subheading` are headings to a screen reader. */
export function Text({ variant = "body", tone, weight, centred, style, ...rest }: TextProps): ReactNode {
  const colour = useTones()[tone ?? (strongByDefault.has(variant) ? "strong" : "body")];
  return (
    <NativeText
      role={headings.has(variant) ? "heading" : undefined}
      style={[
        variants[variant],
        colour,
        styles.bounded,
        weight && weights[weight],
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}
