/** Expo's tools otherwise report to, and look things up at, Expo's own servers. */
export const offlineExpo = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };
