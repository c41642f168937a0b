import { addMilliseconds } from "date-fns";
import { and, eq, inArray, lte, notInArray, sql } from "drizzle-orm";
import { GiveUp } from "#platform/give-up";
import type { Runtime } from "#platform/runtime";
import { type Job, type Lane, priorities } from "./jobs";
import { outbox } from "./tables";

export type Claim = typeof outbox.$inferSelect;

export const LEASE_MS = 6000;

function leaseEnd({ clock }: Runtime): Date {
  return addMilliseconds(clock.now(), LEASE_MS);
}

const lastUrgentRank = priorities.indexOf("alert");

export function claimDue(
  runtime: Runtime,
  lane: Lane,
  { most, urgentOnly }: { most: number; urgentOnly: boolean },
  runningIds: number[],
): Promise<Claim[]> {
  const due = runtime.db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      and(
        eq(outbox.lane, lane),
        lte(outbox.dueAt, runtime.clock.now()),
        notInArray(outbox.id, runningIds),
        urgentOnly ? lte(outbox.rank, lastUrgentRank) : undefined,
      ),
    )
    .orderBy(outbox.rank, outbox.id)
    .limit(most)
    .for("update", { skipLocked: true });
  return runtime.db
    .update(outbox)
    .set({ dueAt: leaseEnd(runtime), attempts: sql`${outbox.attempts} + 1` })
    .where(sql`${outbox.id} = any(array(${due}))`)
    .returning();
}

export async function renewLeases(runtime: Runtime, runningIds: number[]): Promise<void> {
  if (runningIds.length === 0) return;
  await runtime.db
    .update(outbox)
    .set({ dueAt: leaseEnd(runtime) })
    .where(inArray(outbox.id, runningIds));
}

/** Someone is waiting for a code or an alert, so those never back off for long. */
function retryDelayMs({ rank, attempts }: Claim): number {
  const longestMs = rank <= lastUrgentRank ? 10_000 : 10 * 60_000;
  return Math.min(1000 * 2 ** (attempts - 1), longestMs);
}

/** Runs a claimed job, then removes it or sets its next try. */
export async function runClaimed(runtime: Runtime, job: Job, claim: Claim): Promise<void> {
  const { db, clock, log } = runtime;
  const isThisRow = eq(outbox.id, claim.id);
  try {
    await job.run(runtime, claim.payload);
  } catch (error) {
    const givingUp = error instanceof GiveUp || clock.now() >= claim.giveUpAt;
    log.warn({ err: error, job: job.name, attempts: claim.attempts, givingUp }, "job failed");
    if (!givingUp) {
      await db
        .update(outbox)
        .set({ dueAt: addMilliseconds(clock.now(), retryDelayMs(claim)) })
        .where(isThisRow);
      return;
    }
    await job.onGiveUp?.(runtime, claim.payload);
  }
  await db.delete(outbox).where(isThisRow);
}
