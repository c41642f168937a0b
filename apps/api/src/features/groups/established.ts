import type { UserId } from "@watch/shared/contracts/ids";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Transaction } from "#platform/transaction";
import type { Db } from "#platform/db/database";
import { isCoordinator } from "./audience";
import { groups, memberships } from "./tables";

// Anyone can make a group, so only an established one may send many invitations from the server's mailbox.

/** True for the server's first group, and for one made by a coordinator of an established group. */
export async function startsEstablished({ db }: Transaction, makerId: UserId): Promise<boolean> {
  // Of two groups made at once, only one is the first.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('new group'))`);
  const [earlier] = await db.select({ id: groups.id }).from(groups).limit(1);
  return !earlier || isInEstablishedGroup(db, makerId, isCoordinator);
}

export async function isInEstablishedGroup(db: Db, userId: UserId, asWhat?: SQL): Promise<boolean> {
  const [theirs] = await db
    .select({ id: groups.id })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, userId), groups.established, asWhat))
    .limit(1);
  return theirs !== undefined;
}
