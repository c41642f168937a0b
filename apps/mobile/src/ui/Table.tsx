import ArrowDown from "lucide-react-native/icons/arrow-down";
import Square from "lucide-react-native/icons/square";
import SquareCheckBig from "lucide-react-native/icons/square-check-big";
import SquareMinus from "lucide-react-native/icons/square-minus";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, target } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type TableColumn<Item> = {
  heading: string;
  /** Its part of the width. */
  share: number;
  cell: (item: Item) => ReactNode;
  sort?: { active: boolean; onPress: () => void };
};

type Tick = { label: string; checked: boolean | "mixed"; onPress: () => void };

function TickBox({ label, checked, onPress }: Tick): ReactNode {
  const glyph = checked === "mixed" ? SquareMinus : checked ? SquareCheckBig : Square;
  return (
    <Touchable
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      role="checkbox"
      style={useStyles().tick}
    >
      <Icon glyph={glyph} size={20} tone={checked ? "blue" : "muted"} />
    </Touchable>
  );
}

type LineProps<Item> = { columns: TableColumn<Item>[]; tick?: Tick };

export function TableHead<Item>({ columns, tick }: LineProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.head]}>
      {tick && <TickBox {...tick} />}
      <View style={[styles.cells, !tick && styles.indented]}>
        {columns.map(({ heading, share, sort }) => {
          const words = (
            <Text tone={sort?.active ? "strong" : "muted"} variant="capitals">
              {heading}
            </Text>
          );
          return (
            <View key={heading} style={{ flex: share }}>
              {sort ? (
                <Touchable
                  aria-label={
                    sort.active ? t("Sorted by {heading}", { heading }) : t("Sort by {heading}", { heading })
                  }
                  onPress={sort.onPress}
                  role="button"
                  style={styles.sort}
                >
                  {words}
                  {sort.active && <Icon glyph={ArrowDown} size={14} tone="strong" />}
                </Touchable>
              ) : (
                words
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function TableRow<Item>(props: LineProps<Item> & { item: Item; onPress: () => void }): ReactNode {
  const { columns, tick, item, onPress } = props;
  const styles = useStyles();
  return (
    <View style={[styles.line, tick?.checked && styles.ticked]}>
      {tick && <TickBox {...tick} />}
      <Touchable
        feedback="fill"
        onPress={onPress}
        role="button"
        style={[styles.cells, styles.padded, !tick && styles.indented]}
      >
        {columns.map(({ heading, share, cell }) => (
          <View key={heading} style={{ flex: share }}>
            {cell(item)}
          </View>
        ))}
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: "row", borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colours.line },
  head: { borderTopWidth: StyleSheet.hairlineWidth, backgroundColor: colours.card },
  ticked: { backgroundColor: colours.selected },
  tick: { width: target.normal, alignItems: "center", justifyContent: "center" },
  cells: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.sm, paddingRight: space.lg },
  padded: { paddingVertical: space.xs },
  indented: { paddingLeft: space.lg },
  sort: { flexDirection: "row", alignItems: "center", gap: space.xs },
}));
