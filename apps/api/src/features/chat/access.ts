import type { ConversationId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { ChatMessage } from "@watch/shared/contracts/chat";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, type SQL } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { missing, forbidden } from "#platform/errors";
import { readerIdsOf } from "#features/groups/audience";
import { viewGroup } from "#features/groups/gate";
import { chatMessages, chatParticipants, conversations } from "./tables";
import { messageReaches } from "./visibility";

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
  if (!chat) throw missing();
  if (chat.groupId) await viewGroup(db, userId, chat.groupId, "read");
  else if ((await db.$count(chatParticipants, isParticipant(id, userId))) === 0) {
    throw forbidden("not_participant", t("You are not in this chat."));
  }
  return chat;
}

/** Whom a stored message reaches, its author included. */
export async function readersOf(
  db: Db,
  { groupId }: Chat,
  message: Pick<ChatMessage, "id" | "authorId">,
): Promise<UserId[]> {
  if (groupId) return readerIdsOf(db, [groupId], message.authorId);
  const rows = await db
    .select({ userId: chatParticipants.userId })
    .from(chatMessages)
    .innerJoin(chatParticipants, eq(chatParticipants.conversationId, chatMessages.conversationId))
    .where(and(eq(chatMessages.id, message.id), messageReaches(chatParticipants.userId)));
  return rows.map(({ userId }) => userId);
}
