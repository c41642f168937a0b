import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import type { ReactNode } from "react";
import { TextField } from "@/ui/TextField";

export function NoteField({ note, onChange }: { note: string; onChange: (note: string) => void }): ReactNode {
  return (
    <TextField
      hint={t("It goes in the e-mails and on the printed sheets.")}
      label={t("A sentence of your own (optional)")}
      maxLength={sizes.invitationNote}
      onChangeText={onChange}
      placeholder={t("For example: We chose this app at the annual meeting.")}
      value={note}
    />
  );
}
