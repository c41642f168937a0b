import type { ReactNode } from "react";
import { formatNumber } from "@watch/shared/i18n/formats";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { radius, space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THREE_ACROSS_WIDTH = 320;

type TileProps = { label: string; icon: Glyph; onPress: () => void };

export function Tile({ label, icon, onPress }: TileProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < THREE_ACROSS_WIDTH;
  return (
    <Touchable
      onPress={onPress}
      role="button"
      style={[
        styles.tile,
        cramped && [styles.twoAcross, { flexBasis: 130 * fontScale }],
        { backgroundColor: useColours().tile },
      ]}
    >
      <Icon glyph={icon} size={22} tone="strong" />
      <Text tone="strong" variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

type CountTileProps = {
  count: number;
  label: string;
  onPress: () => void;
  /** Highlights a count that needs action. */ pressing?: boolean;
};

export function CountTile({ count, label, onPress, pressing }: CountTileProps): ReactNode {
  const { tile, pinnedFill } = useColours();
  return (
    <Touchable
      aria-label={`${count} ${label}`}
      onPress={onPress}
      role="button"
      style={[styles.tile, styles.count, { backgroundColor: pressing ? pinnedFill : tile }]}
    >
      <Text role="none" tone={pressing ? "pinned" : "strong"} variant="title">
        {formatNumber(count)}
      </Text>
      <Text variant="secondary">{label}</Text>
    </Touchable>
  );
}

/** Tiles side by side, wrapping on a narrow phone or with large text. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    gap: 6,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    alignItems: "center",
    borderRadius: radius.card,
  },
  twoAcross: { flexDirection: "row", gap: space.sm },
  count: { minWidth: "30%", gap: 0 },
});
