import { accountApi } from "@watch/shared/contracts/accounts";
import { type Route, route } from "#platform/http/route";
import { eraseAccount } from "./erasure";
import { changeProfile, readMe } from "./profile";

export const accountRoutes: Route[] = [
  route(accountApi.read, ({ runtime, userId }) => readMe(runtime, userId)),
  route(accountApi.change, ({ runtime, userId, body }) => changeProfile(runtime, userId, body)),
  route(accountApi.erase, ({ runtime, userId }) => eraseAccount(runtime, userId)),
];
