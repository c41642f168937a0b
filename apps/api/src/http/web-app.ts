import { join } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import type { Hono } from "hono";
import { bundledFiles } from "../bundled-files";
import type { HttpEnv } from "./route";

const hashedFile = /^\/app\/(_expo\/static|assets)\//;

export function mountWebApp(app: Hono<HttpEnv>): void {
  app.get("/", (http) => http.redirect("/app/"));
  app.get("/join/:code", (http) => http.redirect(`/app/join/${encodeURIComponent(http.req.param("code"))}`));

  const appPage = serveStatic({ path: join(bundledFiles.webApp, "index.html") });
  app.get(
    "/app/*",
    async (http, next) => {
      await next();
      const isPermanent = http.res.ok && hashedFile.test(http.req.path);
      http.header("cache-control", isPermanent ? "public, max-age=31536000, immutable" : "no-cache");
      // Home's address is /app, which a worker in /app/ may not otherwise answer for.
      if (http.req.path === "/app/offline.js") http.header("service-worker-allowed", "/app");
    },
    serveStatic({
      root: bundledFiles.webApp,
      rewriteRequestPath: (path) => path.slice("/app".length),
      precompressed: true,
    }),
    (http, next) => (hashedFile.test(http.req.path) ? next() : appPage(http, next)),
  );
}
