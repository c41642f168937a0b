import { serveStatic } from "@hono/node-server/serve-static";
import { screenPath, webLink } from "@watch/shared/contracts/screens";
import type { Hono } from "hono";
import { compress } from "hono/compress";
import { bundledFiles } from "#platform/bundled-files";
import { appPage, manifest } from "./app-page";
import type { HttpEnv } from "./route";

const hashedFile = /^\/app\/(_expo\/static|assets|languages)\//;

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

  app.get("/app/manifest.webmanifest", (http) =>
    http.json(manifest(), 200, { "content-type": "application/manifest+json" }),
  );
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
      // The built page is not served as it is.
      index: "none",
    }),
    compress(),
    async (http, next) => (hashedFile.test(http.req.path) ? next() : http.html(await appPage())),
  );
}
