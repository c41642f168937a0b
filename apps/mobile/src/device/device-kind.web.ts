import type { DeviceKind } from "./device-kind";

const { userAgent, maxTouchPoints } = navigator;
// An iPad calls itself a Mac.
const isApplePhone = /iPhone|iPad/.test(userAgent) || (userAgent.includes("Macintosh") && maxTouchPoints > 1);

export const deviceKind: DeviceKind = {
  system: isApplePhone ? "ios" : userAgent.includes("Android") ? "android" : "computer",
  inBrowser: true,
};
