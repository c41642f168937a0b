import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ResponseOf, Endpoint, InputOf } from "@watch/shared/contracts/endpoint";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

export type ApiMutation<E extends Endpoint> = UseMutationResult<ResponseOf<E>, Error, InputOf<E>>;

/** A write that is sent at once or fails at once. `updateCache` brings the cache up to date. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  updateCache: (account: Account, response: ResponseOf<E>, input: InputOf<E>) => unknown,
): ApiMutation<E> {
  const account = useAccount();
  return useMutation(
    {
      mutationFn: (input: InputOf<E>) => account.api(endpoint, input),
      onSuccess: (response, input) => void updateCache(account, response, input),
    },
    account.queryClient,
  );
}
