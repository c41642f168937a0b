import { useFocusEffect } from "@react-navigation/native";
import { takeoverOf, useTakeover } from "@watch/client-core/features/alerts/takeover";
import { isFinalError } from "@watch/client-core/platform/http/errors";
import { useAlert } from "@watch/client-core/features/alerts/queries";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { t } from "@watch/shared/i18n/translate";
import VolumeOff from "lucide-react-native/icons/volume-off";
import { type ReactNode, useCallback, useLayoutEffect } from "react";
import { IconButton } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Stack } from "@/ui/Stack";
import { EmptyState, PendingState } from "@/ui/States";
import { TapGuard } from "@/ui/TapGuard";
import { Call112 } from "@/widgets/Call112";
import type { ScreenProps } from "@/navigation/routes";
import { usePostSeen } from "@/widgets/use-seen";
import { AlertDetails } from "./AlertDetails";

function silenceButton(onPress: () => void): () => ReactNode {
  return () => (
    <IconButton icon={VolumeOff} label={t("Silence", {}, "button that stops the sound")} onPress={onPress} />
  );
}

export function AlertScreen({ navigation, route }: ScreenProps<"Alert">): ReactNode {
  const { alertId } = route.params;
  const account = useAccount();
  const takeover = takeoverOf(account);
  const query = useAlert(alertId);
  const alert = query.data;
  const isMine = alert?.senderId === account.userId;
  const isDrill = alert?.drill === true;
  const rings = useTakeover().ringing?.id === alertId;

  usePostSeen("alert", alert?.id);
  useFocusEffect(useCallback(() => takeover.showOnOwnScreen(alertId), [takeover, alertId]));

  useLayoutEffect(() => {
    if (isMine) navigation.replace(isDrill ? "DrillResults" : "MyAlert", { alertId });
  }, [navigation, alertId, isMine, isDrill]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isDrill ? t("Drill") : t("Alert"),
      headerRight: rings ? silenceButton(() => takeover.touch(alertId)) : undefined,
    });
  }, [navigation, takeover, alertId, isDrill, rings]);

  if (isMine) return null;
  if (alert) {
    return (
      <Stack gap="none" grow key={alertId}>
        <AlertDetails alert={alert} />
        <TapGuard />
      </Stack>
    );
  }
  return (
    <Screen>
      {isFinalError(query.error) ? (
        <EmptyState
          hint={t("An alert is shown only to those who were in the group when it was sent, and still are.")}
          title={t("This alert is not available to you")}
        />
      ) : (
        <PendingState query={query} />
      )}
      <Call112 />
    </Screen>
  );
}
