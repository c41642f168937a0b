import type { ChatMessage } from "@watch/shared/contracts/chat";
import type { ConversationId, MessageId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, getTableColumns, lt, not, type SQL, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, seqBefore, toPage } from "#platform/db/paging";
import { prepared, param } from "#platform/db/prepared";
import { missing, forbidden } from "#platform/errors";
import { enterGroup } from "#features/groups/gate";
import { personBy } from "#features/accounts/person";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction } from "#platform/transaction";
import { chatViewerOf, moveReadSeq, readersOf, viewChat } from "./access";
import { chatMessages } from "./tables";

export function presentMessage(
  line: typeof chatMessages.$inferSelect,
  author: { displayName: string | null; photoUrl: string | null },
): ChatMessage {
  return {
    id: line.id,
    conversationId: line.conversationId,
    position: line.seq,
    authorId: line.authorId,
    authorName: shownName(author.displayName),
    photoUrl: author.photoUrl,
    text: line.text,
    createdAt: line.createdAt.toISOString(),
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

const linesById = prepared("lines by id", (db) =>
  selectMessages(db, amongIds(chatMessages.id, param("ids"))),
);

const linesBefore = prepared("page of lines", (db) =>
  selectMessages(
    db,
    and(
      eq(chatMessages.conversationId, param("conversationId")),
      not(chatMessages.deleted),
      lt(chatMessages.seq, param("before")),
    ),
  )
    .orderBy(desc(chatMessages.seq))
    .limit(firstRows(param("rows"))),
);

/** In no particular order. The caller has checked who may see them. */
export async function loadMessages(db: Db, ids: string[]): Promise<ChatMessage[]> {
  return (await linesById(db).execute({ ids })).map((row) => presentMessage(row, row));
}

export async function listMessages(
  runtime: Runtime,
  userId: UserId,
  conversationId: ConversationId,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatMessage>> {
  await chatViewerOf(runtime)({ userId, conversationId });
  const rows = await linesBefore(runtime.db).execute({
    conversationId,
    before: seqBefore(cursor),
    rows: limit + 1,
  });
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
    await moveReadSeq(tx.db, userId, await viewChat(tx.db, userId, conversationId), position);
    invalidate(tx, [userId], "/conversations", "/groups");
  });
}

export function deleteMessage(
  runtime: Runtime,
  userId: UserId,
  conversationId: ConversationId,
  lineId: MessageId,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const chat = await viewChat(tx.db, userId, conversationId);
    const isThisLine = and(eq(chatMessages.id, lineId), eq(chatMessages.conversationId, conversationId));
    const [line] = await tx.db.select().from(chatMessages).where(isThisLine);
    if (!line) throw missing("message");
    const isOwn = line.authorId === userId;
    if (chat.groupId) await enterGroup(tx, userId, chat.groupId, isOwn ? "post" : "administer");
    else if (!isOwn) throw forbidden("not_author", "You can only delete your own messages here.");

    await tx.db.update(chatMessages).set({ text: "", deleted: true }).where(isThisLine);
    invalidate(
      tx,
      await readersOf(tx.db, chat),
      "/conversations",
      `/conversations/${conversationId}/messages`,
    );
  });
}
