import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { everyPath } from "@watch/shared/contracts/paths";
import type { ListChanges } from "@watch/shared/contracts/resident-lists";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import { invalid } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { logAdminAction } from "#features/groups/admin-log";
import { memberIdsOf } from "#features/groups/audience";
import { enterGroup } from "#features/groups/gate";
import { removeMember } from "#features/groups/removals";
import { labelWithKeys } from "#features/groups/roster-keys";
import { sectionsNamed } from "#features/groups/sections";
import { memberships } from "#features/groups/tables";
import { searchTextOf } from "./inviting";
import { isUndecided } from "./status";
import { invitations } from "./tables";

const MOVED_OUT = { movedOut: true, regenerateCode: false, deletePosts: false };

/** Safe to repeat: whoever has left already is passed over. */
export async function applyListChanges(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  changes: ListChanges,
): Promise<void> {
  const leaving = await inTransaction(runtime, async (tx) => {
    await enterGroup(tx, actorId, groupId, "administer");
    const leaverIds = changes.leavers.map(({ userId }) => userId);
    if (leaverIds.includes(actorId)) throw invalid({ leavers: t("To move out yourself, leave the group.") });
    const count =
      (await moveMembers(tx, actorId, groupId, changes)) +
      (await moveInvited(tx, actorId, groupId, changes)) +
      (await revokeInvited(tx, groupId, changes));
    if (count > 0) await logAdminAction(tx, groupId, actorId, "list_applied", { count });
    return memberIdsOf(tx.db, [groupId], amongIds(memberships.userId, leaverIds));
  });
  // A transaction for each, since an alert waits for as long as the group is locked.
  for (const userId of leaving) await removeMember(runtime, actorId, groupId, userId, MOVED_OUT);
}

async function moveMembers(
  tx: Transaction,
  actorId: UserId,
  groupId: GroupId,
  { movers }: ListChanges,
): Promise<number> {
  const sections = await sectionsNamed(
    tx,
    groupId,
    actorId,
    movers.map(({ to }) => to.section),
  );
  const rows = movers.map(({ userId, to }, index) => ({
    userId,
    sectionId: sections[index]?.id,
    ...(to.addressLabel ? labelWithKeys(to.addressLabel) : {}),
  }));
  const { rows: moved } = await tx.db.execute<{ userId: UserId }>(sql`
    update ${memberships} set
      section_id = coalesce("sectionId", section_id),
      address_label = coalesce("addressLabel", address_label),
      address_order = coalesce("addressOrder", address_order),
      address_search = coalesce("addressSearch", address_search)
    from json_to_recordset(${JSON.stringify(rows)})
      as mover("userId" uuid, "sectionId" uuid, "addressLabel" text, "addressOrder" text, "addressSearch" text)
    where group_id = ${groupId} and user_id = "userId"
    returning "userId"`);
  invalidate(
    tx,
    moved.map(({ userId }) => userId),
    everyPath,
  );
  return moved.length;
}

async function moveInvited(
  tx: Transaction,
  actorId: UserId,
  groupId: GroupId,
  { invitedMovers }: ListChanges,
): Promise<number> {
  const places = new Map(invitedMovers.map(({ invitationId, to }) => [invitationId, to]));
  const found = await tx.db
    .select()
    .from(invitations)
    .where(and(eq(invitations.groupId, groupId), amongIds(invitations.id, [...places.keys()]), isUndecided));
  const sections = await sectionsNamed(
    tx,
    groupId,
    actorId,
    found.map(({ id }) => places.get(id)?.section),
  );
  const rows = found.map(({ id, name, address, sectionId }, index) => {
    const place = places.get(id)?.addressLabel ?? address;
    return {
      id,
      place,
      section: sections[index]?.id ?? sectionId,
      search: searchTextOf({ name, address: place }),
    };
  });
  await tx.db.execute(sql`
    update ${invitations} set address = place, section_id = section, search_text = search
    from json_to_recordset(${JSON.stringify(rows)}) as mover(id uuid, place text, section uuid, search text)
    where ${invitations.id} = mover.id`);
  return rows.length;
}

async function revokeInvited(
  tx: Transaction,
  groupId: GroupId,
  { invitedLeavers }: ListChanges,
): Promise<number> {
  const ids = invitedLeavers.map(({ invitationId }) => invitationId);
  const revoked = await tx.db
    .update(invitations)
    .set({ state: "revoked" })
    .where(and(eq(invitations.groupId, groupId), amongIds(invitations.id, ids), isUndecided))
    .returning({ id: invitations.id });
  return revoked.length;
}
