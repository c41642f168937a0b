import { setTimeout as sleep } from "node:timers/promises";
import { partition } from "es-toolkit";
import { LaneDown } from "#platform/job-errors";
import type { OutboxControl, Runtime } from "#platform/runtime";
import { countSent, rulesOf } from "./allowances";
import { createBackOff } from "./back-off";
import { type Claim, claimDue, lanesWithWork, LEASE_MS, renewLeases, runClaimed } from "./claims";
import type { Job, JobOutcome, Lane } from "./jobs";
import { allRanks, isRationed, isUrgent, ranks } from "./priorities";

export interface OutboxWorker extends OutboxControl {
  /** Resolves once nothing is running and nothing may start. */
  drain(): Promise<void>;
  /** A job that outlasts the grace is left to its lease, and runs again after the next start. */
  stop(graceMs: number): Promise<void>;
}

interface LaneWorker extends Pick<OutboxWorker, "drain" | "stop"> {
  wake(): void;
  isFailing(): boolean;
}

const POLL_MS = 500;
/** Longer than any time-out that a job meets. */
const STUCK_AFTER_MS = 90_000;

const [rationedRanks, freeRanks] = partition(allRanks, isRationed);

function startLane(runtime: Runtime, jobs: Job[], lane: Lane): LaneWorker {
  const rules = rulesOf(lane);
  const backOff = createBackOff(runtime.clock);
  const running = new Map<number, { rank: number; startedAt: number; finished: Promise<void> }>();
  let claiming: Promise<void> | undefined;
  let cannotClaim = false;
  let woken = false;
  let stopped = false;

  const report = (error: unknown): void => runtime.log.error({ err: error, lane }, "outbox failed");
  const runningRanks = (): number[] => [...running.values()].map(({ rank }) => rank);

  async function observe({ rank }: Claim, sentAt: Date, result: JobOutcome | LaneDown): Promise<void> {
    if (result instanceof LaneDown) return backOff.refused();
    if (!result.sent) return;
    backOff.sent();
    if (rules.counts?.(runtime, rank)) await countSent(runtime, { lane, rank, count: result.sent, sentAt });
    if (!rules.gapMs) return;
    const nextAt = sentAt.getTime() + result.sent * rules.gapMs(runtime);
    setTimeout(wake, Math.max(0, nextAt - runtime.clock.now().getTime()) + 1).unref();
  }

  function begin(claim: Claim): void {
    const job = jobs.find(({ name }) => name === claim.job);
    // A newer server that shares the database queued it, and will claim it when the lease ends.
    if (!job) return;
    const now = runtime.clock.now();
    const finished = runClaimed(runtime, job, claim, (result) => observe(claim, now, result))
      .catch(report)
      .finally(() => {
        running.delete(claim.id);
        wake();
      });
    running.set(claim.id, { rank: claim.rank, startedAt: performance.now(), finished });
  }

  /** Starts up to `most` jobs of these ranks. Returns whether it found any. */
  async function start(wanted: number[], most: number): Promise<boolean> {
    if (most <= 0) return false;
    const amongRanks = (await rules.allowedRanks?.(runtime, wanted, runningRanks())) ?? wanted;
    if (amongRanks.length === 0) return false;
    const claims = await claimDue(runtime, lane, { most, amongRanks }, [...running.keys()]);
    claims.forEach(begin);
    return claims.length > 0;
  }

  function hasRoomFor(rank: number): boolean {
    if (isUrgent(rank)) return running.size < rules.width;
    // Someone is waiting for a code, so it has one worker that invitations cannot take.
    const width = rules.ordinaryWidth + (rank === ranks.newAddress ? 1 : 0);
    return running.size < width && !runningRanks().some(isUrgent);
  }

  async function fill(): Promise<void> {
    if (backOff.isPaused()) return;
    if (rules.width === 1 || backOff.isCautious()) {
      if (running.size === 0 && !(await start(allRanks, 1))) backOff.emptied();
      return;
    }
    await start(freeRanks, rules.width - running.size);
    const wanted = rationedRanks.filter(hasRoomFor);
    if (wanted.length === 0 || backOff.isCautious()) return;
    // One at a time, so that the allowance is asked for each.
    if (await start(wanted, 1)) woken = true;
  }

  function wake(): void {
    woken = true;
    // Only once half the workers are free: jobs that start together share their queries.
    if (stopped || claiming || running.size > rules.width / 2) return;
    woken = false;
    claiming = fill()
      .then(
        () => void (cannotClaim = false),
        (error: unknown) => {
          cannotClaim = true;
          report(error);
        },
      )
      .finally(() => {
        claiming = undefined;
        if (woken) wake();
      });
  }

  async function idle(): Promise<void> {
    const pending = [
      ...[...running.values()].map(({ finished }) => finished),
      ...(claiming ? [claiming] : []),
    ];
    if (pending.length === 0) return;
    await Promise.all(pending);
    return idle();
  }

  const heartbeat = setInterval(
    () => void renewLeases(runtime, [...running.keys()]).catch(report),
    LEASE_MS / 3,
  );
  wake();

  return {
    wake,
    isFailing: () =>
      backOff.isDown() ||
      cannotClaim ||
      [...running.values()].some(({ startedAt }) => performance.now() - startedAt > STUCK_AFTER_MS),
    drain: () => {
      wake();
      return idle();
    },
    stop: async (graceMs) => {
      stopped = true;
      clearInterval(heartbeat);
      await Promise.race([idle(), sleep(graceMs, undefined, { ref: false })]);
    },
  };
}

export function startOutbox(runtime: Runtime, jobs: Job[]): OutboxWorker {
  // These two come first for `drain`, since their jobs queue those of the other lanes.
  const names = new Set(["local", "news", ...jobs.map(({ lane }) => lane)]);
  const lanes = new Map([...names].map((lane) => [lane, startLane(runtime, jobs, lane)]));

  /** One query for all lanes, so that an idle server does next to nothing. If it fails, each lane finds out why. */
  async function poll(): Promise<void> {
    const busy = await lanesWithWork(runtime, [...names]).catch(() => [...names]);
    for (const [name, lane] of lanes) if (busy.includes(name) || lane.isFailing()) lane.wake();
  }
  let polling: Promise<void> | undefined;
  const timer = setInterval(() => {
    polling ??= poll().finally(() => (polling = undefined));
  }, POLL_MS);

  return {
    wake: (lane) => lanes.get(lane)?.wake(),
    isFailing: (lane) => lanes.get(lane)?.isFailing() ?? false,
    drain: async () => {
      for (const lane of lanes.values()) await lane.drain();
    },
    stop: async (graceMs) => {
      clearInterval(timer);
      await Promise.all([...lanes.values()].map((lane) => lane.stop(graceMs)));
    },
  };
}
