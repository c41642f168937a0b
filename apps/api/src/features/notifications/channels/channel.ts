import type { UserId } from "@watch/shared/contracts/ids";
import { notificationFacts } from "@watch/shared/rules/notification-kinds";
import type { Job } from "#platform/outbox/jobs";
import type { Priority } from "#platform/outbox/priorities";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { isDrill, type Notification } from "../notification";

/** A way to reach people. It delivers from an outbox lane of its own, so a slow one holds up no other. */
export interface Channel {
  /** Also its lane's name. */
  name: string;
  jobs: Job[];
  /**
   * Called once for each notification, in the transaction that stores it. The channel queues jobs for the
   * kinds that it carries. When they run, they ask `recipients.ts` whom to tell, and only then word it.
   */
  queue(tx: Transaction, notification: Notification, recipientIds: UserId[]): Promise<void>;
  /** A head start for a new alert, straight after its commit. `queue` still follows. */
  announce?(runtime: Runtime, notification: Notification, recipientIds: UserId[]): void;
  /** For trouble that its lane does not show. */
  isFailing?(runtime: Runtime): boolean;
}

export function priorityOf(notification: Notification): Priority {
  return notificationFacts(notification).topic === "alert" && !isDrill(notification) ? "alert" : "ordinary";
}
