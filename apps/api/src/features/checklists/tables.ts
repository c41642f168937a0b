import type { ChecklistId, UserId } from "@watch/shared/contracts/ids";
import type { Item } from "@watch/shared/rules/checklist-items";
import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { seq, timestampColumn } from "#platform/db/columns";
import { users } from "#features/accounts/tables";

export const checklists = pgTable(
  "checklists",
  {
    id: uuid().$type<ChecklistId>().primaryKey(),
    seq: seq().notNull(),
    ownerId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    title: text().notNull(),
    /** In order. They are always read together, and changed one at a time with this row locked. */
    items: jsonb().$type<Item[]>().notNull(),
    updatedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const checklistPeople = pgTable(
  "checklist_people",
  {
    checklistId: uuid()
      .$type<ChecklistId>()
      .notNull()
      .references(() => checklists.id, { onDelete: "cascade" }),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.checklistId, table.userId] }), index().on(table.userId)],
);
