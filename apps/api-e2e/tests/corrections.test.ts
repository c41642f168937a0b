import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { reportBy, reportFields } from "@watch/test-utils/reports";
import { listen } from "@watch/test-utils/sockets";
import { subDays } from "date-fns";
import { itemsOf } from "./posting";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

/** Anna is a member of Bo's group and of Cleo's. */
async function scene() {
  const [anna, bo, cleo] = await Promise.all(["Anna", "Bo", "Cleo"].map((name) => signUp(server, name)));
  const [bos, cleos] = [await groupOf([bo, anna]), await groupOf([cleo, anna], { name: "Elm Court" })];
  const alarmIn = async (...groups) => {
    const notice = await ok(anna.post("/alarm-notices", { groupIds: groups.map(({ id }) => id) }));
    return { notice, path: `/alarm-notices/${notice.id}` };
  };
  return { anna, bo, cleo, bos, cleos, alarmIn };
}

test("only its author corrects a report, which is then marked as edited", async () => {
  const { anna, bo, bos } = await scene();
  const path = `/reports/${(await reportBy(anna, [bos], { place: "The shed" })).id}`;
  const description = "It was the shed behind number 14.";
  expect((await bo.patch(path, { description })).status).toBe(403);
  expect((await anna.patch(path, {})).status).toBe(422);
  expect(await ok(bo.patch(path, { status: "resolved" }))).toMatchObject({ editedAt: null });
  await ok(anna.patch(path, { description }));
  expect(await ok(bo.get(path))).toMatchObject({
    description,
    place: "The shed",
    status: "resolved",
    editedAt: expect.any(String),
  });
});

test("an archived group is named in the refusal, and its posts can be deleted by their author only", async () => {
  const { anna, cleo, bos, cleos, alarmIn } = await scene();
  const paths = [`/reports/${(await reportBy(anna, [cleos])).id}`, (await alarmIn(cleos)).path];
  await ok(cleo.patch(`/groups/${cleos.id}`, { archived: true }));
  expect((await anna.post("/reports", reportFields([bos, cleos]))).body.message).toStartWith(
    "Elm Court is archived",
  );
  for (const path of paths) {
    expect((await cleo.delete(path)).status).toBe(403);
    await ok(anna.delete(path));
  }
  expect(await itemsOf(cleo, "/feed")).toEqual([]);
});

test("an alarm notice's note and groups can change, and a new group is told", async () => {
  const { anna, bo, cleo, bos, cleos, alarmIn } = await scene();
  const { path } = await alarmIn(bos);
  expect((await anna.patch(path, { groupIds: [(await groupOf([bo])).id] })).status).toBe(403);
  const cleosPhone = await listen(cleo);
  const change = { status: "real_incident", note: "Back door", groupIds: [cleos.id] };
  await ok(anna.patch(path, change));
  await cleosPhone.waitFor("notice:new", ({ title }) => title.includes("Real incident"));
  expect(await itemsOf(cleo, "/feed")).toMatchObject([change]);
  expect(await itemsOf(bo, "/feed")).toEqual([]);
});

test("a coordinator or a removal takes an alarm notice out of one group, and no repeat brings it back", async () => {
  const { anna, bo, cleo, bos, cleos, alarmIn } = await scene();
  const { notice, path } = await alarmIn(bos, cleos);
  await ok(bo.delete(path));
  expect(await itemsOf(bo, "/feed")).toEqual([]);
  expect(await itemsOf(cleo, "/feed")).toMatchObject([{ groupIds: [cleos.id] }]);
  await ok(cleo.delete(`/groups/${cleos.id}/members/${anna.id}?deletePosts=true`));
  expect(await itemsOf(cleo, "/feed")).toEqual([]);
  expect((await anna.post("/alarm-notices", { id: notice.id, groupIds: [bos.id] })).status).toBe(404);
});

test("the map goes by when something happened", async () => {
  const { anna, bos } = await scene();
  const [longAgo, lastWeek] = [300, 7].map((days) => subDays(new Date(), days).toISOString());
  for (const occurredAt of [longAgo, lastWeek]) await reportBy(anna, [bos], { occurredAt });
  expect(await itemsOf(anna, "/map/pins")).toMatchObject([{ occurredAt: lastWeek }]);
});

test.each([
  [0, "B D C"],
  [1, "A D C"],
])("a move up survives the deletion of item %d", async (deleted, order) => {
  const anna = await signUp(server, "Anna");
  const { id, items } = await ok(
    anna.post("/checklists", { title: "Trip", items: ["A", "B", "C", "D"].map((text) => ({ text })) }),
  );
  await ok(anna.delete(`/checklists/${id}/items/${items[deleted].id}`));
  const list = await ok(
    anna.patch(`/checklists/${id}/items/${items[3].id}`, { afterId: items[1].id, position: 2 }),
  );
  expect(list.items.map(({ text }) => text).join(" ")).toBe(order);
});
