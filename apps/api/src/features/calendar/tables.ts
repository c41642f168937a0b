import type { EventType } from "@watch/shared/contracts/calendar";
import type { EventId, GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { seq, timestampColumn } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
import { users } from "#features/accounts/tables";

export const events = pgTable(
  "events",
  {
    id: uuid().$type<EventId>().primaryKey(),
    ownerId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    /** Its maker has left, and it is now the group's. `ownerId` then serves only their blocks. */
    ownerLeft: boolean().notNull().default(false),
    editorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    title: text().notNull(),
    type: text().$type<EventType>().notNull(),
    startsAt: timestampColumn().notNull(),
    endsAt: timestampColumn().notNull(),
    allDay: boolean().notNull().default(false),
    note: text(),
  },
  (table) => [index().on(table.ownerId), index().on(table.editorId)],
);
export type EventRow = typeof events.$inferSelect;

export const eventGroups = pgTable(
  "event_groups",
  {
    eventId: uuid()
      .$type<EventId>()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    groupId: uuid()
      .$type<GroupId>()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    /** For an away event: only those who joined before this sequence number may see it. */
    audienceSeq: seq(),
    sectionIds: uuid().array().$type<SectionId[]>().notNull().default([]),
    // Copied from the event, so that a group's month is found in an index.
    startsAt: timestampColumn().notNull(),
    endsAt: timestampColumn().notNull(),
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
      .$type<EventId>()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
