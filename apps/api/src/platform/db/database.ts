import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Logger } from "pino";
import { openEmbeddedPools } from "./embedded";
import { migrateToCurrentFormat, withMigrationLock } from "./migrate";
import { onWireMessage, openPostgresPools } from "./pools";

/** The database itself, or one transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export type DatabaseLocation =
  | { kind: "memory" }
  | { kind: "embedded"; dataDir: string }
  | { kind: "postgres"; url: string };

export interface Database {
  db: Db;
  /** The same data, reached without waiting behind other requests. For alerts. */
  urgentDb: Db;
  /** For libraries that bring their own SQL. */
  pool: pg.Pool;
  /** Whether a write has just failed for lack of space. */
  diskWasFull(): boolean;
  dropIdleConnections?: () => void;
  close(): Promise<void>;
}

const DISK_FULL = "53100";
const DISK_FULL_MEMORY_MS = 10_000;

export function queriesOn(connections: pg.Pool | pg.PoolClient): Db {
  return drizzle(connections, { casing: "snake_case" });
}

/** Opens the database and brings it to the current format. */
export async function openDatabase(location: DatabaseLocation, log: Logger): Promise<Database> {
  const { pool, urgentPool, dropIdleConnections, close } =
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
    dropIdleConnections,
    close,
  };
}
