import type { UserId } from "@watch/shared/contracts/ids";
import type { SeenMark } from "@watch/shared/contracts/unread";
import { sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { amongIds } from "#platform/db/columns";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { showAsRead } from "#features/announcements/readers";
import { announcements } from "#features/announcements/tables";
import { events } from "#features/calendar/tables";
import { conversations } from "#features/chat/tables";
import { feedEntries } from "#features/feed/tables";
import { notifications } from "#features/notifications/tables";
import { markNotificationsSeen } from "#features/notifications/unread";
import { markSeen } from "#features/seen/marks";

/** Where the ids of subjects are. Any other id is skipped, so that nobody can fill the table. */
const subjectColumns: PgColumn[] = [feedEntries.itemId, conversations.id, announcements.id, events.id];

/** It never refuses, since a mark may arrive long after its subject was deleted or its group was left. */
export function recordSeen(runtime: Runtime, userId: UserId, marks: SeenMark[]): Promise<void> {
  const ids = marks.map(({ subjectId }) => subjectId);
  const lookups = subjectColumns.map(
    (id) => sql`select ${id} as id from ${id.table} where ${amongIds(id, ids)}`,
  );
  return inTransaction(runtime, async (tx) => {
    const { rows } = await tx.db.execute<{ id: string }>(sql.join(lookups, sql` union `));
    const known = marks.filter(({ subjectId }) => rows.some(({ id }) => id === subjectId));
    if (await markSeen(tx, userId, known)) await showAsRead(tx, userId, ids);
    if (known.length < marks.length) await markNotificationsSeen(tx, userId, amongIds(notifications.id, ids));
  });
}
