import { chatApi, newChatMessage, sendMessageEvent } from "@watch/shared/contracts/chat";
import { validate } from "#platform/errors";
import { type Route, route } from "#platform/http/route";
import type { SocketCommand } from "#platform/realtime/sockets";
import { listChats, openDirectChat, readChat } from "./conversations";
import { listMessages, markChatRead, deleteMessage } from "./messages";
import { sendMessage } from "./sending";

export const chatRoutes: Route[] = [
  route(chatApi.list, ({ runtime, userId, query }) => listChats(runtime, userId, query)),
  route(chatApi.open, ({ runtime, userId, body }) => openDirectChat(runtime, userId, body)),
  route(chatApi.read, ({ runtime, userId, params }) => readChat(runtime, userId, params.id)),
  route(chatApi.messages, ({ runtime, userId, params, query }) =>
    listMessages(runtime, userId, params.id, query),
  ),
  route(chatApi.markRead, ({ runtime, userId, params, body }) =>
    markChatRead(runtime, userId, params.id, body.position),
  ),
  route(chatApi.deleteMessage, ({ runtime, userId, params }) =>
    deleteMessage(runtime, userId, params.id, params.messageId),
  ),
];

export const sendMessageCommand: SocketCommand = {
  name: sendMessageEvent,
  handle: (runtime, { userId }, input) => sendMessage(runtime, userId, validate(newChatMessage, input)),
};
