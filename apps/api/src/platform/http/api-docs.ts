import { serveStatic } from "@hono/node-server/serve-static";
import type { OpenAPIHono } from "@hono/zod-openapi";
import { Scalar } from "@scalar/hono-api-reference";
import { bundledFiles } from "#platform/bundled-files";
import type { HttpEnv } from "./route";

export function mountApiDocs(app: OpenAPIHono<HttpEnv>): void {
  app.openAPIRegistry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  let document: object | undefined;
  app.get("/openapi.json", (http) => {
    document ??= app.getOpenAPI31Document({
      openapi: "3.1.0",
      info: { title: "Neighbourhood Watch", version: "1" },
    });
    return http.json(document);
  });
  app.get("/docs/scalar.js", serveStatic({ path: bundledFiles.scalarScript }));
  app.get(
    "/docs",
    Scalar({
      url: "/openapi.json",
      pageTitle: "Neighbourhood Watch API",
      cdn: "/docs/scalar.js",
      withDefaultFonts: false,
      telemetry: false,
      agent: { disabled: true },
    }),
  );
}
