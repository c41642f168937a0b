import type { GroupId, InvitationId, InvitationRoundId, UserId } from "@watch/shared/contracts/ids";
import type { InvitationStatus } from "@watch/shared/contracts/invitations";
import { bigserial, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "#platform/db/columns";
import { groups } from "#features/groups/tables";
import { users } from "#features/accounts/tables";

/** Acceptance clears who was invited and by whom, and never records which account accepted. */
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
    invitedBy: uuid()
      .$type<UserId>()
      .references(() => users.id, { onDelete: "cascade" }),
    /** A keyed hash of the person, by which a later import recognises them. */
    fingerprint: text().notNull(),
    code: text().notNull().unique(),
    email: text(),
    name: text(),
    address: text(),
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
    index().on(table.roundId),
    index().on(table.invitedBy),
  ],
);
export type InvitationRow = typeof invitations.$inferSelect;
