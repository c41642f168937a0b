import { useEnableNtfy, useNtfy, useRevokeNtfy } from "@watch/client-core/features/notifications/queries";
import { useMyReach } from "@watch/client-core/features/notifications/reach-queries";
import type { NtfySubscription } from "@watch/shared/contracts/notifications";
import { t } from "@watch/shared/i18n/translate";
import Clock from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { deviceKind } from "@/device/device-kind";
import { openInOtherApp } from "@/device/sharing/other-apps";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Card } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { CopyButton } from "@/ui/CopyButton";
import { Row, Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toastError } from "@/ui/toast";

function Listening({ subscription }: { subscription: NtfySubscription }): ReactNode {
  if (useMyReach({ watching: false }).data?.ways.includes("ntfy"))
    return <Callout announced kind="success" message={t("ntfy is connected.")} />;
  return subscription.heardAt ? (
    <Callout kind="warning" message={t("ntfy is not getting alerts. Open it to start it again.")} />
  ) : (
    <Callout icon={Clock} kind="pinned" message={t("No ntfy app has connected yet.")} />
  );
}

function Steps({ subscription }: { subscription: NtfySubscription }): ReactNode {
  const { topic, url, subscribeUrl } = subscription;
  const server = url.slice(0, -topic.length - 1);
  const revoke = useRevokeNtfy();
  const confirm = useConfirm();

  async function subscribe(): Promise<void> {
    if (!(await openInOtherApp(subscribeUrl))) toastError(t("The ntfy app did not open. Install it first."));
  }

  async function askToRevoke(): Promise<void> {
    const confirmed = await confirm({
      title: t("Turn off ntfy?"),
      message: t(
        "The topic stops working, so alerts no longer ring your closed phone. You can set up a new one later.",
      ),
      confirmLabel: t("Turn it off"),
      destructive: true,
    });
    if (confirmed) revoke.mutate({}, { onError: toastError });
  }

  return (
    <Stack>
      <Text>
        {t(
          "1. Install “ntfy” from Google Play or F-Droid. Allow its notifications, and let it run in the background.",
        )}
      </Text>
      <Text>
        {t(
          "2. In ntfy’s settings, turn on “Keep alerting for highest priority”, or it chimes only once. Let that priority override Do Not Disturb.",
        )}
      </Text>
      {deviceKind.system === "android" ? (
        <>
          <Text>
            {t("3. Subscribe with this button, or in ntfy with “Use another server” and the words below.")}
          </Text>
          <Button label={t("Subscribe in ntfy")} onPress={() => void subscribe()} />
        </>
      ) : (
        <Text>{t("3. In ntfy, press +, tick “Use another server”, and enter these.")}</Text>
      )}
      <Card>
        <Text tone="muted" variant="label">
          {t("Server")}
        </Text>
        <Text selectable tone="strong">
          {server}
        </Text>
        <Text tone="muted" variant="label">
          {t("Topic. Keep it secret: it opens your alerts")}
        </Text>
        <Text selectable tone="strong">
          {topic}
        </Text>
        <Row>
          <CopyButton kind="outline" label={t("Copy the topic")} text={topic} />
        </Row>
      </Card>
      <Listening subscription={subscription} />
      <Button
        busy={revoke.isPending}
        kind="danger"
        label={t("Turn off ntfy")}
        onPress={() => void askToRevoke()}
      />
    </Stack>
  );
}

export function NtfySetUp(): ReactNode {
  const enable = useEnableNtfy();
  return (
    <Stack>
      <Text>
        {t(
          "The free ntfy app stays connected to this server, and rings for an alert. Signing out here turns it off.",
        )}
      </Text>
      <Loaded query={useNtfy()}>
        {({ subscription }) =>
          subscription ? (
            <Steps subscription={subscription} />
          ) : (
            <Button
              busy={enable.isPending}
              label={t("Set up ntfy")}
              onPress={() => enable.mutate({}, { onError: toastError })}
            />
          )
        }
      </Loaded>
    </Stack>
  );
}
