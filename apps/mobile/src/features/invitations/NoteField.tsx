import { sizes } from "@watch/shared/limits";
import type { ReactNode } from "react";
import { TextField } from "@/ui/TextField";

export function NoteField({ note, onChange }: { note: string; onChange: (note: string) => void }): ReactNode {
  return (
    <TextField
      hint="It goes in the e-mails and on the printed sheets."
      label="A sentence of your own (optional)"
      maxLength={sizes.invitationNote}
      onChangeText={onChange}
      placeholder="For example: We chose this app at the annual meeting."
      value={note}
    />
  );
}
