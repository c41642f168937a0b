import { type AnyColumn, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { bigint, customType, timestamp } from "drizzle-orm/pg-core";

/** A point in time. It has no default, because times come from the server's clock and not the database's. */
export function timestampColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A value of the `timeline` sequence. */
export function seq() {
  return bigint({ mode: "number" });
}

/** Text that is compared byte by byte, whatever the database's language. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export function uuidArray(ids: readonly string[]): SQL {
  return sql`${`{${ids.join()}}`}::uuid[]`;
}

/** Like `inArray`, with one parameter however many ids there are. */
export function amongIds(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${uuidArray(ids)})`;
}

/** Aggregates ids into one value, which is several times quicker to read than 2,000 rows. */
export function idList<Id extends string>(column: AnyColumn<{ data: Id }> | SQL.Aliased<Id>): SQL<Id[]> {
  return sql`coalesce(string_agg(${column}::text, ','), '')`.mapWith((ids: string) =>
    ids ? [...new Set(ids.split(",") as Id[])] : [],
  );
}
