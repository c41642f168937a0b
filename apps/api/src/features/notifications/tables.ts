import type { GroupId, NotificationId, SessionId, UserId } from "@watch/shared/contracts/ids";
import type { NotificationTopic } from "@watch/shared/contracts/notifications";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions } from "#features/accounts/session-tables";
import { seq, timestampColumn } from "#platform/db/columns";
import { users } from "#features/accounts/tables";

/** A token names one installation of the app, and belongs to whoever signed in there last. */
export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .$type<SessionId>()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.sessionId)],
);

/** One row however many people it went to, so that telling 2,000 is one write. */
export const notices = pgTable(
  "notices",
  {
    id: uuid().$type<NotificationId>().primaryKey(),
    seq: seq().notNull(),
    recipientIds: uuid().$type<UserId>().array().notNull(),
    /** A recipient keeps it only while they are in one of these. Empty for a personal notice. */
    groupIds: uuid().$type<GroupId>().array().notNull(),
    topic: text().$type<NotificationTopic>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    path: text().notNull(),
    subjectId: uuid().notNull(),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "cascade" }),
    rings: boolean().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().using("gin", table.recipientIds),
    index().on(table.authorId),
    index().on(table.subjectId),
    index().on(table.topic, table.createdAt),
  ],
);

export const noticeReaders = pgTable("notice_readers", {
  userId: uuid()
    .$type<UserId>()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  readSeq: seq().notNull(),
});

/** It ends with its session, so that a phone which changes hands stops ringing for its last owner. */
export const ntfyTopics = pgTable(
  "ntfy_topics",
  {
    userId: uuid()
      .$type<UserId>()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    sessionId: uuid()
      .$type<SessionId>()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    fingerprint: text().notNull().unique(),
    sealedTopic: text().notNull(),
    /** Nothing older is replayed. */
    sinceSeq: seq().notNull(),
    heardAt: timestampColumn(),
  },
  (table) => [index().on(table.sessionId)],
);
