import type { AlertId, UserId } from "@watch/shared/contracts/ids";
import {
  and,
  eq,
  exists,
  isNull,
  min,
  not,
  notExists,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import { difference } from "es-toolkit";
import { idList } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { onlyRow } from "#platform/db/rows";
import { feedEntries } from "#features/feed/tables";
import { entryIsAddressedToMember, entryReachesMember } from "#features/feed/visibility";
import { memberships } from "#features/groups/tables";
import { alertNotBlocked, hasBlocked } from "#features/blocks/conditions";
import { alertClosures, type AlertRow, alerts } from "./tables";

/** An alert's feed entries. The type is checked because ids come from clients, and a report could have the same one. */
export function entriesOf(alertId: AlertId | SQLWrapper): SQL {
  return sql`${feedEntries.itemId} = ${alertId} and ${feedEntries.type} = 'alert'`;
}

/** A condition on feed entries: the entry's group has not closed the alert. */
export function stillOpen(db: Db): SQL {
  return notExists(
    db
      .select({ one: sql`1` })
      .from(alertClosures)
      .where(
        and(eq(alertClosures.alertId, feedEntries.itemId), eq(alertClosures.groupId, feedEntries.groupId)),
      ),
  );
}

/**
 * A condition on feed entries. A group that has both closed an alert and lost its sender hears no more from
 * them. Either alone is not enough, since the emergency may be real. With `at`, a later closure does not count.
 */
export function hearsSender(at?: SQLWrapper): SQL {
  return sql`not exists (
    select from ${alertClosures} closure
    where closure.alert_id = ${feedEntries.itemId} and closure.group_id = ${feedEntries.groupId}
      and ${at ? sql`closure.closed_at < ${at}` : sql`true`}
      and not exists (
        select from ${memberships} sender
        where sender.group_id = closure.group_id and sender.user_id = ${feedEntries.authorId}))`;
}

/** A condition on alerts: at least one of its groups still hears the sender. */
export const isHeard: SQL = sql`exists (select from ${feedEntries} where ${entriesOf(alerts.id)} and ${hearsSender()})`;

/** A condition: the user has been in one of the alert's groups since it was sent there. `through` limits the entries. */
export function reaches(db: Db, userId: UserId | SQLWrapper, alertId: SQLWrapper, through?: SQL): SQL {
  return exists(
    db
      .select({ one: sql`1` })
      .from(feedEntries)
      .innerJoin(memberships, entryReachesMember)
      .where(and(entriesOf(alertId), eq(memberships.userId, userId), through)),
  );
}

export function visibleTo(db: Db, userId: UserId | SQLWrapper): SQL | undefined {
  return or(eq(alerts.senderId, userId), reaches(db, userId, alerts.id));
}

export interface AudienceFilter {
  /** A condition on the feed entries that count. */
  through?: SQL;
  /** Only those whose earliest entry has this audience sequence number. */
  firstReachedAt?: number;
}

export interface Addressees {
  reached: UserId[];
  /** Also those who have blocked the sender's alerts. Counts include them, or the sender could tell. */
  counted: UserId[];
}

/** An alert's neighbours now, each once, without its sender. */
export async function addresseesOf(
  db: Db,
  { id, senderId }: Pick<AlertRow, "id" | "senderId">,
  { through, firstReachedAt }: AudienceFilter = {},
): Promise<Addressees> {
  const { userId: memberId } = memberships;
  const declinerId = sql<UserId>`case when not ${alertNotBlocked(senderId, memberId)} then ${memberId} end`;
  const everyone = db
    .select({ userId: memberId, declinerId: declinerId.as("decliner_id") })
    .from(feedEntries)
    .innerJoin(memberships, entryIsAddressedToMember)
    .where(
      and(
        entriesOf(id),
        sql`${memberId} is distinct from ${senderId}`,
        not(hasBlocked(senderId, memberId)),
        hearsSender(),
        through,
      ),
    )
    .$dynamic();
  const addressed = (
    firstReachedAt === undefined
      ? everyone
      : everyone.groupBy(memberships.userId).having(eq(min(feedEntries.audienceSeq), firstReachedAt))
  ).as("addressed");
  const { counted, declining } = await db
    .select({ declining: idList(addressed.declinerId), counted: idList(addressed.userId) })
    .from(addressed)
    .then(onlyRow);
  return { counted, reached: difference(counted, declining) };
}

/** The neighbours whom an alert reaches now. */
export async function audienceOf(...query: Parameters<typeof addresseesOf>): Promise<UserId[]> {
  return (await addresseesOf(...query)).reached;
}

export function withSender({ senderId }: Pick<AlertRow, "senderId">, userIds: UserId[]): UserId[] {
  return senderId ? [senderId, ...userIds] : userIds;
}

export const isActive: SQL = isNull(alerts.outcome);
