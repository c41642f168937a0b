import { expect, test } from "bun:test";
import { seedMembers } from "@watch/test-utils/crowd";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { hasPostfix, startPostfix } from "@watch/test-utils/postfix";
import { fire } from "../tests/alert-scene";
import { serverForSuite } from "../tests/suite";

const server = await serverForSuite({ durable: true });

test.skipIf(!hasPostfix)(
  "under Postfix's rate limit, every alert goes before another invitation",
  async () => {
    const anna = await signUp(server, "Anna");
    const group = await groupOf([anna]);
    const neighbours = await seedMembers(server.runtime, group.id, 11);
    const postfix = await startPostfix({ smtpd_client_message_rate_limit: "2", anvil_rate_time_unit: "1s" });
    try {
      await server.restart(() => (server.runtime.settings.smtp.url = postfix.url));
      const people = Array.from({ length: 100 }, () => ({ email: newEmail() }));
      await ok(anna.post(`/groups/${group.id}/invites`, { people }));
      await eventually(async () => (await postfix.log()).includes("rate limit exceeded"), 30_000);

      await fire(anna, [group]);
      const isAlert = ({ subject }) => subject === "Fire: Anna needs help";
      await eventually(async () => (await postfix.accepted()).filter(isAlert).length === 11, 60_000);
      const accepted = await postfix.accepted();
      const run = accepted.slice(accepted.findIndex(isAlert), accepted.findLastIndex(isAlert) + 1);
      expect(new Set(run.map(({ to }) => to))).toEqual(new Set(neighbours.map(({ email }) => email)));
      await eventually(async () => (await postfix.accepted()).length > accepted.length, 30_000);
    } finally {
      await postfix.stop();
    }
  },
  150_000,
);
