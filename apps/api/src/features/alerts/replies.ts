import { randomUUID } from "node:crypto";
import type { AlertReply, NewAlertReply } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt } from "drizzle-orm";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { idTaken } from "#platform/errors";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { emit, inTransaction } from "#platform/transaction";
import { audienceOf, withSender } from "./audience";
import { alertEnded, lockAlert } from "./revising";
import { viewAlert } from "./present";
import { alertReplies } from "./tables";

function presentReply(reply: typeof alertReplies.$inferSelect, authorName: string | null): AlertReply {
  const { id, alertId, authorId, text, createdAt } = reply;
  return {
    id,
    alertId,
    authorId,
    text,
    authorName: shownName(authorName),
    createdAt: createdAt.toISOString(),
  };
}

export async function listReplies(
  { db }: Runtime,
  userId: UserId,
  alertId: AlertId,
  { cursor, limit }: PageQuery,
): Promise<Page<AlertReply>> {
  await viewAlert(db, userId, alertId);
  const rows = await db
    .select({ reply: alertReplies, authorName: users.displayName })
    .from(alertReplies)
    .leftJoin(users, eq(users.id, alertReplies.authorId))
    .where(and(eq(alertReplies.alertId, alertId), lt(alertReplies.seq, seqBefore(cursor))))
    .orderBy(desc(alertReplies.seq))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ reply }) => reply.seq),
    ({ reply, authorName }) => presentReply(reply, authorName),
  );
}

export function replyToAlert(
  runtime: Runtime,
  userId: UserId,
  alertId: AlertId,
  input: NewAlertReply,
): Promise<AlertReply> {
  const { id = randomUUID(), text } = input;
  return inTransaction(runtime, async (tx) => {
    const author = await lockUser(tx, userId);
    await lockAlert(tx, alertId);
    const alert = await viewAlert(tx.db, userId, alertId);
    const [stored] = await tx.db
      .insert(alertReplies)
      .values({ id, seq: nextSeq, alertId, authorId: userId, text, createdAt: tx.now })
      .onConflictDoNothing()
      .returning();
    if (!stored) {
      const [first] = await tx.db.select().from(alertReplies).where(eq(alertReplies.id, id));
      if (first?.authorId !== userId) throw idTaken();
      return presentReply(first, author.displayName);
    }
    if (alert.outcome) throw alertEnded();
    await consumeRateLimit(tx, "alertRepliesPerPerson", userId);
    const reply = presentReply(stored, author.displayName);
    emit(tx, withSender(alert, await audienceOf(tx.db, alert)), "alert:reply", reply);
    return reply;
  });
}
