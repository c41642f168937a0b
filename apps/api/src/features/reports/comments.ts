import { randomUUID } from "node:crypto";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import type { NewComment, Report, ReportComment } from "@watch/shared/contracts/reports";
import { shownName } from "@watch/shared/rules/names";
import { actionToManage } from "@watch/shared/rules/reports";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { noteErased, refuseIfErased } from "#platform/db/erased-ids";
import { markAfter, toPage } from "#platform/db/paging";
import { theRow } from "#platform/db/rows";
import { nextMark } from "#platform/db/sequence";
import { idTaken, missing } from "#platform/errors";
import { groupsAllowing } from "#features/feed/access";
import { memberIdsOf } from "#features/groups/audience";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { tellStale, transact, type Work } from "#platform/transaction";
import { lockReport, readReport } from "./reports";
import { reportComments } from "./tables";

async function loadComments(
  db: Db,
  which: SQL | undefined,
  limit: number,
): Promise<(ReportComment & { mark: number })[]> {
  const rows = await db
    .select({ comment: reportComments, name: users.displayName, authorPhotoUrl: users.photoUrl })
    .from(reportComments)
    .leftJoin(users, eq(users.id, reportComments.authorId))
    .where(which)
    .orderBy(reportComments.mark)
    .limit(limit);
  return rows.map(({ comment, name, authorPhotoUrl }) => ({
    ...comment,
    authorName: shownName(name),
    authorPhotoUrl,
    createdAt: comment.createdAt.toISOString(),
  }));
}

async function tellThreadChanged(work: Work, { id, groupIds }: Report): Promise<void> {
  tellStale(work, await memberIdsOf(work.db, groupIds), `/reports/${id}/comments`);
}

export async function listComments(
  runtime: Runtime,
  userId: string,
  reportId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ReportComment>> {
  await readReport(runtime, userId, reportId);
  const after = markAfter(cursor);
  const which = and(eq(reportComments.reportId, reportId), gt(reportComments.mark, after));
  return toPage(await loadComments(runtime.db, which, limit + 1), limit, ({ mark }) => mark);
}

export function addComment(
  runtime: Runtime,
  userId: string,
  reportId: string,
  { id = randomUUID(), text }: NewComment,
): Promise<ReportComment> {
  return transact(runtime, async (work) => {
    await lockUser(work, userId);
    const report = await lockReport(work, reportId);
    const [created] = await work.db
      .insert(reportComments)
      .values({ id, reportId, authorId: userId, text, mark: nextMark, createdAt: work.now })
      .onConflictDoNothing()
      .returning({ id: reportComments.id });
    if (created) {
      await groupsAllowing(work.db, userId, report.groupIds, "post");
      await refuseIfErased(work.db, id, "comment");
      await spend(work, "commentsPerPerson", userId);
      await tellThreadChanged(work, report);
    }
    const comment = await loadComments(work.db, eq(reportComments.id, id), 1).then(theRow);
    if (comment.authorId !== userId || comment.reportId !== reportId) throw idTaken();
    return comment;
  });
}

export function deleteComment(runtime: Runtime, userId: string, reportId: string, id: string): Promise<void> {
  return transact(runtime, async (work) => {
    const report = await lockReport(work, reportId);
    const which = and(eq(reportComments.id, id), eq(reportComments.reportId, reportId));
    const [comment] = await loadComments(work.db, which, 1);
    if (!comment) throw missing("comment");
    await groupsAllowing(work.db, userId, report.groupIds, actionToManage(comment, userId));
    await noteErased(work.db, id);
    await work.db.delete(reportComments).where(which);
    await tellThreadChanged(work, report);
  });
}
