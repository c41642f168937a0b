import { useDevices, useSignOutDevice } from "@watch/client-core/features/accounts/queries";
import type { SignedInDevice } from "@watch/shared/contracts/sessions";
import { formatDate } from "@watch/shared/i18n/formats";
import { t } from "@watch/shared/i18n/translate";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { useConfirm } from "@/ui/confirm";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { Loaded } from "@/ui/States";
import { Text } from "@/ui/Text";
import { toast, toastError } from "@/ui/toast";

function nameOf({ system, browser }: SignedInDevice): string {
  if (system && browser) return t("{browser} on {system}", { browser, system });
  return system ?? browser ?? t("Unknown device");
}

function DeviceCard({ device }: { device: SignedInDevice }): ReactNode {
  const { id, current, createdAt, lastUsedAt } = device;
  const confirm = useConfirm();
  const signOut = useSignOutDevice();

  async function askToSignOut(): Promise<void> {
    const confirmed = await confirm({
      title: t("Sign out {device}?", { device: nameOf(device) }),
      message: t(
        "The app there stops getting alerts. If the device is lost and can read your e-mail, change your e-mail password too.",
      ),
      confirmLabel: t("Sign out"),
      destructive: true,
    });
    if (!confirmed) return;
    await signOut.mutateAsync({ params: { id } });
    toast(t("That device is signed out."));
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading">{nameOf(device)}</Text>
        <Text variant="secondary">
          {current
            ? t("This device")
            : t("Last used {time}", { time: formatDate(lastUsedAt, "Wed 6 Jan 2027, 14:30") })}
        </Text>
        {createdAt && (
          <Text tone="muted" variant="secondary">
            {t("Signed in {date}", { date: formatDate(createdAt, "6 Jan 2027") })}
          </Text>
        )}
      </Stack>
      {!current && (
        <Button
          busy={signOut.isPending}
          kind="outline"
          label={t("Sign out")}
          onPress={() => void askToSignOut().catch(toastError)}
        />
      )}
    </Card>
  );
}

function byLastUse(first: SignedInDevice, second: SignedInDevice): number {
  return (
    Number(second.current) - Number(first.current) ||
    Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt)
  );
}

export function DevicesScreen(): ReactNode {
  return (
    <Screen margin="settings">
      <Text>{t("Sign out a device that you have lost or do not know.")}</Text>
      <Loaded query={useDevices()}>
        {({ items }) =>
          [...items].sort(byLastUse).map((device) => <DeviceCard device={device} key={device.id} />)
        }
      </Loaded>
    </Screen>
  );
}
