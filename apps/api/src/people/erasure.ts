import { eq } from "drizzle-orm";
import { eraseAlertsOf } from "../alerts/erasure";
import { leaveEveryGroup } from "../groups/leaving";
import type { Runtime } from "../runtime";
import { erasePersonalPhotos } from "../uploads/attachments";
import { transact } from "../work";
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
