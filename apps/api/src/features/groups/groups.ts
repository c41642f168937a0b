import type { AdminAction } from "@watch/shared/contracts/group-admin";
import type { Group, GroupChange, NewGroup } from "@watch/shared/contracts/groups";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { currentLanguage } from "@watch/shared/i18n/translate";
import { groupTypeWords } from "@watch/shared/rules/group-types";
import { eq } from "drizzle-orm";
import { omit, pickBy } from "es-toolkit";
import { createOnce } from "#platform/create-once";
import { onlyRow } from "#platform/db/rows";
import { newId } from "#platform/ids";
import { queueNotification } from "#features/notifications/queue";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, type Transaction, invalidate } from "#platform/transaction";
import { unreadPaths } from "#features/seen/marks";
import { logAdminAction } from "./admin-log";
import { aboutGroup, invalidateForCoordinators, invalidateForMembers, memberIdsOf } from "./audience";
import { randomJoinCode } from "./codes";
import { startsEstablished } from "./established";
import { enterGroup } from "./gate";
import { addMembership } from "./membership";
import { endRequests } from "./requests";
import { groups } from "./tables";
import { readGroupIn } from "./views";
import { refuseReservedName } from "#features/accounts/look-alikes";

export function createGroup(runtime: Runtime, userId: UserId, input: NewGroup): Promise<Group> {
  const { id = newId("group"), description = "", rules = groupTypeWords(input.type).starterRules } = input;
  return inTransaction(runtime, async (tx) => {
    refuseReservedName("name", input.name);
    await lockUser(tx, userId);
    const read = (): Promise<Group> => readGroupIn(tx, userId, id);
    return createOnce(tx, {
      id,
      userId,
      isForEmergency: true,
      idColumn: groups.id,
      isRepeat: eq(groups.createdBy, userId),
      read,
      async create() {
        await consumeRateLimit(tx, "newGroupsPerPerson", userId);
        const group = await tx.db
          .insert(groups)
          .values({
            ...input,
            id,
            description,
            rules,
            language: input.language ?? currentLanguage(),
            inviteCode: randomJoinCode(),
            established: await startsEstablished(tx, userId),
            createdBy: userId,
            createdAt: tx.now,
          })
          .returning()
          .then(onlyRow);
        await runtime.hooks.groups.afterCreate(tx, id);
        await addMembership(tx, group, userId, { role: "coordinator" });
        await logAdminAction(tx, id, userId, "created");
        return read();
      },
    });
  });
}

function actionsIn(change: GroupChange): AdminAction[] {
  const { archived, approvalRequired, chatOpen, ...details } = omit(change, ["firstStepsHidden"]);
  const actions: AdminAction[] = [];
  if (Object.keys(details).length > 0) actions.push("edited");
  if (approvalRequired !== undefined) actions.push(approvalRequired ? "approval_on" : "approval_off");
  if (chatOpen !== undefined) actions.push(chatOpen ? "chat_opened" : "chat_closed");
  if (archived !== undefined) actions.push(archived ? "archived" : "unarchived");
  return actions;
}

/** Only what differs is written, logged and notified, so sending the same change twice has no second effect. */
export function changeGroup(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  { pinnedNotice, ...wanted }: GroupChange,
): Promise<Group> {
  return inTransaction(runtime, async (tx) => {
    refuseReservedName("name", wanted.name);
    const { group } = await enterGroup(
      tx,
      userId,
      groupId,
      wanted.archived === false ? "unarchive" : "administer",
    );
    const change: GroupChange = pickBy(wanted, (value, field) => value !== group[field]);
    const changed = { ...group, ...change };
    const actions = actionsIn(change);

    if (Object.keys(change).length > 0) await tx.db.update(groups).set(change).where(eq(groups.id, groupId));
    for (const action of actions) await logAdminAction(tx, groupId, userId, action);
    if (pinnedNotice !== undefined)
      await runtime.hooks.groups.pinnedNotice.set(tx, changed, userId, pinnedNotice || null);
    if (change.archived) await endRequests(tx, changed, "join_closed");
    if (change.archived !== undefined) {
      invalidate(tx, await memberIdsOf(tx.db, [groupId]), ...unreadPaths);
      await queueNotification(tx, {
        kind: change.archived ? "group_archived" : "group_unarchived",
        params: aboutGroup(changed),
        authorId: userId,
        audience: { groupIds: [groupId] },
      });
    }
    await (actions.length > 0 ? invalidateForMembers : invalidateForCoordinators)(tx, groupId);
    return readGroupIn(tx, userId, groupId);
  });
}

/** Call with the group locked for a change. */
export async function replaceCode(tx: Transaction, groupId: GroupId, actorId: UserId): Promise<string> {
  const inviteCode = randomJoinCode();
  await tx.db.update(groups).set({ inviteCode }).where(eq(groups.id, groupId));
  await logAdminAction(tx, groupId, actorId, "code_regenerated");
  return inviteCode;
}

export function regenerateCode(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
): Promise<{ inviteCode: string }> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, userId, groupId, "administer");
    return { inviteCode: await replaceCode(tx, groupId, userId) };
  });
}
