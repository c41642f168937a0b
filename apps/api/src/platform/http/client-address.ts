import type { Context } from "hono";
import type { Settings } from "#platform/settings";
import type { HttpEnv } from "./route";

export function clientAddress(http: Context<HttpEnv>, { trustProxy }: Settings): string {
  // The last entry is the one that our proxy wrote. A client can make up the others.
  const forwarded = trustProxy ? http.req.header("x-forwarded-for")?.split(",").at(-1)?.trim() : undefined;
  return forwarded ?? http.env.incoming.socket.remoteAddress ?? "unknown";
}
