import { useSession } from "@watch/client-core/platform/session/hooks";
import { joinCode } from "@watch/shared/contracts/groups";
import { invitationApi } from "@watch/shared/contracts/invitations";
import {
  DEVICE_CODE_LENGTH,
  JOIN_CODE_LENGTH,
  joinCodeFault,
  PAPER_CODE_LENGTH,
} from "@watch/shared/contracts/join-code";
import { sessionApi } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useEffect } from "react";
import { z } from "zod";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { setPendingInvitation } from "@/navigation/pending-invitation";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { useContractForm } from "@/ui/use-form";

const schema = z.object({
  code: joinCode.superRefine((code, context) => {
    const fault = joinCodeFault(code, [PAPER_CODE_LENGTH, DEVICE_CODE_LENGTH, JOIN_CODE_LENGTH]);
    if (fault) context.addIssue(fault);
  }),
});

/** One field takes an invitation's code or another device's, so that nobody has to know which kind they hold. */
export function TypedCodeStep({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const form = useContractForm({
    schema,
    defaults: { code: "" },
    async onSubmit(body) {
      if (body.code.length === DEVICE_CODE_LENGTH) {
        return session.signInWith((api) => api(sessionApi.device, { body }));
      }
      // Checked here, so that a slip can be corrected without typing it all again.
      await session.openApi(invitationApi.welcome, { body });
      setPendingInvitation(body.code);
      onClose();
    },
  });
  useEffect(() => captureBackPress(onClose), [onClose]);

  return (
    <>
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        form={form}
        hint={t(
          "It is on your paper invitation. If you are signed in somewhere else, get one there, in Settings.",
        )}
        label={t("Your code")}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={form.noResponse ? t("Try again") : t("Continue")} />
      <Link centred label={t("Back")} onPress={onClose} />
    </>
  );
}
