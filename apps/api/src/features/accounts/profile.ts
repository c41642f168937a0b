import type { Me, ProfileChange } from "@watch/shared/contracts/accounts";
import type { UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import { prepared, param } from "#platform/db/prepared";
import { onlyRow } from "#platform/db/rows";
import { unauthorized } from "#platform/errors";
import { nameKeys } from "#features/groups/roster-keys";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { swapProfilePhoto } from "#features/uploads/attachments";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { type UserRow, users } from "./tables";

export function presentMe(user: UserRow): Me {
  return { ...user, displayName: user.displayName || null, createdAt: user.createdAt.toISOString() };
}

const userLock = prepared("lock user", (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, param("userId")))
    .for("no key update"),
);

/** Makes one person's writes take turns, and keeps their account from being deleted meanwhile. Lock before any group. */
export async function lockUser({ db }: Transaction, userId: UserId): Promise<UserRow> {
  const [user] = await userLock(db).execute({ userId });
  if (!user) throw unauthorized();
  return user;
}

export async function readMe({ db }: Runtime, userId: UserId): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw unauthorized();
  return presentMe(user);
}

export function changeProfile(runtime: Runtime, userId: UserId, change: ProfileChange): Promise<Me> {
  return inTransaction(runtime, async (tx) => {
    const before = await lockUser(tx, userId);
    const { displayName, areaLabel, photoUrl, home } = { ...before, ...change };
    await swapProfilePhoto(tx, before, photoUrl);
    const user = await tx.db
      .update(users)
      .set({ displayName, areaLabel: areaLabel || null, photoUrl, home })
      .where(eq(users.id, userId))
      .returning()
      .then(onlyRow);
    if (user.displayName !== before.displayName) {
      await tx.db.update(memberships).set(nameKeys(user.displayName)).where(eq(memberships.userId, userId));
    }
    invalidate(tx, [userId], "/me");
    return presentMe(user);
  });
}
