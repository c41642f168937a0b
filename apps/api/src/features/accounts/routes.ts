import { meApi } from "@watch/shared/contracts/accounts";
import { type Route, route } from "#platform/http/route";
import { eraseAccount } from "./erasure";
import { changeProfile, readMe } from "./profile";

export const peopleRoutes: Route[] = [
  route(meApi.read, ({ runtime, userId }) => readMe(runtime, userId)),
  route(meApi.change, ({ runtime, userId, body }) => changeProfile(runtime, userId, body)),
  route(meApi.erase, ({ runtime, userId }) => eraseAccount(runtime, userId)),
];
