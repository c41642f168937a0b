import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";
import { OperatorError } from "../cli/operator-error";

const migrationsFolder = fileURLToPath(new URL("../../migrations", import.meta.url));
const MIGRATION_LOCK = 112_112;

/** A format is named by the time of its last migration. */
export function currentFormat(): number {
  return Math.max(0, ...readMigrationFiles({ migrationsFolder }).map((migration) => migration.folderMillis));
}

async function storedFormat(client: pg.ClientBase): Promise<number> {
  const journal = await client.query(
    "select 1 where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (journal.rowCount === 0) return 0;
  const { rows } = await client.query<{ format: string | null }>(
    "select max(created_at) as format from drizzle.__drizzle_migrations",
  );
  return Number(rows[0]?.format);
}

export async function migrateToCurrentFormat(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Servers that start together take turns.
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    if ((await storedFormat(client)) > currentFormat()) {
      throw new OperatorError(
        "This database was written by a newer version of Neighbourhood Watch, and has not been changed. Install that version or a later one.",
      );
    }
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection gives up the lock, whatever happened.
    client.release(true);
  }
}
