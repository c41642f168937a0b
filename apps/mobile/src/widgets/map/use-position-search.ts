import type { MapPoint } from "@watch/shared/contracts/map-page";
import { useEffect, useEffectEvent, useState } from "react";
import { requestLocationPermission, watchFixes } from "@/device/location/location";

const SEARCH_MS = 20_000;
const FRESH_FIX_MS = 60_000;

type Setback = "denied" | "failed";

interface PositionSearch {
  busy: boolean;
  setback: Setback | undefined;
  /** Asks for the permission if need be, then looks for the phone's position. */
  locate: () => void;
  /** For a pin placed by hand, which a position that arrives later does not move. */
  choose: (point: MapPoint) => void;
}

/** Takes one point, from the phone or by hand. A fix that is rougher than `withinM` is passed over. */
export function usePositionSearch(onChange: (point: MapPoint) => void, withinM = Infinity): PositionSearch {
  const [search, setSearch] = useState<"idle" | "asking" | "searching" | Setback>("idle");

  function choose({ lat, lng }: MapPoint): void {
    setSearch("idle");
    onChange({ lat, lng });
  }
  const onFound = useEffectEvent(choose);

  useEffect(() => {
    if (search !== "searching") return;
    const giveUp = (): void => setSearch("failed");
    const timer = setTimeout(giveUp, SEARCH_MS);
    const stop = watchFixes((fix) => {
      if (fix.ageMs < FRESH_FIX_MS && (fix.accuracyM ?? Infinity) <= withinM) onFound(fix);
    }, giveUp);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [search, withinM]);

  async function locate(): Promise<void> {
    setSearch("asking");
    const next = (await requestLocationPermission()) === "granted" ? "searching" : "denied";
    setSearch((current) => (current === "asking" ? next : current));
  }

  return {
    busy: search === "asking" || search === "searching",
    setback: search === "denied" || search === "failed" ? search : undefined,
    locate: () => void locate(),
    choose,
  };
}
