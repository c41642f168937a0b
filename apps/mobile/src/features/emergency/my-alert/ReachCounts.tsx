import type { Alert } from "@watch/shared/contracts/alerts";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/theme/scales";
import { Divider, Row } from "@/ui/Stack";
import { Text } from "@/ui/Text";

const NARROWEST_COUNT = 76;

/** Who has seen it comes first, since only that says that help may come. */
export function ReachCounts({ reach: { members, delivered, seen } }: Pick<Alert, "reach">): ReactNode {
  const { fontScale } = useWindowDimensions();
  const counts = [
    [seen, seen === 1 ? "person\nhas seen it" : "people\nhave seen it"],
    [delivered, delivered === 1 ? "phone\nhas it" : "phones\nhave it"],
    [members, members === 1 ? "member\nin all" : "members\nin all"],
  ] as const;

  return (
    <View style={styles.counts}>
      <Divider />
      <Row style={styles.row} wrap>
        {counts.map(([count, words]) => (
          <Text
            key={words}
            style={[styles.count, { minWidth: NARROWEST_COUNT * fontScale }]}
            variant="secondary"
          >
            <Text role="none" style={styles.figure} variant="display">
              {count}
            </Text>
            {"\n"}
            {words}
          </Text>
        ))}
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: space.md, marginVertical: space.xs },
  row: { alignItems: "flex-start", justifyContent: "space-between" },
  count: { flexGrow: 1, flexBasis: 0 },
  figure: { lineHeight: 36, fontVariant: ["tabular-nums"] },
});
