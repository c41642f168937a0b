import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { t } from "@watch/shared/i18n/translate";
import { ageWords } from "@watch/shared/rules/age-words";
import type { ReactNode } from "react";
import { Text } from "@/ui/Text";
import { headlineOf, displayStateOf } from "@watch/shared/rules/alert-display";
import { AlertCard } from "@/widgets/alerts/AlertCard";
import { kindIcons } from "@/widgets/alerts/kind-icons";
import { responseWords } from "@watch/shared/rules/alert-answers";
import { useOpenAlert } from "@/widgets/alerts/use-open-alert";
import { useServerNow } from "@/widgets/use-server-now";
import { displayLooks } from "./AlertBanner";

function NeighbourCard({ alert }: { alert: AlertView }): ReactNode {
  const open = useOpenAlert();
  const { icon = kindIcons[alert.kind] } = displayLooks[displayStateOf(alert)];
  const { myResponse, raisedAt, drill } = alert;
  const answered = myResponse.answer !== null || myResponse.called112;

  return (
    <AlertCard drill={drill} icon={icon} onPress={() => open(alert)}>
      <Text tone={drill ? "strong" : "danger"} variant="large">
        {headlineOf(alert)}
      </Text>
      <Text variant="message">
        {t("Raised {timeAgo}", { timeAgo: ageWords(raisedAt, useServerNow()) })}
        {answered && `. ${t("You: {answer}", { answer: responseWords(myResponse, drill) })}`}
      </Text>
    </AlertCard>
  );
}

/** Other people's active alerts, and any drill after them, for the top of Home. */
export function NeighboursAlerts(): ReactNode {
  const { userId } = useAccount();
  return useActiveAlerts()
    .filter(({ senderId, drill }) => drill || senderId !== userId)
    .sort((a, b) => Number(a.drill) - Number(b.drill))
    .map((alert) => <NeighbourCard alert={alert} key={alert.id} />);
}
