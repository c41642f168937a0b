import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type Report, reportApi } from "@watch/shared/contracts/reports";
import type { ReportId } from "@watch/shared/contracts/ids";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { feedPaths } from "@watch/shared/contracts/feed";
import type { Account } from "#platform/session/account";
import { invalidate, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { type ItemQuery, useFeedItem } from "#features/feed/feed-item";
import { placeInFeeds } from "#features/feed/queries";
import { type Pages, usePages } from "#platform/query/pages";

export function showReport(account: Account, report: Report): void {
  // The response to a repeated post of a deleted report is in no group.
  if (report.groupIds.length > 0) placeInFeeds(account, { ...report, type: "report" });
}

export function useReport(id: ReportId): ItemQuery<Report> {
  return useFeedItem(reportApi.read, "report", id);
}

export function useChangeReport(): ApiMutation<typeof reportApi.change> {
  return useApiMutation(reportApi.change, (account, report, { params }) => {
    writeCached(account, reportApi.read, { params }, () => report);
    showReport(account, report);
  });
}

export function useDeleteReport({ groupIds }: Report): ApiMutation<typeof reportApi.delete> {
  return useApiMutation(reportApi.delete, (account) =>
    invalidate(account, ...feedPaths(groupIds), pathsUnder(reportApi.list)),
  );
}

export function useComments(id: ReportId): UseInfiniteQueryResult<Pages<typeof reportApi.comments>> {
  return usePages(reportApi.comments, { params: { id } });
}

function refetchComments(
  account: Account,
  _: unknown,
  { params }: { params: { id: ReportId } },
): Promise<void> {
  return invalidate(account, pathOf(reportApi.comments, params));
}

export function useAddComment(): ApiMutation<typeof reportApi.comment> {
  return useApiMutation(reportApi.comment, refetchComments);
}

export function useDeleteComment(): ApiMutation<typeof reportApi.deleteComment> {
  return useApiMutation(reportApi.deleteComment, refetchComments);
}
