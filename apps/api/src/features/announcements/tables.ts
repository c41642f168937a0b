import type { AttachedFile } from "@watch/shared/contracts/announcements";
import type { AnnouncementId, GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "#features/accounts/tables";
import { groups } from "#features/groups/tables";
import { seq, timestampColumn } from "#platform/db/columns";

export const announcements = pgTable(
  "announcements",
  {
    id: uuid().$type<AnnouncementId>().primaryKey(),
    groupId: uuid()
      .$type<GroupId>()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    authorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    title: text().notNull(),
    text: text().notNull(),
    files: jsonb().$type<AttachedFile[]>().notNull().default([]),
    sectionIds: uuid().array().$type<SectionId[]>().notNull().default([]),
    pinned: boolean().notNull().default(false),
    endsAt: timestampColumn(),
    /** Set by a chore after `endsAt`, so that the current ones lie together in the index. */
    ended: boolean().notNull().default(false),
    /** New whenever what it says changes, so that having read the old words does not count. */
    seq: seq().notNull(),
    createdAt: timestampColumn().notNull(),
    editedAt: timestampColumn(),
    remindedAt: timestampColumn(),
  },
  (table) => [
    index("noticeboard").on(table.groupId, table.ended, table.pinned, table.seq),
    uniqueIndex("one_pinned_notice")
      .on(table.groupId)
      .where(sql`pinned`),
    index()
      .on(table.endsAt)
      .where(sql`not ended`),
    index().on(table.authorId),
  ],
);
export type AnnouncementRow = typeof announcements.$inferSelect;
