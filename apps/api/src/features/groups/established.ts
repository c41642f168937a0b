import type { UserId } from "@watch/shared/contracts/ids";
import { and, eq, sql } from "drizzle-orm";
import type { Transaction } from "#platform/transaction";
import { isCoordinator } from "./audience";
import { groups, memberships } from "./tables";

// Anyone can make a group, so only an established one may send many invitations from the server's mailbox.

/** True for the server's first group, and for one made by a coordinator of an established group. */
export async function startsEstablished({ db }: Transaction, makerId: UserId): Promise<boolean> {
  // Of two groups made at once, only one is the first.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('new group'))`);
  const [earlier] = await db.select({ id: groups.id }).from(groups).limit(1);
  if (!earlier) return true;
  const [theirs] = await db
    .select({ id: groups.id })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .where(and(eq(memberships.userId, makerId), isCoordinator, groups.established))
    .limit(1);
  return theirs !== undefined;
}
