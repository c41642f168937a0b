import type { UseQueryResult } from "@tanstack/react-query";
import { useWelcome } from "@watch/client-core/features/invitations/arriving";
import { errorMessage, isApiError } from "@watch/client-core/platform/http/errors";
import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useSession, useSessionState } from "@watch/client-core/platform/session/hooks";
import type { Welcome } from "@watch/shared/contracts/invitations";
import { PAPER_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { sessionApi, codeRequest } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import { demo } from "@watch/shared/rules/demo";
import MailOpen from "lucide-react-native/icons/mail-open";
import { type ReactNode, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { serverCanChange } from "@/device/built-in-server";
import { usePendingInvitation } from "@/navigation/pending-invitation";
import { usePendingSignIn } from "@/navigation/pending-sign-in";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { emailField } from "@/ui/field-kinds";
import { LabelledDivider } from "@/ui/MessageRow";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { LoadingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { useContractForm } from "@/ui/use-form";
import { AppMark } from "@/widgets/AppMark";
import { Call112 } from "@/widgets/Call112";
import { DemoMark } from "@/widgets/DemoMark";
import { awaitCode, useAwaitedCode } from "./awaited-code";
import { OpenInApp } from "@/widgets/OpenInApp";
import { LanguageChoice } from "../language/LanguageChoice";
import { CodeStep } from "./CodeStep";
import { LinkStep } from "./LinkStep";
import { ServerStep } from "./ServerStep";
import { SheetStep } from "./SheetStep";
import { TypedCodeStep } from "./TypedCodeStep";
import { WhatIsStoredStep } from "./WhatIsStoredStep";
import { useInterruptedAlert } from "./use-interrupted-alert";

/** On a shorter screen the logo would push Call 112 out of view. */
const MARK_FROM_HEIGHT = 700;

function Frame({ children, below }: { children: ReactNode; below?: ReactNode }): ReactNode {
  const cramped = useCramped();
  const { height, fontScale } = useWindowDimensions();
  if (useInterruptedAlert()) {
    return (
      <Screen centred headerless margin="form">
        <Callout
          kind="danger"
          message={t("You had been signed out. Sign in below, and you can send it again.")}
          title={t("Your alert was not sent. Call 112")}
        />
        <Call112 />
        {children}
      </Screen>
    );
  }
  return (
    <Screen centred headerless margin="form">
      <Stack centred gap="sm">
        {height / fontScale >= MARK_FROM_HEIGHT && <AppMark size={64} />}
        <Text centred variant={cramped ? "subheading" : "display"}>
          {t("Neighbourhood Watch")}
        </Text>
        <DemoMark />
      </Stack>
      {children}
      <Stack gap="none">
        <LabelledDivider label={t("In an emergency, no account is needed")} />
        <Call112 />
      </Stack>
      {below}
      <LanguageChoice />
    </Screen>
  );
}

function Greeting({ invitation }: { invitation?: UseQueryResult<Welcome> }): ReactNode {
  const isDemo = useServerFacts()?.demo;
  if (invitation) {
    const { data, error } = invitation;
    if (isApiError(error) && error.status === 404)
      return <Callout kind="warning" message={errorMessage(error)} />;
    return (
      <Callout
        icon={MailOpen}
        message={t("Sign in first. We e-mail you a code.")}
        title={data ? t("Join {groupName}", { groupName: data.groupName }) : t("Your invitation is waiting")}
      />
    );
  }
  if (isDemo) {
    return (
      <Callout
        message={t(
          "Sign in as {email} with the code {code}, or use any other address and join her street with {joinCode}.",
          { email: demo.coordinatorEmail, code: demo.signInCode, joinCode: demo.joinCode },
        )}
        title={t("Try the sample neighbourhood")}
      />
    );
  }
  return (
    <Text centred tone="muted">
      {t("Sign in or sign up with an e-mailed code.")}
    </Text>
  );
}

/** Each step has its own key, to start at the top. */
export function SignInScreen(): ReactNode {
  const { openApi } = useSession();
  const { serverUrl } = useSessionState();
  const awaited = useAwaitedCode(serverUrl);
  const invitation = usePendingInvitation();
  const welcome = useWelcome(invitation?.link);
  const { token } = usePendingSignIn();
  const [chosen, choose] = useState<"server" | "typedCode" | "email" | "entering" | "stored">();

  async function requestCode(email: string): Promise<void> {
    const mailed = await openApi(sessionApi.request, { body: { email } }).catch((error: unknown) => {
      if (!isApiError(error, 429) || error.problem.code !== "already_mailed") throw error;
      // A stranger's requests must not keep the address's owner from the field for the code.
      return { demo: false, mail: "smtp", mailDelayed: false, alreadyMailed: true } as const;
    });
    awaitCode({ email, serverUrl, ...mailed });
  }

  const form = useContractForm({
    schema: codeRequest,
    defaults: { email: "" },
    onSubmit: ({ email }) => requestCode(email),
  });

  const { getValues, setValue } = form;
  const invitedEmail = welcome.data?.personal?.email;
  useEffect(() => {
    if (invitedEmail && getValues("email") === "") setValue("email", invitedEmail);
  }, [invitedEmail, getValues, setValue]);

  if (chosen === "entering")
    return (
      <Frame key="entering">
        <LoadingState label={t("Signing in")} />
      </Frame>
    );
  if (serverUrl === "" || chosen === "server")
    return (
      <Frame key="server">
        <ServerStep onDone={() => choose(undefined)} />
      </Frame>
    );
  if (token)
    return (
      <Frame key="link">
        <LinkStep token={token} />
      </Frame>
    );
  if (chosen === "stored") return <WhatIsStoredStep onClose={() => choose(undefined)} />;
  if (awaited)
    return (
      <Frame key="code">
        <CodeStep awaited={awaited} onResend={() => requestCode(awaited.email)} />
      </Frame>
    );
  if (chosen === "typedCode")
    return (
      <Frame key="typed code">
        <TypedCodeStep onClose={() => choose(undefined)} />
      </Frame>
    );

  const typeCode = <Link centred label={t("No e-mail? Use a code")} onPress={() => choose("typedCode")} />;
  if (invitation?.link?.code.length === PAPER_CODE_LENGTH && chosen !== "email")
    return (
      <Frame key="sheet">
        <SheetStep
          code={invitation.link.code}
          onEntering={(isEntering) => choose(isEntering ? "entering" : undefined)}
          welcome={welcome}
        />
        {welcome.isError && typeCode}
        <Link centred label={t("Sign in by e-mail instead")} onPress={() => choose("email")} tone="muted" />
        <OpenInApp path={invitation.path} />
      </Frame>
    );

  return (
    <Frame
      below={
        <Link
          centred
          label={t("What is stored, and by whom")}
          onPress={() => choose("stored")}
          tone="muted"
        />
      }
      key="address"
    >
      <Greeting invitation={invitation && welcome} />
      <FormTextField
        {...emailField}
        autoComplete="email"
        enterKeyHint="send"
        form={form}
        hint={t("Your neighbours never see it.")}
        label={t("E-mail address")}
        name="email"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={form.noResponse ? t("Try again") : t("Send me a code")} />
      {typeCode}
      {invitation && <OpenInApp path={invitation.path} />}
      {serverCanChange && (
        <Link
          centred
          label={t("Change server ({host})", { host: new URL(serverUrl).host })}
          onPress={() => choose("server")}
          tone="muted"
        />
      )}
    </Frame>
  );
}
