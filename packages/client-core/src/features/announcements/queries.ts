import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { type Announcement, announcementApi, type Readership } from "@watch/shared/contracts/announcements";
import { groupApi } from "@watch/shared/contracts/groups";
import type { AnnouncementId, GroupId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { uploadApi } from "@watch/shared/contracts/uploads";
import { UPLOAD_TIMEOUT_MS } from "#features/uploads/kept-photos";
import { isFinalError } from "#platform/http/errors";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { type Pages, usePages } from "#platform/query/pages";
import { invalidate, useApiQuery, writeCached } from "#platform/query/queries";
import type { Account } from "#platform/session/account";

type Api = typeof announcementApi;

/** Without a group, the current announcements of all groups. */
export function useAnnouncements(id?: GroupId, ended = false): UseInfiniteQueryResult<Pages<Api["mine"]>> {
  const all = usePages(announcementApi.mine, {}, { enabled: !id });
  const input = { params: { id: id as GroupId }, query: { ended: String(ended) } };
  const ofGroup = usePages(announcementApi.list, input, { enabled: Boolean(id) });
  return id ? ofGroup : all;
}

/** Home's copy stands in until its own has come, so that it opens offline. */
export function useAnnouncement(id: AnnouncementId): UseQueryResult<Announcement> {
  const own = useApiQuery(announcementApi.read, { params: { id } });
  const listed = useAnnouncements()
    .data?.pages.flatMap(({ items }) => items)
    .find((item) => item.id === id);
  return own.data || isFinalError(own.error) ? own : ({ ...own, data: listed } as typeof own);
}

export function useReadership(id: AnnouncementId): UseQueryResult<Readership> {
  return useApiQuery(announcementApi.readership, { params: { id } }, { stored: false });
}

export function useNonReaders(id: AnnouncementId): UseInfiniteQueryResult<Pages<Api["nonReaders"]>> {
  return usePages(announcementApi.nonReaders, { params: { id } }, { stored: false });
}

function refetchBoards(account: Account): Promise<void> {
  return invalidate(account, pathsUnder(announcementApi.mine), pathsUnder(groupApi.list));
}

function cacheAnnouncement(account: Account, saved: Announcement): void {
  writeCached(account, announcementApi.read, { params: { id: saved.id } }, () => saved);
  void refetchBoards(account);
}

export function useCreateAnnouncement(): ApiMutation<Api["create"]> {
  return useApiMutation(announcementApi.create, cacheAnnouncement);
}

export function useChangeAnnouncement(): ApiMutation<Api["change"]> {
  return useApiMutation(announcementApi.change, cacheAnnouncement);
}

export function useDeleteAnnouncement(): ApiMutation<Api["delete"]> {
  return useApiMutation(announcementApi.delete, refetchBoards);
}

export function useRemind(): ApiMutation<Api["remind"]> {
  return useApiMutation(announcementApi.remind, refetchBoards);
}

/** Gives the url to attach. */
export async function uploadPdf({ api }: Account, body: ArrayBuffer): Promise<string> {
  return (await api(uploadApi.sendDocument, { body }, { timeoutMs: UPLOAD_TIMEOUT_MS })).url;
}
