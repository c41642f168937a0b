import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Page } from "@watch/shared/contracts/page";
import type { ApiPath } from "@watch/shared/contracts/paths";
import { everyPage, type PageChoice } from "#platform/http/every-page";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { type QueryOptions, invalidate } from "./queries";

type PageRequest<Item> = (query: PageChoice, signal: AbortSignal) => Promise<Page<Item>>;

/** A list that is needed whole, such as a month's events. All of its pages are fetched and kept as one. */
export function useWholeList<Item>(
  path: ApiPath,
  variant: string,
  requestPage: PageRequest<Item>,
  { enabled, stored }: QueryOptions = {},
): UseQueryResult<Item[]> {
  const queryFn = ({ signal }: { signal: AbortSignal }): Promise<Item[]> =>
    everyPage((page) => requestPage(page, signal));
  return useQuery(
    { queryKey: [path, "whole", variant], queryFn, enabled, meta: { stored } },
    useAccount().queryClient,
  );
}

export function readWholeList({ queryClient }: Account, path: ApiPath, variant: string): unknown[] {
  return queryClient.getQueryData<unknown[]>([path, "whole", variant]) ?? [];
}

/** Replaces the item with this id, or adds it at the start. Null takes it out. */
export function withReplaced<Item extends { id: string }>(
  items: Item[],
  id: string,
  item: Item | null,
): Item[] {
  if (!item) return items.filter((other) => other.id !== id);
  return items.some((other) => other.id === id)
    ? items.map((other) => (other.id === id ? item : other))
    : [item, ...items];
}

/** Shows a write's response at once, and cancels any fetch that started before the write. */
export function writeToWholeLists(
  account: Account,
  path: ApiPath,
  id: string,
  item: { id: string } | null,
): void {
  account.queryClient.setQueriesData<{ id: string }[]>(
    { queryKey: [path, "whole"] },
    (items) => items && withReplaced(items, id, item),
  );
  void invalidate(account, `${path}/*` as ApiPath);
}
