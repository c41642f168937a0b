import {
  hashKey,
  type QueryFilters,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { type ResponseOf, type Endpoint, fillPath, type InputOf } from "@watch/shared/contracts/endpoint";
import { type ApiPath, coversPath } from "@watch/shared/contracts/paths";
import type { RawInput } from "#platform/http/api";
import { isFinalError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

export interface QueryOptions {
  enabled?: boolean;
  /** False keeps it off the phone's storage: searches, and anything with an e-mail address. */
  stored?: boolean;
}

/** A response is cached under its path, which is also how the server says that it has changed. */
export function keyOf<E extends Endpoint>(endpoint: E, input: InputOf<E>): [path: string, query: object] {
  const { params, query = {} } = input as RawInput;
  return [fillPath(endpoint.path, params), query];
}

export function atPaths(...paths: ApiPath[]): QueryFilters {
  return { predicate: ({ queryKey: [cached] }) => paths.some((path) => coversPath(path, String(cached))) };
}

export async function invalidate({ queryClient }: Account, ...paths: ApiPath[]): Promise<void> {
  // A first request that is under way may bring data from before the change, and invalidating alone would keep it.
  await queryClient.cancelQueries(atPaths(...paths));
  await queryClient.invalidateQueries(atPaths(...paths));
}

/** Call after an event has changed the cache: a response that is on its way may be older, and would undo the change. */
export function refetchIfLoading(account: Account, path: ApiPath): void {
  if (account.queryClient.isFetching(atPaths(path)) > 0) void invalidate(account, path);
}

export function apiQuery<E extends Endpoint>(
  { api }: Account,
  endpoint: E,
  input: InputOf<E>,
): { queryKey: unknown[]; queryFn: (context: { signal: AbortSignal }) => Promise<ResponseOf<E>> } {
  return { queryKey: keyOf(endpoint, input), queryFn: ({ signal }) => api(endpoint, input, { signal }) };
}

/** Cached data is hidden once the server denies it, such as a report in a group that they have left. */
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

/** Like `setQueryData`, but a response that was invalidated stays invalidated. */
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

/** Calls the listener with each new copy of a response, until the account closes. It fetches nothing. */
export function watchCached<E extends Endpoint>(
  account: Account,
  endpoint: E,
  input: InputOf<E>,
  listener: (response: ResponseOf<E>) => void,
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
