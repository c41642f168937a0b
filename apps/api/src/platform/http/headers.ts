import { serverTimeHeader } from "@watch/shared/contracts/server";
import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { Clock } from "#platform/runtime";

/** Lets a page load and ask for things from this server only. */
const securityHeaders = secureHeaders({
  strictTransportSecurity: "max-age=15552000",
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // Scalar's page starts itself with an inline script. The app's pages never need one.
    scriptSrc: ["'self'", (http) => (http.req.path === "/docs" ? "'unsafe-inline'" : "")],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:", "blob:"],
    mediaSrc: ["'self'", "data:"],
    connectSrc: ["'self'", "data:", "blob:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'self'"],
  },
});

/** The headers of every response. Nothing is cached unless its route says so. */
export function responseHeaders(clock: Clock): MiddlewareHandler {
  return async (http, next) => {
    await securityHeaders(http, next);
    const { headers } = http.res;
    headers.set(serverTimeHeader, clock.now().toISOString());
    if (!headers.has("cache-control")) headers.set("cache-control", "no-store");
  };
}
