import type { AlertReply, NewAlertReply } from "@watch/shared/contracts/alerts";
import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt, or, sql } from "drizzle-orm";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { onlyRow } from "#platform/db/rows";
import { createOnce } from "#platform/create-once";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import { newId } from "#platform/ids";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { emit, inTransaction } from "#platform/transaction";
import { notBlocked } from "#features/blocks/conditions";
import { readersAmong } from "#features/blocks/readers";
import { audienceOf, hearsSender, reaches, withSender } from "./audience";
import { notifyOfSendersReply } from "./helpers";
import { alertEnded, lockAlert, refuseCutOff } from "./update";
import { viewAlert } from "./views";
import { alertReplies } from "./tables";

type ReplyRow = typeof alertReplies.$inferSelect;

function presentReply(reply: ReplyRow, authorName: string | null): AlertReply {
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
  const { senderId } = await viewAlert(db, userId, alertId);
  const isNotCutOff = or(
    sql`${alertReplies.authorId} is distinct from ${senderId}`,
    eq(alertReplies.authorId, userId),
    reaches(db, userId, alertReplies.alertId, hearsSender(alertReplies.createdAt)),
  );
  // The sender's replies are part of the alert, so they reach whoever it does.
  const passesBlocks = sql`(${alertReplies.authorId} = ${senderId} or ${notBlocked(alertReplies.authorId, userId)})`;
  const rows = await db
    .select({ reply: alertReplies, authorName: users.displayName })
    .from(alertReplies)
    .leftJoin(users, eq(users.id, alertReplies.authorId))
    .where(
      and(
        eq(alertReplies.alertId, alertId),
        isNotCutOff,
        passesBlocks,
        lt(alertReplies.seq, seqBefore(cursor)),
      ),
    )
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
  const { id = newId("reply"), text } = input;
  return inTransaction(runtime, async (tx) => {
    const author = await lockUser(tx, userId);
    await lockAlert(tx, alertId);
    const alert = await viewAlert(tx.db, userId, alertId);
    const presentOnly = (rows: ReplyRow[]): AlertReply => presentReply(onlyRow(rows), author.displayName);
    return createOnce(tx, {
      id,
      userId,
      isForEmergency: true,
      idColumn: alertReplies.id,
      isRepeat: eq(alertReplies.authorId, userId),
      read: () => tx.db.select().from(alertReplies).where(eq(alertReplies.id, id)).then(presentOnly),
      create: async () => {
        if (alert.outcome) throw alertEnded();
        const isSender = userId === alert.senderId;
        if (isSender) await refuseCutOff(tx, alertId);
        await consumeRateLimit(tx, "alertRepliesPerPerson", userId);
        const reply = await tx.db
          .insert(alertReplies)
          .values({ id, seq: nextSeq, alertId, authorId: userId, text, createdAt: tx.now })
          .returning()
          .then(presentOnly);
        const everyone = withSender(alert, await audienceOf(tx.db, alert));
        emit(tx, isSender ? everyone : await readersAmong(tx.db, userId, everyone), "alert:reply", reply);
        if (isSender && !alert.drill) await notifyOfSendersReply(tx, alert);
        return reply;
      },
    });
  });
}
