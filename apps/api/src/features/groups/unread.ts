import { sizes } from "@watch/shared/limits";
import { type SQL, sql } from "drizzle-orm";
import { firstRows } from "#platform/db/paging";

/** Counts `rows` (a table with a `seq`, and a where clause) up to the most that a badge shows, so its cost is bounded. */
export function countUnread(rows: SQL): SQL<number> {
  return sql`(select count(*) from (
    select from ${rows} order by seq limit ${firstRows(sizes.unreadCounted)}) as unread)`.mapWith(Number);
}
