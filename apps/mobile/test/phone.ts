import type { LocationObject } from "expo-location";
import type { NotificationChannelInput, NotificationRequestInput } from "expo-notifications";
import { AppState, type AppStateStatus } from "react-native";

function newPhone() {
  return {
    keychain: new Map<string, string>(),
    /** How many of the next keychain calls throw, as they do on a locked iPhone. */
    keychainFailures: 0,
    /** What the system does when asked to open an address. */
    opening: "works" as "works" | "throws" | "hangs",
    opened: [] as string[],
    launchLink: null as string | null,
    linkListeners: new Set<(event: { url: string }) => void>(),
    appStateListeners: new Set<(state: AppStateStatus) => void>(),
    /** Without it, each of the app's requests fails. */
    hasSignal: true,
    locationSwitchedOn: true,
    /** Whether the system would show its question again after a denial. */
    asksForLocationAgain: false,
    locationPermission: "undetermined" as "undetermined" | "granted" | "denied",
    /** What the person answers when the system asks. */
    locationAnswer: "granted" as "granted" | "denied",
    position: null as LocationObject | null,
    positionWatchers: new Set<(position: LocationObject) => void>(),
    /** The languages in the phone's settings, the preferred one first. */
    locales: ["en-GB"],
    hapticPulses: 0,
    /** The tags that keep the screen from locking. */
    awake: new Set<string>(),
    /** What the app has posted to WebViews. */
    toWebView: [] as string[],
    /** The audio players that are making a sound. */
    playing: new Set<{ reportStatus?: (status: object) => void }>(),
    notificationPermission: "undetermined" as "undetermined" | "granted" | "denied",
    channels: new Map<string, NotificationChannelInput>(),
    /** The notifications in the tray, by identifier. */
    tray: new Map<string, NotificationRequestInput>(),
    lastTap: null as object | null,
    tapListeners: new Set<(response: object) => void>(),
  };
}

/** The state of the fake device. Tests set it and read it; it is new for each test. */
export const phone = newPhone();

export function resetPhone(): void {
  Object.assign(phone, newPhone());
  AppState.currentState = "active";
}

export function moveApp(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const listener of Array.from(phone.appStateListeners)) listener(state);
}

export function moveTo(latitude: number, longitude: number, { accuracy = 10, ageMs = 0 } = {}): void {
  const coords = {
    latitude,
    longitude,
    accuracy,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  const position = { coords, timestamp: Date.now() - ageMs };
  phone.position = position;
  for (const watcher of phone.positionWatchers) watcher(position);
}

export function openLink(url: string): void {
  phone.launchLink = url;
  for (const listener of phone.linkListeners) listener({ url });
}
