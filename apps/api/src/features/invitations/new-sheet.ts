import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Invitation } from "@watch/shared/contracts/invitations";
import { PAPER_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { t } from "@watch/shared/i18n/translate";
import { and, eq } from "drizzle-orm";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup } from "#features/groups/gate";
import { findMember } from "#features/groups/membership";
import { onlyRow } from "#platform/db/rows";
import { conflict } from "#platform/errors";
import { newId } from "#platform/ids";
import { randomCode } from "#platform/random-code";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { consumeInvitationLimit, searchTextOf } from "./inviting";
import { readInvitation } from "./listing";
import { expiryFrom, isOpen } from "./status";
import { invitations } from "./tables";

/** A sheet that still works is kept, since it may be printed. Call it with the actor and the group locked. */
export async function sheetFor(
  tx: Transaction,
  actorId: UserId,
  groupId: GroupId,
  userId: UserId,
): Promise<Invitation> {
  const { db, now } = tx;
  const { addressLabel, sectionId } = await findMember(db, groupId, userId);
  const user = await db.select().from(users).where(eq(users.id, userId)).then(onlyRow);
  if (user.email)
    throw conflict("has_email", t("This member can sign in on a new phone with their e-mail address."));

  const theirs = and(eq(invitations.groupId, groupId), eq(invitations.paperAccountId, userId));
  const [open] = await db
    .select()
    .from(invitations)
    .where(and(theirs, isOpen(now)));
  if (open) return readInvitation(tx, actorId, open.id);

  await consumeInvitationLimit(tx, actorId, 1);
  const person = { name: user.displayName || null, address: addressLabel };
  const sheet = {
    ...person,
    sectionId,
    searchText: searchTextOf(person),
    invitedBy: actorId,
    sentBy: actorId,
    email: null,
    state: "paper",
    mailings: 0,
    code: randomCode(PAPER_CODE_LENGTH),
    expiresAt: expiryFrom(now),
  } as const;
  let rows = await db.update(invitations).set(sheet).where(theirs).returning();
  // They have no invitation here if their first sheet was another group's.
  if (rows.length === 0) {
    const roundId = newId("invitationRound");
    rows = await db
      .insert(invitations)
      .values({ ...sheet, groupId, roundId, fingerprint: roundId, paperAccountId: userId })
      .returning();
  }
  await logAdminAction(tx, groupId, actorId, "sheet_made", { subjectId: userId });
  return readInvitation(tx, actorId, onlyRow(rows).id);
}

/** For a member with no e-mail address who has lost their phone. They stay in the group until the sheet is used. */
export function makeNewSheet(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  userId: UserId,
): Promise<Invitation> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, actorId);
    await enterGroup(tx, actorId, groupId, "administer");
    return sheetFor(tx, actorId, groupId, userId);
  });
}
