import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { newEmail, signUp } from "@watch/test-utils/people";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite({ env: { MAIL_PER_HOUR: "20" } });
const count = (words) => server.mailbox.all.filter(({ subject }) => subject.includes(words)).length;

test("invitations take half of the hour's allowance, and leave the rest for alerts", async () => {
  const { anna, group } = await street(server);
  await server.catchUp();
  await server.skip(3_600_000);
  await ok(
    anna.post(`/groups/${group.id}/invites`, {
      people: Array.from({ length: 25 }, () => ({ email: newEmail() })),
    }),
  );
  await server.catchUp();
  await fire(anna, [group]);
  await server.catchUp();
  expect([count("invites you"), count("needs help")]).toEqual([10, 2]);
  await server.skip(3_600_000);
  expect(count("invites you")).toBe(20);
});

test("a new group's further alerts leave a quarter of the allowance", async () => {
  await server.skip(7_200_000);
  await server.skip(3_600_000);
  const people = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map((n) => signUp(server, `Stranger ${n}`)));
  const group = await ok(people[0].post("/groups", { name: "Strangers", type: "watch" }));
  for (const person of people) await ok(person.post("/groups/join", { code: group.inviteCode }));
  for (const sender of people.slice(0, 3)) {
    await fire(sender, [group]);
    await server.catchUp();
  }
  await server.skip(30_000);
  expect(people.length + count("Stranger")).toBeLessThanOrEqual(15);
});

test("once strangers have had their half, codes go only to members and invited residents", async () => {
  await server.skip(13 * 3_600_000);
  await server.skip(3_600_000);
  const { anna, bo, group } = await street(server);
  const [stranger, invited] = [await signUp(server, "Dee"), newEmail()];
  await ok(anna.post(`/groups/${group.id}/invites`, { people: [{ email: invited }] }));
  await server.catchUp();
  const ask = (email) => ok(anna.post("/auth/request", { email }));
  for (let n = 0; n < 10; n++) await ask(newEmail());
  await server.catchUp();
  const before = server.mailbox.all.length;
  for (const email of [stranger.email, invited, bo.email]) {
    await ask(email);
    await server.catchUp();
  }
  expect(server.mailbox.all.slice(before).map(({ to }) => to)).toEqual([invited, bo.email]);
});
