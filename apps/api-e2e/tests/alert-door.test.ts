import { expect, test } from "bun:test";
import { alertKey } from "@watch/api/features/notifications/alert-link";
import { ok, visitor } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const home = { street: "Mill Road 4", flat: "1302", lat: 59.33, lng: 18.06 };
const atHome = {
  awayFromHome: false,
  homeAddress: "Mill Road 4, flat 1302",
  door: { street: "Mill Road 4", flat: "1302" },
};
const away = { awayFromHome: true, homeAddress: null, door: null };

const north = (metres, accuracyM = 10) => ({ lat: home.lat + metres / 111_195, lng: home.lng, accuracyM });
const read = (person, { id }) => ok(person.get(`/alerts/${id}`));
const change = (person, { id }, fields) => ok(person.patch(`/alerts/${id}`, fields));
const pageFor = async (person, { id }) =>
  String((await visitor(server).get(`/a/${alertKey(server.runtime, id, person.id)}`)).body);

async function streetWithHome() {
  const scene = await street(server);
  await ok(scene.anna.patch("/me", { home }));
  return scene;
}

test.each([
  ["400 km off", north(400_000), away],
  ["600 m off", north(600), away],
  ["in the yard", north(80), atHome],
  ["2 km off, give or take 3", north(2000, 3000), atHome],
  ["of exactly 0,0", { lat: 0, lng: 0, accuracyM: 10 }, { ...atHome, lat: null, lng: null, accuracyM: null }],
  ["on the equator", { lat: 0, lng: 18, accuracyM: 10 }, { ...away, lat: 0 }],
])("a fix %s", async (_name, fix, expected) => {
  const { anna, bo, group } = await streetWithHome();
  const phone = await listen(bo);
  const alert = await fire(anna, [group], fix);
  expect(await phone.waitFor("alert:new")).toMatchObject(expected);
  const page = await pageFor(bo, alert);
  expect(page.includes("Mill Road")).toBe(!expected.awayFromHome);
  expect(page.includes("Not at home")).toBe(expected.awayFromHome);
  expect(page.includes("Location unknown")).toBe(alert.lat === null);
});

test("later fixes decide only when they are clear, and never against the sender's word", async () => {
  const { anna, group } = await streetWithHome();
  const alert = await fire(anna, [group]);
  expect(await change(anna, alert, north(2000))).toMatchObject(away);
  expect(await change(anna, alert, north(1500, 3000))).toMatchObject(away);
  expect(await change(anna, alert, { lat: 0, lng: 0 })).toMatchObject({ ...away, lng: home.lng });
  expect(await change(anna, alert, north(20))).toMatchObject(atHome);
  await change(anna, alert, { awayFromHome: false });
  expect(await change(anna, alert, north(9000))).toMatchObject(atHome);
  await change(anna, alert, { awayFromHome: true });
  expect(await change(anna, alert, north(0))).toMatchObject(away);
});

test("a corrected address reaches an active alert, and an ended one only if it is reopened", async () => {
  const { anna, bo, group } = await streetWithHome();
  const alert = await fire(anna, [group]);
  await ok(bo.post(`/alerts/${alert.id}/responses`, { status: "coming" }));
  const phone = await listen(bo);
  await ok(anna.patch("/me", { home: { ...home, flat: "1402" } }));
  await phone.waitFor("alert:update", ({ homeAddress }) => homeAddress === "Mill Road 4, flat 1402");
  await server.catchUp();
  const { rows } = await server.runtime.db.execute(
    "select params from notifications where kind = 'alert_changed'",
  );
  expect(rows).toMatchObject([{ params: { alertId: alert.id, what: "place" } }]);

  await ok(anna.post(`/alerts/${alert.id}/resolve`));
  await ok(anna.patch("/me", { home: { street: "New Street 1" } }));
  expect((await read(bo, alert)).homeAddress).toBe("Mill Road 4, flat 1402");
  await ok(anna.post(`/alerts/${alert.id}/reopen`));
  expect((await read(bo, alert)).homeAddress).toBe("New Street 1");
  await ok(anna.patch("/me", { home: null }));
  expect((await read(bo, alert)).homeAddress).toBeNull();
});

test("texts and mail get the door only when it is confirmed and she is there, and it is never queued", async () => {
  const { anna, group } = await streetWithHome();
  const { db, hooks } = server.runtime;
  await ok(anna.patch("/me", { homeConfirmed: true }));
  const alert = await fire(anna, [group]);
  const told = async () => (await hooks.notifications.alerts.describe(db, alert.id)).whereabouts;
  expect(await told()).toMatchObject(atHome);

  await server.catchUp();
  const { rows } = await db.execute(
    "select n::text from notifications n union all select o::text from outbox o",
  );
  expect(JSON.stringify(rows)).toContain(alert.id);
  expect(JSON.stringify(rows)).not.toContain("Mill Road");

  await change(anna, alert, north(5000));
  expect(await told()).toEqual({ homeAddress: null, door: null, awayFromHome: true });
  await change(anna, alert, north(0));
  await ok(anna.patch("/me", { home: { street: "New Street 1" } }));
  expect(await told()).toEqual({ homeAddress: null, door: null, awayFromHome: false });
});

test("with no place, neighbours are told to ask, and only that group's coordinators get the roster's", async () => {
  const { anna, bo, cai, group } = await street(server);
  const other = await groupOf([cai, bo]);
  await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { addressLabel: "Birch Lane 9" }));
  await ok(cai.patch(`/groups/${other.id}/members/${bo.id}`, { addressLabel: "Plot 14" }));
  const alert = await fire(bo, [group], { kind: "injury" });

  expect(await pageFor(anna, alert)).toMatch(/Birch Lane 9[^]*Go and help/);
  expect(await read(cai, alert)).not.toHaveProperty("rosterPlace");
  expect(await pageFor(cai, alert)).toMatch(/^(?![^]*Go and help)[^]*Location unknown[^]*Ask where they are/);

  await change(bo, alert, { place: "Behind the school", awayFromHome: true });
  expect(await pageFor(cai, alert)).toMatch(/Behind the school[^]*Go and help/);
  expect(await read(anna, alert)).not.toHaveProperty("rosterPlace");

  await ok(bo.delete("/me"));
  expect((await read(cai, alert)).place).toBe("");
});

test("a home is copied nowhere, and half a position is refused", async () => {
  const { anna, group } = await streetWithHome();
  expect(await ok(anna.get("/me"))).toMatchObject({ home, areaLabel: null, homeConfirmed: false });
  expect((await ok(anna.get(`/groups/${group.id}`))).addressLabel).toBeNull();
  expect((await anna.patch("/me", { home: { street: "Mill Road 4", lat: 59 } })).status).toBe(422);
});
