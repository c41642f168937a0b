import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { pathOf } from "@watch/shared/contracts/paths";
import { phoneApi, type PhoneStatus } from "@watch/shared/contracts/phone";
import { type MyReach, reachApi } from "@watch/shared/contracts/reach";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { apiQuery, invalidate, writeCached } from "#platform/query/queries";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";

const CHECK_EVERY_MS = 5000;

/** An old answer could promise too much, and a number stays off the phone's storage. */
const alwaysFresh = { staleTime: 0, meta: { stored: false } };

export function useMyReach({ watching }: { watching: boolean }): UseQueryResult<MyReach> {
  const account = useAccount();
  return useQuery(
    { ...apiQuery(account, reachApi.mine, {}), ...alwaysFresh, refetchInterval: watching && CHECK_EVERY_MS },
    account.queryClient,
  );
}

export function usePhone(): UseQueryResult<PhoneStatus> {
  const account = useAccount();
  return useQuery({ ...apiQuery(account, phoneApi.read, {}), ...alwaysFresh }, account.queryClient);
}

function refresh(account: Account): Promise<void> {
  return invalidate(account, pathOf(phoneApi.read), pathOf(reachApi.mine));
}

export function useSetPhone(): ApiMutation<typeof phoneApi.set> {
  return useApiMutation(phoneApi.set, (account, phone) =>
    writeCached(account, phoneApi.read, {}, () => phone),
  );
}

export function useVerifyPhone(): ApiMutation<typeof phoneApi.verify> {
  return useApiMutation(phoneApi.verify, refresh);
}

export function useRemovePhone(): ApiMutation<typeof phoneApi.remove> {
  return useApiMutation(phoneApi.remove, refresh);
}

export function useRemindToSetUp(): ApiMutation<typeof reachApi.remind> {
  return useApiMutation(reachApi.remind, () => {});
}
