import type { AlertKind, AlertOutcome, Door, HelpAnswer, SenderCall } from "@watch/shared/contracts/alerts";
import type { AlertId, GroupId, ReplyId, UserId } from "@watch/shared/contracts/ids";
import type { AlertChannel } from "@watch/shared/contracts/reach";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { seq, timestampColumn } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
import { users } from "#features/accounts/tables";

/** An alert has one feed entry for each of its groups. Those entries decide whom it reaches. */
export const alerts = pgTable(
  "alerts",
  {
    id: uuid().$type<AlertId>().primaryKey(),
    seq: seq().notNull(),
    senderId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    kind: text().$type<AlertKind>().notNull(),
    drill: boolean().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    locatedAt: timestampColumn(),
    homeAddress: text(),
    door: jsonb().$type<Door>(),
    awayFromHome: boolean().notNull(),
    /** The sender has said whether they are at home, so no position changes that. */
    awayStated: boolean().notNull().default(false),
    place: text().notNull().default(""),
    cannotTalk: boolean().notNull(),
    senderCall: text().$type<SenderCall>(),
    note: text().notNull(),
    /** Null while it is active. */
    outcome: text().$type<AlertOutcome>(),
    raisedAt: timestampColumn().notNull(),
    createdAt: timestampColumn().notNull(),
    /** When everyone was last told afresh, whether it was active then or had ended. */
    reopenedAt: timestampColumn(),
    /** How often everyone was told again while it was active. */
    repeatCount: integer().notNull().default(0),
    reopenedAfterEnd: boolean().notNull().default(false),
    /** The latest change that rang for helpers. */
    changed: text().$type<"kind" | "place">(),
    changedAt: timestampColumn(),
    expiresAt: timestampColumn().notNull(),
    resolvedAt: timestampColumn(),
    /** The home address is erased and the position rounded. */
    blurred: boolean().notNull(),
    revision: integer().notNull(),
    memberCount: integer().notNull(),
    deliveredCount: integer().notNull(),
    seenCount: integer().notNull(),
    comingCount: integer().notNull(),
    cannotHelpCount: integer().notNull().default(0),
    called112Count: integer("called_112_count").notNull(),
  },
  (table) => [
    index().on(table.senderId, table.seq),
    index().on(table.createdAt),
    index("alerts_active")
      .on(table.expiresAt)
      .where(sql`outcome is null`),
    index("alerts_to_blur")
      .on(table.resolvedAt)
      .where(sql`not blurred`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

const alertId = () =>
  uuid()
    .$type<AlertId>()
    .notNull()
    .references(() => alerts.id, { onDelete: "cascade" });

const ownerId = () =>
  uuid()
    .$type<UserId>()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** A row appears with a neighbour's first response, so sending an alert writes none. */
export const alertResponses = pgTable(
  "alert_responses",
  {
    alertId: alertId(),
    userId: ownerId(),
    seen: boolean().notNull(),
    answer: text().$type<HelpAnswer>(),
    called112: boolean("called_112").notNull(),
    respondedAt: timestampColumn().notNull(),
    /** Where their first response came from. Null if the app gave it only after a mail or a text had gone. */
    channel: text().$type<AlertChannel>().default("app"),
    /** The alert's revision at the latest change or ending that this helper must not miss. */
    newsRevision: integer(),
    newsSeen: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.alertId, table.userId] }),
    index().on(table.userId),
    index("alert_helpers")
      .on(table.alertId)
      .where(sql`called_112 or answer in ('coming', 'watching')`),
  ],
);

export const alertReplies = pgTable(
  "alert_replies",
  {
    id: uuid().$type<ReplyId>().primaryKey(),
    seq: seq().notNull(),
    alertId: alertId(),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    text: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.alertId, table.seq), index().on(table.authorId, table.id)],
);

export const alertClosures = pgTable(
  "alert_closures",
  {
    alertId: alertId(),
    groupId: uuid()
      .$type<GroupId>()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    closedBy: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    reason: text().notNull(),
    closedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.alertId, table.groupId] })],
);
