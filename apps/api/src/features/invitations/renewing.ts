import type { GroupId, InvitationId, UserId } from "@watch/shared/contracts/ids";
import type { Invitation, InvitationStatus, StalledStatus } from "@watch/shared/contracts/invitations";
import { sizes } from "@watch/shared/limits";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { conflict, missing } from "#platform/errors";
import { logAdminAction } from "#features/groups/admin-log";
import { randomJoinCode } from "#features/groups/codes";
import { enterGroup } from "#features/groups/gate";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { consumeInvitationLimit } from "./inviting";
import { presentInvitation } from "./listing";
import { queueMail } from "./mail";
import { expiryFrom, isOpen, statusAt } from "./status";
import { type InvitationRow, invitations } from "./tables";

async function findUnaccepted(
  { db, now }: Transaction,
  groupId: GroupId,
  id: InvitationId,
): Promise<{ row: InvitationRow; status: InvitationStatus }> {
  const [found] = await db
    .select({ row: invitations, status: statusAt(now) })
    .from(invitations)
    .where(and(eq(invitations.id, id), eq(invitations.groupId, groupId)));
  if (!found) throw missing("invitation");
  if (found.status === "accepted") {
    throw conflict("already_accepted", "This invitation has been accepted. The member is now in the roster.");
  }
  return found;
}

/** A code that still works is kept, since it may be on paper. One that has ended is replaced. */
async function renew(
  tx: Transaction,
  userId: UserId,
  groupId: GroupId,
  ids: InvitationId[],
): Promise<InvitationRow[]> {
  await consumeInvitationLimit(tx, userId, ids.length);
  const codes = JSON.stringify(ids.map((id) => ({ id, code: randomJoinCode() })));
  const rows = await tx.db
    .update(invitations)
    .set({
      code: sql`case when ${isOpen(tx.now)} then ${invitations.code} else fresh.code end`,
      state: sql`case when ${invitations.email} is null then 'paper' else 'queued' end`,
      mailings: sql`${invitations.mailings} + (${invitations.email} is not null)::int`,
      expiresAt: expiryFrom(tx.now),
    })
    .from(sql`json_to_recordset(${codes}) as fresh(id uuid, code text)`)
    .where(sql`${invitations.id} = fresh.id`)
    .returning(getTableColumns(invitations));
  await queueMail(tx, rows);
  if (rows.length > 0) await logAdminAction(tx, groupId, userId, "invitation_resent", { count: rows.length });
  return rows;
}

export function resendInvitation(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  id: InvitationId,
): Promise<Invitation> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await enterGroup(tx, userId, groupId, "administer");
    const { row, status } = await findUnaccepted(tx, groupId, id);
    if (status === "queued") return presentInvitation(row, status, userId);
    await consumeRateLimit(tx, "resendsPerInvitation", id);
    const renewed = await renew(tx, userId, groupId, [id]).then(onlyRow);
    return presentInvitation(renewed, renewed.state, userId);
  });
}

/** At most a list's worth at a time, so that it fits the daily cap. */
export function resendAllInvitations(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  status: StalledStatus,
): Promise<{ renewed: number }> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await enterGroup(tx, userId, groupId, "administer");
    const stalled = await tx.db
      .select({ id: invitations.id })
      .from(invitations)
      .where(and(eq(invitations.groupId, groupId), eq(statusAt(tx.now), status)))
      .orderBy(invitations.position)
      .limit(sizes.residentListPeople);
    const ids = stalled.map(({ id }) => id);
    return { renewed: (await renew(tx, userId, groupId, ids)).length };
  });
}

/** The row stays, so that next month's import does not invite the person again. */
export function revokeInvitation(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  id: InvitationId,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, userId, groupId, "administer");
    const { status } = await findUnaccepted(tx, groupId, id);
    if (status === "revoked") return;
    await tx.db.update(invitations).set({ state: "revoked" }).where(eq(invitations.id, id));
    await logAdminAction(tx, groupId, userId, "invitation_revoked");
  });
}
