import type { UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { unreadApi } from "@watch/shared/contracts/unread";
import { and, desc, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Runtime } from "#platform/runtime";
import { invalidate, type Transaction } from "#platform/transaction";
import { seenUpTo } from "#features/seen/marks";
import { shouldBeTold } from "./recipients";
import { isRecipient, notificationColumns } from "./stored";
import { notifications, seenNotifications } from "./tables";

type Source = Pick<Runtime, "db" | "hooks">;

/** The table of notifications, or a subquery or alias of it. */
export type Stored = Record<keyof typeof notificationColumns, SQLWrapper>;
export type StoredRow = Omit<typeof notifications.$inferSelect, "recipientIds">;

/** They should still be told, and what it tells of has not been deleted. */
function stands(source: Source, userId: SQLWrapper, stored: Stored): SQL {
  const cases = Object.entries(source.hooks.notifications.stillThere).map(
    ([kind, exists]) => sql`when ${kind} then ${exists(userId, stored.subjectId, stored.position)}`,
  );
  return sql`(${shouldBeTold(source, userId, stored)})
    and case ${stored.kind} ${sql.join(cases, sql` `)} else true end`;
}

const later = alias(notifications, "later");

/** A later notification of theirs has taken its line. */
export function isReplaced(source: Source, userId: SQLWrapper, { line, seq }: Stored): SQL {
  // The offset keeps it a lookup for each row, which stops at the first that it finds.
  return sql`exists (select from ${notifications} ${later} where ${later.line} = ${line} and ${later.seq} > ${seq}
    and ${userId} = any(${later.recipientIds}) and ${stands(source, userId, later)} offset 0)`;
}

/** They have seen it in the inbox or seen what it tells of, or it has been replaced. */
function isRead(source: Source, userId: SQLWrapper, stored: Stored): SQL<boolean> {
  return sql`(coalesce(${stored.position} <= ${seenUpTo(userId, stored.subjectId)}, false)
    or exists (select from ${seenNotifications} seen
      where seen.notification_id = ${stored.id} and seen.user_id = ${userId})
    or ${isReplaced(source, userId, stored)})`;
}

/** A condition on `notifications`, for one of its recipients. */
export function isUnread(source: Source, userId: SQLWrapper): SQL {
  return sql`not ${isRead(source, userId, notifications)} and ${stands(source, userId, notifications)}`;
}

type Filter = (stored: Stored, reader: SQL) => SQL | undefined;

/** A person's notifications that still stand, newest first. */
export async function listReceived(
  source: Source,
  userId: UserId,
  limit: number,
  only: Filter,
): Promise<(StoredRow & { read: boolean })[]> {
  // A subquery hides the id from the planner. For someone who gets most notifications, it would skip the
  // index and unpack every list of recipients.
  const reader = sql`(select ${userId}::uuid)`;
  // Sorted first, so that the rules are asked only until the page is full.
  const received = source.db
    .select(notificationColumns)
    .from(notifications)
    .where(isRecipient(reader))
    .orderBy(desc(notifications.seq))
    .as("received");
  return source.db
    .select({ ...columnsOf(received), read: isRead(source, reader, received) })
    .from(received)
    .where(and(only(received, reader), stands(source, reader, received)))
    .orderBy(desc(received.seq))
    .limit(limit);
}

function columnsOf<Subquery extends Stored>(subquery: Subquery): Pick<Subquery, keyof Stored> {
  const names = Object.keys(notificationColumns) as (keyof Stored)[];
  return Object.fromEntries(names.map((name) => [name, subquery[name]])) as Pick<Subquery, keyof Stored>;
}

export function listUnreadNotifications(
  source: Source,
  userId: UserId,
  limit: number,
  only?: Filter,
): Promise<StoredRow[]> {
  return listReceived(source, userId, limit, (stored, reader) =>
    and(only?.(stored, reader), sql`not ${isRead(source, reader, stored)}`),
  );
}

/** Records that they have seen those of their notifications that match, and the earlier ones in the same lines. */
export async function markNotificationsSeen(tx: Transaction, userId: UserId, which?: SQL): Promise<void> {
  const isTheirs = isRecipient(sql`${userId}`);
  const { rowCount } = await tx.db.execute(sql`
    with shown as (select id, line, seq from ${notifications} where ${and(isTheirs, which)})
    insert into ${seenNotifications} (notification_id, user_id)
    select id, ${userId}::uuid from ${notifications} where ${isTheirs} and id in (
      select id from shown union select earlier.id from ${notifications} earlier
        join (select line, max(seq) as seq from shown group by line) last using (line) where earlier.seq < last.seq)
    order by id for key share
    on conflict do nothing`);
  if (rowCount) invalidate(tx, [userId], pathOf(unreadApi.read));
}
