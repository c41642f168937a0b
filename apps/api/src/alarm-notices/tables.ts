import type { AlarmStatus } from "@watch/shared/contracts/alarm-notices";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "../db/columns";
import { users } from "../people/tables";

/** Its groups are in `feed_entries`. */
export const alarmNotices = pgTable(
  "alarm_notices",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: text().$type<AlarmStatus>().notNull(),
    note: text(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [index().on(table.ownerId, table.createdAt)],
);
