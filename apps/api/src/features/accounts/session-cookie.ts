import { COOKIE_HANDLE_PREFIX, sessionCookieHeader, type TokenPair } from "@watch/shared/contracts/sessions";
import { secondsInDay } from "date-fns/constants";
import type { Context } from "hono";
import { getCookie, setCookie } from "hono/cookie";
import { unauthorized } from "#platform/errors";
import type { Runtime } from "#platform/runtime";

type Call = { runtime: Runtime; http: Context };

/** The most that browsers allow. Each refresh starts it again. */
const COOKIE_DAYS = 400;

/** Cookies ignore the port, so two servers on one host need different names. */
function cookieName({ secrets }: Runtime): string {
  return `session-${secrets.fingerprint("cookie name").slice(0, 8)}`;
}

/** A page of another site cannot send this header, so it can neither use the cookie nor replace it. */
function isFromWebApp({ http }: Call): boolean {
  return http.req.header(sessionCookieHeader) !== undefined;
}

function readCookie(call: Call): string | undefined {
  return isFromWebApp(call) ? getCookie(call.http, cookieName(call.runtime)) : undefined;
}

function writeCookie({ runtime, http }: Call, value: string, days: number): void {
  setCookie(http, cookieName(runtime), value, {
    httpOnly: true,
    sameSite: "Strict",
    secure: runtime.publicUrl.startsWith("https:"),
    path: "/auth",
    maxAge: days * secondsInDay,
  });
}

/** The fingerprint by which a session is stored, from its refresh token or its handle. */
export function fingerprintOf({ secrets }: Runtime, tokenOrHandle: string): string {
  return tokenOrHandle.startsWith(COOKIE_HANDLE_PREFIX)
    ? tokenOrHandle.slice(COOKIE_HANDLE_PREFIX.length).replace(/[^\w-]/g, "")
    : secrets.fingerprint(tokenOrHandle);
}

function cookieHolds(call: Call, tokenOrHandle: string): boolean {
  const token = readCookie(call);
  const { runtime } = call;
  return token !== undefined && runtime.secrets.fingerprint(token) === fingerprintOf(runtime, tokenOrHandle);
}

/** Every answer with tokens passes through here. The web app gets the refresh token as a cookie, and a handle in its place. */
export function deliverTokens<Tokens extends TokenPair>(call: Call, tokens: Tokens): Tokens {
  if (!isFromWebApp(call)) return tokens;
  writeCookie(call, tokens.refreshToken, COOKIE_DAYS);
  const handle = COOKIE_HANDLE_PREFIX + call.runtime.secrets.fingerprint(tokens.refreshToken);
  return { ...tokens, refreshToken: handle };
}

export function tokenInCookie(call: Call): string {
  const token = readCookie(call);
  if (!token) throw unauthorized();
  return token;
}

/** A handle counts only beside its own cookie, so a forgotten tab never gets the next person's session. */
export function refreshTokenFor(call: Call, tokenOrHandle: string): string {
  return cookieHolds(call, tokenOrHandle) ? tokenInCookie(call) : tokenOrHandle;
}

export function clearCookieOf(call: Call, tokenOrHandle: string): void {
  if (cookieHolds(call, tokenOrHandle)) writeCookie(call, "", 0);
}
