import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { ids } from "@watch/shared/contracts/ids";
import { uploadApi } from "@watch/shared/contracts/uploads";
import { fromByteArray } from "base64-js";
import { millisecondsInMinute } from "date-fns/constants";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

export function downloadFile(api: Account["api"], url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const params = { id: ids.upload.parse(url.slice(url.lastIndexOf("/") + 1)) };
  return api(uploadApi.read, { params }, { signal, timeoutMs: 2 * millisecondsInMinute });
}

export async function downloadPhoto(api: Account["api"], url: string, signal?: AbortSignal): Promise<string> {
  const jpeg = await downloadFile(api, url, signal);
  return `data:${uploadApi.read.download};base64,${fromByteArray(new Uint8Array(jpeg))}`;
}

/**
 * A photo on the server, as a `data:` address. It comes through the API client, which renews an expired
 * token where an image's own loader would not, and it stays in memory, so it ends with the account.
 */
export function usePhoto(url: string): UseQueryResult<string> {
  const { api, queryClient } = useAccount();
  return useQuery(
    {
      queryKey: [url],
      queryFn: ({ signal }) => downloadPhoto(api, url, signal),
      // A photo never changes, so a gap in the connection fetches only those that failed.
      staleTime: ({ state }) => (state.data ? "static" : 0),
      gcTime: 10 * millisecondsInMinute,
      meta: { stored: false },
    },
    queryClient,
  );
}
