import type { HandOver, MemberChange, RosterEntry } from "@watch/shared/contracts/group-admin";
import type { GroupRole } from "@watch/shared/contracts/groups";
import { groupApi } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { canonicalEmail } from "@watch/shared/contracts/email";
import type { GroupAction } from "@watch/shared/rules/group-access";
import { shownName } from "@watch/shared/rules/names";
import { eq } from "drizzle-orm";
import { OperatorError } from "#platform/operator-error";
import { onlyRow } from "#platform/db/rows";
import { invalid } from "#platform/errors";
import { queueNotification } from "#features/notifications/queue";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { setAlertsToCoordinators } from "./alerts-to-coordinators";
import { admit } from "./admitting";
import { aboutGroup, invalidateCoordinatorMarks, invalidateForCoordinators } from "./audience";
import { enterGroup, lockGroups } from "./gate";
import { leave } from "./leaving";
import { findMember, requireOtherCoordinator, membershipOf, rowFor } from "./membership";
import { labelWithKeys } from "./roster-keys";
import { putInSection } from "./sections";
import { type GroupRow, groups, type MembershipRow, memberships, removals } from "./tables";
import { setPause } from "./pauses";
import { t } from "@watch/shared/i18n/translate";

/** A null actor is the server's operator. */
async function setRole(
  tx: Transaction,
  group: GroupRow,
  actorId: UserId | null,
  subject: MembershipRow,
  role: GroupRole,
): Promise<void> {
  if (subject.role === role) return;
  const { userId } = subject;
  await requireOtherCoordinator(tx.db, subject);
  await tx.db
    .update(memberships)
    .set({ role, title: null, pausedUntil: null })
    .where(membershipOf(group.id, userId));
  await invalidateCoordinatorMarks(tx, group.id);
  invalidate(tx, [userId], pathOf(groupApi.list), pathsUnder(groupApi.read, { id: group.id }));
  if (userId === actorId) return logAdminAction(tx, group.id, actorId, "stepped_down");
  const action = actorId === null ? "appointed" : role === "coordinator" ? "promoted" : "demoted";
  await logAdminAction(tx, group.id, actorId, action, { subjectId: userId });
  await queueNotification(tx, {
    kind: role === "coordinator" ? "member_promoted" : "member_demoted",
    params: aboutGroup(group),
    audience: { userIds: [userId] },
  });
}

async function setTitle(
  tx: Transaction,
  actorId: UserId,
  { groupId, userId, role }: MembershipRow,
  title: string | null,
): Promise<void> {
  if (role !== "coordinator") throw invalid({ title: t("Only a coordinator can have a title.") });
  await tx.db.update(memberships).set({ title }).where(membershipOf(groupId, userId));
  await invalidateCoordinatorMarks(tx, groupId);
  await logAdminAction(tx, groupId, actorId, "title_changed", { subjectId: userId });
}

/** Promoting someone and stepping down count as handing over, so they work in an archived group. */
function actionNeeded(
  { role, title, pausedUntil, addressLabel, sectionId, alertsToCoordinators }: MemberChange,
  isSelf: boolean,
): GroupAction {
  if (title !== undefined) return "administer";
  if (pausedUntil !== undefined || sectionId !== undefined || alertsToCoordinators !== undefined)
    return "administer";
  if (role === undefined) return isSelf ? "editOwnMembership" : "administer";
  return addressLabel === undefined && (isSelf || role === "coordinator") ? "handOver" : "administer";
}

export function changeMember(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  userId: UserId,
  change: MemberChange,
): Promise<Omit<RosterEntry, "lastReach" | "waysToWake">> {
  return inTransaction(runtime, async (tx) => {
    const isSelf = userId === actorId;
    const { group } = await enterGroup(tx, actorId, groupId, actionNeeded(change, isSelf));
    const subject = await findMember(tx.db, groupId, userId);
    const {
      role = subject.role,
      addressLabel: typed = subject.addressLabel,
      sectionId = subject.sectionId,
      alertsToCoordinators = subject.alertsToCoordinators,
    } = change;
    const addressLabel = typed || null;
    await setRole(tx, group, actorId, subject, role);
    const keptTitle = role === subject.role ? subject.title : null;
    const title = change.title === undefined ? keptTitle : change.title || null;
    if (title !== keptTitle) await setTitle(tx, actorId, { ...subject, role }, title);
    const keptPause = role === subject.role ? subject.pausedUntil : null;
    const pausedUntil = await setPause(
      tx,
      group,
      actorId,
      { ...subject, role, pausedUntil: keptPause },
      change.pausedUntil,
    );
    if (sectionId !== subject.sectionId)
      await putInSection(tx, groupId, actorId, { sectionId, userIds: [userId] });
    if (alertsToCoordinators !== subject.alertsToCoordinators)
      await setAlertsToCoordinators(tx, group, actorId, userId, alertsToCoordinators);
    if (addressLabel !== subject.addressLabel) {
      await tx.db.update(memberships).set(labelWithKeys(addressLabel)).where(membershipOf(groupId, userId));
      invalidate(tx, [userId], pathOf(groupApi.list), pathOf(groupApi.read, { id: groupId }));
      await (isSelf
        ? invalidateForCoordinators(tx, groupId)
        : logAdminAction(tx, groupId, actorId, "relabelled", { subjectId: userId }));
    }
    const { displayName, photoUrl } = await tx.db
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .then(onlyRow);
    const joinedAt = subject.joinedAt.toISOString();
    return {
      userId,
      displayName: shownName(displayName),
      pausedUntil,
      photoUrl,
      role,
      title,
      addressLabel,
      sectionId,
      alertsToCoordinators,
      joinedAt,
    };
  });
}

export function handOverGroup(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  to: HandOver,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { group, membership } = await enterGroup(tx, actorId, groupId, "handOver");
    if (to.userId === actorId) throw invalid({ userId: t("Choose someone other than yourself.") });
    await setRole(tx, group, actorId, await findMember(tx.db, groupId, to.userId), "coordinator");
    await (to.leave ? leave(tx, membership) : setRole(tx, group, actorId, membership, "member"));
  });
}

/** For the operator, when a group's only coordinator can no longer sign in. The person need not be a member yet. */
export function appointCoordinator(
  runtime: Runtime,
  groupId: GroupId,
  email: string,
): Promise<{ groupName: string; displayName: string }> {
  return inTransaction(runtime, async (tx) => {
    const { db } = tx;
    const [user] = await db
      .select()
      .from(users)
      .where(eq(users.email, canonicalEmail(email)))
      .for("no key update");
    if (!user)
      throw new OperatorError("Nobody has signed in with that e-mail address. Ask them to sign in first.");
    await lockGroups(tx, [groupId], "change");
    const [group] = await db.select().from(groups).where(eq(groups.id, groupId));
    if (!group) throw new OperatorError("No group has that id.");
    if ((await db.$count(memberships, membershipOf(groupId, user.id))) === 0) {
      await db.delete(removals).where(rowFor(removals, groupId, user.id));
      await admit(tx, group, user);
    }
    await setRole(tx, group, null, await findMember(db, groupId, user.id), "coordinator");
    return { groupName: group.name, displayName: shownName(user.displayName) };
  });
}
