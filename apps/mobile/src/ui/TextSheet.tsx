import type { ReactNode } from "react";
import { z } from "zod";
import { useConfirm } from "./confirm";
import { discardQuestion, FormTextField, SubmitButton } from "./Form";
import { Sheet } from "./Sheet";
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
  const confirm = useConfirm();
  const form = useContractForm({
    schema: z.object({ text: schema }),
    defaults: { text: initial },
    async onSubmit({ text }) {
      await onSave(text);
      onClose();
    },
  });
  const { isDirty } = form.formState;

  async function close(): Promise<void> {
    if (!isDirty || (await confirm(discardQuestion))) onClose();
  }

  return (
    <Sheet onClose={() => void close()} {...sheet}>
      <FormTextField
        form={form}
        name="text"
        onSubmitEditing={field.multiline ? undefined : form.submit}
        {...field}
      />
      <SubmitButton form={form} label={submitLabel} large={sheet.large} />
    </Sheet>
  );
}
