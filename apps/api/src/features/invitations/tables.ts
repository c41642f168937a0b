import type {
  GroupId,
  InvitationId,
  InvitationRoundId,
  SectionId,
  UserId,
} from "@watch/shared/contracts/ids";
import type { InvitationStatus } from "@watch/shared/contracts/invitations";
import type { ColumnChoices } from "@watch/shared/contracts/resident-lists";
import { bigserial, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";
import { groups, sections } from "#features/groups/tables";
import { users } from "#features/accounts/tables";

const optionalUser = () =>
  uuid()
    .$type<UserId>()
    .references(() => users.id, { onDelete: "set null" });

/** Acceptance clears who was invited and by whom. It never records which account accepted a mailed one. */
export const invitations = pgTable(
  "invitations",
  {
    id: uuid().$type<InvitationId>().primaryKey().defaultRandom(),
    position: bigserial({ mode: "number" }),
    groupId: uuid()
      .$type<GroupId>()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    /** The id of the request that made it. */
    roundId: uuid().$type<InvitationRoundId>().notNull(),
    /** Who entered it, and alone sees its e-mail address. */
    invitedBy: optionalUser(),
    /** Who sent it last. Its mail is in their name. */
    sentBy: optionalUser(),
    /** The sender's own sentence. */
    note: text(),
    /** The account that its sheet made, which the next sheet replaces. */
    paperAccountId: optionalUser(),
    /** A keyed hash of a secret of the phone that used the sheet, so that it can ask again after a lost response. */
    attemptFingerprint: text(),
    /** A keyed hash of the person, by which a later import recognises them. */
    fingerprint: text().notNull(),
    /** After a correction: the fingerprint of the person as the resident list still has them. */
    listedFingerprint: text(),
    code: text().notNull().unique(),
    email: text(),
    name: text(),
    address: text(),
    sectionId: uuid()
      .$type<SectionId>()
      .references(() => sections.id, { onDelete: "set null" }),
    /** The name and address as a search compares them. */
    searchText: text(),
    state: text().$type<Exclude<InvitationStatus, "expired">>().notNull(),
    /** How often its mail has been queued. Only the job with the latest number sends it. */
    mailings: integer().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.groupId, table.fingerprint),
    index().on(table.groupId, table.position),
    index().on(table.groupId, table.state, table.position),
    index().on(table.sectionId, table.position),
    index().on(table.roundId),
    index().on(table.invitedBy),
    index().on(table.sentBy),
    index().on(table.paperAccountId),
  ],
);
export type InvitationRow = typeof invitations.$inferSelect;

/** How the group's coordinators last said that its list is to be read. */
export const listChoices = pgTable("list_choices", {
  groupId: uuid()
    .$type<GroupId>()
    .primaryKey()
    .references(() => groups.id, { onDelete: "cascade" }),
  choices: jsonb().$type<ColumnChoices>().notNull(),
});
