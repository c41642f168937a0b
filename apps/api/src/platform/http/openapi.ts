import type { RouteConfig } from "@hono/zod-openapi";
import { type Endpoint, errorMeanings, errorStatusesOf } from "@watch/shared/contracts/endpoint";
import { anyId } from "@watch/shared/contracts/ids";
import { problem } from "@watch/shared/contracts/problem";
import { z } from "zod";

const bytes = { schema: { type: "string", format: "binary" } } as const;
const methods = { GET: "get", POST: "post", PUT: "put", PATCH: "patch", DELETE: "delete" } as const;
const pathParameter = /:(\w+)/g;
const namedProblem = problem.meta({ id: "Problem" });

function success({ response: responseSchema, download, status }: Endpoint): RouteConfig["responses"] {
  if (download) return { 200: { description: "The file", content: { [download]: bytes } } };
  if (!responseSchema) return { 204: { description: "Done" } };
  return {
    [status ?? 200]: { description: "Done", content: { "application/json": { schema: responseSchema } } },
  };
}

function failures(endpoint: Endpoint): RouteConfig["responses"] {
  const content = { "application/json": { schema: namedProblem } };
  return Object.fromEntries(
    errorStatusesOf(endpoint).map((status) => [status, { description: errorMeanings[status], content }]),
  );
}

export function documentEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, open, query, body, upload } = endpoint;
  const params = Object.fromEntries([...path.matchAll(pathParameter)].map(([, name]) => [name, anyId]));
  const content = upload ? { [upload.mediaType]: bytes } : body && { "application/json": { schema: body } };
  return {
    method: methods[method],
    path: path.replace(pathParameter, "{$1}"),
    summary,
    tags: path.split("/").slice(1, 2),
    security: open ? [] : [{ accessToken: [] }],
    request: { params: z.object(params), query, body: content && { content } },
    responses: { ...success(endpoint), ...failures(endpoint) },
  };
}
