import type { ReactNode } from "react";
import { z } from "zod";
import { FormTextField } from "./Form";
import { FormSheet } from "./FormSheet";
import type { TextFieldProps } from "./TextField";
import { useContractForm } from "./use-form";

type TextSheetProps = {
  title: string;
  subtitle?: string;
  field: Pick<TextFieldProps, "label" | "hint" | "placeholder" | "multiline" | "autoFocus" | "maxLength">;
  schema: z.ZodString;
  initial?: string;
  submitLabel: string;
  onSave: (text: string) => unknown;
  onClose: () => void;
  /** For the emergency flow. */
  large?: boolean;
};

/** Edits one text. It closes once that is saved, and asks before dropping what was typed. */
export function TextSheet(props: TextSheetProps): ReactNode {
  const { field, schema, initial = "", submitLabel, onSave, onClose, ...sheet } = props;
  const form = useContractForm({
    schema: z.object({ text: schema }),
    defaults: { text: initial },
    async onSubmit({ text }) {
      await onSave(text);
      onClose();
    },
  });

  return (
    <FormSheet form={form} onClose={onClose} submitLabel={submitLabel} {...sheet}>
      <FormTextField
        form={form}
        name="text"
        onSubmitEditing={field.multiline ? undefined : form.submit}
        {...field}
      />
    </FormSheet>
  );
}
