import type { ChatLine } from "@watch/shared/contracts/chat";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt, not, type SQL } from "drizzle-orm";
import type { Db } from "../db/database";
import { markCursor, readCursor, toPage } from "../db/paging";
import { missing, notAllowed } from "../errors";
import { enterGroup } from "../groups/gate";
import { users } from "../people/tables";
import type { Runtime } from "../runtime";
import { tellStale, transact } from "../work";
import { moveReadMark, readersOf, viewChat } from "./access";
import { chatLines } from "./tables";

export function presentLine(
  line: typeof chatLines.$inferSelect,
  author: { displayName: string; photoUrl: string | null } | null,
): ChatLine {
  return {
    id: line.id,
    conversationId: line.conversationId,
    position: line.mark,
    authorId: line.authorId,
    authorName: shownName(author?.displayName ?? null),
    photoUrl: author?.photoUrl ?? null,
    text: line.text,
    createdAt: line.createdAt.toISOString(),
  };
}

/** Newest first. */
export async function findLines(db: Db, only: SQL | undefined, most: number): Promise<ChatLine[]> {
  const rows = await db
    .select({ line: chatLines, author: { displayName: users.displayName, photoUrl: users.photoUrl } })
    .from(chatLines)
    .leftJoin(users, eq(users.id, chatLines.authorId))
    .where(only)
    .orderBy(desc(chatLines.mark))
    .limit(most);
  return rows.map(({ line, author }) => presentLine(line, author));
}

export async function listLines(
  { db }: Runtime,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatLine>> {
  await viewChat(db, userId, conversationId);
  const before = readCursor(markCursor, cursor);
  const onPage = and(
    eq(chatLines.conversationId, conversationId),
    not(chatLines.deleted),
    before === undefined ? undefined : lt(chatLines.mark, before),
  );
  return toPage(await findLines(db, onPage, limit + 1), limit, ({ position }) => position);
}

export function markChatRead(
  runtime: Runtime,
  userId: string,
  conversationId: string,
  position: number,
): Promise<void> {
  return transact(runtime, async (work) => {
    await moveReadMark(work.db, userId, await viewChat(work.db, userId, conversationId), position);
    tellStale(work, [userId], "/conversations", "/groups");
  });
}

export function removeLine(
  runtime: Runtime,
  userId: string,
  conversationId: string,
  lineId: string,
): Promise<void> {
  return transact(runtime, async (work) => {
    const chat = await viewChat(work.db, userId, conversationId);
    const isThisLine = and(eq(chatLines.id, lineId), eq(chatLines.conversationId, conversationId));
    const [line] = await work.db.select().from(chatLines).where(isThisLine);
    if (!line) throw missing("message");
    const isOwn = line.authorId === userId;
    if (chat.groupId) await enterGroup(work, userId, chat.groupId, isOwn ? "post" : "administer");
    else if (!isOwn) throw notAllowed("not_author", "You can only delete your own messages here.");

    await work.db.update(chatLines).set({ text: "", deleted: true }).where(isThisLine);
    tellStale(
      work,
      await readersOf(work.db, chat),
      "/conversations",
      `/conversations/${conversationId}/messages`,
    );
  });
}
