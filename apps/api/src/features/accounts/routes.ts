import { accountApi } from "@watch/shared/contracts/accounts";
import { describeMail } from "#platform/health/health";
import { type Route, route } from "#platform/http/route";
import { confirmEmailChange, requestEmailChange } from "./email-change";
import { eraseAccount } from "./erasure";
import { changeProfile, readMe } from "./profile";

export const accountRoutes: Route[] = [
  route(accountApi.read, ({ runtime, userId }) => readMe(runtime, userId)),
  route(accountApi.change, ({ runtime, userId, body }) => changeProfile(runtime, userId, body)),
  route(accountApi.setEmail, async ({ runtime, userId, body }) => {
    await requestEmailChange(runtime, userId, body.email);
    return describeMail(runtime);
  }),
  route(accountApi.verifyEmail, ({ runtime, userId, body }) =>
    confirmEmailChange(runtime, userId, body.code),
  ),
  route(accountApi.previewErasure, ({ runtime, userId }) =>
    runtime.hooks.accounts.previewErasure(runtime.db, userId),
  ),
  route(accountApi.erase, ({ runtime, userId, query }) => eraseAccount(runtime, userId, query.eraseMessages)),
];
