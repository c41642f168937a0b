import { alertLink } from "@watch/api/features/notifications/alert-link";
import { expect, test } from "bun:test";
import { spawn } from "node:child_process";
import { get } from "node:http";
import { createInterface } from "node:readline";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const anyone = visitor(server);
const optIn = async (person) => (await ok(person.put("/me/ntfy"))).subscription;

function linesOf(input) {
  const lines = [];
  createInterface({ input })
    .on("line", (line) => lines.push(JSON.parse(line)))
    .on("error", () => {});
  return lines;
}

async function poll(topic, since = "all") {
  await server.catchUp();
  const text = String(await ok(anyone.get(`/${topic}/json?poll=1&since=${since}`)));
  return text
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

test.skipIf(!Bun.which("ntfy"))(
  "the real ntfy client gets an alert at ringing priority, then the all-clear",
  async () => {
    const { anna, bo, group } = await street(server);
    const { url, topic } = await optIn(bo);
    const client = spawn("ntfy", ["subscribe", "--since=all", url], { stdio: ["ignore", "pipe", "ignore"] });
    try {
      const lines = linesOf(client.stdout);
      await eventually(async () => (await ok(bo.get("/me/ntfy"))).subscription.heardAt !== null);
      const { id } = await fire(anna, [group], { lat: 59.312345, lng: 18.067891 });
      await eventually(() => lines.length === 1);
      await ok(anna.post(`/alerts/${id}/resolve`));
      await eventually(() => lines.length === 2);
      expect(lines).toMatchObject([
        {
          topic,
          title: "Fire: Anna needs help",
          priority: 5,
          click: alertLink(server.runtime, id, bo.id, "ntfy"),
        },
        { title: "All clear: Anna is safe", priority: 3 },
      ]);
      expect(JSON.stringify(lines)).not.toContain("59.31");
      expect(server.logLines.join()).not.toContain(topic);
    } finally {
      client.kill();
    }
  },
);

test("a stream opens, is kept alive, and breaks off, as the ntfy app needs, once its topic is revoked", async () => {
  const { anna, bo, group } = await street(server);
  const { url, topic } = await optIn(bo);
  const response = await new Promise((resolve) =>
    get(`${url},watch-revoked-long-ago/json?since=none`, resolve),
  );
  const lines = linesOf(response);
  await server.skip(46_000);
  await eventually(() => lines.some(({ event }) => event === "keepalive"));
  expect(lines[0]).toMatchObject({ event: "open", topic });

  await ok(bo.delete("/me/ntfy"));
  await fire(anna, [group]);
  await server.skip(46_000);
  await eventually(() => response.destroyed);
  expect(response.complete).toBe(false);
  expect(lines.filter(({ event }) => event === "message")).toEqual([]);
  expect((await anyone.get(`/${topic}/auth`)).status).toBe(403);
});

test("a replay goes on from the last message, and does not ring for an alert that has ended", async () => {
  const { anna, bo, group } = await street(server);
  const { topic } = await optIn(bo);
  const { id } = await fire(anna, [group]);
  const [ring] = await poll(topic);
  expect(await poll(topic, ring.id)).toEqual([]);
  await ok(anna.post(`/alerts/${id}/resolve`));
  expect(await poll(topic)).toMatchObject([{ title: "All clear: Anna is safe" }]);
});

test("a replay does not ring for an alert that a coordinator has closed", async () => {
  const { anna, bo, cai, group } = await street(server);
  const { topic } = await optIn(bo);
  const { id } = await fire(cai, [group]);
  expect(await poll(topic)).toMatchObject([{ priority: 5 }]);
  await ok(anna.post(`/alerts/${id}/closures`, { groupId: group.id, reason: "The brigade is here" }));
  expect(await poll(topic)).toMatchObject([
    { title: "A coordinator closed Cai's alert for your group", priority: 3 },
  ]);
});

test("a replay gives no all-clear for an alert that has been reopened", async () => {
  const { anna, bo, group } = await street(server);
  const { topic } = await optIn(bo);
  const { id } = await fire(anna, [group]);
  const [ring] = await poll(topic);
  await ok(anna.post(`/alerts/${id}/resolve`));
  await server.catchUp();
  await ok(anna.post(`/alerts/${id}/reopen`));
  expect(await poll(topic, ring.id)).toMatchObject([{ title: "Fire: Anna needs help", priority: 5 }]);
});

test("an open stream gets an alert and then its ending", async () => {
  const { anna, bo, group } = await street(server);
  const { url } = await optIn(bo);
  const response = await new Promise((resolve) => get(`${url}/json`, resolve));
  const lines = linesOf(response);
  const { id } = await fire(anna, [group]);
  await eventually(() => lines.length === 2);
  await ok(anna.post(`/alerts/${id}/resolve`));
  await eventually(() => lines.length === 3);
  response.destroy();
  expect(lines).toMatchObject([{ event: "open" }, { priority: 5 }, { title: "All clear: Anna is safe" }]);
});

test("a replay rechecks membership", async () => {
  const { anna, bo, group } = await street(server);
  const { topic } = await optIn(bo);
  await fire(anna, [group]);
  expect(await poll(topic)).toHaveLength(1);
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  expect(await poll(topic)).toMatchObject([{ message: expect.stringContaining("has removed you") }]);
});

test("the topic of someone who may be hiding is silent", async () => {
  const { anna, bo, group } = await street(server);
  const { topic } = await optIn(bo);
  await fire(bo, [group], { kind: "crime" });
  await fire(anna, [group]);
  expect(await poll(topic)).toMatchObject([{ title: "Fire: Anna needs help", priority: 2 }]);
});

test("signing out revokes the topic", async () => {
  const { bo } = await street(server);
  const { topic } = await optIn(bo);
  expect(await ok(anyone.get(`/${topic}/auth`))).toEqual({ success: true });
  await ok(anyone.post("/auth/sign-out", { refreshToken: bo.refreshToken }));
  expect((await anyone.get(`/${topic}/json?poll=1`)).status).toBe(403);
});
