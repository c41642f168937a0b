import { addMilliseconds } from "date-fns";
import { sql } from "drizzle-orm";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { outbox } from "./tables";

/** First to last. */
export const priorities = ["signIn", "alert", "ordinary", "bulk"] as const;
export type Priority = (typeof priorities)[number];

/**
 * Each lane that a job names has its own workers, so a slow mail server holds up nothing else.
 * `local` is for jobs that need only the database.
 */
export type Lane = string;

/** Something to do after a commit, at least once, whatever crashes. Its payload is stored as JSON. */
export interface Job<Payload = unknown> {
  /** Stored in the database, so it must never change. */
  name: string;
  lane: Lane;
  priority: Priority;
  giveUpAfterMs: number;
  run(runtime: Runtime, payload: Payload): Promise<void>;
  onGiveUp?(runtime: Runtime, payload: Payload): Promise<void>;
}

/** Queues the job once for each payload, as part of the transaction. */
export async function enqueue<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payloads: Payload[],
  {
    dueAt = tx.now,
    priority = job.priority,
    giveUpAfterMs = job.giveUpAfterMs,
  }: { dueAt?: Date; priority?: Priority; giveUpAfterMs?: number } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const shared = {
    job: job.name,
    lane: job.lane,
    rank: priorities.indexOf(priority),
    dueAt,
    giveUpAt: addMilliseconds(dueAt, giveUpAfterMs),
  };
  // One row for each payload, with one parameter however many there are.
  await tx.db
    .insert(outbox)
    .values({ ...shared, payload: sql`jsonb_array_elements(${JSON.stringify(payloads)})` });
  tx.afterCommit(() => tx.runtime.wakeOutbox(job.lane));
}
