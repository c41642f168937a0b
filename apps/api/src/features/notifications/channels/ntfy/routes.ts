import { finished } from "node:stream";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import type { Hono } from "hono";
import type { HttpEnv } from "#platform/http/route";
import type { Runtime } from "#platform/runtime";
import { authoriseTopics, poll, subscribe } from "./subscribe";
import { topicPrefix } from "./topics";

const topicsPath = `/:topics{${topicPrefix}[^/]+}`;

const headers = {
  "content-type": "application/x-ndjson; charset=utf-8",
  "x-content-type-options": "nosniff",
  "cache-control": "no-store",
  // Or nginx holds the lines back.
  "x-accel-buffering": "no",
};

/** The subscribing half of ntfy's API. Its shapes are ntfy's own, and the secret topic is the only credential. */
export function mountNtfy(app: Hono<HttpEnv>, runtime: Runtime): void {
  app.get(`${topicsPath}/auth`, async (http) => {
    await authoriseTopics(runtime, http.req.param("topics"));
    return http.json({ success: true });
  });
  app.get(`${topicsPath}/json`, async (http) => {
    const topics = await authoriseTopics(runtime, http.req.param("topics"));
    const { since, poll: isPoll = "" } = http.req.query();
    if (["1", "yes", "true"].includes(isPoll))
      return http.body(await poll(runtime, topics, since ?? "all"), 200, headers);

    const { outgoing } = http.env;
    outgoing.writeHead(200, headers);
    const stop = subscribe(runtime, topics, since, {
      write: (json) => void outgoing.write(`${json}\n`),
      cutOff: () => void outgoing.destroy(),
    });
    finished(outgoing, stop);
    return RESPONSE_ALREADY_SENT;
  });
}
