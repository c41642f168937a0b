import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";

/** The label is spoken, not shown. */
export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-label={label}
      aria-valuemax={total}
      aria-valuemin={0}
      aria-valuenow={done}
      role="progressbar"
      style={styles.track}
    >
      <View style={[styles.done, { flex: done }]} />
      <View style={{ flex: total - done }} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: "row",
    height: space.sm,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colours.line,
  },
  done: { backgroundColor: colours.blueText },
}));
