import type { AlertId, GroupId, NotificationId, SessionId, UserId } from "@watch/shared/contracts/ids";
import type { NewsFrequency, NotificationTopic } from "@watch/shared/contracts/notifications";
import type { NotificationKind } from "@watch/shared/rules/notification-kinds";
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { sessions } from "#features/accounts/session-tables";
import { alerts } from "#features/alerts/tables";
import { seq, timestampColumn } from "#platform/db/columns";
import { confirmationColumns, users } from "#features/accounts/tables";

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
export const notifications = pgTable(
  "notifications",
  {
    id: uuid().$type<NotificationId>().primaryKey(),
    /** The order in which they were stored. */
    seq: seq().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    params: jsonb().notNull(),
    recipientIds: uuid().$type<UserId>().array().notNull(),
    /** A recipient keeps it only while they are in one of these. Empty if it depends on no group. */
    groupIds: uuid().$type<GroupId>().array().notNull(),
    /** Taken when it was queued. A membership that began later does not count. */
    audienceSeq: seq().notNull(),
    /** Seeing its subject up to here reads it. Null if only the inbox shows it. */
    position: seq(),
    // These three follow from the kind and params. They are columns so that they can be indexed.
    topic: text().$type<NotificationTopic>().notNull(),
    subjectId: uuid().notNull(),
    line: text(),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "cascade" }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().using("gin", table.recipientIds),
    index().on(table.authorId),
    index().on(table.subjectId),
    index().on(table.line, table.seq),
    index().on(table.topic, table.createdAt),
  ],
);

/** Those that have been sent to open apps. Updating the notification instead would index its recipients again. */
export const pushedNotifications = pgTable("pushed_notifications", {
  notificationId: uuid()
    .$type<NotificationId>()
    .primaryKey()
    .references(() => notifications.id, { onDelete: "cascade" }),
});

/** What each person is owed, and has been sent, about an alert by mail or by text. */
export const alertMessages = pgTable(
  "alert_messages",
  {
    alertId: uuid()
      .$type<AlertId>()
      .notNull()
      .references(() => alerts.id, { onDelete: "cascade" }),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    channel: text().$type<"mail" | "sms">().notNull(),
    /** Why a message is still to go. Its words are read from the alert when it does. */
    owed: text().$type<"call" | "reply" | "place" | "kind" | "ending">(),
    /** The sequence number of the latest notification that set `owed`. */
    seq: seq().notNull(),
    sent: boolean().notNull().default(false),
    /** When they were last sent this call for help. Null for a drill, and once they know its ending. */
    calledAt: timestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.alertId, table.userId, table.channel] }),
    index().on(table.userId),
  ],
);
export type AlertMessageRow = typeof alertMessages.$inferSelect;

/** A confirmed number goes on getting texts until the next one is confirmed. */
export const phoneNumbers = pgTable("phone_numbers", { ...confirmationColumns(), confirmed: text() });

/** Who has had each notification in view in their inbox. */
export const seenNotifications = pgTable(
  "seen_notifications",
  {
    notificationId: uuid()
      .$type<NotificationId>()
      .notNull()
      .references(() => notifications.id, { onDelete: "cascade" }),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.notificationId, table.userId] }), index().on(table.userId)],
);

/** Someone with no row has chosen nothing, and has not been mailed news yet. */
export const newsMailings = pgTable("news_mailings", {
  userId: uuid()
    .$type<UserId>()
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  frequency: text().$type<NewsFrequency>().notNull().default("soon"),
  mailedAt: timestampColumn(),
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
