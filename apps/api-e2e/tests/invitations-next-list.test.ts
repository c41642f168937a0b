import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import { association } from "./invitation-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

async function building() {
  const scene = await association(server);
  const join = async (name, addressLabel) => {
    const person = await signUp(server, name);
    await ok(person.post("/groups/join", { code: scene.group.inviteCode, addressLabel }));
    return person;
  };
  const inGroup = `/groups/${scene.group.id}`;
  const apply = (changes) => scene.secretary.post(`${inGroup}/roster/changes`, changes);
  return {
    ...scene,
    inGroup,
    apply,
    asa: await join("Åsa Öberg", "0101"),
    per: await join("Per Lind", "0102"),
  };
}

test("a new list shows who has left or moved, and one step updates the group", async () => {
  const { secretary, inGroup, preview, apply, asa, per } = await building();
  const list = "Name,Flat,Area\nGreta,,\nÅsa Öberg,0303,North\nBo Ek,0102,North";
  const compared = await ok(preview(list, "sectionColumn=2"));
  expect(compared).toMatchObject({
    leavers: [{ userId: per.id, displayName: "Per Lind", addressLabel: "0102" }],
    movers: [{ userId: asa.id, addressLabel: "0101", to: { addressLabel: "0303", section: "North" } }],
    skipped: [
      { reason: "already_member" },
      { reason: "already_member" },
      { reason: "no_email", section: "North" },
    ],
  });
  expect((await per.get(inGroup)).status).toBe(200);

  await ok(apply(compared));
  await ok(apply(compared));
  expect((await per.get(inGroup)).status).toBe(403);
  expect(await ok(preview(list))).toMatchObject({ leavers: [], movers: [] });
  expect((await ok(secretary.get(`${inGroup}/roster?search=0303`))).items).toMatchObject([
    { userId: asa.id },
  ]);
  const log = (await ok(secretary.get(`${inGroup}/log`))).items;
  expect(log.filter(({ action }) => action === "moved_out")).toMatchObject([{ subjectName: "Per Lind" }]);
});

test("an e-mail address never shows whose it is", async () => {
  const { preview, asa } = await building();
  const answerFor = async (email) =>
    JSON.stringify(await ok(preview(`Name,E-mail\nSomeone Else,${email}`))).replaceAll(email, "");
  expect(await answerFor(asa.email)).toBe(await answerFor("nobody@example.org"));
});

test("those who never joined are compared too, and get no second sheet for a new flat", async () => {
  const { secretary, path, list, preview, apply } = await building();
  await ok(
    secretary.post(path, {
      people: [
        { name: "Bo Ek", address: "0201" },
        { name: "Li Wu", address: "0202" },
      ],
    }),
  );
  const { skipped, invitedLeavers, invitedMovers } = await ok(preview("Name,Flat\nBo Ek,0404"));
  expect(skipped).toMatchObject([{ reason: "already_invited" }]);
  await ok(apply({ invitedLeavers, invitedMovers }));
  expect(await list("search=0404")).toMatchObject([{ name: "Bo Ek", status: "paper" }]);
  expect(await list("status=revoked")).toMatchObject([{ name: "Li Wu" }]);
});

test("changes reach no other group, and never move out the coordinator who makes them", async () => {
  const [ours, theirs] = [await building(), await building()];
  const to = { addressLabel: "0909" };
  await ok(ours.apply({ leavers: [{ userId: theirs.per.id }], movers: [{ userId: theirs.asa.id, to }] }));
  const { items } = await ok(theirs.secretary.get(`${theirs.inGroup}/roster?order=address`));
  expect(items.map(({ addressLabel }) => addressLabel)).toEqual(["0101", "0102", null]);
  expect(
    (await ours.apply({ leavers: [{ userId: ours.per.id }, { userId: ours.secretary.id }] })).status,
  ).toBe(422);
  expect((await ours.per.get(ours.inGroup)).status).toBe(200);
});

test("a group's column choices are remembered, wherever the columns move", async () => {
  const { preview } = await association(server);
  await ok(
    preview("Name,Flat,Ref,Area\nBo Ek,7,B-12,North", "columns=name,ignore,address,ignore&sectionColumn=3"),
  );
  await ok(preview("Li Wu,li@example.org", "columns=ignore,email"));
  const nextYear = "Area,Ref,Name,Flat\nSouth,C-3,Li Wu,9";
  expect((await ok(preview(nextYear))).skipped).toMatchObject([
    { name: "Li Wu", address: "C-3", section: "South" },
  ]);
  expect((await ok((await association(server)).preview(nextYear))).skipped).toMatchObject([{ address: "9" }]);
  await ok(preview(nextYear, "columns=ignore,address,name,ignore"));
  expect((await ok(preview(nextYear))).sectionColumn).toBeUndefined();
});

test("the second export has place, section and role, as text", async () => {
  const { secretary, inGroup, apply, asa } = await building();
  await ok(apply({ movers: [{ userId: asa.id, to: { section: "=A1" } }] }));
  const csv = String(await ok(secretary.get(`${inGroup}/roster.csv`)));
  expect(csv).toContain(`Name,Address,Section,Role,Joined\r\nÅsa Öberg,0101,"'=A1",Member,`);
  expect(csv).toContain("Greta,,,Coordinator,");
  expect(csv).not.toContain("@");
});
