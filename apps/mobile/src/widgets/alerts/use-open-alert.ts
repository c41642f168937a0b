import { useNavigation } from "@react-navigation/native";
import { markAlertSeen } from "@watch/client-core/features/alerts/responses";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import type { Alert } from "@watch/shared/contracts/alerts";

/** For a press on an alert in any list. One's own opens as the sender sees it. */
export function useOpenAlert(): (alert: Pick<Alert, "id" | "senderId" | "drill">) => void {
  const navigation = useNavigation();
  const account = useAccount();
  return ({ id, senderId, drill }) => {
    markAlertSeen(account, id);
    const mine = drill ? "DrillResults" : "MyAlert";
    navigation.navigate(senderId === account.userId ? mine : "Alert", { alertId: id });
  };
}
