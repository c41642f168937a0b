import { announcementApi } from "@watch/shared/contracts/announcements";
import { groupApi } from "@watch/shared/contracts/groups";
import type { UserId } from "@watch/shared/contracts/ids";
import { type ApiPath, pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import truncate from "es-toolkit/compat/truncate";
import { findsAny } from "#platform/db/lookup";
import { isCoordinator, isInSections, memberIdsOf } from "#features/groups/audience";
import { type GroupRow, memberships } from "#features/groups/tables";
import { queueNotification } from "#features/notifications/queue";
import { seenUpTo, unreadPaths } from "#features/seen/marks";
import { uuidArray } from "#platform/db/columns";
import { invalidate, type Transaction } from "#platform/transaction";
import { type AnnouncementRow, announcements } from "./tables";

/** How much of the text a notification carries. */
const EXCERPT = { length: 1000, omission: "…" };

/** A condition on `announcements` and `memberships`. It is the group's own business, so no block hides it. */
export const isShownToMember: SQL = sql`(${announcements.groupId} = ${memberships.groupId}
  and (${isCoordinator} or not ${announcements.ended} and ${isInSections(announcements.sectionIds)}))`;

export const memberHasRead: SQL<boolean> = sql`${seenUpTo(memberships.userId, announcements.id)} >= ${announcements.seq}`;

export function seesAnnouncement(userId: UserId | SQLWrapper, id: SQLWrapper): SQL {
  return findsAny(sql`${announcements} join ${memberships} on ${isShownToMember}
    where ${announcements.id} = ${id} and ${memberships.userId} = ${userId}`);
}

/** A condition on `memberships`. */
export function isInAudience({ groupId, sectionIds }: AnnouncementRow): SQL {
  return sql`(${memberships.groupId} = ${groupId} and ${isInSections(uuidArray(sectionIds))})`;
}

/** A condition on `memberships`. */
export function hasNotRead({ id, seq }: AnnouncementRow): SQL {
  return sql`${seenUpTo(memberships.userId, sql`${id}`)} < ${seq}`;
}

/** Every response that shows a group's announcements. */
export function boardPaths({ groupId: id }: AnnouncementRow): ApiPath[] {
  return [
    pathsUnder(announcementApi.mine),
    pathOf(announcementApi.list, { id }),
    pathOf(groupApi.list),
    pathOf(groupApi.read, { id }),
  ];
}

export async function refreshBoard(tx: Transaction, row: AnnouncementRow): Promise<void> {
  invalidate(tx, await memberIdsOf(tx.db, [row.groupId]), ...boardPaths(row), ...unreadPaths);
}

/** Notifies those of its audience who have not read it, and counts them. */
export async function tellAudience(
  tx: Transaction,
  group: GroupRow,
  row: AnnouncementRow,
  news: "posted" | "changed" | "reminder",
  only?: SQL,
): Promise<number> {
  const userIds = await memberIdsOf(tx.db, [group.id], and(isInAudience(row), hasNotRead(row), only));
  if (userIds.length === 0 || row.ended) return 0;
  await queueNotification(tx, {
    kind: `announcement_${news}`,
    params: {
      announcementId: row.id,
      groupName: group.name,
      title: row.title,
      text: truncate(row.text, EXCERPT),
    },
    position: row.seq,
    audience: { userIds, groupIds: [group.id] },
  });
  return userIds.length;
}
