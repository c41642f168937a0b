import { findOnList } from "@watch/resident-list/compare";
import type { GroupId, InvitationId, UserId } from "@watch/shared/contracts/ids";
import type {
  ListComparison,
  ListedResident,
  NewPlace,
  Resident,
} from "@watch/shared/contracts/resident-lists";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, isNotNull } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { users } from "#features/accounts/tables";
import { sectionKey } from "#features/groups/sections";
import { memberships, sections } from "#features/groups/tables";
import { isResidentOnPaper } from "./status";
import { invitations } from "./tables";

// No e-mail address is read here: a match on one would tell the coordinator whose it is.

type Placed = Resident & { section: string | null };
export type KnownResidents = {
  members: (Placed & { userId: UserId })[];
  invited: (Placed & { invitationId: InvitationId })[];
};

export async function knownResidents(db: Db, groupId: GroupId): Promise<KnownResidents> {
  const members = await db
    .select({
      userId: memberships.userId,
      name: users.displayName,
      address: memberships.addressLabel,
      section: sections.name,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(sections, eq(sections.id, memberships.sectionId))
    .where(eq(memberships.groupId, groupId))
    .orderBy(memberships.addressOrder, memberships.nameOrder);
  const invited = await db
    .select({
      invitationId: invitations.id,
      name: invitations.name,
      address: invitations.address,
      section: sections.name,
    })
    .from(invitations)
    .leftJoin(sections, eq(sections.id, invitations.sectionId))
    .where(and(eq(invitations.groupId, groupId), isResidentOnPaper, isNotNull(invitations.name)))
    .orderBy(invitations.position);
  return { members, invited };
}

type Shown<Known> = Known & { displayName: string; addressLabel: string | null };
type Differences<Known> = {
  gone: Shown<Known>[];
  moved: (Shown<Known> & { to: NewPlace })[];
  ownRows: Set<ListedResident>;
};

function differences<Known extends Placed>(known: Known[], rows: ListedResident[]): Differences<Known> {
  const matches = findOnList(known, rows);
  const found: Differences<Known> = { gone: [], moved: [], ownRows: new Set() };
  const shown = (one: Known): Shown<Known> => ({
    ...one,
    displayName: shownName(one.name),
    addressLabel: one.address,
  });
  for (const one of known) {
    const match = matches.get(one);
    if (!match) found.gone.push(shown(one));
    if (!match?.row) continue;
    if (match.sameName) found.ownRows.add(match.row);
    const { address, section } = match.row;
    const to: NewPlace = {};
    if (match.moved && address) to.addressLabel = address;
    if (section && sectionKey(section) !== sectionKey(one.section ?? "")) to.section = section;
    if (to.addressLabel || to.section) found.moved.push({ ...shown(one), to });
  }
  return found;
}

/** How the list differs from the group, and which of its rows are members or invited people. */
export function compareWithList(
  known: KnownResidents,
  rows: ListedResident[],
): { comparison: ListComparison; memberRows: Set<ListedResident>; invitedRows: Set<ListedResident> } {
  const members = differences(known.members, rows);
  const invited = differences(known.invited, rows);
  return {
    comparison: {
      recognised: known.members.length + known.invited.length - members.gone.length - invited.gone.length,
      leavers: members.gone,
      movers: members.moved,
      invitedLeavers: invited.gone,
      invitedMovers: invited.moved,
    },
    memberRows: members.ownRows,
    invitedRows: invited.ownRows,
  };
}
