import type { LocationCallback } from "expo-location";

/** expo-location's web watcher mixes up its own ids with the browser's and drops errors. */
export function subscribeToFixes(onPosition: LocationCallback, onFailure: () => void): () => void {
  const watch = navigator.geolocation.watchPosition(onPosition, onFailure, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(watch);
}
