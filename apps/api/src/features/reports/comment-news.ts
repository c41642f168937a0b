import type { Report, ReportComment } from "@watch/shared/contracts/reports";
import { type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { findsAny } from "#platform/db/lookup";
import type { Transaction } from "#platform/transaction";
import { isInTheirFeed } from "#features/feed/unread";
import { memberIdsOf } from "#features/groups/audience";
import { memberships } from "#features/groups/tables";
import { queueNotification } from "#features/notifications/queue";
import { commentReaches } from "./comment-visibility";
import { reportComments } from "./tables";

export function hasCommentAt(reader: SQLWrapper, reportId: SQLWrapper, position: SQLWrapper): SQL {
  const isThere = findsAny(sql`${reportComments}
    where ${reportComments.reportId} = ${reportId} and ${reportComments.seq} = ${position}
      and ${commentReaches(reader)}`);
  return sql`${isInTheirFeed(reader, reportId)} and ${isThere}`;
}

/** Tells the report's author, and those earlier commenters who may read it and have not muted reports. */
export async function announceComment(
  tx: Transaction,
  report: Report,
  comment: ReportComment,
): Promise<void> {
  const { id: reportId, groupIds, category } = report;
  const { authorId, authorName, position } = comment;
  const follows = sql`(${memberships.userId} = ${report.authorId} or (${memberships.notifyReports}
      and ${memberships.userId} in (select author_id from ${reportComments} where report_id = ${reportId})))
    and ${memberships.userId} <> ${authorId} and exists (select from ${reportComments}
      where ${reportComments.id} = ${comment.id} and ${commentReaches(memberships.userId)})`;
  await queueNotification(tx, {
    kind: "report_commented",
    params: { reportId, category, authorName },
    authorId,
    position,
    audience: { userIds: await memberIdsOf(tx.db, groupIds, follows), groupIds },
  });
}
