import type { CommentId, ReportId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf } from "@watch/shared/contracts/paths";
import type { NewComment, Report, ReportComment } from "@watch/shared/contracts/reports";
import { reportApi } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { actionToManage } from "@watch/shared/rules/reports";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { addTombstone, createOnce } from "#platform/create-once";
import type { Db } from "#platform/db/database";
import { seqAfter, toPage } from "#platform/db/paging";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import { missing } from "#platform/errors";
import { newId } from "#platform/ids";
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

async function invalidateComments(tx: Transaction, { id, groupIds }: Report): Promise<void> {
  invalidate(tx, await memberIdsOf(tx.db, groupIds), pathOf(reportApi.comments, { id }));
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
  { id = newId("comment"), text }: NewComment,
): Promise<ReportComment> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const report = await lockReport(tx, reportId);
    const read = (): Promise<ReportComment> =>
      loadComments(tx.db, eq(reportComments.id, id), 1).then(onlyRow);
    return createOnce(tx, {
      id,
      userId,
      thing: "comment",
      idColumn: reportComments.id,
      isRepeat: and(eq(reportComments.authorId, userId), eq(reportComments.reportId, reportId)),
      read,
      async create() {
        await groupsAllowing(tx.db, userId, report.groupIds, "post");
        await consumeRateLimit(tx, "commentsPerPerson", userId);
        await tx.db
          .insert(reportComments)
          .values({ id, reportId, authorId: userId, text, seq: nextSeq, createdAt: tx.now });
        await invalidateComments(tx, report);
        return read();
      },
    });
  });
}

export function deleteComment(
  runtime: Runtime,
  userId: UserId,
  reportId: ReportId,
  id: CommentId,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const report = await lockReport(tx, reportId);
    const which = and(eq(reportComments.id, id), eq(reportComments.reportId, reportId));
    const [comment] = await loadComments(tx.db, which, 1);
    if (!comment) throw missing("comment");
    await groupsAllowing(tx.db, userId, report.groupIds, actionToManage(comment, userId));
    await addTombstone(tx, id, comment.authorId);
    await tx.db.delete(reportComments).where(which);
    await invalidateComments(tx, report);
  });
}
