import type { ColourName } from "@watch/shared/design/colours";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { typeScale } from "../theme/scales";
import { useColours } from "../theme/theme";

export type TextVariant = keyof typeof typeScale;

export const toneColours = {
  strong: "textStrong",
  body: "textBody",
  muted: "textMuted",
  blue: "blueText",
  green: "greenText",
  danger: "dangerText",
  pinned: "pinnedText",
  onFill: "onFill",
  onBand: "bandText",
  onWarning: "warningText",
} as const satisfies Record<string, ColourName>;

export type Tone = keyof typeof toneColours;

const headings = new Set<TextVariant>(["display", "title", "heading", "subheading"]);
const strongByDefault = new Set<TextVariant>([...headings, "digits", "large", "action"]);
const weights = { regular: "400", medium: "500", semibold: "600", bold: "700" } as const;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  weight?: keyof typeof weights;
  centred?: boolean;
};

/** `display`, `title`, `heading` and `subheading` are headings to a screen reader. */
export function Text({ variant = "body", tone, weight, centred, style, ...rest }: TextProps): ReactNode {
  const colour = useColours()[toneColours[tone ?? (strongByDefault.has(variant) ? "strong" : "body")]];
  return (
    <NativeText
      role={headings.has(variant) ? "heading" : undefined}
      style={[
        typeScale[variant],
        // Without these bounds, a browser lets one long word push out of its box.
        { color: colour, flexShrink: 1, minWidth: 0, maxWidth: "100%" },
        weight && { fontWeight: weights[weight] },
        centred && { textAlign: "center" },
        style,
      ]}
      {...rest}
    />
  );
}
