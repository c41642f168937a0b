import type { ReactNode } from "react";
import { DateTimeInput } from "@/device/controls/DateTimeInput";
import { useScheme } from "@/theme/theme";
import { Field, type FieldWords, useFieldStyles } from "./Field";

type DateTimeFieldProps = FieldWords & {
  /** ISO 8601, as the contracts have it. */
  value: string;
  onChange: (value: string) => void;
  mode?: "date" | "datetime";
};

export function DateTimeField({
  value,
  onChange,
  mode = "datetime",
  ...words
}: DateTimeFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...words}>
      <DateTimeInput
        boxStyle={styles.box}
        label={words.label}
        mode={mode}
        onChange={(date) => onChange(date.toISOString())}
        scheme={useScheme()}
        textStyle={styles.text}
        value={new Date(value)}
      />
    </Field>
  );
}
