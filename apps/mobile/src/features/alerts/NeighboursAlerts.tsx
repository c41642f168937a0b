import { useActiveAlerts } from "@watch/client-core/queries/alerts";
import { useAccount } from "@watch/client-core/session/hooks";
import type { AlertView } from "@watch/shared/contracts/alerts";
import { ageWords } from "@watch/shared/rules/age-words";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radius, space } from "../../theme/scales";
import { useColours } from "../../theme/theme";
import { Icon } from "../../ui/Icon";
import { Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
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

  return (
    <Touchable
      onPress={() => open(alert)}
      role="button"
      style={[styles.card, { backgroundColor: useColours()[fill] }]}
    >
      <Icon glyph={icon} size={28} tone={tone} />
      <Stack gap="none" grow>
        <Text tone={tone} variant="large">
          {headlineOf(alert)}
        </Text>
        <Text tone={tone} variant="message">
          Raised {ageWords(raisedAt, useServerNow())}
          {answered && `. You: ${responseWords(myResponse, drill)}`}
        </Text>
      </Stack>
      <Icon glyph={ChevronRight} tone={tone} />
    </Touchable>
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

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
});
