import type { GroupPreview, Joining, JoinOutcome } from "@watch/shared/contracts/groups";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, not } from "drizzle-orm";
import { notAllowed, notFound, type Refusal } from "#platform/errors";
import { notifyGroups } from "#features/notifications/notify";
import { lockUser } from "#features/accounts/profile";
import type { UserRow } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { refund, spend } from "#platform/rate-limit/rate-limit";
import { transact, type Work } from "#platform/transaction";
import { aboutGroup, refreshCoordinators } from "./audience";
import { type Admission, resolveJoinCode } from "./codes";
import { lockGroups } from "./gate";
import { admit, membershipOf, rowFor } from "./membership";
import { fileRequest } from "./requests";
import { type GroupRow, groups, joinRequests, memberships, removals } from "./tables";
import { readGroup } from "./views";

function unknownCode(): Refusal {
  return notFound(
    "unknown_code",
    "No group has that code. Check it, or ask your coordinator for the current one.",
  );
}

/** Runs the task for a good code. A wrong guess is counted, and committed, before it is refused. */
async function withCode<Result>(
  runtime: Runtime,
  userId: string,
  code: string,
  task: (work: Work, admission: Admission, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const result = await transact(runtime, async (work) => {
    const user = await lockUser(work, userId);
    await spend(work, "wrongJoinCodesPerPerson", userId);
    const admission = await resolveJoinCode(work, code, userId);
    if (!admission) return undefined;
    await refund(work, "wrongJoinCodesPerPerson", userId);
    return task(work, admission, user);
  });
  if (result === undefined) throw unknownCode();
  return result;
}

/** Where this person stands with the group. Someone who was removed is shown nothing of it. */
async function approach(
  { db }: Work,
  groupId: string,
  userId: string,
): Promise<{ group: GroupRow; membership: GroupPreview["membership"] }> {
  const [found] = await db
    .select({
      group: groups,
      isIn: memberships.userId,
      isWaiting: joinRequests.userId,
      isBarred: removals.userId,
    })
    .from(groups)
    .leftJoin(memberships, membershipOf(groupId, userId))
    .leftJoin(joinRequests, and(rowFor(joinRequests, groupId, userId), not(joinRequests.declined)))
    .leftJoin(removals, rowFor(removals, groupId, userId))
    .where(eq(groups.id, groupId));
  if (!found) throw unknownCode();
  if (found.isBarred) {
    throw notAllowed(
      "removed",
      "You were removed from this group. A coordinator has to allow you back first.",
    );
  }
  return { group: found.group, membership: found.isIn ? "active" : found.isWaiting ? "pending" : "none" };
}

export function previewGroup(runtime: Runtime, userId: string, code: string): Promise<GroupPreview> {
  return withCode(runtime, userId, code, async (work, { groupId, invitation }) => {
    const { group, membership } = await approach(work, groupId, userId);
    return { ...group, membership, personal: invitation !== undefined };
  });
}

export function joinGroup(
  runtime: Runtime,
  userId: string,
  { code, addressLabel }: Joining,
): Promise<JoinOutcome> {
  return withCode(runtime, userId, code, async (work, { groupId }, user): Promise<JoinOutcome> => {
    await lockGroups(work, [groupId], "change");
    const { group, membership } = await approach(work, groupId, userId);
    if (membership === "active") return { ...(await readGroup(work, userId, groupId)), membership };
    // The code may have been regenerated, used or revoked while this waited for the lock.
    const admission = await resolveJoinCode(work, code, userId);
    if (!admission) throw unknownCode();
    if (group.archived) throw notAllowed("archived", "This group is archived, so nobody can join it.");

    const { invitation } = admission;
    const mustWait = group.approvalRequired && !invitation;
    if (mustWait && membership === "pending") return { ...group, membership };
    await spend(work, "joinsPerPerson", userId);
    if (mustWait) {
      await fileRequest(work, groupId, userId, addressLabel || null);
    } else {
      await invitation?.accept();
      await admit(work, group, userId, { addressLabel: addressLabel || invitation?.addressLabel });
    }
    const news = `${shownName(user.displayName)} ${mustWait ? "asks to join" : "has joined"}.`;
    const notice = { ...aboutGroup(group, news, userId), path: `/groups/${groupId}/roster` };
    await notifyGroups(work, [groupId], notice, { coordinatorsOnly: true });
    await refreshCoordinators(work, groupId);
    return mustWait
      ? { ...group, membership: "pending" }
      : { ...(await readGroup(work, userId, groupId)), membership: "active" };
  });
}
