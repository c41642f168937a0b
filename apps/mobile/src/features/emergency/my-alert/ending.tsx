import { useReopenAlert, useResolveAlert } from "@watch/client-core/features/emergency/changes";
import { errorMessage } from "@watch/client-core/platform/http/errors";
import type { Alert } from "@watch/shared/contracts/alerts";
import type { AlertId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { alertTiming } from "@watch/shared/rules/alert-timing";
import Ambulance from "lucide-react-native/icons/ambulance";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Callout } from "@/ui/Callout";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { useServerNow } from "@/widgets/use-server-now";
import { ChoiceSheet } from "./ChoiceSheet";

export function Resolve({ alertId }: { alertId: AlertId }): ReactNode {
  const [asking, setAsking] = useState(false);
  const resolve = useResolveAlert();
  const outcomes = [
    { value: "safe" as const, label: t("I am safe"), icon: CircleCheck },
    { value: "help_arrived" as const, label: t("Help has arrived"), icon: Ambulance },
    { value: "mistake" as const, label: t("Sent by mistake"), icon: Undo2 },
  ];
  return (
    <>
      <Button
        kind="outline"
        label={t("I no longer need help")}
        onPress={() => setAsking(true)}
        size="large"
      />
      {asking && (
        <ChoiceSheet
          busyWith={resolve.isPending ? resolve.variables.body.outcome : undefined}
          choices={outcomes}
          failure={{ title: t("Your neighbours may still think that you need help"), error: resolve.error }}
          onChoose={(outcome) => resolve.mutate({ params: { id: alertId }, body: { outcome } })}
          onClose={() => setAsking(false)}
          subtitle={t("Everyone who was alerted gets the all-clear.")}
          title={t("How did it end?")}
        />
      )}
    </>
  );
}

export function Reopen({ alert }: { alert: Alert }): ReactNode {
  const reopen = useReopenAlert();
  const ageMs = useServerNow().getTime() - Date.parse(alert.createdAt);
  if (alert.reopenedAfterEnd || ageMs >= alertTiming.endsByItselfAfterMs) return null;
  return (
    <Stack gap="xs">
      {reopen.error && (
        <Callout kind="danger" message={errorMessage(reopen.error)} title={t("Not reopened – call 112")} />
      )}
      <Button
        busy={reopen.isPending}
        kind="danger"
        label={t("I still need help")}
        onPress={() => reopen.mutate({ params: { id: alert.id } })}
        size="large"
      />
      <Text centred tone="muted" variant="secondary">
        {t("Reopens this alert and tells everyone again.")}
      </Text>
    </Stack>
  );
}
