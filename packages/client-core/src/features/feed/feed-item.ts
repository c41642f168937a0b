import type { alarmApi } from "@watch/shared/contracts/alarms";
import type { ResponseOf, InputOf } from "@watch/shared/contracts/endpoint";
import type { reportApi } from "@watch/shared/contracts/reports";
import { isFinalError } from "#platform/http/errors";
import { useAccount } from "#platform/session/hooks";
import { useApiQuery } from "#platform/query/queries";
import { findInFeeds } from "./queries";

type Readers = { report: typeof reportApi.read; alarm: typeof alarmApi.read };

export interface ItemQuery<Item> {
  data: Item | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

/** One report or alarm notice. The feed's copy is shown until the server's has come. */
export function useFeedItem<Type extends keyof Readers>(
  endpoint: Readers[Type],
  type: Type,
  id: ResponseOf<Readers[Type]>["id"],
): ItemQuery<ResponseOf<Readers[Type]>> {
  const account = useAccount();
  const { data, error, isPaused, refetch } = useApiQuery(endpoint, { params: { id } } as InputOf<
    Readers[Type]
  >);
  const listed = data || isFinalError(error) ? undefined : findInFeeds(account, type, id);
  return { data: data ?? (listed as typeof data), error, isPaused, refetch };
}
