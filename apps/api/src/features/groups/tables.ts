import type { AdminAction } from "@watch/shared/contracts/group-admin";
import type { GroupRole, GroupType } from "@watch/shared/contracts/groups";
import type { GroupId, SectionId, UserId } from "@watch/shared/contracts/ids";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { bytewiseText, seq, timestampColumn } from "#platform/db/columns";
import { users } from "#features/accounts/tables";
import { sql } from "drizzle-orm";

export const groups = pgTable(
  "groups",
  {
    id: uuid().$type<GroupId>().primaryKey(),
    name: text().notNull(),
    description: text().notNull(),
    type: text().$type<GroupType>().notNull(),
    rules: text().notNull().default(""),
    emergencyInstructions: text().notNull().default(""),
    inviteCode: text().notNull().unique(),
    archived: boolean().notNull().default(false),
    /** Trusted with the server's mail: see `established.ts`. */
    established: boolean().notNull().default(false),
    approvalRequired: boolean().notNull().default(false),
    /** False lets only coordinators write in the chat. */
    language: text().$type<Language>().notNull().default("en"),
    chatOpen: boolean().notNull().default(true),
    firstStepsHidden: boolean().notNull().default(false),
    memberCount: integer().notNull().default(0),
    createdBy: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.createdBy)],
);
export type GroupRow = typeof groups.$inferSelect;

const groupId = () =>
  uuid()
    .$type<GroupId>()
    .notNull()
    .references(() => groups.id, { onDelete: "cascade" });

const nonMemberId = () =>
  uuid()
    .$type<UserId>()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const sections = pgTable(
  "sections",
  {
    id: uuid().$type<SectionId>().primaryKey(),
    groupId: groupId(),
    name: text().notNull(),
    nameOrder: bytewiseText().notNull(),
  },
  (table) => [index().on(table.groupId, table.nameOrder)],
);

const sectionId = () =>
  uuid()
    .$type<SectionId>()
    .references(() => sections.id, { onDelete: "set null" });

/** Current members only. Someone who is waiting or removed has no row here, so no query can forget to filter. */
export const memberships = pgTable(
  "memberships",
  {
    groupId: groupId(),
    userId: uuid()
      .$type<UserId>()
      .notNull()
      .references(() => users.id),
    role: text().$type<GroupRole>().notNull(),
    /** Only a coordinator has one. */
    title: text(),
    addressLabel: text(),
    sectionId: sectionId(),
    // From `roster-keys.ts`.
    nameOrder: bytewiseText().notNull(),
    nordicOrder: bytewiseText().notNull(),
    nameSearch: text().notNull(),
    addressOrder: bytewiseText().notNull(),
    addressSearch: text().notNull(),
    /** Until then they cannot post in the group. Their alerts still go. */
    pausedUntil: timestampColumn(),
    joinedAt: timestampColumn().notNull(),
    joinedSeq: seq().notNull(),
    notifyReports: boolean().notNull().default(true),
    notifyAlarms: boolean().notNull().default(true),
    notifyChat: boolean().notNull().default(true),
    /** Their alerts go to the coordinators first. */
    alertsToCoordinators: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId, table.joinedSeq),
    index("members_by_role").on(table.groupId, table.role, table.nameOrder, table.userId),
    index("members_by_name").on(table.groupId, table.nameOrder, table.addressOrder, table.userId),
    index("members_by_address").on(table.groupId, table.addressOrder, table.nameOrder, table.userId),
    index("members_by_joining").on(table.groupId, table.joinedSeq, table.userId),
    index("section_by_name").on(
      table.sectionId,
      table.groupId,
      table.nameOrder,
      table.addressOrder,
      table.userId,
    ),
    index("section_by_address").on(
      table.sectionId,
      table.groupId,
      table.addressOrder,
      table.nameOrder,
      table.userId,
    ),
    index("members_by_role_nordic").on(table.groupId, table.role, table.nordicOrder, table.userId),
    index("members_by_name_nordic").on(table.groupId, table.nordicOrder, table.addressOrder, table.userId),
    index("section_by_name_nordic").on(
      table.sectionId,
      table.groupId,
      table.nordicOrder,
      table.addressOrder,
      table.userId,
    ),
    index("section_by_joining").on(table.sectionId, table.groupId, table.joinedSeq, table.userId),
  ],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** How the name of each member looks. A row outlasts the membership, as their posts do. */
export const knownNames = pgTable(
  "known_names",
  {
    groupId: groupId(),
    userId: nonMemberId(),
    /** From `lookOf`, which SQL cannot work out. A migration leaves it null, for a chore to fill in. */
    look: bytewiseText(),
    /** When they came by this name in the group. */
    seq: seq().notNull(),
    /** Someone else on the server has had such a name. Only these rows are searched for namesakes. */
    common: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.userId] }),
    index().on(table.userId),
    index().on(table.look, table.common),
    index("common_names")
      .on(table.groupId)
      .where(sql`${table.common}`),
  ],
);

export const joinRequests = pgTable(
  "join_requests",
  {
    groupId: groupId(),
    userId: nonMemberId(),
    addressLabel: text(),
    seq: seq().notNull(),
    requestedAt: timestampColumn().notNull(),
    /** A declined request stays until its owner has seen that and cleared it. */
    declined: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

/** People whom no code or invitation lets back in. */
export const removals = pgTable(
  "removals",
  {
    groupId: groupId(),
    userId: nonMemberId(),
    addressLabel: text(),
    sectionId: sectionId(),
    seq: seq().notNull(),
    removedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

/** The places of people who were allowed back, until they join again. */
export const keptPlaces = pgTable(
  "kept_places",
  { groupId: groupId(), userId: nonMemberId(), addressLabel: text(), sectionId: sectionId() },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

/** The pause of someone who has left, so that leaving and joining again does not end it. */
export const leftPauses = pgTable(
  "left_pauses",
  { groupId: groupId(), userId: nonMemberId(), pausedUntil: timestampColumn() },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

/** It holds ids and no names, so a deleted account leaves nothing of itself here. */
export const adminLog = pgTable(
  "admin_log",
  {
    groupId: groupId(),
    seq: seq().notNull(),
    action: text().$type<AdminAction>().notNull(),
    actorId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    subjectId: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "set null" }),
    count: integer(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.seq] }),
    index().on(table.actorId),
    index().on(table.subjectId),
  ],
);
