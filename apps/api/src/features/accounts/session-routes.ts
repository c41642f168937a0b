import { sessionApi } from "@watch/shared/contracts/sessions";
import { describeMail } from "#platform/health/health";
import { clientAddress } from "#platform/http/client-address";
import { type Route, route } from "#platform/http/route";
import { makeDeviceCode, signInWithDeviceCode } from "./device-codes";
import { listDevices, signOutDevice } from "./devices";
import { readMe } from "./profile";
import {
  clearCookieOf,
  deliverTokens,
  fingerprintOf,
  refreshTokenFor,
  tokenInCookie,
} from "./session-cookie";
import { endSession, refreshSession } from "./sessions";
import { signIn } from "./sign-in";
import { requestSignInCode } from "./sign-in-mail";
import { deviceOf } from "./user-agent";

export const sessionRoutes: Route[] = [
  route(sessionApi.request, async ({ runtime, body, http }) => {
    await requestSignInCode(runtime, body.email, clientAddress(http, runtime.settings));
    return describeMail(runtime);
  }),
  route(sessionApi.verify, async (call) => {
    const { runtime, body, http } = call;
    return deliverTokens(
      call,
      await signIn(runtime, body, clientAddress(http, runtime.settings), deviceOf(http)),
    );
  }),
  route(sessionApi.list, (call) => listDevices(call.runtime, call, call.query)),
  route(sessionApi.end, ({ runtime, userId, params }) => signOutDevice(runtime, userId, params.id)),
  route(sessionApi.makeDeviceCode, ({ runtime, sessionId }) => makeDeviceCode(runtime, sessionId)),
  route(sessionApi.device, async (call) =>
    deliverTokens(call, await signInWithDeviceCode(call.runtime, call.body.code, deviceOf(call.http))),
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
