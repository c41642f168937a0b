import type { CommentId, GroupId, ReportId, UserId } from "@watch/shared/contracts/ids";
import type { ReportCategory, ReportStatus } from "@watch/shared/contracts/reports";
import { doublePrecision, index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { seq, timestampColumn } from "#platform/db/columns";
import { users } from "#features/accounts/tables";

/** Its groups are in `feed_entries`. */
export const reports = pgTable(
  "reports",
  {
    id: uuid().$type<ReportId>().primaryKey(),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    category: text().$type<ReportCategory>().notNull(),
    description: text().notNull(),
    occurredAt: timestampColumn().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    place: text(),
    photoUrls: text().array().notNull(),
    status: text().$type<ReportStatus>().notNull(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
    editedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.authorId),
    index().on(table.createdAt),
    unique("report_as_filtered").on(table.id, table.category, table.status),
  ],
);

export const reportComments = pgTable(
  "report_comments",
  {
    id: uuid().$type<CommentId>().primaryKey(),
    reportId: uuid()
      .$type<ReportId>()
      .notNull()
      .references(() => reports.id, { onDelete: "cascade" }),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    text: text().notNull(),
    /** Those of the report's groups that its writer was in. Only they and the report's author read it. */
    groupIds: uuid().array().$type<GroupId[]>().notNull().default([]),
    seq: seq().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.reportId, table.seq), index().on(table.authorId, table.id)],
);
