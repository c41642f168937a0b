import { getTableColumns, sql, type SQL, type Table } from "drizzle-orm";
import type { Db } from "./database";
import { decodeRowsDirectly } from "./row-decoding";

/**
 * For the queries that people wait for. Drizzle builds the text once, and each connection parses and
 * plans it once, which together cost more than running it. Its inputs are `param`s.
 */
export function prepared<Statement extends object>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? decodeRowsDirectly(build(db).prepare(name));
    statements.set(db, statement);
    return statement;
  };
}

/** An input of a prepared query, passed to the driver as it is. */
export function param<Value = never>(name: string): SQL<Value> {
  return sql<Value>`${sql.placeholder(name)}`;
}

/** What to select from when the columns need no table. */
export const oneRow: SQL = sql`(select) as one_row`;

/** A slot for each column, so that a whole row can be the input. */
export function paramsOf<T extends Table>(table: T): Record<keyof T["$inferSelect"], SQL> {
  const slots = Object.keys(getTableColumns(table)).map((name) => [name, param(name)]);
  return Object.fromEntries(slots) as Record<keyof T["$inferSelect"], SQL>;
}
