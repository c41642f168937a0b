import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Logger } from "pino";
import { openEmbeddedPools } from "./embedded/embedded-pools";
import { migrateToCurrentFormat, withMigrationLock } from "./migrate";
import { openPostgresPools } from "./pools";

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
  close(): Promise<void>;
}

/** Opens the database and brings it to the current format. */
export async function openDatabase(location: DatabaseLocation, log: Logger): Promise<Database> {
  const { pool, urgentPool, close } =
    location.kind === "postgres"
      ? openPostgresPools(location.url, log)
      : await openEmbeddedPools(location.kind === "embedded" ? location.dataDir : null, log);
  try {
    await withMigrationLock(pool, migrateToCurrentFormat);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    db: drizzle(pool, { casing: "snake_case" }),
    urgentDb: drizzle(urgentPool, { casing: "snake_case" }),
    pool,
    close,
  };
}
