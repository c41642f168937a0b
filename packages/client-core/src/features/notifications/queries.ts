import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { AnswerOf } from "@watch/shared/contracts/endpoint";
import { noticeApi } from "@watch/shared/contracts/notifications";
import { useAccount } from "#platform/session/hooks";
import { answerQuery, writeAnswer } from "#platform/query/queries";
import { type Change, useChange } from "#platform/query/mutations";
import { type Pages, usePages, writePages } from "#platform/query/pages";
import { allMyGroups } from "#features/groups/queries";

export type ListedNotice = AnswerOf<typeof noticeApi.list>["items"][number];

const NTFY_CHECK_EVERY_MS = 5000;

export function useNotices(): UseInfiniteQueryResult<Pages<typeof noticeApi.list>> {
  return usePages(noticeApi.list, {});
}

/** An alert or a chat has one line, its latest: an old cry for help must not stand beside its all-clear. */
export function latestNotices(newestFirst: ListedNotice[]): ListedNotice[] {
  const subjects = new Set<string>();
  return newestFirst.filter(({ topic, subjectId }) => {
    if (topic !== "alert" && topic !== "chat") return true;
    return !subjects.has(subjectId) && subjects.add(subjectId);
  });
}

export function useUnreadNotices(): number {
  const loaded = useNotices().data?.pages.flatMap(({ items }) => items) ?? [];
  return latestNotices(loaded).filter(({ read }) => !read).length;
}

export function useMarkNoticesRead(): Change<typeof noticeApi.markRead> {
  return useChange(noticeApi.markRead, (account) =>
    writePages(account, noticeApi.list, {}, (items) => items.map((notice) => ({ ...notice, read: true }))),
  );
}

/** Asked for on every visit, since they may have joined a group a moment ago. */
export function useToggles(): UseQueryResult<AnswerOf<typeof noticeApi.toggles>> {
  const account = useAccount();
  return useQuery(
    { ...answerQuery(account, noticeApi.toggles, allMyGroups), staleTime: 0 },
    account.queryClient,
  );
}

export function useSetToggles(): Change<typeof noticeApi.setToggles> {
  return useChange(noticeApi.setToggles, (account, toggles) =>
    writeAnswer(account, noticeApi.toggles, allMyGroups, (page) => {
      const others = page?.items.filter(({ groupId }) => groupId !== toggles.groupId) ?? [];
      return page && { ...page, items: [...others, toggles] };
    }),
  );
}

/** The topic is a secret, so it stays off the phone's storage. It is watched to show when ntfy starts listening. */
export function useNtfy(): UseQueryResult<AnswerOf<typeof noticeApi.ntfy>> {
  const account = useAccount();
  return useQuery(
    {
      ...answerQuery(account, noticeApi.ntfy, {}),
      meta: { stored: false },
      refetchInterval: ({ state }) => (state.data?.subscription ? NTFY_CHECK_EVERY_MS : false),
    },
    account.queryClient,
  );
}

export function useEnableNtfy(): Change<typeof noticeApi.enableNtfy> {
  return useChange(noticeApi.enableNtfy, (account, answer) =>
    writeAnswer(account, noticeApi.ntfy, {}, () => answer),
  );
}

export function useRevokeNtfy(): Change<typeof noticeApi.revokeNtfy> {
  return useChange(noticeApi.revokeNtfy, (account) =>
    writeAnswer(account, noticeApi.ntfy, {}, () => ({ subscription: null })),
  );
}

export function useSendTestAlert(): Change<typeof noticeApi.testAlert> {
  return useChange(noticeApi.testAlert, () => {});
}
