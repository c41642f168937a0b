import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { answer, fire, linksTo, noticeTitles, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const read = (person, { id }) => ok(person.get(`/alerts/${id}`));
const hasIt = async (person, { id }) => (await person.get(`/alerts/${id}`)).status === 200;

/** Bo's alerts go to Anna only, and her app is open. */
async function heldStreet() {
  const scene = await street(server);
  const { anna, bo, group } = scene;
  const hold = (actor, alertsToCoordinators) =>
    actor.patch(`/groups/${group.id}/members/${bo.id}`, { alertsToCoordinators });
  await ok(hold(anna, true));
  return { ...scene, hold, annasPhone: await listen(anna) };
}

test("the member is told beforehand, and can undo it neither by asking nor by joining again", async () => {
  const { anna, bo, cai, group, hold } = await heldStreet();
  await server.catchUp();
  expect((await ok(bo.get("/notices"))).items[0].body).toContain("Your alerts go to the coordinators first");
  expect([(await hold(bo, false)).status, (await hold(cai, false)).status]).toEqual([403, 403]);
  expect(JSON.stringify(await ok(cai.get(`/groups/${group.id}/members`)))).not.toContain(
    "alertsToCoordinators",
  );
  await ok(bo.delete(`/groups/${group.id}/members/${bo.id}`));
  expect((await ok(bo.post("/groups/join", { code: group.inviteCode }))).alertsToCoordinators).toBe(true);

  await ok(hold(anna, false));
  expect(await hasIt(cai, await fire(bo, [group]))).toBe(true);
});

test("it reaches only that group's coordinators, until one passes it on", async () => {
  const { anna, bo, cai, group, annasPhone } = await heldStreet();
  const dee = await signUp(server, "Dee");
  const caisPhone = await listen(cai);
  const alert = await fire(bo, [group, await groupOf([bo, dee])]);
  expect(await annasPhone.waitFor("alert:new")).toMatchObject({
    heldGroupIds: [group.id],
    reach: { members: 2 },
  });
  expect([await hasIt(cai, alert), await hasIt(dee, alert)]).toEqual([false, true]);
  expect((await ok(cai.get(`/groups/${group.id}/feed`))).items).toEqual([]);
  expect(await noticeTitles(server, cai, alert)).toEqual([]);

  const passOn = (person) => person.post(`/alerts/${alert.id}/pass-on`, { groupId: group.id });
  expect((await passOn(bo)).status).toBe(403);
  await ok(passOn(anna));
  await ok(passOn(anna));
  expect(await caisPhone.waitFor("alert:new")).toMatchObject({ heldGroupIds: [], reach: { members: 3 } });
  await server.skip(61_000);
  for (const person of [anna, cai, dee]) expect(await noticeTitles(server, person, alert)).toHaveLength(1);
});

test.each(["delivered", "seen", "cannot_help"])(
  "after a minute with only %s, it goes to everyone",
  async (status) => {
    const { anna, bo, cai, group } = await heldStreet();
    const alert = await fire(bo, [group]);
    await answer(anna, alert, status);
    await server.skip(50_000);
    expect(await hasIt(cai, alert)).toBe(false);
    await server.skip(10_000);
    expect(await noticeTitles(server, cai, alert)).toEqual(["Fire: Bo needs help"]);
  },
);

test("it stays held while a coordinator is coming, and no longer", async () => {
  const { anna, bo, cai, group } = await heldStreet();
  const alert = await fire(bo, [group]);
  await answer(anna, alert, "coming");
  await server.skip(61_000);
  expect(await hasIt(cai, alert)).toBe(false);
  await ok(anna.delete(`/alerts/${alert.id}/responses`));
  await server.skip(15_000);
  expect(await hasIt(cai, alert)).toBe(true);
});

test("once closed it goes no further, and telling everyone again starts the minute afresh", async () => {
  const { anna, bo, cai, group } = await heldStreet();
  const alert = await fire(bo, [group]);
  await ok(anna.post(`/alerts/${alert.id}/closures`, { groupId: group.id, reason: "No fire" }));
  await server.skip(61_000);
  await ok(bo.post(`/alerts/${alert.id}/reopen`));
  expect(await hasIt(cai, alert)).toBe(false);
  await server.skip(61_000);
  expect(await hasIt(cai, alert)).toBe(true);
});

test("adding the group afterwards is held too", async () => {
  const { bo, cai, group } = await heldStreet();
  const alert = await fire(bo, [await groupOf([bo])]);
  await ok(bo.patch(`/alerts/${alert.id}`, { groupIds: [group.id] }));
  expect([(await read(bo, alert)).heldGroupIds, await hasIt(cai, alert)]).toEqual([[group.id], false]);
});

test("it goes to everyone at once if no coordinator can be rung", async () => {
  const { anna, bo, cai, group } = await street(server);
  await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { alertsToCoordinators: true }));
  const phone = await listen(cai);
  await fire(bo, [group]);
  expect(await phone.waitFor("alert:new")).toMatchObject({ heldGroupIds: [], reach: { members: 2 } });
});

test("someone to whom it is passed on is mailed once", async () => {
  const { anna, bo, cai, group } = await heldStreet();
  await listen(cai);
  const alert = await fire(bo, [group]);
  await server.skip(10_000);
  await ok(anna.post(`/alerts/${alert.id}/pass-on`, { groupId: group.id }));
  await answer(cai, alert, "delivered");
  for (const wait of [20_000, 10_000, 30_000]) await server.skip(wait);
  expect(server.mailbox.to(cai.email).filter(linksTo(alert))).toHaveLength(1);
});
