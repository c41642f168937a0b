import { useSession } from "@watch/client-core/platform/session/hooks";
import { tokenInSignInLink } from "@watch/shared/contracts/screens";
import { codeEntry, sessionApi } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import { type ReactNode, useEffect, useState } from "react";
import { z } from "zod";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { codeField } from "@/ui/field-kinds";
import { Row, Stack } from "@/ui/Stack";
import { toast, toastError } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import { WhereTheCodeIs } from "../WhereTheCodeIs";
import { awaitCode, type AwaitedCode } from "./awaited-code";

// An incomplete code must not use up one of the address's attempts. The mail's link may be pasted
// instead, since tapping it opens the browser and not an installed app.
const schema = z.object({
  code: z
    .string()
    .refine(
      (typed) =>
        tokenInSignInLink(typed) !== undefined || codeEntry.shape.code.safeParse(typed).data?.length === 6,
      { error: () => t("The code has six digits.") },
    ),
});

export function CodeStep({
  awaited,
  onResend,
}: {
  awaited: AwaitedCode;
  onResend: () => Promise<void>;
}): ReactNode {
  const session = useSession();
  const [resending, setResending] = useState(false);
  const form = useContractForm({
    schema,
    defaults: { code: "" },
    async onSubmit({ code }) {
      const token = tokenInSignInLink(code);
      if (token) await session.signInWith((api) => api(sessionApi.verify, { body: { token } }));
      else await session.signIn(awaited.email, code);
      awaitCode(null);
    },
  });

  useEffect(() => captureBackPress(() => awaitCode(null)), []);

  async function resend(): Promise<void> {
    if (resending) return;
    setResending(true);
    await onResend().then(() => toast(t("A new code has been requested.")), toastError);
    setResending(false);
  }

  return (
    <Stack gap="lg">
      <WhereTheCodeIs {...awaited} />
      <FormTextField
        {...codeField}
        form={form}
        label={t("Six-digit code")}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={form.noResponse ? t("Try again") : t("Sign in")} />
      <Row style={{ justifyContent: "space-around" }} wrap>
        <Link
          centred
          label={resending ? t("Asking for a new code…") : t("Send a new code")}
          onPress={() => void resend()}
        />
        <Link centred label={t("Back")} onPress={() => awaitCode(null)} />
      </Row>
    </Stack>
  );
}
