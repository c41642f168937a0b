import type { ChecklistStep } from "@watch/client-core/features/checklists/writes";
import type { Checklist } from "@watch/shared/contracts/checklists";
import type { UserId } from "@watch/shared/contracts/ids";

export function progressWords({ items }: Checklist): string {
  return items.length === 0
    ? "No items"
    : `${items.filter(({ done }) => done).length} of ${items.length} done`;
}

export function sharingWords({ ownerId, ownerName, sharedPeople }: Checklist, userId: UserId): string {
  const others = sharedPeople
    .filter((person) => person.userId !== userId)
    .map(({ displayName }) => displayName);
  if (ownerId !== userId) return `Shared by ${ownerName} with ${["you", ...others].join(", ")}`;
  return others.length === 0 ? "Private" : `Shared with ${others.join(", ")}`;
}

/** Describes the change in full, so that typed text can be copied after an error. */
export function stepWords(step: ChecklistStep): string {
  switch (step.action) {
    case "create":
      return ["Create the checklist", ...step.list.items.map(({ text }) => text)].join("\n");
    case "rename":
      return `Rename it to “${step.title}”`;
    case "share":
      return `Share it with ${step.people.map(({ displayName }) => displayName).join(", ") || "nobody"}`;
    case "erase":
      return "Delete the checklist";
    case "addItem":
      return `Add “${step.item.text}”`;
    case "eraseItem":
      return `Delete “${step.item.text}”`;
    case "changeItem": {
      const { text, done } = step.change;
      if (text !== undefined) return `Change “${step.item.text}” to “${text}”`;
      return `${done === undefined ? "Move" : done ? "Tick" : "Untick"} “${step.item.text}”`;
    }
  }
}
