import type { UseQueryResult } from "@tanstack/react-query";
import { type Me, accountApi } from "@watch/shared/contracts/accounts";
import { useApiQuery, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";

export function useMe(): UseQueryResult<Me> {
  return useApiQuery(accountApi.read, {});
}

export function useChangeProfile(): ApiMutation<typeof accountApi.change> {
  return useApiMutation(accountApi.change, (account, me) =>
    writeCached(account, accountApi.read, {}, () => me),
  );
}
