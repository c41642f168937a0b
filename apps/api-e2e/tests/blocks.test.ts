import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { reportFields } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { noticesFor } from "./group-scenes";
import { eventFields, itemsOf, say, textsOf } from "./posting";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

const block = (blocker, blocked, options) => ok(blocker.put(`/me/blocks/${blocked.id}`, options));

test("a block is listed, keeps its choice when repeated, and ends", async () => {
  const { bo, cai, group } = await street(server);
  await say(bo, group, "Hello");
  await block(bo, cai, { receiveAlerts: false });
  await block(bo, cai);
  expect(await itemsOf(bo, "/me/blocks")).toMatchObject([
    { userId: cai.id, displayName: "Cai", receiveAlerts: false },
  ]);
  expect(await itemsOf(cai, "/me/blocks")).toEqual([]);
  expect((await bo.put(`/me/blocks/${bo.id}`)).status).toBe(422);
  expect((await bo.put(`/me/blocks/${group.id}`)).status).toBe(404);
  await ok(bo.delete(`/me/blocks/${cai.id}`));
  expect(await textsOf(cai, `/conversations/${group.id}/messages`)).toEqual(["Hello"]);
});

test("whatever the blocker does, nothing changes for a blocked coordinator", async () => {
  const { anna, bo, cai, group } = await street(server);
  const inGroup = `/groups/${group.id}`;
  await ok(anna.patch(`${inGroup}/members/${cai.id}`, { role: "coordinator" }));
  const thread = `/reports/${(await ok(cai.post("/reports", reportFields([group])))).id}/comments`;
  await block(bo, anna);
  const paths = [
    ...["", "/feed", "/summary", "/roster", "/members", "/log"].map((part) => inGroup + part),
    ...[
      "feed",
      "alerts",
      "reports",
      "alarm-notices",
      "events",
      "checklists",
      "map/pins",
      "notices",
      "unread",
      "conversations",
    ].map((list) => `/${list}`),
    `/conversations/${group.id}/messages`,
    thread,
  ];
  const everything = async () => {
    await server.catchUp();
    return Promise.all(paths.map(async (path) => [path, await ok(anna.get(path))]));
  };
  const before = await everything();
  const [annas, cais] = [await listen(anna), await listen(cai)];

  const alert = await fire(bo, [group], { lat: 59, lng: 18, note: "Hiding in the laundry room" });
  await ok(bo.patch(`/alerts/${alert.id}`, { kind: "crime" }));
  await ok(bo.post(`/alerts/${alert.id}/replies`, { text: "Hurry" }));
  await ok(cai.post(`/alerts/${alert.id}/responses`, { status: "coming" }));
  await server.catchUp();
  await ok(cai.post(`/alerts/${alert.id}/closures`, { groupId: group.id, reason: "Safe" }));
  await ok(bo.post(`/alerts/${alert.id}/resolve`));
  const report = await ok(bo.post("/reports", reportFields([group])));
  await ok(cai.post(`/reports/${report.id}/comments`, { text: "Sorry to hear" }));
  await ok(bo.patch(`/reports/${report.id}`, { status: "resolved" }));
  await ok(bo.post(thread, { text: "I saw it" }));
  await ok(bo.post("/alarm-notices", { groupIds: [group.id] }));
  await ok(bo.post("/events", { ...eventFields([group]), visibleUserIds: [anna.id] }));
  await ok(bo.post("/checklists", { title: "Moving", sharedUserIds: [anna.id] }));
  await say(bo, group, "Hello");
  await say(bo, await ok(bo.post("/conversations", { userIds: [anna.id, cai.id] })), "Hello");

  expect(await everything()).toEqual(before);
  expect(alert.reach.members).toBe(1);
  expect(cais.received("alert:new")).toHaveLength(1);
  expect(annas.events.filter(({ name }) => name !== "stale")).toEqual([]);
  expect(JSON.stringify(annas.events)).not.toMatch(new RegExp(`${alert.id}|${report.id}`));
});

test("earlier notifications and alert links end with a block", async () => {
  const { bo, cai, group } = await street(server);
  await fire(bo, [group]);
  const key = (await server.mailbox.next(cai.email)).text.match(/\/a\/(\S+)/)[1];
  await ok(cai.post("/auth/alert-link", { key }));
  expect(await itemsOf(cai, "/notices")).toHaveLength(1);
  await block(bo, cai);
  expect(await itemsOf(cai, "/notices")).toEqual([]);
  expect((await cai.post("/auth/alert-link", { key })).status).toBe(401);
});

test("the blocked person's messages look sent, and reach nothing of the blocker's", async () => {
  const { anna, bo, cai, group } = await street(server);
  await block(bo, cai);
  const phone = await listen(bo);
  const chat = await ok(cai.post("/conversations", { userIds: [bo.id] }));
  for (const where of [chat, group]) expect((await say(cai, where, "Where are you?")).ok).toBe(true);

  expect(await noticesFor(server, bo)).toEqual([]);
  expect(phone.received("message:new")).toEqual([]);
  expect(await itemsOf(bo, "/conversations")).toMatchObject([
    { id: group.id, lastLine: null, unreadCount: 0 },
  ]);
  expect(await textsOf(cai, `/conversations/${chat.id}/messages`)).toEqual(["Where are you?"]);
  expect(await textsOf(anna, `/conversations/${group.id}/messages`)).toEqual(["Where are you?"]);
});

