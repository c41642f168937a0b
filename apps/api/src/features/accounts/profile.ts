import type { Me, ProfileChange } from "@watch/shared/contracts/accounts";
import { eq } from "drizzle-orm";
import { prepared, slot } from "#platform/db/prepared";
import { theRow } from "#platform/db/rows";
import { signedOut } from "#platform/errors";
import { feedEntries } from "#features/feed/tables";
import { reviseReportEntries } from "#features/feed/versions";
import { nameKeys } from "#features/groups/roster-keys";
import { memberships } from "#features/groups/tables";
import type { Runtime } from "#platform/runtime";
import { swapProfilePhoto } from "#features/uploads/attachments";
import { tellStale, transact, type Work } from "#platform/transaction";
import { type UserRow, users } from "./tables";

export function presentMe(user: UserRow): Me {
  return { ...user, displayName: user.displayName || null, createdAt: user.createdAt.toISOString() };
}

const userLock = prepared("lock user", (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, slot("userId")))
    .for("no key update"),
);

/** Makes one person's writes take turns, and keeps their account from being deleted meanwhile. Lock before any group. */
export async function lockUser({ db }: Work, userId: string): Promise<UserRow> {
  const [user] = await userLock(db).execute({ userId });
  if (!user) throw signedOut();
  return user;
}

export async function readMe({ db }: Runtime, userId: string): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw signedOut();
  return presentMe(user);
}

export function changeProfile(runtime: Runtime, userId: string, change: ProfileChange): Promise<Me> {
  return transact(runtime, async (work) => {
    const before = await lockUser(work, userId);
    const { displayName, areaLabel, photoUrl, home } = { ...before, ...change };
    await swapProfilePhoto(work, before, photoUrl);
    const user = await work.db
      .update(users)
      .set({ displayName, areaLabel: areaLabel || null, photoUrl, home })
      .where(eq(users.id, userId))
      .returning()
      .then(theRow);
    if (user.displayName !== before.displayName) {
      await work.db.update(memberships).set(nameKeys(user.displayName)).where(eq(memberships.userId, userId));
    }
    if (user.displayName !== before.displayName || user.photoUrl !== before.photoUrl) {
      await reviseReportEntries(work, eq(feedEntries.authorId, userId));
    }
    tellStale(work, [userId], "/me");
    return presentMe(user);
  });
}
