import { isBlankFix } from "@watch/shared/rules/alert-position";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { subscribeToFixes } from "./location-fixes";
import { type LocationPermission, withRemembered } from "./remembered-permission";

export type { LocationPermission };

export type Fix = {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** How old the fix was when it was handed over. Both times come from this phone's clock. */
  ageMs: number;
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix | null {
  // This is how iOS says that the coordinates are not valid. The server would refuse the whole alert for it.
  if (coords.accuracy !== null && coords.accuracy < 0) return null;
  if (isBlankFix({ lat: coords.latitude, lng: coords.longitude })) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    ageMs: Math.max(0, Date.now() - timestamp),
  };
}

function toPermission({ status }: Location.LocationPermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return "granted";
  return status === Location.PermissionStatus.DENIED ? "denied" : "undecided";
}

/** Never shows a dialog. */
export function locationPermission(): Promise<LocationPermission> {
  return Location.getForegroundPermissionsAsync()
    .then(
      // Android also says "denied" once "Only this time" has run out, or after months without use.
      (result) =>
        Platform.OS === "android" && result.status === Location.PermissionStatus.DENIED && result.canAskAgain
          ? "undecided"
          : toPermission(result),
      () => "undecided" as const,
    )
    .then(withRemembered);
}

/** May show the system's dialog, and stays pending until the person chooses. */
export function requestLocationPermission(): Promise<LocationPermission> {
  return Location.requestForegroundPermissionsAsync()
    .then(toPermission, () => "denied" as const)
    .then(withRemembered);
}

/** The phone's latest fix, which may be hours old: look at `ageMs`. */
export async function lastKnownFix(): Promise<Fix | null> {
  const position = await Location.getLastKnownPositionAsync().catch(() => null);
  return position && toFix(position);
}

/** Reports fixes until stopped. Ask for permission first; `onFailure` is called when no fix is available. */
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void = () => {}): () => void {
  return subscribeToFixes((position) => {
    const fix = toFix(position);
    if (fix) onFix(fix);
  }, onFailure);
}
