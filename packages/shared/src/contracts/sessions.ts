import { z } from "zod";
import { sizes } from "../limits";
import { endpoint } from "./endpoint";
import { emailAddress, instant } from "./fields";
import { joinCode } from "./groups";
import { me } from "./accounts";
import { plainDigits } from "./digits";
import { ids } from "./ids";
import { pageOf, pageQuery } from "./page";
import { mailFacts } from "./server";
import { t } from "../i18n/translate";

export const codeRequest = z.object({ email: emailAddress });

export const codeEntry = codeRequest.extend({
  code: z
    .string({ error: () => t("Enter the six digits from the e-mail.") })
    .max(sizes.token)
    .overwrite((typed) => plainDigits(typed.normalize("NFKC")).replace(/\D/g, "")),
});
export type CodeEntry = z.output<typeof codeEntry>;

/** Not a union, so that a fault is still reported at its own field. */
const signInEntry = codeEntry
  .extend({ token: z.string().min(1).max(sizes.token) })
  .partial()
  .transform(({ token, ...typed }, context): CodeEntry | { token: string } => {
    if (token) return { token };
    const { data, error } = codeEntry.safeParse(typed);
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: "custom", path, message });
    return data ?? z.NEVER;
  });
export type SignInEntry = z.output<typeof signInEntry>;

const signedInDevice = z.object({
  id: ids.session,
  current: z.boolean(),
  /** Such as "Android" or "Windows". */
  system: z.string().nullable(),
  browser: z.string().nullable(),
  createdAt: instant.nullable(),
  /** When it last renewed its access token. */
  lastUsedAt: instant,
});
export type SignedInDevice = z.output<typeof signedInDevice>;

/** With this header, the refresh token is kept in an HttpOnly cookie, and `refreshToken` is only a handle that names it. */
export const sessionCookieHeader = "session-cookie";
export const COOKIE_HANDLE_PREFIX = "cookie:";

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPair>;

export const signedIn = tokenPair.extend({ user: me });
export type SignedIn = z.output<typeof signedIn>;

const refreshTokenBody = z.object({ refreshToken: z.string().max(sizes.token) });

export const sessionApi = {
  request: endpoint({
    method: "POST",
    path: "/auth/request",
    summary: "Ask for a sign-in code by e-mail",
    open: true,
    body: codeRequest,
    response: mailFacts,
    errors: [429],
  }),
  verify: endpoint({
    method: "POST",
    path: "/auth/verify",
    summary: "Sign in with the address and its code, or with the token of the mailed link alone",
    open: true,
    body: signInEntry,
    response: signedIn,
    errors: [429],
  }),
  makeDeviceCode: endpoint({
    method: "POST",
    path: "/me/device-code",
    summary: "Get a code that signs in one other device",
    response: z.object({ code: z.string(), expiresAt: instant }),
  }),
  device: endpoint({
    method: "POST",
    path: "/auth/device",
    summary: "Sign in with the code from a signed-in device",
    open: true,
    body: z.object({ code: joinCode }),
    response: signedIn,
  }),
  refresh: endpoint({
    method: "POST",
    path: "/auth/refresh",
    summary: "Get a new access token",
    open: true,
    urgent: true,
    body: refreshTokenBody,
    response: tokenPair,
    errors: [401],
  }),
  resume: endpoint({
    method: "POST",
    path: "/auth/resume",
    summary: "Continue the session in a browser's cookie, after its storage was cleared",
    open: true,
    urgent: true,
    response: signedIn,
    errors: [401],
  }),
  list: endpoint({
    method: "GET",
    path: "/me/sessions",
    summary: "List the devices where you are signed in",
    query: pageQuery,
    response: pageOf(signedInDevice),
  }),
  end: endpoint({ method: "DELETE", path: "/me/sessions/:id", summary: "Sign out one of your devices" }),
  signOut: endpoint({
    method: "POST",
    path: "/auth/sign-out",
    summary: "End a session and close its sockets",
    open: true,
    body: refreshTokenBody,
  }),
};
