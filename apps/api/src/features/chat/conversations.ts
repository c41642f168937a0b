import type { Conversation, NewConversation } from "@watch/shared/contracts/chat";
import { chatApi } from "@watch/shared/contracts/chat";
import { anyId, groupChatId } from "@watch/shared/contracts/ids";
import type { ConversationId, GroupId, MessageId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, gt, or, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Db } from "#platform/db/database";
import { firstRows, seqCursor, readCursor, toPage } from "#platform/db/paging";
import { onlyRow } from "#platform/db/rows";
import { idTaken, invalid, missing } from "#platform/errors";
import { newId } from "#platform/ids";
import { requireNeighbours } from "#features/groups/sharing";
import { groups, memberships } from "#features/groups/tables";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { viewChat } from "./access";
import { loadMessages } from "./messages";
import { chatMessages, chatParticipants, conversations } from "./tables";
import { unreadMessages } from "./unread";

const latestFirst = z.tuple([seqCursor, anyId]);

interface Participant {
  userId: UserId;
  displayName: string;
  photoUrl: string | null;
}

function selectChats(db: Db, userId: UserId, only: SQL | undefined) {
  const mine = unionAll(
    db
      .select({
        chatId: sql<ConversationId>`${memberships.groupId}`.as("chat_id"),
        readSeq: memberships.chatReadSeq,
        listed: sql<boolean>`true`.as("listed"),
      })
      .from(memberships)
      .where(eq(memberships.userId, userId)),
    db
      .select({
        chatId: chatParticipants.conversationId,
        readSeq: chatParticipants.readSeq,
        listed: chatParticipants.started,
      })
      .from(chatParticipants)
      .where(eq(chatParticipants.userId, userId)),
  ).as("mine");
  return db
    .select({
      chat: conversations,
      groupName: groups.name,
      unreadCount: unreadMessages(conversations.id, mine.readSeq),
      lastMessageId: sql<MessageId | null>`(select id from ${chatMessages}
        where conversation_id = ${conversations.id} order by seq desc limit ${firstRows(1)})`,
      participants: sql<Participant[]>`to_json(array(
        select json_build_object('userId', id, 'displayName', display_name, 'photoUrl', photo_url)
        from ${chatParticipants} join ${users} on id = user_id
        where conversation_id = ${conversations.id} order by display_name))`,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.chatId))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .where(and(or(sql`${mine.listed}`, gt(conversations.lastSeq, 0)), only));
}

async function presentChats(
  db: Db,
  userId: UserId,
  rows: Awaited<ReturnType<typeof selectChats>>,
): Promise<Conversation[]> {
  const lastMessages = await loadMessages(
    db,
    rows.flatMap(({ lastMessageId }) => lastMessageId ?? []),
  );
  return rows.map(({ chat, groupName, unreadCount, participants }) => {
    const others = participants.filter((participant) => participant.userId !== userId);
    return {
      id: chat.id,
      kind: chat.groupId ? "group" : "direct",
      groupId: chat.groupId,
      participantIds: participants.map((participant) => participant.userId),
      title:
        groupName ?? (others.map(({ displayName }) => shownName(displayName)).join(", ") || shownName(null)),
      photoUrl: others.length === 1 ? onlyRow(others).photoUrl : null,
      lastLine: lastMessages.find(({ conversationId }) => conversationId === chat.id) ?? null,
      unreadCount,
    };
  });
}

export async function listChats(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const before = readCursor(latestFirst, cursor);
  const rows = await selectChats(
    db,
    userId,
    before && sql`(${conversations.lastSeq}, ${conversations.id}) < ${before}`,
  )
    .orderBy(desc(conversations.lastSeq), desc(conversations.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ chat }) => [chat.lastSeq, chat.id]);
  return { ...page, items: await presentChats(db, userId, page.items) };
}

export async function readChat(
  { db }: { db: Db },
  userId: UserId,
  conversationId: ConversationId,
): Promise<Conversation> {
  await viewChat(db, userId, conversationId);
  const rows = await selectChats(db, userId, eq(conversations.id, conversationId));
  const [chat] = await presentChats(db, userId, rows);
  if (!chat) throw missing("chat");
  return chat;
}

/** A group's chat has the group's own id, which a direct chat may have taken. */
export async function createGroupChat({ db }: Transaction, groupId: GroupId): Promise<void> {
  const id = groupChatId(groupId);
  const { rowCount } = await db.insert(conversations).values({ id, groupId }).onConflictDoNothing();
  if (!rowCount) throw idTaken();
}

/** The same people always get the same chat, so a repeat is recognised by its participants and not by its id. */
export function openDirectChat(
  runtime: Runtime,
  userId: UserId,
  input: NewConversation,
): Promise<Conversation> {
  const otherIds = input.userIds.filter((otherId) => otherId !== userId);
  if (otherIds.length === 0) throw invalid({ userIds: "Choose someone other than yourself." });
  const everyone = [userId, ...otherIds].toSorted();
  const participantKey = runtime.secrets.fingerprint(everyone.join());

  return inTransaction(runtime, async (tx) => {
    const { db } = tx;
    await lockUser(tx, userId);
    await requireNeighbours(db, userId, otherIds);
    const { rowCount } = await db
      .insert(conversations)
      .values({ id: input.id ?? newId("conversation"), participantKey })
      .onConflictDoNothing();
    const [chat] = await db
      .select()
      .from(conversations)
      .where(eq(conversations.participantKey, participantKey));
    if (!chat) throw idTaken();
    if (rowCount) await consumeRateLimit(tx, "newChatsPerPerson", userId);
    await db
      .insert(chatParticipants)
      .values(
        everyone.map((personId) => ({
          conversationId: chat.id,
          userId: personId,
          started: personId === userId,
        })),
      )
      .onConflictDoUpdate({
        target: [chatParticipants.conversationId, chatParticipants.userId],
        set: { started: sql`${chatParticipants.started} or excluded.started` },
      });
    invalidate(tx, [userId], pathOf(chatApi.list));
    return readChat(tx, userId, chat.id);
  });
}
