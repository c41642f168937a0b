import type { Outsider, RemovalOptions } from "@watch/shared/contracts/group-admin";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt } from "drizzle-orm";
import { mapPage, markBefore, toPage } from "#platform/db/paging";
import { nextMark } from "#platform/db/sequence";
import { voidInvitationsFrom } from "#features/invitations/status";
import { notifyPeople } from "#features/notifications/notify";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { transact } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { aboutClosedGroup } from "./audience";
import { enterGroup, viewGroup } from "./gate";
import { replaceCode } from "./groups";
import { findMember, release, rowFor } from "./membership";
import { removals } from "./tables";

// They must know, or they would count on neighbours who will not hear them.
const noMoreAlerts = "Your alerts no longer reach this group, nor its alerts you.";

/** The actor is another coordinator, so the group keeps one. */
export function removeMember(
  runtime: Runtime,
  actorId: string,
  groupId: string,
  userId: string,
  { movedOut, regenerateCode }: RemovalOptions,
): Promise<void> {
  return transact(runtime, async (work) => {
    const { group } = await enterGroup(work, actorId, groupId, "administer");
    const { addressLabel } = await findMember(work.db, groupId, userId);
    await release(work, [groupId], userId);
    await voidInvitationsFrom(work, groupId, userId);
    if (!movedOut) {
      await work.db
        .insert(removals)
        .values({ groupId, userId, addressLabel, mark: nextMark, removedAt: work.now });
    }
    await logAdminAction(work, groupId, actorId, movedOut ? "moved_out" : "removed", { subjectId: userId });
    if (regenerateCode) await replaceCode(work, groupId, actorId);
    const news = movedOut ? "A coordinator has marked you as moved out." : "A coordinator has removed you.";
    await notifyPeople(work, [userId], aboutClosedGroup(group, `${news} ${noMoreAlerts}`));
  });
}

export async function listRemoved(
  { db }: Runtime,
  userId: string,
  groupId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Outsider>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const rows = await db
    .select({ removal: removals, name: users.displayName })
    .from(removals)
    .innerJoin(users, eq(users.id, removals.userId))
    .where(and(eq(removals.groupId, groupId), lt(removals.mark, markBefore(cursor))))
    .orderBy(desc(removals.mark))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ removal }) => removal.mark),
    ({ removal, name }) => ({
      ...removal,
      displayName: shownName(name),
      since: removal.removedAt.toISOString(),
    }),
  );
}

/** Lifts the bar. It is still up to them to join. */
export function allowBack(runtime: Runtime, actorId: string, groupId: string, userId: string): Promise<void> {
  return transact(runtime, async (work) => {
    const { group } = await enterGroup(work, actorId, groupId, "administer");
    const lifted = await work.db
      .delete(removals)
      .where(rowFor(removals, groupId, userId))
      .returning();
    if (lifted.length === 0) return;
    await logAdminAction(work, groupId, actorId, "allowed_back", { subjectId: userId });
    await notifyPeople(work, [userId], aboutClosedGroup(group, "You may join again, with the group's code."));
  });
}
