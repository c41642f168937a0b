// On the embedded database requests take turns. These are true races in the run on PostgreSQL.
import { describe, expect, test } from "bun:test";
import { groups, memberships } from "@watch/api/features/groups/tables";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { cast } from "./group-scenes";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const ROUNDS = 5;

const memberPath = (id, person) => `/groups/${id}/members/${person.id}`;

const moves = {
  leave: (id, actor) => actor.delete(memberPath(id, actor)),
  stepDown: (id, actor) => actor.patch(memberPath(id, actor), { role: "member" }),
  demote: (id, actor, other) => actor.patch(memberPath(id, other), { role: "member" }),
  remove: (id, actor, other) => actor.delete(memberPath(id, other)),
  deleteAccount: (_id, actor) => actor.delete("/me"),
  promote: (id, actor, other) => actor.patch(memberPath(id, other), { role: "coordinator" }),
  moveOut: (id, actor, other) => actor.delete(`${memberPath(id, other)}?movedOut=true`),
  handOver: (id, actor, other) => actor.post(`/groups/${id}/hand-over`, { userId: other.id }),
  handOverAndLeave: (id, actor, other) =>
    actor.post(`/groups/${id}/hand-over`, { userId: other.id, leave: true }),
  archive: (id, actor) => actor.patch(`/groups/${id}`, { archived: true }),
  unarchive: (id, actor) => actor.patch(`/groups/${id}`, { archived: false }),
  deleteGroup: (id, actor) => actor.delete(`/groups/${id}`),
  join: (_id, actor, _other, code) => actor.post("/groups/join", { code }),
};

/** A group that still exists has a coordinator and counts its members rightly. Returns their roles. */
async function expectSound(id) {
  const { db } = server.runtime;
  const [group] = await db.select().from(groups).where(eq(groups.id, id));
  const roles = (await db.select().from(memberships).where(eq(memberships.groupId, id))).map(
    ({ role }) => role,
  );
  expect(roles).toHaveLength(group?.memberCount ?? 0);
  if (group) expect(roles).toContain("coordinator");
  return roles;
}

async function twoCoordinators() {
  const people = await cast(server, "Anna", "Bo", "Cia", "Dan");
  const { id, inviteCode: code } = await groupOf(people);
  await ok(moves.promote(id, people[0], people[1]));
  return { id, code, people };
}

describe("when the last two coordinators act in the same instant, one succeeds and one remains", () => {
  test.each([
    ["leave", "leave"],
    ["stepDown", "stepDown"],
    ["demote", "demote"],
    ["remove", "remove"],
    ["remove", "demote"],
    ["leave", "deleteAccount"],
    ["deleteAccount", "deleteAccount"],
  ])("%s and %s", async (hers, his) => {
    for (let round = 0; round < ROUNDS; round++) {
      const { id, people } = await twoCoordinators();
      const [anna, bo] = people;
      const replies = await Promise.all([moves[hers](id, anna, bo), moves[his](id, bo, anna)]);
      const [winner, loser] = replies.map(({ status }) => status).toSorted((a, b) => a - b);
      expect(winner).toBeLessThan(300);
      expect([403, 409]).toContain(loser);
      expect((await expectSound(id)).filter((role) => role === "coordinator")).toHaveLength(1);
    }
  });
});

test("a join that races the group's deletion either stops it or fails", async () => {
  const [anna, bo] = await cast(server, "Anna", "Bo");
  for (let round = 0; round < ROUNDS; round++) {
    const { id, inviteCode: code } = await groupOf([anna]);
    const [joined, deleted] = await Promise.all([moves.join(id, bo, bo, code), moves.deleteGroup(id, anna)]);
    expect(["200 409", "404 204"]).toContain(`${joined.status} ${deleted.status}`);
    await expectSound(id);
  }
});

test("someone who keeps joining while they are being removed stays out", async () => {
  const [anna, bo] = await cast(server, "Anna", "Bo");
  for (let round = 0; round < ROUNDS; round++) {
    const { id, inviteCode: code } = await groupOf([anna, bo]);
    const rejoin = () => moves.join(id, bo, bo, code);
    await Promise.all([rejoin(), ok(moves.remove(id, anna, bo)), rejoin(), rejoin()]);
    expect(await expectSound(id)).toEqual(["coordinator"]);
  }
});

test("two coordinators who answer one request differently give one answer", async () => {
  const { id, code, people } = await twoCoordinators();
  await ok(people[0].patch(`/groups/${id}`, { approvalRequired: true }));
  for (let round = 0; round < ROUNDS; round++) {
    const [joiner] = await cast(server, "Joiner");
    await ok(joiner.post("/groups/join", { code }));
    const answer = (coordinator, approve) =>
      coordinator.post(`/groups/${id}/requests/${joiner.id}`, { approve });
    const [yes, no] = await Promise.all([answer(people[0], true), answer(people[1], false)]);
    const seen = await joiner.get(`/groups/${id}`);
    expect(["204 404 200", "404 204 403"]).toContain(`${yes.status} ${no.status} ${seen.status}`);
  }
});

test("a hall that joins at once is counted exactly", async () => {
  const [anna, ...hall] = await cast(server, "Anna", ...Array.from({ length: 25 }, () => "Resident"));
  const { id, inviteCode: code } = await groupOf([anna]);
  await Promise.all([...hall, ...hall].map((person) => ok(person.post("/groups/join", { code }))));
  expect(await expectSound(id)).toHaveLength(26);
});

test("no sequence of actions, alone or together, leaves a group with members and no coordinator", async () => {
  const person = fc.nat(3);
  const action = fc.record({ move: fc.constantFrom(...Object.keys(moves)), actor: person, other: person });
  const instants = fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), {
    minLength: 6,
    maxLength: 10,
  });
  await fc.assert(
    fc.asyncProperty(instants, async (sequence) => {
      const { id, code, people } = await twoCoordinators();
      for (const together of sequence) {
        const replies = await Promise.all(
          together.map(({ move, actor, other }) => moves[move](id, people[actor], people[other], code)),
        );
        expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
        await expectSound(id);
      }
    }),
    { seed: 112, numRuns: 25, endOnFailure: true },
  );
}, 120_000);
