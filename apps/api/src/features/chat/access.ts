import type { ConversationId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { missing, forbidden } from "#platform/errors";
import { memberIdsOf } from "#features/groups/audience";
import { viewGroup } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import { chatParticipants, conversations } from "./tables";

export interface Chat {
  id: ConversationId;
  groupId: GroupId | null;
}

function isParticipant(conversationId: ConversationId, userId: UserId): SQL | undefined {
  return and(eq(chatParticipants.conversationId, conversationId), eq(chatParticipants.userId, userId));
}

/** The chat, if this person may read it. */
export async function viewChat(db: Db, userId: UserId, id: ConversationId): Promise<Chat> {
  const [chat] = await db
    .select({ id: conversations.id, groupId: conversations.groupId })
    .from(conversations)
    .where(eq(conversations.id, id));
  if (!chat) throw missing("chat");
  if (chat.groupId) await viewGroup(db, userId, chat.groupId, "read");
  else if ((await db.$count(chatParticipants, isParticipant(id, userId))) === 0) {
    throw forbidden("not_participant", "You are not in this chat.");
  }
  return chat;
}

export async function readersOf(db: Db, { id, groupId }: Chat): Promise<UserId[]> {
  if (groupId) return memberIdsOf(db, [groupId]);
  const rows = await db.select().from(chatParticipants).where(eq(chatParticipants.conversationId, id));
  return rows.map(({ userId }) => userId);
}

/** Marks the chat as read up to a position, but never backwards or past the last message. */
export async function moveReadSeq(
  db: Db,
  userId: UserId,
  { id, groupId }: Chat,
  position: number,
): Promise<void> {
  const upTo = sql`least(${position}, (select last_seq from ${conversations} where id = ${id}))`;
  if (groupId) {
    await db
      .update(memberships)
      .set({ chatReadSeq: sql`greatest(${memberships.chatReadSeq}, ${upTo})` })
      .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
  } else {
    await db
      .update(chatParticipants)
      .set({ readSeq: sql`greatest(${chatParticipants.readSeq}, ${upTo})` })
      .where(isParticipant(id, userId));
  }
}
