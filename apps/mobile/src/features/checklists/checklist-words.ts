import type { ChecklistStep } from "@watch/client-core/features/checklists/writes";
import type { Checklist } from "@watch/shared/contracts/checklists";
import type { UserId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";

export function progressWords({ items }: Checklist): string {
  return items.length === 0
    ? t("No items")
    : t("{done} of {total} done", { done: items.filter(({ done }) => done).length, total: items.length });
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
    ? t(
        "{more, plural, =0 {Shared with {names}} one {Shared with {names} and # more} other {Shared with {names} and # more}}",
        { names, more },
      )
    : t(
        "{more, plural, =0 {Shared by {ownerName} with you, {names}} one {Shared by {ownerName} with you, {names} and # more} other {Shared by {ownerName} with you, {names} and # more}}",
        { ownerName, names, more },
      );
}

/** Describes the change in full, so that typed text can be copied after an error. */
export function stepWords(step: ChecklistStep): string {
  switch (step.action) {
    case "create":
      return [t("Create the checklist"), ...step.list.items.map(({ text }) => text)].join("\n");
    case "rename":
      return t("Rename it to “{title}”", { title: step.title });
    case "share":
      return step.people.length === 0
        ? t("Share it with nobody")
        : t("Share it with {names}", { names: step.people.map(({ displayName }) => displayName).join(", ") });
    case "erase":
      return t("Delete the checklist");
    case "addItem":
      return t("Add “{text}”", { text: step.item.text });
    case "eraseItem":
      return t("Delete “{text}”", { text: step.item.text });
    case "changeItem": {
      const { text, done } = step.change;
      if (text !== undefined) return t("Change “{before}” to “{text}”", { before: step.item.text, text });
      if (done === undefined) return t("Move “{text}”", { text: step.item.text });
      return done
        ? t("Tick “{text}”", { text: step.item.text })
        : t("Untick “{text}”", { text: step.item.text });
    }
  }
}
