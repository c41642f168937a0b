import type { z } from "zod";
import type { IdAfterSegment } from "./ids";

/** One HTTP call. The server's route, the app's request and the OpenAPI document all come from it. */
export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Each `:name` stands for a UUID. */
  path: string;
  summary: string;
  /** Needs no token. */
  open?: true;
  /** Also takes the token of an alert's link, for the alert that `:id` names. */
  byLink?: true;
  /** Served without waiting behind other requests. */
  urgent?: true;
  /** Defaults to 200, or to 204 when there is no response body. */
  status?: 201;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A body that is not JSON. */
  upload?: { mediaType: string; maxBytes: number };
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  download?: string;
  /** The error statuses that it can give, beyond those that `errorStatusesOf` derives from its shape. */
  errors?: readonly ErrorStatus[];
}

// For /openapi.json, and not translated.
export const errorMeanings = {
  400: "The request cannot be read, or the sign-in code is wrong",
  401: "The token is missing, expired or revoked",
  403: "The caller may not do this",
  404: "It does not exist, or has been deleted",
  409: "It conflicts with the present state; `code` says how",
  413: "The body is too large",
  422: "A field is not valid; `fields` says which",
  429: "Too many requests; wait `retryAfter` seconds",
  503: "The server cannot do this just now",
} as const;
export type ErrorStatus = keyof typeof errorMeanings;

export function errorStatusesOf({
  method,
  path,
  open,
  query,
  body,
  upload,
  errors,
}: Endpoint): ErrorStatus[] {
  const statuses = new Set<ErrorStatus>(errors).add(503);
  if (!open) statuses.add(401);
  // Any write may meet a row that was deleted while it was under way.
  if (path.includes(":") || (!open && method !== "GET")) statuses.add(404);
  if (body) statuses.add(400);
  if (body || upload) statuses.add(413);
  if (body || upload || query) statuses.add(422);
  return [...statuses];
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

type PathParams<Path extends string> = Path extends `/${infer Segment}/${infer Rest}`
  ? Rest extends `:${infer Name}/${infer Tail}`
    ? Record<Name, IdAfterSegment[Segment & keyof IdAfterSegment]> & PathParams<`/${Tail}`>
    : Rest extends `:${infer Name}`
      ? Record<Name, IdAfterSegment[Segment & keyof IdAfterSegment]>
      : PathParams<`/${Rest}`>
  : unknown;

export type ParamsOf<E extends Endpoint> = PathParams<E["path"]>;

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E["response"]>
  : E extends { download: string }
    ? ArrayBuffer
    : void;

/** What a caller supplies. */
export type InputOf<E extends Endpoint> = ([keyof ParamsOf<E>] extends [never]
  ? unknown
  : { params: ParamsOf<E> }) &
  (E extends { query: z.ZodObject } ? { query?: z.input<E["query"]> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.input<E["body"]> } : unknown) &
  (E extends { upload: object } ? { body: FormData | ArrayBuffer | Blob | string } : unknown);

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}
