import { useIsFocused } from "@react-navigation/native";
import { useTakeover } from "@watch/client-core/features/alerts/takeover";
import { useSyncExternalStore } from "react";
import { isInFront, watchAppState } from "@/device/lifecycle/app-state";

/** A list counts as read only while its screen is open, the app is in front and no alert covers it. */
export function useBeingRead(): boolean {
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  const isCovered = useTakeover().stack.length > 0;
  return useIsFocused() && inFront && !isCovered;
}
