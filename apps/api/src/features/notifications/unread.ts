import type { UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { unreadApi } from "@watch/shared/contracts/unread";
import { and, desc, not, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { findsAny } from "#platform/db/lookup";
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
  const checks = Map.groupBy(Object.entries(source.hooks.notifications.stillThere), ([, exists]) => exists);
  const cases = [...checks].map(
    ([exists, entries]) => sql`when ${stored.kind} in ${entries.map(([kind]) => kind)}
      then ${exists(userId, stored.subjectId, stored.position)}`,
  );
  return sql`(${shouldBeTold(source, userId, stored)})
    and case ${sql.join(cases, sql` `)} else true end`;
}

const later = alias(notifications, "later");

/** A later notification of theirs has taken its line. */
function isReplaced(source: Source, userId: SQLWrapper, { line, seq }: Stored): SQL {
  return findsAny(sql`${notifications} ${later} where ${later.line} = ${line} and ${later.seq} > ${seq}
    and ${userId} = any(${later.recipientIds}) and ${stands(source, userId, later)}`);
}

/** They have seen it in the inbox, or seen what it tells of. */
function isSeen(userId: SQLWrapper, stored: Stored): SQL {
  return sql`(coalesce(${stored.position} <= ${seenUpTo(userId, stored.subjectId)}, false)
    or exists (select from ${seenNotifications} seen
      where seen.notification_id = ${stored.id} and seen.user_id = ${userId}))`;
}

/** A condition on `notifications`, for one of its recipients. */
export function isUnread(source: Source, userId: SQLWrapper): SQL {
  return sql`not ${isSeen(userId, notifications)} and not ${isReplaced(source, userId, notifications)}
    and ${stands(source, userId, notifications)}`;
}

type Filter = (stored: Stored, facts: { read: SQL; replaced: SQL }) => SQL | undefined;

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
  const replaced = sql`inbox_line.replaced`;
  const read = sql<boolean>`(${replaced} or ${isSeen(reader, received)})`;
  // Planning the rules takes longer than running them. The offset stops the planner from copying this one to each use.
  const line = sql`(select ${isReplaced(source, reader, received)} as replaced offset 0) inbox_line`;
  return source.db
    .select({ ...columnsOf(received), read })
    .from(received)
    .crossJoinLateral(line)
    .where(and(only(received, { read, replaced }), stands(source, reader, received)))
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
  return listReceived(source, userId, limit, (stored, facts) => and(only?.(stored, facts), not(facts.read)));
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
