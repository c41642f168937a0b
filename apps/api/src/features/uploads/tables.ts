import type { AnnouncementId, ReportId, UploadId, UserId } from "@watch/shared/contracts/ids";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";
import { users } from "#features/accounts/tables";
import { reports } from "#features/reports/tables";
import { announcements } from "#features/announcements/tables";
import type { AttachedFile } from "@watch/shared/contracts/announcements";

/** A row is made before its file and deleted after it, so no file is ever left without one. */
export const uploads = pgTable(
  "uploads",
  {
    id: uuid().$type<UploadId>().primaryKey(),
    ownerId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    reportId: uuid()
      .$type<ReportId>()
      .references(() => reports.id),
    /** An announcement's files are the group's, so they have no owner. */
    announcementId: uuid()
      .$type<AnnouncementId>()
      .references(() => announcements.id, { onDelete: "set null" }),
    format: text().$type<AttachedFile["format"]>().notNull().default("jpg"),
    /** Null while it is attached: to its report or announcement, or else to its owner's profile. */
    expiresAt: timestampColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.reportId),
    index().on(table.reportId),
    index().on(table.announcementId),
    index().on(table.expiresAt),
  ],
);
