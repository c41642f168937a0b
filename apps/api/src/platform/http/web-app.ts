import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { screenPath, webLink } from "@watch/shared/contracts/screens";
import type { Hono } from "hono";
import { bundledFiles } from "#platform/bundled-files";
import type { HttpEnv } from "./route";

const hashedFile = /^\/app\/(_expo\/static|assets)\//;

/** Both reach outside their default scope, /app/. Home's address is /app. */
const workerScopes: Record<string, string> = { "/app/offline.js": "/app", "/app/bare-address.js": "/" };

function cachingOf(path: string): string {
  if (hashedFile.test(path)) return "public, max-age=31536000, immutable";
  // A browser asks for the icons again at every change of screen.
  return /^\/app\/(favicon\.ico|icons\/)/.test(path) ? "public, max-age=604800" : "no-cache";
}

export function mountWebApp(app: Hono<HttpEnv>): void {
  app.get("/", (http) => http.redirect("/app/"));
  app.get("/join/:code", (http) =>
    http.redirect(webLink("", screenPath("Join", http.req.param())) + new URL(http.req.url).search),
  );

  const appPage = serveStatic({ path: join(bundledFiles.webApp, "index.html") });
  app.get(
    "/app/*",
    async (http, next) => {
      await next();
      http.header("cache-control", http.res.ok ? cachingOf(http.req.path) : "no-cache");
      const scope = workerScopes[http.req.path];
      if (scope) http.header("service-worker-allowed", scope);
    },
    serveStatic({
      root: bundledFiles.webApp,
      rewriteRequestPath: (path) => path.slice("/app".length),
      precompressed: true,
    }),
    (http, next) => (hashedFile.test(http.req.path) ? next() : appPage(http, next)),
  );
}
