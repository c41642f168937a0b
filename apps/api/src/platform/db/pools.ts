import pg from "pg";
import type { Logger } from "pino";

export interface Pools {
  pool: pg.Pool;
  urgentPool: pg.Pool;
  close: () => Promise<void>;
}

/** How our connections are told from others in PostgreSQL's list of sessions. */
export const APPLICATION_NAME = "neighbourhood-watch";
const SHARED_CONNECTIONS = 10;
const URGENT_CONNECTIONS = 3;
/** Past this wait for a connection, a request fails instead of hanging. */
const CONNECTION_WAIT_MS = 30_000;

/** Every query here is short and reads indexes that are in memory. Compiling one, or starting workers, takes far longer. */
const PLANNER_SETTINGS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1";

/** A pool that outlives any loss of its connections. */
export function createPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    idleTimeoutMillis: 0,
    ...config,
  });
  // pg attaches the whole client, password included, to the error.
  const report = (error: Error): void => log.warn({ reason: error.message }, "database connection lost");
  pool.on("error", report);
  pool.on("connect", (client) => {
    client.on("error", (error) => {
      // The Socket.IO adapter never returns its listener.
      if (!lent.has(client)) return;
      report(error);
      client.release(error);
    });
  });

  const lent = new WeakSet<pg.PoolClient>();
  pool.on("acquire", (client) => {
    lent.add(client);
    // pg assigns `release` just after this event, and throws if it is called twice.
    Object.defineProperty(client, "release", {
      configurable: true,
      set(release: (error?: Error | boolean) => void) {
        let released = false;
        const releaseOnce = (error?: Error | boolean): void => {
          if (released) return;
          released = true;
          lent.delete(client);
          release(isSqlError(error) ? undefined : error);
        };
        Object.defineProperty(client, "release", { configurable: true, writable: true, value: releaseOnce });
      },
    });
  });
  return pool;
}

/** pg would discard a healthy connection after any SQL error. */
function isSqlError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.severity === "ERROR";
}

export function createPostgresPool(url: string, config: pg.PoolConfig, log: Logger): pg.Pool {
  return createPool(
    {
      connectionString: url,
      application_name: APPLICATION_NAME,
      options: PLANNER_SETTINGS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // A server that freezes or loses power must not keep its locks from the others.
      idle_in_transaction_session_timeout: 60_000,
      ...config,
    },
    log,
  );
}

export function openPostgresPools(url: string, log: Logger): Pools {
  const pool = createPostgresPool(url, { max: SHARED_CONNECTIONS }, log);
  const urgentPool = createPostgresPool(url, { max: URGENT_CONNECTIONS }, log);
  return {
    pool,
    urgentPool,
    close: async () => {
      await Promise.all([pool.end(), urgentPool.end()]);
    },
  };
}

interface WireMessage {
  /** The command that completed. */
  text?: string;
  /** The error's SQLSTATE. */
  code?: string;
}

/** For what `pg` has no event of its own: messages of one kind, as they come off the wire. */
export function onWireMessage(
  pool: pg.Pool,
  kind: "commandComplete" | "errorMessage",
  listener: (message: WireMessage, client: pg.PoolClient) => void,
): void {
  pool.on("connect", (client) => {
    (client as unknown as pg.Client).connection.on(kind, (message: WireMessage) => listener(message, client));
  });
}
