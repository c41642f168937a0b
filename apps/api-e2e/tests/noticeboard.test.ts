import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { newReport, photoForm } from "./access/scene";
import { eventFields, itemsOf } from "./posting";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

/** Anna coordinates. Bo lives in stairwell A, and Cia in none. */
async function building() {
  const [anna, bo, cia] = await Promise.all(["Anna", "Bo", "Cia"].map((name) => signUp(server, name)));
  const group = await groupOf([anna, bo, cia], { name: "Oak House" });
  const at = `/groups/${group.id}`;
  const section = await ok(anna.post(`${at}/sections`, { name: "A" }));
  await ok(anna.patch(`${at}/members/${bo.id}`, { sectionId: section.id }));
  const send = (fields) =>
    anna.post(`${at}/announcements`, { title: "Water", text: "Off on Friday", ...fields });
  return {
    anna,
    bo,
    cia,
    group,
    at,
    sectionIds: [section.id],
    send,
    post: (fields = {}) => ok(send(fields)),
  };
}

const titlesAt = async (person, path) => (await itemsOf(person, path)).map(({ title }) => title);
const read = (person, { id, position }) => ok(person.post("/seen", { marks: [{ subjectId: id, position }] }));
const inboxOf = (person) => server.catchUp().then(() => titlesAt(person, "/notices"));

test("a stairwell's notice reaches only that stairwell, by mail too, and leaves the pinned one on top", async () => {
  const { anna, bo, cia, at, sectionIds, post } = await building();
  await post({ title: "Annual meeting", text: "In May", pinned: true });
  const water = await post({ id: randomUUID(), sectionIds });
  await post({ id: water.id, sectionIds });
  expect(await titlesAt(bo, "/announcements")).toEqual(["Annual meeting", "Water"]);
  const { nextCursor } = await ok(bo.get(`${at}/announcements?limit=1`));
  expect(await titlesAt(bo, `${at}/announcements?cursor=${nextCursor}`)).toEqual(["Water"]);
  expect((await ok(bo.get(at))).pinnedNotice).toBe("In May");
  await server.catchUp();
  await server.skip(5 * 60_000);
  const mailed = ({ email }) => server.mailbox.to(email).some(({ text }) => text.includes("Off on Friday"));
  expect([anna, bo, cia].map(mailed)).toEqual([false, true, false]);

  await ok(anna.delete(`${at}/sections/${sectionIds[0]}`));
  await ok(anna.patch(`/announcements/${water.id}`, { sectionIds }));
  expect(await titlesAt(cia, `${at}/announcements`)).toEqual(["Annual meeting"]);
  expect((await cia.get(`/announcements/${water.id}`)).status).toBe(404);
});

test("a coordinator sees live who has not read it, reminds only them, and new words are unread again", async () => {
  const { anna, bo, cia, post } = await building();
  const notice = await post();
  const path = `/announcements/${notice.id}`;
  const annaHears = await listen(anna);
  const { nextCursor } = await ok(anna.get(`${path}/readers/missing?limit=1`));
  expect(await itemsOf(anna, `${path}/readers/missing?cursor=${nextCursor}`)).toHaveLength(1);
  await read(bo, notice);
  await annaHears.waitFor("stale", ({ paths }) => paths.includes(`${path}/readers/*`));
  expect(await ok(anna.get(`${path}/readers`))).toMatchObject({ read: 2, audience: 3 });
  expect(await itemsOf(anna, `${path}/readers/missing`)).toMatchObject([{ displayName: "Cia" }]);
  await server.catchUp();
  expect(await ok(anna.post(`${path}/remind`))).toEqual({ reminded: 1 });
  expect([await inboxOf(bo), await inboxOf(cia)]).toEqual([["Oak House: Water"], ["Reminder: Water"]]);

  await ok(anna.patch(path, { pinned: true }));
  expect((await ok(bo.get(path))).read).toBe(true);
  await ok(anna.patch(path, { text: "Off on Monday" }));
  await read(bo, notice);
  expect((await ok(bo.get(path))).read).toBe(false);
  expect(await inboxOf(bo)).toEqual(["Changed notice: Water"]);
  await ok(anna.delete(path));
  expect(await inboxOf(bo)).toEqual([]);
});

test("a notice comes down at its end, and coordinators can put it up again", async () => {
  const { anna, bo, at, post, send } = await building();
  const inMinutes = (count) => new Date(server.runtime.clock.now().getTime() + count * 60_000).toISOString();
  expect((await send({ endsAt: inMinutes(-1) })).status).toBe(422);
  expect((await send({ sectionIds: [randomUUID()] })).status).toBe(422);
  const { id } = await post({ endsAt: inMinutes(1), pinned: true });
  await server.skip(2 * 60_000);
  expect(await titlesAt(bo, "/announcements")).toEqual([]);
  expect((await ok(bo.get(at))).pinnedNotice).toBeNull();
  expect(await titlesAt(anna, `${at}/announcements?ended=true`)).toEqual(["Water"]);
  await ok(anna.patch(`/announcements/${id}`, { endsAt: null }));
  expect(await titlesAt(bo, "/announcements")).toEqual(["Water"]);
});

