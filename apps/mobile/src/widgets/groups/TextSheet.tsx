import type { ReactNode } from "react";
import { z } from "zod";
import { useConfirm } from "../../ui/confirm";
import { discardQuestion, FormTextField, SubmitButton } from "../../ui/Form";
import { Sheet } from "../../ui/Sheet";
import type { TextFieldProps } from "../../ui/TextField";
import { useContractForm } from "../../ui/use-form";

type TextSheetProps = {
  title: string;
  subtitle?: string;
  field: Pick<TextFieldProps, "label" | "hint" | "placeholder" | "multiline">;
  schema: z.ZodString;
  initial: string;
  submitLabel: string;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
};

/** Edits one text. It closes once that is saved, and asks before dropping what was typed. */
export function TextSheet(props: TextSheetProps): ReactNode {
  const { title, subtitle, field, schema, initial, submitLabel, onSave, onClose, children } = props;
  const confirm = useConfirm();
  const form = useContractForm({
    schema: z.object({ text: schema }),
    defaults: { text: initial },
    onSubmit: ({ text }) => onSave(text).then(onClose),
  });
  const { isDirty } = form.formState;

  async function close(): Promise<void> {
    if (!isDirty || (await confirm(discardQuestion))) onClose();
  }

  return (
    <Sheet onClose={() => void close()} subtitle={subtitle} title={title}>
      <FormTextField
        form={form}
        name="text"
        onSubmitEditing={field.multiline ? undefined : form.submit}
        {...field}
      />
      <SubmitButton form={form} label={submitLabel} />
      {children}
    </Sheet>
  );
}
