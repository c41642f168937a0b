import { serverApi } from "@watch/shared/contracts/server";
import type { Authentication } from "#platform/authentication";
import { type Route, route } from "#platform/http/route";
import { checkHealth, describeServer } from "./health";

export function healthRoutes(authentication: Authentication): Route[] {
  return [
    route(serverApi.health, ({ runtime }) => checkHealth(runtime, authentication)),
    route(serverApi.about, ({ runtime }) => describeServer(runtime)),
  ];
}
