import type { ConversationId, UserId } from "@watch/shared/contracts/ids";
import type { Unread } from "@watch/shared/contracts/unread";
import { sizes } from "@watch/shared/limits";
import { and, desc, eq, lt, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { findsAny } from "#platform/db/lookup";
import type { Db } from "#platform/db/database";
import { firstRows } from "#platform/db/paging";
import { type Transaction } from "#platform/transaction";
import { memberships } from "#features/groups/tables";
import { moveNotification } from "#features/notifications/store";
import { seenUpTo } from "#features/seen/marks";
import { chatMessages, chatParticipants } from "./tables";
import { messageReaches } from "./visibility";

type Reader = UserId | SQLWrapper;

/** No more than a badge shows, so that a long chat costs no more. */
function unreadRows(conversationId: SQLWrapper, joinedSeq: SQLWrapper, reader: Reader): SQL {
  return sql`(select seq from ${chatMessages}
    where ${chatMessages.conversationId} = ${conversationId}
      and ${chatMessages.seq} > greatest(${joinedSeq}, ${seenUpTo(reader, conversationId)})
      and ${chatMessages.authorId} is distinct from ${reader} and ${messageReaches(reader)}
    order by seq desc limit ${firstRows(sizes.unreadCounted)}) unread`;
}

export function unreadMessages(
  conversationId: SQLWrapper,
  joinedSeq: SQLWrapper,
  reader: Reader,
): SQL<number> {
  return sql`(select count(*) from ${unreadRows(conversationId, joinedSeq, reader)})`.mapWith(Number);
}

/** A column for a query over `memberships`. */
export const unreadGroupMessages: SQL<number> = unreadMessages(
  memberships.groupId,
  memberships.joinedSeq,
  memberships.userId,
);

export async function listUnreadChats(db: Db, userId: UserId): Promise<Unread["chats"]> {
  const { rows } = await db.execute<{ id: ConversationId; count: number; position: number }>(sql`
    select mine.id, count(*)::int, max(unread.seq)::float8 as position from (
      select group_id as id, joined_seq from ${memberships} where user_id = ${userId}
      union all select conversation_id, 0 from ${chatParticipants} where user_id = ${userId}) mine
    cross join lateral ${unreadRows(sql`mine.id`, sql`mine.joined_seq`, userId)}
    group by mine.id order by position desc`);
  return rows;
}

export function hasMessageAt(reader: SQLWrapper, conversationId: SQLWrapper, position: SQLWrapper): SQL {
  return findsAny(sql`${chatMessages} where ${chatMessages.conversationId} = ${conversationId}
    and ${chatMessages.seq} = ${position} and ${messageReaches(reader)}`);
}

/** Call it after deleting a message. If the one before is by the same author, it takes over the notification. */
export async function passNotificationBack(
  tx: Transaction,
  { conversationId, seq, authorId }: typeof chatMessages.$inferSelect,
): Promise<void> {
  const [before] = await tx.db
    .select({ seq: chatMessages.seq, authorId: chatMessages.authorId })
    .from(chatMessages)
    .where(and(eq(chatMessages.conversationId, conversationId), lt(chatMessages.seq, seq)))
    .orderBy(desc(chatMessages.seq))
    .limit(firstRows(1));
  if (before?.authorId === authorId)
    await moveNotification(tx, conversationId, { from: seq, to: before.seq });
}
