import { serverApi } from "@watch/shared/contracts/server";
import { type Route, route } from "#platform/http/route";
import { checkHealth, describeServer } from "./health";

export const healthRoutes: Route[] = [
  route(serverApi.health, ({ runtime }) => checkHealth(runtime)),
  route(serverApi.about, ({ runtime }) => describeServer(runtime)),
];
