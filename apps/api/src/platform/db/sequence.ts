import { sql } from "drizzle-orm";
import type { Db } from "./database";
import { onlyRow } from "./rows";

export const nextSeq = sql<number>`nextval('timeline')`;

/** Call it with the groups locked, so that the order of sequence numbers is the order of joins and posts. */
export async function takeSeq(db: Db): Promise<number> {
  const { rows } = await db.execute<{ seq: string }>(sql`select ${nextSeq} as seq`);
  return Number(onlyRow(rows).seq);
}
