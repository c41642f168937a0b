import {
  hashKey,
  type QueryFilters,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { type ResponseOf, type Endpoint, fillPath, type InputOf } from "@watch/shared/contracts/endpoint";
import type { RawInput } from "#platform/http/api";
import { isFinalError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

export interface QueryOptions {
  enabled?: boolean;
  /** False keeps it off the phone's storage: searches, and anything with an e-mail address. */
  stored?: boolean;
}

/** An answer is cached under its path, which is also how the server says that it has changed. */
export function keyOf<E extends Endpoint>(endpoint: E, input: InputOf<E>): [path: string, query: object] {
  const { params, query = {} } = input as RawInput;
  return [fillPath(endpoint.path, params), query];
}

/** A path that ends in `/*` includes everything below it. */
export function atPaths(...paths: string[]): QueryFilters {
  return {
    predicate: ({ queryKey: [cached] }) =>
      paths.some((path) =>
        path.endsWith("/*") ? `${String(cached)}/`.startsWith(path.slice(0, -1)) : cached === path,
      ),
  };
}

export async function invalidate({ queryClient }: Account, ...paths: string[]): Promise<void> {
  // A first request that is already under way may have been answered before the change.
  await queryClient.cancelQueries(atPaths(...paths));
  await queryClient.invalidateQueries(atPaths(...paths));
}

/** For after an event has changed the cache. An answer that is on its way may date from before it, and would undo that. */
export function refetchIfLoading(account: Account, path: string): void {
  if (account.queryClient.isFetching(atPaths(path)) > 0) void invalidate(account, path);
}

export function apiQuery<E extends Endpoint>(
  { api }: Account,
  endpoint: E,
  input: InputOf<E>,
): { queryKey: unknown[]; queryFn: (context: { signal: AbortSignal }) => Promise<ResponseOf<E>> } {
  return { queryKey: keyOf(endpoint, input), queryFn: ({ signal }) => api(endpoint, input, { signal }) };
}

/** What the server has since refused, such as a report in a group that they have left, is no longer shown. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled, stored }: QueryOptions = {},
): UseQueryResult<ResponseOf<E>> {
  const account = useAccount();
  const result = useQuery(
    { ...apiQuery(account, endpoint, input), enabled, meta: { stored } },
    account.queryClient,
  );
  return isFinalError(result.error) ? ({ ...result, data: undefined } as typeof result) : result;
}

export function readCached<E extends Endpoint>(
  account: Account,
  endpoint: E,
  input: InputOf<E>,
): ResponseOf<E> | undefined {
  return account.queryClient.getQueryData<ResponseOf<E>>(keyOf(endpoint, input));
}

/** `setQueryData`, except that an answer which was due to be fetched again, as after a gap, still is. */
export function updateCached<Data>(
  { queryClient }: Account,
  queryKey: QueryKey,
  update: (cached: Data | undefined) => Data | undefined,
): void {
  const wasInvalidated = queryClient.getQueryState(queryKey)?.isInvalidated;
  queryClient.setQueryData<Data>(queryKey, update);
  if (wasInvalidated) void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
}

export function writeCached<E extends Endpoint>(
  account: Account,
  endpoint: E,
  input: InputOf<E>,
  update: (cached: ResponseOf<E> | undefined) => ResponseOf<E> | undefined,
): void {
  updateCached(account, keyOf(endpoint, input), update);
}

/** Calls the listener with each new copy of an answer, until the account closes. It fetches nothing. */
export function watchCached<E extends Endpoint>(
  account: Account,
  endpoint: E,
  input: InputOf<E>,
  listener: (answer: ResponseOf<E>) => void,
): void {
  const hash = hashKey(keyOf(endpoint, input));
  account.onClose(
    account.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success" && event.query.queryHash === hash) {
        listener(event.query.state.data as ResponseOf<E>);
      }
    }),
  );
}
