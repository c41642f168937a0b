import { eventApi } from "@watch/shared/contracts/calendar";
import { type Route, route } from "#platform/http/route";
import { listEvents, readEvent } from "./reading";
import { changeEvent, createEvent, eraseEvent } from "./writing";

export const eventRoutes: Route[] = [
  route(eventApi.list, ({ runtime, userId, query }) => listEvents(runtime, userId, query)),
  route(eventApi.create, ({ runtime, userId, body }) => createEvent(runtime, userId, body)),
  route(eventApi.read, ({ runtime, userId, params }) => readEvent(runtime, userId, params.id)),
  route(eventApi.change, ({ runtime, userId, params, body }) =>
    changeEvent(runtime, userId, params.id, body),
  ),
  route(eventApi.erase, ({ runtime, userId, params }) => eraseEvent(runtime, userId, params.id)),
];
