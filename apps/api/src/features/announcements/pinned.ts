import type { Group } from "@watch/shared/contracts/groups";
import type { AnnouncementId, GroupId, UserId } from "@watch/shared/contracts/ids";
import { sql } from "drizzle-orm";
import { users } from "#features/accounts/tables";
import { logAdminAction } from "#features/groups/admin-log";
import { enterGroup } from "#features/groups/gate";
import type { PinnedNoticeHooks } from "#features/groups/hooks";
import { readGroupIn } from "#features/groups/views";
import { markSeen } from "#features/seen/marks";
import type { Db } from "#platform/db/database";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { isShownToMember, memberHasRead, refreshBoard } from "./audience";
import { countReaders, showAsRead } from "./readers";
import { type AnnouncementRow, announcements } from "./tables";
import { isPinnedIn, putUp, takeDown, unpin } from "./writing";

async function findPinned(db: Db, groupId: GroupId): Promise<AnnouncementRow | undefined> {
  const [row] = await db.select().from(announcements).where(isPinnedIn(groupId));
  return row;
}

/** The pinned announcement, as a group's `pinnedNotice` and `pin`. */
export const pinnedNotice: PinnedNoticeHooks = {
  shown: sql`(
    select json_build_object('id', ${announcements.id}, 'title', ${announcements.title}, 'text', ${announcements.text},
      'authorId', ${users.id}, 'authorName', ${users.displayName}, 'read', ${memberHasRead},
      'pinnedAt', coalesce(${announcements.editedAt}, ${announcements.createdAt}))
    from ${announcements} left join ${users} on ${users.id} = ${announcements.authorId}
    where ${announcements.pinned} and ${isShownToMember})`,

  async set(tx, group, userId, text) {
    const before = await findPinned(tx.db, group.id);
    if ((before?.text ?? null) === text) return;
    if (before) {
      // One with a title was written for the noticeboard, and stays there.
      await (before.title ? unpin(tx, group.id) : takeDown(tx, before, userId));
      await refreshBoard(tx, before);
    }
    if (text) await putUp(tx, group, userId, { title: "", text, pinned: true });
    else await logAdminAction(tx, group.id, userId, "unpinned");
  },

  async countReaders(db, groupId) {
    const row = await findPinned(db, groupId);
    return row ? countReaders(db, row) : 0;
  },
};

/** Does nothing if the notice has been replaced meanwhile. */
export function markPinnedNoticeRead(
  runtime: Runtime,
  userId: UserId,
  groupId: GroupId,
  id: AnnouncementId,
): Promise<Group> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, userId, groupId, "post");
    const row = await findPinned(tx.db, groupId);
    if (row?.id === id) {
      await markSeen(tx, userId, [{ subjectId: id, position: row.seq }]);
      await showAsRead(tx, userId, [id]);
    }
    return readGroupIn(tx, userId, groupId);
  });
}
