import type { ChatMessage } from "@watch/shared/contracts/chat";
import { ids, type UserId } from "@watch/shared/contracts/ids";
import type { AppNotification } from "@watch/shared/contracts/notifications";
import { pathOf } from "@watch/shared/contracts/paths";
import { type Unread, unreadApi, type UnreadPost } from "@watch/shared/contracts/unread";
import { withoutSeen } from "@watch/shared/rules/unread";
import { refetchIfLoading, writeCached } from "#platform/query/queries";
import type { Account } from "#platform/session/account";
import { knownAlert } from "#features/alerts/store";
import { marksMadeHere } from "./writes";

function withPost(unread: Unread, { id, type, groupIds: postedTo }: UnreadPost): Unread {
  if (unread.posts.some((post) => post.id === id)) return unread;
  const groupIds = postedTo.filter((groupId) => unread.groups.some((group) => group.id === groupId));
  return {
    ...unread,
    posts: [{ id, type, groupIds }, ...unread.posts],
    groups: unread.groups.map((group) => ({
      ...group,
      postCount: group.postCount + Number(groupIds.includes(group.id)),
    })),
  };
}

function withMessage(unread: Unread, { conversationId: id, position }: ChatMessage): Unread {
  const before = unread.chats.find((chat) => chat.id === id);
  if (before && before.position >= position) return unread;
  const others = unread.chats.filter((chat) => chat !== before);
  return { ...unread, chats: [{ id, position, count: (before?.count ?? 0) + 1 }, ...others] };
}

function withNotification(unread: Unread, { id, subjectId, position, line }: AppNotification): Unread {
  const others = unread.notifications.filter((other) => (other.line ?? other.id) !== (line ?? id));
  return { ...unread, notifications: [{ id, subjectId, position, line }, ...others] };
}

/** What arrives is counted here rather than fetched, or each post in a large group would bring thousands of requests. */
export function followUnread(account: Account): void {
  const { live, userId } = account;

  function change(update: (unread: Unread) => Unread): void {
    // A notification can arrive after what it tells of has been seen.
    writeCached(
      account,
      unreadApi.read,
      {},
      (unread) => unread && withoutSeen(update(unread), marksMadeHere(account)),
    );
    refetchIfLoading(account, pathOf(unreadApi.read));
  }

  function countPost(type: string, post: Omit<UnreadPost, "type">, authorId: UserId | null): void {
    if (authorId !== userId) change((unread) => withPost(unread, { ...post, type }));
  }

  live.on("report:new", (report) => countPost("report", report, report.authorId));
  live.on("alarm:update", (notice) => {
    if (notice.updatedAt === notice.createdAt) countPost("alarm", notice, notice.ownerId);
  });
  live.on("alert:new", (alert) => {
    if (alert.reopenedAt === null) countPost("alert", alert, alert.senderId);
  });
  live.on("alert:responded", ({ id }) =>
    change((unread) => withoutSeen(unread, [{ subjectId: id, position: Infinity }])),
  );
  live.on("message:new", (message) => {
    if (message.authorId !== userId) change((unread) => withMessage(unread, message));
  });
  live.on("notice:new", (notification) => {
    const alert = notification.rings
      ? knownAlert(account, ids.alert.parse(notification.subjectId))
      : undefined;
    if (!alert?.view.myResponse.seen) change((unread) => withNotification(unread, notification));
  });
}
