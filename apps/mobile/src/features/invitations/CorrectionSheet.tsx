import { emailAddress } from "@watch/shared/contracts/fields";
import type { SkippedRow } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import Printer from "lucide-react-native/icons/printer";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { z } from "zod";
import { FormTextField } from "@/ui/Form";
import { emailField } from "@/ui/field-kinds";
import { FormSheet } from "@/ui/FormSheet";
import { useContractForm } from "@/ui/use-form";
import { isAddressable } from "./list-choices";
import { personWords } from "./words";

type Props = {
  row: SkippedRow;
  corrected: string | null | undefined;
  /** An address, null for paper, or undefined to leave the person out. */
  onChoose: (email: string | null | undefined) => void;
  onClose: () => void;
};

const schema = z.object({ email: emailAddress });

export function CorrectionSheet({ row, corrected, onChoose, onClose }: Props): ReactNode {
  const form = useContractForm({
    schema,
    defaults: { email: corrected ?? row.email ?? "" },
    onSubmit: ({ email }) => onChoose(email),
  });
  const onPaper = { label: t("Invite on paper instead"), icon: Printer, onPress: () => onChoose(null) };
  const leaveOut = { label: t("Leave out"), icon: UserMinus, onPress: () => onChoose(undefined) };
  return (
    <FormSheet
      form={form}
      submitLabel={t("Use this address")}
      actions={isAddressable(row) ? [onPaper, leaveOut] : [leaveOut]}
      onClose={onClose}
      subtitle={t("Row {row}", { row: row.row })}
      title={personWords(row).title}
    >
      <FormTextField
        {...emailField}
        form={form}
        label={t("E-mail address")}
        name="email"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
