import type { Account } from "#platform/session/account";
import { showReport } from "./queries";

export function followReports(account: Account): void {
  account.live.on("report:new", (report) => showReport(account, report));
}
