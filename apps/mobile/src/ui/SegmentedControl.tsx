import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { CountBadge } from "./Badge";
import type { Choice } from "./ChoiceChips";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useCramped } from "./use-cramped";

type SegmentedControlProps<Value extends string> = {
  /** Spoken, not shown. */
  label: string;
  /** `noun` tells a screen reader what is counted, if not what is unread. */
  segments: readonly (Choice<Value> & { count?: number; noun?: "waiting" })[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shares a `Row` with its neighbours. */
  grow?: boolean;
};

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, segments, value, onChange, grow } = props;
  const styles = useStyles();
  // Left to wrap by themselves, segments would change rows as their badges come and go.
  const inPairs = useCramped() && segments.length > 3;
  return (
    <View aria-label={label} role="tablist" style={[styles.track, grow && styles.grow]}>
      {segments.map((segment) => {
        const active = segment.value === value;
        const tone = active ? "onFill" : "body";
        return (
          <Touchable
            aria-selected={active}
            key={segment.value}
            onPress={() => onChange(segment.value)}
            role="tab"
            style={[styles.segment, inPairs && styles.half, active && styles.active]}
          >
            {segment.icon && <Icon glyph={segment.icon} size={14} tone={tone} />}
            <Text tone={tone} variant="label">
              {segment.label}
            </Text>
            {!active && <CountBadge count={segment.count ?? 0} noun={segment.noun} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: radius.button,
    backgroundColor: colours.tile,
  },
  segment: {
    flexGrow: 1,
    // A little under the usual target, so that three fit side by side in a zoomed browser.
    minWidth: 44,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  half: { flexBasis: "50%" },
  grow: { flexGrow: 1 },
  active: { backgroundColor: colours.blueFill },
}));
