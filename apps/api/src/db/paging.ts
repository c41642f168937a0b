import type { Page } from "@watch/shared/contracts/page";
import { z } from "zod";
import { invalid } from "../errors";

/** The cursor of a list that is ordered by timeline marks. */
export const markCursor = z.int().nonnegative();

/** The sort key of the previous page's last row, or undefined on the first page. */
export function readCursor<Key>(key: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "Pass the nextCursor of the previous page." });
  }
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
