import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { compact } from "es-toolkit";
import type { UserRow } from "#features/accounts/tables";
import type { Transaction } from "#platform/transaction";
import type { Admission, PersonalInvitation } from "./hooks";
import { addMembership, rowFor } from "./membership";
import { type GroupRow, keptPlaces, type MembershipRow } from "./tables";

/** The invitation whose code they gave comes first. */
export async function invitationsOf(
  tx: Transaction,
  { groupId, invitation }: Admission,
  user: UserRow,
  addressLabel?: string | null,
): Promise<PersonalInvitation[]> {
  return compact([
    invitation,
    ...(await tx.runtime.hooks.groups.findInvitationsFor(tx, groupId, user, addressLabel)),
  ]);
}

/** Where the group knows them to live, from an invitation or from before they were removed. */
export async function knownPlace(
  { db }: Transaction,
  groupId: GroupId,
  userId: UserId,
  invitations: PersonalInvitation[],
): Promise<Pick<MembershipRow, "addressLabel" | "sectionId">> {
  const places = [
    ...invitations,
    ...(await db
      .select()
      .from(keptPlaces)
      .where(rowFor(keptPlaces, groupId, userId))),
  ];
  return {
    addressLabel: places.find(({ addressLabel }) => addressLabel)?.addressLabel ?? null,
    sectionId: places.find(({ sectionId }) => sectionId)?.sectionId ?? null,
  };
}

/**
 * Every way into an existing group ends here, so that a member's invitation never stays open for another account.
 * Call it with the person and the group locked.
 */
export async function admit(
  tx: Transaction,
  group: GroupRow,
  user: UserRow,
  { invitation, addressLabel }: { invitation?: PersonalInvitation; addressLabel?: string | null } = {},
): Promise<void> {
  const invitations = await invitationsOf(tx, { groupId: group.id, invitation }, user, addressLabel);
  const place = await knownPlace(tx, group.id, user.id, invitations);
  for (const each of invitations) await each.accept(group, user.id);
  await tx.db.delete(keptPlaces).where(rowFor(keptPlaces, group.id, user.id));
  await addMembership(tx, group, user.id, { ...place, addressLabel: addressLabel || place.addressLabel });
}
