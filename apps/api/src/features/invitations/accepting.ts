import type { UserId } from "@watch/shared/contracts/ids";
import { and, eq } from "drizzle-orm";
import { notFound, type HttpError } from "#platform/errors";
import type { Admission } from "#features/groups/hooks";
import { memberships } from "#features/groups/tables";
import type { Transaction } from "#platform/transaction";
import { statusAt } from "./status";
import { invitations } from "./tables";

const endedMessages = {
  accepted:
    "This invitation has already been used. If that was you, sign in with the same e-mail address as then.",
  expired: "This invitation has expired.",
  revoked: "This invitation has been withdrawn.",
};

function invitationEnded(status: keyof typeof endedMessages): HttpError {
  return notFound(
    `invitation_${status}`,
    `${endedMessages[status]} Ask the group's coordinator if you need a new one.`,
  );
}

/** Throws for an invitation that has ended, except to a member, for whom it just opens the group. */
export async function resolvePersonalCode(
  { db, now }: Transaction,
  code: string,
  userId: UserId,
): Promise<Admission | undefined> {
  const [found] = await db
    .select({ row: invitations, status: statusAt(now), role: memberships.role })
    .from(invitations)
    .leftJoin(memberships, and(eq(memberships.groupId, invitations.groupId), eq(memberships.userId, userId)))
    .where(eq(invitations.code, code));
  if (!found) return undefined;
  const { row, status, role } = found;
  if (role) return { groupId: row.groupId };
  if (status === "accepted" || status === "expired" || status === "revoked") throw invitationEnded(status);

  async function accept(): Promise<void> {
    await db
      .update(invitations)
      .set({ state: "accepted", invitedBy: null, email: null, name: null, address: null, searchText: null })
      .where(eq(invitations.id, row.id));
  }
  return {
    groupId: row.groupId,
    invitation: { addressLabel: row.address, sectionId: row.sectionId, accept },
  };
}
