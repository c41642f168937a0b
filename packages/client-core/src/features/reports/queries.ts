import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { type Report, reportApi } from "@watch/shared/contracts/reports";
import type { Account } from "#platform/session/account";
import { refetchPaths, writeAnswer } from "#platform/query/queries";
import { type Change, useChange } from "#platform/query/mutations";
import { type ItemQuery, useFeedItem } from "#features/feed/feed-item";
import { feedPaths, placeInFeeds } from "#features/feed/queries";
import { type Pages, usePages } from "#platform/query/pages";

export function showReport(account: Account, report: Report): void {
  placeInFeeds(account, { ...report, type: "report" });
}

export function useReport(id: string): ItemQuery<Report> {
  return useFeedItem(reportApi.read, "report", id);
}

export function useSetReportStatus(): Change<typeof reportApi.change> {
  return useChange(reportApi.change, (account, report, { params }) => {
    writeAnswer(account, reportApi.read, { params }, () => report);
    showReport(account, report);
  });
}

export function useDeleteReport({ groupIds }: Report): Change<typeof reportApi.remove> {
  return useChange(reportApi.remove, (account) =>
    refetchPaths(account, ...feedPaths(groupIds), "/reports/*"),
  );
}

export function useComments(id: string): UseInfiniteQueryResult<Pages<typeof reportApi.comments>> {
  return usePages(reportApi.comments, { params: { id } });
}

function refetchComments(
  account: Account,
  _: unknown,
  { params }: { params: { id: string } },
): Promise<void> {
  return refetchPaths(account, `/reports/${params.id}/comments`);
}

export function useAddComment(): Change<typeof reportApi.comment> {
  return useChange(reportApi.comment, refetchComments);
}

export function useDeleteComment(): Change<typeof reportApi.removeComment> {
  return useChange(reportApi.removeComment, refetchComments);
}
