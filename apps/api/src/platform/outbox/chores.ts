import { addDays, hoursToMilliseconds } from "date-fns";
import { gt } from "drizzle-orm";
import type { Runtime } from "#platform/runtime";
import { choreClock, outbox } from "./tables";

/** Housekeeping that finds its own work in the database. It must be safe to repeat, on any server. */
export type Chore = (runtime: Runtime) => Promise<void>;

const EVERY_MS = 60_000;
const WILD_STEP_DAYS = 90;
/** The server may simply have been off for months. */
const BELIEVED_AFTER_MS = hoursToMilliseconds(6);

export function startChores(
  runtime: Runtime,
  chores: Chore[],
): { runAll(): Promise<void>; stop(): Promise<void> } {
  let running = Promise.resolve();

  let doubtedSince: number | undefined;

  /** Chores delete what is old, and to a clock that has jumped years ahead, everything is. */
  async function isClockCredible(): Promise<boolean> {
    const { db, clock, log } = runtime;
    const ranAt = clock.now();
    const [last] = await db.select().from(choreClock);
    if (last && ranAt > addDays(last.ranAt, WILD_STEP_DAYS)) {
      doubtedSince ??= performance.now();
      log.warn("the clock has jumped far ahead, so nothing old is deleted for now");
      if (performance.now() - doubtedSince < BELIEVED_AFTER_MS) return false;
    }
    doubtedSince = undefined;
    await db
      .insert(choreClock)
      .values({ id: 1, ranAt })
      .onConflictDoUpdate({ target: choreClock.id, set: { ranAt } });
    // These were queued while it was ahead.
    await db
      .update(outbox)
      .set({ dueAt: ranAt })
      .where(gt(outbox.dueAt, addDays(ranAt, WILD_STEP_DAYS)));
    return true;
  }

  function report(chore: string): (error: unknown) => void {
    return (error) => runtime.log.error({ err: error, chore }, "chore failed");
  }

  function runAll(): Promise<void> {
    running = running.then(async () => {
      if (!(await isClockCredible().catch(report("clock")))) return;
      for (const chore of chores) await chore(runtime).catch(report(chore.name));
    });
    return running;
  }

  const timer = setInterval(() => void runAll(), EVERY_MS);
  void runAll();
  return {
    runAll,
    stop: () => {
      clearInterval(timer);
      return running;
    },
  };
}
