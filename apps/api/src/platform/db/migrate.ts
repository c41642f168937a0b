import { readMigrationFiles } from "drizzle-orm/migrator";
import type pg from "pg";
import { bundledFiles } from "#platform/bundled-files";
import { OperatorError } from "#platform/operator-error";
import { withLongDeadline } from "./deadlines";

const MIGRATION_LOCK = 112_112;
const config = { migrationsFolder: bundledFiles.migrations };

/** A format is named by the time of its last migration. An empty database has format 0. */
export async function storedFormat(client: pg.ClientBase): Promise<number> {
  const journal = await client.query(
    "select 1 where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  if (journal.rowCount === 0) return 0;
  const { rows } = await client.query<{ format: string | null }>(
    "select max(created_at) as format from drizzle.__drizzle_migrations",
  );
  return Number(rows[0]?.format);
}

export function refuseNewerFormat(format: number, subject: "database" | "backup"): void {
  if (format <= Math.max(0, ...readMigrationFiles(config).map(({ folderMillis }) => folderMillis))) return;
  throw new OperatorError(
    `This ${subject} was written by a newer version of Neighbourhood Watch. Nothing has been changed. Install that version or a later one.`,
  );
}

/** Servers that start together take turns. The lock lasts until the connection closes. */
export function withMigrationLock<Result>(
  pool: pg.Pool,
  task: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return withLongDeadline(pool, async (client) => {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    return task(client);
  });
}

/** On an older version or another encoding the server would start, and fail later on some query or name. */
async function refuseUnfitPostgres(client: pg.ClientBase): Promise<void> {
  const fit = await client.query(
    "select 1 where current_setting('server_version_num')::int >= 150000 and current_setting('server_encoding') = 'UTF8'",
  );
  if (fit.rowCount) return;
  throw new OperatorError(
    "DATABASE_URL must name a UTF8 database on PostgreSQL 15 or later. Make one with: createdb --encoding UTF8 --template template0",
  );
}

export async function migrateToCurrentFormat(client: pg.ClientBase): Promise<void> {
  await refuseUnfitPostgres(client);
  refuseNewerFormat(await storedFormat(client), "database");
  await client.query("begin");
  await migrateUpTo(client, Infinity);
  await client.query("commit");
}

/**
 * Runs in the caller's transaction and keeps Drizzle's journal. Drizzle's own migrator cannot stop
 * part of the way, as restoring an older backup must.
 */
export async function migrateUpTo(client: pg.ClientBase, format: number): Promise<void> {
  const stored = await storedFormat(client);
  if (stored === 0) {
    await client.query(`
      create schema if not exists drizzle;
      create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
  }
  for (const { sql, hash, folderMillis } of readMigrationFiles(config)) {
    if (folderMillis <= stored || folderMillis > format) continue;
    await client.query(sql.join("\n"));
    await client.query("insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)", [
      hash,
      folderMillis,
    ]);
  }
}

export async function dropEverything(client: pg.ClientBase): Promise<void> {
  await client.query("drop schema if exists public, drizzle cascade; create schema public");
}
