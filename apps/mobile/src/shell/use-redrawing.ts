import {
  type InitialState,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useOwnFlowOpen } from "@watch/client-core/features/emergency/presence";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect, useState } from "react";
import { useShownLanguage } from "@/device/language/language";
import type { RouteParams } from "@/navigation/routes";

export type KeptPlace = {
  navigation: NavigationContainerRefWithCurrent<RouteParams>;
  place: InitialState | undefined;
};

/** A key that draws every screen again in a new language, at the same place. It waits for an emergency to end. */
export function useRedrawing(): KeptPlace & { key: string | null } {
  const { queryClient } = useAccount();
  const navigation = useNavigationContainerRef<RouteParams>();
  const language = useShownLanguage();
  const ownFlowOpen = useOwnFlowOpen();
  const [drawn, setDrawn] = useState<{ language: typeof language; place?: InitialState }>({ language });
  if (language !== drawn.language && !ownFlowOpen)
    setDrawn({ language, place: navigation.isReady() ? navigation.getRootState() : undefined });

  useEffect(() => {
    // The server words the inbox, and sorts names.
    if (drawn.place) void queryClient.invalidateQueries();
  }, [drawn, queryClient]);

  return { key: drawn.language, navigation, place: drawn.place };
}
