import type { UserId } from "@watch/shared/contracts/ids";
import { eq } from "drizzle-orm";
import { eraseAlertsOf } from "#features/alerts/erasure";
import { leaveEveryGroup } from "#features/groups/leaving";
import type { Runtime } from "#platform/runtime";
import { erasePersonalPhotos } from "#features/uploads/attachments";
import { inTransaction } from "#platform/transaction";
import { lockUser } from "./profile";
import { users } from "./tables";

/** The rest follows from the references to `users`: each table says whether its rows go or stay. */
export function eraseAccount(runtime: Runtime, userId: UserId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    await leaveEveryGroup(tx, userId);
    await eraseAlertsOf(tx, userId);
    await erasePersonalPhotos(tx, userId);
    await tx.db.delete(users).where(eq(users.id, userId));
    tx.afterCommit(() => runtime.broadcaster.disconnect(userId));
  });
}
