import type { Runtime } from "#platform/runtime";

/** Housekeeping that finds its own work in the database. It must be safe to repeat, on any server. */
export type Chore = (runtime: Runtime) => Promise<void>;

const EVERY_MS = 60_000;

export function startChores(
  runtime: Runtime,
  chores: Chore[],
): { runAll(): Promise<void>; stop(): Promise<void> } {
  let running = Promise.resolve();

  function runAll(): Promise<void> {
    for (const chore of chores) {
      running = running
        .then(() => chore(runtime))
        .catch((error: unknown) => runtime.log.error({ err: error, chore: chore.name }, "chore failed"));
    }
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
