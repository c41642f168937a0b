import { unreadApi } from "@watch/shared/contracts/unread";
import { type Route, route } from "#platform/http/route";
import { recordSeen } from "./seeing";
import { readUnread } from "./summary";

export const unreadRoutes: Route[] = [
  route(unreadApi.read, ({ runtime, userId }) => readUnread(runtime, userId)),
  route(unreadApi.markSeen, ({ runtime, userId, body }) => recordSeen(runtime, userId, body.marks)),
];
