import { useLinkTo, useNavigation } from "@react-navigation/native";
import { refreshAlert } from "@watch/client-core/features/alerts/store";
import { markAlertSeen } from "@watch/client-core/features/alerts/responses";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { WEB_APP_ROOT } from "@watch/shared/contracts/screens";
import { useCallback } from "react";
import { stateFor } from "@/navigation/paths";
import type { RouteParams } from "@/navigation/routes";

/** Opens the screen at a tapped notification's path. */
export function useOpenNotification(): (path: string) => void {
  const account = useAccount();
  const linkTo = useLinkTo();
  const navigation = useNavigation();

  return useCallback(
    (path) => {
      const link = `${WEB_APP_ROOT}${path}`;
      const route = stateFor(link)?.routes.at(-1);
      // A newer server may name a screen that this app lacks.
      if (!route) return navigation.navigate("Notifications");

      const alertId = route.name === "Alert" && (route.params as RouteParams["Alert"]).alertId;
      if (alertId) {
        markAlertSeen(account, alertId);
        // After a cold start the alert is not here yet, and it may have ended or been reopened since.
        refreshAlert(account, alertId).then(
          () => markAlertSeen(account, alertId),
          () => {},
        );
      }
      linkTo(link);
    },
    [account, linkTo, navigation],
  );
}
