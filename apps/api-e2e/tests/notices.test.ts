import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

async function noticesOf(person) {
  await server.catchUp();
  return (await ok(person.get("/notices"))).items.filter(({ topic }) => topic !== "group");
}

test("toggles silence a group's chat, and nothing silences an alert", async () => {
  const { anna, bo, cai, group } = await street(server);
  await ok(
    bo.patch(`/groups/${group.id}/notifications`, {
      notifyChat: false,
      notifyReports: false,
      notifyAlarms: false,
    }),
  );
  const { socket } = await listen(anna);
  for (const text of ["One", "Two"])
    await socket.emitWithAck("message:send", { conversationId: group.id, text });
  await server.catchUp();
  await fire(anna, [group]);

  expect((await noticesOf(bo)).map(({ topic }) => topic)).toEqual(["alert"]);
  expect((await noticesOf(cai)).map(({ topic }) => topic)).toEqual(["alert", "chat"]);
  expect(await noticesOf(anna)).toEqual([]);
  expect((await ok(bo.get("/me/notifications"))).items).toMatchObject([
    { groupId: group.id, notifyChat: false },
  ]);
});

test("notices are unread until marked, and go with the membership or after 30 days", async () => {
  const { anna, bo, cai, group } = await street(server);
  await fire(anna, [group]);
  expect(await noticesOf(bo)).toMatchObject([{ title: "Fire: Anna needs help", read: false }]);
  await ok(bo.post("/notices/read"));
  expect(await noticesOf(bo)).toMatchObject([{ read: true }]);

  await ok(anna.delete(`/groups/${group.id}/members/${cai.id}`));
  expect(await noticesOf(cai)).toEqual([]);
  await server.skip(13 * 3_600_000);
  await server.skip(30 * 24 * 3_600_000);
  expect(await noticesOf(bo)).toEqual([]);
});

test("a test alert goes to its asker alone, by notice and by mail, after the delay", async () => {
  const { anna, bo } = await street(server);
  expect(await ok(bo.post("/me/test-alert", { inSeconds: 100 }))).toEqual({ mail: "queued" });
  expect(await noticesOf(bo)).toEqual([]);
  await server.skip(100_000);
  expect(await noticesOf(bo)).toMatchObject([{ topic: "alert", rings: true }]);
  expect(server.mailbox.to(bo.email).at(-1).subject).toContain("Test alert");
  expect(await noticesOf(anna)).toEqual([]);
});
