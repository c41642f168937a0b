import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const say = ({ socket }, conversationId, text, id) =>
  socket.emitWithAck("message:send", { conversationId, text, id });
const textsIn = async (person, id) =>
  (await ok(person.get(`/conversations/${id}/messages`))).items.map(({ text }) => text);
const chatsOf = async (person) => (await ok(person.get("/conversations"))).items;

test("every group has a chat, whose lines reach its members once and are counted until read", async () => {
  const { anna, bo, group } = await street(server);
  const [annas, bos] = [await listen(anna), await listen(bo)];
  const [chat] = await chatsOf(bo);
  expect(chat).toMatchObject({ kind: "group", groupId: group.id, title: group.name, unreadCount: 0 });

  const id = randomUUID();
  await Promise.all([say(annas, chat.id, "Hello", id), say(annas, chat.id, "Hello", id)]);
  const second = await say(annas, chat.id, " Anyone there? ");
  expect(second).toMatchObject({ ok: true, text: "Anyone there?", authorName: "Anna" });
  await bos.waitFor("message:new", (line) => line.id === second.id);
  expect(bos.received("message:new").map(({ text }) => text)).toEqual(["Hello", "Anyone there?"]);
  expect(await say(bos, chat.id, "Mine", id)).toMatchObject({ ok: false, status: 409 });

  expect(await chatsOf(bo)).toMatchObject([{ unreadCount: 2, lastLine: { id: second.id } }]);
  expect((await chatsOf(anna))[0].unreadCount).toBe(0);
  await ok(bo.post(`/conversations/${chat.id}/read`, { position: second.position }));
  expect((await chatsOf(bo))[0].unreadCount).toBe(0);
});

test("the same people always get the same direct chat, which nobody else can read or write in", async () => {
  const { anna, bo, cai } = await street(server);
  const chat = await ok(bo.post("/conversations", { userIds: [cai.id] }));
  expect(chat).toMatchObject({ kind: "direct", title: "Cai" });
  expect(await chatsOf(cai)).toHaveLength(1);
  await say(await listen(bo), chat.id, "Just us");
  expect((await chatsOf(cai))[0]).toMatchObject({ id: chat.id, title: "Bo", unreadCount: 1 });
  expect((await ok(cai.post("/conversations", { userIds: [bo.id] }))).id).toBe(chat.id);
  expect((await ok(cai.post("/conversations", { userIds: [bo.id, anna.id] }))).title).toBe("Anna, Bo");

  expect((await anna.get(`/conversations/${chat.id}/messages`)).status).toBe(403);
  expect(await say(await listen(anna), chat.id, "Hello")).toMatchObject({ ok: false, status: 403 });
});

test("a stranger cannot start a chat, and a removed member cannot go on with one", async () => {
  const { anna, bo, cai, group } = await street(server);
  const stranger = await signUp(server, "Stranger");
  expect((await stranger.post("/conversations", { userIds: [bo.id] })).status).toBe(403);

  const chat = await ok(bo.post("/conversations", { userIds: [cai.id] }));
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  const bos = await listen(bo);
  expect((await say(bos, chat.id, "Still here")).code).toBe("no_shared_group");
  expect((await say(bos, group.id, "Still here")).code).toBe("not_member");
});

test("a coordinator or the author deletes a line for good; an archived chat can only be read", async () => {
  const { anna, bo, cai, group } = await street(server);
  const bos = await listen(bo);
  const [rude, typo] = [await say(bos, group.id, "Rude"), await say(bos, group.id, "Tpyo")];
  await say(bos, group.id, "Fine");
  const remove = (person, { id }) => person.delete(`/conversations/${group.id}/messages/${id}`);
  expect((await remove(cai, rude)).status).toBe(403);
  await ok(remove(anna, rude));
  await ok(remove(bo, typo));
  await say(bos, group.id, "Rude", rude.id);

  await ok(anna.patch(`/groups/${group.id}`, { archived: true }));
  expect((await say(bos, group.id, "Too late")).code).toBe("archived");
  expect(await textsIn(cai, group.id)).toEqual(["Fine"]);
});

test("lines sent side by side page back with none lost or doubled", async () => {
  const { anna, bo, group } = await street(server);
  const phones = [await listen(anna), await listen(bo)];
  const sent = await Promise.all(
    Array.from({ length: 25 }, (_, n) => say(phones[n % 2], group.id, `Line ${n}`)),
  );
  const paged = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(
      bo.get(`/conversations/${group.id}/messages?limit=10${cursor && `&cursor=${cursor}`}`),
    );
    paged.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(sent.toSorted((a, b) => b.position - a.position).map(({ id }) => id));
});
