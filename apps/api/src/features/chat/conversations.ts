import type { Conversation, NewConversation } from "@watch/shared/contracts/chat";
import { chatApi } from "@watch/shared/contracts/chat";
import { anyId, groupChatId } from "@watch/shared/contracts/ids";
import type { ConversationId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, gt, or, type SQL, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Db } from "#platform/db/database";
import { firstRows, seqCursor, readCursor, toPage } from "#platform/db/paging";
import { onlyRow } from "#platform/db/rows";
import { idTaken, invalid, missing } from "#platform/errors";
import { newId } from "#platform/ids";
import { haveGroupInCommon, requireNeighbours, toNamedPerson } from "#features/groups/sharing";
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
import { messageReaches } from "./visibility";

const latestFirst = z.tuple([seqCursor, anyId]);

interface Participant {
  userId: UserId;
  displayName: string;
  photoUrl: string | null;
  isNeighbour: boolean;
}

const lastSeq = sql`coalesce(last_message.seq, 0)`.mapWith(Number);

function selectChats(db: Db, userId: UserId, only: SQL | undefined) {
  const mine = unionAll(
    db
      .select({
        chatId: sql<ConversationId>`${memberships.groupId}`.as("chat_id"),
        joinedSeq: memberships.joinedSeq,
        listed: sql<boolean>`true`.as("listed"),
      })
      .from(memberships)
      .where(eq(memberships.userId, userId)),
    db
      .select({
        chatId: chatParticipants.conversationId,
        joinedSeq: sql<number>`0`,
        listed: chatParticipants.started,
      })
      .from(chatParticipants)
      .where(eq(chatParticipants.userId, userId)),
  ).as("mine");
  // The last message that reaches this person orders and lists the chat, so a hidden one leaves no trace.
  const last = db
    .select({ id: chatMessages.id, seq: chatMessages.seq })
    .from(chatMessages)
    .where(and(eq(chatMessages.conversationId, conversations.id), messageReaches(userId)))
    .orderBy(desc(chatMessages.seq))
    .limit(firstRows(1))
    .as("last_message");
  return db
    .select({
      chat: conversations,
      groupName: groups.name,
      unreadCount: unreadMessages(conversations.id, mine.joinedSeq, userId),
      lastMessageId: last.id,
      lastSeq,
      participants: sql<Participant[]>`to_json(array(
        select json_build_object('userId', id, 'displayName', display_name, 'photoUrl', photo_url,
          'isNeighbour', ${haveGroupInCommon(userId, users.id)})
        from ${chatParticipants} join ${users} on id = user_id
        where conversation_id = ${conversations.id} order by display_name))`,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.chatId))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoinLateral(last, sql`true`)
    .where(and(or(sql`${mine.listed}`, gt(lastSeq, 0)), only));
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
      peopleWhoLeft: others.filter(({ isNeighbour }) => !isNeighbour).map(toNamedPerson),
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
  const rows = await selectChats(db, userId, before && sql`(${lastSeq}, ${conversations.id}) < ${before}`)
    .orderBy(desc(lastSeq), desc(conversations.id))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.lastSeq, row.chat.id]);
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
  if (!chat) throw missing();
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
  if (otherIds.length === 0) throw invalid({ userIds: t("Choose someone other than yourself.") });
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
