import { setTimeout as sleep } from "node:timers/promises";
import { MAIL_CONNECTIONS } from "#platform/mail/mailer";
import type { Runtime } from "#platform/runtime";
import { runClaimed, type Claim, claimDue, LEASE_MS, renewLeases } from "./claims";
import type { Job, Lane } from "./jobs";

export interface OutboxWorker {
  wake(lane: Lane): void;
  /** Resolves once nothing is running and nothing is due. */
  drain(): Promise<void>;
  /** A job that outlasts the grace is left to its lease, and runs again after the next start. */
  stop(graceMs: number): Promise<void>;
}

type LaneWorker = Omit<OutboxWorker, "wake"> & { wake(): void };

const POLL_MS = 500;

/** Of a lane's `width` workers, the last `reserved` take only sign-in codes and alerts. */
interface LaneSize {
  width: number;
  reserved: number;
}

/** Invitations that a slow mail server holds must not take every connection. */
const laneSizes: Record<Lane, LaneSize> = { mail: { width: MAIL_CONNECTIONS, reserved: 2 } };
/** Any other lane runs one job at a time, so that notifications keep their order. */
const oneAtATime: LaneSize = { width: 1, reserved: 0 };

function startLane(runtime: Runtime, jobs: Job[], lane: Lane): LaneWorker {
  const { width, reserved } = laneSizes[lane] ?? oneAtATime;
  const running = new Map<number, Promise<void>>();
  let claiming: Promise<void> | undefined;
  let woken = false;
  let stopped = false;

  const report = (error: unknown): void => runtime.log.error({ err: error, lane }, "outbox failed");

  function begin(claim: Claim): void {
    const job = jobs.find(({ name }) => name === claim.job);
    // A newer server that shares the database queued it, and will claim it when the lease ends.
    if (!job) return;
    const finished = runClaimed(runtime, job, claim)
      .catch(report)
      .finally(() => {
        running.delete(claim.id);
        wake();
      });
    running.set(claim.id, finished);
  }

  function wake(): void {
    woken = true;
    if (stopped || claiming || running.size >= width) return;
    woken = false;
    const urgentOnly = running.size >= width - reserved;
    const most = width - running.size - (urgentOnly ? 0 : reserved);
    claiming = claimDue(runtime, lane, { most, urgentOnly }, [...running.keys()])
      .then((claims) => {
        claims.forEach(begin);
        // More may be due, for the reserved workers.
        if (claims.length === most) woken = true;
      }, report)
      .finally(() => {
        claiming = undefined;
        if (woken) wake();
      });
  }

  async function idle(): Promise<void> {
    const pending = [...running.values(), ...(claiming ? [claiming] : [])];
    if (pending.length === 0) return;
    await Promise.all(pending);
    return idle();
  }

  const poll = setInterval(wake, POLL_MS);
  const heartbeat = setInterval(
    () => void renewLeases(runtime, [...running.keys()]).catch(report),
    LEASE_MS / 3,
  );
  wake();

  return {
    wake,
    drain: () => {
      wake();
      return idle();
    },
    stop: async (graceMs) => {
      stopped = true;
      clearInterval(poll);
      clearInterval(heartbeat);
      await Promise.race([idle(), sleep(graceMs, undefined, { ref: false })]);
    },
  };
}

export function startOutbox(runtime: Runtime, jobs: Job[]): OutboxWorker {
  // `local` comes first for `drain`, since its jobs queue those of the other lanes.
  const names = new Set(["local", ...jobs.map(({ lane }) => lane)]);
  const lanes = new Map([...names].map((lane) => [lane, startLane(runtime, jobs, lane)]));
  return {
    wake: (lane) => lanes.get(lane)?.wake(),
    drain: async () => {
      for (const lane of lanes.values()) await lane.drain();
    },
    stop: async (graceMs) => {
      await Promise.all([...lanes.values()].map((lane) => lane.stop(graceMs)));
    },
  };
}
