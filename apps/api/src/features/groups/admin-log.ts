import type { AdminAction, AdminLogEntry } from "@watch/shared/contracts/group-admin";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { mapPage, markBefore, toPage } from "#platform/db/paging";
import { nextMark } from "#platform/db/sequence";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import type { Work } from "#platform/transaction";
import { refreshCoordinators } from "./audience";
import { viewGroup } from "./gate";
import { adminLog } from "./tables";

/** Writes a line in the group's log, and has its coordinators' apps fetch Admin again. */
export async function logAdminAction(
  work: Work,
  groupId: string,
  actorId: string | null,
  action: AdminAction,
  details: { subjectId?: string; count?: number } = {},
): Promise<void> {
  await work.db
    .insert(adminLog)
    .values({ ...details, groupId, actorId, action, mark: nextMark, createdAt: work.now });
  await refreshCoordinators(work, groupId);
}

const subjects = alias(users, "subjects");

export async function listAdminLog(
  { db }: Runtime,
  userId: string,
  groupId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AdminLogEntry>> {
  await viewGroup(db, userId, groupId, "readAdmin");
  const rows = await db
    .select({ entry: adminLog, actor: users.displayName, subject: subjects.displayName })
    .from(adminLog)
    .leftJoin(users, eq(users.id, adminLog.actorId))
    .leftJoin(subjects, eq(subjects.id, adminLog.subjectId))
    .where(and(eq(adminLog.groupId, groupId), lt(adminLog.mark, markBefore(cursor))))
    .orderBy(desc(adminLog.mark))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ entry }) => entry.mark),
    ({ entry, actor, subject }) => ({
      ...entry,
      id: String(entry.mark),
      actorName: shownName(actor),
      subjectName: shownName(subject),
      createdAt: entry.createdAt.toISOString(),
    }),
  );
}
