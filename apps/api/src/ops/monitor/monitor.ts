import { addDays } from "date-fns";
import { freeBytes } from "#platform/files/disk-space";
import { GiveUp } from "#platform/job-errors";
import { sendToOperator } from "#platform/operator-mail";
import type { Runtime } from "#platform/runtime";

export interface Monitor {
  /** `part` names what has failed, as in "backup". The mail goes with the next round. */
  report(part: string, details: string): void;
  runRound(): Promise<void>;
  stop(): void;
}

/** Early enough to act before the disk is full. */
export const LOW_DISK_BYTES = 500e6;
const EVERY_MS = 60_000;

/** Mails the operator about what fails, at most once a day for each part. */
export function startMonitor(runtime: Runtime): Monitor {
  const unsent = new Map<string, string>();
  const quietUntil = new Map<string, Date>();
  let failingBefore: string[] = [];
  let round: Promise<void> | undefined;

  function report(part: string, details: string): void {
    const now = runtime.clock.now();
    if (unsent.has(part) || now < (quietUntil.get(part) ?? now)) return;
    unsent.set(part, `${details}\n\nThis was noticed on ${now.toUTCString()}.`);
  }

  async function look(): Promise<void> {
    // Only what fails in two rounds running, since a channel soon tries again by itself.
    const failing = runtime.hooks.health.failingChannels(runtime);
    for (const channel of failing.filter((name) => failingBefore.includes(name))) {
      report(
        `${channel} channel`,
        `Notifications by ${channel} could not be sent. Alerts still reach open apps.`,
      );
    }
    failingBefore = failing;

    const free = await freeBytes(runtime.settings.dataDir);
    if (free < LOW_DISK_BYTES) {
      report(
        "disk",
        `Only ${Math.floor(free / 1e6)} MB is free. When the disk is full, no alert can be sent.`,
      );
    } else if (runtime.diskWasFull()) report("disk", "The database has run out of disk space.");
  }

  /** What cannot be sent waits here, so word of a failing mail server arrives when it is back. */
  async function send(): Promise<void> {
    for (const [part, details] of unsent) {
      const text = `${details}\n\nTo see how things are now, run this on the server:\n\n  sudo neighbourhood-watch doctor`;
      await sendToOperator(runtime, { subject: `the ${part} needs attention`, text }).catch(
        (error: unknown) => {
          if (!(error instanceof GiveUp)) throw error;
        },
      );
      unsent.delete(part);
      quietUntil.set(part, addDays(runtime.clock.now(), 1));
    }
  }

  function runRound(): Promise<void> {
    round ??= look()
      .catch(() => report("disk", "The data folder cannot be read."))
      .then(send)
      .catch((error: unknown) => runtime.log.warn({ err: error }, "could not mail the operator"))
      .finally(() => (round = undefined));
    return round;
  }

  const timer = setInterval(() => void runRound(), EVERY_MS);
  return { report, runRound, stop: () => clearInterval(timer) };
}
