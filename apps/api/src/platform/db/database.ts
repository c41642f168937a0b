import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Logger } from "pino";
import { openEmbeddedPools } from "./embedded";
import { migrateToCurrentFormat, withMigrationLock } from "./migrate";
import { onWireMessage, openPostgresPools } from "./pools";
import { type Started, together } from "./together";

/** The database itself, or one transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export type DatabaseLocation =
  | { kind: "memory" }
  | { kind: "embedded"; dataDir: string }
  | { kind: "postgres"; url: string };

export type PooledDb = Db & { $client: pg.Pool };

export interface Database {
  db: PooledDb;
  /** The same data, reached without waiting behind other requests. For alerts. */
  urgentDb: PooledDb;
  /** For libraries that bring their own SQL. */
  pool: pg.Pool;
  /** Whether a write has just failed for lack of space. */
  diskWasFull(): boolean;
  close(): Promise<void>;
}

const DISK_FULL = "53100";
const DISK_FULL_MEMORY_MS = 10_000;

export function queriesOn<Client extends pg.Pool | pg.PoolClient>(
  connections: Client,
): Db & { $client: Client } {
  return drizzle(connections, { casing: "snake_case" }) as Db & { $client: Client };
}

/** Opens the database and brings it to the current format. */
export async function openDatabase(location: DatabaseLocation, log: Logger): Promise<Database> {
  const { pool, urgentPool, close } =
    location.kind === "postgres"
      ? openPostgresPools(location.url, log)
      : await openEmbeddedPools(location.kind === "embedded" ? location.dataDir : null, log);
  let fullAt = -Infinity;
  for (const each of [pool, urgentPool]) {
    onWireMessage(each, "errorMessage", ({ code }) => {
      if (code === DISK_FULL) fullAt = performance.now();
    });
  }
  try {
    await withMigrationLock(pool, migrateToCurrentFormat);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    db: queriesOn(pool),
    urgentDb: queriesOn(urgentPool),
    pool,
    diskWasFull: () => performance.now() - fullAt < DISK_FULL_MEMORY_MS,
    close,
  };
}

/** Takes `prepared` writes that have been started. COMMIT follows without waiting for them, and fails if they do. */
export type WithCommit = (...writes: Started[]) => void;

const connectionDbs = new WeakMap<pg.PoolClient, Db>();

/** Unlike Drizzle's own, it gives the task the same `Db` for the same connection, which keeps its prepared queries. */
export async function runOnConnection<Result>(
  pooled: PooledDb,
  task: (db: Db, withCommit: WithCommit) => Promise<Result>,
): Promise<Result> {
  const connection = await pooled.$client.connect();
  const db = connectionDbs.get(connection) ?? queriesOn(connection);
  connectionDbs.set(connection, db);
  const lastWrites: Started[] = [];
  const withCommit: WithCommit = (...writes) => {
    // A failure is thrown below, and must not count as unhandled until then.
    void Promise.allSettled(writes);
    lastWrites.push(...writes);
  };
  try {
    // The task's first statements follow BEGIN without waiting for its answer.
    const [, result] = await together(connection.query("begin"), task(db, withCommit));
    await together(...lastWrites, connection.query("commit"));
    return result;
  } catch (error) {
    await connection.query("rollback");
    throw error;
  } finally {
    connection.release();
  }
}
