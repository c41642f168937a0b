import type { ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { target } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { oncePerTap } from "./double-tap";

type TouchableProps = Omit<PressableProps, "style" | "role" | "onPress"> & {
  role: "button" | "link" | "checkbox" | "radio" | "switch" | "tab";
  onPress: () => void;
  /** Press feedback: a background for rows, and dimming for controls that already have one. */
  feedback?: "fill" | "dim";
  /** Each of several quick taps counts, as when leafing through months. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: it has a role, is big enough, shows the press and acts once for a double tap. */
export function Touchable({
  feedback = "dim",
  style,
  onPress,
  repeatable,
  ...rest
}: TouchableProps): ReactNode {
  const { tile } = useColours();
  const pressedStyle = feedback === "fill" ? { backgroundColor: tile } : { opacity: 0.75 };

  // react-native-web handles the space bar on buttons only.
  const spaceBar = Platform.OS === "web" &&
    rest.role !== "button" &&
    !rest.disabled && {
      onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }): void => {
        if (event.nativeEvent.key !== " ") return;
        event.preventDefault();
        onPress();
      },
    };

  return (
    <Pressable
      onPress={repeatable ? () => onPress() : oncePerTap(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...spaceBar}
      {...rest}
    />
  );
}

/** Props that put a view out of reach of touch, the keyboard and screen readers. */
export function inertProps(hidden: boolean): object {
  return hidden ? { "aria-hidden": true, inert: true, pointerEvents: "none" } : {};
}

const styles = StyleSheet.create({ target: { minHeight: target.normal, minWidth: target.normal } });
