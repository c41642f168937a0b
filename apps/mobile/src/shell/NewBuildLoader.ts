import { useIsFocused } from "@react-navigation/native";
import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import { useAccount } from "@watch/client-core/platform/session/hooks";
import { useEffect, useEffectEvent, useRef } from "react";
import { checkForNewBuild, reloadIfNewBuild } from "@/device/lifecycle/offline-start";
import { useCalm } from "./use-calm";

/** The navigator changes the browser's address shortly after the tab, and a reload opens that address. */
const ADDRESS_SETTLED_MS = 300;

/**
 * Reloads the web app into a new build when the person changes tab and no alert is under way.
 * An unattended page is never reloaded: a browser plays no siren until the page has been touched again.
 */
export function NewBuildLoader({ tabIndex }: { tabIndex: number }): null {
  const account = useAccount();
  const onTabs = useIsFocused();
  const connected = useLiveStatus() === "connected";
  const isCalm = useCalm();
  const lastTabIndex = useRef(tabIndex);

  // The account wakes on each reconnection, and when the app comes to the front.
  useEffect(() => account.onWake(checkForNewBuild), [account]);

  const reloadIfSafe = useEffectEvent(() => {
    const saving = account.queryClient.isMutating() > 0;
    if (onTabs && connected && isCalm && !saving) reloadIfNewBuild();
  });
  useEffect(() => {
    if (tabIndex === lastTabIndex.current) return undefined;
    lastTabIndex.current = tabIndex;
    const timer = setTimeout(reloadIfSafe, ADDRESS_SETTLED_MS);
    return () => clearTimeout(timer);
  }, [tabIndex]);

  return null;
}
