import { randomUUID } from "node:crypto";
import type { ReportId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import type { NewComment, Report, ReportComment } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { actionToManage } from "@watch/shared/rules/reports";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { noteErased, refuseIfErased } from "#platform/db/erased-ids";
import { seqAfter, toPage } from "#platform/db/paging";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import { idTaken, missing } from "#platform/errors";
import { groupsAllowing } from "#features/feed/access";
import { memberIdsOf } from "#features/groups/audience";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { lockReport, readReport } from "./reports";
import { reportComments } from "./tables";

async function loadComments(
  db: Db,
  which: SQL | undefined,
  limit: number,
): Promise<(ReportComment & { seq: number })[]> {
  const rows = await db
    .select({ comment: reportComments, name: users.displayName, authorPhotoUrl: users.photoUrl })
    .from(reportComments)
    .leftJoin(users, eq(users.id, reportComments.authorId))
    .where(which)
    .orderBy(reportComments.seq)
    .limit(limit);
  return rows.map(({ comment, name, authorPhotoUrl }) => ({
    ...comment,
    authorName: shownName(name),
    authorPhotoUrl,
    createdAt: comment.createdAt.toISOString(),
  }));
}

async function tellThreadChanged(tx: Transaction, { id, groupIds }: Report): Promise<void> {
  invalidate(tx, await memberIdsOf(tx.db, groupIds), `/reports/${id}/comments`);
}

export async function listComments(
  runtime: Runtime,
  userId: UserId,
  reportId: ReportId,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportComment>> {
  await readReport(runtime, userId, reportId);
  const after = seqAfter(cursor);
  const which = and(eq(reportComments.reportId, reportId), gt(reportComments.seq, after));
  return toPage(await loadComments(runtime.db, which, limit + 1), limit, ({ seq }) => seq);
}

export function addComment(
  runtime: Runtime,
  userId: UserId,
  reportId: ReportId,
  { id = randomUUID(), text }: NewComment,
): Promise<ReportComment> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const report = await lockReport(tx, reportId);
    const [created] = await tx.db
      .insert(reportComments)
      .values({ id, reportId, authorId: userId, text, seq: nextSeq, createdAt: tx.now })
      .onConflictDoNothing()
      .returning({ id: reportComments.id });
    if (created) {
      await groupsAllowing(tx.db, userId, report.groupIds, "post");
      await refuseIfErased(tx.db, id, "comment");
      await consumeRateLimit(tx, "commentsPerPerson", userId);
      await tellThreadChanged(tx, report);
    }
    const comment = await loadComments(tx.db, eq(reportComments.id, id), 1).then(onlyRow);
    if (comment.authorId !== userId || comment.reportId !== reportId) throw idTaken();
    return comment;
  });
}

export function deleteComment(
  runtime: Runtime,
  userId: UserId,
  reportId: ReportId,
  id: string,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const report = await lockReport(tx, reportId);
    const which = and(eq(reportComments.id, id), eq(reportComments.reportId, reportId));
    const [comment] = await loadComments(tx.db, which, 1);
    if (!comment) throw missing("comment");
    await groupsAllowing(tx.db, userId, report.groupIds, actionToManage(comment, userId));
    await noteErased(tx.db, id);
    await tx.db.delete(reportComments).where(which);
    await tellThreadChanged(tx, report);
  });
}
