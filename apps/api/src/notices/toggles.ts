import type { GroupToggles, TogglesOfGroup } from "@watch/shared/contracts/notices";
import type { Page } from "@watch/shared/contracts/page";
import { and, eq } from "drizzle-orm";
import { enterGroup } from "../groups/gate";
import { memberships } from "../groups/tables";
import type { Runtime } from "../runtime";
import { tellStale, transact } from "../work";

export async function listToggles({ db }: Runtime, userId: string): Promise<Page<TogglesOfGroup>> {
  const items = await db
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.joinedMark);
  return { items, nextCursor: null };
}

export function setToggles(
  runtime: Runtime,
  userId: string,
  groupId: string,
  change: Partial<GroupToggles>,
): Promise<TogglesOfGroup> {
  return transact(runtime, async (work) => {
    const { membership } = await enterGroup(work, userId, groupId, "editOwnMembership");
    const { notifyReports, notifyAlarms, notifyChat } = { ...membership, ...change };
    const toggles = { notifyReports, notifyAlarms, notifyChat };
    await work.db
      .update(memberships)
      .set(toggles)
      .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
    tellStale(work, [userId], "/me/notifications");
    return { groupId, ...toggles };
  });
}
