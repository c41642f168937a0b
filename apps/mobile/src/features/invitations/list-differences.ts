import type { UserId } from "@watch/shared/contracts/ids";
import type { ListComparison } from "@watch/shared/contracts/resident-lists";

export type Difference = ListComparison["leavers" | "movers" | "invitedLeavers" | "invitedMovers"][number];
export type Differences = Record<"gone" | "moved" | "filledIn", Difference[]>;

/** Leaves the coordinator herself out of those who are gone, since leaving has its own steps. */
export function differencesIn(list: ListComparison, myId: UserId): Differences {
  const movers = [...list.movers, ...list.invitedMovers];
  return {
    gone: [...list.leavers.filter(({ userId }) => userId !== myId), ...list.invitedLeavers],
    moved: movers.filter(({ addressLabel, to }) => addressLabel && to.addressLabel),
    filledIn: movers.filter(({ addressLabel, to }) => !addressLabel || !to.addressLabel),
  };
}
