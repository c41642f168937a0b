import Square from "lucide-react-native/icons/square";
import SquareCheckBig from "lucide-react-native/icons/square-check-big";
import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useColours } from "@/theme/theme";
import { Icon } from "./Icon";
import { RowContent, type RowContentProps, rowStyles } from "./ListRow";
import { inertProps, Touchable } from "./Touchable";

type ToggleRowProps = RowContentProps & {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

/** `large` is for the emergency flow. */
export function CheckRow(props: ToggleRowProps & { large?: boolean }): ReactNode {
  const { checked, onChange, disabled, large, ...content } = props;
  return (
    <Touchable
      aria-checked={checked}
      disabled={disabled}
      feedback="fill"
      onPress={() => onChange(!checked)}
      role="checkbox"
      style={[rowStyles.row, large && rowStyles.large]}
    >
      <Icon
        glyph={checked ? SquareCheckBig : Square}
        size={large ? 28 : 24}
        tone={checked ? "blue" : "muted"}
      />
      <RowContent {...content} />
    </Touchable>
  );
}

/** The whole row is the target; the platform's switch only shows the state. */
export function SwitchRow({ checked, onChange, disabled, ...content }: ToggleRowProps): ReactNode {
  const colours = useColours();
  const webThumb = { activeThumbColor: colours.onFill };
  return (
    <Touchable
      aria-checked={checked}
      disabled={disabled}
      feedback="fill"
      onPress={() => onChange(!checked)}
      role="switch"
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View {...inertProps(true)}>
        <Switch
          disabled={disabled}
          thumbColor={colours.onFill}
          trackColor={{ false: colours.fieldEdge, true: colours.blueFill }}
          value={checked}
          {...webThumb}
        />
      </View>
    </Touchable>
  );
}
