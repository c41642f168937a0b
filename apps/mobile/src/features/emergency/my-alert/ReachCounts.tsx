import type { Alert } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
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
    [
      seen,
      t(
        "{seen, plural, one {person\nhas seen it} other {people\nhave seen it}}",
        { seen },
        "two short lines under the number",
      ),
    ],
    [
      delivered,
      t(
        "{delivered, plural, one {phone\nhas it} other {phones\nhave it}}",
        { delivered },
        "two short lines under the number",
      ),
    ],
    [
      members,
      t(
        "{members, plural, one {member\nin all} other {members\nin all}}",
        { members },
        "two short lines under the number",
      ),
    ],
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
