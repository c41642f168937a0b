import { OpenAPIHono } from "@hono/zod-openapi";
import { routePath } from "hono/route";
import { refersToDeletedRow } from "./platform/db/conflicts";
import { missing, HttpError, unavailable } from "./platform/errors";
import { authentication, routes } from "./features";
import { mountApiDocs } from "./platform/http/api-docs";
import { jsonResponse, pageHeaders } from "./platform/http/headers";
import { mountRoute } from "./platform/http/mount";
import type { HttpEnv } from "./platform/http/route";
import { mountWebApp } from "./platform/http/web-app";
import { mountNtfy } from "./features/notifications/ntfy/routes";
import type { Runtime } from "./platform/runtime";

function refuse({ clock }: Runtime, { status, problem }: HttpError): Response {
  const answer = jsonResponse(clock, status, problem);
  if (problem.retryAfter) answer.headers.set("retry-after", String(problem.retryAfter));
  return answer;
}

export function createApp(runtime: Runtime): OpenAPIHono<HttpEnv> {
  const app = new OpenAPIHono<HttpEnv>();

  // Hono tries routes in order, and `/groups/preview` must come before `/groups/:id`.
  const paramCount = (path: string): number => path.split(":").length;
  for (const route of routes.toSorted((a, b) => paramCount(a.endpoint.path) - paramCount(b.endpoint.path))) {
    mountRoute(app, runtime, authentication, route);
  }
  app.use(pageHeaders(runtime.clock));
  mountNtfy(app, runtime);
  mountApiDocs(app);
  mountWebApp(app);

  app.notFound(() => refuse(runtime, missing("page")));
  app.onError((error, http) => {
    if (error instanceof HttpError) return refuse(runtime, error);
    // Deleted while this request was under way, such as the caller's own session.
    if (refersToDeletedRow(error)) return refuse(runtime, missing("item"));
    // The route's pattern, since a real path or query may hold a code.
    runtime.log.error({ err: error, method: http.req.method, route: routePath(http) }, "request failed");
    return refuse(runtime, unavailable());
  });
  return app;
}
