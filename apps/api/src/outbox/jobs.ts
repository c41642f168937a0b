import { addMilliseconds } from "date-fns";
import { sql } from "drizzle-orm";
import type { Runtime } from "../runtime";
import type { Work } from "../work";
import { outbox } from "./tables";

/** First to last. */
export const priorities = ["signIn", "alert", "ordinary", "bulk"] as const;
export type Priority = (typeof priorities)[number];

/** Each lane has its own workers, so a slow mail server holds up nothing else. */
export type Lane = "mail" | "local";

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

/** Thrown by a job when trying again cannot help. */
export class GiveUp extends Error {}

/** Queues the job once for each payload, as part of the work's transaction. */
export async function enqueue<Payload>(
  work: Work,
  job: Job<Payload>,
  payloads: Payload[],
  { dueAt = work.now, priority = job.priority }: { dueAt?: Date; priority?: Priority } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  await work.db.execute(sql`
    insert into ${outbox} (job, lane, rank, due_at, give_up_at, payload)
    select ${job.name}, ${job.lane}, ${priorities.indexOf(priority)}, ${dueAt},
      ${addMilliseconds(dueAt, job.giveUpAfterMs)}, jsonb_array_elements(${JSON.stringify(payloads)})`);
  work.afterCommit(() => work.runtime.wakeOutbox());
}
