import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Divider, Row, Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useCramped } from "./use-cramped";

type CardProps = {
  children: ReactNode;
  kind?: "plain" | "danger" | "pinned" | "selected";
  /** Makes the whole card one button, so it should then hold no other. */
  onPress?: () => void;
};

export function Card({ children, kind = "plain", onPress }: CardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.box, styles.padded, useCramped() && styles.tight, styles[kind]];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} role="button" style={style}>
      {children}
    </Touchable>
  );
}

/** Rows in a card with lines between them, under an optional label in capitals. */
export function RowCard({
  label,
  kind = "plain",
  children,
}: Omit<CardProps, "onPress"> & { label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {label ? (
        <Text role="heading" style={styles.label} tone="muted" variant="capitals">
          {label}
        </Text>
      ) : null}
      <View style={[styles.box, styles[kind]]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Stack>
  );
}

type SectionHeaderProps = { title: string; count?: number; action?: ReactNode };

/** Starts a section of a list that runs from edge to edge. */
export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactNode {
  return (
    <Row style={useStyles().section}>
      <Row grow>
        <Text role="heading" variant="message" weight="semibold">
          {title}
        </Text>
        {count !== undefined && (
          <Text tone="muted" variant="secondary">
            {count}
          </Text>
        )}
      </Row>
      {action}
    </Row>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { borderRadius: radius.card, borderWidth: 1, overflow: "hidden" },
  padded: { gap: space.sm, padding: space.lg },
  tight: { padding: space.md },
  plain: { backgroundColor: colours.card, borderColor: colours.line },
  danger: { backgroundColor: colours.dangerFill, borderColor: colours.dangerLine },
  pinned: { backgroundColor: colours.pinnedFill, borderColor: colours.line },
  selected: { backgroundColor: colours.selected, borderColor: colours.blueText },
  label: { marginLeft: space.xs },
  section: {
    minHeight: space.huge,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.line,
  },
}));
