import { expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import { street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const anyone = visitor(server);

async function column(viewer, path, field) {
  const { items } = await ok(viewer.get(path));
  return Object.fromEntries(items.map((item) => [item.displayName, item[field]]));
}

async function startNightWatch(person) {
  const { socket } = await listen(person);
  socket.emit("night-watch:set", true);
  await eventually(async () => (await ok(person.get("/me/reach"))).ways.includes("night_watch"));
  return socket;
}

test("only what would ring now counts: a listening ntfy, and a connected Night watch", async () => {
  const { anna, bo, cai, group } = await street(server);
  const canBeWoken = async () => (await ok(anna.get(`/groups/${group.id}/summary`))).canBeWoken;
  const { url } = (await ok(bo.put("/me/ntfy"))).subscription;
  await listen(anna);
  expect(await ok(bo.get("/me/reach"))).toEqual({ ways: [], failing: [], getsMail: true });
  expect(await canBeWoken()).toBe(0);

  const stream = new AbortController();
  await fetch(`${url}/json`, { signal: stream.signal });
  const socket = await startNightWatch(cai);
  await eventually(async () => (await canBeWoken()) === 2);
  const roster = `/groups/${group.id}/roster`;
  expect(await column(anna, roster, "waysToWake")).toEqual({ Anna: [], Bo: ["ntfy"], Cai: ["night_watch"] });
  expect(await column(anna, `${roster}?only=cannot_be_woken`, "waysToWake")).toEqual({ Anna: [] });
  expect(JSON.stringify(await ok(bo.get(`/groups/${group.id}/members`)))).not.toContain("waysToWake");

  stream.abort();
  socket.close();
  await eventually(async () => (await canBeWoken()) === 1);
  await server.skip(3 * 60_000);
  expect(await canBeWoken()).toBe(0);
});

test("a blocked coordinator is not shown that someone is on Night watch", async () => {
  const { anna, bo, group } = await street(server);
  await startNightWatch(bo);
  await ok(bo.put(`/me/blocks/${anna.id}`, {}));
  expect((await column(anna, `/groups/${group.id}/roster`, "waysToWake")).Bo).toEqual([]);
  expect((await ok(anna.get(`/groups/${group.id}/summary`))).canBeWoken).toBe(0);
});

test("a reminder goes to those who cannot be woken, once a day, and by mail if it stays unread", async () => {
  const { anna, bo, cai, group } = await street(server);
  const remind = () => anna.post(`/groups/${group.id}/reach-reminders`);
  const pathsOf = async (person) => (await ok(person.get("/notices"))).items.map(({ path }) => path);
  await startNightWatch(cai);
  expect(await ok(remind())).toEqual({ reminded: 1 });
  expect((await remind()).status).toBe(429);
  await server.catchUp();
  expect(await pathsOf(bo)).toContain("/settings/alert-reach");
  expect(await pathsOf(cai)).not.toContain("/settings/alert-reach");
  await server.skip(6 * 60_000);
  expect((await server.mailbox.next(bo.email)).text).toContain("/settings/alert-reach");
});

test("a drill records the channel of the link that was answered, and opening the app later changes nothing", async () => {
  const { anna, bo, cai, group } = await street(server);
  const { topic } = (await ok(cai.put("/me/ntfy"))).subscription;
  const drill = await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire" }));
  const responses = `/alerts/${drill.id}/responses`;
  const keyIn = (text) => /\/a\/(\w+)/.exec(text)[1];

  await anyone.post(`/a/${keyIn((await server.mailbox.next(bo.email)).text)}?give=coming`);
  await server.catchUp();
  const key = keyIn(String(await ok(anyone.get(`/${topic}/json?poll=1`))));
  const { accessToken } = await ok(anyone.post("/auth/alert-link", { key }));
  await ok(visitor(server, accessToken).post(responses, { status: "seen" }));
  for (const person of [bo, cai]) await ok(person.post(responses, { status: "cannot_help" }));

  const channels = { Bo: "mail", Cai: "ntfy" };
  expect(await column(anna, responses, "reachedBy")).toEqual(channels);
  expect(await column(anna, `/groups/${group.id}/roster`, "lastReach")).toMatchObject(channels);
});

test("an app counts only if it had the drill before the mail went", async () => {
  const { anna, bo, cai, group } = await street(server);
  await listen(bo);
  const drill = await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire" }));
  const responses = `/alerts/${drill.id}/responses`;
  await ok(bo.post(responses, { status: "delivered" }));
  await server.skip(60_000);
  await ok(cai.post(responses, { status: "seen" }));
  expect(await column(anna, responses, "reachedBy")).toEqual({ Bo: "app", Cai: "mail" });
});
