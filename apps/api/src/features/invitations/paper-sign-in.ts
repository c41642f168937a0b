import type { PaperEntry } from "@watch/shared/contracts/invitations";
import { PAPER_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import type { SignedIn } from "@watch/shared/contracts/sessions";
import { t } from "@watch/shared/i18n/translate";
import { nameFromList } from "@watch/shared/rules/residents";
import { subHours } from "date-fns";
import { and, eq, gt } from "drizzle-orm";
import { presentMe } from "#features/accounts/profile";
import { openSession } from "#features/accounts/sessions";
import { type UserRow, users } from "#features/accounts/tables";
import type { DeviceKind } from "#features/accounts/user-agent";
import { admit } from "#features/groups/admitting";
import { lockGroups } from "#features/groups/gate";
import { announceJoiner, requireNotArchived } from "#features/groups/joining";
import type { GroupRow } from "#features/groups/tables";
import { onlyRow } from "#platform/db/rows";
import { badRequest } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { findByCode, type Found, personalInvitation, requireOpen } from "./accepting";
import { type InvitationRow, invitations } from "./tables";
import { refuseReservedName } from "#features/accounts/look-alikes";

const RETRY_HOURS = 1;

/** Only an invitation without an e-mail address has a code of this length. */
async function findSheet(tx: Transaction, code: string): Promise<Found & { group: GroupRow }> {
  const found = code.length === PAPER_CODE_LENGTH && (await findByCode(tx, code));
  if (found) return found;
  throw badRequest(
    "wrong_code",
    t("That is not the code of a paper invitation. Check it against your sheet."),
  );
}

/** The account that this same phone has just made with the sheet, though it never got the response. */
async function findRepeat(
  { db, now }: Transaction,
  row: InvitationRow,
  attemptFingerprint: string | null,
): Promise<UserRow | undefined> {
  if (!row.paperAccountId || !attemptFingerprint || attemptFingerprint !== row.attemptFingerprint)
    return undefined;
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, row.paperAccountId), gt(users.createdAt, subHours(now, RETRY_HOURS))));
  return user;
}

async function accountFor(tx: Transaction, { code, displayName, attempt }: PaperEntry): Promise<UserRow> {
  refuseReservedName("displayName", displayName);
  await lockGroups(tx, [(await findSheet(tx, code)).group.id], "change");
  // It may have been used or revoked while this waited for the lock.
  const sheet = await findSheet(tx, code);
  const { row, group } = sheet;
  const attemptFingerprint = attempt ? tx.runtime.secrets.fingerprint(`${code} ${attempt}`) : null;
  const repeat = await findRepeat(tx, row, attemptFingerprint);
  if (repeat) return repeat;
  requireOpen(sheet);
  requireNotArchived(group);

  const user = await tx.db
    .insert(users)
    .values({ displayName: displayName ?? nameFromList(row.name), createdAt: tx.now })
    .returning()
    .then(onlyRow);
  await admit(tx, group, user, { invitation: personalInvitation(tx, row) });
  await tx.db
    .update(invitations)
    .set({ paperAccountId: user.id, attemptFingerprint })
    .where(eq(invitations.id, row.id));
  await announceJoiner(tx, "member_joined", group, user);
  return user;
}

/** Coordinators can read a sheet's code, so it only ever opens the account that it makes. */
export function signInWithSheet(runtime: Runtime, entry: PaperEntry, device: DeviceKind): Promise<SignedIn> {
  return inTransaction(runtime, async (tx) => {
    const user = await accountFor(tx, entry);
    return { ...(await openSession(tx, user.id, device)), user: presentMe(user) };
  });
}
