import { useEnableNtfy, useRevokeNtfy } from "@watch/client-core/features/notifications/queries";
import type { NtfySubscription } from "@watch/shared/contracts/notifications";
import { ageWords } from "@watch/shared/rules/age-words";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { copyText } from "@/device/sharing/clipboard";
import { deviceKind } from "@/device/device-kind";
import { openInOtherApp } from "@/device/sharing/other-apps";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";
import { useServerNow } from "@/widgets/use-server-now";

/** The server records a connected ntfy app about once a minute. An older record means that it has disconnected. */
const HEARD_WITHIN_MS = 3 * 60_000;

export function isListening(subscription: NtfySubscription | null | undefined, now: Date): boolean {
  return subscription?.heardAt ? now.getTime() - Date.parse(subscription.heardAt) < HEARD_WITHIN_MS : false;
}

function Listening({ subscription }: { subscription: NtfySubscription }): ReactNode {
  const now = useServerNow();
  const { heardAt } = subscription;
  if (!heardAt) return <Callout kind="pinned" icon={Clock} message="No ntfy app has connected yet." />;
  return isListening(subscription, now) ? (
    <Callout announced kind="success" message={`An ntfy app was listening ${ageWords(heardAt, now)}.`} />
  ) : (
    <Callout
      kind="warning"
      message={`ntfy was last listening ${ageWords(heardAt, now)}. Open it to start it again.`}
    />
  );
}

function Steps({ subscription }: { subscription: NtfySubscription }): ReactNode {
  const { topic, url, subscribeUrl } = subscription;
  const server = url.slice(0, -topic.length - 1);
  const revoke = useRevokeNtfy();
  const confirm = useConfirm();

  async function subscribe(): Promise<void> {
    if (!(await openInOtherApp(subscribeUrl))) toastError("The ntfy app did not open. Install it first.");
  }

  async function copyTopic(): Promise<void> {
    if (await copyText(topic)) toast("The topic is copied");
    else toastError("It could not be copied. Select it instead.");
  }

  async function askToRevoke(): Promise<void> {
    const confirmed = await confirm({
      title: "Turn off ntfy?",
      message:
        "The topic stops working, so alerts no longer ring your closed phone. You can set up a new one later.",
      confirmLabel: "Turn it off",
      destructive: true,
    });
    if (confirmed) revoke.mutate({}, { onError: toastError });
  }

  return (
    <Stack>
      <Text>1. Install “ntfy” from Google Play or F-Droid, and allow its notifications.</Text>
      {deviceKind.system === "android" ? (
        <>
          <Text>
            2. Subscribe with this button, or in ntfy with “Use another server” and the words below.
          </Text>
          <Button label="Subscribe in ntfy" onPress={() => void subscribe()} />
        </>
      ) : (
        <Text>2. In ntfy, press +, tick “Use another server”, and enter these.</Text>
      )}
      <Card>
        <Text tone="muted" variant="label">
          Server
        </Text>
        <Text selectable tone="strong">
          {server}
        </Text>
        <Text tone="muted" variant="label">
          Topic. Keep it secret: it shows your alerts
        </Text>
        <Text selectable tone="strong">
          {topic}
        </Text>
        <Button kind="outline" label="Copy the topic" onPress={() => void copyTopic()} />
      </Card>
      <Text>
        3. Let ntfy run in the background when it asks, and let its highest priority override Do Not Disturb.
        If it offers WebSockets, say no: alerts would stop.
      </Text>
      <Listening subscription={subscription} />
      <Button
        busy={revoke.isPending}
        kind="danger"
        label="Turn off ntfy"
        onPress={() => void askToRevoke()}
      />
    </Stack>
  );
}

export function NtfySetUp({ subscription }: { subscription: NtfySubscription | null }): ReactNode {
  const enable = useEnableNtfy();
  return (
    <Stack>
      <Text variant="subheading">Ring a closed Android phone</Text>
      <Text>
        The free, open-source ntfy app stays connected to this server and rings for an alert. It is told the
        kind and the name, never a position or an address. Signing out here turns it off.
      </Text>
      {subscription ? (
        <Steps subscription={subscription} />
      ) : (
        <Button
          busy={enable.isPending}
          kind="outline"
          label="Set up ntfy"
          onPress={() => enable.mutate({}, { onError: toastError })}
        />
      )}
    </Stack>
  );
}
