import type { ColourName } from "@watch/shared/design/colours";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "@/theme/scales";
import { useColours } from "@/theme/theme";
import { type Glyph, Icon } from "./Icon";
import { Text, type Tone } from "./Text";

/** Hidden at zero. `noun` tells a screen reader what is counted. */
export function CountBadge({
  count,
  noun = "unread",
}: {
  count: number;
  noun?: "unread" | "waiting";
}): ReactNode {
  const { blueFill } = useColours();
  if (count <= 0) return null;
  return (
    <View
      aria-label={
        noun === "waiting"
          ? t("{count, plural, one {# waiting} other {# waiting}}", { count })
          : t("{count, plural, one {# unread} other {# unread}}", { count })
      }
      role="img"
      style={[styles.count, { backgroundColor: blueFill }]}
    >
      <Text tone="onFill" variant="caption" weight="bold">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const chipLooks = {
  muted: { fill: "tile", tone: "muted" },
  blue: { fill: "tile", tone: "blue" },
  green: { fill: "tile", tone: "green" },
  danger: { fill: "dangerFill", tone: "danger" },
  pinned: { fill: "pinnedFill", tone: "pinned" },
  warning: { fill: "warningFill", tone: "onWarning" },
  emergency: { fill: "emergencyFill", tone: "onFill" },
} satisfies Record<string, { fill: ColourName; tone: Tone }>;

export type ChipKind = keyof typeof chipLooks;

/** A role or a status in a word or two. */
export function Chip({
  label,
  kind = "muted",
  icon,
}: {
  label: string;
  kind?: ChipKind;
  icon?: Glyph;
}): ReactNode {
  const { fill, tone } = chipLooks[kind];
  return (
    <View style={styles.hug}>
      <View style={[styles.chip, { backgroundColor: useColours()[fill] }]}>
        {icon && <Icon glyph={icon} size={12} tone={tone} />}
        <Text tone={tone} variant="caption" weight="semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}

export function NewChip(): ReactNode {
  return <Chip kind="blue" label={t("New")} />;
}

const styles = StyleSheet.create({
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  hug: { flexDirection: "row", maxWidth: "100%" },
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
});
