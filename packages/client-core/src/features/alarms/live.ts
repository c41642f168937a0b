import type { Account } from "#platform/session/account";
import { showAlarmNotice } from "./queries";

export function followAlarms(account: Account): void {
  account.live.on("alarm:update", (notice) => showAlarmNotice(account, notice));
}
