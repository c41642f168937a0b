import type { AlarmNotice, NewAlarmNotice } from "@watch/shared/contracts/alarms";
import type { AlarmId, GroupId, UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { HOURS_UNTIL_UNCONFIRMED, shownAlarmStatus } from "@watch/shared/rules/alarms";
import { shownName } from "@watch/shared/rules/names";
import { subHours } from "date-fns";
import { and, desc, eq, gt } from "drizzle-orm";
import { createOnce } from "#platform/create-once";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { missing } from "#platform/errors";
import { newId } from "#platform/ids";
import { groupsAllowing, refuseIfBlocked } from "#features/feed/access";
import { addToFeeds, fillPage, groupIdsOfItem, idsOfType, pageOfEntries } from "#features/feed/entries";
import { feedEntries } from "#features/feed/tables";
import { readerIdsOf } from "#features/groups/audience";
import { enterGroups, lockGroups } from "#features/groups/gate";
import { groups, memberships } from "#features/groups/tables";
import { queueNotification } from "#features/notifications/queue";
import { lockUser } from "#features/accounts/profile";
import { users } from "#features/accounts/tables";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { emit, inTransaction, type Transaction } from "#platform/transaction";
import { alarmNotices } from "./tables";

/** In no particular order. The caller has checked who may see them. */
export async function loadAlarmNotices(db: Db, ids: AlarmId[], now: Date): Promise<AlarmNotice[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .select({
      notice: alarmNotices,
      name: users.displayName,
      ownerAreaLabel: users.areaLabel,
      groupIds: groupIdsOfItem("alarm", alarmNotices.id),
    })
    .from(alarmNotices)
    .innerJoin(users, eq(users.id, alarmNotices.ownerId))
    .where(amongIds(alarmNotices.id, ids));
  return rows.map(({ notice, name, ...rest }) => ({
    ...notice,
    ...rest,
    ownerName: shownName(name),
    unconfirmed: shownAlarmStatus(notice, now) === "unconfirmed",
    createdAt: notice.createdAt.toISOString(),
    updatedAt: notice.updatedAt.toISOString(),
  }));
}

export async function findNotice(db: Db, id: AlarmId, now: Date): Promise<AlarmNotice> {
  const [notice] = await loadAlarmNotices(db, [id], now);
  if (!notice) throw missing();
  return notice;
}

/** Locks its groups and those that it may gain, then the notice. */
export async function lockNotice(
  tx: Transaction,
  id: AlarmId,
  moreGroupIds: GroupId[] = [],
): Promise<AlarmNotice> {
  const { groupIds } = await findNotice(tx.db, id, tx.now);
  await lockGroups(tx, [...groupIds, ...moreGroupIds], "post");
  await tx.db.select({ id: alarmNotices.id }).from(alarmNotices).where(eq(alarmNotices.id, id)).for("update");
  return findNotice(tx.db, id, tx.now);
}

export async function readAlarmNotice(
  { db, clock }: Runtime,
  userId: UserId,
  id: AlarmId,
): Promise<AlarmNotice> {
  const now = clock.now();
  const notice = await findNotice(db, id, now);
  await refuseIfBlocked(db, notice.ownerId, userId);
  await groupsAllowing({ db, now }, userId, notice.groupIds, "read");
  return notice;
}

export async function listAlarmNotices(
  { db, clock }: Runtime,
  userId: UserId,
  query: PageQuery,
): Promise<Page<AlarmNotice>> {
  const page = await pageOfEntries(db, userId, query, eq(feedEntries.type, "alarm"));
  return fillPage(page, await loadAlarmNotices(db, idsOfType(page, "alarm"), clock.now()));
}

/** The notice that a second tap on "Burglar alarm" should update, if its owner still can. */
export async function findOngoingNotice({ db, clock }: Runtime, userId: UserId): Promise<AlarmNotice | null> {
  const now = clock.now();
  const [latest] = await db
    .select({ id: alarmNotices.id })
    .from(alarmNotices)
    .innerJoin(feedEntries, eq(feedEntries.alarmNoticeId, alarmNotices.id))
    .innerJoin(groups, and(eq(groups.id, feedEntries.groupId), eq(groups.archived, false)))
    .innerJoin(memberships, and(eq(memberships.groupId, groups.id), eq(memberships.userId, userId)))
    .where(
      and(
        eq(alarmNotices.ownerId, userId),
        eq(alarmNotices.status, "triggered"),
        gt(alarmNotices.createdAt, subHours(now, HOURS_UNTIL_UNCONFIRMED)),
      ),
    )
    .orderBy(desc(alarmNotices.createdAt))
    .limit(1);
  return latest ? findNotice(db, latest.id, now) : null;
}

export async function announce(
  tx: Transaction,
  notice: AlarmNotice,
  notifiedGroupIds: GroupId[],
): Promise<void> {
  const { id, ownerId, ownerName, status } = notice;
  await consumeRateLimit(tx, "alarmNoticesPerPerson", ownerId);
  emit(tx, await readerIdsOf(tx.db, notice.groupIds, ownerId), "alarm:update", notice);
  if (notifiedGroupIds.length === 0) return;
  await queueNotification(tx, {
    kind: "alarm_status",
    params: { alarmId: id, status, ownerName },
    authorId: ownerId,
    audience: { groupIds: notifiedGroupIds },
  });
}

export function postAlarmNotice(
  runtime: Runtime,
  userId: UserId,
  input: NewAlarmNotice,
): Promise<AlarmNotice> {
  const { id = newId("alarm"), groupIds, status, note } = input;
  return inTransaction(runtime, async (tx) => {
    const { db, now } = tx;
    await lockUser(tx, userId);
    return createOnce(tx, {
      id,
      userId,
      idColumn: alarmNotices.id,
      isRepeat: eq(alarmNotices.ownerId, userId),
      read: () => findNotice(db, id, now),
      async create() {
        await enterGroups(tx, userId, groupIds, "publish");
        await db
          .insert(alarmNotices)
          .values({ id, ownerId: userId, status, note: note || null, createdAt: now, updatedAt: now });
        await addToFeeds(tx, { itemId: id, type: "alarm", authorId: userId, alarmNoticeId: id }, groupIds);
        const notice = await findNotice(db, id, now);
        await announce(tx, notice, groupIds);
        return notice;
      },
    });
  });
}
