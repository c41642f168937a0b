import { useEffect, useState } from "react";
import { type Fix, lastKnownFix, locationPermission, watchFixes } from "@/device/location/location";

const FRESH_FOR_MS = 5 * 60_000;

/** This phone's position, if the permission is already granted. It stays on the phone. */
export function useMyPosition(wanted: boolean): Fix | undefined {
  const [fix, setFix] = useState<Fix>();

  useEffect(() => {
    if (!wanted) return undefined;
    const watching = locationPermission().then((permission) => {
      if (permission !== "granted") return undefined;
      void lastKnownFix().then(
        (last) => last && last.ageMs < FRESH_FOR_MS && setFix((newer) => newer ?? last),
      );
      return watchFixes((next) => next.ageMs < FRESH_FOR_MS && setFix(next));
    });
    return () => void watching.then((stop) => stop?.());
  }, [wanted]);

  return wanted ? fix : undefined;
}
