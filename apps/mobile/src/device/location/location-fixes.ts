import * as Location from "expo-location";

const options: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  // Android would otherwise hold back a sharper fix until it lay 50 m from the first, rough one.
  distanceInterval: 0,
  // Android's offer to turn on better accuracy would cover the emergency flow.
  mayShowUserSettingsDialog: false,
};

export function subscribeToFixes(onPosition: Location.LocationCallback, onFailure: () => void): () => void {
  const subscription = Location.watchPositionAsync(options, onPosition, onFailure).catch(onFailure);
  // With the phone's location switched off, Android's watch starts but reports neither a fix nor an error.
  Location.hasServicesEnabledAsync().then((enabled) => enabled || onFailure(), onFailure);
  return () => void subscription.then((started) => started?.remove());
}
