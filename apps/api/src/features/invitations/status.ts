import type { GroupId } from "@watch/shared/contracts/ids";
import type { InvitationStatus } from "@watch/shared/contracts/invitations";
import { INVITATION_DAYS } from "@watch/shared/limits";
import { addHours } from "date-fns";
import { and, eq, gt, notInArray, type SQL, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { invitations } from "./tables";

export const isUndecided: SQL = notInArray(invitations.state, ["accepted", "revoked"]);

/** A resident who has not joined, whom the roster shows as on paper, also after the invitation has expired. */
export const isResidentOnPaper: SQL = sql`(${isUndecided} and ${invitations.paperAccountId} is null
  and ${invitations.state} <> 'barred' and coalesce(${invitations.name}, ${invitations.address}) is not null)`;

/** What acceptance writes. */
export const usedUp = {
  state: "accepted",
  invitedBy: null,
  sentBy: null,
  note: null,
  paperAccountId: null,
  email: null,
  name: null,
  address: null,
  sectionId: null,
  searchText: null,
} as const;

export function expiryFrom(now: Date): Date {
  return addHours(now, INVITATION_DAYS * 24);
}

export function isOpen(now: Date): SQL {
  return sql`(${isUndecided} and ${gt(invitations.expiresAt, now)})`;
}

/** Expiry is never stored: it follows from the clock. */
export function statusAt(now: Date): SQL<InvitationStatus> {
  return sql`case when ${isUndecided} and not ${isOpen(now)} then 'expired' else ${invitations.state} end`;
}

/** Invitations that could still be accepted. */
export function countOpenInvitations(db: Db, groupId: GroupId, now: Date): Promise<number> {
  return db.$count(invitations, and(eq(invitations.groupId, groupId), isOpen(now)));
}
