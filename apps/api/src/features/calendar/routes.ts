import { calendarApi } from "@watch/shared/contracts/calendar";
import { type Route, route } from "#platform/http/route";
import { listEvents, readEvent } from "./reading";
import { changeEvent, createEvent, deleteEvent } from "./writing";

export const calendarRoutes: Route[] = [
  route(calendarApi.list, ({ runtime, userId, query }) => listEvents(runtime, userId, query)),
  route(calendarApi.create, ({ runtime, userId, body }) => createEvent(runtime, userId, body)),
  route(calendarApi.read, ({ runtime, userId, params }) => readEvent(runtime, userId, params.id)),
  route(calendarApi.change, ({ runtime, userId, params, body }) =>
    changeEvent(runtime, userId, params.id, body),
  ),
  route(calendarApi.delete, ({ runtime, userId, params }) => deleteEvent(runtime, userId, params.id)),
];
