import type { RunningServer } from "../../server";

/** Whatever is unfinished by then is safe to cut off, as in a crash. */
const STOP_DEADLINE_MS = 10_000;

export function runUntilStopped(server: RunningServer, afterwards?: () => Promise<void>): void {
  const { log } = server.runtime;
  // One forgotten promise must not take alerts away from everyone.
  process.on("unhandledRejection", (error) => log.error({ err: error }, "unhandled rejection"));

  let stopping: Promise<void> | undefined;
  async function stop(): Promise<void> {
    setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
    await server.stop();
    await afterwards?.();
    log.info("stopped");
    process.exit(0);
  }
  // Ctrl-C arrives twice: from the terminal, and passed on by npm.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void (stopping ??= stop()));
}
