import { checklistApi } from "@watch/shared/contracts/checklists";
import { type Route, route } from "#platform/http/route";
import { listChecklists, readChecklist } from "./reading";
import {
  addItem,
  changeChecklist,
  changeItem,
  createChecklist,
  deleteChecklist,
  deleteItem,
} from "./writing";

export const checklistRoutes: Route[] = [
  route(checklistApi.list, ({ runtime, userId, query }) => listChecklists(runtime, userId, query)),
  route(checklistApi.create, ({ runtime, userId, body }) => createChecklist(runtime, userId, body)),
  route(checklistApi.read, ({ runtime, userId, params }) => readChecklist(runtime, userId, params.id)),
  route(checklistApi.change, ({ runtime, userId, params, body }) =>
    changeChecklist(runtime, userId, params.id, body),
  ),
  route(checklistApi.delete, ({ runtime, userId, params }) => deleteChecklist(runtime, userId, params.id)),
  route(checklistApi.addItem, ({ runtime, userId, params, body }) =>
    addItem(runtime, userId, params.id, body),
  ),
  route(checklistApi.changeItem, ({ runtime, userId, params, body }) =>
    changeItem(runtime, userId, params.id, params.itemId, body),
  ),
  route(checklistApi.deleteItem, ({ runtime, userId, params }) =>
    deleteItem(runtime, userId, params.id, params.itemId),
  ),
];
