import { useNavigation } from "@react-navigation/native";
import { useAttempt } from "@watch/client-core/features/emergency/account-sender";
import { flowOf, newDraft } from "@watch/client-core/features/emergency/flow";
import {
  alertStatusMessage,
  attemptStatusMessage,
  type StatusMessage,
} from "@watch/client-core/features/emergency/status-messages";
import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Alert, AlertKind, ShownAlertKind } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import type { ReactNode } from "react";
import { Text } from "@/ui/Text";
import { AlertCard } from "@/widgets/alerts/AlertCard";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { useServerNow } from "@/widgets/use-server-now";

/** This person's own alerts at the top of Home: the active ones, and one that has not been sent. */
export function HomeCards(): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const active = useActiveAlerts().filter(({ senderId, drill }) => senderId === account.userId && !drill);

  function openAttempt(kind: AlertKind): void {
    flowOf(account).store.setState({ draft: { ...newDraft(kind), step: "result" } });
    navigation.navigate("Emergency");
  }

  return (
    <>
      {attempt && attempt.progress.phase !== "sent" && !active.some(({ id }) => id === attempt.id) && (
        <OwnAlertCard
          kind={attempt.kind}
          label={t("Your alert")}
          onPress={() => openAttempt(attempt.kind)}
          status={attemptStatusMessage(attempt.progress)}
        />
      )}
      {active.map((alert) => (
        <ActiveCard alert={alert} key={alert.id} />
      ))}
    </>
  );
}

function ActiveCard({ alert }: { alert: Alert }): ReactNode {
  const navigation = useNavigation();
  return (
    <OwnAlertCard
      kind={alert.kind}
      label={t("Your active alert")}
      onPress={() => navigation.navigate("MyAlert", { alertId: alert.id })}
      status={alertStatusMessage(alert, useServerNow(1000))}
    />
  );
}

type OwnAlertCardProps = { label: string; kind: ShownAlertKind; status: StatusMessage; onPress: () => void };

function OwnAlertCard({ label, kind, status, onPress }: OwnAlertCardProps): ReactNode {
  return (
    <AlertCard icon={kindIcons[kind]} onPress={onPress}>
      <Text tone="danger" variant="label">
        {label}: {kindName(kind)}
      </Text>
      <Text variant="large">{status.title}</Text>
      <Text variant="secondary">{status.message}</Text>
    </AlertCard>
  );
}