test.each([true, false])(
  "the blocker chooses their alerts (%p), and the sender cannot tell",
  async (receiveAlerts) => {
    const { anna, bo, cai, group } = await street(server);
    const first = await groupOf([cai, anna]);
    await block(bo, cai, { receiveAlerts });
    await block(bo, anna, { receiveAlerts });
    const phone = await listen(bo);
    const direct = await fire(anna, [group]);
    const { id } = await fire(cai, [first]);
    const widened = await ok(cai.patch(`/alerts/${id}`, { groupIds: [group.id] }));
    await ok(cai.post(`/alerts/${id}/replies`, { text: "Do not come in" }));
    const drill = await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire" }));
    await server.catchUp();

    expect([direct, widened, drill].map(({ reach }) => reach.members)).toEqual([2, 2, 2]);
    expect(await itemsOf(anna, `/alerts/${drill.id}/responses`)).toHaveLength(2);
    expect(await itemsOf(bo, "/alerts")).toHaveLength(receiveAlerts ? 3 : 0);
    expect(phone.received("alert:new")).toHaveLength(receiveAlerts ? 3 : 0);
    expect(phone.received("alert:reply")).toHaveLength(receiveAlerts ? 1 : 0);
  },
);

test.each(["anna", "cai"])(
  "the blocker's answer to %s's alert is in no name or count that the blocked one gets",
  async (name) => {
    const scene = await street(server);
    const { anna, bo, cai, group } = scene;
    await block(bo, cai);
    const [annas, cais] = [await listen(anna), await listen(cai)];
    const path = `/alerts/${(await fire(scene[name], [group])).id}`;
    for (const status of ["coming", "called_112"]) await ok(bo.post(`${path}/responses`, { status }));
    await ok(bo.post(`${path}/replies`, { text: "I am at the gate" }));
    await ok(scene[name].patch(path, { note: "Smoke" }));

    const hasNote = ({ note }) => note === "Smoke";
    const hidden = { helpers: [], called112Count: 0, reach: { coming: 0, seen: 0 } };
    expect(await cais.waitFor("alert:update", hasNote)).toMatchObject(hidden);
    expect(await ok(cai.get(path))).toMatchObject(hidden);
    expect(await annas.waitFor("alert:update", hasNote)).toMatchObject({
      helpers: [{ userId: bo.id }],
      called112Count: 1,
    });
    expect(await textsOf(cai, `${path}/replies`)).toEqual([]);
    expect(await itemsOf(scene[name], `${path}/responses`)).toHaveLength(name === "anna" ? 1 : 0);
    await ok(scene[name].post(`${path}/resolve`));
    await cais.waitFor("alert:update", ({ outcome }) => outcome !== null);
    expect(JSON.stringify(cais.events)).not.toContain(bo.id);
  },
);

test("an earlier alert of the blocker's looks as if it did not exist", async () => {
  const { bo, cai, group } = await street(server);
  const { id } = await fire(bo, [group]);
  await block(bo, cai);
  const { body } = await cai.get(`/alerts/${crypto.randomUUID()}`);
  expect((await cai.get(`/alerts/${id}`)).body).toEqual(body);
  expect((await cai.post(`/alerts/${id}/responses`, { status: "seen" })).body).toEqual(body);
});

test.each(["blocker", "blocked"])("deleting the %s account uncovers nothing", async (who) => {
  const { anna, bo, cai, group } = await street(server);
  await (who === "blocker" ? block(bo, cai) : block(cai, bo, { receiveAlerts: false }));
  const comments = `/reports/${(await ok(anna.post("/reports", reportFields([group])))).id}/comments`;
  const replies = `/alerts/${(await fire(anna, [group])).id}/replies`;
  const messages = `/conversations/${group.id}/messages`;
  const everything = async () => {
    await server.catchUp();
    const paths = ["/feed", "/alerts", "/events", "/notices", "/conversations", comments, replies, messages];
    return Promise.all(paths.map((path) => itemsOf(cai, path)));
  };
  const before = await everything();
  const phone = await listen(cai);

  await fire(bo, [group]);
  const report = await ok(bo.post("/reports", reportFields([group])));
  await ok(bo.post("/events", eventFields([group])));
  for (const path of [comments, replies]) await ok(bo.post(path, { text: "I am moving to Lund" }));
  await say(bo, group, "I am moving to Lund");
  await say(bo, await ok(bo.post("/conversations", { userIds: [cai.id] })), "Hello");
  await ok(bo.delete("/me"));

  expect(await everything()).toEqual(before);
  expect(phone.events.filter(({ name }) => name !== "stale")).toEqual([]);
  expect((await cai.get(`/reports/${report.id}`)).status).toBe(404);
  expect(await itemsOf(cai, "/me/blocks")).toEqual([]);
  for (const path of [comments, replies, messages])
    expect(await itemsOf(anna, path)).toMatchObject([{ authorName: "Former member" }]);
});
