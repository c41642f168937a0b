import { chatApi, newChatLine, sendLineEvent } from "@watch/shared/contracts/chat";
import { validate } from "#platform/errors";
import { type Route, route } from "#platform/http/route";
import type { SocketCommand } from "#platform/realtime/sockets";
import { listChats, openDirectChat, readChat } from "./conversations";
import { listLines, markChatRead, removeLine } from "./messages";
import { sendLine } from "./sending";

export const chatRoutes: Route[] = [
  route(chatApi.list, ({ runtime, userId, query }) => listChats(runtime, userId, query)),
  route(chatApi.open, ({ runtime, userId, body }) => openDirectChat(runtime, userId, body)),
  route(chatApi.read, ({ runtime, userId, params }) => readChat(runtime, userId, params.id)),
  route(chatApi.lines, ({ runtime, userId, params, query }) => listLines(runtime, userId, params.id, query)),
  route(chatApi.markRead, ({ runtime, userId, params, body }) =>
    markChatRead(runtime, userId, params.id, body.position),
  ),
  route(chatApi.removeLine, ({ runtime, userId, params }) =>
    removeLine(runtime, userId, params.id, params.messageId),
  ),
];

export const sendLineCommand: SocketCommand = {
  name: sendLineEvent,
  handle: (runtime, { userId }, input) => sendLine(runtime, userId, validate(newChatLine, input)),
};
