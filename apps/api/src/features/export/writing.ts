import type { UserId } from "@watch/shared/contracts/ids";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { getTableConfig, type PgColumn } from "drizzle-orm/pg-core";
import type { Db } from "#platform/db/database";
import { firstRows } from "#platform/db/paging";
import type { Runtime } from "#platform/runtime";
import { type Part, parts } from "./parts";

/** The embedded database has one connection, and an alert waits for the step under way. */
const ROWS_PER_STEP = 100;

function primaryKeyOf({ table }: PgColumn): SQL {
  const names = getTableConfig(table).primaryKeys.flatMap((key) => key.columns.map(({ name }) => name));
  const columns = Object.values(getTableColumns(table)).filter(
    ({ primary, name }) => primary || names.includes(name),
  );
  return sql.join(columns, sql`, `);
}

async function* writeRows(db: Db, userId: UserId, { owner, columns, where }: Part): AsyncGenerator<string> {
  const key = primaryKeyOf(owner);
  let after: unknown[] | undefined;
  do {
    const rows = await db
      .select({ shown: columns, key: sql<unknown[]>`json_build_array(${key})` })
      .from(owner.table)
      .where(and(eq(owner, userId), where, after && sql`(${key}) > ${after}`))
      .orderBy(key)
      .limit(firstRows(ROWS_PER_STEP));
    if (rows.length === 0) return;
    yield (after ? "," : "") + rows.map(({ shown }) => `\n    ${JSON.stringify(shown)}`).join(",");
    after = rows[ROWS_PER_STEP - 1]?.key;
  } while (after);
}

/** One JSON object, written piece by piece, so that years of messages are never in memory at once. */
export async function* writeExport({ db, clock }: Runtime, userId: UserId): AsyncGenerator<string> {
  yield `{\n  "exportedAt": ${JSON.stringify(clock.now())}`;
  for (const [name, part] of Object.entries(parts)) {
    yield `,\n  ${JSON.stringify(name)}: [`;
    yield* writeRows(db, userId, part);
    yield "]";
  }
  yield "\n}\n";
}
