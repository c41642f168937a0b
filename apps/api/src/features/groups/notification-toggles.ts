import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import {
  type GroupToggles,
  notificationApi,
  type TogglesOfGroup,
} from "@watch/shared/contracts/notifications";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { unreadApi } from "@watch/shared/contracts/unread";
import { and, eq, gt } from "drizzle-orm";
import { seqAfter, toPage } from "#platform/db/paging";
import { enterGroup } from "./gate";
import { membershipOf } from "./membership";
import { memberships } from "./tables";
import { type Route, route } from "#platform/http/route";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";

async function listToggles(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<TogglesOfGroup>> {
  const rows = await db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), gt(memberships.joinedSeq, seqAfter(cursor))))
    .orderBy(memberships.joinedSeq)
    .limit(limit + 1);
  return toPage(rows, limit, ({ joinedSeq }) => joinedSeq);
}

function setToggles(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  change: Partial<GroupToggles>,
): Promise<TogglesOfGroup> {
  return inTransaction(runtime, async (tx) => {
    const { membership } = await enterGroup(tx, userId, groupId, "editOwnMembership");
    const { notifyReports, notifyAlarms, notifyChat } = { ...membership, ...change };
    const toggles = { notifyReports, notifyAlarms, notifyChat };
    await tx.db.update(memberships).set(toggles).where(membershipOf(groupId, userId));
    invalidate(tx, [userId], pathOf(notificationApi.toggles), pathOf(unreadApi.read));
    return { groupId, ...toggles };
  });
}

export const notificationToggleRoutes: Route[] = [
  route(notificationApi.toggles, ({ runtime, userId, query }) => listToggles(runtime, userId, query)),
  route(notificationApi.setToggles, ({ runtime, userId, params, body }) =>
    setToggles(runtime, userId, params.id, body),
  ),
];
