import type { UserId } from "@watch/shared/contracts/ids";
import { pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { seq } from "#platform/db/columns";
import { users } from "#features/accounts/tables";

/** A person has seen a subject, and all that happened in it up to a sequence number. */
export const seenMarks = pgTable(
  "seen_marks",
  {
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    subjectId: uuid().notNull(),
    position: seq().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.subjectId] })],
);
