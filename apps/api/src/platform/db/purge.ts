import { eq, getTableName, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { toSnakeCase } from "drizzle-orm/casing";
import { amongIds } from "./columns";
import type { Db } from "./database";

/** A few milliseconds' work. The embedded database has one connection, and an alert waits for the step under way. */
const ROWS_PER_STEP = 100;

type Reference = { parent: string; child: string; key: string; cascades: boolean };

async function readReferences(db: Db): Promise<Reference[]> {
  const { rows } = await db.execute<Reference>(sql`
    select parent.relname as parent, child.relname as child, own.attname as key, confdeltype = 'c' as cascades
    from pg_constraint
    join pg_class parent on parent.oid = confrelid
    join pg_class child on child.oid = conrelid
    join pg_attribute own on own.attrelid = conrelid and array[own.attnum] = conkey
    join pg_attribute other on other.attrelid = confrelid and array[other.attnum] = confkey and other.attname = 'id'
    where confdeltype in ('c', 'n')`);
  return rows;
}

async function inSteps(db: Db, action: SQL, name: string, where: SQL): Promise<void> {
  const some = sql`select ctid from ${sql.identifier(name)} where ${where} limit ${ROWS_PER_STEP}`;
  while ((await db.execute(sql`${action} where ctid = any(array(${some}))`)).rowCount === ROWS_PER_STEP);
}

/** Replaces one id with another throughout a column, in short statements. */
export function reassign(db: Db, column: PgColumn, from: string, to: string): Promise<void> {
  const action = sql`update ${column.table} set ${sql.identifier(toSnakeCase(column.name))} = ${to}`;
  return inSteps(db, action, getTableName(column.table), eq(column, from));
}

/**
 * Deletes rows, and does what their foreign keys say, in many short statements in place of one long one.
 * It is not atomic, so first put the rows out of everyone's reach.
 */
export async function purge(db: Db, table: PgTable, which: SQL): Promise<void> {
  const references = await readReferences(db);

  async function remove(name: string, where: SQL): Promise<void> {
    const from = sql`from ${sql.identifier(name)}`;
    const children = references.filter(({ parent }) => parent === name);
    if (children.length === 0) return inSteps(db, sql`delete ${from}`, name, where);
    for (;;) {
      const { rows } = await db.execute<{ id: string }>(
        sql`select id ${from} where ${where} limit ${ROWS_PER_STEP}`,
      );
      if (rows.length === 0) return;
      const isAmongThem = (column: string): SQL =>
        amongIds(
          sql.identifier(column),
          rows.map(({ id }) => id),
        );
      for (const { child, key, cascades } of children) {
        if (cascades) await remove(child, isAmongThem(key));
        else
          await inSteps(
            db,
            sql`update ${sql.identifier(child)} set ${sql.identifier(key)} = null`,
            child,
            isAmongThem(key),
          );
      }
      await db.execute(sql`delete ${from} where ${isAmongThem("id")}`);
    }
  }

  await remove(getTableName(table), which);
}
