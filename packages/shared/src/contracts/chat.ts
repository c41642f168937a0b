import { z } from "zod";
import { t } from "../i18n/translate";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { distinctIds, instant, paragraph } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { namedPerson } from "./sharing";

export const chatMessage = z.object({
  id: ids.message,
  conversationId: ids.conversation,
  /** A later message in the same conversation has a higher position. */
  position: z.number(),
  authorId: ids.user.nullable(),
  authorName: z.string(),
  photoUrl: z.string().nullable(),
  text: z.string(),
  createdAt: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

export const conversation = z.object({
  id: ids.conversation,
  kind: z.enum(["group", "direct"]),
  groupId: ids.group.nullable(),
  /** Of a direct chat. A group's are its members. */
  participantIds: z.array(ids.user),
  /** Those of them who no longer share a group with the caller. New messages do not pass between them. */
  peopleWhoLeft: z.array(namedPerson),
  /** The group's name, or the other people's. */
  title: z.string(),
  /** The other person's, in a chat between two. */
  photoUrl: z.string().nullable(),
  lastLine: chatMessage.nullable(),
  unreadCount: z.number(),
});
export type Conversation = z.output<typeof conversation>;

const newConversation = z.object({
  id: ids.conversation.optional(),
  userIds: distinctIds(ids.user, 1, sizes.peoplePerChat, () => t("Choose at least one person.")),
});
export type NewConversation = z.output<typeof newConversation>;

/** The socket event that sends a message. It is acknowledged with the message once that is stored. */
export const sendMessageEvent = "message:send";
export const newChatMessage = z.object({
  id: ids.message.optional(),
  conversationId: ids.conversation,
  text: paragraph(1, sizes.chatMessage),
});
export type NewChatMessage = z.output<typeof newChatMessage>;

export const chatApi = {
  list: endpoint({
    method: "GET",
    path: "/conversations",
    summary: "List your group and direct chats, the latest first",
    query: pageQuery,
    response: pageOf(conversation),
  }),
  open: endpoint({
    method: "POST",
    path: "/conversations",
    summary: "Start a direct chat with people from your groups, or find the one that you have with them",
    body: newConversation,
    response: conversation,
    errors: [403, 409, 429],
  }),
  read: endpoint({
    method: "GET",
    path: "/conversations/:id",
    summary: "Read a chat",
    response: conversation,
    errors: [403],
  }),
  messages: endpoint({
    method: "GET",
    path: "/conversations/:id/messages",
    summary: "List a chat's messages, newest first",
    query: pageQuery,
    response: pageOf(chatMessage),
    errors: [403],
  }),
  markRead: endpoint({
    method: "POST",
    path: "/conversations/:id/read",
    summary: "Mark a chat as read up to a message's position",
    body: z.object({ position: z.int().nonnegative() }),
    errors: [403],
  }),
  deleteMessage: endpoint({
    method: "DELETE",
    path: "/conversations/:id/messages/:messageId",
    summary: "Delete your own message, or any in a group that you coordinate",
    errors: [403],
  }),
};
