import type { OpenAPIHono } from "@hono/zod-openapi";
import { anyId } from "@watch/shared/contracts/ids";
import { sizes } from "@watch/shared/limits";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import readBody, { type RawBodyError } from "raw-body";
import { z } from "zod";
import type { Authentication } from "#platform/authentication";
import { missing, type HttpError, tooLarge, badRequest, validate } from "#platform/errors";
import type { Runtime } from "#platform/runtime";
import { logUndeclaredErrors } from "./declared-errors";
import { jsonResponse, pageHeaders } from "./headers";
import { documentEndpoint } from "./openapi";
import type { HttpEnv, Route } from "./route";

function overLimit(bytes: number): HttpError {
  return tooLarge(`That is too large to send. The limit is ${Math.round(bytes / 1024 / 1024)} MB.`);
}

function limitUpload(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: () => {
      throw overLimit(maxSize);
    },
  });
}

function readParams(http: Context): Record<string, string> {
  return Object.fromEntries(
    Object.entries(http.req.param()).map(([name, value]) => {
      const parsed = anyId.safeParse(value);
      if (!parsed.success) throw missing("item");
      return [name, parsed.data];
    }),
  );
}

/** From Node's own stream, since wrapping that in a web request takes longer than storing an alert. */
async function readJson({ env: { incoming } }: Context<HttpEnv>): Promise<unknown> {
  const limits = { length: incoming.headers["content-length"], limit: sizes.jsonBodyBytes };
  try {
    return JSON.parse((await readBody(incoming, { ...limits, encoding: "utf8" })) || "{}");
  } catch (error) {
    if ((error as RawBodyError).status === 413) throw overLimit(limits.limit);
    throw badRequest("not_json", "The request's body is not valid JSON.");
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
  if (endpoint.upload) app.on(endpoint.method, endpoint.path, limitUpload(endpoint.upload.maxBytes));
  if (endpoint.download) app.on(endpoint.method, endpoint.path, pageHeaders(runtime.clock));

  const responseSchema = endpoint.response && z.compile(endpoint.response);

  app.on(endpoint.method, endpoint.path, async (http) => {
    const token = http.req.header("authorization")?.replace(/^Bearer +/i, "");
    const caller = endpoint.open ? undefined : await authentication.identify(runtime, token, endpoint);
    const reply = await route.handle({
      ...caller,
      runtime,
      http,
      params: readParams(http),
      query: endpoint.query && validate(endpoint.query, http.req.query()),
      body: endpoint.body && validate(endpoint.body, await readJson(http)),
    });
    if (reply instanceof Response) return reply;
    if (!responseSchema) return jsonResponse(runtime.clock, 204);
    // Parsing drops whatever the contract does not name, so a stray column cannot leak.
    return jsonResponse(runtime.clock, endpoint.status ?? 200, responseSchema.parse(reply));
  });
}
