import type { GroupId, SectionId } from "@watch/shared/contracts/ids";
import { type Section, sectionApi } from "@watch/shared/contracts/sections";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { readCached, useApiQuery } from "#platform/query/queries";
import type { Account } from "#platform/session/account";
import { refetchGroup } from "./queries";

const none: Section[] = [];

/** Empty until they are loaded, as for a group that has none. */
export function useSections(id: GroupId): Section[] {
  return useApiQuery(sectionApi.list, { params: { id } }).data?.items ?? none;
}

export function knownSectionIds(account: Account, id: GroupId): SectionId[] {
  return readCached(account, sectionApi.list, { params: { id } })?.items.map((section) => section.id) ?? [];
}

export function useCreateSection(): ApiMutation<typeof sectionApi.create> {
  return useApiMutation(sectionApi.create, refetchGroup);
}

export function useAssignSection(): ApiMutation<typeof sectionApi.assign> {
  return useApiMutation(sectionApi.assign, refetchGroup);
}

export function useRenameSection(): ApiMutation<typeof sectionApi.rename> {
  return useApiMutation(sectionApi.rename, refetchGroup);
}

export function useDeleteSection(): ApiMutation<typeof sectionApi.delete> {
  return useApiMutation(sectionApi.delete, refetchGroup);
}
