import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, inArray } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import type { Transaction } from "#platform/transaction";
import { isOpen, isUndecided, usedUp } from "./status";
import { invitations } from "./tables";

/** Invitations and revocations stay with the group. Only a removal ends those that could let the person back in. */
export async function settleInvitationsOf(
  { db, now }: Transaction,
  groupId: GroupId,
  userId: UserId,
  { movedOut }: { movedOut: boolean },
): Promise<void> {
  const unused = and(eq(invitations.groupId, groupId), isUndecided);
  await db
    .update(invitations)
    .set(usedUp)
    .where(and(unused, eq(invitations.paperAccountId, userId)));
  if (movedOut) return;

  const theirAddress = db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await db
    .update(invitations)
    .set(usedUp)
    .where(and(unused, inArray(invitations.email, theirAddress)));
  // Deleted, not revoked, so that another coordinator can invite the same people.
  await db.delete(invitations).where(and(unused, eq(invitations.invitedBy, userId)));
  await db
    .update(invitations)
    .set({ expiresAt: now })
    .where(and(unused, isOpen(now), eq(invitations.sentBy, userId)));
}

export async function eraseInvitationNotes({ db }: Transaction, userId: UserId): Promise<void> {
  await db.update(invitations).set({ note: null }).where(eq(invitations.sentBy, userId));
}
