import { expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { sql } from "drizzle-orm";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";
import { reportBy } from "@watch/test-utils/reports";

const server = await serverForSuite();

async function everythingStored() {
  const { rows } = await server.runtime.db.execute(sql`
    select query_to_xml(format('select * from %I', tablename), true, false, '')::text as rows
    from pg_tables where schemaname = 'public'`);
  return rows.map((table) => table.rows).join();
}

test("deleting an account erases the person, keeps their words as Former member, and ends their alert", async () => {
  const { anna, group } = await street(server);
  const zed = await signUp(server, "Zebedee");
  await ok(zed.post("/groups/join", { code: group.inviteCode, addressLabel: "Secretgate 9" }));
  await ok(zed.patch("/me", { areaLabel: "Secret corner", home: { street: "Secretgate 9" } }));
  await ok(zed.put("/me/ntfy"));
  await ok(zed.put("/me/push-token", { token: "Secret-installation-id" }));
  const groupIds = [group.id];
  const now = new Date().toISOString();
  const report = await ok(
    zed.post("/reports", {
      category: "theft",
      description: "A bicycle is gone",
      occurredAt: now,
      lat: 1,
      lng: 1,
      groupIds,
    }),
  );
  await ok(zed.post(`/reports/${report.id}/comments`, { text: "It was red" }));
  await ok(zed.post("/alarm-notices", { status: "triggered", note: "Secret alarm", groupIds }));
  const endsAt = new Date(Date.now() + 3_600_000).toISOString();
  await ok(
    zed.post("/events", {
      title: "Secret trip",
      type: "away",
      startsAt: now,
      endsAt,
      visibleGroupIds: groupIds,
    }),
  );
  await ok(zed.post("/checklists", { title: "Secret list", items: [{ text: "Secret item" }] }));
  const phone = await listen(zed);
  await phone.socket.emitWithAck("message:send", { conversationId: group.id, text: "Goodbye" });
  const alert = await fire(zed, [group], { lat: 59.312345, lng: 18.067891 });
  await server.catchUp();

  await ok(zed.delete("/me"));
  await server.catchUp();
  await eventually(() => phone.socket.disconnected);
  expect((await zed.get("/me")).status).toBe(401);

  const former = { authorName: "Former member" };
  expect(await ok(anna.get(`/reports/${report.id}`))).toMatchObject({
    ...former,
    description: "A bicycle is gone",
  });
  expect((await ok(anna.get(`/reports/${report.id}/comments`))).items).toMatchObject([former]);
  expect((await ok(anna.get(`/conversations/${group.id}/messages`))).items).toMatchObject([
    { ...former, text: "Goodbye" },
  ]);
  expect(await ok(anna.get(`/alerts/${alert.id}`))).toMatchObject({
    outcome: "unconfirmed",
    senderName: "Former member",
  });
  expect(await everythingStored()).not.toMatch(new RegExp(`Secret|Zebedee|59\\.312|${zed.email}`));
});

test("the last coordinator must hand over first", async () => {
  const { anna, bo, group } = await street(server);
  expect(await anna.delete("/me")).toMatchObject({
    status: 409,
    body: { code: "last_coordinator", groupIds: [group.id] },
  });
  await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { role: "coordinator" }));
  await ok(anna.delete("/me"));
  expect((await ok(bo.get(`/groups/${group.id}`))).memberCount).toBe(2);
});

test("a notice that is still waiting when its author goes is dropped, and their name with it", async () => {
  const { anna, group } = await street(server);
  const yolanda = await signUp(server, "Yolanda");
  await ok(yolanda.post("/groups/join", { code: group.inviteCode }));
  await ok(yolanda.post("/me/test-alert", { inSeconds: 60 }));
  const { id } = await fire(anna, [group]);
  await ok(anna.patch(`/groups/${group.id}/members/${yolanda.id}`, { role: "coordinator" }));
  await ok(yolanda.post(`/alerts/${id}/closures`, { groupId: group.id, reason: "The fire is out" }));
  await ok(yolanda.delete("/me"));
  await server.skip(60_000);
  expect(await everythingStored()).not.toContain("Yolanda");
  expect(server.logLines.join()).not.toContain("job failed");
});

// A true race in the run on PostgreSQL.
test("a deletion that races every kind of write, theirs and their neighbours', fails none of them", async () => {
  const { anna, bo, group } = await street(server);
  const groupIds = [group.id];
  const alert = await fire(anna, [group]);
  for (let round = 0; round < 8; round++) {
    const zed = await signUp(server, "Zed");
    await ok(zed.post("/groups/join", { code: group.inviteCode }));
    const report = await reportBy(zed, [group]);
    const list = await ok(bo.post("/checklists", { title: "Locks", sharedUserIds: [zed.id] }));
    const theirAlert = await fire(zed, [group]);
    const writes = [
      () => anna.post(`/reports/${report.id}/comments`, { text: "I saw it" }),
      () => bo.patch(`/checklists/${list.id}`, { sharedUserIds: [zed.id, anna.id] }),
      () => zed.post(`/alerts/${alert.id}/responses`, { status: "seen" }),
      () => anna.patch(`/reports/${report.id}`, { status: "resolved" }),
      () => bo.post(`/alerts/${theirAlert.id}/responses`, { status: "coming" }),
      () => anna.post("/conversations", { userIds: [zed.id] }),
      () => zed.post("/alarm-notices", { groupIds }),
      () => zed.post("/notices/read"),
    ].toSpliced(round, 0, () => zed.delete("/me"));
    const replies = await Promise.all(writes.map((write) => write()));
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(replies[round].status).toBe(204);
  }
});
