import { expect, test } from "bun:test";
import { outbox } from "@watch/api/platform/outbox/tables";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { sql } from "drizzle-orm";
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

test("jobs that run twice, as after a crash, have no second effect", async () => {
  const { anna, bo, group } = await street(server);
  const { db } = server.runtime;
  await server.catchUp();
  await db.execute(sql`
    create table finished_jobs (like ${outbox});
    create rule keep_finished as on delete to ${outbox} do also insert into finished_jobs values (old.*)`);
  const phone = await listen(bo);
  const { socket } = await listen(anna);
  await fire(anna, [group]);
  for (const text of ["One", "Two"]) {
    await socket.emitWithAck("message:send", { conversationId: group.id, text });
    await server.skip(5000);
  }
  const list = await noticesOf(bo);

  await db.execute(sql`
    drop rule keep_finished on ${outbox};
    insert into ${outbox} select * from finished_jobs;
    drop table finished_jobs`);
  await server.skip(10_000);
  // Events keep their order, so a repeat would have come before this one.
  await ok(bo.post("/me/test-alert", {}));
  await phone.waitFor("notice:new", ({ title }) => title.startsWith("Test alert"));
  expect(phone.received("notice:new").map(({ topic }) => topic)).toEqual(["alert", "chat", "chat", "alert"]);
  expect((await noticesOf(bo)).slice(1)).toEqual(list);
  expect(server.mailbox.to(bo.email).filter(({ subject }) => subject.includes("needs help"))).toHaveLength(1);
});

test("an alert that a coordinator has closed is in no list or mail, unless it is open in another of their groups", async () => {
  const { anna, bo, cai, group } = await street(server);
  const other = await groupOf([anna, cai]);
  await listen(bo);
  const { id } = await fire(anna, [group, other]);
  await server.catchUp();
  await ok(anna.post(`/alerts/${id}/closures`, { groupId: group.id, reason: "The brigade is here" }));
  await server.skip(30_000);

  const closed = "A coordinator closed Anna's alert for your group";
  const mailsTo = ({ email }) =>
    server.mailbox.to(email).filter(({ subject }) => subject.includes("needs help"));
  expect(await noticesOf(bo)).toMatchObject([{ title: closed }]);
  expect(await noticesOf(cai)).toMatchObject([{ title: closed }, { title: "Fire: Anna needs help" }]);
  expect([bo, cai].map((person) => mailsTo(person).length)).toEqual([0, 1]);
});
