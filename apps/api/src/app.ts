import { OpenAPIHono } from "@hono/zod-openapi";
import type { Context } from "hono";
import { routePath } from "hono/route";
import { refersToDeletedRow } from "./db/conflicts";
import { missing, Refusal, unavailable } from "./errors";
import { routes } from "./features";
import { mountApiDocs } from "./http/api-docs";
import { securityHeaders, serverTime } from "./http/headers";
import { mountRoute } from "./http/mount";
import type { HttpEnv } from "./http/route";
import { mountWebApp } from "./http/web-app";
import { mountNtfy } from "./notices/ntfy/routes";
import type { Runtime } from "./runtime";

function refuse(http: Context, { status, problem }: Refusal): Response {
  if (problem.retryAfter) http.header("retry-after", String(problem.retryAfter));
  return http.json(problem, status);
}

export function createApp(runtime: Runtime): OpenAPIHono<HttpEnv> {
  const app = new OpenAPIHono<HttpEnv>();
  app.use(securityHeaders, serverTime(runtime.clock));

  // Hono tries routes in order, and `/groups/preview` must come before `/groups/:id`.
  const paramCount = (path: string): number => path.split(":").length;
  for (const route of routes.toSorted((a, b) => paramCount(a.endpoint.path) - paramCount(b.endpoint.path))) {
    mountRoute(app, runtime, route);
  }
  mountNtfy(app, runtime);
  mountApiDocs(app);
  mountWebApp(app);

  app.notFound((http) => refuse(http, missing("page")));
  app.onError((error, http) => {
    if (error instanceof Refusal) return refuse(http, error);
    // Deleted while this request was under way, such as the caller's own session.
    if (refersToDeletedRow(error)) return refuse(http, missing("item"));
    // The route's pattern, since a real path or query may hold a code.
    runtime.log.error({ err: error, method: http.req.method, route: routePath(http) }, "request failed");
    return refuse(http, unavailable());
  });
  return app;
}
