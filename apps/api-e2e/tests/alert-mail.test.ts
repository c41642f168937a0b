import { afterEach, expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { alertLink } from "@watch/api/features/notifications/alert-link";
import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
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

test("the unconfirmed are mailed after 5 s, the unseen after 30 s, and only they get the all-clear by mail", async () => {
  const { anna, bo, cai, group } = await street(server);
  const dee = await signUp(server, "Dee");
  await ok(dee.post("/groups/join", { code: group.inviteCode }));
  await ok(anna.patch("/me", { home: { street: "Mill Road 4" } }));
  const { id } = await fire(anna, [group], { lat: 59.312345, lng: 18.067891, note: "Key under the mat" });
  await ok(cai.post(`/alerts/${id}/responses`, { status: "delivered" }));
  await ok(dee.post(`/alerts/${id}/responses`, { status: "seen" }));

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
  const { id } = await fire(anna, [group]);
  mailbox.gate = () => 450;
  await server.skip(5000);
  await ok(anna.delete(`/groups/${group.id}/members/${cai.id}`));
  mailbox.gate = (address) => (address === bo.email ? 450 : undefined);
  await server.skip(30_000);
  await ok(anna.post(`/alerts/${id}/resolve`));
  mailbox.gate = () => undefined;
  await server.skip(60_000);
  expect([bo, cai].map(subjectsTo)).toEqual([[], []]);
});

test("a mail that was on its way when the alert ended is still followed by the all-clear", async () => {
  const { anna, bo, group } = await street(server);
  const { id } = await fire(anna, [group]);
  mailbox.gate = async (address) => {
    if (address === bo.email) await ok(anna.post(`/alerts/${id}/resolve`, { outcome: "mistake" }));
  };
  await server.skip(5000);
  await eventually(() => subjectsTo(bo).length === 2);
  expect(subjectsTo(bo)).toEqual([needsHelp, "All clear: Anna sent it by mistake"]);
});

test("no all-clear is pushed or mailed while the same person has another active alert", async () => {
  const { anna, bo, group } = await street(server);
  const first = await fire(anna, [group]);
  await server.skip(2 * 60_000);
  await fire(anna, [group]);
  await ok(anna.post(`/alerts/${first.id}/withdraw`));
  await server.catchUp();
  const stillInTrouble = "Anna still has another active alert";
  expect(subjectsTo(bo)).toEqual([needsHelp, stillInTrouble]);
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
