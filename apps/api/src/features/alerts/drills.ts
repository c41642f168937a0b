import { randomUUID } from "node:crypto";
import type { AlertView, NewDrill } from "@watch/shared/contracts/alerts";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, eq, inArray } from "drizzle-orm";
import { idTaken } from "#platform/errors";
import { refuseIdInFeeds } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup, viewGroup } from "#features/groups/gate";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction } from "#platform/transaction";
import { visibleTo } from "./audience";
import { pageOfAlerts } from "./lists";
import { lockAlert } from "./revising";
import { viewAlert } from "./present";
import { raiseAlert } from "./raise";
import { alerts } from "./tables";

/** A drill travels the same way as an alert, which is its point, but counts toward no limit on real ones. */
export function holdDrill(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  input: NewDrill,
): Promise<AlertView> {
  const { id = randomUUID(), kind } = input;
  return inTransaction(runtime, async (tx) => {
    const coordinator = await lockUser(tx, userId);
    await enterGroup(tx, userId, groupId, "administer");
    const repeat = await lockAlert(tx, id);
    if (repeat?.senderId === userId) return viewAlert(tx.db, userId, id);
    if (repeat) throw idTaken();
    await refuseIdInFeeds(tx.db, id);
    await consumeRateLimit(tx, "drillsPerGroup", groupId);
    await logAdminAction(tx, groupId, userId, "drill_held");
    const groupIds = [groupId];
    return raiseAlert(tx, coordinator, { id, kind, groupIds, drill: true });
  });
}

export async function listDrills(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  query: PageQuery,
): Promise<Page<AlertView>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const inGroup = db
    .select({ id: feedEntries.itemId })
    .from(feedEntries)
    .where(and(eq(feedEntries.groupId, groupId), eq(feedEntries.type, "alert")));
  return pageOfAlerts(
    db,
    userId,
    query,
    and(alerts.drill, inArray(alerts.id, inGroup), visibleTo(db, userId)),
  );
}
