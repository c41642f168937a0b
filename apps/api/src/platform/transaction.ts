import type { UserId } from "@watch/shared/contracts/ids";
import type { LiveEventName, LiveEvents } from "@watch/shared/contracts/live-events";
import type { ApiPath } from "@watch/shared/contracts/paths";
import { isRetryableConflict } from "./db/conflicts";
import type { Db } from "./db/database";
import { missedDeadline } from "./db/deadlines";
import type { Runtime } from "./runtime";

/** Effects start in order, and `inTransaction` waits for them all. */
export type Effect = (runtime: Runtime) => unknown;

/** One transaction. Query only through its `db`: the embedded database has no second connection. */
export interface Transaction {
  db: Db;
  now: Date;
  runtime: Omit<Runtime, "db" | "urgentDb">;
  afterCommit(effect: Effect): void;
}

const MOST_TRIES = 3;

/**
 * The task runs again if it loses a race or its connection goes silent, so whatever it does outside the
 * database belongs in `afterCommit`.
 */
export async function inTransaction<Result>(
  runtime: Runtime,
  task: (tx: Transaction) => Promise<Result>,
  { urgent = false }: { urgent?: boolean } = {},
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const effects: Effect[] = [];
    let taskError: unknown;
    let isCommitting = false;
    try {
      const result = await (urgent ? runtime.urgentDb : runtime.db).transaction(async (db) => {
        try {
          const now = runtime.clock.now();
          const value = await task({ db, now, runtime, afterCommit: (effect) => effects.push(effect) });
          isCommitting = true;
          return value;
        } catch (error) {
          taskError = error;
          throw error;
        }
      });
      await Promise.all(effects.map((effect) => runEffect(runtime, effect)));
      return result;
    } catch (thrown) {
      // On a lost connection, Drizzle throws the failure of its ROLLBACK in place of the cause.
      const error = taskError ?? thrown;
      // A COMMIT that got no response may have worked.
      const mayRetry = isRetryableConflict(error) || (missedDeadline(error) && !isCommitting);
      if (tries === MOST_TRIES || !mayRetry) throw error;
      runtime.log.warn({ err: error }, "starting a transaction again");
    }
  }
}

/** The transaction has committed, so a failure here must not fail the request or stop the other effects. */
async function runEffect(runtime: Runtime, effect: Effect): Promise<void> {
  try {
    await effect(runtime);
  } catch (error) {
    runtime.log.error({ err: error }, "a step after a commit failed");
  }
}

/** Sends an event to each of these people's devices, after the commit. */
export function emit<Name extends LiveEventName>(
  tx: Transaction,
  userIds: UserId[],
  name: Name,
  payload: LiveEvents[Name],
): void {
  tx.afterCommit(() => tx.runtime.broadcaster.send(userIds, name, payload));
}

/** Tells these people's apps to fetch the paths again. */
export function invalidate(tx: Transaction, userIds: UserId[], ...paths: ApiPath[]): void {
  emit(tx, userIds, "stale", { paths });
}
