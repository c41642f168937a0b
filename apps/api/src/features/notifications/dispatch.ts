import { subDays } from "date-fns";
import { millisecondsInDay } from "date-fns/constants";
import { lt } from "drizzle-orm";
import { refersToDeletedRow } from "#platform/db/conflicts";
import type { Job } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import { inTransaction } from "#platform/transaction";
import { channels } from "./channels/channels";
import type { Notification } from "./notification";
import { listRecipients, upToDate } from "./recipients";
import { notifications } from "./tables";
import { store } from "./store";

const KEPT_DAYS = 30;

/** Stores a notification and hands it to every channel in one transaction, so a second run has no effect. */
export const dispatchNotification: Job<Notification> = {
  name: "notification",
  lane: "local",
  priority: "ordinary",
  giveUpAfterMs: millisecondsInDay,
  async run(runtime, queued) {
    const notification = await upToDate(runtime, queued);
    if (!notification) return;
    const userIds = await listRecipients(runtime, notification);
    if (userIds.length === 0) return;
    try {
      await inTransaction(runtime, async (tx) => {
        if (!(await store(tx, notification, userIds))) return;
        for (const channel of channels) await channel.queue(tx, notification, userIds);
      });
    } catch (error) {
      // Its author has deleted their account since it was queued, and their name goes with it.
      if (!refersToDeletedRow(error)) throw error;
    }
  },
};

export const notificationJobs: Job[] = [dispatchNotification, ...channels.flatMap(({ jobs }) => jobs)];

export async function deleteOldNotifications({ db, clock }: Runtime): Promise<void> {
  await db.delete(notifications).where(lt(notifications.createdAt, subDays(clock.now(), KEPT_DAYS)));
}
