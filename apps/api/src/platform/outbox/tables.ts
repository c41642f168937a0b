import { bigserial, index, integer, jsonb, pgTable, smallint, text } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";

export const outbox = pgTable(
  "outbox",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    job: text().notNull(),
    lane: text().notNull(),
    rank: smallint().notNull(),
    payload: jsonb().notNull(),
    /** Claiming a row moves this ahead. That is the lease: if the worker dies, the row comes due again. */
    dueAt: timestampColumn().notNull(),
    giveUpAt: timestampColumn().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [index().on(table.lane, table.rank, table.id)],
);
