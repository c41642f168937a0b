import { afterEach, expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { alertLink } from "@watch/api/features/notifications/alert-link";
import { ok } from "@watch/test-utils/http";
import { listen } from "@watch/test-utils/sockets";
import { groupOf, signUp } from "@watch/test-utils/people";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite({ durable: true });
const { mailbox } = server;
const subjectsTo = ({ email }) =>
  mailbox
    .to(email)
    .map(({ subject }) => subject)
    .filter((subject) => !subject.includes("code"));
const needsHelp = "Fire: Anna needs help";

afterEach(() => {
  mailbox.gate = () => undefined;
});

test("mail goes at once with no app connected, after 5 s unconfirmed and 30 s unseen, and only they get the all-clear", async () => {
  const { anna, bo, cai, group } = await street(server);
  const dee = await signUp(server, "Dee");
  await ok(dee.post("/groups/join", { code: group.inviteCode }));
  const eve = await signUp(server, "Eve");
  await ok(eve.post("/groups/join", { code: group.inviteCode }));
  await Promise.all([bo, cai, dee].map(listen));
  await ok(anna.patch("/me", { home: { street: "Mill Road 4" } }));
  const { id } = await fire(anna, [group], { lat: 59.312345, lng: 18.067891, note: "Key under the mat" });
  await ok(cai.post(`/alerts/${id}/responses`, { status: "delivered" }));
  await ok(dee.post(`/alerts/${id}/responses`, { status: "seen" }));

  await server.catchUp();
  expect([eve, cai].map(subjectsTo)).toEqual([[needsHelp], []]);
  await server.skip(5000);
  expect([anna, bo, cai, dee].map(subjectsTo)).toEqual([[], [needsHelp], [], []]);
  await server.skip(25_000);
  await ok(anna.post(`/alerts/${id}/resolve`));
  await server.catchUp();
  const both = [needsHelp, "All clear: Anna is safe"];
  expect([anna, bo, cai, dee].map(subjectsTo)).toEqual([[], both, both, []]);

  const { text } = mailbox.to(bo.email).find(({ subject }) => subject === needsHelp);
  expect(text).toContain("Call 112");
  expect(text).toContain(alertLink(server.runtime, id, bo.id));
  expect(text).not.toMatch(/59\.3|Mill Road|under the mat|@example/);
});

test("mail that has not gone when the alert ends, or when its reader is removed, is dropped", async () => {
  const { anna, bo, cai, group } = await street(server);
  mailbox.gate = () => 450;
  const { id } = await fire(anna, [group]);
  await server.skip(5000);
  await ok(anna.delete(`/groups/${group.id}/members/${cai.id}`));
  mailbox.gate = (address) => (address === bo.email ? 450 : undefined);
  await server.skip(30_000);
  await ok(anna.post(`/alerts/${id}/resolve`));
  mailbox.gate = () => undefined;
  await server.skip(60_000);
  expect([bo, cai].map(subjectsTo)).toEqual([[], [expect.stringContaining("has removed you")]]);
});

test("a mail that was on its way when the alert ended is still followed by the all-clear", async () => {
  const { anna, bo, group } = await street(server);
  const id = crypto.randomUUID();
  mailbox.gate = async (address) => {
    if (address === bo.email) await ok(anna.post(`/alerts/${id}/resolve`, { outcome: "mistake" }));
  };
  await fire(anna, [group], { id });
  await eventually(() => subjectsTo(bo).length === 2);
  expect(subjectsTo(bo)).toEqual([needsHelp, "All clear: Anna sent it by mistake"]);
});

test("no all-clear is pushed or mailed while the same person has another active alert", async () => {
  const { anna, bo, group } = await street(server);
  const first = await fire(anna, [group]);
  await server.catchUp();
  await server.skip(2 * 60_000);
  await fire(anna, [group]);
  await server.catchUp();
  await ok(anna.post(`/alerts/${first.id}/withdraw`));
  await server.catchUp();
  const stillInTrouble = "Anna still has another active alert";
  expect(subjectsTo(bo)).toEqual([needsHelp, needsHelp, stillInTrouble]);
  expect(mailbox.to(bo.email).at(-1).text).toContain("This is not an all-clear");
  const titles = (await ok(bo.get("/notices"))).items.map(({ title }) => title);
  expect(titles).toContain(stillInTrouble);
  expect(titles.join()).not.toContain("All clear");
});

test("an alert that runs out while the server is down ends as unconfirmed when it is back", async () => {
  const { anna, bo, group } = await street(server);
  const { id } = await fire(anna, [group]);
  await server.skip(5000);
  await server.restart();
  await server.skip(12 * 3_600_000);
  expect((await ok(bo.get(`/alerts/${id}`))).outcome).toBe("unconfirmed");
  expect(subjectsTo(bo)).toEqual([needsHelp, "Ended, nobody confirmed that Anna is safe"]);
});

test("a drill's mail says that it is one", async () => {
  const { anna, bo, group } = await street(server);
  await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire" }));
  await server.skip(5000);
  expect(subjectsTo(bo)).toEqual(["Drill, not a real emergency: Fire"]);
});

test("further alerts to one person travel together, 30 s later, and an ending does not wait", async () => {
  const senders = await Promise.all(["Anna", "Bo", "Cai", "Dee"].map((name) => signUp(server, name)));
  const eve = await signUp(server, "Eve");
  const group = await groupOf([eve, ...senders]);
  const alerts = [];
  for (const sender of senders) {
    alerts.push(await fire(sender, [group]));
    await server.catchUp();
  }
  expect(subjectsTo(eve)).toEqual([needsHelp]);
  await server.skip(30_000);
  await ok(senders[2].post(`/alerts/${alerts[2].id}/resolve`));
  await server.catchUp();
  expect(subjectsTo(eve)).toEqual([
    needsHelp,
    "Fire: Bo needs help / Fire: Cai needs help (+1)",
    "All clear: Cai is safe",
  ]);
  expect(
    mailbox
      .to(eve.email)
      .at(-2)
      .text.match(/\/a\/\w+/g),
  ).toHaveLength(3);
});

test("whoever was mailed is told the ending, though they saw the reopening only in the app", async () => {
  const { anna, bo, group } = await street(server);
  const { id } = await fire(anna, [group]);
  await server.catchUp();
  await server.skip(2 * 60_000);
  await listen(bo);
  await ok(anna.post(`/alerts/${id}/reopen`));
  await ok(bo.post(`/alerts/${id}/responses`, { status: "seen" }));
  await ok(anna.post(`/alerts/${id}/resolve`));
  await server.catchUp();
  expect(subjectsTo(bo)).toEqual([needsHelp, "All clear: Anna is safe"]);
});

test("a group that was told of another active alert gets the all-clear when that one ends", async () => {
  const { anna, bo, cai, group } = await street(server);
  const family = await groupOf([anna, cai]);
  const first = await fire(anna, [group]);
  await server.catchUp();
  await server.skip(2 * 60_000);
  const second = await fire(anna, [family]);
  for (const { id } of [first, second]) {
    await server.skip(1000);
    await ok(anna.post(`/alerts/${id}/resolve`));
  }
  await server.catchUp();
  const endings = ["Anna still has another active alert", "All clear: Anna is safe"];
  expect([bo, cai].map(subjectsTo)).toEqual([
    [needsHelp, ...endings],
    [needsHelp, needsHelp, ...endings],
  ]);
});

test("a mail names the door only once it is confirmed, and while the sender is at home", async () => {
  const { anna, bo, cai, group } = await street(server);
  const home = { home: { street: "Mill Road 4", lat: 59.3, lng: 18 }, homeConfirmed: true };
  await Promise.all([anna, cai].map((person) => ok(person.patch("/me", home))));
  await fire(anna, [group]);
  await server.catchUp();
  expect(mailbox.to(bo.email).at(-1).text).toContain("Mill Road 4");
  await fire(cai, [group], { lat: 55.6, lng: 13, accuracyM: 10 });
  await server.skip(30_000);
  expect(mailbox.to(bo.email).at(-1).text).toContain("Not at home");
  expect(mailbox.to(bo.email).at(-1).text).not.toContain("Mill Road");
});

test("a closure in one group takes nothing from someone for whom another is open", async () => {
  const { anna, bo, cai, group } = await street(server);
  const family = await groupOf([bo, cai]);
  mailbox.gate = (address) => (address === cai.email ? "450 4.2.0 Greylisted" : undefined);
  const alert = await fire(bo, [group, family]);
  await server.catchUp();
  await ok(anna.post(`/alerts/${alert.id}/closures`, { groupId: group.id, reason: "No fire" }));
  await server.catchUp();
  mailbox.gate = () => undefined;
  await server.skip(30_000);
  expect(subjectsTo(cai)).toEqual(["Fire: Bo needs help"]);
});

test("open drill results are refreshed when a mail leaves", async () => {
  const { anna, bo, cai, group } = await street(server);
  const [phone] = await Promise.all([anna, bo, cai].map(listen));
  const { id } = await ok(anna.post(`/groups/${group.id}/drills`, { kind: "fire" }));
  const isRefreshed = () => JSON.stringify(phone.received("stale")).includes(id);
  await server.catchUp();
  expect(isRefreshed()).toBe(false);
  await server.skip(5000);
  await eventually(isRefreshed);
  const { items } = await ok(anna.get(`/alerts/${id}/responses`));
  expect(items.map(({ reachedBy }) => reachedBy)).toEqual(["mail", "mail"]);
});

test("one recipient's retry holds up nobody", async () => {
  const { anna, bo, cai, group } = await street(server);
  mailbox.gate = (address) => (address === bo.email ? "450 4.2.0 Greylisted" : undefined);
  await fire(anna, [group]);
  await server.catchUp();
  expect([bo, cai].map(subjectsTo)).toEqual([[], [needsHelp]]);
  expect((await ok(anna.get("/health"))).status).toBe("ok");
});

test.each([
  "554 5.7.1 Message quota exceeded",
  "553 5.7.1 Sender address rejected",
  "550 5.7.1 Relaying denied",
])("%s loses no alert, and shows in /health", async (response) => {
  const { anna, bo, cai, group } = await street(server);
  mailbox.gate = () => response;
  await fire(anna, [group]);
  await server.catchUp();
  expect(await ok(anna.get("/health"))).toMatchObject({ status: "degraded", mail: "failing" });
  mailbox.gate = () => undefined;
  await server.skip(20_000);
  expect([bo, cai].map(subjectsTo)).toEqual([[needsHelp], [needsHelp]]);
  expect((await ok(anna.get("/health"))).status).toBe("ok");
});
