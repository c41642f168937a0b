import type { UserId } from "@watch/shared/contracts/ids";
import { millisecondsInDay } from "date-fns/constants";
import { eq } from "drizzle-orm";
import { disownTombstones } from "#platform/create-once";
import { purge } from "#platform/db/purge";
import { type Job, runAfterCommit } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { type Effect, inTransaction } from "#platform/transaction";
import { lockUser } from "./profile";
import { sessions } from "./session-tables";
import { formerEmails, users } from "./tables";

/** Each foreign key to `users` decides whether its rows are deleted or kept. */
export const purgeAccount: Job<{ userId: UserId; eraseMessages: boolean }> = {
  name: "account purge",
  lane: "purge",
  priority: "ordinary",
  giveUpAfterMs: 365 * millisecondsInDay,
  async run({ db, hooks }, { userId, eraseMessages }) {
    if (eraseMessages) {
      for (const author of hooks.accounts.messageAuthors) await purge(db, author.table, eq(author, userId));
    }
    await purge(db, users, eq(users.id, userId));
  },
};

export async function eraseAccount(runtime: Runtime, userId: UserId, eraseMessages: boolean): Promise<void> {
  const { erasers, appearanceChanged } = runtime.hooks.accounts;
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
      .set({ email: null, displayName: "", areaLabel: null, photoUrl: null, home: null })
      .where(eq(users.id, userId));
    await runAfterCommit(tx, purgeAccount, { userId, eraseMessages });
    tx.afterCommit(() => runtime.broadcaster.disconnect(userId));
    return effects;
  });
  for (const effect of whenGone) effect(runtime);
}
