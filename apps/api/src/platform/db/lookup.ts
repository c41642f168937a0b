import { type SQL, sql } from "drizzle-orm";

/**
 * `exists`, for a rule that is asked of a page of rows. The offset keeps it a lookup for each row. Without it,
 * PostgreSQL also plans a way to answer for all rows at once, which doubles the planning at each level of nesting.
 */
export function findsAny(rows: SQL): SQL {
  return sql`exists (select from ${rows} offset 0)`;
}
