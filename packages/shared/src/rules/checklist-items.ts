import type { ChecklistId, ChecklistItemId } from "../contracts/ids";
import type { ItemChange } from "../contracts/checklists";

// The server applies these to the stored list, and the app to show changes that are still pending.

export type Item = { id: ChecklistItemId; text: string; done: boolean };

export function withItem(items: Item[], added: Item): Item[] {
  return items.some(({ id }) => id === added.id) ? items : [...items, added];
}

export function withoutItem(items: Item[], itemId: ChecklistItemId): Item[] {
  return items.filter(({ id }) => id !== itemId);
}

function newIndex(others: Item[], { afterId, position }: ItemChange): number | undefined {
  if (afterId === undefined) return position;
  if (afterId === null) return 0;
  const after = others.findIndex(({ id }) => id === afterId);
  // If that item is gone, this one takes its place.
  return after === -1 ? position && position - 1 : after + 1;
}

export function withItemChanged(
  items: Item[],
  itemId: ChecklistItemId,
  { text, done, ...move }: ItemChange,
): Item[] {
  const from = items.findIndex(({ id }) => id === itemId);
  const item = items[from];
  if (!item) return items;
  const changed = withoutItem(items, itemId);
  changed.splice(newIndex(changed, move) ?? from, 0, {
    id: itemId,
    text: text ?? item.text,
    done: done ?? item.done,
  });
  return changed;
}

export function numbered(
  checklistId: ChecklistId,
  items: Item[],
): (Item & { checklistId: ChecklistId; position: number })[] {
  return items.map((item, position) => ({ ...item, checklistId, position }));
}
