import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { reports } from "@watch/api/features/reports/tables";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { reportBy, reportFields } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { eq } from "drizzle-orm";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const people = (...names) => Promise.all(names.map((name) => signUp(server, name)));
const idsAt = async (person, path) => (await ok(person.get(path))).items.map(({ id }) => id);
const statusOf = async (reply) => (await reply).status;

test("a member of several target groups hears of a report once, and an outsider never", async () => {
  const [anna, bo, eve] = await people("Anna", "Bo", "Eve");
  const groups = [await groupOf([anna, bo]), await groupOf([anna, bo])];
  const [annas, eves] = await Promise.all([listen(anna), listen(eve)]);
  const report = await reportBy(bo, groups);
  await server.catchUp();

  const notice = await annas.waitFor("notice:new", ({ topic }) => topic === "report");
  expect(notice.path).toBe(`/reports/${report.id}`);
  expect(JSON.stringify(notice)).not.toContain("number 12");
  expect(annas.received("report:new")).toEqual([report]);
  expect(eves.received("report:new")).toEqual([]);
  expect(JSON.stringify(report)).not.toContain(bo.email);
  expect(await idsAt(anna, "/reports")).toEqual([report.id]);
  expect(await idsAt(eve, "/reports")).toEqual([]);
  expect(await statusOf(eve.get(`/reports/${report.id}`))).toBe(403);
  expect(await statusOf(eve.get(`/reports/${report.id}/comments`))).toBe(403);
});

test("a report to a group that is not one's own is posted nowhere", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const groups = [await groupOf([anna]), await groupOf([bo])];
  expect(await statusOf(anna.post("/reports", reportFields(groups)))).toBe(403);
  expect(await idsAt(anna, "/feed")).toEqual([]);
});

test.each([
  ["description", { description: "  too short  " }],
  ["description", { description: "x".repeat(2001) }],
  ["category", { category: "arson" }],
  ["lat", { lat: undefined }],
  ["groupIds", { groupIds: [] }],
  ["occurredAt", { occurredAt: "2999-01-01T00:00:00Z" }],
  ["occurredAt", { occurredAt: "0000-01-01T00:00:00Z" }],
  ["photoUrls", { photoUrls: Array.from({ length: 5 }, () => `/uploads/${randomUUID()}`) }],
  ["photoUrls.0", { photoUrls: ["photo.jpg"] }],
])("a bad %s is refused by name", async (field, fields) => {
  const [anna] = await people("Anna");
  const { status, body } = await anna.post("/reports", reportFields([await groupOf([anna])], fields));
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test("repeating a post has no second effect, even after the report is deleted", async () => {
  const [anna, bo] = await people("Anna", "Bo");
  const fields = reportFields([await groupOf([anna, bo])], { id: randomUUID() });
  const [first, second] = await Promise.all([
    ok(bo.post("/reports", fields)),
    ok(bo.post("/reports", fields)),
  ]);
  expect(second).toEqual(first);
  expect(await statusOf(anna.post("/reports", fields))).toBe(409);
  expect(await idsAt(anna, "/feed")).toEqual([first.id]);

  await ok(anna.delete(`/reports/${first.id}`));
  await ok(bo.post("/reports", fields));
  expect(await idsAt(anna, "/feed")).toEqual([]);
});

test("only the author or a coordinator resolves or deletes a report", async () => {
  const [anna, bo, cleo] = await people("Anna", "Bo", "Cleo");
  const { id } = await reportBy(bo, [await groupOf([anna, bo, cleo])]);
  const path = `/reports/${id}`;
  expect(await statusOf(cleo.patch(path, { status: "resolved" }))).toBe(403);
  expect(await statusOf(cleo.delete(path))).toBe(403);

  expect((await ok(anna.patch(path, { status: "resolved" }))).status).toBe("resolved");
  expect(await idsAt(cleo, "/reports?status=open")).toEqual([]);
  await ok(bo.patch(path, { status: "open" }));
  expect(await idsAt(cleo, "/reports?status=open&category=burglary")).toEqual([id]);
  expect(await idsAt(cleo, "/reports?category=theft")).toEqual([]);
});

test("a coordinator's delete reaches their own groups only, and the author's deletes it everywhere", async () => {
  const [anna, bo, cleo, dan] = await people("Anna", "Bo", "Cleo", "Dan");
  const groups = [await groupOf([anna, bo]), await groupOf([cleo, bo]), await groupOf([dan, bo])];
  const { id } = await reportBy(bo, groups);

  await ok(anna.delete(`/reports/${id}`));
  expect(await statusOf(anna.get(`/reports/${id}`))).toBe(403);
  expect((await ok(cleo.get(`/reports/${id}`))).groupIds.toSorted()).toEqual(
    [groups[1].id, groups[2].id].toSorted(),
  );

  await ok(bo.delete(`/reports/${id}`));
  expect(await statusOf(cleo.get(`/reports/${id}`))).toBe(404);
  expect(await server.runtime.db.select().from(reports).where(eq(reports.id, id))).toEqual([]);
});

test("comments come oldest first, once each, and open threads are told", async () => {
  const [anna, bo, eve] = await people("Anna", "Bo", "Eve");
  const path = `/reports/${(await reportBy(bo, [await groupOf([anna, bo])])).id}/comments`;
  const bos = await listen(bo);
  const comment = { id: randomUUID(), text: "  I saw a van.  " };
  await ok(anna.post(path, comment));
  await ok(anna.post(path, comment));
  await ok(bo.post(path, { text: "What colour?" }));
  expect(await statusOf(bo.post(path, comment))).toBe(409);
  expect(await statusOf(eve.post(path, { text: "Hello" }))).toBe(403);
  expect(await statusOf(bo.post(path, { text: " " }))).toBe(422);

  await bos.waitFor("stale", ({ paths }) => paths.includes(path));
  const first = await ok(bo.get(`${path}?limit=1`));
  const second = await ok(bo.get(`${path}?limit=1&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items]).toMatchObject([
    { authorName: "Anna", text: "I saw a van." },
    { authorName: "Bo", text: "What colour?" },
  ]);
  expect(second.nextCursor).toBeNull();
});

test("a comment is deleted by its author or a coordinator, and not by the report's author", async () => {
  const [anna, bo, cleo] = await people("Anna", "Bo", "Cleo");
  const path = `/reports/${(await reportBy(bo, [await groupOf([anna, bo, cleo])])).id}/comments`;
  const [one, two] = [await ok(cleo.post(path, { text: "One" })), await ok(cleo.post(path, { text: "Two" }))];
  expect(await statusOf(bo.delete(`${path}/${one.id}`))).toBe(403);
  await ok(cleo.delete(`${path}/${one.id}`));
  await ok(anna.delete(`${path}/${two.id}`));
  expect(await idsAt(bo, path)).toEqual([]);
});
