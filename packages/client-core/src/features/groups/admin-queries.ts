import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import {
  groupAdminApi,
  type GroupSummary,
  type RosterEntry,
  type RosterQuery,
} from "@watch/shared/contracts/group-admin";
import type { GroupId } from "@watch/shared/contracts/ids";
import { everyPage } from "#platform/http/every-page";
import type { Account } from "#platform/session/account";
import { useApiQuery } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { refetchGroup } from "./queries";
import { type Pages, usePages } from "#platform/query/pages";

type Api = typeof groupAdminApi;

// Addresses are not stored on the phone, where they would stay after someone stops being a coordinator.
const unstored = { stored: false };

export function useGroupSummary(id: GroupId): UseQueryResult<GroupSummary> {
  return useApiQuery(groupAdminApi.summary, { params: { id } });
}

export function useRoster(
  id: GroupId,
  query: Partial<RosterQuery>,
): UseInfiniteQueryResult<Pages<Api["roster"]>> {
  return usePages(groupAdminApi.roster, { params: { id }, query }, { ...unstored, keepsRows: true });
}

export function fetchRoster(
  { api }: Account,
  id: GroupId,
  query: Partial<RosterQuery>,
): Promise<RosterEntry[]> {
  return everyPage((page) => api(groupAdminApi.roster, { params: { id }, query: { ...query, ...page } }));
}

export function useWaitingPeople(id: GroupId): UseInfiniteQueryResult<Pages<Api["requests"]>> {
  return usePages(groupAdminApi.requests, { params: { id } }, unstored);
}

export function useRemovedPeople(id: GroupId): UseInfiniteQueryResult<Pages<Api["removed"]>> {
  return usePages(groupAdminApi.removed, { params: { id } }, unstored);
}

export function useAdminLog(id: GroupId): UseInfiniteQueryResult<Pages<Api["log"]>> {
  return usePages(groupAdminApi.log, { params: { id } }, unstored);
}

export function useChangeMember(): ApiMutation<Api["changeMember"]> {
  return useApiMutation(groupAdminApi.changeMember, refetchGroup);
}

/** With the caller's own id, this is leaving. */
export function useRemoveMember(): ApiMutation<Api["removeMember"]> {
  return useApiMutation(groupAdminApi.removeMember, refetchGroup);
}

export function useHandOver(): ApiMutation<Api["handOver"]> {
  return useApiMutation(groupAdminApi.handOver, refetchGroup);
}

export function useAnswerRequest(): ApiMutation<Api["decideRequest"]> {
  return useApiMutation(groupAdminApi.decideRequest, refetchGroup);
}

export function useAllowBack(): ApiMutation<Api["allowBack"]> {
  return useApiMutation(groupAdminApi.allowBack, refetchGroup);
}

export function useExportMembers(which: "exportMembers" | "exportRoster"): ApiMutation<Api[typeof which]> {
  return useApiMutation(groupAdminApi[which], refetchGroup);
}
