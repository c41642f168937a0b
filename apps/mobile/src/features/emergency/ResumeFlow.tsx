import { useNavigation } from "@react-navigation/native";
import { senderOf } from "@watch/client-core/features/emergency/account-sender";
import { flowOf } from "@watch/client-core/features/emergency/flow";
import { recoverInterruptedAlert } from "@watch/client-core/features/emergency/interrupted";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useEffect } from "react";

/** Reopens the emergency screen that was open when the app was killed, unless a link has opened something else. */
export function ResumeFlow(): ReactNode {
  const account = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    const flow = flowOf(account);
    const sender = senderOf(account);
    void Promise.all([flow.restored, sender.restored, recoverInterruptedAlert(account)]).then(() => {
      if (flow.inView.getState() > 0) return;
      // A leftover draft would keep the phone silent, and open the next emergency halfway.
      if (navigation.canGoBack()) return flow.store.setState({ draft: null, dialledFromAlertId: null });
      const { draft, dialledFromAlertId } = flow.store.getState();
      if (draft || sender.state.getState().attempt?.progress.phase === "sending")
        navigation.navigate("Emergency");
      else if (dialledFromAlertId) navigation.navigate("MyAlert", { alertId: dialledFromAlertId });
    });
  }, [account, navigation]);

  return null;
}
