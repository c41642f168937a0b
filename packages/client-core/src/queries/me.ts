import type { UseQueryResult } from "@tanstack/react-query";
import { type Me, meApi } from "@watch/shared/contracts/people";
import { useAnswer, writeAnswer } from "./answers";
import { type Change, useChange } from "./changes";

export function useMe(): UseQueryResult<Me> {
  return useAnswer(meApi.read, {});
}

export function useChangeProfile(): Change<typeof meApi.change> {
  return useChange(meApi.change, (account, me) => writeAnswer(account, meApi.read, {}, () => me));
}
