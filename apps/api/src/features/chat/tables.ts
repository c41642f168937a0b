import type { ConversationId, GroupId, MessageId, UserId } from "@watch/shared/contracts/ids";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { seq, timestampColumn } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
import { users } from "#features/accounts/tables";

/** A group's conversation has the group's own id. */
export const conversations = pgTable("conversations", {
  id: uuid().$type<ConversationId>().primaryKey(),
  groupId: uuid()
    .$type<GroupId>()
    .unique()
    .references(() => groups.id, { onDelete: "cascade" }),
  /** A direct chat's sorted participants, so that the same people always get the same chat. */
  participantKey: text().unique(),
  lastSeq: seq().notNull().default(0),
});

/** Of direct chats. A group's chat has its members. */
export const chatParticipants = pgTable(
  "chat_participants",
  {
    conversationId: uuid()
      .$type<ConversationId>()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Until its first message, a chat is listed only for whoever started it. */
    started: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.userId] }), index().on(table.userId)],
);

export const chatMessages = pgTable(
  "chat_messages",
  {
    id: uuid().$type<MessageId>().primaryKey(),
    conversationId: uuid()
      .$type<ConversationId>()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    seq: seq().notNull(),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    text: text().notNull(),
    /** In a direct chat, those who shared no group with the author when it was written. */
    withheldFrom: uuid().array().$type<UserId[]>().notNull().default([]),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.conversationId, table.seq), index().on(table.authorId, table.id)],
);
