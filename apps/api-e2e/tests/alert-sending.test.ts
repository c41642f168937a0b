import { describe, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { rateWindows } from "@watch/api/platform/rate-limit/tables";
import { rates } from "@watch/shared/limits";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { millisecondsInMinute } from "date-fns/constants";
import { fire, linksTo, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

describe("sending", () => {
  test("someone in two of its groups gets it once on each device, counted once, with no group's name", async () => {
    const { anna, bo, cai, group } = await street(server);
    const second = await groupOf([anna, bo], { name: "Secret Stair" });
    const devices = [await listen(bo), await listen(bo), await listen(cai)];
    const alert = await fire(anna, [group, second], { lat: 0, lng: 18.1, accuracyM: 12 });

    expect(alert).toMatchObject({ senderId: anna.id, status: "active", lat: 0, lng: 18.1, resolvedAt: null });
    expect(alert.reach).toEqual({ members: 2, delivered: 0, seen: 0, coming: 0 });
    await ok(anna.post(`/alerts/${alert.id}/resolve`));
    for (const device of devices) {
      await device.waitFor("alert:update");
      expect(device.received("alert:new").map(({ id }) => id)).toEqual([alert.id]);
      expect(JSON.stringify(device.events)).not.toMatch(/Secret Stair|@example/);
    }
  });

  test("without coordinates the position is null, and half a position is refused", async () => {
    const { anna, group } = await street(server);
    expect((await anna.post("/alerts", { kind: "fire", groupIds: [group.id], lat: 59.3 })).status).toBe(422);
    expect(await fire(anna, [group])).toMatchObject({
      lat: null,
      lng: null,
      accuracyM: null,
      locatedAt: null,
    });
  });

  test("retries, even side by side, are one alert and never 429; to anyone else the id is taken", async () => {
    const { anna, bo, group } = await street(server);
    const phone = await listen(bo);
    const id = randomUUID();
    const tries = await Promise.all([1, 2, 3].map(() => fire(anna, [group], { id })));
    expect(tries.map((alert) => alert.id)).toEqual([id, id, id]);
    expect((await bo.post("/alerts", { id, kind: "fire", groupIds: [group.id] })).status).toBe(409);
    await phone.waitFor("notice:new");
    expect(phone.received("alert:new")).toHaveLength(1);
  });

  test("a second alert within 2 minutes gets 429 with the wait and the first alert, even in a race", async () => {
    const { anna, group } = await street(server);
    const send = () => anna.post("/alerts", { kind: "crime", groupIds: [group.id] });
    const [sent, refused] = (await Promise.all([send(), send()])).toSorted((a, b) => a.status - b.status);
    expect([sent.status, refused.status]).toEqual([201, 429]);
    expect(refused.body.alertId).toBe(sent.body.id);

    await server.skip(millisecondsInMinute);
    expect((await send()).body.retryAfter).toBeWithin(1, 61);
    await server.skip(millisecondsInMinute);
    expect((await send()).status).toBe(201);
  });

  test("groups that are archived or have removed the sender are skipped; with none left it is 403", async () => {
    const { anna, bo, cai, group } = await street(server);
    const [archived, removedFrom] = [await groupOf([anna, bo, cai]), await groupOf([anna, bo])];
    await ok(anna.patch(`/groups/${archived.id}`, { archived: true }));
    await ok(anna.delete(`/groups/${removedFrom.id}/members/${bo.id}`));

    const alert = await fire(bo, [archived, group, removedFrom]);
    expect(alert).toMatchObject({ groupIds: [group.id], skippedGroupIds: [archived.id, removedFrom.id] });
    expect(
      (await cai.post("/alerts", { kind: "fire", groupIds: [archived.id, removedFrom.id] })).status,
    ).toBe(403);
  });

  test("naming a group that one is not in reaches nobody there", async () => {
    const [{ anna, group }, elsewhere] = [await street(server), await street(server)];
    const strangersPhone = await listen(elsewhere.bo);

    expect((await fire(anna, [group, elsewhere.group])).reach.members).toBe(2);
    const theirOwn = await fire(elsewhere.anna, [elsewhere.group]);
    expect((await strangersPhone.waitFor("alert:new")).id).toBe(theirOwn.id);
  });

  test("a phone that does not know its groups can alert them all", async () => {
    const { anna, group } = await street(server);
    expect((await fire(anna, [], { allGroups: true })).groupIds).toEqual([group.id]);
  });

  test("one that arrives late says when it was raised", async () => {
    const { anna, group } = await street(server);
    const alert = await fire(anna, [group], { raisedSecondsAgo: 200 });
    expect(Date.parse(alert.createdAt) - Date.parse(alert.raisedAt)).toBe(200_000);
  });

  test("a cancelled alert is refused when it comes, or ends as a mistake if it had come", async () => {
    const { anna, bo, group } = await street(server);
    const id = randomUUID();
    expect(await ok(anna.post(`/alerts/${id}/withdraw`))).toEqual({ hadArrived: false });
    expect((await anna.post("/alerts", { id, kind: "fire", groupIds: [group.id] })).status).toBe(409);

    const arrived = await fire(anna, [group]);
    expect((await bo.post(`/alerts/${arrived.id}/withdraw`)).status).toBe(403);
    expect(await ok(anna.post(`/alerts/${arrived.id}/withdraw`))).toEqual({ hadArrived: true });
    expect((await ok(bo.get(`/alerts/${arrived.id}`))).outcome).toBe("mistake");
  });
});

describe("the audience", () => {
  test("later joiners never see it, and removed members lose it", async () => {
    const { anna, bo, cai, group } = await street(server);
    const alert = await fire(anna, [group]);
    const late = await signUp(server, "Late");
    await ok(late.post("/groups/join", { code: group.inviteCode }));
    await ok(anna.delete(`/groups/${group.id}/members/${cai.id}`));
    const outsiders = [await listen(late), await listen(cai)];
    const insider = await listen(bo);
    await ok(anna.patch(`/alerts/${alert.id}`, { note: "Second floor" }));

    await insider.waitFor("alert:update");
    for (const person of [late, cai]) {
      expect((await person.get(`/alerts/${alert.id}`)).status).toBe(403);
      expect((await person.post(`/alerts/${alert.id}/responses`, { status: "seen" })).status).toBe(403);
      expect((await ok(person.get("/alerts"))).items).toEqual([]);
    }
    for (const outsider of outsiders) expect(outsider.received("alert:update")).toEqual([]);
  });

  test("archiving the group or removing the sender does not cut off an active alert", async () => {
    const { anna, bo, cai, group } = await street(server);
    const alert = await fire(bo, [group]);
    await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
    await ok(anna.patch(`/groups/${group.id}`, { archived: true }));

    await ok(cai.post(`/alerts/${alert.id}/responses`, { status: "coming" }));
    await ok(cai.post(`/alerts/${alert.id}/replies`, { text: "Two minutes" }));
    expect((await ok(bo.patch(`/alerts/${alert.id}`, { kind: "injury" }))).reach.coming).toBe(1);
    await ok(bo.post(`/alerts/${alert.id}/resolve`, { outcome: "help_arrived" }));
    expect(await ok(cai.get(`/alerts/${alert.id}`))).toMatchObject({
      kind: "injury",
      outcome: "help_arrived",
    });
  });

  test("adding a group alerts only those who had not been told", async () => {
    const { anna, bo, group } = await street(server);
    const dee = await signUp(server, "Dee");
    const second = await groupOf([anna, bo, dee]);
    const [toBo, toDee] = [await listen(bo), await listen(dee)];
    const alert = await fire(anna, [group]);
    const widened = await ok(anna.patch(`/alerts/${alert.id}`, { groupIds: [second.id] }));

    expect(widened).toMatchObject({ groupIds: [group.id, second.id], reach: { members: 3 } });
    await toDee.waitFor("notice:new", ({ rings }) => rings);
    await toBo.waitFor("alert:update");
    expect([toBo, toDee].map((phone) => phone.received("alert:new").length)).toEqual([1, 1]);
    expect(toBo.received("notice:new").filter(({ rings }) => rings)).toHaveLength(1);
  });

  test("only the sender changes or resolves it, coordinator or not", async () => {
    const { anna, bo, group } = await street(server);
    const { id } = await fire(bo, [group]);
    expect((await anna.patch(`/alerts/${id}`, { kind: "crime" })).status).toBe(403);
    expect((await anna.post(`/alerts/${id}/resolve`)).status).toBe(403);
    expect((await anna.post(`/alerts/${id}/reopen`)).status).toBe(403);
  });
});

test("with every rate limit spent, a first alert still goes, to groups and by mail", async () => {
  const { anna, bo, group } = await street(server);
  const { db, secrets, clock } = server.runtime;
  const holders = [
    anna.id,
    bo.id,
    group.id,
    ...[anna.email, bo.email, "127.0.0.1"].map((text) => secrets.fingerprint(text)),
  ];
  const endsAt = new Date(clock.now().getTime() + 86_400_000);
  await db.delete(rateWindows);
  await db
    .insert(rateWindows)
    .values(
      Object.entries(rates).flatMap(([rate, { most }]) =>
        holders.map((holder) => ({ rate, holder, spent: most, endsAt })),
      ),
    );
  expect((await anna.post("/alarm-notices", { groupIds: [group.id] })).status).toBe(429);

  expect(await anna.refresh()).toBe(true);
  const phone = await listen(bo);
  const { id } = await fire(anna, [group]);
  await phone.waitFor("alert:new");
  await server.skip(5000);
  expect(server.mailbox.to(bo.email).at(-1)).toSatisfy(linksTo({ id }));
  await db.delete(rateWindows);
});
