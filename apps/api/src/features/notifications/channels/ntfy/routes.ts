import type { Hono } from "hono";
import type { HttpEnv } from "#platform/http/route";
import type { Runtime } from "#platform/runtime";
import { authoriseTopics, subscribe } from "./subscribe";
import { topicPrefix } from "./topics";

const topicsPath = `/:topics{${topicPrefix}[^/]+}`;

/** The subscribing half of ntfy's API. Its shapes are ntfy's own, and the secret topic is the only credential. */
export function mountNtfy(app: Hono<HttpEnv>, runtime: Runtime): void {
  app.get(`${topicsPath}/auth`, async (http) => {
    await authoriseTopics(runtime, http.req.param("topics"));
    return http.json({ success: true });
  });
  app.get(`${topicsPath}/json`, async (http) => {
    const topics = await authoriseTopics(runtime, http.req.param("topics"));
    const { since, poll = "" } = http.req.query();
    const lines = subscribe(runtime, topics, {
      since,
      poll: ["1", "yes", "true"].includes(poll),
      cutOff: () => void http.env.outgoing.destroy(),
    });
    return http.body(lines, 200, {
      "content-type": "application/x-ndjson; charset=utf-8",
      "transfer-encoding": "chunked",
      "cache-control": "no-store",
      // Or nginx holds the lines back.
      "x-accel-buffering": "no",
    });
  });
}
