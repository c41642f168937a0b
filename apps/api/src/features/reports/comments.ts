import type { CommentId, GroupId, ReportId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { type ApiPath, pathOf } from "@watch/shared/contracts/paths";
import type { NewComment, Report, ReportComment } from "@watch/shared/contracts/reports";
import { reportApi } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { actionToManage } from "@watch/shared/rules/reports";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import { difference, intersection } from "es-toolkit";
import { feedPaths } from "@watch/shared/contracts/feed";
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
import { notBlocked } from "#features/blocks/conditions";
import { memberships } from "#features/groups/tables";
import { logTakeDown } from "#features/groups/moderation";
import { unreadPaths } from "#features/seen/marks";
import { lockVisibleReport, readReport } from "./reports";
import { reportComments } from "./tables";
import { commentReaches } from "./comment-visibility";
import { announceComment } from "./comment-news";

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
    position: comment.seq,
    authorName: shownName(name),
    authorPhotoUrl,
    createdAt: comment.createdAt.toISOString(),
  }));
}

async function invalidateComments(
  tx: Transaction,
  { id, groupIds, authorId }: Report,
  commentId: CommentId,
  ...otherPaths: ApiPath[]
): Promise<void> {
  const readsIt = sql`${notBlocked(authorId, memberships.userId)} and exists (select from ${reportComments}
    where ${reportComments.id} = ${commentId} and ${commentReaches(memberships.userId)})`;
  // A feed's row shows the number of comments.
  const paths = [pathOf(reportApi.comments, { id }), ...feedPaths(groupIds), ...otherPaths];
  invalidate(tx, await memberIdsOf(tx.db, groupIds, readsIt), ...paths);
}

export async function listComments(
  runtime: Runtime,
  userId: UserId,
  reportId: ReportId,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportComment>> {
  await readReport(runtime, userId, reportId);
  const after = seqAfter(cursor);
  const which = and(
    eq(reportComments.reportId, reportId),
    gt(reportComments.seq, after),
    commentReaches(userId),
  );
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
    const report = await lockVisibleReport(tx, userId, reportId);
    const read = (): Promise<ReportComment> =>
      loadComments(tx.db, eq(reportComments.id, id), 1).then(onlyRow);
    return createOnce(tx, {
      id,
      userId,
      idColumn: reportComments.id,
      isRepeat: and(eq(reportComments.authorId, userId), eq(reportComments.reportId, reportId)),
      read,
      async create() {
        const groupIds = await groupsAllowing(tx, userId, report.groupIds, "publish");
        await consumeRateLimit(tx, "commentsPerPerson", userId);
        await tx.db
          .insert(reportComments)
          .values({ id, reportId, authorId: userId, text, groupIds, seq: nextSeq, createdAt: tx.now });
        await invalidateComments(tx, report, id);
        const comment = await read();
        await announceComment(tx, report, comment);
        return comment;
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
    const report = await lockVisibleReport(tx, userId, reportId);
    const which = and(eq(reportComments.id, id), eq(reportComments.reportId, reportId));
    await groupsAllowing(tx, userId, report.groupIds, "read");
    const [comment] = await loadComments(tx.db, and(which, commentReaches(userId)), 1);
    if (!comment) throw missing();
    const isOwn = comment.authorId === userId;
    const { groupIds } = isOwn ? report : comment;
    const allowed = await groupsAllowing(tx, userId, groupIds, actionToManage(comment, userId));
    await takeCommentOut(tx, report, comment, isOwn ? comment.groupIds : allowed);
    if (!isOwn) await logTakeDown(tx, allowed, userId, "comment", comment.authorId);
  });
}

/** A comment that is left in none of its report's groups is deleted. */
export async function takeCommentOut(
  tx: Transaction,
  report: Report,
  { id, authorId, groupIds }: Pick<ReportComment, "id" | "authorId" | "groupIds">,
  outOf: GroupId[],
): Promise<void> {
  const left = intersection(difference(groupIds, outOf), report.groupIds);
  await invalidateComments(tx, report, id, ...unreadPaths);
  if (left.length > 0) {
    await tx.db.update(reportComments).set({ groupIds: left }).where(eq(reportComments.id, id));
    return;
  }
  await addTombstone(tx, id, authorId);
  await tx.db.delete(reportComments).where(eq(reportComments.id, id));
}