test("files open for the audience only, outlast their uploader's account, and go with the notice", async () => {
  const { anna, bo, cia, at, group, sectionIds, post, send } = await building();
  expect((await anna.post("/uploads/documents", new Blob(["<html>"]))).status).toBe(422);
  const pdf = await ok(anna.post("/uploads/documents", new Blob(["%PDF-1.4 minutes"])));
  const photo = await ok(anna.post("/uploads", photoForm()));
  expect((await anna.post("/reports", newReport([group.id], [pdf.url]))).status).toBe(422);
  expect((await send({ files: [await ok(bo.post("/uploads", photoForm()))] })).status).toBe(422);
  const { id, files } = await post({ sectionIds, files: [{ ...pdf, name: "Minutes.pdf" }, photo] });
  expect(files).toMatchObject([{ name: "Minutes.pdf", format: "pdf" }, { format: "jpg" }]);

  await ok(anna.patch(`${at}/members/${bo.id}`, { role: "coordinator" }));
  await ok(anna.delete("/me"));
  await server.skip(2 * 60_000);
  const statuses = (person) => Promise.all(files.map(async ({ url }) => (await person.get(url)).status));
  expect((await bo.get(pdf.url)).headers["content-type"]).toBe("application/pdf");
  expect(await statuses(cia)).toEqual([403, 403]);
  await ok(bo.patch(`/announcements/${id}`, { files: [pdf] }));
  expect(await statuses(bo)).toEqual([200, 404]);
  await ok(bo.delete(`/announcements/${id}`));
  expect(await statuses(bo)).toEqual([404, 404]);
});

test("a section's event notifies that section, and a coordinator can change it but not share it on", async () => {
  const { anna, bo, cia, group, sectionIds } = await building();
  const { id } = await ok(bo.post("/events", { ...eventFields([group]), sectionIds, allDay: true }));
  const path = `/events/${id}`;
  expect([await titlesAt(cia, "/events"), await inboxOf(cia)]).toEqual([[], []]);
  await ok(anna.patch(path, { title: "Picnic", visibleGroupIds: [], visibleUserIds: [cia.id] }));
  expect(await ok(bo.get(path))).toMatchObject({
    title: "Picnic",
    editorName: "Anna",
    sectionIds,
    allDay: true,
    visibleUserIds: [],
  });
  await ok(anna.patch(path, { sectionIds: [] }));
  expect([await inboxOf(bo), await inboxOf(cia)]).toEqual([["Changed event: Picnic"], ["New event: Picnic"]]);
  expect((await cia.patch(path, { title: "Mine" })).status).toBe(403);
  expect((await bo.patch(path, { sectionIds: [randomUUID()] })).status).toBe(422);
});

test("a group keeps its event when the maker leaves or deletes their account, but never an away event", async () => {
  const { anna, bo, cia, at, group } = await building();
  const other = await groupOf([bo]);
  const own = await ok(bo.post("/events", eventFields([group])));
  const both = await ok(bo.post("/events", eventFields([group, other])));
  const away = await ok(bo.post("/events", { ...eventFields([group]), title: "Spain", type: "away" }));
  expect((await anna.patch(`/events/${away.id}`, { title: "France" })).status).toBe(403);
  expect(await inboxOf(cia)).toEqual(["New event: Party", "New event: Party"]);

  await ok(bo.delete(`${at}/members/${bo.id}`));
  expect((await bo.delete(`/events/${own.id}`)).status).toBe(404);
  await ok(bo.patch(`/events/${both.id}`, { title: "Only next door" }));
  await ok(bo.delete("/me"));
  await ok(anna.patch(`/events/${own.id}`, { note: "Bring a chair" }));
  const kept = { title: "Party", ownerId: null, ownerName: "Former member" };
  expect(await itemsOf(cia, "/events")).toMatchObject([kept, kept]);
});

test("every coordinator's open roster and drill results follow the answers", async () => {
  const { anna, bo, cia, at } = await building();
  await ok(anna.patch(`${at}/members/${bo.id}`, { role: "coordinator" }));
  const { id } = await ok(anna.post(`${at}/drills`, { kind: "fire" }));
  const boHears = await listen(bo);
  await ok(cia.post(`/alerts/${id}/responses`, { status: "coming" }));
  const { paths } = await boHears.waitFor("stale", (stale) => stale.paths.includes(`${at}/roster`));
  expect(paths).toContain(`/alerts/${id}/*`);
});
