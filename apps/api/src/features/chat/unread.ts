import type { UserId } from "@watch/shared/contracts/ids";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { memberships } from "#features/groups/tables";
import { countUnread } from "#features/groups/unread";
import { chatMessages } from "./tables";
import { messageReaches } from "./visibility";

/** Sending a message marks the chat as read for its author, so their own never count. */
export function unreadMessages(
  conversationId: SQLWrapper,
  readSeq: SQLWrapper,
  reader: UserId | SQLWrapper,
): SQL<number> {
  return countUnread(
    sql`${chatMessages} where ${chatMessages.conversationId} = ${conversationId} and ${chatMessages.seq} > ${readSeq}
      and ${messageReaches(reader)}`,
  );
}

/** A column for a query over `memberships`. */
export const unreadGroupMessages: SQL<number> = unreadMessages(
  memberships.groupId,
  memberships.chatReadSeq,
  memberships.userId,
);
