import {
  type InitialState,
  type NavigationContainerRefWithCurrent,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect, useState } from "react";
import { useRedrawHolds } from "@/device/language/hold";
import { useShownLanguage } from "@/device/language/language";
import type { RouteParams } from "@/navigation/routes";

export type KeptPlace = {
  navigation: NavigationContainerRefWithCurrent<RouteParams>;
  place: InitialState | undefined;
};

/** A key that draws every screen again in a new language, at the same place. `useHoldRedraw` makes it wait. */
export function useRedrawing(): KeptPlace & { key: string | null } {
  const { queryClient } = useAccount();
  const navigation = useNavigationContainerRef<RouteParams>();
  const language = useShownLanguage();
  const isHeld = useRedrawHolds((count) => count > 0);
  const [drawn, setDrawn] = useState<{ language: typeof language; place?: InitialState }>({ language });
  if (language !== drawn.language && !isHeld)
    setDrawn({ language, place: navigation.isReady() ? navigation.getRootState() : undefined });

  useEffect(() => {
    // The server words the inbox, and sorts names.
    if (drawn.place) void queryClient.invalidateQueries();
  }, [drawn, queryClient]);

  return { key: drawn.language, navigation, place: drawn.place };
}
