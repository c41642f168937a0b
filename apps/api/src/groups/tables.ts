import type { GroupRole, GroupType } from "@watch/shared/contracts/groups";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { mark, moment } from "../db/columns";
import { users } from "../people/tables";

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    description: text().notNull(),
    type: text().$type<GroupType>().notNull(),
    rules: text().notNull().default(""),
    emergencyInstructions: text().notNull().default(""),
    inviteCode: text().notNull().unique(),
    archived: boolean().notNull().default(false),
    pinnedNotice: text(),
    memberCount: integer().notNull().default(0),
    createdBy: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.createdBy)],
);
export type GroupRow = typeof groups.$inferSelect;

/** Present members only. Whoever is waiting or removed has no row here, so no query can forget to filter. */
export const memberships = pgTable(
  "memberships",
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text().$type<GroupRole>().notNull(),
    joinedAt: moment().notNull(),
    joinedMark: mark().notNull(),
    feedReadMark: mark().notNull(),
    chatReadMark: mark().notNull(),
    notifyReports: boolean().notNull().default(true),
    notifyAlarms: boolean().notNull().default(true),
    notifyChat: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.joinedMark),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;
