import type { UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import { disownTombstones } from "#platform/create-once";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { lockUser } from "./profile";
import { users } from "./tables";

/** After the features' erasers, each foreign key to `users` decides whether its rows are deleted or kept. */
export function eraseAccount(runtime: Runtime, userId: UserId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    for (const erase of runtime.hooks.accounts.erasers) await erase(tx, userId);
    await disownTombstones(tx, userId);
    await tx.db.delete(users).where(eq(users.id, userId));
    tx.afterCommit(() => runtime.broadcaster.disconnect(userId));
  });
}
