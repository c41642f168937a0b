import type { EventType } from "@watch/shared/contracts/calendar";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { mark, moment } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
import { users } from "#features/accounts/tables";

export const events = pgTable(
  "events",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    title: text().notNull(),
    type: text().$type<EventType>().notNull(),
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
    note: text(),
  },
  (table) => [index().on(table.ownerId)],
);
export type EventRow = typeof events.$inferSelect;

export const eventGroups = pgTable(
  "event_groups",
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    /** For an away event: only those who joined before this mark may see it. */
    audienceMark: mark(),
    // The event's own, so that a group's month is found in an index.
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.groupId] }),
    index("group_calendar").on(table.groupId, table.endsAt, table.startsAt, table.eventId),
  ],
);

export const eventPeople = pgTable(
  "event_people",
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
