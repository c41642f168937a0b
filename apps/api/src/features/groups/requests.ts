import type { NonMember } from "@watch/shared/contracts/group-admin";
import type { MyJoinRequest } from "@watch/shared/contracts/groups";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, gt, not, type SQL } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { mapPage, seqAfter, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { notFound } from "#platform/errors";
import { queueNotification } from "#features/notifications/queue";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { admit } from "./admitting";
import { aboutGroup, invalidateForCoordinators } from "./audience";
import { enterGroup, lockGroups, viewGroup } from "./gate";
import { rowFor } from "./membership";
import { type GroupRow, groups, joinRequests } from "./tables";

export function waitingFor(groupId: GroupId): SQL | undefined {
  return and(eq(joinRequests.groupId, groupId), not(joinRequests.declined));
}

/** Call with the group locked for a change. It replaces a request that was declined. */
export async function createJoinRequest(
  tx: Transaction,
  groupId: GroupId,
  userId: UserId,
  addressLabel: string | null,
): Promise<void> {
  const request = { addressLabel, seq: nextSeq, requestedAt: tx.now, declined: false };
  await tx.db
    .insert(joinRequests)
    .values({ groupId, userId, ...request })
    .onConflictDoUpdate({ target: [joinRequests.groupId, joinRequests.userId], set: request });
  invalidate(tx, [userId], pathOf(groupApi.myRequests));
}

/** For a group that can no longer answer: ends the requests that wait, and tells those who made them why. */
export async function endRequests(
  tx: Transaction,
  group: GroupRow,
  kind: "group_deleted" | "join_closed",
): Promise<void> {
  const ended = await tx.db.delete(joinRequests).where(waitingFor(group.id)).returning();
  if (ended.length === 0) return;
  const userIds = ended.map(({ userId }) => userId);
  invalidate(tx, userIds, pathOf(groupApi.myRequests));
  await queueNotification(tx, { kind, params: aboutGroup(group), audience: { userIds } });
}

async function pageOfRequests(
  db: Db,
  which: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<MyJoinRequest & NonMember>> {
  const rows = await db
    .select({
      request: joinRequests,
      name: users.displayName,
      groupName: groups.name,
      groupType: groups.type,
    })
    .from(joinRequests)
    .innerJoin(users, eq(users.id, joinRequests.userId))
    .innerJoin(groups, eq(groups.id, joinRequests.groupId))
    .where(and(which, gt(joinRequests.seq, seqAfter(cursor))))
    .orderBy(joinRequests.seq)
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ request }) => request.seq),
    ({ request, name, ...group }) => {
      const requestedAt = request.requestedAt.toISOString();
      return { ...request, ...group, displayName: shownName(name), requestedAt, since: requestedAt };
    },
  );
}

export function listMyRequests(
  { db }: Runtime,
  userId: UserId,
  query: PageQuery,
): Promise<Page<MyJoinRequest>> {
  return pageOfRequests(db, eq(joinRequests.userId, userId), query);
}

export async function listRequests(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  query: PageQuery,
): Promise<Page<NonMember>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  return pageOfRequests(db, waitingFor(groupId), query);
}

/** Like leaving, it works in an archived group. */
export function withdrawRequest(runtime: Runtime, userId: UserId, groupId: GroupId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await lockGroups(tx, [groupId], "change");
    const withdrawn = await tx.db
      .delete(joinRequests)
      .where(rowFor(joinRequests, groupId, userId))
      .returning();
    invalidate(tx, [userId], pathOf(groupApi.myRequests));
    if (withdrawn.length > 0) await invalidateForCoordinators(tx, groupId);
  });
}

export function decideRequest(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  userId: UserId,
  approve: boolean,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    // Not `lockUser`, which would sign the coordinator out if the joiner's account has gone.
    const [user] = await tx.db.select().from(users).where(eq(users.id, userId)).for("no key update");
    const { group } = await enterGroup(tx, actorId, groupId, "administer");
    const theirs = and(waitingFor(groupId), eq(joinRequests.userId, userId));
    const [request] = await tx.db.select().from(joinRequests).where(theirs);
    if (!user || !request) {
      throw notFound("not_found", t("That request has already been answered or withdrawn."));
    }
    if (approve) {
      await admit(tx, group, user, { addressLabel: request.addressLabel });
      await queueNotification(tx, {
        kind: "join_approved",
        params: aboutGroup(group),
        audience: { userIds: [userId] },
      });
    } else {
      await tx.db.update(joinRequests).set({ declined: true }).where(theirs);
      await queueNotification(tx, {
        kind: "join_declined",
        params: aboutGroup(group),
        audience: { userIds: [userId] },
      });
      invalidate(tx, [userId], pathOf(groupApi.myRequests));
    }
    await logAdminAction(tx, groupId, actorId, approve ? "approved" : "declined", { subjectId: userId });
  });
}
