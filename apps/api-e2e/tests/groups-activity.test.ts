import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { chatMessages } from "@watch/api/features/chat/tables";
import { nextSeq } from "@watch/api/platform/db/sequence";
import { apiQuery } from "@watch/client-core/platform/query/queries";
import { startSession } from "@watch/client-core/start";
import { groupApi } from "@watch/shared/contracts/groups";
import { sizes } from "@watch/shared/limits";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import { QueryObserver } from "@tanstack/react-query";
import { fire, street } from "./alert-scene";
import { cast, noticesFor } from "./group-scenes";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

function report(author, group) {
  const fields = { category: "theft", description: "A bicycle was taken.", lat: 59.3, lng: 18 };
  return ok(
    author.post("/reports", { ...fields, occurredAt: new Date().toISOString(), groupIds: [group.id] }),
  );
}

async function say(author, group) {
  const { socket } = await listen(author);
  expect(await socket.emitWithAck("message:send", { conversationId: group.id, text: "Hello" })).toMatchObject(
    { ok: true },
  );
}

test("nothing that follows a removal reaches the person's sockets, notices or mail, even after reconnecting", async () => {
  const { anna, bo, cai, group } = await street(server);
  const [cais, ...bos] = await Promise.all([listen(cai), listen(bo), listen(bo)]);
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  bos.push(await listen(bo));
  const before = { notices: await noticesFor(server, bo), mails: server.mailbox.to(bo.email).length };

  await say(anna, group);
  const { id: reportId } = await report(anna, group);
  const { id: alertId } = await fire(anna, [group]);
  await server.skip(60_000);
  for (const event of ["message:new", "report:new", "alert:new"]) await cais.waitFor(event);

  // A socket keeps its order, so whatever was sent to it has come before this does.
  await ok(bo.patch("/me", { displayName: "Bo" }));
  for (const device of bos) {
    await device.waitFor("stale", ({ paths }) => paths.includes("/me"));
    const isAboutRemoval = ({ name, payload }) => name === "stale" || payload.topic === "group";
    expect(device.events.filter((event) => !isAboutRemoval(event))).toEqual([]);
  }
  expect({ notices: await noticesFor(server, bo), mails: server.mailbox.to(bo.email).length }).toEqual(
    before,
  );
  for (const path of [
    `/groups/${group.id}/feed`,
    `/conversations/${group.id}/messages`,
    `/reports/${reportId}`,
    `/alerts/${alertId}`,
  ]) {
    expect([403, 404]).toContain((await bo.get(path)).status);
  }
});

test("a removed member's app forgets its copy of the group", async () => {
  const { anna, bo, group } = await street(server);
  const device = fakeDevice(bo);
  const session = startSession(device, server.url);
  try {
    const account = await eventually(() => session.state.getState().account ?? undefined);
    await eventually(() => account.live.status.getState() === "connected");
    const { queryClient } = account;
    const myGroups = apiQuery(account, groupApi.list, { query: { limit: sizes.groupsPerPerson } });
    new QueryObserver(queryClient, myGroups).subscribe(() => {});
    await queryClient.fetchQuery(apiQuery(account, groupApi.members, { params: { id: group.id } }));
    const holds = (words) => [...device.storage.entries.values()].join().includes(words);
    await eventually(() => holds("Anna") && holds(group.name));

    await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
    await eventually(() => !holds("Anna") && !holds(group.name));
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain("Anna");
  } finally {
    session.stop();
  }
});

test("unread counts leave out one's own items and those from before joining, and stop at 100", async () => {
  const { anna, bo, group } = await street(server);
  const unread = async (person) => (await ok(person.get("/groups"))).items[0].unread;
  await report(anna, group);
  await fire(anna, [group]);
  await say(anna, group);
  const [dan] = await cast(server, "Dan");
  await ok(dan.post("/groups/join", { code: group.inviteCode }));
  expect(await unread(bo)).toEqual({ feed: 2, chat: 1 });
  for (const person of [anna, dan]) expect(await unread(person)).toEqual({ feed: 0, chat: 0 });

  const line = {
    conversationId: group.id,
    seq: nextSeq,
    authorId: anna.id,
    text: "More",
    createdAt: new Date(),
  };
  await server.runtime.db
    .insert(chatMessages)
    .values(Array.from({ length: 150 }, () => ({ ...line, id: randomUUID() })));
  expect((await unread(bo)).chat).toBe(100);
});

test("the roster says whom the last alert reached, and does not blame its sender or a later joiner", async () => {
  const { anna, bo, group } = await street(server);
  const reach = async (query = "") => {
    const { items } = await ok(anna.get(`/groups/${group.id}/roster${query}`));
    return Object.fromEntries(items.map(({ displayName, lastReach }) => [displayName, lastReach]));
  };
  const [dan, eva] = await cast(server, "Dan", "Eva");
  await ok(dan.post("/groups/join", { code: group.inviteCode }));
  expect(new Set(Object.values(await reach()))).toEqual(new Set(["untested"]));

  await listen(bo);
  server.mailbox.gate = (address) => (address === dan.email ? 550 : undefined);
  const { id } = await fire(anna, [group]);
  await ok(bo.post(`/alerts/${id}/responses`, { status: "delivered" }));
  await ok(eva.post("/groups/join", { code: group.inviteCode }));
  await server.skip(60_000);
  expect(await reach()).toEqual({ Anna: "untested", Bo: "app", Cai: "mail", Dan: "missed", Eva: "untested" });
  expect(Object.keys(await reach("?only=missed"))).toEqual(["Cai", "Dan"]);
});
