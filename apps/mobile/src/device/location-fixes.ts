import * as Location from "expo-location";

export function subscribeToFixes(onPosition: Location.LocationCallback, onFailure: () => void): () => void {
  const subscription = Location.watchPositionAsync(
    // Android's offer to turn on better accuracy would cover the emergency flow.
    { accuracy: Location.Accuracy.High, timeInterval: 2000, mayShowUserSettingsDialog: false },
    onPosition,
    onFailure,
  ).catch(onFailure);
  return () => void subscription.then((started) => started?.remove());
}
