import type { ConversationId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { groupObstacle } from "@watch/shared/rules/group-access";
import { and, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { inBatches } from "#platform/db/batches";
import { hiddenIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { prepared, param } from "#platform/db/prepared";
import { onlyRow } from "#platform/db/rows";
import { missing, forbidden, HttpError } from "#platform/errors";
import { memberIdsOf } from "#features/groups/audience";
import { groupError } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import { perRuntime } from "#platform/runtime";
import { chatParticipants, conversations } from "./tables";

export interface Chat {
  id: string;
  groupId: GroupId | null;
}

function isParticipant(
  conversationId: ConversationId | SQLWrapper,
  userId: UserId | SQLWrapper,
): SQL | undefined {
  return and(eq(chatParticipants.conversationId, conversationId), eq(chatParticipants.userId, userId));
}

interface Visit {
  userId: UserId;
  conversationId: ConversationId;
}

/** One row for each visit, in order. */
const findChats = prepared("find chats", (db) =>
  db
    .select({
      id: conversations.id,
      groupId: conversations.groupId,
      participantId: chatParticipants.userId,
      role: memberships.role,
      archived: groups.archived,
    })
    .from(
      sql`unnest(${hiddenIds(param("userIds"))}, ${hiddenIds(param("conversationIds"))})
        with ordinality as visit (user_id, conversation_id, turn)`,
    )
    .leftJoin(conversations, eq(conversations.id, sql`visit.conversation_id`))
    .leftJoin(chatParticipants, isParticipant(conversations.id, sql`visit.user_id`))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, groups.id), eq(memberships.userId, sql`visit.user_id`)),
    )
    .orderBy(sql`visit.turn`),
);

/** For each visit, the chat or the reason why this person may not read it. */
async function checkVisits(db: Db, visits: readonly Visit[]): Promise<(Chat | HttpError)[]> {
  const rows = await findChats(db).execute({
    userIds: visits.map(({ userId }) => userId),
    conversationIds: visits.map(({ conversationId }) => conversationId),
  });
  return rows.map(({ id, groupId, participantId, role, archived }) => {
    if (!id) return missing("chat");
    if (!groupId)
      return participantId ? { id, groupId } : forbidden("not_participant", "You are not in this chat.");
    const obstacle = groupObstacle({ role, archived: Boolean(archived) }, "read");
    return obstacle ? groupError(obstacle) : { id, groupId };
  });
}

/** The chat, if this person may read it. */
export async function viewChat(db: Db, userId: UserId, conversationId: ConversationId): Promise<Chat> {
  const chat = onlyRow(await checkVisits(db, [{ userId, conversationId }]));
  if (chat instanceof HttpError) throw chat;
  return chat;
}

/** The same outside a transaction, with one query for all who ask at once. */
export const chatViewerOf = perRuntime(({ db }) =>
  inBatches<Visit, Chat>((visits) => checkVisits(db, visits)),
);

export async function readersOf(db: Db, { id, groupId }: Chat): Promise<string[]> {
  if (groupId) return memberIdsOf(db, [groupId]);
  const rows = await db.select().from(chatParticipants).where(eq(chatParticipants.conversationId, id));
  return rows.map(({ userId }) => userId);
}

/** Never backwards, and never past the last line. */
export async function moveReadSeq(
  db: Db,
  userId: UserId,
  { id, groupId }: Chat,
  position: number,
): Promise<void> {
  const upTo = sql`least(${position}, (select last_seq from ${conversations} where id = ${id}))`;
  if (groupId) {
    await db
      .update(memberships)
      .set({ chatReadSeq: sql`greatest(${memberships.chatReadSeq}, ${upTo})` })
      .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
  } else {
    await db
      .update(chatParticipants)
      .set({ readSeq: sql`greatest(${chatParticipants.readSeq}, ${upTo})` })
      .where(isParticipant(id, userId));
  }
}
