import type { Job, Priority } from "#platform/outbox/jobs";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import type { Notification } from "../notification";

/** A way to reach people. It delivers from an outbox lane of its own, so a slow one holds up no other. */
export interface Channel {
  /** Also its lane's name. */
  name: string;
  jobs: Job[];
  /**
   * Called once for each notification, in the transaction that stores it. The channel queues jobs for the
   * kinds that it carries. When they run, they ask `recipients.ts` whom to tell, and only then word it.
   */
  queue(tx: Transaction, notification: Notification): Promise<void>;
  isFailing(runtime: Runtime): boolean;
}

export function priorityOf({ kind, params }: Notification): Priority {
  return kind === "alert_ended" || (kind === "alert_active" && !params.drill) ? "alert" : "ordinary";
}
