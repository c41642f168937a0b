import type { AlertView, NewDrill } from "@watch/shared/contracts/alerts";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { and, eq, inArray } from "drizzle-orm";
import { createOnce } from "#platform/create-once";
import { refuseIdInFeeds } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup, viewGroup } from "#features/groups/gate";
import { lockUser } from "#features/accounts/profile";
import { newId } from "#platform/ids";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction } from "#platform/transaction";
import { visibleTo } from "./audience";
import { pageOfAlerts } from "./lists";
import { viewAlert } from "./views";
import { createAlert } from "./create";
import { alerts } from "./tables";

/** A drill is delivered exactly as an alert is, but counts toward no limit on real alerts. */
export function holdDrill(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  input: NewDrill,
): Promise<AlertView> {
  const { id = newId("alert"), kind } = input;
  return inTransaction(runtime, async (tx) => {
    const coordinator = await lockUser(tx, userId);
    await enterGroup(tx, userId, groupId, "administer");
    return createOnce(tx, {
      id,
      userId,
      idColumn: alerts.id,
      isRepeat: eq(alerts.senderId, userId),
      read: () => viewAlert(tx.db, userId, id),
      create: async () => {
        await refuseIdInFeeds(tx.db, id);
        await consumeRateLimit(tx, "drillsPerGroup", groupId);
        await logAdminAction(tx, groupId, userId, "drill_held");
        return createAlert(tx, coordinator, { id, kind, groupIds: [groupId], drill: true });
      },
    });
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
