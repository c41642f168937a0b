import { type ChatMessage, chatApi } from "@watch/shared/contracts/chat";
import { fillPath } from "@watch/shared/contracts/endpoint";
import { groupApi } from "@watch/shared/contracts/groups";
import { refetchIfLoading, invalidate, writeCached } from "#platform/query/queries";
import { allMyGroups } from "#features/groups/queries";
import { writePages } from "#platform/query/pages";
import type { Account } from "#platform/session/account";

export function showMessage(account: Account, line: ChatMessage): void {
  const params = { id: line.conversationId };
  writePages(account, chatApi.messages, { params }, (lines, pageIndex) => {
    const others = lines.filter(({ id }) => id !== line.id);
    return pageIndex === 0 ? [line, ...others].sort((a, b) => b.position - a.position) : others;
  });
  refetchIfLoading(account, fillPath(chatApi.messages.path, params));
}

/** Counted here rather than fetched, or each line in a large group would bring thousands of requests. */
function countLine(account: Account, line: ChatMessage): void {
  const unreadAfter = (before: number): number => (line.authorId === account.userId ? 0 : before + 1);
  const listedIds = new Set<string>();
  writePages(account, chatApi.list, {}, (chats) =>
    chats.map((chat) => {
      listedIds.add(chat.id);
      const isNews = chat.id === line.conversationId && line.position > (chat.lastLine?.position ?? 0);
      return isNews ? { ...chat, lastLine: line, unreadCount: unreadAfter(chat.unreadCount) } : chat;
    }),
  );
  if (listedIds.has(line.conversationId)) refetchIfLoading(account, chatApi.list.path);
  else void invalidate(account, chatApi.list.path);

  // A group's conversation has the group's id.
  const groupId: string = line.conversationId;
  writeCached(
    account,
    groupApi.list,
    allMyGroups,
    (page) =>
      page && {
        ...page,
        items: page.items.map((group) =>
          group.id === groupId
            ? { ...group, unread: { ...group.unread, chat: unreadAfter(group.unread.chat) } }
            : group,
        ),
      },
  );
}

export function followChats(account: Account): void {
  account.live.on("message:new", (line) => {
    showMessage(account, line);
    countLine(account, line);
  });
}
