import { fileURLToPath } from "node:url";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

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
  if (location.kind !== "postgres") throw new Error("Set DATABASE_URL.");
  const pool = new pg.Pool({ connectionString: location.url });
  pool.on("error", (error) => log.warn({ err: error }, "database connection lost"));
  const db = drizzle(pool, { casing: "snake_case" });
  await migrate(db, { migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)) });
  return { db, urgentDb: db, pool, close: () => pool.end() };
}
