import { eq, sql, type SQLWrapper } from "drizzle-orm";
import type { Db } from "#platform/db/database";
import { users } from "./tables";

/**
 * The name and photo for each row of a list, to be joined laterally. The limit makes it a look-up by key,
 * where a plain join would let the planner read every user for the sake of one page.
 */
export function personBy(db: Db, userId: SQLWrapper) {
  return db
    .select({
      displayName: users.displayName,
      photoUrl: users.photoUrl,
      withoutEmail: sql<boolean>`${users.email} is null`.as("without_email"),
    })
    .from(users)
    .where(eq(users.id, userId))
    .limit(1)
    .as("person");
}
