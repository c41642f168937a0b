import type { UseQueryResult } from "@tanstack/react-query";
import { type Me, meApi } from "@watch/shared/contracts/accounts";
import { useAnswer, writeAnswer } from "#platform/query/queries";
import { type Change, useChange } from "#platform/query/mutations";

export function useMe(): UseQueryResult<Me> {
  return useAnswer(meApi.read, {});
}

export function useChangeProfile(): Change<typeof meApi.change> {
  return useChange(meApi.change, (account, me) => writeAnswer(account, meApi.read, {}, () => me));
}
