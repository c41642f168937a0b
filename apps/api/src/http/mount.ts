import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Endpoint } from "@watch/shared/contracts/endpoint";
import { id } from "@watch/shared/contracts/fields";
import { sizes } from "@watch/shared/rules/limits";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { z } from "zod";
import { identify } from "../auth/sessions";
import { missing, tooLarge, unreadable, validate } from "../errors";
import type { Runtime } from "../runtime";
import { documentEndpoint } from "./openapi";
import type { HttpEnv, Route } from "./route";

function limitBody({ upload }: Endpoint): MiddlewareHandler {
  const maxSize = upload?.maxBytes ?? sizes.jsonBodyBytes;
  return bodyLimit({
    maxSize,
    onError: () => {
      throw tooLarge(`That is too large to send. The limit is ${Math.round(maxSize / 1024 / 1024)} MB.`);
    },
  });
}

function readParams(http: Context): Record<string, string> {
  return Object.fromEntries(
    Object.entries(http.req.param()).map(([name, value]) => {
      const parsed = id.safeParse(value);
      if (!parsed.success) throw missing("item");
      return [name, parsed.data];
    }),
  );
}

async function readJson(http: Context): Promise<unknown> {
  try {
    return JSON.parse((await http.req.text()) || "{}");
  } catch {
    throw unreadable("not_json", "The request's body is not valid JSON.");
  }
}

export function mountRoute(app: OpenAPIHono<HttpEnv>, runtime: Runtime, route: Route): void {
  const { endpoint } = route;
  app.openAPIRegistry.registerPath(documentEndpoint(endpoint));
  if (endpoint.body ?? endpoint.upload) app.on(endpoint.method, endpoint.path, limitBody(endpoint));

  const answer = endpoint.answer && z.compile(endpoint.answer);

  app.on(endpoint.method, endpoint.path, async (http) => {
    const token = http.req.header("authorization")?.replace(/^Bearer +/i, "");
    const caller = endpoint.open ? undefined : await identify(runtime, token, endpoint);
    const reply = await route.handle({
      ...caller,
      runtime,
      http,
      params: readParams(http),
      query: endpoint.query && validate(endpoint.query, http.req.query()),
      body: endpoint.body && validate(endpoint.body, await readJson(http)),
    });
    if (reply instanceof Response) return reply;
    if (!answer) return http.body(null, 204);
    // Parsing drops whatever the contract does not name, so a stray column cannot leak.
    return http.json(answer.parse(reply), endpoint.status ?? 200, { "cache-control": "no-store" });
  });
}
