import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { searchKey } from "@watch/shared/rules/search";
import { z } from "zod";
import { mapPage, readCursor, toPage } from "../db/paging";

// Done here and not in SQL, where the result would depend on each database's collation and extensions.

const collator = new Intl.Collator("en", { numeric: true });

/** Every word of the search must be in the text, whatever the case and accents. */
export function searchFor(search: string): (text: string) => boolean {
  const words = searchKey(search).split(" ").filter(Boolean);
  return (text) => {
    const folded = words.length > 0 ? searchKey(text) : "";
    return words.every((word) => folded.includes(word));
  };
}

const sortKey = z.array(z.string());
export type SortKey = z.output<typeof sortKey>;

function compareKeys(a: SortKey, b: SortKey): number {
  for (const [index, part] of a.entries()) {
    const order = collator.compare(part, b[index] ?? "");
    if (order !== 0) return order;
  }
  return 0;
}

/** Sorts as people do, with 2 before 10 and Å among the As. End each key with an id, so that none ties. */
export function sortNaturally<Row>(rows: Row[], keyOf: (row: Row) => SortKey): { row: Row; key: SortKey }[] {
  return rows.map((row) => ({ row, key: keyOf(row) })).toSorted((a, b) => compareKeys(a.key, b.key));
}

export function naturalPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => SortKey,
  { cursor, limit }: PageQuery,
): Page<Row> {
  const after = readCursor(sortKey, cursor);
  const rest = after ? rows.filter((row) => compareKeys(keyOf(row), after) > 0) : rows;
  return mapPage(
    toPage(sortNaturally(rest, keyOf), limit, ({ key }) => key),
    ({ row }) => row,
  );
}
