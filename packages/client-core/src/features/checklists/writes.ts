import { type Checklist, checklistApi, type ItemChange } from "@watch/shared/contracts/checklists";
import type { ChecklistId, ChecklistItemId, UserId } from "@watch/shared/contracts/ids";
import { pathOf } from "@watch/shared/contracts/paths";
import type { NamedPerson } from "@watch/shared/contracts/sharing";
import {
  type Item,
  numbered,
  withItem,
  withItemChanged,
  withoutItem,
} from "@watch/shared/rules/checklist-items";
import { withReplaced, writeToWholeLists } from "#platform/query/whole-lists";
import type { Account } from "#platform/session/account";
import { eraseOnce } from "#platform/write-queue/erase-once";
import type { QueuedWrite, WriteKind } from "#platform/write-queue/write-kind";

export type ChecklistStep =
  | { action: "create"; list: Checklist }
  | { action: "rename"; title: string }
  | { action: "share"; people: NamedPerson[] }
  | { action: "erase" }
  | { action: "addItem"; item: Item }
  | { action: "changeItem"; item: Item; change: ItemChange }
  | { action: "eraseItem"; item: Item };

/** The title is kept to explain an error once the checklist itself is gone. */
export type ChecklistWrite = { checklistId: ChecklistId; title: string; step: ChecklistStep };

export type ShownChecklist = Checklist & {
  pending?: boolean;
  pendingItemIds?: ChecklistItemId[];
  /** A deletion that is pending stays on show, since others can still see the list. */
  erasing?: boolean;
};

function idsOf(people: NamedPerson[]): UserId[] {
  return people.map(({ userId }) => userId);
}

function send({ api }: Account, { checklistId: id, step }: ChecklistWrite): Promise<Checklist | null> {
  const params = { id };
  switch (step.action) {
    case "create":
      return api(checklistApi.create, { body: step.list });
    case "rename":
      return api(checklistApi.change, { params, body: { title: step.title } });
    case "share":
      return api(checklistApi.change, { params, body: { sharedUserIds: idsOf(step.people) } });
    case "erase":
      return eraseOnce(api(checklistApi.delete, { params }));
    case "addItem":
      return api(checklistApi.addItem, { params, body: step.item });
    case "changeItem":
      return api(checklistApi.changeItem, { params: { id, itemId: step.item.id }, body: step.change });
    case "eraseItem":
      return api(checklistApi.deleteItem, { params: { id, itemId: step.item.id } });
  }
}

export const checklistWrite: WriteKind<ChecklistWrite> = {
  name: "checklist",
  subjectOf: ({ checklistId }) => checklistId,
  send: async (account, write) =>
    writeToWholeLists(account, pathOf(checklistApi.list), write.checklistId, await send(account, write)),
};

function withItems(list: ShownChecklist, { id }: Item, items: Item[]): ShownChecklist {
  return { ...list, items: numbered(list.id, items), pendingItemIds: [...(list.pendingItemIds ?? []), id] };
}

function afterStep(list: ShownChecklist | undefined, step: ChecklistStep): ShownChecklist | null {
  if (step.action === "create") return list ?? step.list;
  if (!list) return null;
  switch (step.action) {
    case "rename":
      return { ...list, title: step.title };
    case "share":
      return { ...list, sharedPeople: step.people, sharedUserIds: idsOf(step.people) };
    case "erase":
      return { ...list, erasing: true };
    case "addItem":
      return withItems(list, step.item, withItem(list.items, step.item));
    case "changeItem":
      return withItems(list, step.item, withItemChanged(list.items, step.item.id, step.change));
    case "eraseItem":
      return withItems(list, step.item, withoutItem(list.items, step.item.id));
  }
}

/** The server's checklists as they will be once the pending writes have gone through. */
export function withChecklistWrites(
  lists: Checklist[],
  writes: QueuedWrite<ChecklistWrite>[],
): ShownChecklist[] {
  let shown: ShownChecklist[] = lists;
  for (const { payload, error } of writes) {
    if (error !== null) continue;
    const { checklistId, step } = payload;
    const after = afterStep(
      shown.find(({ id }) => id === checklistId),
      step,
    );
    shown = withReplaced(shown, checklistId, after && { ...after, pending: true });
  }
  return shown;
}
