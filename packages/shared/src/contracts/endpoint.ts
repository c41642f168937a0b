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
