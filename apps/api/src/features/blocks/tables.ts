import type { UserId } from "@watch/shared/contracts/ids";
import { boolean, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { users } from "#features/accounts/tables";
import { seq, timestampColumn } from "#platform/db/columns";

const personId = () =>
  uuid()
    .$type<UserId>()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const blocks = pgTable(
  "blocks",
  {
    blockerId: personId(),
    blockedId: personId(),
    /** The blocker still gets the blocked person's alerts. */
    receiveAlerts: boolean().notNull(),
    seq: seq().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);
