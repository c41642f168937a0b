import { eq } from "drizzle-orm";
import { eraseAlertsOf } from "#features/alerts/erasure";
import { leaveEveryGroup } from "#features/groups/leaving";
import type { Runtime } from "#platform/runtime";
import { erasePersonalPhotos } from "#features/uploads/attachments";
import { transact } from "#platform/transaction";
import { lockUser } from "./profile";
import { users } from "./tables";

/** The rest follows from the references to `users`: each table says whether its rows go or stay. */
export function eraseAccount(runtime: Runtime, userId: string): Promise<void> {
  return transact(runtime, async (work) => {
    await lockUser(work, userId);
    await leaveEveryGroup(work, userId);
    await eraseAlertsOf(work, userId);
    await erasePersonalPhotos(work, userId);
    await work.db.delete(users).where(eq(users.id, userId));
    work.afterCommit(() => runtime.broadcaster.disconnect(userId));
  });
}
