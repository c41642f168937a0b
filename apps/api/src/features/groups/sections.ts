import { anyId, type GroupId, type SectionId, type UserId } from "@watch/shared/contracts/ids";
import type { Page, PageQuery } from "@watch/shared/contracts/page";
import { everyPath, pathOf } from "@watch/shared/contracts/paths";
import { type Section, sectionApi, type SectionAssignment } from "@watch/shared/contracts/sections";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import { and, eq, sql } from "drizzle-orm";
import { amongIds } from "#platform/db/columns";
import type { Db } from "#platform/db/database";
import { conflict, invalid, missing } from "#platform/errors";
import { newId } from "#platform/ids";
import type { Runtime } from "#platform/runtime";
import { inTransaction, invalidate, type Transaction } from "#platform/transaction";
import { logAdminAction } from "./admin-log";
import { memberIdsOf } from "./audience";
import { enterGroup, viewGroup } from "./gate";
import { orderKey, orderKeyCursor } from "./roster-keys";
import { memberships, sections } from "./tables";
import { z } from "zod";
import { readCursor, toPage } from "#platform/db/paging";

/** Case does not tell two sections apart, but accents do: Å and A may both be stairwells. */
export function sectionKey(name: string): string {
  return name.toLowerCase();
}

export function sectionsOf(db: Db, groupId: GroupId): Promise<Section[]> {
  return db
    .select({ id: sections.id, name: sections.name })
    .from(sections)
    .where(eq(sections.groupId, groupId))
    .orderBy(sections.nameOrder, sections.id);
}

/** Throws 422 for `field` unless each id is a section of this group. */
export async function requireSections(
  db: Db,
  groupId: GroupId,
  sectionIds: SectionId[],
  field: string,
): Promise<void> {
  const found = await db.$count(
    sections,
    and(eq(sections.groupId, groupId), amongIds(sections.id, sectionIds)),
  );
  if (found < new Set(sectionIds).size) throw invalid({ [field]: t("This group has no such section.") });
}

async function announceSections(tx: Transaction, groupId: GroupId, actorId: UserId): Promise<void> {
  invalidate(tx, await memberIdsOf(tx.db, [groupId]), pathOf(sectionApi.list, { id: groupId }));
  await logAdminAction(tx, groupId, actorId, "sections_changed");
}

/** The section for each name, in the same order, added where it is new. Call it with the group locked. */
export async function sectionsNamed(
  tx: Transaction,
  groupId: GroupId,
  actorId: UserId,
  names: (string | null | undefined)[],
): Promise<(Section | undefined)[]> {
  const known = new Map((await sectionsOf(tx.db, groupId)).map((one) => [sectionKey(one.name), one]));
  const added: (typeof sections.$inferInsert)[] = [];
  for (const name of names) {
    if (!name || known.has(sectionKey(name))) continue;
    const section = { id: newId("section"), name };
    known.set(sectionKey(name), section);
    added.push({ ...section, groupId, nameOrder: orderKey(name) });
  }
  if (known.size > sizes.sectionsPerGroup) {
    throw conflict(
      "too_many_sections",
      t("A group can have {most, number} sections.", { most: sizes.sectionsPerGroup }),
    );
  }
  if (added.length > 0) {
    await tx.db.insert(sections).values(added);
    await announceSections(tx, groupId, actorId);
  }
  return names.map((name) => known.get(sectionKey(name ?? "")));
}

/** Answers how many were in another section before. Call it with the group locked. */
export async function putInSection(
  tx: Transaction,
  groupId: GroupId,
  actorId: UserId,
  { sectionId, userIds }: SectionAssignment,
): Promise<number> {
  if (sectionId) await requireSections(tx.db, groupId, [sectionId], "sectionId");
  const changed = await tx.db
    .update(memberships)
    .set({ sectionId })
    .where(
      and(
        eq(memberships.groupId, groupId),
        amongIds(memberships.userId, userIds),
        sql`${memberships.sectionId} is distinct from ${sectionId}`,
      ),
    )
    .returning({ userId: memberships.userId });
  if (changed.length === 0) return 0;
  // A member's section decides which notices and events they see.
  invalidate(
    tx,
    changed.map(({ userId }) => userId),
    everyPath,
  );
  await logAdminAction(tx, groupId, actorId, "section_set", { count: changed.length });
  return changed.length;
}

export async function listSections(
  { db }: Runtime,
  userId: UserId,
  groupId: GroupId,
  { cursor, limit }: PageQuery,
): Promise<Page<Section>> {
  await viewGroup(db, userId, groupId, "read");
  const after = readCursor(z.tuple([orderKeyCursor, anyId]), cursor);
  const order = [sections.nameOrder, sections.id];
  const rows = await db
    .select()
    .from(sections)
    .where(and(eq(sections.groupId, groupId), after && sql`${order} > ${after}`))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, ({ nameOrder, id }) => [nameOrder, id]);
}

export function createSection(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  name: string,
): Promise<Section> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, actorId, groupId, "administer");
    const [section] = await sectionsNamed(tx, groupId, actorId, [name]);
    if (!section) throw invalid({ name: t("Fill this in.") });
    return section;
  });
}

export function assignSection(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  assignment: SectionAssignment,
): Promise<{ changed: number }> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, actorId, groupId, "administer");
    return { changed: await putInSection(tx, groupId, actorId, assignment) };
  });
}

export function renameSection(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  { id, name }: Section,
): Promise<Section> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, actorId, groupId, "administer");
    const all = await sectionsOf(tx.db, groupId);
    if (!all.some((one) => one.id === id)) throw missing();
    if (all.some((one) => one.id !== id && sectionKey(one.name) === sectionKey(name))) {
      throw invalid({ name: t("Another section has this name.") });
    }
    await tx.db
      .update(sections)
      .set({ name, nameOrder: orderKey(name) })
      .where(eq(sections.id, id));
    await announceSections(tx, groupId, actorId);
    return { id, name };
  });
}

export function deleteSection(
  runtime: Runtime,
  actorId: UserId,
  groupId: GroupId,
  id: SectionId,
): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    await enterGroup(tx, actorId, groupId, "administer");
    invalidate(tx, await memberIdsOf(tx.db, [groupId], eq(memberships.sectionId, id)), everyPath);
    const deleted = await tx.db
      .delete(sections)
      .where(and(eq(sections.groupId, groupId), eq(sections.id, id)))
      .returning();
    if (deleted.length > 0) await announceSections(tx, groupId, actorId);
  });
}
