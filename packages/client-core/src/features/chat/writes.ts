import {
  type ChatMessage,
  chatMessage,
  type NewChatMessage,
  sendMessageEvent,
} from "@watch/shared/contracts/chat";
import { tolerant } from "@watch/shared/contracts/tolerance";
import { ApiError } from "#platform/http/errors";
import type { WriteKind } from "#platform/write-queue/write-kind";
import { showMessage } from "./live";

export type OutgoingMessage = Required<NewChatMessage>;

export const messageWrite: WriteKind<OutgoingMessage> = {
  // Queued writes are stored under this name.
  name: "chat line",
  subjectOf: ({ conversationId }) => conversationId,
  async send(account, message) {
    const acknowledgement = await account.live.send<ChatMessage>(sendMessageEvent, message);
    if (!acknowledgement.ok) throw new ApiError(acknowledgement.status, acknowledgement);
    showMessage(account, tolerant(chatMessage).parse(acknowledgement));
  },
};
