import { announcementApi, type NonReader, type Readership } from "@watch/shared/contracts/announcements";
import { groupAdminApi } from "@watch/shared/contracts/group-admin";
import { type AnnouncementId, anyId, type UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { pathOf, pathsUnder } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { users } from "#features/accounts/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { isCoordinator, memberIdsOf } from "#features/groups/audience";
import { viewGroup } from "#features/groups/gate";
import { memberships } from "#features/groups/tables";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { firstRows, mapPage, readCursor, toPage } from "#platform/db/paging";
import { conflict } from "#platform/errors";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { orderKeyCursor } from "#features/groups/roster-keys";
import { boardPaths, hasNotRead, isInAudience, tellAudience } from "./audience";
import { findAnnouncement } from "./reading";
import { type AnnouncementRow, announcements } from "./tables";
import { enterAnnouncement } from "./writing";

const placeCursor = z.tuple([orderKeyCursor, orderKeyCursor, anyId]);

async function viewAsCoordinator(db: Db, userId: UserId, id: AnnouncementId): Promise<AnnouncementRow> {
  const row = await findAnnouncement(db, id);
  await viewGroup(db, userId, row.groupId, "readAdmin");
  return row;
}

export async function countReaders(db: Db, row: AnnouncementRow): Promise<number> {
  return await db.$count(memberships, and(isInAudience(row), sql`not ${hasNotRead(row)}`));
}

export async function readReadership(
  { db }: Runtime,
  userId: UserId,
  id: AnnouncementId,
): Promise<Readership> {
  const row = await viewAsCoordinator(db, userId, id);
  return {
    read: await countReaders(db, row),
    audience: await db.$count(memberships, isInAudience(row)),
    remindedAt: row.remindedAt?.toISOString() ?? null,
  };
}

export async function listNonReaders(
  { db }: Runtime,
  viewerId: UserId,
  id: AnnouncementId,
  { cursor, limit }: PageQuery,
): Promise<Page<NonReader>> {
  const row = await viewAsCoordinator(db, viewerId, id);
  const after = readCursor(placeCursor, cursor);
  const { addressLabel, addressOrder, nameOrder, userId } = memberships;
  const rows = await db
    .select({ userId, addressLabel, addressOrder, nameOrder, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        isInAudience(row),
        hasNotRead(row),
        after && sql`(${addressOrder}, ${nameOrder}, ${userId}) > ${after}`,
      ),
    )
    .orderBy(addressOrder, nameOrder, userId)
    .limit(firstRows(limit + 1));
  return mapPage(
    toPage(rows, limit, (member) => [member.addressOrder, member.nameOrder, member.userId]),
    (member) => ({ ...member, displayName: shownName(member.displayName) }),
  );
}

export function remind(runtime: Runtime, userId: UserId, id: AnnouncementId): Promise<{ reminded: number }> {
  return inTransaction(runtime, async (tx) => {
    const { group, row } = await enterAnnouncement(tx, userId, id);
    if (row.ended) throw conflict("ended", t("This notice has ended."));
    await consumeRateLimit(tx, "remindersPerAnnouncement", id);
    await tx.db.update(announcements).set({ remindedAt: tx.now }).where(eq(announcements.id, id));
    const reminded = await tellAudience(tx, group, row, "reminder");
    await logAdminAction(tx, group.id, userId, "notice_reminded", { count: reminded });
    return { reminded };
  });
}

/** Someone has seen these subjects. For those that are announcements, open apps show that at once. */
export async function showAsRead(tx: Transaction, readerId: UserId, subjectIds: string[]): Promise<void> {
  for (const row of await tx.db.select().from(announcements).where(amongIds(announcements.id, subjectIds))) {
    invalidate(tx, [readerId], ...boardPaths(row));
    invalidate(
      tx,
      await memberIdsOf(tx.db, [row.groupId], isCoordinator),
      pathsUnder(announcementApi.readership, { id: row.id }),
      pathOf(groupAdminApi.summary, { id: row.groupId }),
    );
  }
}
