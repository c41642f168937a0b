import { type Database, openDatabase } from "@watch/api/platform/db/database";
import { createLog } from "@watch/api/platform/log";

const EMPTY_EVERY_TABLE = `do $$ begin
  execute (select 'truncate ' || string_agg(quote_ident(tablename), ', ') from pg_tables where schemaname = 'public');
end $$`;

let spare: Database | undefined;

/**
 * An empty database in memory, which `close` empties and keeps for the next test server. A new one would
 * compile PostgreSQL's WebAssembly and run every migration again.
 */
export async function borrowDatabase(): Promise<Database> {
  const kept = spare;
  spare = undefined;
  const database = kept ?? (await openDatabase({ kind: "memory" }, createLog(process.stderr)));
  return {
    ...database,
    close: async () => {
      await database.pool.query(EMPTY_EVERY_TABLE);
      if (spare) await database.close();
      else spare = database;
    },
  };
}
