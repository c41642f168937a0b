import type { Group } from "@watch/shared/contracts/groups";

/** How many an alert to this group would reach. */
export function othersIn({ memberCount }: Group): string {
  const others = memberCount - 1;
  return others === 0
    ? "Nobody else has joined"
    : others === 1
      ? "1 other member"
      : `${others} other members`;
}
