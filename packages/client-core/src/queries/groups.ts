import type { UseQueryResult } from "@tanstack/react-query";
import { type Group, groupApi } from "@watch/shared/contracts/groups";
import type { Page } from "@watch/shared/contracts/page";
import { sizes } from "@watch/shared/rules/limits";
import type { Account } from "../session/account";
import { readAnswer, useAnswer, watchAnswer } from "./answers";

const allMyGroups = { query: { limit: sizes.groupsPerPerson } };

/** While `data` is undefined the groups are unknown, which is not the same as having none. */
export function useMyGroups(): UseQueryResult<Page<Group>> {
  return useAnswer(groupApi.list, allMyGroups);
}

export function cachedGroups(account: Account): Group[] | undefined {
  return readAnswer(account, groupApi.list, allMyGroups)?.items;
}

/** Any cached list may hold something from a group that they have left or been removed from, so all of them go. */
export function forgetLostGroups(account: Account): void {
  const spared: unknown[] = ["/me", groupApi.list.path];
  let known = cachedGroups(account) ?? [];
  watchAnswer(account, groupApi.list, allMyGroups, ({ items }) => {
    const hasLostOne = known.some(({ id }) => !items.some((group) => group.id === id));
    known = items;
    if (hasLostOne)
      void account.queryClient.resetQueries({ predicate: ({ queryKey }) => !spared.includes(queryKey[0]) });
  });
}
