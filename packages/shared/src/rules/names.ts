import type { HomeAddress } from "../contracts/accounts";

/** What others call a person. Null is a deleted account; an empty name is a profile not yet set up. */
export function shownName(displayName: string | null): string {
  if (displayName === null) return "Former member";
  return displayName || "New neighbour";
}

/** A home address as one would say it to 112. */
export function spokenAddress({ street, stair, floor, flat }: HomeAddress): string {
  return [street, stair && `stair ${stair}`, floor && `floor ${floor}`, flat && `flat ${flat}`]
    .filter(Boolean)
    .join(", ");
}
