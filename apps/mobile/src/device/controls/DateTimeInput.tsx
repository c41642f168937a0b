import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { Scheme } from "@watch/shared/design/colours";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, Text, type TextStyle, View, type ViewStyle } from "react-native";

export type DateTimeInputProps = {
  label: string;
  value: Date;
  onChange: (value: Date) => void;
  mode: "date" | "datetime";
  scheme: Scheme;
  boxStyle: ViewStyle;
  textStyle: TextStyle;
};

const androidParts = { date: ["date"], datetime: ["date", "time"] } as const;

function partWords(part: "date" | "time", value: Date): string {
  return part === "date" ? formatDate(value, "Wed 6 Jan 2027") : formatDate(value, "14:30");
}

/** The dialog counts the hours as its field shows them. */
function has24HourClock(): boolean {
  return partWords("time", new Date(2027, 0, 6, 14, 30)).includes("14");
}

/** The system's own picker: inline on iOS, and one dialog each for the day and the time on Android. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { label, value, onChange, mode, scheme, boxStyle, textStyle } = props;
  const onValueChange = (_event: unknown, chosen: Date): void => onChange(chosen);

  if (Platform.OS === "ios") {
    return (
      <View style={[boxStyle, styles.inline]}>
        <DateTimePicker
          accessibilityLabel={label}
          display="compact"
          mode={mode}
          onValueChange={onValueChange}
          themeVariant={scheme}
          value={value}
        />
      </View>
    );
  }

  return (
    <View style={styles.parts}>
      {androidParts[mode].map((part) => (
        <Pressable
          aria-label={
            part === "date"
              ? t("{label}, date: {date}", { label, date: partWords(part, value) })
              : t("{label}, time: {time}", { label, time: partWords(part, value) })
          }
          key={part}
          onPress={() =>
            DateTimePickerAndroid.open({ mode: part, value, is24Hour: has24HourClock(), onValueChange })
          }
          role="button"
          style={({ pressed }) => [boxStyle, styles.part, pressed && styles.pressed]}
        >
          <Text style={textStyle}>{partWords(part, value)}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: "flex-start", justifyContent: "center" },
  parts: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  part: { flexGrow: 1, justifyContent: "center" },
  pressed: { opacity: 0.7 },
});
