import { sizes } from "@watch/shared/rules/limits";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { chatLines } from "#features/chat/tables";
import { firstRows } from "#platform/db/paging";
import { feedEntries } from "#features/feed/tables";
import { entryReachesMember } from "#features/feed/visibility";
import { memberships } from "./tables";

/** Stops counting where the badge does, so a year away costs no more than a day. */
function countUpToBadge(rows: SQL): SQL<number> {
  return sql`(select count(*) from (
    select from ${rows} order by mark limit ${firstRows(sizes.unreadCounted)}) as unread)`.mapWith(Number);
}

/** Sending a line moves the sender's own read mark, so their own are never counted. */
export function unreadLines(conversationId: SQLWrapper, readMark: SQLWrapper): SQL<number> {
  return countUpToBadge(
    sql`${chatLines} where ${chatLines.conversationId} = ${conversationId} and ${chatLines.mark} > ${readMark}
      and not ${chatLines.deleted}`,
  );
}

/** Columns for a query over `memberships`. */
export const unreadCounts = {
  feed: countUpToBadge(
    sql`${feedEntries} where ${entryReachesMember} and ${feedEntries.mark} > ${memberships.feedReadMark}
      and ${feedEntries.authorId} is distinct from ${memberships.userId}`,
  ),
  chat: unreadLines(memberships.groupId, memberships.chatReadMark),
};
