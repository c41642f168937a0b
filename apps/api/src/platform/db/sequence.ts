import { sql } from "drizzle-orm";
import type { Db } from "./database";
import { theRow } from "./rows";

export const nextMark = sql<number>`nextval('timeline')`;

/** Take it with the groups locked, so that the order of marks is the order of joins and posts. */
export async function takeMark(db: Db): Promise<number> {
  const { rows } = await db.execute<{ mark: string }>(sql`select ${nextMark} as mark`);
  return Number(theRow(rows).mark);
}
