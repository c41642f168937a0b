import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { accountApi } from "@watch/shared/contracts/accounts";
import { type Group, groupApi, type GroupPreview, type MyJoinRequest } from "@watch/shared/contracts/groups";
import type { GroupId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import { everyPath, pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { sizes } from "@watch/shared/limits";
import { isFinalError } from "#platform/http/errors";
import type { Account } from "#platform/session/account";
import { readCached, invalidate, useApiQuery, watchCached, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { type Pages, usePages } from "#platform/query/pages";

export const allMyGroups = { query: { limit: sizes.groupsPerPerson } };

/** While `data` is undefined the groups are unknown, which is not the same as having none. */
export function useMyGroups(): UseQueryResult<Page<Group>> {
  return useApiQuery(groupApi.list, allMyGroups);
}

function cachedGroups(account: Account): Group[] | undefined {
  return readCached(account, groupApi.list, allMyGroups)?.items;
}

/** Any cached list may hold something from a group that they have left or been removed from, so all are reset. */
export function forgetLostGroups(account: Account): void {
  const kept: unknown[] = [pathOf(accountApi.read), pathOf(groupApi.list)];
  let known = cachedGroups(account) ?? [];
  watchCached(account, groupApi.list, allMyGroups, ({ items }) => {
    const hasLostOne = known.some(({ id }) => !items.some((group) => group.id === id));
    known = items;
    if (hasLostOne)
      void account.queryClient.resetQueries({ predicate: ({ queryKey }) => !kept.includes(queryKey[0]) });
  });
}

/** The list's copy is used while it is the newer, so a group opens at once, and its unread counts follow the list's. */
export function useGroup(id: GroupId): UseQueryResult<Group> {
  const own = useApiQuery(groupApi.read, { params: { id } });
  const list = useMyGroups();
  const listed = list.data?.items.find((group) => group.id === id);
  const prefersListed = listed && list.dataUpdatedAt > own.dataUpdatedAt && !isFinalError(own.error);
  return prefersListed ? ({ ...own, data: listed } as typeof own) : own;
}

export function useMembers(
  id: GroupId,
  search: string,
): UseInfiniteQueryResult<Pages<typeof groupApi.members>> {
  return usePages(groupApi.members, { params: { id }, query: { search } }, { stored: search === "" });
}

export function useGroupPreview(code: string): UseQueryResult<GroupPreview> {
  return useApiQuery(groupApi.preview, { query: { code } }, { enabled: code !== "", stored: false });
}

export function useMyJoinRequests(): UseQueryResult<Page<MyJoinRequest>> {
  return useApiQuery(groupApi.myRequests, allMyGroups);
}

/** For after any write to a group. The server invalidates these paths too, but the socket may be down. */
export function refetchGroup(
  account: Account,
  _response: unknown,
  { params }: { params: { id: GroupId } },
): Promise<void> {
  return invalidate(account, pathOf(groupApi.list), pathsUnder(groupApi.read, params));
}

function showGroup(account: Account, group: Group): Promise<void> {
  const input = { params: { id: group.id } };
  writeCached(account, groupApi.read, input, () => group);
  return refetchGroup(account, group, input);
}

export function useCreateGroup(): ApiMutation<typeof groupApi.create> {
  return useApiMutation(groupApi.create, showGroup);
}

export function useJoinGroup(): ApiMutation<typeof groupApi.join> {
  return useApiMutation(groupApi.join, (account, outcome) => {
    if (outcome.membership === "active")
      writeCached(account, groupApi.read, { params: { id: outcome.id } }, () => outcome);
    return invalidate(account, everyPath);
  });
}

export function useWithdrawRequest(): ApiMutation<typeof groupApi.withdrawRequest> {
  return useApiMutation(groupApi.withdrawRequest, (account) =>
    invalidate(account, pathOf(groupApi.myRequests), pathOf(groupApi.preview)),
  );
}

export function useChangeGroup(): ApiMutation<typeof groupApi.change> {
  return useApiMutation(groupApi.change, showGroup);
}

export function useDeleteGroup(): ApiMutation<typeof groupApi.delete> {
  return useApiMutation(groupApi.delete, refetchGroup);
}

export function useMarkPinnedNoticeRead(): ApiMutation<typeof groupApi.readPinnedNotice> {
  return useApiMutation(groupApi.readPinnedNotice, showGroup);
}
