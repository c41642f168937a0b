import type { Announcement, BoardQuery } from "@watch/shared/contracts/announcements";
import type { AnnouncementId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page } from "@watch/shared/contracts/page";
import { shownName } from "@watch/shared/rules/names";
import { and, desc, eq, getTableColumns, not, type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { users } from "#features/accounts/tables";
import { viewGroup } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import type { Db } from "#platform/db/database";
import { firstRows, readCursor, seqCursor, toPage } from "#platform/db/paging";
import { missing } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { isShownToMember, memberHasRead } from "./audience";
import { type AnnouncementRow, announcements } from "./tables";

const boardCursor = z.tuple([z.boolean(), seqCursor]);

/** Takes the first rows of each of the person's groups from the index, and merges them. */
async function findShown(
  db: Db,
  userId: UserId,
  which: SQL | undefined,
  limit: number,
): Promise<Announcement[]> {
  const shown = db
    .select({
      ...getTableColumns(announcements),
      authorName: users.displayName,
      read: memberHasRead.as("read"),
    })
    .from(announcements)
    .leftJoin(users, eq(users.id, announcements.authorId))
    .where(and(isShownToMember, which))
    .orderBy(desc(announcements.pinned), desc(announcements.seq))
    .limit(firstRows(limit))
    .as("shown");
  const rows = await db
    .select()
    .from(memberships)
    .crossJoinLateral(shown)
    .where(eq(memberships.userId, userId))
    .orderBy(desc(shown.pinned), desc(shown.seq))
    .limit(limit);
  return rows.map(({ shown: row }) => ({
    ...row,
    authorName: shownName(row.authorName),
    position: row.seq,
    endsAt: row.endsAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  }));
}

const inOpenGroup = not(
  sql`(select ${groups.archived} from ${groups} where ${groups.id} = ${memberships.groupId})`,
);

/** Without a group, those of all the person's groups that are not archived. */
export async function listAnnouncements(
  { db }: Runtime,
  userId: UserId,
  { cursor, limit, ended = false }: BoardQuery,
  groupId?: GroupId,
): Promise<Page<Announcement>> {
  if (groupId) await viewGroup(db, userId, groupId, ended ? "readAdmin" : "read");
  const after = readCursor(boardCursor, cursor);
  const which = and(
    groupId ? eq(memberships.groupId, groupId) : inOpenGroup,
    eq(announcements.ended, ended),
    after && sql`(${announcements.pinned}, ${announcements.seq}) < (${after[0]}, ${after[1]})`,
  );
  return toPage(await findShown(db, userId, which, limit + 1), limit, (row) => [row.pinned, row.position]);
}

export async function readAnnouncement(
  { db }: { db: Db },
  userId: UserId,
  id: AnnouncementId,
): Promise<Announcement> {
  const [found] = await findShown(db, userId, eq(announcements.id, id), 1);
  if (found) return found;
  await viewGroup(db, userId, (await findAnnouncement(db, id)).groupId, "read");
  throw missing();
}

export async function findAnnouncement(db: Db, id: AnnouncementId): Promise<AnnouncementRow> {
  const [row] = await db.select().from(announcements).where(eq(announcements.id, id));
  if (!row) throw missing();
  return row;
}
