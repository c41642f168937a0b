import type { AdminAction, AdminLogEntry } from "@watch/shared/contracts/group-admin";
import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, inArray, lt, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { mapPage, seqBefore, toPage } from "#platform/db/paging";
import { nextSeq } from "#platform/db/sequence";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { hasBlocked } from "#features/blocks/conditions";
import { invalidateForCoordinators } from "./audience";
import { viewGroup } from "./gate";
import { adminLog } from "./tables";

/** Adds an entry to the group's log, and has its coordinators' apps fetch Admin again. */
export async function logAdminAction(
  tx: Transaction,
  groupId: GroupId,
  actorId: UserId | null,
  action: AdminAction,
  details: { subjectId?: UserId | null; count?: number } = {},
): Promise<void> {
  await tx.db
    .insert(adminLog)
    .values({ ...details, groupId, actorId, action, seq: nextSeq, createdAt: tx.now });
  await invalidateForCoordinators(tx, groupId);
}

const subjects = alias(users, "subjects");

const aboutComplaints: AdminAction[] = ["complaint_made", "complaint_closed"];
const aboutPosts: AdminAction[] = [
  "alert_closed",
  "alert_passed_on",
  "message_deleted",
  "comment_deleted",
  "report_deleted",
  "event_deleted",
  "alarm_deleted",
  "event_changed",
  "recent_posts_deleted",
];

/** Leaves out complaints about the reader, and what would show them a post that a block has hidden. */
function isShownTo(readerId: UserId): SQL {
  const { action, actorId, subjectId } = adminLog;
  return sql`case
    when ${actorId} = ${readerId} then true
    when ${inArray(action, aboutComplaints)} then ${subjectId} is distinct from ${readerId}
    when ${inArray(action, aboutPosts)} then not ${hasBlocked(subjectId, readerId)}
    when ${action} = 'drill_held' then not ${hasBlocked(actorId, readerId)}
    else true end`;
}

export async function listAdminLog(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  { cursor, limit }: PageQuery,
): Promise<Page<AdminLogEntry>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const rows = await db
    .select({ entry: adminLog, actor: users.displayName, subject: subjects.displayName })
    .from(adminLog)
    .leftJoin(users, eq(users.id, adminLog.actorId))
    .leftJoin(subjects, eq(subjects.id, adminLog.subjectId))
    .where(and(eq(adminLog.groupId, groupId), lt(adminLog.seq, seqBefore(cursor)), isShownTo(userId)))
    .orderBy(desc(adminLog.seq))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ entry }) => entry.seq),
    ({ entry, actor, subject }) => ({
      ...entry,
      id: String(entry.seq),
      actorName: shownName(actor),
      subjectName: shownName(subject),
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}
