import { randomUUID } from "node:crypto";
import type { ChatMessage, NewChatMessage } from "@watch/shared/contracts/chat";
import type { UserId } from "@watch/shared/contracts/ids";
import { and, eq, ne } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import { idTaken, forbidden } from "#platform/errors";
import { enterGroup } from "#features/groups/gate";
import { haveGroupInCommon } from "#features/groups/sharing";
import { notifyGroups, notifyPeople } from "#features/notifications/notify";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { type Chat, moveReadSeq, readersOf, viewChat } from "./access";
import { presentMessage } from "./messages";
import { chatMessages, chatParticipants, conversations } from "./tables";

/** Returns the group's name, for a group's chat. */
async function enterChat(
  tx: Transaction,
  userId: UserId,
  { id, groupId }: Chat,
): Promise<string | undefined> {
  if (groupId) return (await enterGroup(tx, userId, groupId, "post")).group.name;
  // Or a removed member could go on writing to those whom they had met in the group.
  const neighboursLeft = await tx.db.$count(
    chatParticipants,
    and(
      eq(chatParticipants.conversationId, id),
      ne(chatParticipants.userId, userId),
      haveGroupInCommon(userId, chatParticipants.userId),
    ),
  );
  if (neighboursLeft > 0) return undefined;
  throw forbidden("no_shared_group", "You no longer share a group with anyone in this chat.");
}

export function sendMessage(runtime: Runtime, userId: UserId, input: NewChatMessage): Promise<ChatMessage> {
  const { id = randomUUID(), conversationId, text } = input;
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    const author = await lockUser(tx, userId);
    const [first] = await db.select().from(chatMessages).where(eq(chatMessages.id, id));
    if (first?.authorId === userId) return presentMessage(first, author);
    if (first) throw idTaken();

    const chat = await viewChat(db, userId, conversationId);
    const groupName = await enterChat(tx, userId, chat);
    await consumeRateLimit(tx, "chatMessagesPerPerson", userId);
    // The row stays locked until the commit, so lines become visible in the order of their sequence numbers.
    const { seq } = await db
      .update(conversations)
      .set({ lastSeq: nextSeq })
      .where(eq(conversations.id, conversationId))
      .returning({ seq: conversations.lastSeq })
      .then(onlyRow);
    const row = { id, conversationId, seq, authorId: userId, text, deleted: false, createdAt: now };
    await db.insert(chatMessages).values(row);
    await moveReadSeq(db, userId, chat, seq);

    const line = presentMessage(row, author);
    const readers = await readersOf(db, chat);
    emit(tx, readers, "message:new", line);
    const notice = {
      topic: "chat",
      title: groupName ?? line.authorName,
      body: groupName ? `New message from ${line.authorName}` : "New message",
      path: `/conversation/${conversationId}`,
      subjectId: conversationId,
      authorId: userId,
    } as const;
    const others = readers.filter((readerId) => readerId !== userId);
    await (chat.groupId ? notifyGroups(tx, [chat.groupId], notice) : notifyPeople(tx, others, notice));
    return line;
  });
}
