import { sessionApi } from "@watch/shared/contracts/sessions";
import { describeServer } from "#platform/health/health";
import { clientAddress } from "#platform/http/client-address";
import { type Route, route } from "#platform/http/route";
import { makeDeviceCode, signInWithDeviceCode } from "./device-codes";
import { readMe } from "./profile";
import {
  clearCookieOf,
  deliverTokens,
  fingerprintOf,
  refreshTokenFor,
  tokenInCookie,
} from "./session-cookie";
import { endSession, refreshSession } from "./sessions";
import { requestSignInCode, signIn } from "./sign-in";

export const sessionRoutes: Route[] = [
  route(sessionApi.request, async ({ runtime, body, http }) => {
    await requestSignInCode(runtime, body.email, clientAddress(http, runtime.settings));
    return describeServer(runtime);
  }),
  route(sessionApi.verify, async (call) => deliverTokens(call, await signIn(call.runtime, call.body))),
  route(sessionApi.makeDeviceCode, ({ runtime, sessionId }) => makeDeviceCode(runtime, sessionId)),
  route(sessionApi.device, async (call) =>
    deliverTokens(call, await signInWithDeviceCode(call.runtime, call.body.code)),
  ),
  route(sessionApi.refresh, async (call) =>
    deliverTokens(call, await refreshSession(call.runtime, refreshTokenFor(call, call.body.refreshToken))),
  ),
  route(sessionApi.resume, async (call) => {
    const { userId, ...tokens } = await refreshSession(call.runtime, tokenInCookie(call));
    return deliverTokens(call, { ...tokens, user: await readMe(call.runtime, userId) });
  }),
  route(sessionApi.signOut, async (call) => {
    await endSession(call.runtime, fingerprintOf(call.runtime, call.body.refreshToken));
    clearCookieOf(call, call.body.refreshToken);
  }),
];
