import { getActionFromState, useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { paths, stateFor } from "./paths";
import { usePendingEmergency } from "./pending-emergency";
import { setPendingLink, usePendingLink } from "./pending-link";

/** Opens what was asked for before the navigator was ready: a link, and the emergency flow on top of it. */
export function PendingScreenOpener(): null {
  const navigation = useNavigation();
  const link = usePendingLink((state) => state.link);
  const emergencyPending = usePendingEmergency();

  useLayoutEffect(() => {
    if (link && !link.server) {
      const state = stateFor(link.path);
      const action = state && getActionFromState(state, paths);
      setPendingLink(null);
      if (action) navigation.dispatch(action);
    }
    if (emergencyPending) navigation.navigate("Emergency");
  }, [link, emergencyPending, navigation]);

  return null;
}
