import { and, eq, inArray } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { users } from "#features/accounts/tables";
import { groups, memberships } from "#features/groups/tables";
import type { Transaction } from "#platform/transaction";
import { isOpen } from "./status";
import { invitations } from "./tables";

/** Anyone can make an account, so only an established group can vouch for an address. */
export async function isResidentsAddress({ db, now }: Transaction, email: string): Promise<boolean> {
  const groupIds = unionAll(
    db
      .select({ id: memberships.groupId })
      .from(users)
      .innerJoin(memberships, eq(memberships.userId, users.id))
      .where(eq(users.email, email)),
    db
      .select({ id: invitations.groupId })
      .from(invitations)
      .where(and(eq(invitations.email, email), isOpen(now))),
  );
  return (await db.$count(groups, and(inArray(groups.id, groupIds), groups.established))) > 0;
}
