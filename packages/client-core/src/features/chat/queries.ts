import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { chatApi, type Conversation } from "@watch/shared/contracts/chat";
import { refetchPaths, useAnswer, writeAnswer } from "#platform/query/queries";
import { type Change, useChange } from "#platform/query/mutations";
import { type Pages, usePages } from "#platform/query/pages";

export function useChats(): UseInfiniteQueryResult<Pages<typeof chatApi.list>> {
  return usePages(chatApi.list, {});
}

export function useUnreadLineCount(): number {
  const chats = useChats().data?.pages.flatMap(({ items }) => items) ?? [];
  return chats.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export function useChat(id: string): UseQueryResult<Conversation> {
  return useAnswer(chatApi.read, { params: { id } });
}

export function useChatLines(id: string): UseInfiniteQueryResult<Pages<typeof chatApi.lines>> {
  return usePages(chatApi.lines, { params: { id } });
}

export function useOpenDirectChat(): Change<typeof chatApi.open> {
  return useChange(chatApi.open, (account, chat) =>
    writeAnswer(account, chatApi.read, { params: { id: chat.id } }, () => chat),
  );
}

/** The server tells every device of theirs, this one too, to fetch the counts again. */
export function useMarkChatRead(): Change<typeof chatApi.markRead> {
  return useChange(chatApi.markRead, () => {});
}

export function useRemoveLine(): Change<typeof chatApi.removeLine> {
  return useChange(chatApi.removeLine, (account) => refetchPaths(account, "/conversations/*"));
}
