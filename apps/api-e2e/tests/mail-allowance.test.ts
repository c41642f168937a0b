import { expect, test } from "bun:test";
import { ok } from "@watch/test-utils/http";
import { newEmail } from "@watch/test-utils/people";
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
