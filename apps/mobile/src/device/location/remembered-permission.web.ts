import { storage } from "../storage/storage";
import type { LocationPermission } from "./remembered-permission";

const key = "location-permission";

/** Safari reports "undecided" after each load, though the position was allowed, so the last real answer is kept. */
export async function withRemembered(reported: LocationPermission): Promise<LocationPermission> {
  if (reported === "undecided") {
    return (await storage.getItem(key).catch(() => null)) === "granted" ? "granted" : reported;
  }
  await storage.setItem(key, reported).catch(() => {});
  return reported;
}
