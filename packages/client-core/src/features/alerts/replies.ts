import { alertApi, type AlertReply } from "@watch/shared/contracts/alerts";
import { pathOf } from "@watch/shared/contracts/paths";
import { refetchIfLoading } from "#platform/query/queries";
import { writePages } from "#platform/query/pages";
import type { Account } from "#platform/session/account";

export function cacheReply(account: Account, reply: AlertReply): void {
  const thread = { params: { id: reply.alertId } };
  writePages(account, alertApi.replies, thread, (items, pageIndex) => {
    const others = items.filter(({ id }) => id !== reply.id);
    if (pageIndex > 0) return others;
    return [reply, ...others].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  });
  refetchIfLoading(account, pathOf(alertApi.replies, thread.params));
}
