import { useIsFocused } from "@react-navigation/native";
import { useMayBeHiding } from "@watch/client-core/features/emergency/presence";
import { useReportNightWatch } from "@watch/client-core/features/night-watch/live";
import { useLiveStatus } from "@watch/client-core/platform/query/connection";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useHoldRedraw } from "@/device/language/hold";
import { isInFront, watchAppState } from "@/device/lifecycle/app-state";
import { keepAwake } from "@/device/lifecycle/awake";
import { watchConnectivity } from "@/device/lifecycle/connectivity";
import { useSoundArmed } from "@/device/media/siren";

export type NightWatchStatus = "armed" | "starting" | "disconnected" | "hiding" | "muted" | "mayLock";

/** Keeps the screen awake, and tells the server while an alert would ring. `neverLocks` is the person's own word. */
export function useNightWatch(neverLocks: boolean): NightWatchStatus {
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  const live = useLiveStatus();
  const hiding = useMayBeHiding();
  const soundArmed = useSoundArmed();
  const [online, setOnline] = useState(true);
  const [awake, setAwake] = useState<boolean>();

  useHoldRedraw(true);
  useEffect(() => watchConnectivity(setOnline), []);
  useEffect(() => (focused ? keepAwake(setAwake) : undefined), [focused]);

  function currentStatus(): NightWatchStatus {
    if (!online || live === "reconnecting") return "disconnected";
    if (hiding) return "hiding";
    if (soundArmed === false) return "muted";
    if (live === "connecting" || soundArmed === undefined || awake === undefined) return "starting";
    return awake || neverLocks ? "armed" : "mayLock";
  }

  const status = currentStatus();
  useReportNightWatch(status === "armed" && focused && inFront);
  return status;
}
