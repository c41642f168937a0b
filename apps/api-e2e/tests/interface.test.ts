// The promises to other programs, tried with the smallest bodies and without our own client.
import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { reportBy, reportFields } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const { anna, bo, group } = await street(server);
const groupIds = [group.id];
const report = await reportBy(anna, [group]);
const period = { startsAt: "2030-01-01T10:00:00+01:00", endsAt: "2030-01-01T11:00:00+01:00" };

test.each([
  [
    "/groups",
    { name: "Mill Road", type: "other" },
    "name description type inviteCode createdBy archived pinnedNotice createdAt role",
  ],
  [
    "/reports",
    reportFields([group]),
    "authorId groupIds category description occurredAt lat lng photoUrls status createdAt updatedAt",
  ],
  [`/reports/${report.id}/comments`, { text: "Seen" }, "reportId authorId text createdAt"],
  [
    "/alerts",
    { kind: "fire", groupIds },
    "senderId groupIds kind lat lng accuracyM status createdAt resolvedAt reach",
  ],
  ["/alarm-notices", { groupIds }, "ownerId groupIds status note createdAt updatedAt"],
  [
    "/events",
    { title: "Meeting", type: "meeting", ...period },
    "ownerId title type startsAt endsAt note visibleGroupIds visibleUserIds",
  ],
  ["/checklists", { title: "Locks" }, "ownerId title sharedUserIds updatedAt items"],
])(
  "create %# has its fields, is listed once however often it is sent, and keeps its id",
  async (path, fields, names) => {
    const body = { ...fields, id: randomUUID() };
    const [first, second] = await Promise.all([ok(anna.post(path, body)), ok(anna.post(path, body))]);
    expect(first).toContainKeys(names.split(" "));
    expect([first.id, second.id]).toEqual([body.id, body.id]);
    expect((await bo.post(path, body)).status).toBe(409);
    expect((await ok(anna.get(path))).items.filter(({ id }) => id === body.id)).toHaveLength(1);
  },
);

test.each([
  ["a group", "/groups", { name: "Mill Road", type: "other" }],
  ["a comment", `/reports/${report.id}/comments`, { text: "Seen" }],
  ["an event", "/events", { title: "In Spain", type: "away", visibleGroupIds: groupIds, ...period }],
  ["a checklist", "/checklists", { title: "Locks" }],
])("a late repeat does not bring back %s that has been deleted", async (_, path, fields) => {
  const { id } = await ok(anna.post(path, fields));
  await ok(anna.delete(`${path}/${id}`));
  expect((await anna.post(path, { ...fields, id })).status).toBe(404);
  expect((await ok(anna.get(path))).items.map((item) => item.id)).not.toContain(id);
});

test("of two people who race for an id, one gets it, and the other cannot have it after its deletion", async () => {
  const body = { id: randomUUID(), title: "Locks" };
  const statuses = await Promise.all(
    [anna, bo].map(async (each) => (await each.post("/checklists", body)).status),
  );
  const [winner, loser] = statuses[0] === 409 ? [bo, anna] : [anna, bo];
  expect(statuses.filter((status) => status === 409)).toHaveLength(1);
  await ok(winner.delete(`/checklists/${body.id}`));
  expect((await loser.post("/checklists", body)).status).toBe(409);
});

test("a group cannot take the id of a direct chat", async () => {
  const { id } = await ok(anna.post("/conversations", { userIds: [bo.id] }));
  expect((await bo.post("/groups", { id, name: "Mill Road", type: "other" })).status).toBe(409);
});

test("every list pages one by one to its end, and refuses a malformed cursor or limit", async () => {
  const alert = (await ok(anna.get("/alerts"))).items[0];
  const notice = await ok(
    anna.post(`/groups/${group.id}/announcements`, { title: "Water", text: "Off at nine" }),
  );
  const ids = {
    announcements: notice.id,
    groups: group.id,
    conversations: group.id,
    reports: report.id,
    alerts: alert.id,
  };
  const { paths } = await ok(anna.get("/openapi.json"));
  const lists = Object.keys(paths)
    .filter(
      (path) => paths[path].get?.responses[200].content["application/json"]?.schema.properties?.nextCursor,
    )
    .map((path) => path.replace("{id}", ids[path.split("/")[1]]));
  expect(lists.length).toBeGreaterThan(20);

  await server.catchUp();
  for (const path of lists) {
    for (const query of ["cursor=nonsense", "limit=0", "limit=201", "limit=many", "limit=1.5"]) {
      expect([path, query, (await anna.get(`${path}?${query}`)).status]).toEqual([path, query, 422]);
    }
    const paged = [];
    for (let query = ""; query !== null;) {
      const { items, nextCursor } = await ok(anna.get(`${path}?limit=1${query}`));
      expect(items.length).toBeLessThanOrEqual(1);
      paged.push(...items);
      query = nextCursor && `&cursor=${nextCursor}`;
    }
    expect({ path, items: paged }).toEqual({ path, items: (await ok(anna.get(`${path}?limit=200`))).items });
  }
});

test("lines that one socket sends without waiting arrive trimmed and in order", async () => {
  const [mine, theirs] = await Promise.all([listen(anna), listen(bo)]);
  const texts = Array.from({ length: 30 }, (_, index) => `Line ${index}`);
  for (const text of texts) mine.socket.emit("message:send", { conversationId: group.id, text: ` ${text} ` });
  await eventually(() => theirs.received("message:new").length === texts.length);
  expect(theirs.received("message:new").map(({ text }) => text)).toEqual(texts);
});

test("sockets that connect while their session ends are refused or closed", async () => {
  for (let round = 0; round < 10; round++) {
    const { refreshToken, ...cai } = await signUp(server, "Cai");
    const connecting = Array.from({ length: 10 }, () => listen(cai).catch(() => null));
    await Promise.race(connecting);
    await ok(visitor(server).post("/auth/sign-out", { refreshToken }));
    const phones = await Promise.all(connecting);
    expect(await eventually(() => phones.every((phone) => !phone?.socket.connected))).toBe(true);
  }
});
