import { useMayBeHiding } from "@watch/client-core/features/emergency/presence";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import { useSendTestAlert } from "@watch/client-core/features/notifications/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { format } from "date-fns/format";
import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactNode, useEffect, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useSiren } from "@/widgets/alerts/use-siren";

const TIME_TO_LOCK_SECONDS = 60;
const RING_FOR_MS = 5000;

export function TestAlert(): ReactNode {
  const account = useAccount();
  const send = useSendTestAlert();
  const [arrivedAt, setArrivedAt] = useState<string>();
  const delayed = Boolean(send.variables?.body.inSeconds);
  useSiren(useMayBeHiding() ? undefined : arrivedAt, "emergency", RING_FOR_MS);

  useEffect(
    () =>
      account.live.on("notice:new", ({ rings, subjectId, createdAt }) => {
        if (rings && subjectId === account.userId) setArrivedAt(createdAt);
      }),
    [account],
  );

  function sendIn(inSeconds: number): void {
    setArrivedAt(undefined);
    send.mutate({ body: { inSeconds } });
  }

  const mail =
    send.data?.mail === "no_mail_server"
      ? "No e-mail will come from this server."
      : "Check your e-mail too, and its spam folder.";
  return (
    <Stack>
      <Text variant="subheading">Try it</Text>
      <Text>A test goes to you alone, by every way above. It is loud.</Text>
      {send.error && <Callout kind="danger" message={errorMessage(send.error)} />}
      {arrivedAt ? (
        <Callout
          announced
          kind="success"
          message={mail}
          title={`The test reached this app at ${format(arrivedAt, "HH:mm")}`}
        />
      ) : (
        send.isSuccess && (
          <Callout
            announced
            message={delayed ? `Close the app and lock the phone, as you would at night. ${mail}` : mail}
            title={delayed ? "The test leaves in a minute" : "Waiting for the test"}
          />
        )
      )}
      <Button
        busy={send.isPending && !delayed}
        icon={BellRing}
        label="Send me a test alert"
        onPress={() => sendIn(0)}
      />
      <Button
        busy={send.isPending && delayed}
        kind="outline"
        label="Send it in a minute"
        onPress={() => sendIn(TIME_TO_LOCK_SECONDS)}
      />
    </Stack>
  );
}
