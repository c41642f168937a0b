import { type AnyColumn, SQL, sql, type SQLWrapper } from "drizzle-orm";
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

type Ids = readonly string[] | SQL;

export function uuidArray(ids: Ids): SQL {
  return sql`${ids instanceof SQL ? ids : `{${ids.join()}}`}::uuid[]`;
}

/** The ids in a slot, hidden from the planner, which would otherwise plan anew for each short list. */
export function hiddenIds(ids: SQL): SQL {
  return uuidArray(sql`(select ${uuidArray(ids)})`);
}

/** Like `inArray`, with one parameter however many ids there are. */
export function amongIds(column: SQLWrapper, ids: Ids): SQL {
  return sql`${column} = any(${ids instanceof SQL ? hiddenIds(ids) : uuidArray(ids)})`;
}

/** Aggregates ids into one value, which is several times quicker to read than 2,000 rows. */
export function idList<Id extends string>(column: AnyColumn<{ data: Id }>): SQL<Id[]> {
  return sql`coalesce(string_agg(${column}::text, ','), '')`.mapWith((ids: string) =>
    ids ? [...new Set(ids.split(",") as Id[])] : [],
  );
}
