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

type TouchableProps = Omit<PressableProps, "style" | "role" | "onPress"> & {
  role: "button" | "link" | "checkbox" | "radio" | "switch" | "tab";
  onPress: () => void;
  /** Press feedback: a background for rows, and dimming for controls that already have one. */
  feedback?: "fill" | "dim";
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: it has a role, is big enough and shows the press. */
export function Touchable({ feedback = "dim", style, onPress, ...rest }: TouchableProps): ReactNode {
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
      onPress={() => onPress()}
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
