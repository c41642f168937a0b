import { useSender, useUnconfirmedDetails } from "@watch/client-core/features/emergency/account-sender";
import { flowOf } from "@watch/client-core/features/emergency/flow";
import { alertStatusMessage } from "@watch/client-core/features/emergency/status-messages";
import { useAlert } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { kindName } from "@watch/shared/rules/alert-words";
import { type ReactNode, useEffect } from "react";
import { announce } from "@/device/accessibility/announce";
import { Button } from "@/ui/Button";
import { PendingState } from "@/ui/States";
import { Text } from "@/ui/Text";
import { timesOf } from "@/widgets/alerts/alert-times";
import { Helpers } from "@/widgets/alerts/Helpers";
import { ReplyThread, UnsentReply } from "@/widgets/alerts/ReplyThread";
import type { ScreenProps } from "@/navigation/routes";
import { useServerNow } from "@/widgets/use-server-now";
import { Frame } from "../parts/Frame";
import { NeighboursInTrouble } from "../parts/NeighboursInTrouble";
import { ReadAloud } from "../parts/ReadAloud";
import { StatementRows } from "../parts/StatementRows";
import { WhereRows } from "../parts/WhereRows";
import { useInView } from "../parts/use-in-view";
import { StatusCard } from "../parts/StatusCard";
import { AlertChanges } from "./AlertChanges";
import { Warnings } from "./Warnings";
import { WhereHelpGoes } from "./WhereHelpGoes";
import { Reopen, Resolve } from "./ending";
import { LatestReply } from "./LatestReply";
import { NobodyComing } from "./NobodyComing";
import { OthersWhoSaw } from "./OthersWhoSaw";
import { ReachCounts } from "./ReachCounts";

export function MyAlertScreen({ route, navigation }: ScreenProps<"MyAlert">): ReactNode {
  const { alertId, justSent } = route.params;
  const account = useAccount();
  const { store } = flowOf(account);
  const query = useAlert(alertId);
  const alert = query.data;
  const isOthers = alert !== undefined && (alert.senderId !== account.userId || alert.drill);
  useInView(alert?.status !== "resolved");

  useEffect(() => {
    if (isOthers) navigation.replace("Alert", { alertId });
  }, [isOthers, alertId, navigation]);
  useEffect(
    () => navigation.addListener("beforeRemove", () => store.setState({ dialledFromAlertId: null })),
    [navigation, store],
  );

  return (
    <Frame
      arrangement={alert?.status}
      placesOthersAlerts
      cameByItself={justSent}
      footer={
        alert?.status === "active" ? (
          <WhereHelpGoes alert={alert} />
        ) : (
          alert && <Button label={t("Done")} onPress={navigation.goBack} size="large" />
        )
      }
      onBack={navigation.goBack}
      onCall={() => store.setState({ dialledFromAlertId: alertId })}
      title={alert ? kindName(alert.kind) : t("Your alert")}
    >
      {!alert || isOthers ? (
        <>
          <PendingState query={query} />
          <ReadAloud />
        </>
      ) : (
        <>
          {alert.status === "active" ? <ActiveAlert alert={alert} /> : <EndedAlert alert={alert} />}
          <ReplyThread alert={alert} />
        </>
      )}
    </Frame>
  );
}

function AlertStatusCard({ alert }: { alert: AlertView }): ReactNode {
  const now = useServerNow(1000);
  return (
    <StatusCard status={alertStatusMessage(alert, now)}>
      <ReachCounts reach={alert.reach} />
      <Text tone="muted" variant="secondary">
        {timesOf(alert, now)}. {t("This app does not contact the emergency services.")}
      </Text>
    </StatusCard>
  );
}

function ActiveAlert({ alert }: { alert: AlertView }): ReactNode {
  const { update } = useSender();
  const unconfirmed = useUnconfirmedDetails(alert.id);
  const callers = alert.helpers
    .flatMap(({ called112, displayName }) => (called112 ? displayName : []))
    .join(", ");
  useEffect(() => {
    if (callers) announce(t("Has called 112: {names}", { names: callers }));
  }, [callers]);

  return (
    <>
      <AlertStatusCard alert={alert} />
      <NobodyComing alert={alert} />
      <Warnings alert={alert} />
      <LatestReply alertId={alert.id} />
      <WhereRows alert={alert} onChange={(change) => update(alert.id, change)} said={unconfirmed} />
      <Helpers alert={alert} />
      {alert.reach.seen > 0 && <OthersWhoSaw alertId={alert.id} />}
      <NeighboursInTrouble />
      <Resolve alertId={alert.id} />
      <ReadAloud awayFromHome={unconfirmed.awayFromHome ?? alert.awayFromHome} />
      <StatementRows
        live
        onChange={(change) => update(alert.id, change)}
        statements={alert}
        unconfirmed={unconfirmed}
      />
      <AlertChanges alert={alert} />
    </>
  );
}

function EndedAlert({ alert }: { alert: AlertView }): ReactNode {
  return (
    <>
      <AlertStatusCard alert={alert} />
      <Reopen alert={alert} />
      <UnsentReply alert={alert} />
    </>
  );
}
