import type { AlarmStatus } from "@watch/shared/contracts/alarms";
import type { AlarmId, UserId } from "@watch/shared/contracts/ids";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";
import { users } from "#features/accounts/tables";

/** Its groups are in `feed_entries`. */
export const alarmNotices = pgTable(
  "alarm_notices",
  {
    id: uuid().$type<AlarmId>().primaryKey(),
    ownerId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: text().$type<AlarmStatus>().notNull(),
    note: text(),
    createdAt: timestampColumn().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId, table.createdAt)],
);
