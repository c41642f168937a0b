import type { HttpBindings } from "@hono/node-server";
import type { ResponseOf, Endpoint, ParamsOf } from "@watch/shared/contracts/endpoint";
import type { Context } from "hono";
import type { z } from "zod";
import type { Caller, LinkCaller } from "#platform/authentication";
import type { Runtime } from "#platform/runtime";

export type HttpEnv = { Bindings: HttpBindings };

/** A request whose token and input have been checked against its endpoint. */
export type Call<E extends Endpoint> = {
  runtime: Runtime;
  params: ParamsOf<E>;
  query: E extends { query: z.ZodType } ? z.output<E["query"]> : undefined;
  body: E extends { body: z.ZodType } ? z.output<E["body"]> : undefined;
  /** For uploads and downloads. */
  http: Context<HttpEnv>;
} & (E extends { open: true } ? unknown : E extends { byLink: true } ? LinkCaller : Caller);

type Result<E extends Endpoint> = E extends { download: string } ? Response : ResponseOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle(call: object): unknown;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Result<E> | Promise<Result<E>>,
): Route {
  return { endpoint, handle };
}
