import type { ChecklistStep } from "@watch/client-core/features/checklists/writes";
import type { Checklist } from "@watch/shared/contracts/checklists";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";

export function progressWords({ items }: Checklist): string {
  return items.length === 0
    ? "No items"
    : `${items.filter(({ done }) => done).length} of ${items.length} done`;
}

/** A longer list of names folds up. */
const NAMES_SHOWN = 3;

export function sharingWords(
  { ownerId, ownerName, sharedPeople }: Checklist,
  userId: UserId,
  most: number = NAMES_SHOWN,
): string {
  const others = sharedPeople
    .filter((person) => person.userId !== userId)
    .map(({ displayName }) => displayName);
  if (others.length === 0)
    return ownerId === userId ? t("Private") : t("Shared by {ownerName} with you", { ownerName });
  const names = others.slice(0, most).join(", ");
  const more = Math.max(0, others.length - most);
  return ownerId === userId
    ? t("{more, plural, =0 {Shared with {names}} other {Shared with {names} and # more}}", { names, more })
    : t(
        "{more, plural, =0 {Shared by {ownerName} with you, {names}} other {Shared by {ownerName} with you, {names} and # more}}",
        { ownerName, names, more },
      );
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
