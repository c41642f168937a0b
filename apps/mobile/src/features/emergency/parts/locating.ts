import { useSender } from "@watch/client-core/features/emergency/account-sender";
import { isSending } from "@watch/client-core/features/emergency/machine";
import { useOwnFlowOpen } from "@watch/client-core/features/emergency/presence";
import { useActiveAlerts } from "@watch/client-core/features/alerts/queries";
import { useEffect } from "react";
import { create, useStore } from "zustand";
import { watchAppState } from "@/device/lifecycle/app-state";
import {
  lastKnownFix,
  type LocationPermission,
  locationPermission,
  requestLocationPermission,
  watchFixes,
} from "@/device/location/location";

/** The position watch is restarted, because a browser reports a still phone only once and never retries a failure. */
const LOOK_AGAIN_MS = 50_000;

export const useLocatingState = create<{ permission?: LocationPermission; failed: boolean }>(() => ({
  failed: false,
}));

/** Shows the system's permission dialog. Nothing waits for it. */
export function askForPosition(): void {
  void requestLocationPermission().then((permission) => useLocatingState.setState({ permission }));
}

/** Hands the sender each fix for as long as it is wanted. It never shows a dialog. */
export function useLocating(wanted: boolean): void {
  const { locate } = useSender();
  const granted = useLocatingState((state) => state.permission === "granted");

  useEffect(() => {
    if (!wanted) return;
    const read = (): void =>
      void locationPermission().then((permission) => useLocatingState.setState({ permission }));
    read();
    return watchAppState(read);
  }, [wanted]);

  useEffect(() => {
    if (!wanted || !granted) return;
    let stopWatching: (() => void) | undefined;
    function look(): void {
      stopWatching?.();
      stopWatching = watchFixes(locate, () => useLocatingState.setState({ failed: true }));
    }
    useLocatingState.setState({ failed: false });
    void lastKnownFix().then((fix) => fix && locate(fix));
    look();
    const timer = setInterval(look, LOOK_AGAIN_MS);
    return () => {
      clearInterval(timer);
      stopWatching?.();
    };
  }, [wanted, granted, locate]);
}

/** Follows the position from the moment the flow opens until every alert raised on this phone has ended. */
export function Locator(): null {
  const { state } = useSender();
  const sentAlerts = useStore(state, (current) => current.sentAlerts);
  const sending = useStore(state, isSending);
  const isActive = useActiveAlerts().some(({ id }) => sentAlerts.some((sent) => sent.id === id));
  useLocating(useOwnFlowOpen() || isActive || sending);
  return null;
}
