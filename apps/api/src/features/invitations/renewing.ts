import type { GroupId, InvitationId, UserId } from "@watch/shared/contracts/ids";
import type { Invitation, StalledStatus } from "@watch/shared/contracts/invitations";
import { JOIN_CODE_LENGTH, PAPER_CODE_LENGTH } from "@watch/shared/contracts/join-code";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { conflict, missing } from "#platform/errors";
import { logAdminAction } from "#features/groups/admin-log";
import type { GroupRow } from "#features/groups/tables";
import { randomCode } from "#platform/random-code";
import { enterGroup } from "#features/groups/gate";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { consumeInvitationLimit } from "./inviting";
import type { Found } from "./accepting";
import { readInvitation } from "./listing";
import { sheetFor } from "./new-sheet";
import { queueMail } from "./queueing";
import { expiryFrom, isOpen, statusAt } from "./status";
import { invitations } from "./tables";

export async function findUnaccepted(
  { db, now }: Transaction,
  groupId: GroupId,
  id: InvitationId,
): Promise<Found> {
  const [found] = await db
    .select({ row: invitations, status: statusAt(now) })
    .from(invitations)
    .where(and(eq(invitations.id, id), eq(invitations.groupId, groupId)));
  if (!found) throw missing();
  if (found.status === "accepted") {
    throw conflict(
      "already_accepted",
      t("This invitation has been accepted. The member is now in the member list."),
    );
  }
  return found;
}

/** A code that still works is kept, since it may be on paper. One that has ended is replaced. */
export async function reissue(tx: Transaction, group: GroupRow, ids: InvitationId[]): Promise<void> {
  const codes = JSON.stringify(ids.map((id) => ({ id, code: randomCode(PAPER_CODE_LENGTH) })));
  await tx.db
    .update(invitations)
    .set({
      code: sql`case when ${isOpen(tx.now)} then ${invitations.code}
        when ${invitations.email} is null then fresh.code else left(fresh.code, ${JOIN_CODE_LENGTH}) end`,
      state: sql`case when ${invitations.email} is null then 'paper' else 'queued' end`,
      mailings: sql`case when ${invitations.email} is null then 0 else ${invitations.mailings} + 1 end`,
      expiresAt: expiryFrom(tx.now),
    })
    .from(sql`json_to_recordset(${codes}) as fresh(id uuid, code text)`)
    .where(sql`${invitations.id} = fresh.id`);
  await queueMail(tx, group, ids);
}

/** Reissues them in this coordinator's name, without another coordinator's sentence. */
export async function renew(
  tx: Transaction,
  userId: UserId,
  group: GroupRow,
  ids: InvitationId[],
): Promise<void> {
  if (ids.length === 0) return;
  await consumeInvitationLimit(tx, userId, ids.length);
  await tx.db
    .update(invitations)
    .set({
      sentBy: userId,
      note: sql`case when ${invitations.sentBy} = ${userId} then ${invitations.note} end`,
    })
    .where(amongIds(invitations.id, ids));
  await reissue(tx, group, ids);
  await logAdminAction(tx, group.id, userId, "invitation_resent", { count: ids.length });
}

export function resendInvitation(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  id: InvitationId,
): Promise<Invitation> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const { group } = await enterGroup(tx, userId, groupId, "administer");
    const [used] = await tx.db
      .select()
      .from(invitations)
      .where(
        and(eq(invitations.id, id), eq(invitations.groupId, groupId), eq(invitations.state, "accepted")),
      );
    if (used?.paperAccountId) return sheetFor(tx, userId, groupId, used.paperAccountId);
    const { status } = await findUnaccepted(tx, groupId, id);
    if (status !== "queued") {
      await consumeRateLimit(tx, "resendsPerInvitation", id);
      await renew(tx, userId, group, [id]);
    }
    return readInvitation(tx, userId, id);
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
    const { group } = await enterGroup(tx, userId, groupId, "administer");
    const stalled = await tx.db
      .select({ id: invitations.id })
      .from(invitations)
      .where(and(eq(invitations.groupId, groupId), eq(statusAt(tx.now), status)))
      .orderBy(invitations.position)
      .limit(sizes.residentListPeople);
    const ids = stalled.map(({ id }) => id);
    await renew(tx, userId, group, ids);
    return { renewed: ids.length };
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
