import type { UserId } from "@watch/shared/contracts/ids";
import type { Language } from "@watch/shared/i18n/catalogues/languages";
import { inBatches } from "#platform/db/batches";
import { amongIds, idList } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { perRuntime, type Runtime } from "#platform/runtime";
import { users } from "./tables";

export function groupByLanguage(
  db: Db,
  userIds: readonly UserId[],
): Promise<{ language: Language | null; ids: UserId[] }[]> {
  return db
    .select({ language: users.language, ids: idList(users.id) })
    .from(users)
    .where(amongIds(users.id, userIds))
    .groupBy(users.language);
}

const finderOf = perRuntime(({ db }) =>
  inBatches(async (userIds: readonly UserId[]) => {
    const readers = await groupByLanguage(db, userIds);
    return userIds.map((userId) => readers.find(({ ids }) => ids.includes(userId))?.language ?? null);
  }),
);

/** Fits a job's `language`. */
export function languageOf(runtime: Runtime, { userId }: { userId: UserId }): Promise<Language | null> {
  return finderOf(runtime)(userId);
}
