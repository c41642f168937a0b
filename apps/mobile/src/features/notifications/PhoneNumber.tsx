import {
  useRemovePhone,
  useSetPhone,
  useVerifyPhone,
} from "@watch/client-core/features/notifications/reach-queries";
import { phoneApi, type PhoneStatus } from "@watch/shared/contracts/phone";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { useConfirm } from "@/ui/confirm";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { codeField } from "@/ui/field-kinds";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";
import { useContractForm } from "@/ui/use-form";

function CodeForm({ number }: { number: string }): ReactNode {
  const verify = useVerifyPhone();
  const form = useContractForm({
    schema: phoneApi.verify.body,
    defaults: { code: "" },
    onSubmit: (body) => verify.mutateAsync({ body }),
  });
  return (
    <>
      <FormTextField
        {...codeField}
        form={form}
        hint={t("A text is on its way to {number}. It can take a few minutes.", { number })}
        label={t("Six-digit code")}
        name="code"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t("Confirm my number")} />
    </>
  );
}

function NumberForm({ awaited }: { awaited: string | null }): ReactNode {
  const set = useSetPhone();
  const form = useContractForm({
    schema: phoneApi.set.body,
    defaults: { number: awaited ?? "" },
    onSubmit: (body) => set.mutateAsync({ body }),
  });
  return (
    <Stack>
      <FormTextField
        autoComplete="tel"
        form={form}
        hint={t("Neighbours and coordinators never see it.")}
        inputMode="tel"
        label={t("Mobile number")}
        name="number"
        onSubmitEditing={form.submit}
      />
      {form.failure ? <Callout kind="danger" message={form.failure} /> : null}
      <Button
        busy={form.busy}
        kind={awaited ? "outline" : undefined}
        label={awaited ? t("Send the code again") : t("Text me a code")}
        onPress={form.submit}
      />
      {awaited && <CodeForm key={awaited} number={awaited} />}
    </Stack>
  );
}

/** Gives and confirms a mobile number, or removes it. */
export function PhoneNumber({ phone, onRemove }: { phone: PhoneStatus; onRemove: () => void }): ReactNode {
  const remove = useRemovePhone();
  const confirm = useConfirm();

  async function askToRemove(): Promise<void> {
    const confirmed = await confirm({
      title: t("Remove your number?"),
      message: t("You will get no more alerts by text, until you give a number again."),
      confirmLabel: t("Remove it"),
      destructive: true,
    });
    if (confirmed) await remove.mutateAsync({}).then(onRemove, toastError);
  }

  if (!phone.number) return <NumberForm awaited={phone.awaitedNumber} />;
  return (
    <Stack>
      <Text>{t("Your number is {number}. To change it, remove it first.", { number: phone.number })}</Text>
      <Button
        busy={remove.isPending}
        kind="danger"
        label={t("Remove my number")}
        onPress={() => void askToRemove()}
      />
    </Stack>
  );
}
