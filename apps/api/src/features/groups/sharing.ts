import type { UserId } from "@watch/shared/contracts/ids";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import { t } from "@watch/shared/i18n/translate";
import { shownName } from "@watch/shared/rules/names";
import { and, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { forbidden } from "#platform/errors";
import { users } from "#features/accounts/tables";
import { memberships } from "./tables";

/** What one person shares with another lasts for as long as they have a group in common. */
export function haveGroupInCommon(one: SQLWrapper | string, other: SQLWrapper | string): SQL {
  return sql`exists (
    select from ${memberships} mine join ${memberships} theirs using (group_id)
    where mine.user_id = ${one} and theirs.user_id = ${other}
  )`;
}

/** Throws the same error for a stranger as for an unknown id. Locks these accounts against deletion. */
export async function requireNeighbours(db: Db, ownerId: UserId, userIds: UserId[]): Promise<void> {
  const found = await db
    .select({ id: users.id })
    .from(users)
    .where(and(amongIds(users.id, userIds), haveGroupInCommon(ownerId, users.id)))
    .for("key share");
  if (found.length < userIds.length) {
    throw forbidden("no_shared_group", t("You can only share with people who are in one of your groups."));
  }
}

export function toNamedPerson({ userId, displayName }: NamedPerson): NamedPerson {
  return { userId, displayName: shownName(displayName) };
}
