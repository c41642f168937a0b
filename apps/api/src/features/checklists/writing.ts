import { randomUUID } from "node:crypto";
import {
  type Checklist,
  type ChecklistChange,
  checklistIsFull,
  type ItemChange,
  type NewChecklist,
  type NewItem,
} from "@watch/shared/contracts/checklists";
import { type Item, withItem, withItemChanged, withoutItem } from "@watch/shared/rules/checklist-items";
import { sizes } from "@watch/shared/rules/limits";
import { and, eq } from "drizzle-orm";
import { noteErased, refuseIfErased } from "#platform/db/erased-ids";
import { nextMark } from "#platform/db/sequence";
import { idTaken, invalid, missing, notAllowed } from "#platform/errors";
import { requireNeighbours } from "#features/groups/sharing";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { spend } from "#platform/rate-limit/rate-limit";
import { tellStale, transact, type Work } from "#platform/transaction";
import { readChecklist } from "./reading";
import { checklistPeople, checklists } from "./tables";

function toItem({ id = randomUUID(), text, done }: NewItem): Item {
  return { id, text, done };
}

function tellViewers(work: Work, ...versions: Checklist[]): void {
  const viewers = versions.flatMap((list) => [list.ownerId, ...list.sharedUserIds]);
  tellStale(work, [...new Set(viewers)], "/checklists/*");
}

async function share(
  { db }: Work,
  ownerId: string,
  checklistId: string,
  sharedUserIds: string[],
): Promise<void> {
  const userIds = sharedUserIds.filter((userId) => userId !== ownerId);
  await requireNeighbours(db, ownerId, userIds);
  await db.delete(checklistPeople).where(eq(checklistPeople.checklistId, checklistId));
  if (userIds.length > 0)
    await db.insert(checklistPeople).values(userIds.map((userId) => ({ checklistId, userId })));
}

/** Locks the list before reading it, so that a change builds on the one before. */
async function takeChecklist({ db }: Work, userId: string, checklistId: string): Promise<Checklist> {
  await db.select({ id: checklists.id }).from(checklists).where(eq(checklists.id, checklistId)).for("update");
  return readChecklist({ db }, userId, checklistId);
}

async function takeOwnChecklist(work: Work, userId: string, checklistId: string): Promise<Checklist> {
  const list = await takeChecklist(work, userId, checklistId);
  if (list.ownerId !== userId) {
    throw notAllowed("not_owner", "Only the person who made a checklist can rename, share or delete it.");
  }
  return list;
}

async function save(
  work: Work,
  before: Checklist,
  columns: { title?: string; items?: Item[] },
): Promise<Checklist> {
  await work.db
    .update(checklists)
    .set({ ...columns, updatedAt: work.now })
    .where(eq(checklists.id, before.id));
  const after = await readChecklist(work, before.ownerId, before.id);
  tellViewers(work, before, after);
  return after;
}

export function createChecklist(runtime: Runtime, userId: string, input: NewChecklist): Promise<Checklist> {
  const { id = randomUUID(), title, sharedUserIds } = input;
  const items = input.items.map(toItem);
  if (new Set(items.map((item) => item.id)).size < items.length)
    throw invalid({ items: "Give each item its own id." });

  return transact(runtime, async (work) => {
    await lockUser(work, userId);
    const [created] = await work.db
      .insert(checklists)
      .values({ id, mark: nextMark, ownerId: userId, title, items, updatedAt: work.now })
      .onConflictDoNothing()
      .returning({ id: checklists.id });
    if (created) {
      await refuseIfErased(work.db, id, "checklist");
      await spend(work, "newChecklistsPerPerson", userId);
      await share(work, userId, id, sharedUserIds);
    } else if (
      (await work.db.$count(checklists, and(eq(checklists.id, id), eq(checklists.ownerId, userId)))) === 0
    ) {
      throw idTaken();
    }
    const list = await readChecklist(work, userId, id);
    if (created) tellViewers(work, list);
    return list;
  });
}

export function changeChecklist(
  runtime: Runtime,
  userId: string,
  checklistId: string,
  change: ChecklistChange,
): Promise<Checklist> {
  return transact(runtime, async (work) => {
    const list = await takeOwnChecklist(work, userId, checklistId);
    if (change.sharedUserIds) await share(work, userId, checklistId, change.sharedUserIds);
    return save(work, list, { title: change.title });
  });
}

export function eraseChecklist(runtime: Runtime, userId: string, checklistId: string): Promise<void> {
  return transact(runtime, async (work) => {
    const list = await takeOwnChecklist(work, userId, checklistId);
    await noteErased(work.db, checklistId);
    await work.db.delete(checklists).where(eq(checklists.id, checklistId));
    tellViewers(work, list);
  });
}

function editItems(
  runtime: Runtime,
  userId: string,
  checklistId: string,
  edit: (items: Item[]) => Item[],
): Promise<Checklist> {
  return transact(runtime, async (work) => {
    const list = await takeChecklist(work, userId, checklistId);
    const items = edit(list.items).map(toItem);
    if (items.length > sizes.itemsPerChecklist) throw invalid({ text: checklistIsFull });
    return save(work, list, { items });
  });
}

export function addItem(
  runtime: Runtime,
  userId: string,
  checklistId: string,
  item: NewItem,
): Promise<Checklist> {
  return editItems(runtime, userId, checklistId, (items) => withItem(items, toItem(item)));
}

export function changeItem(
  runtime: Runtime,
  userId: string,
  checklistId: string,
  itemId: string,
  change: ItemChange,
): Promise<Checklist> {
  return editItems(runtime, userId, checklistId, (items) => {
    if (!items.some(({ id }) => id === itemId)) throw missing("item");
    return withItemChanged(items, itemId, change);
  });
}

export function eraseItem(
  runtime: Runtime,
  userId: string,
  checklistId: string,
  itemId: string,
): Promise<Checklist> {
  return editItems(runtime, userId, checklistId, (items) => withoutItem(items, itemId));
}
