import { ids } from "@watch/shared/contracts/ids";
import { and, arrayContains, eq } from "drizzle-orm";
import { groupsAllowing } from "#features/feed/access";
import { feedEntries } from "#features/feed/tables";
import { isChosen, type Moderation } from "#features/groups/moderation";
import { missing } from "#platform/errors";
import { commentReaches } from "./comment-visibility";
import { takeCommentOut } from "./comments";
import { lockReport, lockVisibleReport, takeReportOut } from "./reports";
import { reportComments, reports } from "./tables";

export const reportModeration: Moderation = {
  async view(tx, viewerId, postId) {
    const report = await lockVisibleReport(tx, viewerId, ids.report.parse(postId));
    await groupsAllowing(tx, viewerId, report.groupIds, "read");
    return { ...report, text: report.description };
  },
  async takeDown(tx, groupId, choice) {
    const chosen = await tx.db
      .select({ id: reports.id })
      .from(reports)
      .innerJoin(feedEntries, and(eq(feedEntries.itemId, reports.id), eq(feedEntries.type, "report")))
      .where(and(eq(feedEntries.groupId, groupId), isChosen(choice, reports)));
    for (const { id } of chosen) await takeReportOut(tx, await lockReport(tx, id), [groupId]);
    return chosen.length;
  },
};

export const commentModeration: Moderation = {
  async view(tx, viewerId, postId) {
    const [comment] = await tx.db
      .select()
      .from(reportComments)
      .where(and(isChosen({ postId }, reportComments), commentReaches(viewerId)));
    if (!comment) throw missing();
    await reportModeration.view(tx, viewerId, comment.reportId);
    return comment;
  },
  async takeDown(tx, groupId, choice) {
    const chosen = await tx.db
      .select()
      .from(reportComments)
      .where(and(arrayContains(reportComments.groupIds, [groupId]), isChosen(choice, reportComments)));
    for (const comment of chosen) {
      await takeCommentOut(tx, await lockReport(tx, comment.reportId), comment, [groupId]);
    }
    return chosen.length;
  },
};
