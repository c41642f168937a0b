import { sizes } from "@watch/shared/limits";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { chatMessages } from "#features/chat/tables";
import { firstRows } from "#platform/db/paging";
import { feedEntries } from "#features/feed/tables";
import { entryReachesMember } from "#features/feed/visibility";
import { memberships } from "./tables";

/** Stops counting where the badge does, so a year away costs no more than a day. */
function countUpToBadge(rows: SQL): SQL<number> {
  return sql`(select count(*) from (
    select from ${rows} order by seq limit ${firstRows(sizes.unreadCounted)}) as unread)`.mapWith(Number);
}

/** Sending a line moves the sender's own read sequence number, so their own are never counted. */
export function unreadMessages(conversationId: SQLWrapper, readSeq: SQLWrapper): SQL<number> {
  return countUpToBadge(
    sql`${chatMessages} where ${chatMessages.conversationId} = ${conversationId} and ${chatMessages.seq} > ${readSeq}`,
  );
}

/** Columns for a query over `memberships`. */
export const unreadCounts = {
  feed: countUpToBadge(
    sql`${feedEntries} where ${entryReachesMember} and ${feedEntries.seq} > ${memberships.feedReadSeq}
      and ${feedEntries.authorId} is distinct from ${memberships.userId}`,
  ),
  chat: unreadMessages(memberships.groupId, memberships.chatReadSeq),
};
