import { addMilliseconds } from "date-fns";
import { and, eq, inArray, isNotNull, isNull, lte, notInArray, or, type SQL, sql } from "drizzle-orm";
import { inBatches } from "#platform/db/batches";
import { GiveUp, LaneDown } from "#platform/job-errors";
import { inLanguage } from "#platform/language";
import { perRuntime, type Runtime } from "#platform/runtime";
import type { Job, JobOutcome, Lane } from "./jobs";
import { ranks } from "./priorities";
import { outbox } from "./tables";

export type Claim = typeof outbox.$inferSelect;

export const LEASE_MS = 6000;

function leaseEnd({ clock }: Runtime): Date {
  return addMilliseconds(clock.now(), LEASE_MS);
}

function isDue(now: Date): SQL | undefined {
  return and(lte(outbox.dueAt, now), or(isNull(outbox.leasedUntil), lte(outbox.leasedUntil, now)));
}

export async function lanesWithWork({ db, clock }: Runtime, lanes: Lane[]): Promise<Lane[]> {
  const { rows } = await db.execute<{ name: Lane }>(sql`
    select name from unnest(${sql.param(lanes)}::text[]) name
    where exists (select from ${outbox} where ${outbox.lane} = name and ${isDue(clock.now())})`);
  return rows.map(({ name }) => name);
}

export function claimDue(
  runtime: Runtime,
  lane: Lane,
  { most, amongRanks }: { most: number; amongRanks: number[] },
  runningIds: number[],
): Promise<Claim[]> {
  const due = runtime.db
    .select({ id: outbox.id })
    .from(outbox)
    .where(
      and(
        eq(outbox.lane, lane),
        inArray(outbox.rank, amongRanks),
        isDue(runtime.clock.now()),
        notInArray(outbox.id, runningIds),
      ),
    )
    .orderBy(outbox.rank, outbox.dueAt, outbox.id)
    .limit(most)
    .for("update", { skipLocked: true });
  return runtime.db
    .update(outbox)
    .set({ leasedUntil: leaseEnd(runtime), attempts: sql`${outbox.attempts} + 1` })
    .where(sql`${outbox.id} = any(array(${due}))`)
    .returning();
}

export async function renewLeases(runtime: Runtime, runningIds: number[]): Promise<void> {
  if (runningIds.length === 0) return;
  await runtime.db
    .update(outbox)
    .set({ leasedUntil: leaseEnd(runtime) })
    .where(and(inArray(outbox.id, runningIds), isNotNull(outbox.leasedUntil)));
}

const STEPS_ASIDE_EVERY = 8;
const STEPS_ASIDE_MS = 15_000;

function retryDelayMs({ rank, attempts }: Claim, error: unknown): number {
  // It keeps its place, so nothing of lower rank goes first. Now and then it lets the others try, in case
  // the refusal was of this message alone.
  if (error instanceof LaneDown) return attempts % STEPS_ASIDE_EVERY === 0 ? STEPS_ASIDE_MS : 0;
  // Someone is waiting for a code or an alert, so those never back off for long.
  return Math.min(1000 * 2 ** (attempts - 1), rank <= ranks.newAddress ? 10_000 : 10 * 60_000);
}

/** Gives false for a job whose key was queued again while it ran. */
const deleteFinished = perRuntime(({ db }) =>
  inBatches(async (claims: readonly Claim[]) => {
    const deleted = await db
      .delete(outbox)
      .where(or(...claims.map(isUnchanged)))
      .returning({ id: outbox.id });
    return claims.map((claim) => deleted.some(({ id }) => id === claim.id));
  }),
);

function isUnchanged({ id, version }: Claim): SQL | undefined {
  return and(eq(outbox.id, id), eq(outbox.version, version));
}

async function finish(runtime: Runtime, claim: Claim, { again }: JobOutcome): Promise<void> {
  const { db } = runtime;
  if (again)
    await db
      .update(outbox)
      .set({ dueAt: again.dueAt, rank: Math.max(claim.rank, ranks[again.priority]) })
      .where(isUnchanged(claim));
  else if (await deleteFinished(runtime)(claim)) return;
  await db.update(outbox).set({ leasedUntil: null, attempts: 0 }).where(eq(outbox.id, claim.id));
}

/** Runs a claimed job, then removes it or sets its next try. `observe` hears first how it went. */
export async function runClaimed(
  runtime: Runtime,
  job: Job,
  claim: Claim,
  observe: (result: JobOutcome | LaneDown) => Promise<void>,
): Promise<void> {
  const { db, clock, log } = runtime;
  let outcome: JobOutcome = {};
  try {
    const language = (await job.language?.(runtime, claim.payload)) ?? null;
    outcome = (await inLanguage(language, () => job.run(runtime, claim.payload))) ?? {};
  } catch (error) {
    if (error instanceof LaneDown) await observe(error);
    const givingUp = error instanceof GiveUp || clock.now() >= claim.giveUpAt;
    log.warn({ err: error, job: job.name, attempts: claim.attempts, givingUp }, "job failed");
    if (!givingUp) {
      await db
        .update(outbox)
        .set({ leasedUntil: null, dueAt: addMilliseconds(clock.now(), retryDelayMs(claim, error)) })
        .where(eq(outbox.id, claim.id));
      return;
    }
    await job.onGiveUp?.(runtime, claim.payload);
  }
  await observe(outcome);
  await finish(runtime, claim, outcome);
}
