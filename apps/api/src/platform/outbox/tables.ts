import { bigserial, index, integer, jsonb, pgTable, smallint, text, uniqueIndex } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";

export const outbox = pgTable(
  "outbox",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    job: text().notNull(),
    /** A job has one row for each key, so it never runs twice at once for the same key. */
    key: text(),
    /** Grows when a key is queued again. If that happens while the job runs, it runs once more. */
    version: integer().notNull().default(0),
    lane: text().notNull(),
    rank: smallint().notNull(),
    payload: jsonb().notNull(),
    dueAt: timestampColumn().notNull(),
    /** Set while a worker has it. If the worker dies, another takes it after this time. */
    leasedUntil: timestampColumn(),
    giveUpAt: timestampColumn().notNull(),
    attempts: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.lane, table.rank, table.dueAt, table.id),
    uniqueIndex().on(table.job, table.key),
  ],
);

/** The last hour's messages in each lane that has an allowance or a pace. */
export const laneSends = pgTable(
  "lane_sends",
  {
    lane: text().notNull(),
    rank: smallint().notNull(),
    count: smallint().notNull(),
    sentAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.lane, table.sentAt)],
);

/** One row: the time at which the chores last ran. */
export const choreClock = pgTable("chore_clock", {
  id: smallint().primaryKey(),
  ranAt: timestampColumn().notNull(),
});
