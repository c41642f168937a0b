import type { UserId } from "@watch/shared/contracts/ids";
import { sql } from "drizzle-orm";
import { uuidArray } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { notBlocked } from "./conditions";

/** Those of these people who get what the author writes. */
export async function readersAmong(db: Db, authorId: UserId | null, userIds: UserId[]): Promise<UserId[]> {
  const { rows } = await db.execute<{ id: UserId }>(
    sql`select reader.id from unnest(${uuidArray(userIds)}) reader(id) where ${notBlocked(authorId, sql`reader.id`)}`,
  );
  return rows.map(({ id }) => id);
}
