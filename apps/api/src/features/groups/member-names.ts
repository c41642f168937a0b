import type { UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import type { Transaction } from "#platform/transaction";
import { nameKeys } from "./roster-keys";
import { memberships } from "./tables";

/** Updates the keys by which each of the user's groups sorts and searches its roster. */
export async function renameMember({ db }: Transaction, userId: UserId, displayName: string): Promise<void> {
  await db.update(memberships).set(nameKeys(displayName)).where(eq(memberships.userId, userId));
}
