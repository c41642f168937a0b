import type { UserId } from "@watch/shared/contracts/ids";
import type { NotificationData } from "@watch/shared/rules/notification-kinds";
import { takeSeq } from "#platform/db/sequence";
import { newId } from "#platform/ids";
import { enqueue } from "#platform/outbox/jobs";
import type { Transaction } from "#platform/transaction";
import { priorityOf } from "./channels/channel";
import { channels } from "./channels/channels";
import { dispatchNotification } from "./dispatch";
import type { Audience, Notification } from "./notification";

export type NewNotification = NotificationData & {
  audience: Audience;
  /** Whose name or words it holds. It is erased with their account. */
  authorId?: UserId | null;
  /** Seeing its subject up to this sequence number reads it too. With 0, any sight of the subject does. */
  position?: number;
};

interface Delivery {
  dueAt?: Date;
  /** Its recipients, if this transaction has just listed them. A channel can then tell them without a job. */
  announceTo?: UserId[];
}

/** The one way to notify someone. Call it with the audience's groups locked. */
export async function queueNotification(
  tx: Transaction,
  input: NewNotification,
  { dueAt = tx.now, announceTo }: Delivery = {},
): Promise<void> {
  const notification: Notification = {
    ...input,
    id: newId("notification"),
    authorId: input.authorId ?? null,
    audienceSeq: await takeSeq(tx.db),
    dueAt: dueAt.toISOString(),
  };
  if (announceTo) {
    for (const channel of channels)
      tx.afterCommit((runtime) => channel.announce?.(runtime, notification, announceTo));
  }
  await enqueue(tx, dispatchNotification, [notification], { dueAt, priority: priorityOf(notification) });
}
