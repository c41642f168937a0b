import type { AlarmId, FeedItemId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { ReportCategory, ReportStatus } from "@watch/shared/contracts/reports";
import { sql } from "drizzle-orm";
import { foreignKey, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { alarmNotices } from "#features/alarms/tables";
import { seq, timestampColumn } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
import { reports } from "#features/reports/tables";
import { users } from "#features/accounts/tables";

/** Which groups a report, an alert or an alarm notice is in. */
export const feedEntries = pgTable(
  "feed_entries",
  {
    itemId: uuid().$type<FeedItemId>().notNull(),
    groupId: uuid()
      .$type<GroupId>()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    type: text().$type<"report" | "alert" | "alarm">().notNull(),
    /** The item's place in feeds: the same in each of its groups. */
    seq: seq().notNull(),
    /** Copied from the item, so that the map finds a group's last month in an index. */
    createdAt: timestampColumn().notNull(),
    /** For alerts: only those who joined before this sequence number may see it. */
    audienceSeq: seq(),
    /** For alerts: while this is set, only the group's coordinators and the sender may see it. */
    heldSince: timestampColumn(),
    /** So that a person's own posts are not counted as unread. */
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    // For reports, so that a filter walks an index. The foreign key keeps both equal to the report's.
    reportCategory: text().$type<ReportCategory>(),
    reportStatus: text().$type<ReportStatus>(),
    /** Repeats `itemId` for an alarm notice, the one item whose row is deleted with its owner's account. */
    alarmNoticeId: uuid()
      .$type<AlarmId>()
      .references(() => alarmNotices.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.groupId] }),
    index().on(table.groupId, table.seq),
    index().on(table.groupId, table.type, table.seq),
    index().on(table.groupId, table.createdAt),
    index().on(table.authorId),
    index().on(table.alarmNoticeId),
    foreignKey({
      name: "entry_follows_report",
      columns: [table.itemId, table.reportCategory, table.reportStatus],
      foreignColumns: [reports.id, reports.category, reports.status],
    })
      .onUpdate("cascade")
      .onDelete("cascade"),
    index("reports_by_category")
      .on(table.groupId, table.reportCategory, table.seq)
      .where(sql`report_category is not null`),
    index("reports_by_status")
      .on(table.groupId, table.reportStatus, table.seq)
      .where(sql`report_status is not null`),
    index("reports_by_category_and_status")
      .on(table.groupId, table.reportCategory, table.reportStatus, table.seq)
      .where(sql`report_category is not null`),
  ],
);
