import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ResponseOf } from "@watch/shared/contracts/endpoint";
import { notificationApi } from "@watch/shared/contracts/notifications";
import { pathOf } from "@watch/shared/contracts/paths";
import { unreadApi } from "@watch/shared/contracts/unread";
import { useAccount } from "#platform/session/hooks";
import { apiQuery, invalidate, useApiQuery, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { type Pages, usePages } from "#platform/query/pages";
import { allMyGroups } from "#features/groups/queries";

export type ListedNotification = ResponseOf<typeof notificationApi.list>["items"][number];

const NTFY_CHECK_EVERY_MS = 5000;

export function useNotifications(): UseInfiniteQueryResult<Pages<typeof notificationApi.list>> {
  return usePages(notificationApi.list, {});
}

/** Each line has one row, its latest, so that an alert is not listed as active beside its all-clear. */
export function latestNotifications(newestFirst: ListedNotification[]): ListedNotification[] {
  const lines = new Set<string>();
  return newestFirst.filter(({ line }) => !line || (!lines.has(line) && lines.add(line)));
}

export function useMarkNotificationsRead(): ApiMutation<typeof notificationApi.markRead> {
  return useApiMutation(notificationApi.markRead, (account) => invalidate(account, pathOf(unreadApi.read)));
}

/** Asked for on every visit, since they may have joined a group a moment ago. */
export function useToggles(): UseQueryResult<ResponseOf<typeof notificationApi.toggles>> {
  const account = useAccount();
  return useQuery(
    { ...apiQuery(account, notificationApi.toggles, allMyGroups), staleTime: 0 },
    account.queryClient,
  );
}

export function useSetToggles(): ApiMutation<typeof notificationApi.setToggles> {
  return useApiMutation(notificationApi.setToggles, (account, toggles) =>
    writeCached(account, notificationApi.toggles, allMyGroups, (page) => {
      const others = page?.items.filter(({ groupId }) => groupId !== toggles.groupId) ?? [];
      return page && { ...page, items: [...others, toggles] };
    }),
  );
}

export function useNewsMail(): UseQueryResult<ResponseOf<typeof notificationApi.newsMail>> {
  return useApiQuery(notificationApi.newsMail, {});
}

export function useChooseNewsMail(): ApiMutation<typeof notificationApi.chooseNewsMail> {
  return useApiMutation(notificationApi.chooseNewsMail, (account, response) =>
    writeCached(account, notificationApi.newsMail, {}, () => response),
  );
}

/** The topic is a secret, so it stays off the phone's storage. It is polled to show when ntfy starts listening. */
export function useNtfy(): UseQueryResult<ResponseOf<typeof notificationApi.ntfy>> {
  const account = useAccount();
  return useQuery(
    {
      ...apiQuery(account, notificationApi.ntfy, {}),
      meta: { stored: false },
      refetchInterval: ({ state }) => (state.data?.subscription ? NTFY_CHECK_EVERY_MS : false),
    },
    account.queryClient,
  );
}

export function useEnableNtfy(): ApiMutation<typeof notificationApi.enableNtfy> {
  return useApiMutation(notificationApi.enableNtfy, (account, response) =>
    writeCached(account, notificationApi.ntfy, {}, () => response),
  );
}

export function useRevokeNtfy(): ApiMutation<typeof notificationApi.revokeNtfy> {
  return useApiMutation(notificationApi.revokeNtfy, (account) =>
    writeCached(account, notificationApi.ntfy, {}, () => ({ subscription: null })),
  );
}

export function useSendTestAlert(): ApiMutation<typeof notificationApi.testAlert> {
  return useApiMutation(notificationApi.testAlert, () => {});
}
