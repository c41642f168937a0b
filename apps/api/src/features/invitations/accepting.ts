import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { InvitationStatus } from "@watch/shared/contracts/invitations";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, inArray, isNull } from "drizzle-orm";
import { notFound } from "#platform/errors";
import type { UserRow } from "#features/accounts/tables";
import type { Admission, PersonalInvitation } from "#features/groups/hooks";
import { membershipOf } from "#features/groups/membership";
import { replaceMember } from "#features/groups/removals";
import { type GroupRow, groups, memberships } from "#features/groups/tables";
import type { Transaction } from "#platform/transaction";
import { fingerprintOf } from "./inviting";
import { isUndecided, statusAt, usedUp } from "./status";
import { type InvitationRow, invitations } from "./tables";

export type Found = { row: InvitationRow; status: InvitationStatus };

const endedMessages: Partial<Record<InvitationStatus, () => string>> = {
  accepted: () =>
    t(
      "This invitation has already been used. If that was you, sign in with the same e-mail address as then. Ask the group's coordinator if you need a new one.",
    ),
  expired: () => t("This invitation has expired. Ask the group's coordinator if you need a new one."),
  revoked: () => t("This invitation has been withdrawn. Ask the group's coordinator if you need a new one."),
};
const usedSheetMessage = (): string =>
  t(
    "This invitation has already been used, and works only once. Ask the group's coordinator if you need a new one.",
  );

export function requireOpen({ row, status }: Found): void {
  const message = status === "accepted" && row.paperAccountId ? usedSheetMessage : endedMessages[status];
  if (message) throw notFound(`invitation_${status}`, message());
}

export async function findByCode(
  { db, now }: Transaction,
  code: string,
): Promise<(Found & { group: GroupRow }) | undefined> {
  const [found] = await db
    .select({ row: invitations, status: statusAt(now), group: groups })
    .from(invitations)
    .innerJoin(groups, eq(groups.id, invitations.groupId))
    .where(eq(invitations.code, code));
  return found;
}

export function personalInvitation(tx: Transaction, row: InvitationRow): PersonalInvitation {
  return {
    addressLabel: row.address,
    sectionId: row.sectionId,
    admits: true,
    async accept(group, userId) {
      await tx.db.update(invitations).set(usedUp).where(eq(invitations.id, row.id));
      if (row.paperAccountId) await replaceMember(tx, group, row.paperAccountId, userId);
    },
  };
}

/** Throws for an invitation that has ended, except to a member, for whom it just opens the group. */
export async function resolvePersonalCode(
  tx: Transaction,
  code: string,
  userId: UserId,
): Promise<Admission | undefined> {
  const found = await findByCode(tx, code);
  if (!found) return undefined;
  const { groupId } = found.row;
  if ((await tx.db.$count(memberships, membershipOf(groupId, userId))) > 0) return { groupId };
  requireOpen(found);
  return { groupId, invitation: personalInvitation(tx, found.row) };
}

/** A mailed one is theirs by its e-mail address. A paper one is by its name and place, which prove nothing. */
export async function findInvitationsFor(
  tx: Transaction,
  groupId: GroupId,
  { email, displayName }: UserRow,
  addressLabel?: string | null,
): Promise<PersonalInvitation[]> {
  const fingerprints = [
    ...(email ? [{ email, name: null, address: null }] : []),
    ...(displayName && addressLabel ? [{ email: null, name: displayName, address: addressLabel }] : []),
  ].map((person) => fingerprintOf(tx.runtime.secrets, groupId, person));
  const found = await tx.db
    .select({ row: invitations, status: statusAt(tx.now) })
    .from(invitations)
    .where(
      and(
        eq(invitations.groupId, groupId),
        inArray(invitations.fingerprint, fingerprints),
        isUndecided,
        // Only its code may use a sheet that takes a member out.
        isNull(invitations.paperAccountId),
      ),
    );
  return found.map(({ row, status }) => ({
    ...personalInvitation(tx, row),
    admits: row.email !== null && status !== "expired",
  }));
}
