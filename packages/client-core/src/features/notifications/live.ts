import { notificationApi } from "@watch/shared/contracts/notifications";
import { pathOf } from "@watch/shared/contracts/paths";
import { invalidate, refetchIfLoading } from "#platform/query/queries";
import { writePages } from "#platform/query/pages";
import type { Account } from "#platform/session/account";

const tokenKey = "installation-id";

/** With no push vendor, the token is an id of our own. It belongs to one account, and goes when they sign out. */
async function registerInstallation(account: Account): Promise<void> {
  const token = (await account.storage.getItem(tokenKey)) ?? account.newId();
  await account.storage.setItem(tokenKey, token);
  await account.api(notificationApi.registerToken, { body: { token } });
}

export function followNotifications(account: Account): void {
  account.live.on("notice:new", (notification) => {
    writePages(account, notificationApi.list, {}, (items, pageIndex) => {
      const others = items.filter(({ id, line }) => (line ?? id) !== (notification.line ?? notification.id));
      return pageIndex === 0 ? [{ ...notification, read: false }, ...others] : others;
    });
    // Only the server can count the people in a line of joins.
    if (notification.topic === "group" && notification.line)
      void invalidate(account, pathOf(notificationApi.list));
    else refetchIfLoading(account, pathOf(notificationApi.list));
  });

  let registration: Promise<void> | undefined;
  account.onWake(() => {
    registration ??= registerInstallation(account).catch(() => (registration = undefined));
  });
}
