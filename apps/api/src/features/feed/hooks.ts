import type { FeedItem } from "@watch/shared/contracts/feed";
import type { UserId } from "@watch/shared/contracts/ids";
import type { Runtime } from "#platform/runtime";
import type { FeedItemIds, FeedItemType } from "./entries";

/** Loads the items of each type, in any order. The feed has checked that the viewer may see them. */
export type FeedHooks = {
  [Type in FeedItemType]: (
    runtime: Runtime,
    viewerId: UserId,
    ids: FeedItemIds[Type][],
  ) => Promise<Omit<Extract<FeedItem, { type: Type }>, "type">[]>;
};

declare module "#platform/runtime" {
  interface Hooks {
    feed: FeedHooks;
  }
}
