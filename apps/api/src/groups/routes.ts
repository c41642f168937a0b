import { groupApi } from "@watch/shared/contracts/groups";
import { type Route, route } from "../http/route";
import { createGroup, listGroups, readGroup } from "./groups";
import { joinGroup } from "./joining";

export const groupRoutes: Route[] = [
  route(groupApi.list, ({ runtime, userId, query }) => listGroups(runtime, userId, query)),
  route(groupApi.create, ({ runtime, userId, body }) => createGroup(runtime, userId, body)),
  route(groupApi.join, ({ runtime, userId, body }) => joinGroup(runtime, userId, body.code)),
  route(groupApi.read, ({ runtime, userId, params }) => readGroup(runtime, userId, params.id)),
];
