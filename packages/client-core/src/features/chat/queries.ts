import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import { chatApi, type Conversation } from "@watch/shared/contracts/chat";
import type { ConversationId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { invalidate, useApiQuery, writeCached } from "#platform/query/queries";
import { type ApiMutation, useApiMutation } from "#platform/query/mutations";
import { type Pages, usePages } from "#platform/query/pages";

export function useChats(): UseInfiniteQueryResult<Pages<typeof chatApi.list>> {
  return usePages(chatApi.list, {});
}

/** The list's copy of a chat, which is there offline too. */
export function useListedChat(isWanted: (chat: Conversation) => boolean): Conversation | undefined {
  return useChats()
    .data?.pages.flatMap(({ items }) => items)
    .find(isWanted);
}

export function useChat(id: ConversationId): UseQueryResult<Conversation> {
  return useApiQuery(chatApi.read, { params: { id } });
}

export function useChatMessages(id: ConversationId): UseInfiniteQueryResult<Pages<typeof chatApi.messages>> {
  return usePages(chatApi.messages, { params: { id } });
}

export function useOpenDirectChat(): ApiMutation<typeof chatApi.open> {
  return useApiMutation(chatApi.open, (account, chat) =>
    writeCached(account, chatApi.read, { params: { id: chat.id } }, () => chat),
  );
}

export function useDeleteMessage(): ApiMutation<typeof chatApi.deleteMessage> {
  return useApiMutation(chatApi.deleteMessage, (account) => invalidate(account, pathsUnder(chatApi.list)));
}
