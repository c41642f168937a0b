import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { checklists } from "@watch/api/features/checklists/tables";
import { events } from "@watch/api/features/calendar/tables";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { eq } from "drizzle-orm";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

async function street() {
  const [anna, bo, cleo] = await Promise.all(["Anna", "Bo", "Cleo"].map((name) => signUp(server, name)));
  return { anna, bo, cleo, group: await groupOf([anna, bo, cleo]) };
}

async function newcomerTo(group) {
  const person = await signUp(server, "Newcomer");
  await ok(person.post("/groups/join", { code: group.inviteCode }));
  return person;
}

const meeting = {
  title: "Spring meeting",
  type: "meeting",
  startsAt: "2031-04-10T18:00:00+02:00",
  endsAt: "2031-04-10T20:00:00+02:00",
};
const create = (owner, fields = {}) => ok(owner.post("/events", { ...meeting, ...fields }));
const titles = async (person, query = "") =>
  (await ok(person.get(`/events${query}`))).items.map(({ title }) => title);
const sees = async (person, { id }) =>
  (await ok(person.get("/events"))).items.some((event) => event.id === id);

test("an event is private until it is shared", async () => {
  const { anna, bo } = await street();
  const event = await create(anna, { note: " Bring a chair " });

  expect(event).toMatchObject({
    ownerId: anna.id,
    note: "Bring a chair",
    startsAt: "2031-04-10T16:00:00.000Z",
  });
  expect([await sees(anna, event), await sees(bo, event)]).toEqual([true, false]);
});

test("an event for one member is not listed, readable or announced to another", async () => {
  const { anna, bo, cleo } = await street();
  const [boHears, cleoHears] = await Promise.all([listen(bo), listen(cleo)]);
  const event = await create(anna, { visibleUserIds: [cleo.id] });

  await cleoHears.waitFor("stale", ({ paths }) => paths.includes("/events/*"));
  expect([await sees(cleo, event), await sees(bo, event)]).toEqual([true, false]);
  expect((await bo.get(`/events/${event.id}`)).status).toBe(404);
  expect(boHears.received("stale")).toEqual([]);
});

test("someone reached in several ways sees the event once, and never learns who else does", async () => {
  const { anna, bo, cleo, group } = await street();
  const board = await groupOf([anna, cleo]);
  const event = await create(anna, {
    visibleGroupIds: [group.id, board.id],
    visibleUserIds: [bo.id, cleo.id],
  });

  expect(event.visiblePeople.map(({ displayName }) => displayName)).toEqual(["Bo", "Cleo"]);
  expect((await ok(bo.get("/events"))).items).toMatchObject([
    { visibleGroupIds: [group.id], visibleUserIds: [bo.id] },
  ]);
  expect(await titles(cleo)).toHaveLength(1);
});

test("a newcomer sees the group's meeting but not an earlier away event, even after it is edited", async () => {
  const { anna, bo, group } = await street();
  await create(anna, { visibleGroupIds: [group.id] });
  const away = await create(anna, { title: "In Spain", type: "away", visibleGroupIds: [group.id] });
  const newcomer = await newcomerTo(group);
  await ok(anna.patch(`/events/${away.id}`, { title: "In Portugal", visibleGroupIds: [group.id] }));

  expect(await titles(newcomer)).toEqual(["Spring meeting"]);
  expect(await sees(bo, away)).toBe(true);
});

test("an event that becomes an away event is closed to those who join afterwards", async () => {
  const { anna, group } = await street();
  const event = await create(anna, { visibleGroupIds: [group.id] });
  await ok(anna.patch(`/events/${event.id}`, { type: "away" }));
  const newcomer = await newcomerTo(group);
  expect(await sees(newcomer, event)).toBe(false);

  await ok(anna.patch(`/events/${event.id}`, { type: "other" }));
  expect(await sees(newcomer, event)).toBe(true);
});

test("an event can only be shared with one's own groups and their members", async () => {
  const [{ anna }, elsewhere] = await Promise.all([street(), street()]);
  for (const audience of [
    { visibleGroupIds: [elsewhere.group.id] },
    { visibleUserIds: [elsewhere.bo.id] },
    { visibleUserIds: [randomUUID()] },
  ]) {
    expect((await anna.post("/events", { ...meeting, ...audience })).status).toBe(403);
  }
  expect(await titles(anna)).toEqual([]);
});

test("the end must be after the start, also when only one of them changes", async () => {
  const { anna } = await street();
  const sameMoment = await anna.post("/events", { ...meeting, endsAt: "2031-04-10T16:00:00Z" });
  const { id } = await create(anna);
  const movedPastEnd = await anna.patch(`/events/${id}`, { startsAt: "2031-04-11T18:00:00+02:00" });

  for (const { status, body } of [sameMoment, movedPastEnd]) {
    expect([status, body.fields]).toEqual([422, { endsAt: "The end must be after the start." }]);
  }
});

