import * as Location from "expo-location";
import { subscribeToFixes } from "./location-fixes";

export type LocationPermission = "granted" | "denied" | "undecided";

export type Fix = {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** How old the fix was when it was handed over. Both times come from this phone's clock. */
  ageMs: number;
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS gives a negative number when it does not know, and the server would refuse the whole alert.
    accuracyM: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
    ageMs: Math.max(0, Date.now() - timestamp),
  };
}

function toPermission({ status }: Location.LocationPermissionResponse): LocationPermission {
  if (status === Location.PermissionStatus.GRANTED) return "granted";
  return status === Location.PermissionStatus.DENIED ? "denied" : "undecided";
}

/** Never shows a dialog. */
export function locationPermission(): Promise<LocationPermission> {
  return Location.getForegroundPermissionsAsync().then(toPermission, () => "undecided");
}

/** May show the system's dialog, and stays unsettled until that is answered. */
export function requestLocationPermission(): Promise<LocationPermission> {
  return Location.requestForegroundPermissionsAsync().then(toPermission, () => "denied");
}

/** The phone's latest fix, which may be hours old: look at `ageMs`. */
export async function lastKnownFix(): Promise<Fix | null> {
  const position = await Location.getLastKnownPositionAsync().catch(() => null);
  return position && toFix(position);
}

/** Reports fixes until stopped. Ask for permission first; `onFailure` hears when no fix can be had. */
export function watchFixes(onFix: (fix: Fix) => void, onFailure: () => void = () => {}): () => void {
  return subscribeToFixes((position) => onFix(toFix(position)), onFailure);
}
