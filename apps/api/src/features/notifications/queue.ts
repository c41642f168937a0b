import type { UserId } from "@watch/shared/contracts/ids";
import type { NotificationData } from "@watch/shared/rules/notification-kinds";
import { takeSeq } from "#platform/db/sequence";
import { newId } from "#platform/ids";
import { enqueue } from "#platform/outbox/jobs";
import type { Transaction } from "#platform/transaction";
import { priorityOf } from "./channels/channel";
import { dispatchNotification } from "./dispatch";
import type { Audience, Notification } from "./notification";

export type NewNotification = NotificationData & {
  audience: Audience;
  /** Whose name or words it holds. It is erased with their account. */
  authorId?: UserId | null;
};

/** The one way to notify someone. Call it with the audience's groups locked. */
export async function queueNotification(
  tx: Transaction,
  input: NewNotification,
  { dueAt = tx.now }: { dueAt?: Date } = {},
): Promise<void> {
  const notification: Notification = {
    ...input,
    id: newId("notification"),
    authorId: input.authorId ?? null,
    audienceSeq: await takeSeq(tx.db),
    dueAt: dueAt.toISOString(),
  };
  await enqueue(tx, dispatchNotification, [notification], { dueAt, priority: priorityOf(notification) });
}
