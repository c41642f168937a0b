import { sizes } from "@watch/shared/rules/limits";
import { alertChange } from "@watch/shared/contracts/alerts";
import type { ReactNode } from "react";
import { Button } from "../../../ui/Button";
import { useConfirm } from "../../../ui/confirm";
import { FormTextField } from "../../../ui/Form";
import { Sheet } from "../../../ui/Sheet";
import { useContractForm } from "../../../ui/use-form";

type NoteSheetProps = { note: string; onSave: (note: string) => void; onClose: () => void };

export function NoteSheet({ note, onSave, onClose }: NoteSheetProps): ReactNode {
  const confirm = useConfirm();
  const form = useContractForm({
    schema: alertChange,
    defaults: { note },
    onSubmit: (change) => {
      onSave(change.note ?? "");
      onClose();
    },
  });
  const { isDirty } = form.formState;

  async function leave(): Promise<void> {
    const question = {
      title: "Leave without sending the note?",
      message: "What you have written will be lost.",
      confirmLabel: "Discard",
      cancelLabel: "Keep writing",
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      large
      onClose={() => void leave()}
      subtitle="Everyone who was alerted can read it."
      title="Your note"
    >
      <FormTextField autoFocus form={form} label="Note" maxLength={sizes.alertNote} multiline name="note" />
      <Button label="Send note" onPress={form.submit} size="large" />
    </Sheet>
  );
}
