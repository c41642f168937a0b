import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, target } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { CountBadge } from "./Badge";
import { type Glyph, Icon } from "./Icon";
import { Text, type Tone } from "./Text";
import { Touchable } from "./Touchable";
import { useCramped } from "./use-cramped";

export type RowContentProps = {
  title: string;
  /** Beside the title: the marks of the person whom it names. */
  marks?: ReactNode;
  subtitle?: string;
  /** Cuts the subtitle short, for a preview. */
  subtitleLines?: number;
  icon?: Glyph;
  /** In place of the icon: an avatar, say. */
  leading?: ReactNode;
  /** Small words at the right of the title: a time, say. */
  detail?: string;
  /** Above zero, the title turns bold and a badge shows the count. */
  unread?: number;
  tone?: Tone;
  /** Under the subtitle: chips, say. */
  children?: ReactNode;
};

export function RowContent(props: RowContentProps): ReactNode {
  const { title, marks, subtitle, subtitleLines, icon, leading, detail, unread = 0, tone, children } = props;
  const cramped = useCramped();
  const words = (
    <Text tone={tone ?? "strong"} weight={unread > 0 ? "bold" : leading ? "medium" : undefined}>
      {title}
    </Text>
  );
  const titleText = marks ? (
    <View style={rowStyles.marked}>
      {words}
      {marks}
    </View>
  ) : (
    words
  );
  return (
    <>
      {cramped ? null : leading ? (
        <View style={Boolean(children) && rowStyles.besideTitle}>{leading}</View>
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <View style={rowStyles.words}>
        {detail ? (
          <View style={[rowStyles.titleLine, cramped && rowStyles.wrapping]}>
            {titleText}
            <Text style={!cramped && rowStyles.detail} tone="muted" variant="caption">
              {detail}
            </Text>
          </View>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text numberOfLines={subtitleLines} tone="muted" variant="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {unread > 0 && <CountBadge count={unread} />}
    </>
  );
}

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  chevron?: boolean;
  /** What it leads to is open beside the list. */
  current?: boolean;
  /** For the emergency flow. */
  large?: boolean;
  /** At the right, inside the row's own target: a chip, say. */
  trailing?: ReactNode;
  /** At the right, as a target of its own: a button. */
  action?: ReactNode;
};

export function ListRow({
  onPress,
  chevron,
  current,
  large,
  trailing,
  action,
  ...content
}: ListRowProps): ReactNode {
  const cramped = useCramped();
  const { selected } = useColours();
  const inside = (
    <>
      <RowContent {...content} />
      {trailing}
      {chevron && !cramped && <Icon glyph={ChevronRight} size={18} tone="muted" />}
    </>
  );
  const style = [rowStyles.row, large && rowStyles.large, Boolean(action) && rowStyles.beforeAction];
  const row = onPress ? (
    <Touchable
      aria-current={current ? "page" : undefined}
      feedback="fill"
      onPress={onPress}
      role="button"
      style={[style, current && { backgroundColor: selected }]}
    >
      {inside}
    </Touchable>
  ) : (
    <View style={style}>{inside}</View>
  );

  if (!action) return row;
  return (
    <View style={rowStyles.withAction}>
      {row}
      {action}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: target.normal + 4,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
  },
  large: { minHeight: target.emergency },
  besideTitle: { alignSelf: "flex-start", marginTop: 2 },
  words: { flex: 1, gap: 2 },
  marked: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "center",
    columnGap: space.sm,
    rowGap: 2,
  },
  wrapping: { flexWrap: "wrap", rowGap: 0 },
  titleLine: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between", gap: space.sm },
  detail: { flexShrink: 0, maxWidth: "45%" },
  withAction: { flexDirection: "row", alignItems: "center", paddingRight: space.sm },
  beforeAction: { flex: 1, paddingRight: space.sm },
});
