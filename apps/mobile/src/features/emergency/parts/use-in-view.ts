import { useIsFocused } from "@react-navigation/native";
import { flowOf } from "@watch/client-core/features/emergency/flow";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useLayoutEffect } from "react";
import { useHoldRedraw } from "@/device/language/hold";

/** While this screen is in front, a neighbour's alert does not cover it. */
export function useInView(isOwnEmergency: boolean): void {
  const { inView } = flowOf(useAccount());
  const counts = useIsFocused() && isOwnEmergency;
  useHoldRedraw(isOwnEmergency);
  useLayoutEffect(() => {
    if (!counts) return;
    inView.setState((count) => count + 1);
    return () => inView.setState((count) => count - 1);
  }, [counts, inView]);
}
