import {
  type Checklist,
  checklistApi,
  type ChecklistChange,
  checklistIsFull,
  type ItemChange,
  type NewChecklist,
  type NewItem,
} from "@watch/shared/contracts/checklists";
import type { ChecklistId, ChecklistItemId, UserId } from "@watch/shared/contracts/ids";
import { pathsUnder } from "@watch/shared/contracts/paths";
import { t } from "@watch/shared/i18n/translate";
import { type Item, withItem, withItemChanged, withoutItem } from "@watch/shared/rules/checklist-items";
import { sizes } from "@watch/shared/limits";
import { eq } from "drizzle-orm";
import { addTombstone, createOnce } from "#platform/create-once";
import { nextSeq } from "#platform/db/sequence";
import { invalid, missing, forbidden } from "#platform/errors";
import { newId } from "#platform/ids";
import { requireNeighbours } from "#features/groups/sharing";
import { lockUser } from "#features/accounts/profile";
import type { Runtime } from "#platform/runtime";
import { consumeRateLimit } from "#platform/rate-limit/rate-limit";
import { invalidate, inTransaction, type Transaction } from "#platform/transaction";
import { readChecklist } from "./reading";
import { checklistPeople, checklists } from "./tables";

function toItem({ id = newId("checklistItem"), text, done }: NewItem): Item {
  return { id, text, done };
}

function invalidateForViewers(tx: Transaction, ...versions: Checklist[]): void {
  const viewers = versions.flatMap((list) => [list.ownerId, ...list.sharedUserIds]);
  invalidate(tx, [...new Set(viewers)], pathsUnder(checklistApi.list));
}

async function share(
  { db }: Transaction,
  ownerId: UserId,
  checklistId: ChecklistId,
  sharedUserIds: UserId[],
): Promise<void> {
  const userIds = sharedUserIds.filter((userId) => userId !== ownerId);
  await requireNeighbours(db, ownerId, userIds);
  await db.delete(checklistPeople).where(eq(checklistPeople.checklistId, checklistId));
  if (userIds.length > 0)
    await db.insert(checklistPeople).values(userIds.map((userId) => ({ checklistId, userId })));
}

/** Locks the list before reading it, so that a change builds on the one before. */
async function lockChecklist(
  { db }: Transaction,
  userId: UserId,
  checklistId: ChecklistId,
): Promise<Checklist> {
  await db.select({ id: checklists.id }).from(checklists).where(eq(checklists.id, checklistId)).for("update");
  return readChecklist({ db }, userId, checklistId);
}

async function lockOwnChecklist(
  tx: Transaction,
  userId: UserId,
  checklistId: ChecklistId,
): Promise<Checklist> {
  const list = await lockChecklist(tx, userId, checklistId);
  if (list.ownerId !== userId) {
    throw forbidden("not_owner", t("Only the person who made a checklist can rename, share or delete it."));
  }
  return list;
}

async function save(
  tx: Transaction,
  before: Checklist,
  columns: { title?: string; items?: Item[] },
): Promise<Checklist> {
  await tx.db
    .update(checklists)
    .set({ ...columns, updatedAt: tx.now })
    .where(eq(checklists.id, before.id));
  const after = await readChecklist(tx, before.ownerId, before.id);
  invalidateForViewers(tx, before, after);
  return after;
}

export function createChecklist(runtime: Runtime, userId: UserId, input: NewChecklist): Promise<Checklist> {
  const { id = newId("checklist"), title, sharedUserIds } = input;
  const items = input.items.map(toItem);
  if (new Set(items.map((item) => item.id)).size < items.length)
    throw invalid({ items: t("Give each item its own id.") });

  return inTransaction(runtime, async (tx) => {
    await lockUser(tx, userId);
    return createOnce(tx, {
      id,
      userId,
      idColumn: checklists.id,
      isRepeat: eq(checklists.ownerId, userId),
      read: () => readChecklist(tx, userId, id),
      async create() {
        await consumeRateLimit(tx, "newChecklistsPerPerson", userId);
        await tx.db
          .insert(checklists)
          .values({ id, seq: nextSeq, ownerId: userId, title, items, updatedAt: tx.now });
        await share(tx, userId, id, sharedUserIds);
        const list = await readChecklist(tx, userId, id);
        invalidateForViewers(tx, list);
        return list;
      },
    });
  });
}

export function changeChecklist(
  runtime: Runtime,
  userId: UserId,
  checklistId: ChecklistId,
  change: ChecklistChange,
): Promise<Checklist> {
  return inTransaction(runtime, async (tx) => {
    const list = await lockOwnChecklist(tx, userId, checklistId);
    if (change.sharedUserIds) await share(tx, userId, checklistId, change.sharedUserIds);
    return save(tx, list, { title: change.title });
  });
}

export function deleteChecklist(runtime: Runtime, userId: UserId, checklistId: ChecklistId): Promise<void> {
  return inTransaction(runtime, async (tx) => {
    const list = await lockOwnChecklist(tx, userId, checklistId);
    await addTombstone(tx, checklistId, userId);
    await tx.db.delete(checklists).where(eq(checklists.id, checklistId));
    invalidateForViewers(tx, list);
  });
}

function editItems(
  runtime: Runtime,
  userId: UserId,
  checklistId: ChecklistId,
  edit: (items: Item[]) => Item[],
): Promise<Checklist> {
  return inTransaction(runtime, async (tx) => {
    const list = await lockChecklist(tx, userId, checklistId);
    const items = edit(list.items).map(toItem);
    if (items.length > sizes.itemsPerChecklist) throw invalid({ text: checklistIsFull() });
    return save(tx, list, { items });
  });
}

export function addItem(
  runtime: Runtime,
  userId: UserId,
  checklistId: ChecklistId,
  item: NewItem,
): Promise<Checklist> {
  return editItems(runtime, userId, checklistId, (items) => withItem(items, toItem(item)));
}

export function changeItem(
  runtime: Runtime,
  userId: UserId,
  checklistId: ChecklistId,
  itemId: ChecklistItemId,
  change: ItemChange,
): Promise<Checklist> {
  return editItems(runtime, userId, checklistId, (items) => {
    if (!items.some(({ id }) => id === itemId)) throw missing();
    return withItemChanged(items, itemId, change);
  });
}

export function deleteItem(
  runtime: Runtime,
  userId: UserId,
  checklistId: ChecklistId,
  itemId: ChecklistItemId,
): Promise<Checklist> {
  return editItems(runtime, userId, checklistId, (items) => withoutItem(items, itemId));
}
