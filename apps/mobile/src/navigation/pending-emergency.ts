import { create } from "zustand";

/** True from a tap on the cover's Emergency button until the flow is on screen. */
export const usePendingEmergency = create<boolean>(() => false);

export function requestEmergency(): void {
  usePendingEmergency.setState(true);
}

export function clearPendingEmergency(): void {
  usePendingEmergency.setState(false);
}
