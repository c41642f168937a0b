import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { millisecondsInHour } from "date-fns/constants";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const place = { lat: 59.3, lng: 18 };

async function street() {
  const [anna, bo] = await Promise.all(["Anna", "Bo"].map((name) => signUp(server, name)));
  return { anna, bo, group: await groupOf([anna, bo]) };
}

const report = (author, ...groups) =>
  ok(
    author.post("/reports", {
      ...place,
      groupIds: groups.map(({ id }) => id),
      category: "theft",
      description: "A bicycle was taken.",
      occurredAt: new Date().toISOString(),
    }),
  );
const alert = (sender, group, fields = place) =>
  ok(sender.post("/alerts", { kind: "fire", groupIds: [group.id], ...fields }));
const pins = async (person) => (await ok(person.get("/map/pins"))).items;

test("the map has each open report and located alert of one's groups once, newest first", async () => {
  const [{ anna, bo, group }, elsewhere] = await Promise.all([street(), street()]);
  const theft = await report(bo, group, await groupOf([anna, bo]));
  const fire = await alert(bo, group, { lat: 0, lng: 18 });
  await alert(anna, group, {});
  await report(elsewhere.anna, elsewhere.group);

  expect(await pins(anna)).toMatchObject([
    { id: fire.id, type: "alert", kind: "fire", senderName: "Bo", status: "active", lat: 0, lng: 18 },
    { id: theft.id, type: "report", category: "theft", excerpt: "A bicycle was taken.", ...place },
  ]);
  const first = await ok(anna.get("/map/pins?limit=1"));
  expect((await ok(anna.get(`/map/pins?cursor=${first.nextCursor}`))).items).toMatchObject([
    { id: theft.id },
  ]);
});

test("a resolved or deleted report leaves the map, and an ended alert stays as ended", async () => {
  const { anna, bo, group } = await street();
  const [resolved, deleted, fire] = [
    await report(bo, group),
    await report(bo, group),
    await alert(bo, group),
  ];
  await ok(bo.patch(`/reports/${resolved.id}`, { status: "resolved" }));
  await ok(bo.delete(`/reports/${deleted.id}`));
  await ok(bo.post(`/alerts/${fire.id}/resolve`, {}));

  expect(await pins(anna)).toMatchObject([{ id: fire.id, status: "resolved" }]);
});

test("an alert that a coordinator closed is closed for the group, and still active for its sender", async () => {
  const { anna, bo, group } = await street();
  const { id } = await alert(bo, group);
  await ok(anna.post(`/alerts/${id}/closures`, { groupId: group.id, reason: "A false report" }));

  expect([...(await pins(anna)), ...(await pins(bo))].map(({ status }) => status)).toEqual([
    "closed",
    "active",
  ]);
});

test("a newcomer sees earlier reports but not where an earlier alert was, and a removed member sees neither", async () => {
  const { anna, bo, group } = await street();
  const theft = await report(anna, group);
  await alert(anna, group);
  const newcomer = await signUp(server, "Newcomer");
  await ok(newcomer.post("/groups/join", { code: group.inviteCode }));
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));

  expect(await pins(newcomer)).toMatchObject([{ id: theft.id }]);
  expect(await pins(bo)).toEqual([]);
});

test("a drill is not on the map", async () => {
  const { anna, bo, group } = await street();
  await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire", ...place }));
  expect(await pins(bo)).toEqual([]);
});

test("pins last for 30 days", async () => {
  const { anna, bo, group } = await street();
  await report(bo, group);
  await alert(bo, group);

  await server.skip(30 * 24 * millisecondsInHour - millisecondsInHour);
  expect(await pins(anna)).toMatchObject([{ type: "alert", status: "resolved" }, { type: "report" }]);
  await server.skip(2 * millisecondsInHour);
  expect(await pins(anna)).toEqual([]);
});
