import { describe, expect, test } from "bun:test";
import { everyPage } from "@watch/client-core/platform/http/every-page";
import { seedMembers } from "@watch/test-utils/crowd";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { cast } from "./group-scenes";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const after = (cursor) => (cursor ? `&cursor=${cursor}` : "");

describe("at 2,000 members", async () => {
  const [secretary, asa, anna2, anna10, soren] = await cast(
    server,
    "Zoe",
    "Åsa Öberg",
    "Anna",
    "Anna",
    "Søren",
  );
  const { id, inviteCode: code } = await groupOf([secretary, asa, soren]);
  await ok(anna10.post("/groups/join", { code, addressLabel: "Flat 10" }));
  await ok(anna2.post("/groups/join", { code, addressLabel: "flat 2" }));
  await seedMembers(server.runtime, id, 1995);
  const list = async (path) => (await ok(secretary.get(`/groups/${id}/${path}`))).items;
  const names = async (path) => (await list(path)).map(({ displayName }) => displayName);

  test("a search covers the whole group, whatever the case, accents and word order", async () => {
    expect(await names("members?search=asa")).toEqual(["Åsa Öberg"]);
    expect(await names(`members?search=${encodeURIComponent("OBERG a\u030Asa")}`)).toEqual(["Åsa Öberg"]);
    expect(await names("members?search=soren")).toEqual(["Søren"]);
    expect(await names("roster?search=1995")).toEqual(["Resident 1995"]);
    expect(await names("roster?search=%25")).toEqual([]);
  });

  test("two members called Anna are told apart by their labels, with 2 before 10", async () => {
    const both = [{ addressLabel: "flat 2" }, { addressLabel: "Flat 10" }];
    expect(await list("roster?search=anna")).toMatchObject(both);
    expect(await list("roster?order=address&limit=2")).toMatchObject(both);
    expect(await list("roster?search=anna+flat+10")).toMatchObject([{ userId: anna10.id }]);
  });

  test("the pages hold everyone once: coordinators first, then in natural order", async () => {
    const members = await everyPage(({ cursor }) =>
      ok(asa.get(`/groups/${id}/members?limit=200${after(cursor)}`)),
    );
    const everyone = members.map(({ displayName }) => displayName);
    const residents = Array.from({ length: 1995 }, (_, index) => `Resident ${index + 1}`);
    expect(everyone).toEqual(["Zoe", "Anna", "Anna", "Åsa Öberg", ...residents, "Søren"]);
    expect((await asa.get(`/groups/${id}/members?cursor=nonsense`)).status).toBe(422);
  });

  test("neighbours are the others in all one's groups, each once, with the groups in common and no more", async () => {
    const [lone, stranger] = await cast(server, "Alva", "Aaron");
    const allotments = await groupOf([asa, soren, lone]);
    await groupOf([soren, stranger]);
    // The first page ends between the two Annas.
    const everyone = await everyPage(({ cursor }) =>
      ok(asa.get(`/neighbours?limit=${cursor ? 200 : 2}${after(cursor)}`)),
    );
    const residents = Array.from({ length: 1995 }, (_, index) => `Resident ${index + 1}`);
    expect(everyone.map(({ displayName }) => displayName)).toEqual([
      "Alva",
      "Anna",
      "Anna",
      ...residents,
      "Søren",
      "Zoe",
    ]);
    expect(everyone[0]).toEqual({ userId: lone.id, displayName: "Alva", groupIds: [allotments.id] });
    expect(everyone.at(-2).groupIds.toSorted()).toEqual([id, allotments.id].toSorted());

    const found = async (search) => (await ok(asa.get(`/neighbours?search=${search}`))).items;
    expect(await found("SOREN")).toEqual([everyone.at(-2)]);
    expect(await found("flat")).toEqual([]);
    expect((await asa.get("/neighbours?cursor=nonsense")).status).toBe(422);
  });

  test("the export holds everyone", async () => {
    const csv = await ok(secretary.get(`/groups/${id}/members.csv`));
    expect(csv.toString().split("\r\n")).toHaveLength(2001);
  });
});

test("the export is names and dates only, and a name stays text in Excel", async () => {
  const people = await cast(server, 'Åsa "A", Ö', "=1+1", "<b>Bo</b>", "Kim;=2+2");
  const { id } = await groupOf(people);
  const { body, headers } = await people[0].get(`/groups/${id}/members.csv`);
  expect(headers["content-type"]).toBe("text/csv; charset=utf-8");
  expect(
    body
      .toString()
      .replaceAll(/\d{4}-\d\d-\d\d/g, "DAY")
      .split("\r\n"),
  ).toEqual(["\uFEFFName,Joined", "<b>Bo</b>,DAY", `"'=1+1",DAY`, '"Åsa ""A"", Ö",DAY', '"Kim;=2+2",DAY']);
});

test("join dates are exported in the coordinator's time zone", async () => {
  const [anna] = await cast(server, "Anna");
  const { id } = await groupOf([anna]);
  const exportIn = (zone) => anna.get(`/groups/${id}/members.csv?timeZone=${zone}`);
  // These two are 25 hours apart, so they never share a date.
  expect(await ok(exportIn("Pacific/Kiritimati"))).not.toEqual(await ok(exportIn("Pacific/Pago_Pago")));
  expect((await exportIn("Nowhere")).status).toBe(422);
});

test("a new name or label is sorted and found at once, in every group", async () => {
  const [anna, bo] = await cast(server, "Anna", "Bo");
  const [street, house] = [await groupOf([anna, bo]), await groupOf([anna, bo])];
  await ok(bo.patch("/me", { displayName: "Åke" }));
  await ok(anna.patch(`/groups/${house.id}/members/${anna.id}`, { addressLabel: "Övre 2" }));
  const found = async ({ id }, query) =>
    (await ok(anna.get(`/groups/${id}/roster?${query}`))).items.map(({ displayName }) => displayName);
  for (const group of [street, house]) {
    expect(await found(group, "order=name")).toEqual(["Åke", "Anna"]);
    expect(await found(group, "search=ake")).toEqual(["Åke"]);
    expect(await found(group, "search=bo")).toEqual([]);
  }
  expect(await found(house, "order=address")).toEqual(["Anna", "Åke"]);
  expect(await found(house, "search=ovre")).toEqual(["Anna"]);
});

test.each(["name", "address", "newest"])("pages of the roster by %s hold everyone once", async (order) => {
  const [anna] = await cast(server, "Anna");
  const { id } = await groupOf([anna]);
  await seedMembers(server.runtime, id, 4, () => "Same name");
  const read = (query) => ok(anna.get(`/groups/${id}/roster?order=${order}&${query}`));
  const first = await read("limit=2");
  const rest = await read(`cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items]).toEqual((await read("limit=5")).items);
});
