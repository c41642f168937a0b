import { useSendTestAlert } from "@watch/client-core/features/notifications/queries";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import { t } from "@watch/shared/i18n/translate";
import BellRing from "lucide-react-native/icons/bell-ring";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useTestArrival } from "./TestRinger";

const TIME_TO_LOCK_SECONDS = 60;

export function TestAlert(): ReactNode {
  const send = useSendTestAlert();
  const latest = useTestArrival();
  const [earlier, setEarlier] = useState(latest);
  const delayed = Boolean(send.variables?.body.inSeconds);

  function sendIn(inSeconds: number): void {
    setEarlier(latest);
    send.mutate({ body: { inSeconds } });
  }

  return (
    <Stack>
      <Text>{t("A test goes to you alone, in every way that you have set up. It is loud.")}</Text>
      {send.error && <Callout kind="danger" message={errorMessage(send.error)} />}
      {latest !== earlier && <Callout announced kind="success" title={t("The test reached this app")} />}
      {latest === earlier && send.isSuccess && (
        <Callout
          announced
          message={delayed ? t("Leave the phone as you would at night.") : undefined}
          title={delayed ? t("The test leaves in a minute") : t("Waiting for the test")}
        />
      )}
      <Button
        busy={send.isPending && !delayed}
        icon={BellRing}
        label={t("Send me a test alert")}
        onPress={() => sendIn(0)}
      />
      <Button
        busy={send.isPending && delayed}
        kind="outline"
        label={t("Send it in a minute")}
        onPress={() => sendIn(TIME_TO_LOCK_SECONDS)}
      />
    </Stack>
  );
}
