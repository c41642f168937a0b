import type { UserId } from "@watch/shared/contracts/ids";
import { ERASED_NAME } from "@watch/shared/rules/names";
import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { disownTombstones } from "#platform/create-once";
import { purge, reassign } from "#platform/db/purge";
import { type Job, runAfterCommit } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { type Effect, inTransaction, type Transaction } from "#platform/transaction";
import { onlyRow } from "#platform/db/rows";
import { lockUser } from "./profile";
import { sessions } from "./session-tables";
import { formerEmails, users } from "./tables";

/** Each foreign key to `users` decides whether its rows are deleted or kept. */
export const purgeAccount: Job<{ userId: UserId; eraseMessages: boolean; standInId?: UserId }> = {
  name: "account purge",
  lane: "purge",
  priority: "ordinary",
  giveUpAfterMs: 365 * millisecondsInDay,
  async run({ db, hooks }, { userId, eraseMessages, standInId }) {
    if (eraseMessages) {
      for (const author of hooks.accounts.messageAuthors) await purge(db, author.table, eq(author, userId));
    }
    if (standInId) {
      for (const author of hooks.accounts.postAuthors) await reassign(db, author, userId, standInId);
    }
    await purge(db, users, eq(users.id, userId));
  },
};

/** An empty account that takes over their blocks and their posts, so that deleting theirs uncovers nothing. */
async function createStandIn({ db, now }: Transaction): Promise<UserId> {
  const values = { displayName: ERASED_NAME, language: null, createdAt: now };
  return (await db.insert(users).values(values).returning().then(onlyRow)).id;
}

export async function eraseAccount(runtime: Runtime, userId: UserId, eraseMessages: boolean): Promise<void> {
  const { erasers, appearanceChanged, copyBlocks } = runtime.hooks.accounts;
  const whenGone = await inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    // Their neighbours are listed now, and told to fetch again once there is nothing of them left to fetch.
    const effects: Effect[] = [];
    await appearanceChanged({ ...tx, afterCommit: (effect) => effects.push(effect) }, userId);
    for (const erase of erasers) await erase(tx, userId);
    await disownTombstones(tx, userId);
    await tx.db.delete(formerEmails).where(eq(formerEmails.userId, userId));
    await tx.db.delete(sessions).where(eq(sessions.userId, userId));
    await tx.db
      .update(users)
      .set({ email: null, displayName: ERASED_NAME, areaLabel: null, photoUrl: null, home: null })
      .where(eq(users.id, userId));
    const standInId = await copyBlocks(tx, userId, () => createStandIn(tx));
    await runAfterCommit(tx, purgeAccount, { userId, eraseMessages, standInId });
    tx.afterCommit(() => runtime.broadcaster.disconnect(userId));
    return effects;
  });
  for (const effect of whenGone) effect(runtime);
}
