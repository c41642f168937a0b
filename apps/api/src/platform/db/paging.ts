import type { Page } from "@watch/shared/contracts/page";
import { type Placeholder, sql } from "drizzle-orm";
import { z } from "zod";
import { invalid } from "#platform/errors";

/** The cursor of a list that is ordered by sequence numbers. */
export const seqCursor = z.int().nonnegative();

/** Sorts before every other id. A list whose sort key ends in an id uses it in the first page's key. */
export const nilId = "00000000-0000-0000-0000-000000000000";

/** The sort key of the previous page's last row, or undefined on the first page. */
export function readCursor<Key>(key: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "Pass the nextCursor of the previous page." });
  }
}

/** For a list that starts with the newest: the page holds rows below this sequence number. */
export function seqBefore(cursor: string | undefined): number {
  return readCursor(seqCursor, cursor) ?? Number.MAX_SAFE_INTEGER;
}

/** For a list that starts with the oldest: the page holds rows above this sequence number. */
export function seqAfter(cursor: string | undefined): number {
  return readCursor(seqCursor, cursor) ?? 0;
}

/**
 * A limit for rows that an index holds in order. The planner cannot see its value, so it always walks the index.
 * Given a number, it reads and sorts all the rows whenever it expects few, as it does of one busy chat among many.
 */
export function firstRows(count: number): Placeholder {
  // Drizzle's `limit` takes any SQL, though its type does not say so.
  return sql`(select ${count}::int)` as unknown as Placeholder;
}

/** Makes a page from up to `limit + 1` rows. The extra row only shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last === undefined ? null : Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(present) };
}
