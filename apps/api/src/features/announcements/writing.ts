import type {
  Announcement,
  AnnouncementChange,
  NewAnnouncement,
} from "@watch/shared/contracts/announcements";
import type { AnnouncementId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { and, eq, lte, not, type SQL, sql } from "drizzle-orm";
import { difference, isEqual } from "es-toolkit";
import { lockUser } from "#features/accounts/profile";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup } from "#features/groups/gate";
import { requireSections } from "#features/groups/sections";
import type { GroupRow } from "#features/groups/tables";
import { markSeen } from "#features/seen/marks";
import { setAnnouncementFiles } from "#features/uploads/attachments";
import { addTombstone, createOnce } from "#platform/create-once";
import { onlyRow } from "#platform/db/rows";
import { nextSeq } from "#platform/db/sequence";
import { invalid } from "#platform/errors";
import { newId } from "#platform/ids";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import type { Runtime } from "#platform/runtime";
import { inTransaction, type Transaction } from "#platform/transaction";
import { isInAudience, refreshBoard, tellAudience } from "./audience";
import { findAnnouncement, readAnnouncement } from "./reading";
import { type AnnouncementRow, announcements } from "./tables";

export function isPinnedIn(groupId: GroupId): SQL {
  return sql`${announcements.groupId} = ${groupId} and ${announcements.pinned}`;
}

export async function unpin({ db }: Transaction, groupId: GroupId): Promise<void> {
  await db.update(announcements).set({ pinned: false }).where(isPinnedIn(groupId));
}

function futureEnd({ now }: Transaction, endsAt: string | null | undefined): Date | null {
  if (!endsAt) return null;
  if (new Date(endsAt) <= now) throw invalid({ endsAt: t("Choose a day that has not passed.") });
  return new Date(endsAt);
}

/** Locks its group for a coordinator, and then reads it afresh. */
export async function enterAnnouncement(
  tx: Transaction,
  userId: UserId,
  id: AnnouncementId,
): Promise<{ group: GroupRow; row: AnnouncementRow }> {
  const { groupId } = await findAnnouncement(tx.db, id);
  const { group } = await enterGroup(tx, userId, groupId, "administer");
  return { group, row: await findAnnouncement(tx.db, id) };
}

/** Call with the group locked for a change. */
export async function putUp(
  tx: Transaction,
  group: GroupRow,
  authorId: UserId,
  { id = newId("announcement"), files = [], endsAt, ...fields }: NewAnnouncement,
): Promise<void> {
  const { db, now } = tx;
  await consumeRateLimit(tx, "pinsPerGroup", group.id);
  await requireSections(db, group.id, fields.sectionIds ?? [], "sectionIds");
  if (fields.pinned) await unpin(tx, group.id);
  const row = await db
    .insert(announcements)
    .values({
      ...fields,
      id,
      groupId: group.id,
      authorId,
      endsAt: futureEnd(tx, endsAt),
      seq: nextSeq,
      createdAt: now,
    })
    .returning()
    .then(onlyRow);
  if (files.length > 0) {
    const attached = await setAnnouncementFiles(tx, authorId, id, files);
    await db.update(announcements).set({ files: attached }).where(eq(announcements.id, id));
  }
  await markSeen(tx, authorId, [{ subjectId: id, position: row.seq }]);
  await logAdminAction(tx, group.id, authorId, row.pinned ? "pinned" : "notice_posted");
  await tellAudience(tx, group, row, "posted");
  await refreshBoard(tx, row);
}

/** Call with the group locked for a change. */
export async function takeDown(tx: Transaction, row: AnnouncementRow, userId: UserId): Promise<void> {
  await setAnnouncementFiles(tx, userId, row.id, []);
  await addTombstone(tx, row.id, row.authorId);
  await tx.db.delete(announcements).where(eq(announcements.id, row.id));
}

export function createAnnouncement(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  { id = newId("announcement"), ...fields }: NewAnnouncement,
): Promise<Announcement> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    const read = (): Promise<Announcement> => readAnnouncement(tx, userId, id);
    return createOnce(tx, {
      id,
      userId,
      idColumn: announcements.id,
      isRepeat: and(eq(announcements.authorId, userId), eq(announcements.groupId, groupId)),
      read,
      async create() {
        const { group } = await enterGroup(tx, userId, groupId, "administer");
        await putUp(tx, group, userId, { ...fields, id });
        return read();
      },
    });
  });
}

/** New words or files make it unread for everyone. A wider audience notifies only those whom it adds. */
export function changeAnnouncement(
  runtime: Runtime,
  userId: UserId,
  id: AnnouncementId,
  change: AnnouncementChange,
): Promise<Announcement> {
  return inTransaction(runtime, async (tx) => {
    const { group, row: before } = await enterAnnouncement(tx, userId, id);
    const { title, text, sectionIds, pinned } = { ...before, ...change };
    await consumeRateLimit(tx, "pinsPerGroup", group.id);
    await requireSections(tx.db, group.id, difference(sectionIds, before.sectionIds), "sectionIds");
    const files = change.files ? await setAnnouncementFiles(tx, userId, id, change.files) : before.files;
    const isReworded = !isEqual([title, text, files], [before.title, before.text, before.files]);
    const keepsEnd = change.endsAt === undefined || change.endsAt === before.endsAt?.toISOString();
    const { endsAt, ended } = keepsEnd ? before : { endsAt: futureEnd(tx, change.endsAt), ended: false };
    const rewording = isReworded && { seq: nextSeq, authorId: userId, editedAt: tx.now };

    if (pinned && !ended) await unpin(tx, group.id);
    const after = await tx.db
      .update(announcements)
      .set({ title, text, files, sectionIds, endsAt, ended, pinned: pinned && !ended, ...rewording })
      .where(eq(announcements.id, id))
      .returning()
      .then(onlyRow);
    await markSeen(tx, userId, [{ subjectId: id, position: after.seq }]);
    await logAdminAction(tx, group.id, userId, "notice_changed");
    if (isReworded) await tellAudience(tx, group, after, "changed", isInAudience(before));
    await tellAudience(tx, group, after, "posted", not(isInAudience(before)));
    await refreshBoard(tx, after);
    return readAnnouncement(tx, userId, id);
  });
}

export function deleteAnnouncement(runtime: Runtime, userId: UserId, id: AnnouncementId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const { row } = await enterAnnouncement(tx, userId, id);
    await takeDown(tx, row, userId);
    await logAdminAction(tx, row.groupId, userId, "notice_deleted");
    await refreshBoard(tx, row);
  });
}

export function endAnnouncements(runtime: Runtime): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const rows = await tx.db
      .update(announcements)
      .set({ ended: true, pinned: false })
      .where(and(not(announcements.ended), lte(announcements.endsAt, tx.now)))
      .returning();
    for (const row of rows) await refreshBoard(tx, row);
  });
}
