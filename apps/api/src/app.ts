import { OpenAPIHono } from "@hono/zod-openapi";
import { routePath } from "hono/route";
import { refersToDeletedRow } from "./platform/db/conflicts";
import { missing, HttpError, unavailable } from "./platform/errors";
import { authentication, routes } from "./features";
import { mountApiDocs } from "./platform/http/api-docs";
import { responseHeaders } from "./platform/http/headers";
import { mountRoute } from "./platform/http/mount";
import type { HttpEnv } from "./platform/http/route";
import { mountWebApp } from "./platform/http/web-app";
import { mountEmailUndo } from "./features/accounts/email-undo-page";
import { mountAlertLinks } from "./features/alerts/link-routes";
import { mountUnsubscribe } from "./features/notifications/channels/news/unsubscribe-page";
import { mountNtfy } from "./features/notifications/channels/ntfy/routes";
import { inRequestLanguage } from "./platform/language";
import type { Runtime } from "./platform/runtime";

function errorResponse({ status, problem }: HttpError): Response {
  const response = Response.json(problem, { status });
  if (problem.retryAfter) response.headers.set("retry-after", String(problem.retryAfter));
  return response;
}

export function createApp(runtime: Runtime): OpenAPIHono<HttpEnv> {
  const app = new OpenAPIHono<HttpEnv>();
  app.use(responseHeaders(runtime.clock), inRequestLanguage);

  // Hono tries routes in order, and `/groups/preview` must come before `/groups/:id`.
  const paramCount = (path: string): number => path.split(":").length;
  for (const route of routes.toSorted((a, b) => paramCount(a.endpoint.path) - paramCount(b.endpoint.path))) {
    mountRoute(app, runtime, authentication, route);
  }
  mountAlertLinks(app, runtime);
  mountUnsubscribe(app, runtime);
  mountEmailUndo(app, runtime);
  mountNtfy(app, runtime);
  mountApiDocs(app);
  mountWebApp(app);

  app.notFound(() => errorResponse(missing()));
  app.onError((error, http) => {
    if (error instanceof HttpError) return errorResponse(error);
    // A row was deleted while this request was under way, such as the caller's own session.
    if (refersToDeletedRow(error)) return errorResponse(missing());
    // Logs the route's pattern, since the real path or query may hold a code.
    runtime.log.error({ err: error, method: http.req.method, route: routePath(http) }, "request failed");
    return errorResponse(unavailable());
  });
  return app;
}
