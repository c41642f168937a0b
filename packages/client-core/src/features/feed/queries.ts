import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { feedApi, type FeedItem, feedPaths } from "@watch/shared/contracts/feed";
import type { FeedItemId, GroupId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import { type ApiPath } from "@watch/shared/contracts/paths";
import type { Account } from "#platform/session/account";
import { updateCached, atPaths, invalidate } from "#platform/query/queries";
import { usePages } from "#platform/query/pages";

type Feed = InfiniteData<Page<FeedItem>>;
export type FeedQuery = UseInfiniteQueryResult<Feed>;

const query = { limit: 30 };

export function useHomeFeed(): FeedQuery {
  return usePages(feedApi.home, { query });
}

export function useGroupFeed(id: GroupId): FeedQuery {
  return usePages(feedApi.group, { params: { id }, query });
}

/** Updates the item where it is, or else adds it by its age. One that is older than the loaded pages is left out. */
function withItem(feed: Feed, item: FeedItem): Feed {
  const listedOn = feed.pages.findIndex(({ items }) => items.some(({ id }) => id === item.id));
  const isOlder = ({ createdAt }: FeedItem): boolean => createdAt <= item.createdAt;
  const belongsOn = feed.pages.findIndex(
    ({ items, nextCursor }) => nextCursor === null || items.some(isOlder),
  );

  const pages = feed.pages.map((page, index) => {
    if (index === listedOn)
      return {
        ...page,
        items: page.items.map((other) => (other.id === item.id ? { ...other, ...item } : other)),
      };
    if (listedOn !== -1 || index !== belongsOn) return page;
    const items = [...page.items.filter((other) => !isOlder(other)), item, ...page.items.filter(isOlder)];
    return { ...page, items };
  });
  return { ...feed, pages };
}

/** Brings the loaded feeds up to date with no request, so that one post does not set 2,000 phones fetching. */
export function placeInFeeds(account: Account, item: FeedItem): void {
  const feeds = account.queryClient.getQueryCache().findAll(atPaths(...feedPaths(item.groupIds)));
  for (const { queryKey, state } of feeds) {
    updateCached<Feed>(account, queryKey, (feed) => feed && withItem(feed, item));
    // A response that is on its way may be older than this item, and would drop it.
    if (state.fetchStatus !== "idle" || !state.data) void invalidate(account, queryKey[0] as ApiPath);
  }
}

/** The copy that a loaded feed holds, so that a detail screen opens at once, and offline. */
export function findInFeeds<Type extends FeedItem["type"]>(
  { queryClient }: Account,
  type: Type,
  id: FeedItemId,
): Extract<FeedItem, { type: Type }> | undefined {
  // A group's feed has a path that ends like the home feed's.
  return queryClient
    .getQueriesData<Feed>({ predicate: ({ queryKey: [path] }) => String(path).endsWith(feedApi.home.path) })
    .flatMap(([, feed]) => feed?.pages.flatMap(({ items }) => items) ?? [])
    .find((item): item is Extract<FeedItem, { type: Type }> => item.type === type && item.id === id);
}
