import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { isFinalError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";

/** Raise it when a response's shape changes. The cache is only a copy, so dropping it loses nothing. */
const cacheFormat = "3";
const STORED_RESPONSES = 60;
/** Android reads at most 2 MB from one key, and a character takes up to three bytes. */
const STORED_CHARACTERS = 600_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // `always`: by default a request is held while the phone reports no network, and may be sent hours later.
      mutations: { networkMode: "always" },
      queries: {
        networkMode: "always",
        staleTime: millisecondsInMinute,
        gcTime: 20 * millisecondsInDay,
        retry: (failures, error) => failures < 1 && !isFinalError(error),
      },
    },
  });
}

function firstPageOnly(data: unknown): unknown {
  const paged = data as { pages?: unknown[]; pageParams: unknown[] };
  return paged.pages ? { pages: paged.pages.slice(0, 1), pageParams: paged.pageParams.slice(0, 1) } : data;
}

/** The newest responses that fit. Each is turned into JSON once, to be measured, and the texts are joined. */
function serialize({ buster, timestamp, clientState }: PersistedClient): string {
  let room = STORED_CHARACTERS;
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, STORED_RESPONSES)
    .map(({ state, ...query }) =>
      JSON.stringify({
        ...query,
        state: { ...state, data: firstPageOnly(state.data), status: "success", error: null },
      }),
    )
    .filter(({ length }) => {
      if (length > room) return false;
      room -= length;
      return true;
    });
  return `{"buster":"${buster}","timestamp":${timestamp},"clientState":{"mutations":[],"queries":[${queries.join()}]}}`;
}

/** Brings back the lists that were last seen, so that they open with no connection, and keeps them stored. */
export async function restoreCache(account: Account): Promise<void> {
  const { queryClient, storage } = account;
  const options = {
    queryClient,
    buster: cacheFormat,
    persister: createAsyncStoragePersister({ storage, key: "cache", serialize }),
  };
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  const stopStoring = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.stored !== false && !isFinalError(state.error),
    },
  });
  account.onClose(() => {
    stopStoring();
    queryClient.clear();
  });
}
