import pg from "pg";
import type { Logger } from "pino";
import { DeadlineClient, deadlines, dropIdleConnectionsAfterMiss } from "./deadlines";

export interface Pools {
  pool: pg.Pool;
  urgentPool: pg.Pool;
  /** For when a connection outside these pools has gone silent. */
  dropIdleConnections?: () => void;
  close: () => Promise<void>;
}

/** Marks our connections in PostgreSQL's list of sessions. */
export const APPLICATION_NAME = "neighbourhood-watch";
const SHARED_CONNECTIONS = 10;
const URGENT_CONNECTIONS = 3;
/** Past this wait for a connection, a request fails instead of hanging. */
const CONNECTION_WAIT_MS = 30_000;

/** Every query here is short and reads indexes that are in memory. Compiling one, or starting workers, takes far longer. */
const PLANNER_SETTINGS = "-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1";

/** A pool that outlives any loss of its connections. */
export function createPool(config: pg.PoolConfig, deadlineMs: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    idleTimeoutMillis: 0,
    Client: class extends DeadlineClient {
      constructor(options?: pg.ClientConfig) {
        super(options, deadlineMs);
      }
    },
    ...config,
  });
  // pg attaches the whole client, password included, to the error.
  const report = (error: Error): void => log.warn({ reason: error.message }, "database connection lost");
  pool.on("error", report);
  pool.on("connect", (client) => {
    client.on("error", (error) => {
      // Neither the Socket.IO adapter nor Drizzle, when BEGIN fails, releases a lost connection.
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

export function createPostgresPool(
  url: string,
  config: pg.PoolConfig,
  deadlineMs: number,
  log: Logger,
): pg.Pool {
  return createPool(
    {
      connectionString: url,
      application_name: APPLICATION_NAME,
      options: PLANNER_SETTINGS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // PostgreSQL may never learn that we ended a connection. These two stop its work and free its locks.
      statement_timeout: deadlineMs + 1000,
      idle_in_transaction_session_timeout: 2 * deadlines.urgentMs,
      ...config,
    },
    deadlineMs,
    log,
  );
}

export function openPostgresPools(url: string, log: Logger): Pools {
  const pool = createPostgresPool(url, { max: SHARED_CONNECTIONS }, deadlines.ordinaryMs, log);
  const urgentPool = createPostgresPool(url, { max: URGENT_CONNECTIONS }, deadlines.urgentMs, log);
  return {
    pool,
    urgentPool,
    dropIdleConnections: dropIdleConnectionsAfterMiss([pool, urgentPool]),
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

/** Listens for protocol messages that `pg` has no public event for. */
export function onWireMessage(
  pool: pg.Pool,
  kind: "commandComplete" | "errorMessage",
  listener: (message: WireMessage, client: pg.PoolClient) => void,
): void {
  pool.on("connect", (client) => {
    (client as unknown as pg.Client).connection.on(kind, (message: WireMessage) => listener(message, client));
  });
}
