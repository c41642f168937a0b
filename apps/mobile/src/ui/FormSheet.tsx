import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { SubmitButton } from "./Form";
import { Sheet, type SheetProps } from "./Sheet";
import type { ContractForm } from "./use-form";

type FormSheetProps<Input extends FieldValues, Output> = Omit<SheetProps, "footer" | "unsaved"> & {
  form: ContractForm<Input, Output>;
  submitLabel: string;
};

/** A sheet for one form: the button stays in view, and closing with changes asks first. */
export function FormSheet<Input extends FieldValues, Output>(
  props: FormSheetProps<Input, Output>,
): ReactNode {
  const { form, submitLabel, ...sheet } = props;
  return (
    <Sheet
      footer={<SubmitButton form={form} label={submitLabel} large={sheet.large} />}
      unsaved={form.formState.isDirty && !form.busy}
      {...sheet}
    />
  );
}
