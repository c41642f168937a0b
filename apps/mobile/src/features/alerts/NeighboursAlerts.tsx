import { useActiveAlerts } from "@watch/client-core/queries/alerts";
import { useAccount } from "@watch/client-core/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { ageWords } from "@watch/shared/rules/age-words";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space } from "../../theme/scales";
import { useColours } from "../../theme/theme";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row, Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { headlineOf, standingOf } from "../../widgets/alert/alert-standing";
import { kindIcons } from "../../widgets/alert/kind-icons";
import { useOpenAlert } from "../../widgets/alert/use-open-alert";
import { useServerNow } from "../../widgets/use-server-now";
import { standingLooks } from "./AlertBanner";
import { responseWords } from "./responder-words";

function AlertCard({ alert }: { alert: AlertView }): ReactNode {
  const open = useOpenAlert();
  const { fill, tone, icon = kindIcons[alert.kind] } = standingLooks[standingOf(alert)];
  const { myResponse, raisedAt, drill } = alert;
  const answered = myResponse.answer !== null || myResponse.called112;

  // Tinted, since a solid red card would pass for the Emergency button just above it.
  return (
    <Card kind={drill ? "selected" : "danger"} onPress={() => open(alert)}>
      <Row gap="md">
        <Stack centred style={[styles.badge, { backgroundColor: useColours()[fill] }]}>
          <Icon glyph={icon} size={26} tone={tone} />
        </Stack>
        <Stack gap="none" grow>
          <Text tone={drill ? "strong" : "danger"} variant="large">
            {headlineOf(alert)}
          </Text>
          <Text variant="message">
            Raised {ageWords(raisedAt, useServerNow())}
            {answered && `. You: ${responseWords(myResponse, drill)}`}
          </Text>
        </Stack>
        <Icon glyph={ChevronRight} />
      </Row>
    </Card>
  );
}

/** Other people's active alerts, and any drill after them, for the top of Home. */
export function NeighboursAlerts(): ReactNode {
  const { userId } = useAccount();
  return useActiveAlerts()
    .filter(({ senderId, drill }) => drill || senderId !== userId)
    .sort((a, b) => Number(a.drill) - Number(b.drill))
    .map((alert) => <AlertCard alert={alert} key={alert.id} />);
}

const styles = StyleSheet.create({ badge: { padding: space.sm, borderRadius: radius.field } });
