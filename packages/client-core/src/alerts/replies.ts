import { alertApi, type AlertReply } from "@watch/shared/contracts/alerts";
import { atPaths, keyOf, refetchPaths } from "../queries/answers";
import { writePages } from "../queries/pages";
import type { Account } from "../session/account";

export function keepReply(account: Account, reply: AlertReply): void {
  const thread = { params: { id: reply.alertId } };
  writePages(account, alertApi.replies, thread, (items, pageIndex) => {
    const others = items.filter(({ id }) => id !== reply.id);
    if (pageIndex > 0) return others;
    return [reply, ...others].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  });
  // A request that is under way may have been answered before this reply, and would wipe it out.
  const [path] = keyOf(alertApi.replies, thread);
  if (account.queryClient.isFetching(atPaths(path)) > 0) void refetchPaths(account, path);
}
