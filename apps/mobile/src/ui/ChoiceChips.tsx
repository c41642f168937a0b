import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { radius, space } from "@/theme/scales";
import { themedStyles } from "@/theme/theme";
import { Field, type FieldWords } from "./Field";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Below this, each chip is as wide as its words need. */
const EQUAL_HALVES_WIDTH = 320;

export type Choice<Value extends string> = { value: Value; label: string; icon?: Glyph };

type ChoiceChipProps = {
  label: string;
  icon?: Glyph;
  selected: boolean;
  onPress: () => void;
  /** A `checkbox` is one of several that may be on together, as in a filter. */
  role?: "radio" | "checkbox";
};

export function ChoiceChip({
  label,
  icon,
  selected,
  onPress,
  role = "checkbox",
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const glyph = selected ? Check : icon;
  const tone = selected ? "blue" : "body";
  return (
    <Touchable
      aria-checked={selected}
      onPress={onPress}
      role={role}
      style={[styles.chip, selected && styles.selected]}
    >
      {glyph && <Icon glyph={glyph} size={16} tone={tone} />}
      <Text centred tone={tone} variant="message" weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}

type ChoiceChipsProps<Value extends string> = FieldWords & {
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Choose one. */
export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>): ReactNode {
  const { choices, value, onChange, ...words } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const half = [styles.half, width / fontScale >= EQUAL_HALVES_WIDTH && styles.equal];
  return (
    <Field {...words}>
      <View aria-label={words.label} role="radiogroup" style={styles.group}>
        {choices.map((choice) => (
          <View key={choice.value} style={choices.length === 3 ? styles.third : half}>
            <ChoiceChip
              icon={choice.icon}
              label={choice.label}
              onPress={() => onChange(choice.value)}
              role="radio"
              selected={choice.value === value}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  half: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
  equal: { flexBasis: "45%", minWidth: "auto" },
  third: { flexGrow: 1, minWidth: "30%", maxWidth: "100%" },
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colours.fieldEdge,
  },
  selected: { borderColor: colours.blueText, backgroundColor: colours.selected },
}));
