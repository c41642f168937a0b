import type { Alert } from "@watch/shared/contracts/alerts";
import { findInFeeds, placeInFeeds } from "#features/feed/queries";
import type { Account } from "#platform/session/account";
import { unanswered } from "./merge";

export function followAlertsInFeeds(account: Account): void {
  function showAlert(alert: Alert): void {
    const listed = findInFeeds(account, "alert", alert.id);
    // A row reads live progress from the alert store, so the feed's copy changes only with status or groups.
    if (listed?.status === alert.status && listed.groupIds.length === alert.groupIds.length) return;
    placeInFeeds(account, { ...unanswered, ...listed, ...alert, type: "alert" });
  }

  account.live.on("alert:new", showAlert);
  account.live.on("alert:update", showAlert);
}
