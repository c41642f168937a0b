import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { columnWidth, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";

type StackProps = ViewProps & {
  gap?: keyof typeof space | "none";
  /** Take the room that is left. */
  grow?: boolean;
  /** Keep the side margin of a list. */
  padded?: boolean;
  centred?: boolean;
};

/** Children one under another. */
export function Stack({ gap = "md", grow, padded, centred, style, ...rest }: StackProps): ReactNode {
  return (
    <View
      style={[
        gap !== "none" && gaps[gap],
        grow && styles.grow,
        padded && styles.padded,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

/** Children side by side. With `wrap` they move to a new line when large text leaves no room. */
export function Row({ gap = "sm", wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** The centred column that content keeps to in a wide window. */
export function Column({ wide, style, ...rest }: ViewProps & { wide?: boolean }): ReactNode {
  return <View style={[styles.column, wide && styles.wide, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={useDividerStyles().divider} />;
}

const useDividerStyles = themedStyles(({ line }) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: line },
}));

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
) as Record<keyof typeof space, ViewStyle>;

const styles = StyleSheet.create({
  grow: { flex: 1 },
  padded: { paddingHorizontal: space.lg },
  centred: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  column: { width: "100%", maxWidth: columnWidth.normal, alignSelf: "center" },
  wide: { maxWidth: columnWidth.wide },
});
