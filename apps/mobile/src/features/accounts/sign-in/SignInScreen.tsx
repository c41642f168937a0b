import { useServerFacts } from "@watch/client-core/platform/query/server-facts";
import { useSession, useSessionState } from "@watch/client-core/platform/session/hooks";
import { sessionApi, codeRequest } from "@watch/shared/contracts/sessions";
import { demo } from "@watch/shared/rules/demo";
import MailOpen from "lucide-react-native/icons/mail-open";
import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { serverCanChange } from "@/device/built-in-server";
import { Link } from "@/ui/Button";
import { FormTextField, SubmitButton } from "@/ui/Form";
import { LabelledDivider } from "@/ui/MessageRow";
import { Callout } from "@/ui/Callout";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useCramped } from "@/ui/use-cramped";
import { useContractForm } from "@/ui/use-form";
import { AppMark } from "@/widgets/AppMark";
import { Call112 } from "@/widgets/Call112";
import { DemoMark } from "@/widgets/DemoMark";
import { awaitCode, useAwaitedCode } from "./awaited-code";
import { OpenInApp } from "@/widgets/OpenInApp";
import { CodeStep } from "./CodeStep";
import { ServerStep } from "./ServerStep";
import { useInterruptedAlert } from "./use-interrupted-alert";

/** On a shorter screen the logo would push Call 112 out of view. */
const MARK_FROM_HEIGHT = 700;

function Frame({ children }: { children: ReactNode }): ReactNode {
  const cramped = useCramped();
  const { height, fontScale } = useWindowDimensions();
  if (useInterruptedAlert()) {
    return (
      <Screen centred headerless margin="form">
        <Callout
          kind="danger"
          message="You had been signed out. Sign in below, and you can send it again."
          title="Your alert was not sent. Call 112"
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
          Neighbourhood Watch
        </Text>
        <DemoMark />
      </Stack>
      {children}
      <Stack gap="none">
        <LabelledDivider label="In an emergency, no account is needed" />
        <Call112 />
      </Stack>
    </Screen>
  );
}

function Welcome({ invited }: { invited: boolean }): ReactNode {
  const isDemo = useServerFacts()?.demo;
  if (invited) {
    return (
      <Callout
        icon={MailOpen}
        message="Sign in first. We e-mail you a code."
        title="Your invitation is waiting"
      />
    );
  }
  if (isDemo) {
    return (
      <Callout
        message={`Sign in as ${demo.coordinatorEmail} with the code ${demo.signInCode}, or use any other address and join her street with ${demo.joinCode}.`}
        title="Try the sample neighbourhood"
      />
    );
  }
  return (
    <Text centred tone="muted">
      Sign in or sign up with an e-mailed code.
    </Text>
  );
}

/** `invitationPath`: a link to join a group is waiting behind the sign-in. Each step has its own key, to start at the top. */
export function SignInScreen({ invitationPath }: { invitationPath?: string }): ReactNode {
  const { openApi } = useSession();
  const { serverUrl } = useSessionState();
  const awaited = useAwaitedCode(serverUrl);
  const [changingServer, setChangingServer] = useState(false);

  async function requestCode(email: string): Promise<void> {
    awaitCode({ email, serverUrl, ...(await openApi(sessionApi.request, { body: { email } })) });
  }

  const form = useContractForm({
    schema: codeRequest,
    defaults: { email: "" },
    onSubmit: ({ email }) => requestCode(email),
  });

  if (serverUrl === "" || changingServer)
    return (
      <Frame key="server">
        <ServerStep onDone={() => setChangingServer(false)} />
      </Frame>
    );
  if (awaited)
    return (
      <Frame key="code">
        <CodeStep awaited={awaited} onResend={() => requestCode(awaited.email)} />
      </Frame>
    );

  return (
    <Frame key="address">
      <Welcome invited={invitationPath !== undefined} />
      <FormTextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        form={form}
        hint="Your neighbours never see it."
        inputMode="email"
        label="E-mail address"
        name="email"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={form.noResponse ? "Try again" : "Send me a code"} />
      {invitationPath !== undefined && <OpenInApp path={invitationPath} />}
      {serverCanChange && (
        <Link
          centred
          label={`Change server (${new URL(serverUrl).host})`}
          onPress={() => setChangingServer(true)}
          tone="muted"
        />
      )}
    </Frame>
  );
}
