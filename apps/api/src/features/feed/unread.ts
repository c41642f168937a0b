import type { FeedItemId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { UnreadPost } from "@watch/shared/contracts/unread";
import { sizes } from "@watch/shared/limits";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { findsAny } from "#platform/db/lookup";
import type { Db } from "#platform/db/database";
import { firstRows } from "#platform/db/paging";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { viewGroup } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import { markSeen, seenUpTo } from "#features/seen/marks";
import { feedEntries } from "./tables";
import { entryReachesMember } from "./visibility";

/** For a query over `memberships`. Only a group's newest posts can be unread, so a long feed costs no more. */
const unreadEntries = sql`(select * from (
    select item_id, type, seq from ${feedEntries}
    where ${entryReachesMember} and ${feedEntries.seq} > ${memberships.joinedSeq}
      and ${feedEntries.authorId} is distinct from ${memberships.userId}
    order by seq desc limit ${firstRows(sizes.unreadCounted)}) newest
  where ${seenUpTo(memberships.userId, sql`newest.item_id`)} < 0) unread`;

/** A column for a query over `memberships`. */
export const unreadFeedItems: SQL<number> = sql`(select count(*) from ${unreadEntries})`.mapWith(Number);

/** Newest first, and each once, however many of their groups it is in. */
export async function listUnreadPosts(db: Db, userId: UserId): Promise<UnreadPost[]> {
  const { rows } = await db.execute<UnreadPost>(sql`
    select item_id as id, unread.type, json_agg(${memberships.groupId}) as "groupIds"
    from ${memberships} cross join lateral ${unreadEntries}
    where ${memberships.userId} = ${userId} group by 1, 2 order by max(seq) desc`);
  return rows;
}

/** The item has not been deleted, or taken out of their groups. */
export function isInTheirFeed(userId: SQLWrapper, itemId: SQLWrapper): SQL {
  return findsAny(sql`${feedEntries} join ${memberships} on ${entryReachesMember}
    where ${feedEntries.itemId} = ${itemId} and ${memberships.userId} = ${userId}`);
}

/** Works in an archived group too. */
export function markFeedRead(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  upToId?: string,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await viewGroup(tx.db, userId, groupId, "read");
    const isCovered = upToId
      ? sql`unread.seq <= (select seq from ${feedEntries} where item_id = ${upToId} and group_id = ${groupId})`
      : sql`true`;
    const { rows } = await tx.db.execute<{ subjectId: FeedItemId; position: number }>(sql`
      select item_id as "subjectId", 0 as position from ${memberships} cross join lateral ${unreadEntries}
      where ${memberships.userId} = ${userId} and ${memberships.groupId} = ${groupId} and ${isCovered}`);
    await markSeen(tx, userId, rows);
  });
}
