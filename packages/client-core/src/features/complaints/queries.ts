import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { complaintApi } from "@watch/shared/contracts/complaints";
import type { GroupId } from "@watch/shared/contracts/ids";
import { refetchGroup } from "#features/groups/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { type Pages, usePages } from "#platform/query/pages";

export function useComplaints(id: GroupId): UseInfiniteQueryResult<Pages<typeof complaintApi.list>> {
  return usePages(complaintApi.list, { params: { id } }, { stored: false });
}

export function useComplain(): ApiMutation<typeof complaintApi.create> {
  return useApiMutation(complaintApi.create, () => {});
}

export function useSettleComplaint(): ApiMutation<typeof complaintApi.settle> {
  return useApiMutation(complaintApi.settle, refetchGroup);
}
