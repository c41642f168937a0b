import { setTimeout as sleep } from "node:timers/promises";
import { MAIL_CONNECTIONS } from "#platform/mail/mailer";
import type { Runtime } from "#platform/runtime";
import { carryOut, type Claim, claimDue, LEASE_MS, renewLeases } from "./claims";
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
/** Invitations that a mail server dawdles over must not take every connection. */
const RESERVED_MAIL_WORKERS = 2;

/** Of a lane's `width` workers, the last `reserved` take only sign-in codes and alerts. */
function startLane(
  runtime: Runtime,
  jobs: Job[],
  lane: Lane,
  width: number,
  reserved: number = 0,
): LaneWorker {
  const running = new Map<number, Promise<void>>();
  let claiming: Promise<void> | undefined;
  let woken = false;
  let stopped = false;

  const report = (error: unknown): void => runtime.log.error({ err: error, lane }, "outbox failed");

  function begin(claim: Claim): void {
    const job = jobs.find(({ name }) => name === claim.job);
    // A newer server that shares the database queued it, and will claim it when the lease ends.
    if (!job) return;
    const finished = carryOut(runtime, job, claim)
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
  // One at a time, so that notices keep their order.
  const local = startLane(runtime, jobs, "local", 1);
  const mail = startLane(runtime, jobs, "mail", MAIL_CONNECTIONS, RESERVED_MAIL_WORKERS);
  return {
    wake: (lane) => ({ local, mail })[lane].wake(),
    drain: async () => {
      await local.drain();
      await mail.drain();
    },
    stop: async (graceMs) => {
      await Promise.all([local.stop(graceMs), mail.stop(graceMs)]);
    },
  };
}
