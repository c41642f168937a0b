import { sessionApi } from "@watch/shared/contracts/sessions";
import { describeServer } from "#platform/health/health";
import { clientAddress } from "#platform/http/client-address";
import { type Route, route } from "#platform/http/route";
import { endSession, refreshSession } from "./sessions";
import { requestSignInCode, signIn } from "./sign-in";

export const sessionRoutes: Route[] = [
  route(sessionApi.request, async ({ runtime, body, http }) => {
    await requestSignInCode(runtime, body.email, clientAddress(http, runtime.settings));
    return describeServer(runtime);
  }),
  route(sessionApi.verify, ({ runtime, body }) => signIn(runtime, body)),
  route(sessionApi.refresh, ({ runtime, body }) => refreshSession(runtime, body.refreshToken)),
  route(sessionApi.signOut, ({ runtime, body }) => endSession(runtime, body.refreshToken)),
];
