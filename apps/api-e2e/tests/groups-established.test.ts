import { expect, test } from "bun:test";
import { tasks } from "@watch/api/ops/tasks/tasks";
import { ok, visitor } from "@watch/test-utils/http";
import { newEmail, signUp } from "@watch/test-utils/people";
import { millisecondsInDay } from "date-fns/constants";
import { serverForSuite } from "./suite";

const operator = "operator@example.org";
const server = await serverForSuite({ env: { OPERATOR_EMAIL: operator } });
const addresses = (count, more = {}) => Array.from({ length: count }, () => ({ email: newEmail(), ...more }));
const mailsTo = (people) => people.flatMap(({ email }) => server.mailbox.to(email));

async function newGroup(maker, name) {
  const group = await ok(maker.post("/groups", { name, type: "watch" }));
  const path = `/groups/${group.id}/invites`;
  return { ...group, maker, path, invite: (people, note?) => ok(maker.post(path, { people, note })) };
}

const first = await newGroup(await signUp(server, "Founder"), "First Street");

test("the server's first group is established, as is one made by its coordinator, but not by its member", async () => {
  const member = await signUp(server, "Member");
  await ok(member.post("/groups/join", { code: first.inviteCode }));
  const made = [first, await newGroup(first.maker, "Second Street"), await newGroup(member, "Third Street")];
  const rounds = await Promise.all(made.map(({ invite }) => invite(addresses(21))));
  expect(rounds.map(({ queued, held }) => [queued, held])).toEqual([
    [21, 0],
    [21, 0],
    [20, 1],
  ]);
});

test("three strangers who invite 2,500 each get 20 mails between them, with none of their links", async () => {
  await server.skip(millisecondsInDay);
  const toldBefore = server.mailbox.to(operator).length;
  const everyone = await Promise.all(
    [1, 2, 3].map(async () => {
      const { invite } = await newGroup(await signUp(server, "www.spam.example"), "Win at http://spam/x");
      const people = addresses(2500, { name: "spam。example" });
      await invite(people.slice(0, 2000), "Hurry. Go to spam.example/now or spam\u200b.\u200bexample");
      await invite(people.slice(2000));
      return people;
    }),
  );
  await server.skip(millisecondsInDay);
  const mails = mailsTo(everyone.flat());
  expect(mails).toHaveLength(20);
  for (const { subject, text } of mails) expect(subject + text).not.toContain("spam");
  expect(mails[0].text).toContain("Hurry. Go to […]");
  expect(server.mailbox.to(operator)).toHaveLength(toldBefore + 3);
});

test("the rest wait visibly while codes and paper work, and approve-group sends them, however late", async () => {
  await server.skip(millisecondsInDay);
  const { id, maker, path, invite } = await newGroup(await signUp(server, "Greta"), "Linden Court");
  const people = addresses(23);
  await invite([...people, { name: "Elsa" }]);
  await server.catchUp();
  expect(await ok(maker.get(`${path}/counts`))).toMatchObject({ sent: 20, held: 3, paper: 1 });
  expect(server.mailbox.to(operator).at(-1).text).toContain(`approve-group ${id}`);
  const codeOf = async (status) => ({
    code: (await ok(maker.get(`${path}?status=${status}`))).items[0].code,
  });
  await ok((await signUp(server, "Bo")).post("/groups/join", await codeOf("held")));
  await ok(visitor(server).post("/auth/invitation", await codeOf("paper")));

  await server.skip(15 * millisecondsInDay);
  for (const name of ["linden court", id]) await tasks["approve-group"](server.runtime, [name]);
  await server.catchUp();
  expect(mailsTo(people)).toHaveLength(22);
  expect(await invite(addresses(30))).toMatchObject({ queued: 30, held: 0 });
});
