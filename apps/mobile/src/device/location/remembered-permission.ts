export type LocationPermission = "granted" | "denied" | "undecided";

/** A phone remembers the answer by itself. */
export async function withRemembered(reported: LocationPermission): Promise<LocationPermission> {
  return reported;
}
