import { isDeepStrictEqual } from "node:util";
import { accountApi, type Me, type ProfileChange } from "@watch/shared/contracts/accounts";
import type { UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import { eq } from "drizzle-orm";
import { onlyRow } from "#platform/db/rows";
import { unauthorized } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { type UserRow, users } from "./tables";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { refuseReservedName } from "./look-alikes";

export function presentMe(user: UserRow): Me {
  return { ...user, displayName: user.displayName || null, createdAt: user.createdAt.toISOString() };
}

/** Serialises one user's writes, and blocks the deletion of their account. To avoid deadlocks, lock the user before any group. */
export async function lockUser({ db }: Transaction, userId: UserId): Promise<UserRow> {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for("no key update");
  if (!user) throw unauthorized();
  return user;
}

export async function readMe({ db }: Runtime, userId: UserId): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw unauthorized();
  return presentMe(user);
}

const seenByOthers = ["displayName", "photoUrl", "areaLabel"] as const;

export function changeProfile(runtime: Runtime, userId: UserId, change: ProfileChange): Promise<Me> {
  return inTransaction(runtime, async (tx) => {
    const before = await lockUser(tx, userId);
    const { displayName, areaLabel, photoUrl, home, homeAsked, language } = { ...before, ...change };
    const isSameHome = isDeepStrictEqual(home, before.home);
    const homeConfirmed = change.homeConfirmed ?? (before.homeConfirmed && isSameHome);
    await runtime.hooks.accounts.replacePhoto(tx, before, photoUrl);
    const user = await tx.db
      .update(users)
      .set({ displayName, areaLabel: areaLabel || null, photoUrl, home, homeAsked, homeConfirmed, language })
      .where(eq(users.id, userId))
      .returning()
      .then(onlyRow);
    if (user.displayName !== before.displayName) {
      refuseReservedName("displayName", user.displayName);
      if (before.displayName) await consumeRateLimit(tx, "nameChangesPerPerson", userId);
      await runtime.hooks.accounts.renamed(tx, userId, user.displayName, before.displayName);
    }
    if (!isSameHome || homeConfirmed !== before.homeConfirmed)
      await runtime.hooks.accounts.homeChanged(tx, userId);
    if (seenByOthers.some((field) => user[field] !== before[field])) {
      await runtime.hooks.accounts.appearanceChanged(tx, userId);
    }
    invalidate(tx, [userId], pathOf(accountApi.read));
    return presentMe(user);
  });
}
