import { groupObstacle } from "@watch/shared/rules/group-access";
import { and, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { Db } from "../db/database";
import { prepared, slot } from "../db/prepared";
import { missing, notAllowed } from "../errors";
import { memberIdsOf } from "../groups/audience";
import { groupRefusal } from "../groups/gate";
import { groups, memberships } from "../groups/tables";
import { chatParticipants, conversations } from "./tables";

export interface Chat {
  id: string;
  groupId: string | null;
}

function isParticipant(conversationId: string | SQLWrapper, userId: string | SQLWrapper): SQL | undefined {
  return and(eq(chatParticipants.conversationId, conversationId), eq(chatParticipants.userId, userId));
}

const findChat = prepared("find chat", (db) =>
  db
    .select({
      id: conversations.id,
      groupId: conversations.groupId,
      participantId: chatParticipants.userId,
      role: memberships.role,
      archived: groups.archived,
    })
    .from(conversations)
    .leftJoin(chatParticipants, isParticipant(conversations.id, slot("userId")))
    .leftJoin(groups, eq(groups.id, conversations.groupId))
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, slot("userId"))))
    .where(eq(conversations.id, slot("conversationId"))),
);

/** The chat, if this person may read it. */
export async function viewChat(db: Db, userId: string, conversationId: string): Promise<Chat> {
  const [chat] = await findChat(db).execute({ userId, conversationId });
  if (!chat) throw missing("chat");
  if (chat.groupId) {
    const obstacle = groupObstacle({ role: chat.role, archived: Boolean(chat.archived) }, "read");
    if (obstacle) throw groupRefusal(obstacle);
  } else if (!chat.participantId) throw notAllowed("not_participant", "You are not in this chat.");
  return chat;
}

export async function readersOf(db: Db, { id, groupId }: Chat): Promise<string[]> {
  if (groupId) return memberIdsOf(db, [groupId]);
  const rows = await db.select().from(chatParticipants).where(eq(chatParticipants.conversationId, id));
  return rows.map(({ userId }) => userId);
}

/** Never backwards, and never past the last line. */
export async function moveReadMark(
  db: Db,
  userId: string,
  { id, groupId }: Chat,
  position: number,
): Promise<void> {
  const upTo = sql`least(${position}, (select last_mark from ${conversations} where id = ${id}))`;
  if (groupId) {
    await db
      .update(memberships)
      .set({ chatReadMark: sql`greatest(${memberships.chatReadMark}, ${upTo})` })
      .where(and(eq(memberships.groupId, groupId), eq(memberships.userId, userId)));
  } else {
    await db
      .update(chatParticipants)
      .set({ readMark: sql`greatest(${chatParticipants.readMark}, ${upTo})` })
      .where(isParticipant(id, userId));
  }
}
