import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { DateTimeInputProps } from "./DateTimeInput";

const inputs = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { label, value, onChange, mode, scheme, boxStyle, textStyle } = props;
  // A half-typed date has no value, so its text is kept here until it is complete or the field loses focus.
  const [typed, setTyped] = useState<string | null>(null);

  function onType(text: string): void {
    const date = parseISO(text);
    setTyped(isValid(date) ? null : text);
    if (isValid(date)) onChange(date);
  }

  return (
    <View style={[boxStyle, { paddingVertical: 0 }]}>
      <input
        aria-label={label}
        onBlur={() => setTyped(null)}
        onChange={(event) => onType(event.target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          border: 0,
          background: "none",
          color: String(textStyle.color),
          colorScheme: scheme,
          fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
          // The field cannot wrap, and a zoomed browser must not cut off the time.
          fontSize: `min(${textStyle.fontSize}px, 6vw)`,
        }}
        type={inputs[mode].type}
        value={typed ?? format(value, inputs[mode].pattern)}
      />
    </View>
  );
}
