import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { addMilliseconds, addMinutes } from "date-fns";
import { sql } from "drizzle-orm";
import type { Runtime } from "#platform/runtime";
import type { Transaction } from "#platform/transaction";
import { type Priority, ranks } from "./priorities";
import { outbox } from "./tables";

/**
 * Each lane that a job names has its own workers, so a slow mail server holds up nothing else.
 * `local` is for jobs that need only the database.
 */
export type Lane = string;

export interface JobOutcome {
  /** How many messages the mail server or gateway took. They count against the lane's allowance. */
  sent?: number;
  /** The job is not finished, and runs again then. Its priority can fall, but never rise. */
  again?: { dueAt: Date; priority: Priority };
}

/** Something to do after a commit, at least once, whatever crashes. Its payload is stored as JSON. */
export interface Job<Payload = unknown> {
  /** Stored in the database, so it must never change. */
  name: string;
  lane: Lane;
  priority: Priority;
  giveUpAfterMs: number;
  /** The language in which it words its message. Without this, that is English. */
  language?(runtime: Runtime, payload: Payload): Promise<Language | null>;
  run(runtime: Runtime, payload: Payload): Promise<JobOutcome | void>;
  onGiveUp?(runtime: Runtime, payload: Payload): Promise<void>;
}

interface Schedule {
  dueAt?: Date;
  priority?: Priority;
}

export interface Entry<Payload> extends Schedule {
  payload: Payload;
  /** If the job is queued already with this key, the two become one, with the earlier time and higher priority. */
  key?: string;
}

/** Queues the job once for each entry, in their order, as part of the transaction. */
export async function enqueueEach<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  entries: Entry<Payload>[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ payload, key, dueAt = tx.now, priority = job.priority }) => ({
    payload,
    key,
    rank: ranks[priority],
    due_at: dueAt,
    give_up_at: addMilliseconds(dueAt, job.giveUpAfterMs),
  }));
  await tx.db.execute(sql`
    insert into ${outbox} (job, lane, payload, key, rank, due_at, give_up_at)
    select ${job.name}, ${job.lane}, * from json_to_recordset(${JSON.stringify(rows)})
      as entry(payload jsonb, key text, rank smallint, due_at timestamptz, give_up_at timestamptz)
    on conflict (job, key) do update set version = outbox.version + 1, give_up_at = excluded.give_up_at,
      rank = least(outbox.rank, excluded.rank), due_at = least(outbox.due_at, excluded.due_at)`);
  tx.afterCommit(() => tx.runtime.outbox.wake(job.lane));
}

/** Queues the job once for each payload, as part of the transaction. */
export function enqueue<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payloads: Payload[],
  schedule: Schedule = {},
): Promise<void> {
  const entries = payloads.map((payload) => ({ payload, ...schedule }));
  return enqueueEach(tx, job, entries);
}

/** Runs the job straight after the commit, before the request is answered. The outbox repeats it, in case that is cut short. */
export async function runAfterCommit<Payload>(
  tx: Transaction,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await enqueue(tx, job, [payload], { dueAt: addMinutes(tx.now, 1) });
  tx.afterCommit((runtime) => job.run(runtime, payload));
}
