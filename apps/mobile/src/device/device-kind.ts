import { Platform } from "react-native";

export type DeviceKind = { system: "ios" | "android" | "computer"; inBrowser: boolean };

export const deviceKind: DeviceKind = { system: Platform.OS === "ios" ? "ios" : "android", inBrowser: false };
