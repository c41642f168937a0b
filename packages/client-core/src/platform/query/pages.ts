import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import type { Endpoint, InputOf } from "@watch/shared/contracts/endpoint";
import type { Page } from "@watch/shared/contracts/page";
import type { z } from "zod";
import type { RawInput } from "#platform/http/api";
import { isFinalError } from "#platform/http/errors";
import { nextPageWithItems } from "#platform/http/every-page";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { updateCached, type QueryOptions, keyOf } from "./queries";

type ListEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };
type PageOf<E extends ListEndpoint> = z.output<E["response"]>;
export type Pages<E extends ListEndpoint> = InfiniteData<PageOf<E>>;

interface PagesOptions extends QueryOptions {
  /** For a search: the last rows stay until the next ones have come. */
  keepsRows?: boolean;
}

function pagesKey<E extends ListEndpoint>(endpoint: E, input: InputOf<E>): unknown[] {
  return [...keyOf(endpoint, input), "pages"];
}

export function pagesQuery<E extends ListEndpoint>(
  { api }: Account,
  endpoint: E,
  input: InputOf<E>,
): UseInfiniteQueryOptions<Page<unknown>, Error, InfiniteData<Page<unknown>>, unknown[], string | null> {
  const { params, query } = input as RawInput;
  return {
    queryKey: pagesKey(endpoint, input),
    queryFn: ({ pageParam, signal }) =>
      nextPageWithItems(pageParam, (cursor) => {
        const pageInput = { params, query: { ...query, cursor } } as InputOf<E>;
        return api(endpoint, pageInput, { signal }) as Promise<Page<unknown>>;
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** A list that loads further pages as it is scrolled. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled, stored, keepsRows }: PagesOptions = {},
): UseInfiniteQueryResult<Pages<E>> {
  const account = useAccount();
  const result = useInfiniteQuery(
    {
      ...pagesQuery(account, endpoint, input),
      enabled,
      placeholderData: keepsRows ? keepPreviousData : undefined,
      meta: { stored },
    },
    account.queryClient,
  ) as UseInfiniteQueryResult<Pages<E>>;
  return isFinalError(result.error) ? ({ ...result, data: undefined } as typeof result) : result;
}

/** For a list that is known to be empty, which then needs no first request. */
export function startEmpty<E extends ListEndpoint>(account: Account, endpoint: E, input: InputOf<E>): void {
  account.queryClient.setQueryData(
    pagesKey(endpoint, input),
    (cached) => cached ?? { pages: [{ items: [], nextCursor: null }], pageParams: [null] },
  );
}

/** Changes the loaded pages of a list in place. A list that was never loaded is left alone. */
export function writePages<E extends ListEndpoint>(
  account: Account,
  endpoint: E,
  input: InputOf<E>,
  update: (items: PageOf<E>["items"], pageIndex: number) => PageOf<E>["items"],
): void {
  updateCached<Pages<E>>(
    account,
    pagesKey(endpoint, input),
    (cached) =>
      cached && {
        ...cached,
        pages: cached.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
      },
  );
}
