import { randomUUID } from "node:crypto";
import type { ChatLine, NewChatLine } from "@watch/shared/contracts/chat";
import { and, eq, ne } from "drizzle-orm";
import { theRow } from "#platform/db/rows";
import { nextMark } from "#platform/db/sequence";
import { idTaken, notAllowed } from "#platform/errors";
import { enterGroup } from "#features/groups/gate";
import { haveGroupInCommon } from "#features/groups/sharing";
import { notifyGroups, notifyPeople } from "#features/notifications/notify";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { tell, transact, type Work } from "#platform/transaction";
import { type Chat, moveReadMark, readersOf, viewChat } from "./access";
import { presentLine } from "./messages";
import { chatLines, chatParticipants, conversations } from "./tables";

/** Returns the group's name, for a group's chat. */
async function enterChat(work: Work, userId: string, { id, groupId }: Chat): Promise<string | undefined> {
  if (groupId) return (await enterGroup(work, userId, groupId, "post")).group.name;
  // Or a removed member could go on writing to those whom they had met in the group.
  const neighboursLeft = await work.db.$count(
    chatParticipants,
    and(
      eq(chatParticipants.conversationId, id),
      ne(chatParticipants.userId, userId),
      haveGroupInCommon(userId, chatParticipants.userId),
    ),
  );
  if (neighboursLeft > 0) return undefined;
  throw notAllowed("no_shared_group", "You no longer share a group with anyone in this chat.");
}

export function sendLine(runtime: Runtime, userId: string, input: NewChatLine): Promise<ChatLine> {
  const { id = randomUUID(), conversationId, text } = input;
  return transact(runtime, async (work) => {
    const { db, now } = work;
    const author = await lockUser(work, userId);
    const [first] = await db.select().from(chatLines).where(eq(chatLines.id, id));
    if (first?.authorId === userId) return presentLine(first, author);
    if (first) throw idTaken();

    const chat = await viewChat(db, userId, conversationId);
    const groupName = await enterChat(work, userId, chat);
    await spend(work, "chatMessagesPerPerson", userId);
    // The row stays locked until the commit, so lines become visible in the order of their marks.
    const { mark } = await db
      .update(conversations)
      .set({ lastMark: nextMark })
      .where(eq(conversations.id, conversationId))
      .returning({ mark: conversations.lastMark })
      .then(theRow);
    const row = { id, conversationId, mark, authorId: userId, text, deleted: false, createdAt: now };
    await db.insert(chatLines).values(row);
    await moveReadMark(db, userId, chat, mark);

    const line = presentLine(row, author);
    const readers = await readersOf(db, chat);
    tell(work, readers, "message:new", line);
    const notice = {
      topic: "chat",
      title: groupName ?? line.authorName,
      body: groupName ? `New message from ${line.authorName}` : "New message",
      path: `/conversation/${conversationId}`,
      subjectId: conversationId,
      authorId: userId,
    } as const;
    const others = readers.filter((readerId) => readerId !== userId);
    await (chat.groupId ? notifyGroups(work, [chat.groupId], notice) : notifyPeople(work, others, notice));
    return line;
  });
}
