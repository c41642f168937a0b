import { createTransport } from "@watch/client-core/platform/http/api";
import { useSession, useSessionState } from "@watch/client-core/platform/session/hooks";
import { serverApi } from "@watch/shared/contracts/server";
import { t } from "@watch/shared/i18n/translate";
import { serverAddress } from "@watch/shared/rules/server-address";
import { type ReactNode, useEffect } from "react";
import { z } from "zod";
import { captureBackPress } from "@/device/lifecycle/back-press";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { Stack } from "@/ui/Stack";
import { useContractForm } from "@/ui/use-form";

const serverChoice = z.object({ server: serverAddress({ allowHttp: __DEV__ }) });

export function ServerStep({ onDone }: { onDone: () => void }): ReactNode {
  const session = useSession();
  const { serverUrl } = useSessionState();
  const form = useContractForm({
    schema: serverChoice,
    defaults: { server: serverUrl },
    async onSubmit({ server }) {
      // A mistyped address should fail here, before it is given anyone's e-mail address.
      await createTransport(server).call(serverApi.about, {});
      await session.chooseServer(server);
      onDone();
    },
  });
  const canGoBack = serverUrl !== "";
  useEffect(() => (canGoBack ? captureBackPress(onDone) : undefined), [canGoBack, onDone]);

  return (
    <Stack gap="lg">
      <FormTextField
        autoCapitalize="none"
        autoCorrect={false}
        form={form}
        hint={t("Your coordinator knows it. Opening your invitation's link fills it in for you.")}
        inputMode="url"
        label={t("Server address")}
        name="server"
        onSubmitEditing={form.submit}
        placeholder={t("watch.example.org")}
      />
      <SubmitButton form={form} label={t("Use this server")} />
      {canGoBack && <Link centred label={t("Back")} onPress={onDone} />}
    </Stack>
  );
}
