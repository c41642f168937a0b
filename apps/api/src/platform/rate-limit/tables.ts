import { integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";

export const rateWindows = pgTable(
  "rate_windows",
  {
    rate: text().notNull(),
    holder: text().notNull(),
    spent: integer().notNull(),
    endsAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.rate, table.holder] })],
);
