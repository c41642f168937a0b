import type { ColourName } from "@watch/shared/design/colours";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { radius, space, target } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "./Icon";
import { Text, type Tone, toneColours } from "./Text";
import { Touchable } from "./Touchable";
import { useCramped } from "./use-cramped";

type Look = { fill?: ColourName; edge?: ColourName; tone: Tone };

const looks = {
  blue: { fill: "blueFill", tone: "onFill" },
  grey: { fill: "tile", tone: "strong" },
  outline: { edge: "fieldEdge", tone: "strong" },
  /** For Remove, Archive and Delete. */
  danger: { edge: "dangerText", tone: "danger" },
  green: { fill: "greenFill", tone: "onFill" },
  /** For an emergency and nothing else. */
  emergency: { fill: "emergencyFill", tone: "onFill" },
} satisfies Record<string, Look>;

const disabledLook: Look = { fill: "tile", tone: "muted" };

export type ButtonKind = keyof typeof looks;

type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  /** `large` is for the emergency flow. `small` hugs its label, inside a row. */
  size?: "small" | "normal" | "large";
  icon?: Glyph;
  /** Shows a spinner and ignores further presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a `Row` with its neighbours. */
  grow?: boolean;
  /** For a screen reader, when the label alone is ambiguous. It should contain the label. */
  spokenLabel?: string;
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = "blue", size = "normal", icon, busy, disabled, grow, spokenLabel } = props;
  const colours = useColours();
  const cramped = useCramped();
  const showsIcon = !cramped || kind === "emergency";
  const { fill, edge, tone }: Look = disabled ? disabledLook : looks[kind];

  return (
    <Touchable
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      disabled={disabled}
      onPress={busy ? () => {} : onPress}
      role="button"
      style={[
        styles.button,
        styles[size],
        cramped && styles.tight,
        grow && styles.grow,
        fill && { backgroundColor: colours[fill] },
        edge && { borderColor: colours[edge] },
      ]}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={colours[toneColours[tone]]} />
        </View>
      ) : (
        icon && showsIcon && <Icon glyph={icon} size={size === "large" ? 24 : 20} tone={tone} />
      )}
      <Text centred tone={tone} variant={size === "large" ? "large" : "action"}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  label: string;
  icon: Glyph;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
  large?: boolean;
  repeatable?: boolean;
};

/** The label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  onPress,
  tone = "blue",
  disabled,
  large,
  repeatable,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      feedback="fill"
      onPress={onPress}
      repeatable={repeatable}
      role="button"
      style={[styles.icon, large && styles.largeIcon]}
    >
      <Icon glyph={icon} size={24} tone={disabled ? "muted" : tone} />
    </Touchable>
  );
}

type LinkProps = {
  label: string;
  onPress: () => void;
  tone?: "blue" | "muted" | "danger";
  centred?: boolean;
};

/** A secondary action: text with no border. */
export function Link({ label, onPress, tone = "blue", centred }: LinkProps): ReactNode {
  return (
    <View style={[styles.linkLine, centred && styles.centredLine]}>
      <Touchable onPress={onPress} role="button" style={[styles.link, centred && styles.centredLink]}>
        <Text centred={centred} tone={tone} weight="medium">
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: "transparent",
  },
  small: { paddingVertical: space.sm, paddingHorizontal: space.md },
  normal: { paddingVertical: space.md, paddingHorizontal: space.lg },
  large: { minHeight: target.emergency, paddingVertical: space.md, paddingHorizontal: space.lg },
  tight: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  icon: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  largeIcon: { minHeight: target.emergency, minWidth: target.emergency },
  linkLine: { flexDirection: "row", maxWidth: "100%" },
  centredLine: { justifyContent: "center" },
  link: { flexShrink: 1, justifyContent: "center" },
  centredLink: { paddingHorizontal: space.md },
});
