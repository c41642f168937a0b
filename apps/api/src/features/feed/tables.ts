import type { AlarmId, FeedItemId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { alarmNotices } from "#features/alarms/tables";
import { seq, timestampColumn } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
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
  ],
);
