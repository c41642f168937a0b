import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type ErasurePreview, type Me, accountApi } from "@watch/shared/contracts/accounts";
import type { Page } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { sessionApi, type SignedInDevice } from "@watch/shared/contracts/sessions";
import { sizes } from "@watch/shared/limits";
import { apiQuery, invalidate, useApiQuery, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { useAccount } from "#platform/session/hooks";

export function useMe(): UseQueryResult<Me> {
  return useApiQuery(accountApi.read, {});
}

export function useChangeProfile(): ApiMutation<typeof accountApi.change> {
  return useApiMutation(accountApi.change, (account, me) =>
    writeCached(account, accountApi.read, {}, () => me),
  );
}

export function useConfirmEmail(): ApiMutation<typeof accountApi.verifyEmail> {
  return useApiMutation(accountApi.verifyEmail, (account, me) =>
    writeCached(account, accountApi.read, {}, () => me),
  );
}

export function useDevices(): UseQueryResult<Page<SignedInDevice>> {
  const account = useAccount();
  const query = apiQuery(account, sessionApi.list, { query: { limit: sizes.pageItems } });
  return useQuery({ ...query, staleTime: 0, meta: { stored: false } }, account.queryClient);
}

export function useSignOutDevice(): ApiMutation<typeof sessionApi.end> {
  return useApiMutation(sessionApi.end, (account) => invalidate(account, pathOf(sessionApi.list)));
}

export function useExportAccount(): ApiMutation<typeof accountApi.export> {
  return useApiMutation(accountApi.export, () => {});
}

export function useErasurePreview(): UseQueryResult<ErasurePreview> {
  return useApiQuery(accountApi.previewErasure, {}, { stored: false });
}
