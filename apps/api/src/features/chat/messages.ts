import type { ChatMessage } from "@watch/shared/contracts/chat";
import { chatApi } from "@watch/shared/contracts/chat";
import type { ConversationId, MessageId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, getTableColumns, lt, type SQL, sql } from "drizzle-orm";
import { addTombstone, hasTombstone } from "#platform/create-once";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, seqBefore, toPage } from "#platform/db/paging";
import { missing, forbidden } from "#platform/errors";
import { enterGroup } from "#features/groups/gate";
import { personBy } from "#features/accounts/person";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { logTakeDown } from "#features/groups/moderation";
import { markSeen, unreadPaths } from "#features/seen/marks";
import { type Chat, readersOf, viewChat } from "./access";
import { chatMessages } from "./tables";
import { messageReaches } from "./visibility";
import { passNotificationBack } from "./unread";

export function presentMessage(
  message: Omit<typeof chatMessages.$inferSelect, "withheldFrom">,
  author: { displayName: string | null; photoUrl: string | null },
): ChatMessage {
  return {
    id: message.id,
    conversationId: message.conversationId,
    position: message.seq,
    authorId: message.authorId,
    authorName: shownName(author.displayName),
    photoUrl: author.photoUrl,
    text: message.text,
    createdAt: message.createdAt.toISOString(),
  };
}

function selectMessages(db: Db, which: SQL | undefined) {
  const author = personBy(db, chatMessages.authorId);
  return db
    .select({ ...getTableColumns(chatMessages), displayName: author.displayName, photoUrl: author.photoUrl })
    .from(chatMessages)
    .leftJoinLateral(author, sql`true`)
    .where(which);
}

/** In no particular order. The caller has checked who may see them. */
export async function loadMessages(db: Db, ids: MessageId[]): Promise<ChatMessage[]> {
  return (await selectMessages(db, amongIds(chatMessages.id, ids))).map((row) => presentMessage(row, row));
}

export async function listMessages(
  { db }: Runtime,
  userId: UserId,
  conversationId: ConversationId,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatMessage>> {
  await viewChat(db, userId, conversationId);
  const which = and(
    eq(chatMessages.conversationId, conversationId),
    lt(chatMessages.seq, seqBefore(cursor)),
    messageReaches(userId),
  );
  const rows = await selectMessages(db, which)
    .orderBy(desc(chatMessages.seq))
    .limit(firstRows(limit + 1));
  return mapPage(
    toPage(rows, limit, ({ seq }) => seq),
    (row) => presentMessage(row, row),
  );
}

export function markChatRead(
  runtime: Runtime,
  userId: UserId,
  conversationId: ConversationId,
  position: number,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await viewChat(tx.db, userId, conversationId);
    await markSeen(tx, userId, [{ subjectId: conversationId, position }]);
  });
}

export function deleteMessage(
  runtime: Runtime,
  userId: UserId,
  conversationId: ConversationId,
  messageId: MessageId,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const chat = await viewChat(tx.db, userId, conversationId);
    const which = and(eq(chatMessages.id, messageId), eq(chatMessages.conversationId, conversationId));
    const [message] = await tx.db
      .select()
      .from(chatMessages)
      .where(and(which, messageReaches(userId)));
    if (!message && (await hasTombstone(tx, messageId))) return;
    if (!message) throw missing();
    const isOwn = message.authorId === userId;
    if (chat.groupId) await enterGroup(tx, userId, chat.groupId, isOwn ? "post" : "administer");
    else if (!isOwn) throw forbidden("not_author", t("You can only delete your own messages here."));

    await eraseMessages(tx, chat, [message]);
    if (chat.groupId && !isOwn) await logTakeDown(tx, [chat.groupId], userId, "message", message.authorId);
  });
}

/** Deletes messages of one author, which reached the same people. */
export async function eraseMessages(
  tx: Transaction,
  chat: Chat,
  messages: Pick<ChatMessage, "id" | "authorId">[],
): Promise<void> {
  const [first] = messages;
  if (!first) return;
  const readers = await readersOf(tx.db, chat, first);
  const deleted = await tx.db
    .delete(chatMessages)
    .where(
      amongIds(
        chatMessages.id,
        messages.map(({ id }) => id),
      ),
    )
    .returning();
  for (const message of deleted) await passNotificationBack(tx, message);
  for (const { id, authorId } of messages) await addTombstone(tx, id, authorId);
  invalidate(tx, readers, pathOf(chatApi.list), pathOf(chatApi.messages, { id: chat.id }), ...unreadPaths);
}