test("another member cannot edit or delete, and an edit keeps what it does not name", async () => {
  const { anna, bo, cleo, group } = await street();
  const event = await create(bo, { note: "At ours", visibleGroupIds: [group.id], visibleUserIds: [cleo.id] });
  const path = `/events/${event.id}`;

  expect([(await cleo.patch(path, { title: "Mine" })).status, (await cleo.delete(path)).status]).toEqual([
    403, 403,
  ]);
  expect(await ok(bo.patch(path, { title: "Moved" }))).toEqual({ ...event, title: "Moved" });
  await ok(bo.patch(path, { visibleGroupIds: [] }));
  expect([await sees(anna, event), await sees(cleo, event)]).toEqual([false, true]);
  await ok(bo.delete(path));
  expect(await sees(cleo, event)).toBe(false);
});

test("repeating a create has no second effect, and its id is nobody else's", async () => {
  const { anna, bo } = await street();
  const id = randomUUID();
  const [first, second] = await Promise.all([create(anna, { id }), create(anna, { id })]);

  expect(second).toEqual(first);
  expect(await titles(anna)).toHaveLength(1);
  expect((await bo.post("/events", { ...meeting, id })).status).toBe(409);
});

test("events come earliest first, in pages, and a period finds those that overlap it", async () => {
  const { anna } = await street();
  await create(anna, { title: "Later", startsAt: "2031-06-01T10:00:00Z", endsAt: "2031-06-01T11:00:00Z" });
  await create(anna, { title: "Long", startsAt: "2031-03-01T10:00:00Z", endsAt: "2031-05-02T11:00:00Z" });
  await Promise.all([create(anna), create(anna)]);

  const first = await ok(anna.get("/events?limit=2"));
  expect(first.items.map(({ title }) => title)).toEqual(["Long", "Spring meeting"]);
  expect(await titles(anna, `?cursor=${first.nextCursor}`)).toEqual(["Spring meeting", "Later"]);
  expect(await titles(anna, "?from=2031-05-01T00:00:00Z&to=2031-06-01T00:00:00Z")).toEqual(["Long"]);
  expect((await anna.get("/events?cursor=nonsense")).status).toBe(422);
});

test("a removed member loses the group's events at once, and both keep those that they made", async () => {
  const { anna, bo, cleo, group } = await street();
  await create(anna, { visibleGroupIds: [group.id] });
  await create(anna, { type: "away", visibleUserIds: [bo.id] });
  const bosEvent = await create(bo, { title: "Bo's party", visibleGroupIds: [group.id] });
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));

  expect(await titles(bo)).toEqual(["Bo's party"]);
  expect(await sees(cleo, bosEvent)).toBe(true);
});

test("an archived group takes no new events, but an owner can still take one down", async () => {
  const { anna, bo, group } = await street();
  const event = await create(bo, { type: "away", visibleGroupIds: [group.id] });
  await ok(anna.patch(`/groups/${group.id}`, { archived: true }));

  expect((await bo.post("/events", { ...meeting, visibleGroupIds: [group.id] })).status).toBe(403);
  expect(await sees(anna, event)).toBe(true);
  await ok(bo.delete(`/events/${event.id}`));
});

test("deleting an account erases its away events and checklists", async () => {
  const { anna, bo, group } = await street();
  await create(bo, { type: "away", visibleGroupIds: [group.id], visibleUserIds: [anna.id] });
  await ok(bo.post("/checklists", { title: "Keys", sharedUserIds: [anna.id] }));
  const annasEvent = await create(anna, { visibleUserIds: [bo.id] });
  await ok(bo.delete("/me"));

  const { db } = server.runtime;
  expect(await db.$count(events, eq(events.ownerId, bo.id))).toBe(0);
  expect(await db.$count(checklists, eq(checklists.ownerId, bo.id))).toBe(0);
  expect((await ok(anna.get("/events"))).items).toMatchObject([{ id: annasEvent.id, visibleUserIds: [] }]);
});

test("a group finds a moved event in its new month only", async () => {
  const { anna, bo, group } = await street();
  const event = await create(anna, { visibleGroupIds: [group.id] });
  await ok(
    anna.patch(`/events/${event.id}`, { startsAt: "2031-05-10T18:00:00Z", endsAt: "2031-05-10T20:00:00Z" }),
  );
  expect(await titles(bo, "?to=2031-05-01T00:00:00Z")).toEqual([]);
  expect(await titles(bo, "?from=2031-05-01T00:00:00Z")).toEqual([meeting.title]);
});
