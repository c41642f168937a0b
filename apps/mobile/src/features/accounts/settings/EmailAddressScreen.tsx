import { useConfirmEmail, useMe } from "@watch/client-core/features/accounts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { accountApi } from "@watch/shared/contracts/accounts";
import { t } from "@watch/shared/i18n/translate";
import { EMAIL_UNDO_DAYS } from "@watch/shared/limits";
import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/navigation/routes";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { codeField, emailField } from "@/ui/field-kinds";
import { Screen } from "@/ui/Screen";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toast } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";
import { type CodeMail, WhereTheCodeIs } from "../WhereTheCodeIs";

function CodeForm({ onDone }: { onDone: () => void }): ReactNode {
  const confirmEmail = useConfirmEmail();
  const form = useContractForm({
    schema: accountApi.verifyEmail.body,
    defaults: { code: "" },
    async onSubmit(body) {
      await confirmEmail.mutateAsync({ body });
      toast(t("Your e-mail address is saved."));
      onDone();
    },
  });
  return (
    <>
      <FormTextField
        {...codeField}
        form={form}
        label={t("Six-digit code")}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("Use this address")} />
    </>
  );
}

export function EmailAddressScreen({ navigation }: ScreenProps<"EmailAddress">): ReactNode {
  const { api } = useAccount();
  const me = useMe();
  const [mailed, setMailed] = useState<CodeMail>();
  const form = useContractForm({
    schema: accountApi.setEmail.body,
    defaults: { email: "" },
    onSubmit: async (body) => setMailed({ ...body, ...(await api(accountApi.setEmail, { body })) }),
  });

  if (mailed) {
    return (
      <Screen margin="settings">
        <WhereTheCodeIs {...mailed} />
        <CodeForm onDone={() => navigation.popTo("Settings")} />
        <Link centred label={t("Correct the address, or send again")} onPress={() => setMailed(undefined)} />
      </Screen>
    );
  }
  return (
    <Screen margin="settings">
      <Loaded query={me}>
        {({ email }) => (
          <Text>
            {email
              ? t(
                  "You sign in with {email}. If you change it, that address gets a link that can undo the change for {days} days.",
                  { email, days: EMAIL_UNDO_DAYS },
                )
              : t(
                  "With an e-mail address you can get alerts by e-mail, and sign in again if you lose this device.",
                )}
          </Text>
        )}
      </Loaded>
      <FormTextField
        {...emailField}
        autoComplete="email"
        enterKeyHint="send"
        form={form}
        hint={t("Your neighbours never see it.")}
        label={t("New e-mail address")}
        name="email"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("Send me a code")} />
    </Screen>
  );
}
