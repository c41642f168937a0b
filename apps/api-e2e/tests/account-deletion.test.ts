import { expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { sql } from "drizzle-orm";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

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
