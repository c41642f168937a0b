import { eq } from "drizzle-orm";
import { missing } from "#platform/errors";
import type { Db } from "./database";
import { erasedIds } from "./tables";

export async function noteErased(db: Db, id: string): Promise<void> {
  await db.insert(erasedIds).values({ id }).onConflictDoNothing();
}

/** A phone that lost the answer to a create sends it again, perhaps days after the thing was deleted. */
export async function refuseIfErased(db: Db, id: string, thing: string): Promise<void> {
  if ((await db.$count(erasedIds, eq(erasedIds.id, id))) > 0) throw missing(thing);
}
