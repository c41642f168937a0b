import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { seedMembers } from "@watch/test-utils/crowd";
import { ok } from "@watch/test-utils/http";
import { asPerson, groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const respond = (person, alert, status) => person.post(`/alerts/${alert.id}/responses`, { status });
const read = (person, alert) => ok(person.get(`/alerts/${alert.id}`));

test("an answer implies seen, seen implies delivered, and neither is undone", async () => {
  const { anna, bo, cai, group } = await street(server);
  const senders = await listen(anna);
  const alert = await fire(anna, [group]);
  await ok(respond(cai, alert, "delivered"));
  for (const status of ["coming", "delivered", "called_112"]) await ok(respond(bo, alert, status));

  const update = await senders.waitFor("alert:update", ({ called112Count }) => called112Count === 1);
  expect(update.reach).toEqual({ members: 2, delivered: 2, seen: 1, coming: 1 });
  expect(update.helpers).toMatchObject([{ displayName: "Bo", answer: "coming", called112: true }]);

  expect(await ok(bo.delete(`/alerts/${alert.id}/responses?status=coming`))).toMatchObject({
    answer: null,
    called112: true,
  });
  await ok(bo.delete(`/alerts/${alert.id}/responses`));
  expect(await read(anna, alert)).toMatchObject({
    reach: { delivered: 2, seen: 1, coming: 0 },
    called112Count: 0,
    helpers: [],
  });
});

test("the sender is never counted", async () => {
  const { anna, group } = await street(server);
  const alert = await fire(anna, [group]);
  expect((await respond(anna, alert, "seen")).status).toBe(403);
  expect((await read(anna, alert)).reach.seen).toBe(0);
});

test("neighbours hear that someone called 112, and a person's other devices hear their own answer", async () => {
  const { anna, bo, cai, group } = await street(server);
  const [bosTablet, caisPhone] = [await listen(bo), await listen(cai)];
  const alert = await fire(anna, [group]);
  await ok(respond(bo, alert, "called_112"));
  expect((await caisPhone.waitFor("alert:update")).called112Count).toBe(1);
  expect(await bosTablet.waitFor("alert:responded")).toMatchObject({
    id: alert.id,
    myResponse: { seen: true },
  });
});

test("an ended alert takes no more answers or replies", async () => {
  const { anna, bo, group } = await street(server);
  const alert = await fire(anna, [group]);
  await ok(anna.post(`/alerts/${alert.id}/resolve`));
  expect((await respond(bo, alert, "coming")).body.code).toBe("alert_ended");
  expect((await bo.post(`/alerts/${alert.id}/replies`, { text: "On my way" })).body.code).toBe("alert_ended");
});

test("replies form a thread for the audience, each once", async () => {
  const { anna, bo, cai, group } = await street(server);
  const senders = await listen(anna);
  const alert = await fire(anna, [group]);
  const reply = { id: randomUUID(), text: "At your door" };
  const thread = `/alerts/${alert.id}/replies`;
  await ok(bo.post(thread, reply));
  await ok(bo.post(thread, reply));
  expect((await cai.post(thread, reply)).status).toBe(409);
  expect(await senders.waitFor("alert:reply")).toMatchObject({ ...reply, authorName: "Bo" });
  expect((await ok(cai.get(thread))).items).toHaveLength(1);
  expect((await (await signUp(server, "Stranger")).get(thread)).status).toBe(403);
});

test("when 2,000 members answer, the counts are right and each gets a bounded number of messages", async () => {
  const anna = await signUp(server, "Anna");
  const group = await groupOf([anna]);
  const crowd = (await seedMembers(server.runtime, group.id, 2000)).map((identity) =>
    asPerson(server, identity),
  );
  const [senders, bystanders] = [await listen(anna), await listen(crowd[0])];
  const alert = await fire(anna, [group]);

  const queue = crowd.entries();
  await Promise.all(
    Array.from({ length: 100 }, async () => {
      for (const [index, member] of queue) await ok(respond(member, alert, index % 2 ? "coming" : "seen"));
    }),
  );

  const last = await senders.waitFor("alert:update", ({ reach }) => reach.seen === 2000);
  expect(last.reach).toEqual({ members: 2000, delivered: 2000, seen: 2000, coming: 1000 });
  expect(senders.received("alert:update").length).toBeLessThanOrEqual(2000);
  expect(bystanders.received("alert:update").length).toBeLessThan(20);
});
