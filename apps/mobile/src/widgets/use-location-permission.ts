import { useEffect, useState } from "react";
import { watchAppState } from "@/device/lifecycle/app-state";
import {
  type LocationPermission,
  locationPermission,
  requestLocationPermission,
} from "@/device/location/location";

/** Undefined until known. It is read again on each return to the app, which may be from the phone's settings. */
export function useLocationPermission(): [LocationPermission | undefined, () => Promise<void>] {
  const [permission, setPermission] = useState<LocationPermission>();

  useEffect(() => {
    const read = (): void => void locationPermission().then(setPermission);
    read();
    return watchAppState(read);
  }, []);

  return [permission, () => requestLocationPermission().then(setPermission)];
}
