import type { OpenAPIHono } from "@hono/zod-openapi";
import { anyId } from "@watch/shared/contracts/ids";
import { t } from "@watch/shared/i18n/translate";
import { sizes } from "@watch/shared/limits";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { z } from "zod";
import type { Authentication } from "#platform/authentication";
import { missing, tooLarge, badRequest, validate } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { logUndeclaredErrors } from "./declared-errors";
import { documentEndpoint } from "./openapi";
import type { HttpEnv, Route } from "./route";
import { inUploadQueue } from "./upload-queue";

function limitBody(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw tooLarge(
        t("That is too large to send. The limit is {size} MB.", { size: Math.round(maxSize / 1024 / 1024) }),
      );
    },
  });
}

function readParams(http: Context): Record<string, string> {
  return Object.fromEntries(
    Object.entries(http.req.param()).map(([name, value]) => {
      const parsed = anyId.safeParse(value);
      if (!parsed.success) throw missing();
      return [name, parsed.data];
    }),
  );
}

async function readJson(http: Context): Promise<unknown> {
  try {
    return JSON.parse((await http.req.text()) || "{}");
  } catch {
    throw badRequest("not_json", t("The request's body is not valid JSON."));
  }
}

export function mountRoute(
  app: OpenAPIHono<HttpEnv>,
  runtime: Runtime,
  authentication: Authentication,
  route: Route,
): void {
  const { endpoint } = route;
  app.openAPIRegistry.registerPath(documentEndpoint(endpoint));
  app.on(endpoint.method, endpoint.path, logUndeclaredErrors(endpoint, runtime.log));
  if (endpoint.upload || endpoint.body) {
    app.on(endpoint.method, endpoint.path, limitBody(endpoint.upload?.maxBytes ?? sizes.jsonBodyBytes));
  }

  const responseSchema = endpoint.response && z.compile(endpoint.response);

  app.on(endpoint.method, endpoint.path, async (http) => {
    const token = http.req.header("authorization")?.replace(/^Bearer +/i, "");
    const linkHolder =
      endpoint.byLink &&
      (await authentication.identifyByLink(runtime, token, http.req.param("id")?.toLowerCase()));
    const caller = endpoint.open
      ? undefined
      : (linkHolder ?? (await authentication.identify(runtime, token, endpoint)));
    const handle = async (): Promise<unknown> =>
      route.handle({
        ...caller,
        runtime,
        http,
        params: readParams(http),
        query: endpoint.query && validate(endpoint.query, http.req.query()),
        body: endpoint.body && validate(endpoint.body, await readJson(http)),
      });
    const result = await (endpoint.upload ? inUploadQueue(http, handle) : handle());
    if (result instanceof Response) return result;
    if (!responseSchema) return http.body(null, 204);
    // Parsing drops whatever the contract does not name, so a stray column cannot leak.
    return http.json(responseSchema.parse(result), endpoint.status ?? 200);
  });
}
