import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { isInFront, watchAppState } from "@/device/lifecycle/app-state";

/** A list counts as read only while its screen is open and the app is in front. */
export function useBeingRead(): boolean {
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  return useIsFocused() && inFront;
}
