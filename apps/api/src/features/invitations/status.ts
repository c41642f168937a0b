import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { InvitationStatus } from "@watch/shared/contracts/invitations";
import { INVITATION_DAYS } from "@watch/shared/limits";
import { addHours } from "date-fns";
import { and, eq, gt, notInArray, type SQL, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import type { Transaction } from "#platform/transaction";
import { invitations } from "./tables";

const isUndecided = notInArray(invitations.state, ["accepted", "revoked"]);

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

/** For a coordinator who is removed. The rows are deleted, not revoked, so that another can invite the same people. */
export async function deleteInvitationsFrom(
  tx: Transaction,
  groupId: GroupId,
  userId: UserId,
): Promise<void> {
  await tx.db
    .delete(invitations)
    .where(and(eq(invitations.groupId, groupId), eq(invitations.invitedBy, userId)));
}
