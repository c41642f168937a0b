import type { GroupPreview, Joining, JoinOutcome } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, not } from "drizzle-orm";
import { forbidden, notFound, type HttpError } from "#platform/errors";
import { queueNotification } from "#features/notifications/queue";
import { lockUser } from "#features/accounts/profile";
import { type UserRow, users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { refundRateLimit, consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction } from "#platform/transaction";
import { admit, invitationsOf, knownPlace } from "./admitting";
import { aboutGroup, invalidateForCoordinators } from "./audience";
import { resolveJoinCode } from "./codes";
import { lockGroups } from "./gate";
import type { Admission } from "./hooks";
import { membershipOf, rowFor } from "./membership";
import { createJoinRequest } from "./requests";
import { type GroupRow, groups, joinRequests, memberships, removals } from "./tables";
import { readGroupIn } from "./views";
import { refuseReservedName } from "#features/accounts/look-alikes";
import { renameMember } from "./member-names";

export function unknownCode(): HttpError {
  return notFound(
    "unknown_code",
    t("No group has that code. Check it, or ask your coordinator for the current one."),
  );
}

export function requireNotArchived(group: GroupRow): void {
  if (group.archived) throw forbidden("archived", t("This group is archived, so nobody can join it."));
}

/** Runs the task for a good code. A wrong code throws only after the commit, so that it counts toward the rate limit. */
async function withCode<Result>(
  runtime: Runtime,
  userId: UserId,
  code: string,
  task: (tx: Transaction, admission: Admission, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const result = await inTransaction(runtime, async (tx) => {
    const user = await lockUser(tx, userId);
    await consumeRateLimit(tx, "wrongJoinCodesPerPerson", userId);
    const admission = await resolveJoinCode(tx, code, userId);
    if (!admission) return undefined;
    await refundRateLimit(tx, "wrongJoinCodesPerPerson", userId);
    return task(tx, admission, user);
  });
  if (result === undefined) throw unknownCode();
  return result;
}

/** Whether this person is a member, is waiting or is neither. Throws for someone who was removed. */
async function findStatusIn(
  { db }: Transaction,
  groupId: GroupId,
  userId: UserId,
): Promise<{ group: GroupRow; membership: GroupPreview["membership"] }> {
  const [found] = await db
    .select({
      group: groups,
      isMember: memberships.userId,
      isWaiting: joinRequests.userId,
      isRemoved: removals.userId,
    })
    .from(groups)
    .leftJoin(memberships, membershipOf(groupId, userId))
    .leftJoin(joinRequests, and(rowFor(joinRequests, groupId, userId), not(joinRequests.declined)))
    .leftJoin(removals, rowFor(removals, groupId, userId))
    .where(eq(groups.id, groupId));
  if (!found) throw unknownCode();
  if (found.isRemoved) {
    throw forbidden(
      "removed",
      t("You were removed from this group. A coordinator has to allow you back first."),
    );
  }
  return { group: found.group, membership: found.isMember ? "active" : found.isWaiting ? "pending" : "none" };
}

export function previewGroup(runtime: Runtime, userId: UserId, code: string): Promise<GroupPreview> {
  return withCode(runtime, userId, code, async (tx, admission, user) => {
    const { group, membership } = await findStatusIn(tx, admission.groupId, userId);
    const invitations = await invitationsOf(tx, admission, user);
    const addressLabel = (await knownPlace(tx, group.id, userId, invitations)).addressLabel ?? undefined;
    return { ...group, membership, addressLabel, personal: invitations.some(({ admits }) => admits) };
  });
}

export async function announceJoiner(
  tx: Transaction,
  kind: "join_requested" | "member_joined",
  group: GroupRow,
  user: UserRow,
): Promise<void> {
  await queueNotification(tx, {
    kind,
    params: { ...aboutGroup(group), memberName: shownName(user.displayName) },
    authorId: user.id,
    audience: { groupIds: [group.id], coordinatorsOnly: true },
  });
  await invalidateForCoordinators(tx, group.id);
}

async function nameIfNameless(tx: Transaction, user: UserRow, displayName?: string): Promise<UserRow> {
  if (user.displayName || !displayName) return user;
  refuseReservedName("displayName", displayName);
  await tx.db.update(users).set({ displayName }).where(eq(users.id, user.id));
  await renameMember(tx, user.id, displayName, user.displayName);
  return { ...user, displayName };
}

export function joinGroup(
  runtime: Runtime,
  userId: UserId,
  { code, addressLabel, displayName }: Joining,
): Promise<JoinOutcome> {
  return withCode(runtime, userId, code, async (tx, { groupId }, account): Promise<JoinOutcome> => {
    await lockGroups(tx, [groupId], "change");
    const { group, membership } = await findStatusIn(tx, groupId, userId);
    if (membership === "active") return { ...(await readGroupIn(tx, userId, groupId)), membership };
    // The code may have been regenerated, used or revoked while this waited for the lock.
    const admission = await resolveJoinCode(tx, code, userId);
    if (!admission) throw unknownCode();
    requireNotArchived(group);

    const user = await nameIfNameless(tx, account, displayName);
    const mustWait =
      group.approvalRequired && !(await invitationsOf(tx, admission, user)).some(({ admits }) => admits);
    if (mustWait && membership === "pending") return { ...group, membership };
    await consumeRateLimit(tx, "joinsPerPerson", userId);
    if (mustWait) {
      await createJoinRequest(tx, groupId, userId, addressLabel || null);
    } else {
      await admit(tx, group, user, { invitation: admission.invitation, addressLabel });
    }
    await announceJoiner(tx, mustWait ? "join_requested" : "member_joined", group, user);
    return mustWait
      ? { ...group, membership: "pending" }
      : { ...(await readGroupIn(tx, userId, groupId)), membership: "active" };
  });
}
