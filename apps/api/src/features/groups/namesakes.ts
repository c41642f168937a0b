import type { GroupId, UserId } from "@watch/shared/contracts/ids";
import { nameMarkApi } from "@watch/shared/contracts/name-marks";
import { pathOf } from "@watch/shared/contracts/paths";
import { and, eq, inArray, isNull, ne, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { lookOf } from "#features/accounts/look-alikes";
import { users } from "#features/accounts/tables";
import { queueNotification } from "#features/notifications/queue";
import { amongIds } from "#platform/db/columns";
import { nextSeq } from "#platform/db/sequence";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { aboutGroup, memberIdsOf } from "./audience";
import { type GroupRow, knownNames, memberships } from "./tables";

const NAMES_PER_STEP = 100;
const others = alias(knownNames, "others");
const theirs = alias(memberships, "theirs");
const isNamesake = and(eq(others.look, knownNames.look), ne(others.userId, knownNames.userId));

/** Call it after storing these looks. */
async function flagCommon({ db }: Transaction, looks: string[]): Promise<void> {
  // Otherwise two people who take one name at the same moment would not see each other.
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtext('look'), hashtext(look)) from unnest(${sql.param(looks.toSorted())}::text[]) look`,
  );
  await db
    .update(knownNames)
    .set({ common: true })
    .where(
      and(
        inArray(knownNames.look, looks),
        eq(knownNames.common, false),
        sql`exists ${db.select({ userId: others.userId }).from(others).where(isNamesake)}`,
      ),
    );
}

/** Only those members who know a namesake of this person fetch again, so that an ordinary join costs them nothing. */
export async function invalidateNamesakes(
  tx: Transaction,
  groupIds: GroupId[],
  userId: UserId,
): Promise<void> {
  const found = await tx.db
    .selectDistinct({ id: others.groupId })
    .from(knownNames)
    .innerJoin(others, isNamesake)
    .where(eq(knownNames.userId, userId));
  if (found.length === 0) return;
  const knowingOne = tx.db
    .select({ userId: theirs.userId })
    .from(theirs)
    .where(
      amongIds(
        theirs.groupId,
        found.map(({ id }) => id),
      ),
    );
  const readerIds = await memberIdsOf(tx.db, groupIds, inArray(memberships.userId, knowingOne));
  invalidate(tx, readerIds, pathOf(nameMarkApi.read));
}

/** Tells the coordinators if another present member's name looks like this one. */
export async function warnOfClash(
  tx: Transaction,
  group: Pick<GroupRow, "id" | "name">,
  userId: UserId,
  memberName: string,
): Promise<void> {
  if (!memberName) return;
  const namesakes = await tx.db
    .selectDistinct({ role: memberships.role })
    .from(knownNames)
    .innerJoin(others, and(isNamesake, eq(others.groupId, group.id)))
    .innerJoin(memberships, and(eq(memberships.groupId, group.id), eq(memberships.userId, others.userId)))
    .where(and(eq(knownNames.groupId, group.id), eq(knownNames.userId, userId)));
  if (namesakes.length === 0) return;
  const withCoordinator = namesakes.some(({ role }) => role === "coordinator");
  await queueNotification(tx, {
    kind: "name_clash",
    params: { ...aboutGroup(group), memberName, withCoordinator },
    authorId: userId,
    audience: { groupIds: [group.id], coordinatorsOnly: true },
  });
}

/** For someone who has just joined. One who comes back keeps their place among their namesakes. */
export async function addKnownName(
  tx: Transaction,
  group: GroupRow,
  userId: UserId,
  name: string,
): Promise<void> {
  const look = lookOf(name);
  await tx.db
    .insert(knownNames)
    .values({ groupId: group.id, userId, look, seq: nextSeq })
    .onConflictDoNothing();
  await flagCommon(tx, [look]);
  await invalidateNamesakes(tx, [group.id], userId);
  await warnOfClash(tx, group, userId, name);
}

/** They come last among those who have the new name. Returns false if it looks as the old one did. */
export async function changeKnownName(tx: Transaction, userId: UserId, name: string): Promise<boolean> {
  const look = lookOf(name);
  const { rowCount } = await tx.db
    .update(knownNames)
    .set({ look, seq: nextSeq, common: false })
    .where(and(eq(knownNames.userId, userId), sql`${knownNames.look} is distinct from ${look}`));
  if (rowCount) await flagCommon(tx, [look]);
  return Boolean(rowCount);
}

async function fillInSomeLooks(tx: Transaction): Promise<number> {
  const rows = await tx.db
    .select({ id: users.id, name: users.displayName })
    .from(knownNames)
    .innerJoin(users, eq(users.id, knownNames.userId))
    .where(isNull(knownNames.look))
    .limit(NAMES_PER_STEP);
  if (rows.length === 0) return 0;
  const looks = Object.fromEntries(rows.map(({ id, name }) => [id, lookOf(name)]));
  await tx.db
    .update(knownNames)
    .set({ look: sql`${JSON.stringify(looks)}::jsonb ->> ${knownNames.userId}::text` })
    .where(
      and(
        isNull(knownNames.look),
        amongIds(
          knownNames.userId,
          rows.map(({ id }) => id),
        ),
      ),
    );
  await flagCommon(tx, Object.values(looks));
  return rows.length;
}

/** A chore, for the looks that a migration has left null. */
export async function fillInLooks(runtime: Runtime): Promise<void> {
  if ((await inTransaction(runtime, fillInSomeLooks)) === NAMES_PER_STEP) await fillInLooks(runtime);
}
