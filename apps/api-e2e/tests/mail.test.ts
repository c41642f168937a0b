import { afterEach, expect, test } from "bun:test";
import { smtpMailer } from "@watch/api/platform/mail/mailer";
import { GiveUp } from "@watch/api/platform/job-errors";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { openMailbox } from "@watch/test-utils/mailbox";
import { newEmail, signUp } from "@watch/test-utils/people";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const { mailbox } = server;
afterEach(() => {
  mailbox.gate = () => undefined;
});

function sendThrough({ url }) {
  const mailer = smtpMailer({ url, from: "watch@example.org" });
  return mailer
    .send({ to: newEmail(), subject: "Hello", text: "Hello" })
    .then(() => "sent")
    .catch((error) => (error instanceof GiveUp ? "given up" : "to be tried again"))
    .finally(() => mailer.close());
}

test("invitations that hang at the mail server hold up neither a sign-in code nor alert mail", async () => {
  const { anna, bo, group } = await street(server);
  const people = Array.from({ length: 20 }, () => ({ email: `invited-${newEmail()}` }));
  const { promise: answer, resolve: wakeUp } = Promise.withResolvers();
  let hanging = 0;
  mailbox.gate = (address) => (address.startsWith("invited-") ? (hanging++, answer) : undefined);
  await ok(anna.post(`/groups/${group.id}/invites`, { people }));
  await eventually(() => hanging >= 3);

  await signUp(server, "Dee");
  await fire(anna, [group]);
  const skipped = server.skip(5000);
  await eventually(() => mailbox.to(bo.email).some(({ subject }) => subject.includes("needs help")));
  wakeUp();
  await skipped;
  expect(people.map(({ email }) => mailbox.to(email).length)).toEqual(people.map(() => 1));
});

test("only a refusal of the recipient is final: a missing login can be mended", async () => {
  mailbox.gate = () => 550;
  expect(await sendThrough(mailbox)).toBe("given up");
  mailbox.gate = () => 530;
  expect(await sendThrough(mailbox)).toBe("to be tried again");
});

test("a mail server on this machine may have a certificate of its own making", async () => {
  const local = await openMailbox(0, { offersTls: true });
  expect(await sendThrough(local).finally(() => local.close())).toBe("sent");
});

test("a password goes to another machine only over trusted TLS, unless the operator waives that", async () => {
  // This address also leads to our own mailbox, but the mailer does not take it for this machine.
  const elsewhere = ({ url }, query = "") => ({
    url: url.replace("127.0.0.1", "watch:secret@0.0.0.0") + query,
  });
  const untrusted = await openMailbox(0, { offersTls: true });
  expect(await sendThrough(elsewhere(untrusted)).finally(() => untrusted.close())).toBe("to be tried again");
  expect(await sendThrough(elsewhere(mailbox))).toBe("to be tried again");
  expect([...untrusted.passwords, ...mailbox.passwords]).toEqual([]);

  expect(await sendThrough(elsewhere(mailbox, "?requireTLS=false"))).toBe("sent");
  expect(mailbox.passwords).toEqual(["secret"]);
});
