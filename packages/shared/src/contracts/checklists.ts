import { z } from "zod";
import { t } from "../i18n/translate";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { instant, line } from "./fields";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { namedPerson, sharedWithIds } from "./sharing";

export const checklistItem = z.object({
  id: ids.checklistItem,
  checklistId: ids.checklist,
  text: z.string(),
  done: z.boolean(),
  position: z.int(),
});
export type ChecklistItem = z.output<typeof checklistItem>;

export const checklist = z.object({
  id: ids.checklist,
  ownerId: ids.user,
  ownerName: z.string(),
  title: z.string(),
  sharedUserIds: z.array(ids.user),
  sharedPeople: z.array(namedPerson),
  /** In order. Positions count from 0, with no gaps. */
  items: z.array(checklistItem),
  updatedAt: instant,
});
export type Checklist = z.output<typeof checklist>;

export const checklistTitle = line(1, sizes.checklistTitle);
export const itemText = line(1, sizes.checklistItemText);

const newItem = z.object({
  id: ids.checklistItem.optional(),
  text: itemText,
  done: z.boolean().default(false),
});
export type NewItem = z.output<typeof newItem>;

export function checklistIsFull(): string {
  return t("A checklist holds {max} items at most.", { max: sizes.itemsPerChecklist });
}

const newChecklist = z.object({
  id: ids.checklist.optional(),
  title: checklistTitle,
  items: z.array(newItem).max(sizes.itemsPerChecklist, { error: checklistIsFull }).default([]),
  sharedUserIds: sharedWithIds.default([]),
});
export type NewChecklist = z.output<typeof newChecklist>;

const checklistChange = z.object({ title: checklistTitle, sharedUserIds: sharedWithIds }).partial();
export type ChecklistChange = z.output<typeof checklistChange>;

const itemChange = z
  .object({
    text: itemText,
    done: z.boolean(),
    /** Moves it to just after this item, or with null to the top. */
    afterId: ids.checklistItem.nullable(),
    /** Where it should end up. `afterId` comes first, unless that item is gone. Past the end means last. */
    position: z.int().nonnegative(),
  })
  .partial();
export type ItemChange = z.output<typeof itemChange>;

// Items change one at a time, never as a whole list, so that two people's changes both survive.
export const checklistApi = {
  list: endpoint({
    method: "GET",
    path: "/checklists",
    summary: "List your checklists and those shared with you, newest first",
    query: pageQuery,
    response: pageOf(checklist),
  }),
  create: endpoint({
    method: "POST",
    path: "/checklists",
    summary: "Create a checklist",
    status: 201,
    body: newChecklist,
    response: checklist,
    errors: [403, 409, 429],
  }),
  read: endpoint({
    method: "GET",
    path: "/checklists/:id",
    summary: "Read a checklist",
    response: checklist,
  }),
  change: endpoint({
    method: "PATCH",
    path: "/checklists/:id",
    summary: "Rename or share your checklist",
    body: checklistChange,
    response: checklist,
    errors: [403],
  }),
  delete: endpoint({
    method: "DELETE",
    path: "/checklists/:id",
    summary: "Delete your checklist",
    errors: [403],
  }),
  addItem: endpoint({
    method: "POST",
    path: "/checklists/:id/items",
    summary: "Add an item at the end",
    status: 201,
    body: newItem,
    response: checklist,
  }),
  changeItem: endpoint({
    method: "PATCH",
    path: "/checklists/:id/items/:itemId",
    summary: "Tick, reword or move an item",
    body: itemChange,
    response: checklist,
  }),
  deleteItem: endpoint({
    method: "DELETE",
    path: "/checklists/:id/items/:itemId",
    summary: "Delete an item, if it is still there",
    response: checklist,
    errors: [422],
  }),
};
