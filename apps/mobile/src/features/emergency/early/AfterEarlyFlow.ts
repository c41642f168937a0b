import { useNavigation } from "@react-navigation/native";
import { flowOf, newDraft } from "@watch/client-core/features/emergency/flow";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { useEarlyProgress } from "./early-flow";

/**
 * Opens the real flow where the opening left off, before anything is painted. The children wait for that,
 * so that a neighbour's alert makes no sound during the person's own emergency.
 */
export function AfterEarlyFlow({ children }: { children: ReactNode }): ReactNode {
  const { place } = flowOf(useAccount());
  const navigation = useNavigation();
  const progress = useEarlyProgress();
  const [continued, setContinued] = useState(false);

  useLayoutEffect(() => {
    if (!progress) return;
    if (progress.kind) place.setState({ draft: newDraft(progress.kind) });
    navigation.navigate("Emergency");
    // oxlint-disable-next-line react/set-state-in-effect -- it marks the render in which the real flow appears
    setContinued(true);
  }, [progress, place, navigation]);

  useEffect(() => {
    if (continued) useEarlyProgress.setState(null, true);
  }, [continued]);

  return !progress && children;
}
