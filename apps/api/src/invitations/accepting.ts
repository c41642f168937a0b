import { and, eq } from "drizzle-orm";
import { Refusal } from "../errors";
import type { Admission } from "../groups/codes";
import { memberships } from "../groups/tables";
import type { Work } from "../work";
import { isOpen, statusAt, tellInvitationsChanged } from "./status";
import { invitations } from "./tables";

const endings = {
  accepted:
    "This invitation has already been used. If that was you, sign in with the same e-mail address as then.",
  expired: "This invitation has expired.",
  revoked: "This invitation has been withdrawn.",
};

function ended(status: keyof typeof endings): Refusal {
  return new Refusal(404, {
    code: `invitation_${status}`,
    message: `${endings[status]} The group's coordinator can give you a new code.`,
  });
}

/** Throws for an invitation that has ended, except to a member, for whom any of the group's codes just opens it. */
export async function resolvePersonalCode(
  work: Work,
  code: string,
  userId: string,
): Promise<Admission | undefined> {
  const found = await lookUp(work, code, userId);
  if (!found) return undefined;
  return {
    groupId: found.groupId,
    invitation: {
      addressLabel: found.role ? null : found.address,
      accept: () => accept(work, code, userId),
    },
  };
}

interface Found {
  groupId: string;
  address: string | null;
  role: string | null;
}

async function lookUp({ db, now }: Work, code: string, userId: string): Promise<Found | undefined> {
  const [found] = await db
    .select({
      groupId: invitations.groupId,
      address: invitations.address,
      status: statusAt(now),
      role: memberships.role,
    })
    .from(invitations)
    .leftJoin(memberships, and(eq(memberships.groupId, invitations.groupId), eq(memberships.userId, userId)))
    .where(eq(invitations.code, code));
  if (!found || found.role) return found;
  const { status } = found;
  if (status === "accepted" || status === "expired" || status === "revoked") throw ended(status);
  return found;
}

async function accept(work: Work, code: string, userId: string): Promise<void> {
  // Looked up again, since it may have been used or withdrawn while we waited for the group's lock.
  const found = await lookUp(work, code, userId);
  if (!found) throw ended("revoked");
  // A coordinator who tries out a link must not use it up.
  if (found.role) return;
  const { rowCount } = await work.db
    .update(invitations)
    .set({ state: "accepted", invitedBy: null, email: null, name: null, address: null, searchText: null })
    .where(and(eq(invitations.code, code), isOpen(work.now)));
  if (!rowCount) throw ended("revoked");
  await tellInvitationsChanged(work, found.groupId);
}
