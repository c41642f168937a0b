import { useSession } from "@watch/client-core/platform/session/hooks";
import { codeEntry } from "@watch/shared/contracts/sessions";
import { demo as sample } from "@watch/shared/rules/demo";
import { type ReactNode, useEffect, useState } from "react";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { Callout } from "@/ui/Callout";
import { Row, Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import { awaitCode, type AwaitedCode } from "./awaited-code";

// An incomplete code must not use up one of the address's attempts.
const sixDigits = codeEntry.refine(({ code }) => code.length === 6, {
  path: ["code"],
  error: "The code has six digits.",
});

function WhereTheCodeIs({ email, demo, mail }: AwaitedCode): ReactNode {
  if (demo)
    return (
      <Callout
        announced
        message={`This is a demo, so nothing was e-mailed. The code is ${sample.signInCode}.`}
      />
    );
  if (mail === "terminal") {
    return (
      <Callout
        announced
        message={`This server has no e-mail set up. The code for ${email} is printed in the terminal where the server runs.`}
        title="Nothing was e-mailed"
      />
    );
  }
  return (
    <Text centred tone="muted">
      A code is on its way to <Text weight="semibold">{email}</Text>. If it does not come, look in your junk
      mail.
    </Text>
  );
}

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
    schema: sixDigits,
    defaults: { email: awaited.email, code: "" },
    onSubmit: ({ email, code }) => session.signIn(email, code).then(() => awaitCode(null)),
  });

  useEffect(() => captureBackPress(() => awaitCode(null)), []);

  async function resend(): Promise<void> {
    if (resending) return;
    setResending(true);
    await onResend().then(() => toast("A new code has been requested."), toastError);
    setResending(false);
  }

  return (
    <Stack gap="lg">
      <WhereTheCodeIs {...awaited} />
      <FormTextField
        autoComplete="one-time-code"
        autoFocus
        code
        form={form}
        inputMode="numeric"
        label="Six-digit code"
        name="code"
        onSubmitEditing={form.submit}
        textContentType="oneTimeCode"
      />
      <SubmitButton form={form} label={form.noResponse ? "Try again" : "Sign in"} />
      <Row style={{ justifyContent: "space-around" }} wrap>
        <Link
          centred
          label={resending ? "Asking for a new code…" : "Send a new code"}
          onPress={() => void resend()}
        />
        <Link centred label="Back" onPress={() => awaitCode(null)} />
      </Row>
    </Stack>
  );
}
