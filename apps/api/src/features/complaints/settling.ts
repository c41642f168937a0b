import type { Complaint, Settlement } from "@watch/shared/contracts/complaints";
import type { ComplaintId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, gt, type SQL, sql } from "drizzle-orm";
import { personBy } from "#features/accounts/person";
import { hasBlocked } from "#features/blocks/conditions";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup, viewGroup } from "#features/groups/gate";
import { logTakeDown } from "#features/groups/moderation";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, seqAfter, toPage } from "#platform/db/paging";
import { invalid, notFound } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { moderationOf } from "./posts";
import { complaints } from "./tables";

const aboutSamePost = sql`from ${complaints} same where same.post_id = ${complaints.postId}
  and same.post_type = ${complaints.postType} and same.group_id = ${complaints.groupId}`;

/** The first complaint about each post stands for them all. No coordinator sees those about their own posts. */
function waitsFor(coordinatorId: UserId, groupId: GroupId): SQL {
  return sql`${complaints.groupId} = ${groupId} and ${complaints.authorId} is distinct from ${coordinatorId}
    and not exists (select ${aboutSamePost} and same.seq < ${complaints.seq})`;
}

export function countComplaints(db: Db, coordinatorId: UserId, groupId: GroupId): Promise<number> {
  return db.$count(complaints, waitsFor(coordinatorId, groupId));
}

export async function listComplaints(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  { cursor, limit }: PageQuery,
): Promise<Page<Complaint>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const author = personBy(db, complaints.authorId);
  const rows = await db
    .select({
      complaint: complaints,
      name: author.displayName,
      isWithheld: sql<boolean>`${hasBlocked(complaints.authorId, userId)}`,
      count: sql`(select count(*) ${aboutSamePost})`.mapWith(Number),
    })
    .from(complaints)
    .leftJoinLateral(author, sql`true`)
    .where(and(waitsFor(userId, groupId), gt(complaints.seq, seqAfter(cursor))))
    .orderBy(complaints.seq)
    .limit(firstRows(limit + 1));
  return mapPage(
    toPage(rows, limit, ({ complaint }) => complaint.seq),
    ({ complaint, name, isWithheld, count }) => ({
      ...complaint,
      authorName: shownName(name),
      text: isWithheld ? null : complaint.text,
      count,
      createdAt: complaint.createdAt.toISOString(),
    }),
  );
}

export function settleComplaint(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  id: ComplaintId,
  { deletePost }: Settlement,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, userId, groupId, "administer");
    const [complaint] = await tx.db
      .select()
      .from(complaints)
      .where(and(eq(complaints.id, id), waitsFor(userId, groupId)));
    if (!complaint) throw notFound("not_found", t("That complaint has already been closed."));
    const { postType, postId, authorId, isPrivate } = complaint;

    await tx.db
      .delete(complaints)
      .where(
        and(
          eq(complaints.postId, postId),
          eq(complaints.postType, postType),
          eq(complaints.groupId, groupId),
        ),
      );
    if (deletePost) {
      if (isPrivate || postType === "alert")
        throw invalid({ deletePost: t("An alert or a private post cannot be deleted.") });
      if ((await moderationOf[postType].takeDown(tx, groupId, { postId })) > 0) {
        await logTakeDown(tx, [groupId], userId, postType, authorId);
      }
    }
    await logAdminAction(tx, groupId, userId, "complaint_closed", { subjectId: authorId });
  });
}
