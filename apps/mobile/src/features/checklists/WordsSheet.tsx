import type { ReactNode } from "react";
import { z } from "zod";
import { FormTextField, SubmitButton } from "../../ui/Form";
import { Sheet } from "../../ui/Sheet";
import { Stack } from "../../ui/Stack";
import { useContractForm } from "../../ui/use-form";

type WordsSheetProps = {
  title: string;
  label: string;
  submitLabel?: string;
  rule: z.ZodString;
  initial?: string;
  onSave: (words: string) => Promise<void>;
  onClose: () => void;
};

/** Asks for one line: a checklist's title or an item's text. */
export function WordsSheet({
  title,
  label,
  submitLabel = "Save",
  rule,
  initial = "",
  onSave,
  onClose,
}: WordsSheetProps): ReactNode {
  const form = useContractForm({
    schema: z.object({ words: rule }),
    defaults: { words: initial },
    onSubmit: ({ words }) => onSave(words).then(onClose),
  });
  return (
    <Sheet onClose={onClose} title={title}>
      <Stack>
        <FormTextField autoFocus form={form} label={label} name="words" onSubmitEditing={form.submit} />
        <SubmitButton form={form} label={submitLabel} />
      </Stack>
    </Sheet>
  );
}
