import type { Alert } from "@watch/shared/contracts/alerts";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { unanswered } from "#features/alerts/copies";
import { showAlarmNotice } from "#features/alarms/queries";
import { countAsUnread, findInFeeds, placeInFeeds } from "./queries";
import { showReport } from "#features/reports/queries";
import type { Account } from "#platform/session/account";

export function followFeeds(account: Account): void {
  function showAlert(alert: Alert): void {
    const listed = findInFeeds(account, "alert", alert.id);
    // A row follows its own alert's progress. The feeds need only what lasts.
    if (listed?.status === alert.status && listed.groupIds.length === alert.groupIds.length) return;
    placeInFeeds(account, { ...unanswered, ...listed, ...alert, type: "alert" });
  }

  function count(authorId: UserId | null, groupIds: GroupId[]): void {
    if (authorId !== account.userId) countAsUnread(account, groupIds);
  }

  account.live.on("report:new", (report) => {
    count(report.authorId, report.groupIds);
    showReport(account, report);
  });
  account.live.on("alarm:update", (notice) => {
    if (notice.updatedAt === notice.createdAt) count(notice.ownerId, notice.groupIds);
    showAlarmNotice(account, notice);
  });
  account.live.on("alert:new", (alert) => {
    if (alert.reopenedAt === null) count(alert.senderId, alert.groupIds);
    showAlert(alert);
  });
  account.live.on("alert:update", showAlert);
}
