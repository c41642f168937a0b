import type { UserId } from "@watch/shared/contracts/ids";
import { inboxLineOf } from "@watch/shared/rules/news";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import { and, desc, eq } from "drizzle-orm";
import { amongIds, uuidArray } from "#platform/db/columns";
import { nextSeq } from "#platform/db/sequence";
import type { Transaction } from "#platform/transaction";
import { groupIdsOf, type Notification } from "./notification";
import { notifications } from "./tables";

/**
 * However much is said, a chat keeps two notifications: the latest, and the latest by someone else, which the
 * last writer may not have seen. Returns false if this one is not the latest.
 */
async function replaceInChat(
  { db }: Transaction,
  { authorId, audienceSeq }: Notification,
  chatId: string,
): Promise<boolean> {
  const stored = await db
    .select({ id: notifications.id, authorId: notifications.authorId, seq: notifications.audienceSeq })
    .from(notifications)
    .where(eq(notifications.line, chatId))
    .orderBy(desc(notifications.audienceSeq));
  if (stored.some(({ seq }) => seq >= audienceSeq)) return false;
  const kept = stored.find((row) => row.authorId !== authorId);
  const replacedIds = stored.filter((row) => row !== kept).map(({ id }) => id);
  await db.delete(notifications).where(amongIds(notifications.id, replacedIds));
  return true;
}

/** Returns false if it, or a later one that replaces it, is stored already. */
export async function store(
  tx: Transaction,
  notification: Notification,
  userIds: UserId[],
): Promise<boolean> {
  const { id, kind, params, authorId, audience, audienceSeq, position } = notification;
  const { topic, subjectId } = notificationFacts(notification);
  if (topic === "chat" && !(await replaceInChat(tx, notification, subjectId))) return false;
  const inserted = await tx.db
    .insert(notifications)
    .values({
      id,
      kind,
      params,
      authorId,
      topic,
      subjectId,
      audienceSeq,
      // An alert or an alarm is seen as it stands, so each notification about one is a step of its own.
      position: topic === "alert" || topic === "alarm" ? audienceSeq : position,
      line: inboxLineOf(notification),
      groupIds: groupIdsOf(audience),
      recipientIds: uuidArray(userIds),
      seq: nextSeq,
      createdAt: tx.now,
    })
    .onConflictDoNothing()
    .returning({ id: notifications.id });
  return inserted.length > 0;
}

/** For when a message is deleted: its notification then stands for an earlier one. */
export async function moveNotification(
  { db }: Transaction,
  subjectId: string,
  { from, to }: { from: number; to: number },
): Promise<void> {
  await db
    .update(notifications)
    .set({ position: to })
    .where(and(eq(notifications.subjectId, subjectId), eq(notifications.position, from)));
}
