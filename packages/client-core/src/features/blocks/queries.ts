import type { UseQueryResult } from "@tanstack/react-query";
import { blockApi, type BlockedPerson } from "@watch/shared/contracts/blocks";
import type { Page } from "@watch/shared/contracts/page";
import { everyPath } from "@watch/shared/contracts/paths";
import { sizes } from "@watch/shared/limits";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { invalidate, useApiQuery } from "#platform/query/queries";

export function useBlockedPeople(): UseQueryResult<Page<BlockedPerson>> {
  return useApiQuery(blockApi.list, { query: { limit: sizes.blocksPerPerson } });
}

export function useBlock(): ApiMutation<typeof blockApi.block> {
  return useApiMutation(blockApi.block, (account) => invalidate(account, everyPath));
}

export function useUnblock(): ApiMutation<typeof blockApi.unblock> {
  return useApiMutation(blockApi.unblock, (account) => invalidate(account, everyPath));
}
