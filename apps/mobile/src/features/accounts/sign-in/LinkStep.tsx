import { useSession } from "@watch/client-core/platform/session/hooks";
import { sessionApi } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { z } from "zod";
import { setPendingSignIn } from "@/navigation/pending-sign-in";
import { Link } from "@/ui/Button";
import { SubmitButton } from "@/ui/Form";
import { Text } from "@/ui/Text";
import { useContractForm } from "@/ui/use-form";
import { awaitCode } from "./awaited-code";

const noFields = z.object({});

/** It waits for a tap, since some mail scanners open a link and run its scripts. */
export function LinkStep({ token }: { token: string }): ReactNode {
  const session = useSession();
  const form = useContractForm({
    schema: noFields,
    defaults: {},
    async onSubmit() {
      await session.signInWith((api) => api(sessionApi.verify, { body: { token } }));
      setPendingSignIn(null);
      awaitCode(null);
    },
  });
  return (
    <>
      <Text centred tone="muted">
        {t("Sign in only if this link came in an e-mail with your own code.")}
      </Text>
      <SubmitButton form={form} label={form.noResponse ? t("Try again") : t("Sign in")} />
      <Link centred label={t("Back")} onPress={() => setPendingSignIn(null)} />
    </>
  );
}
