import type { ChatLine } from "@watch/shared/contracts/chat";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, getTableColumns, lt, not, type SQL, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, markBefore, toPage } from "#platform/db/paging";
import { prepared, slot } from "#platform/db/prepared";
import { missing, notAllowed } from "#platform/errors";
import { enterGroup } from "#features/groups/gate";
import { personBy } from "#features/accounts/person";
import type { Runtime } from "#platform/runtime";
import { tellStale, transact } from "#platform/transaction";
import { chatViewerOf, moveReadMark, readersOf, viewChat } from "./access";
import { chatLines } from "./tables";

export function presentLine(
  line: typeof chatLines.$inferSelect,
  author: { displayName: string | null; photoUrl: string | null },
): ChatLine {
  return {
    id: line.id,
    conversationId: line.conversationId,
    position: line.mark,
    authorId: line.authorId,
    authorName: shownName(author.displayName),
    photoUrl: author.photoUrl,
    text: line.text,
    createdAt: line.createdAt.toISOString(),
  };
}

function selectLines(db: Db, which: SQL | undefined) {
  const author = personBy(db, chatLines.authorId);
  return db
    .select({ ...getTableColumns(chatLines), displayName: author.displayName, photoUrl: author.photoUrl })
    .from(chatLines)
    .leftJoinLateral(author, sql`true`)
    .where(which);
}

const linesById = prepared("lines by id", (db) => selectLines(db, amongIds(chatLines.id, slot("ids"))));

const linesBefore = prepared("page of lines", (db) =>
  selectLines(
    db,
    and(
      eq(chatLines.conversationId, slot("conversationId")),
      not(chatLines.deleted),
      lt(chatLines.mark, slot("before")),
    ),
  )
    .orderBy(desc(chatLines.mark))
    .limit(firstRows(slot("rows"))),
);

/** In no particular order. The caller has checked who may see them. */
export async function loadLines(db: Db, ids: string[]): Promise<ChatLine[]> {
  return (await linesById(db).execute({ ids })).map((row) => presentLine(row, row));
}

export async function listLines(
  runtime: Runtime,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ChatLine>> {
  await chatViewerOf(runtime)({ userId, conversationId });
  const rows = await linesBefore(runtime.db).execute({
    conversationId,
    before: markBefore(cursor),
    rows: limit + 1,
  });
  return mapPage(
    toPage(rows, limit, ({ mark }) => mark),
    (row) => presentLine(row, row),
  );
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
