import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { sizes } from "@watch/shared/limits";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const [anna, bo, cleo, stranger] = await Promise.all(
  ["Anna", "Bo", "Cleo", "Stranger"].map((name) => signUp(server, name)),
);
await groupOf([anna, bo, cleo]);

async function create(fields = {}) {
  const items = ["Lock up", "Set the alarm", "Stop the post"].map((text) => ({ text }));
  const list = await ok(anna.post("/checklists", { title: "Before a trip", items, ...fields }));
  const path = `/checklists/${list.id}`;
  return { list, path, itemPaths: list.items.map(({ id }) => `${path}/items/${id}`) };
}

const summary = async (path) =>
  (await ok(anna.get(path))).items.map(
    ({ position, text, done }) => `${position} ${text}${done ? " ✓" : ""}`,
  );

test("items are ticked, moved, reworded and deleted one at a time", async () => {
  const { path, itemPaths } = await create();
  await ok(anna.patch(itemPaths[0], { done: true }));
  await ok(anna.patch(itemPaths[2], { position: 0 }));
  expect(await summary(path)).toEqual(["0 Stop the post", "1 Lock up ✓", "2 Set the alarm"]);

  await ok(anna.patch(itemPaths[0], { text: "Lock the shed", position: 99 }));
  await ok(anna.delete(itemPaths[2]));
  expect(await summary(path)).toEqual(["0 Set the alarm", "1 Lock the shed ✓"]);
});

test("two people's changes at the same moment all survive", async () => {
  const { path, itemPaths } = await create({ sharedUserIds: [bo.id] });
  await Promise.all([
    ok(anna.patch(itemPaths[0], { done: true })),
    ok(bo.patch(itemPaths[1], { done: true })),
    ok(anna.patch(itemPaths[2], { position: 0 })),
    ok(bo.post(`${path}/items`, { text: "Water the plants" })),
    ok(anna.patch(path, { title: "Summer" })),
  ]);
  expect(await summary(path)).toEqual([
    "0 Stop the post",
    "1 Lock up ✓",
    "2 Set the alarm ✓",
    "3 Water the plants",
  ]);
});

test("a checklist reaches only those it is shared with, live, and only for as long as it is", async () => {
  const boHears = await listen(bo);
  const { list, path, itemPaths } = await create({ sharedUserIds: [bo.id] });

  await boHears.waitFor("stale", ({ paths }) => paths.includes("/checklists/*"));
  expect((await ok(bo.get("/checklists"))).items[0]).toEqual(list);
  expect((await ok(cleo.get("/checklists"))).items).toEqual([]);
  expect((await cleo.patch(itemPaths[0], { done: true })).status).toBe(404);

  await ok(anna.patch(path, { sharedUserIds: [] }));
  expect((await bo.get(path)).status).toBe(404);
});

test("only the owner renames, shares or deletes, and never shares with a stranger", async () => {
  const { path } = await create({ sharedUserIds: [bo.id] });
  const refusals = [
    await bo.patch(path, { sharedUserIds: [cleo.id] }),
    await bo.delete(path),
    await anna.patch(path, { sharedUserIds: [stranger.id] }),
  ];
  expect(refusals.map(({ status }) => status)).toEqual([403, 403, 403]);

  await ok(anna.delete(path));
  expect((await bo.get(path)).status).toBe(404);
});

test("repeating a create, an addition or an item's deletion has no second effect", async () => {
  const id = randomUUID();
  const { list, path, itemPaths } = await create({ id });
  expect((await create({ id })).list).toEqual(list);
  expect((await bo.post("/checklists", { id, title: "Mine" })).status).toBe(409);

  const item = { id: randomUUID(), text: "Bins" };
  for (let time = 0; time < 2; time++) {
    await ok(anna.post(`${path}/items`, item));
    await ok(anna.delete(itemPaths[0]));
  }
  expect(await summary(path)).toEqual(["0 Set the alarm", "1 Stop the post", "2 Bins"]);
  expect((await anna.patch(itemPaths[0], { done: true })).status).toBe(404);
});

test("blank text and an item past the limit are refused", async () => {
  const { path } = await create({
    items: Array.from({ length: sizes.itemsPerChecklist }, () => ({ text: "Item" })),
  });
  expect((await anna.post("/checklists", { title: "  " })).body.fields).toEqual({ title: "Fill this in." });
  expect((await anna.post(`${path}/items`, { text: "One more" })).body.fields.text).toContain(
    "200 items at most",
  );
});

test("checklists come newest first, in pages", async () => {
  const [older, newer] = [await create(), await create()];
  const first = await ok(anna.get("/checklists?limit=1"));
  const second = await ok(anna.get(`/checklists?limit=1&cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items]).toEqual([newer.list, older.list]);
});

test("someone who no longer shares a group with the owner loses the checklist", async () => {
  const dag = await signUp(server, "Dag");
  const group = await groupOf([anna, dag]);
  const { path } = await create({ sharedUserIds: [dag.id] });
  await ok(anna.delete(`/groups/${group.id}/members/${dag.id}`));

  expect((await dag.get(path)).status).toBe(404);
  expect((await ok(anna.get(path))).sharedUserIds).toEqual([]);
});
