import { type Endpoint, errorStatusesOf } from "@watch/shared/contracts/endpoint";
import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

export const UNDECLARED_STATUS = "a route gave an error status that its contract does not list";

/** Keeps /openapi.json true: the test server fails its suite on this line in the log. */
export function logUndeclaredErrors(endpoint: Endpoint, log: Logger): MiddlewareHandler {
  const declared: number[] = errorStatusesOf(endpoint);
  return async (http, next) => {
    await next();
    if (http.error && !declared.includes(http.res.status)) {
      log.warn({ method: endpoint.method, route: endpoint.path, status: http.res.status }, UNDECLARED_STATUS);
    }
  };
}
