import { countAsUnread } from "#features/feed/queries";
import type { Account } from "#platform/session/account";
import { showAlarmNotice } from "./queries";

export function followAlarms(account: Account): void {
  account.live.on("alarm:update", (notice) => {
    if (notice.updatedAt === notice.createdAt) countAsUnread(account, notice.ownerId, notice.groupIds);
    showAlarmNotice(account, notice);
  });
}
