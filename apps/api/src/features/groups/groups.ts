import { randomUUID } from "node:crypto";
import type { AdminAction } from "@watch/shared/contracts/group-admin";
import type { Group, GroupChange, NewGroup } from "@watch/shared/contracts/groups";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { and, eq } from "drizzle-orm";
import { omit, pickBy } from "es-toolkit";
import { conversations } from "#features/chat/tables";
import { refuseIfErased } from "#platform/db/erased-ids";
import { idTaken } from "#platform/errors";
import { notifyGroups } from "#features/notifications/notify";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { transact, type Work } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutGroup, refreshCoordinators, refreshMembers } from "./audience";
import { randomJoinCode } from "./codes";
import { enterGroup } from "./gate";
import { admit } from "./membership";
import { pinNotice } from "./pinned-notice";
import { groups } from "./tables";
import { readGroup } from "./views";

export function createGroup(runtime: Runtime, userId: string, input: NewGroup): Promise<Group> {
  const { id = randomUUID(), description = "", rules = groupTypeWords[input.type].starterRules } = input;
  return transact(runtime, async (work) => {
    await lockUser(work, userId);
    const [created] = await work.db
      .insert(groups)
      .values({
        ...input,
        id,
        description,
        rules,
        inviteCode: randomJoinCode(),
        createdBy: userId,
        createdAt: work.now,
      })
      .onConflictDoNothing({ target: groups.id })
      .returning();
    if (created) {
      await refuseIfErased(work.db, id, "group");
      await spend(work, "newGroupsPerPerson", userId);
      const chat = await work.db.insert(conversations).values({ id, groupId: id }).onConflictDoNothing();
      if (!chat.rowCount) throw idTaken();
      await admit(work, created, userId, { role: "coordinator" });
      await logAdminAction(work, id, userId, "created");
    } else if ((await work.db.$count(groups, and(eq(groups.id, id), eq(groups.createdBy, userId)))) === 0) {
      throw idTaken();
    }
    return readGroup(work, userId, id);
  });
}

function actionsIn(change: GroupChange): AdminAction[] {
  const { archived, approvalRequired, ...details } = omit(change, ["firstStepsHidden"]);
  const actions: AdminAction[] = [];
  if (Object.keys(details).length > 0) actions.push("edited");
  if (approvalRequired !== undefined) actions.push(approvalRequired ? "approval_on" : "approval_off");
  if (archived !== undefined) actions.push(archived ? "archived" : "unarchived");
  return actions;
}

const archiveNews = {
  archived: "This group has been archived. It will carry no more alerts. In an emergency, call 112.",
  unarchived: "This group is open again, and carries alerts as before.",
};

/** Only what differs is written, logged and told, so sending the same change twice has no second effect. */
export function changeGroup(
  runtime: Runtime,
  userId: string,
  groupId: string,
  { pinnedNotice, ...wanted }: GroupChange,
): Promise<Group> {
  return transact(runtime, async (work) => {
    const { group } = await enterGroup(
      work,
      userId,
      groupId,
      wanted.archived === false ? "unarchive" : "administer",
    );
    const change: GroupChange = pickBy(wanted, (value, field) => value !== group[field]);
    const changed = { ...group, ...change };
    const actions = actionsIn(change);
    const isNewPin = pinnedNotice !== undefined && (pinnedNotice || null) !== group.pinnedNotice;

    if (Object.keys(change).length > 0)
      await work.db.update(groups).set(change).where(eq(groups.id, groupId));
    for (const action of actions) await logAdminAction(work, groupId, userId, action);
    if (isNewPin) await pinNotice(work, changed, userId, pinnedNotice || null);
    if (change.archived !== undefined) {
      const news = archiveNews[change.archived ? "archived" : "unarchived"];
      await notifyGroups(work, [groupId], aboutGroup(changed, news, userId));
    }
    await (actions.length > 0 || isNewPin ? refreshMembers : refreshCoordinators)(work, groupId);
    return readGroup(work, userId, groupId);
  });
}

/** Call with the group locked for a change. */
export async function replaceCode(work: Work, groupId: string, actorId: string): Promise<string> {
  const inviteCode = randomJoinCode();
  await work.db.update(groups).set({ inviteCode }).where(eq(groups.id, groupId));
  await logAdminAction(work, groupId, actorId, "code_regenerated");
  return inviteCode;
}

export function regenerateCode(
  runtime: Runtime,
  userId: string,
  groupId: string,
): Promise<{ inviteCode: string }> {
  return transact(runtime, async (work) => {
    await enterGroup(work, userId, groupId, "administer");
    return { inviteCode: await replaceCode(work, groupId, userId) };
  });
}
