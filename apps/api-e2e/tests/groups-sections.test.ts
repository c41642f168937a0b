import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { cast } from "./group-scenes";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

async function village() {
  const [greta, ...members] = await cast(server, "Greta", "Anna", "Bo", "Cia");
  const group = await groupOf([greta, ...members]);
  const path = `/groups/${group.id}`;
  const add = (name) => ok(greta.post(`${path}/sections`, { name }));
  const sections = async () => (await ok(members[0].get(`${path}/sections`))).items;
  const namesIn = async (sectionId) =>
    (await ok(greta.get(`${path}/roster?sectionId=${sectionId}`))).items.map((one) => one.displayName);
  return { greta, members, group, path, add, sections, namesIn };
}

test("sections come in natural order, and one name is one section", async () => {
  const { greta, path, add, sections } = await village();
  const ten = await add("Stair 10");
  const two = await add("Stair 2");
  expect(await add(" stair  2")).toEqual(two);
  expect(await sections()).toEqual([two, ten]);
  expect((await greta.patch(`${path}/sections/${ten.id}`, { name: "STAIR 2" })).status).toBe(422);
  await ok(greta.patch(`${path}/sections/${ten.id}`, { name: "Stair 1" }));
  expect(await sections()).toEqual([{ id: ten.id, name: "Stair 1" }, two]);
});

test("members are placed many at once, filter the roster, and outlast their section", async () => {
  const { greta, members, path, add, namesIn } = await village();
  const [a, b] = [await add("A"), await add("B")];
  const userIds = members.map(({ id }) => id);
  expect(await ok(greta.post(`${path}/sections/assign`, { sectionId: a.id, userIds }))).toEqual({
    changed: 3,
  });
  expect(await ok(greta.patch(`${path}/members/${userIds[1]}`, { sectionId: b.id }))).toMatchObject({
    sectionId: b.id,
  });
  expect([await namesIn(a.id), await namesIn(b.id), await namesIn("none")]).toEqual([
    ["Anna", "Cia"],
    ["Bo"],
    ["Greta"],
  ]);
  await ok(greta.delete(`${path}/sections/${b.id}`));
  expect(await namesIn("none")).toEqual(["Bo", "Greta"]);
});

test("only a coordinator places people, only in this group's sections, and members do not see where", async () => {
  const {
    greta,
    members: [anna],
    path,
    add,
  } = await village();
  const own = await add("A");
  const foreign = await (await village()).add("A");
  expect((await anna.patch(`${path}/members/${anna.id}`, { sectionId: own.id })).status).toBe(403);
  expect((await greta.patch(`${path}/members/${anna.id}`, { sectionId: foreign.id })).status).toBe(422);
  expect((await greta.patch(`${path}/sections/${foreign.id}`, { name: "Mine" })).status).toBe(404);
  await ok(greta.patch(`${path}/members/${greta.id}`, { sectionId: own.id }));
  expect(JSON.stringify(await ok(anna.get(`${path}/members`)))).not.toContain(own.id);
});

test("an invitation's section becomes the member's, and their alert still reaches the whole group", async () => {
  const {
    greta,
    members: [anna],
    group,
    path,
    sections,
    namesIn,
  } = await village();
  await ok(
    greta.post(`${path}/invites`, { people: [{ email: newEmail(), name: "Dan", section: "Mill Road" }] }),
  );
  const [{ code }] = (await ok(greta.get(`${path}/invites`))).items;
  const dan = await signUp(server, "Dan");
  await ok(dan.post("/groups/join", { code }));
  const [millRoad] = await sections();
  expect(await namesIn(millRoad.id)).toEqual(["Dan"]);
  const alert = await ok(dan.post("/alerts", { kind: "fire", groupIds: [group.id] }));
  expect((await anna.get(`/alerts/${alert.id}`)).status).toBe(200);
});

test("a list with too many sections invites nobody", async () => {
  const { greta, path, sections } = await village();
  const people = Array.from({ length: 201 }, (_, index) => ({
    name: `Resident ${index}`,
    section: `S${index}`,
  }));
  expect((await greta.post(`${path}/invites`, { people })).status).toBe(409);
  expect(await sections()).toEqual([]);
});
