import type { LocationCallback } from "expo-location";
import { withRemembered } from "./remembered-permission";

/** expo-location's web watcher mixes up its own ids with the browser's and drops errors. */
export function subscribeToFixes(onPosition: LocationCallback, onFailure: () => void): () => void {
  function fail(error: GeolocationPositionError): void {
    if (error.code === error.PERMISSION_DENIED) void withRemembered("denied");
    onFailure();
  }
  const watch = navigator.geolocation.watchPosition(onPosition, fail, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(watch);
}
