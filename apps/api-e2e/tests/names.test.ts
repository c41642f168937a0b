import { expect, test } from "bun:test";
import { fillInLooks } from "@watch/api/features/groups/namesakes";
import { rates } from "@watch/shared/limits";
import { seedMembers } from "@watch/test-utils/crowd";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { sql } from "drizzle-orm";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const people = (...names) => Promise.all(names.map((name) => signUp(server, name)));
const marks = (reader) => ok(reader.get("/name-marks"));
const numbers = async (reader) =>
  (await marks(reader)).namesakes.map(({ userId, number }) => [userId, number]);
const rename = (person, displayName) => person.patch("/me", { displayName });

async function inbox(person) {
  await server.catchUp();
  return (await ok(person.get("/notices"))).items.map(({ body }) => body).join("\n");
}

test("a name that is invisible, or passes for a deleted account, is refused for people and groups", async () => {
  const [anna] = await people("Anna Berg");
  const group = await groupOf([anna]);
  const invisible = [
    "\u200b",
    "\u3164\u3164\u3164",
    "\u2800\u2800\u2800",
    "\u2060 \ufe0f\u00ad",
    "\uffa0\u115f\u0301",
  ];
  const former = ["Former member", "FORMER\u200b MEMBER.", "F\u043ermer member", "Tidigare medlem"];
  for (const name of [...invisible, ...former, "Ehemaliges Mitglied", "Voormalig lid", "Entinen jäsen"]) {
    const answers = [
      await rename(anna, name),
      await anna.post("/groups", { name, type: "watch" }),
      await anna.patch(`/groups/${group.id}`, { name }),
    ];
    expect([name, ...answers.map(({ status }) => status)]).toEqual([name, 422, 422, 422]);
  }
  for (const name of ["李", "🇸🇪 Ove", "علی\u200cرضا", "👩‍🚒"]) {
    expect((await ok(rename(anna, name))).displayName).toBe(name);
  }
});

test.each([
  "Anna Lind",
  "\u0410nna Lind",
  "ANNA LIND",
  "Anna\u200b Lind\u3164",
  "Ａnna L\u0456nd",
  "Anna Lind 🛡️",
])("someone who joins as %j is told apart from the coordinator, who hears of it", async (name) => {
  const [anna, bo, other] = await people("Anna Lind", "Bo Ek", name);
  const group = await groupOf([anna, bo, other]);
  expect(await marks(bo)).toEqual({
    coordinators: [{ userId: anna.id, groupId: group.id, title: null }],
    namesakes: [
      { userId: anna.id, number: 1 },
      { userId: other.id, number: 2 },
    ],
  });
  expect(await inbox(anna)).toContain("the same name as a coordinator");
  expect(await inbox(bo)).toBe("");
});

test("whoever takes a name later comes second, and their posts stay marked after they leave", async () => {
  const [anna, bo, cleo] = await people("Anna Berg", "Bo Ek", "Cleo Dahl");
  const group = await groupOf([anna, bo, cleo]);
  expect(await numbers(anna)).toEqual([]);
  await ok(rename(bo, "Cleo Dahl"));
  expect(await numbers(anna)).toEqual([
    [cleo.id, 1],
    [bo.id, 2],
  ]);
  expect(await inbox(anna)).toContain("Bo Ek has changed their name to Cleo Dahl.");
  expect(await inbox(anna)).toContain("More than one member is now called Cleo Dahl.");

  const heard = [];
  (await listen(cleo)).socket.onAny((_, payload) => heard.push(JSON.stringify(payload)));
  await ok(bo.delete(`/groups/${group.id}/members/${bo.id}`));
  await eventually(() => heard.join().includes("/name-marks"));
  expect(await numbers(cleo)).toEqual([[bo.id, null]]);
  expect(await marks(bo)).toEqual({ coordinators: [], namesakes: [] });
});

test("namesakes in two groups are marked only for someone who is in both, even if they join at once", async () => {
  const [anna, bo, one, two] = await people("Anna Berg", "Bo Ek", "Dan Falk", "Dan Falk");
  const [first, second] = [await groupOf([anna, bo]), await groupOf([anna])];
  await Promise.all([
    ok(one.post("/groups/join", { code: first.inviteCode })),
    ok(two.post("/groups/join", { code: second.inviteCode })),
  ]);
  expect(await numbers(anna)).toHaveLength(2);
  expect(await numbers(bo)).toEqual([]);
});

test("only coordinators give and have titles, and a title ends with the role", async () => {
  const [anna, bo] = await people("Anna Berg", "Bo Ek");
  const group = await groupOf([anna, bo]);
  const path = `/groups/${group.id}/members/${bo.id}`;
  expect((await bo.patch(path, { title: "Chair" })).status).toBe(403);
  expect((await anna.patch(path, { title: "Chair" })).status).toBe(422);
  expect((await ok(anna.patch(path, { role: "coordinator", title: "Chair" }))).title).toBe("Chair");
  expect((await marks(anna)).coordinators.map(({ title }) => title)).toEqual([null, "Chair"]);
  await ok(anna.patch(path, { role: "member" }));
  await ok(anna.patch(path, { role: "coordinator" }));
  expect((await marks(anna)).coordinators.map(({ title }) => title)).toEqual([null, null]);
});

test("changes of name are limited, and the rest of the profile is not", async () => {
  const [bo] = await people("Bo Ek");
  for (let left = rates.nameChangesPerPerson.most; left > 0; left--) await ok(rename(bo, `Bo ${left}`));
  expect((await rename(bo, "Bo Ek")).status).toBe(429);
  expect((await bo.patch("/me", { displayName: "Bo 1", areaLabel: "North" })).status).toBe(200);
});

test("a search finds a name whichever apostrophe or hyphen either has", async () => {
  const [anna, sean] = await people("Anna Berg", "Sean O’Neil\u2011Ek");
  const { id } = await groupOf([anna, sean]);
  for (const path of ["/neighbours", `/groups/${id}/members`, `/groups/${id}/roster`]) {
    for (const search of ["o'neil", "O´Neil", "o’neil-ek"]) {
      const { items } = await ok(anna.get(`${path}?search=${encodeURIComponent(search)}`));
      expect(items.map(({ userId }) => userId)).toEqual([sean.id]);
    }
  }
});

test("namesakes from before an upgrade are found", async () => {
  const [anna] = await people("Resident 250");
  const { id } = await groupOf([anna]);
  const crowd = await seedMembers(server.runtime, id, 250);
  await server.runtime.db.execute(sql`insert into known_names (group_id, user_id, seq)
    select group_id, user_id, joined_seq from memberships where group_id = ${id} on conflict do nothing`);
  await fillInLooks(server.runtime);
  expect(await numbers(anna)).toEqual([
    [anna.id, 1],
    [crowd.at(-1).id, 2],
  ]);
});
