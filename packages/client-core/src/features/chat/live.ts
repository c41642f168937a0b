import { type ChatMessage, chatApi } from "@watch/shared/contracts/chat";
import { pathOf } from "@watch/shared/contracts/paths";
import { refetchIfLoading, invalidate } from "#platform/query/queries";
import { writePages } from "#platform/query/pages";
import type { Account } from "#platform/session/account";

export function showMessage(account: Account, message: ChatMessage): void {
  const params = { id: message.conversationId };
  writePages(account, chatApi.messages, { params }, (messages, pageIndex) => {
    const others = messages.filter(({ id }) => id !== message.id);
    return pageIndex === 0 ? [message, ...others].sort((a, b) => b.position - a.position) : others;
  });
  refetchIfLoading(account, pathOf(chatApi.messages, params));
}

/** Changed here rather than fetched, or each message in a large group would bring thousands of requests. */
function showAsLastLine(account: Account, message: ChatMessage): void {
  const listedIds = new Set<string>();
  writePages(account, chatApi.list, {}, (chats) =>
    chats.map((chat) => {
      listedIds.add(chat.id);
      const isNewer = chat.id === message.conversationId && message.position > (chat.lastLine?.position ?? 0);
      return isNewer ? { ...chat, lastLine: message } : chat;
    }),
  );
  if (listedIds.has(message.conversationId)) refetchIfLoading(account, pathOf(chatApi.list));
  else void invalidate(account, pathOf(chatApi.list));
}

export function followChats(account: Account): void {
  account.live.on("message:new", (message) => {
    showMessage(account, message);
    showAsLastLine(account, message);
  });
}
