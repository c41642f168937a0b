import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  type Invitation,
  invitationApi,
  type InvitationCounts,
  type InvitationFilter,
  type InvitationQuery,
} from "@watch/shared/contracts/invitations";
import type { GroupId } from "@watch/shared/contracts/ids";
import { groupApi } from "@watch/shared/contracts/groups";
import type { ListCorrections, ResidentList } from "@watch/shared/contracts/resident-lists";
import { everyPage } from "#platform/http/every-page";
import type { Account } from "#platform/session/account";
import { useAccount } from "#platform/session/hooks";
import { apiQuery } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { refetchGroup } from "#features/groups/queries";
import { type Pages, usePages } from "#platform/query/pages";

const PROGRESS_MS = 1500;
const UPLOAD_TIMEOUT_MS = 60_000;

/** Polls while mail is going out, which costs less than a socket event for each of 2,000 mails. */
export function useInvitationCounts(id: GroupId): UseQueryResult<InvitationCounts> {
  const account = useAccount();
  return useQuery(
    {
      ...apiQuery(account, invitationApi.counts, { params: { id } }),
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data?.queued && !state.error ? PROGRESS_MS : false),
    },
    account.queryClient,
  );
}

export function useInvitations(
  id: GroupId,
  status: InvitationFilter,
  search: string,
): UseInfiniteQueryResult<Pages<typeof invitationApi.list>> {
  return usePages(invitationApi.list, { params: { id }, query: { status, search } }, { stored: false });
}

export function useResidentsOnPaper(
  id: GroupId,
  query: Pick<InvitationQuery, "search" | "sectionId">,
): UseInfiniteQueryResult<Pages<typeof invitationApi.list>> {
  return usePages(
    invitationApi.list,
    { params: { id }, query: { ...query, status: "residents" } },
    { stored: false },
  );
}

/** Every page, for printing. */
export function fetchInvitations(
  { api }: Account,
  id: GroupId,
  status: InvitationFilter,
): Promise<Invitation[]> {
  return everyPage((page) => api(invitationApi.list, { params: { id }, query: { ...page, status } }));
}

export type ListPreviewInput = ListCorrections & { content: ArrayBuffer | string };

export function useListPreview(id: GroupId): UseMutationResult<ResidentList, Error, ListPreviewInput> {
  const { api, queryClient } = useAccount();
  return useMutation(
    {
      gcTime: 0,
      mutationFn: ({ content, columns, sheet, sectionColumn }) =>
        api(
          invitationApi.preview,
          { params: { id }, query: { columns: columns?.join(), sheet, sectionColumn }, body: content },
          { timeoutMs: UPLOAD_TIMEOUT_MS },
        ),
    },
    queryClient,
  );
}

export function useRegenerateCode(): ApiMutation<typeof groupApi.regenerateCode> {
  return useApiMutation(groupApi.regenerateCode, refetchGroup);
}

export function useApplyListChanges(): ApiMutation<typeof invitationApi.applyList> {
  return useApiMutation(invitationApi.applyList, refetchGroup);
}

export function useInvite(): ApiMutation<typeof invitationApi.create> {
  return useApiMutation(invitationApi.create, refetchGroup);
}

export function useResendInvitation(): ApiMutation<typeof invitationApi.resend> {
  return useApiMutation(invitationApi.resend, refetchGroup);
}

export function useResendAllInvitations(): ApiMutation<typeof invitationApi.resendAll> {
  return useApiMutation(invitationApi.resendAll, refetchGroup);
}

export function useRevokeInvitation(): ApiMutation<typeof invitationApi.revoke> {
  return useApiMutation(invitationApi.revoke, refetchGroup);
}

export function useCorrectInvitation(): ApiMutation<typeof invitationApi.correct> {
  return useApiMutation(invitationApi.correct, refetchGroup);
}

export function useNewSheet(): ApiMutation<typeof invitationApi.newSheet> {
  return useApiMutation(invitationApi.newSheet, refetchGroup);
}
