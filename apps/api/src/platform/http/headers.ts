import { serverTimeHeader } from "@watch/shared/contracts/server";
import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { Clock } from "#platform/runtime";

const HTTPS_ONLY = "max-age=15552000";

/** Lets a page load and ask for things from this server only. */
const securityHeaders = secureHeaders({
  strictTransportSecurity: HTTPS_ONLY,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // Scalar's page starts itself with an inline script. The app's pages never need one.
    scriptSrc: ["'self'", (http) => (http.req.path === "/docs" ? "'unsafe-inline'" : "")],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    connectSrc: ["'self'", "data:", "blob:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'self'"],
  },
});

/** For pages and files: whatever is not made by `jsonResponse`. */
export function pageHeaders(clock: Clock): MiddlewareHandler {
  return async (http, next) => {
    await securityHeaders(http, next);
    http.res.headers.set(serverTimeHeader, clock.now().toISOString());
  };
}

/** Data is never shown as a page, so it needs few headers, and a plain object of them is sent as it is. */
export function jsonResponse(clock: Clock, status: number, data?: unknown): Response {
  return new Response(data === undefined ? null : JSON.stringify(data), {
    status,
    headers: {
      ...(data !== undefined && { "content-type": "application/json" }),
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
      "strict-transport-security": HTTPS_ONLY,
      [serverTimeHeader]: clock.now().toISOString(),
    },
  });
}
