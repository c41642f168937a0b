import { useCorrectInvitation } from "@watch/client-core/features/invitations/queries";
import { emailAddress } from "@watch/shared/contracts/fields";
import type { Invitation } from "@watch/shared/contracts/invitations";
import Printer from "lucide-react-native/icons/printer";
import type { ReactNode } from "react";
import { z } from "zod";
import { FormTextField } from "@/ui/Form";
import { emailField } from "@/ui/field-kinds";
import { FormSheet } from "@/ui/FormSheet";
import { toast, toastError } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import { invitationWords } from "./words";
import { t } from "@watch/shared/i18n/translate";

/** Corrects the e-mail address of an invitation that has been made. */
export function EmailSheet({
  invitation,
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}): ReactNode {
  const { id, groupId, byMail, name, address } = invitation;
  const correction = useCorrectInvitation();

  async function correct(email: string | null): Promise<void> {
    await correction.mutateAsync({ params: { id: groupId, inviteId: id }, body: { email } });
    toast(email ? t("The address is changed") : t("The invitation is ready to print"));
    onClose();
  }

  const form = useContractForm({
    schema: z.object({
      email: emailAddress.refine(
        (email) => email !== invitation.email,
        t("That is the same address as before."),
      ),
    }),
    defaults: { email: invitation.email ?? "" },
    onSubmit: ({ email }) => correct(email),
  });
  const onPaper = {
    label: t("Invite on paper instead"),
    icon: Printer,
    onPress: () => void correct(null).catch(toastError),
  };
  return (
    <FormSheet
      form={form}
      submitLabel={t("Send to this address")}
      actions={byMail && (name ?? address) ? [onPaper] : []}
      onClose={onClose}
      title={invitationWords(invitation).title}
    >
      <FormTextField
        {...emailField}
        form={form}
        hint={t("The old link stops working. The change is remembered when you use your list again.")}
        label={t("E-mail address")}
        name="email"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
