import type { ChatMessage, NewChatMessage } from "@watch/shared/contracts/chat";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, ne, sql } from "drizzle-orm";
import { createOnce } from "#platform/create-once";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import { forbidden } from "#platform/errors";
import { newId } from "#platform/ids";
import type { UserRow } from "#features/accounts/tables";
import { enterGroup } from "#features/groups/gate";
import { haveGroupInCommon } from "#features/groups/sharing";
import { queueNotification } from "#features/notifications/queue";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { type Chat, readersOf, viewChat } from "./access";
import { loadMessages, presentMessage } from "./messages";
import { chatMessages, chatParticipants, conversations } from "./tables";

interface ChatEntry {
  groupName: string | null;
  withheldFrom: UserId[];
}

/** Checks that this person may write in the chat. */
async function enterChat(tx: Transaction, userId: UserId, { id, groupId }: Chat): Promise<ChatEntry> {
  if (groupId) {
    const { group, membership } = await enterGroup(tx, userId, groupId, "publish");
    if (group.chatOpen || membership.role === "coordinator")
      return { groupName: group.name, withheldFrom: [] };
    throw forbidden("chat_closed", t("Only coordinators can write in this chat."));
  }
  // A direct chat outlives a removal, but nothing new passes between people who share no group.
  const others = await tx.db
    .select({
      id: chatParticipants.userId,
      isNeighbour: sql<boolean>`${haveGroupInCommon(userId, chatParticipants.userId)}`,
    })
    .from(chatParticipants)
    .where(and(eq(chatParticipants.conversationId, id), ne(chatParticipants.userId, userId)));
  const withheldFrom = others.filter(({ isNeighbour }) => !isNeighbour).map((other) => other.id);
  if (withheldFrom.length < others.length) return { groupName: null, withheldFrom };
  throw forbidden("no_shared_group", t("You no longer share a group with anyone in this chat."));
}

async function storeMessage(
  tx: Transaction,
  author: UserRow,
  { id, conversationId, text }: Required<NewChatMessage>,
): Promise<ChatMessage> {
  const { db, now } = tx;
  const userId = author.id;
  const chat = await viewChat(db, userId, conversationId);
  const { groupName, withheldFrom } = await enterChat(tx, userId, chat);
  await consumeRateLimit(tx, "chatMessagesPerPerson", userId);
  // The row stays locked until the commit, so messages become visible in the order of their sequence numbers.
  const { seq } = await db
    .update(conversations)
    .set({ lastSeq: nextSeq })
    .where(eq(conversations.id, conversationId))
    .returning({ seq: conversations.lastSeq })
    .then(onlyRow);
  const row = { id, conversationId, seq, authorId: userId, text, withheldFrom, createdAt: now };
  await db.insert(chatMessages).values(row);

  const message = presentMessage(row, author);
  const readers = await readersOf(db, chat, message);
  emit(tx, readers, "message:new", message);
  await queueNotification(tx, {
    kind: "chat_message",
    params: { conversationId, groupName, authorName: message.authorName },
    authorId: userId,
    position: seq,
    audience: chat.groupId
      ? { groupIds: [chat.groupId] }
      : { userIds: readers.filter((readerId) => readerId !== userId) },
  });
  return message;
}

export function sendMessage(runtime: Runtime, userId: UserId, input: NewChatMessage): Promise<ChatMessage> {
  const { id = newId("message"), conversationId, text } = input;
  return inTransaction(runtime, async (tx) => {
    const author = await lockUser(tx, userId);
    return createOnce(tx, {
      id,
      userId,
      idColumn: chatMessages.id,
      isRepeat: eq(chatMessages.authorId, userId),
      create: () => storeMessage(tx, author, { id, conversationId, text }),
      read: () => loadMessages(tx.db, [id]).then(onlyRow),
      // An error would tell the sender that it was never delivered.
      whenDeleted: () =>
        presentMessage({ id, conversationId, seq: 0, authorId: userId, text: "", createdAt: tx.now }, author),
    });
  });
}
