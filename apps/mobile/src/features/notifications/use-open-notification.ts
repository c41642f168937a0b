import { useLinkTo, useNavigation } from "@react-navigation/native";
import { refreshAlert } from "@watch/client-core/features/alerts/store";
import { markSeen } from "@watch/client-core/features/alerts/responses";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useCallback } from "react";

/** For a person's tap on a notice, which opens the screen at its path. */
export function useOpenNotification(): (path: string) => void {
  const account = useAccount();
  const linkTo = useLinkTo();
  const navigation = useNavigation();

  return useCallback(
    (path) => {
      const alertId = /^\/alerts\/([\w-]+)$/.exec(path)?.[1];
      if (alertId) {
        markSeen(account, alertId);
        // After a cold start the alert is not here yet, and it may have ended or been reopened since.
        refreshAlert(account, alertId).then(
          () => markSeen(account, alertId),
          () => {},
        );
      }
      try {
        linkTo(`/app${path}`);
      } catch {
        // A newer server may name a screen that this app lacks.
        navigation.navigate("Notices");
      }
    },
    [account, linkTo, navigation],
  );
}
