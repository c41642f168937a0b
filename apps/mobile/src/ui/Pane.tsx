import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { barHeight, paneWidth, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Text } from "./Text";

export function PaneTitle({ title }: { title: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[useStyles().bar, { paddingTop: top, minHeight: top + barHeight }]}>
      <Text numberOfLines={2} variant="subheading">
        {title}
      </Text>
    </View>
  );
}

type SidePaneProps = { title: string; kind: "menu" | "list"; children: ReactNode };

/** Stands between the rail and the open screen, in a wide window. */
export function SidePane({ title, kind, children }: SidePaneProps): ReactNode {
  return (
    <View aria-label={title} role="navigation" style={[useStyles().pane, { width: paneWidth[kind] }]}>
      <PaneTitle title={title} />
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pane: {
    backgroundColor: colours.card,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
  bar: {
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
}));
