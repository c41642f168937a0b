import { and, type SQL } from "drizzle-orm";
import { amongIds, idList } from "../db/columns";
import type { Db } from "../db/database";
import { theRow } from "../db/rows";
import { memberships } from "./tables";

/** Everyone who is in any of these groups now, each once. */
export async function memberIdsOf(db: Db, groupIds: string[], only?: SQL): Promise<string[]> {
  const { ids } = await db
    .select({ ids: idList(memberships.userId) })
    .from(memberships)
    .where(and(amongIds(memberships.groupId, groupIds), only))
    .then(theRow);
  return ids;
}
