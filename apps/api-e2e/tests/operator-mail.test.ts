import { afterAll, beforeEach, expect, test } from "bun:test";
import { startMonitor } from "@watch/api/ops/monitor/monitor";
import { mailOperator } from "@watch/api/platform/operator-mail";
import { inTransaction } from "@watch/api/platform/transaction";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { startTestServer } from "@watch/test-utils/in-process-server";
import { hoursToMilliseconds } from "date-fns";

const OPERATOR = "operator@example.org";
const server = await startTestServer({ env: { OPERATOR_EMAIL: OPERATOR } });
const { mailbox, runtime } = server;
afterAll(() => server.stop());
beforeEach(() => void mailbox.all.splice(0));

const subjects = () => mailbox.to(OPERATOR).map(({ subject }) => subject);

/** A monitor whose rounds the test runs itself. */
function monitorOf(watched) {
  const monitor = startMonitor(watched);
  monitor.stop();
  return monitor;
}

test("a backup that fails every hour is mailed about once a day", async () => {
  const monitor = monitorOf(runtime);
  const counts = [];
  for (const hours of [0, 1, 24]) {
    await server.skip(hoursToMilliseconds(hours));
    monitor.report("backup", "There is no room.");
    await monitor.runRound();
    counts.push(subjects().length);
  }
  expect(counts).toEqual([1, 1, 2]);
  expect(mailbox.all[0].text).toContain("There is no room.");
});

test("a mail server's failure is told once it is back", async () => {
  const monitor = monitorOf(runtime);
  mailbox.gate = () => 421;
  await ok(visitor(server).post("/auth/request", { email: "bo@example.org" }));
  await eventually(() => runtime.outbox.isFailing("mail"));
  for (let round = 0; round < 3; round++) await monitor.runRound();
  expect(subjects()).toEqual([]);

  mailbox.gate = () => undefined;
  await server.skip(60_000);
  await eventually(() => !runtime.outbox.isFailing("mail"));
  for (let round = 0; round < 3; round++) await monitor.runRound();
  expect(subjects()).toEqual([expect.stringContaining("the mail channel needs attention")]);
});

test("a full disk is told once", async () => {
  const monitor = monitorOf({ ...runtime, diskWasFull: () => true });
  for (let round = 0; round < 3; round++) await monitor.runRound();
  expect(subjects()).toEqual([expect.stringContaining("the disk needs attention")]);
});

test("a feature can queue a mail to the operator", async () => {
  await inTransaction(runtime, (tx) => mailOperator(tx, { subject: "a group waits", text: "Birch Lane" }));
  expect(await mailbox.next(OPERATOR)).toMatchObject({ text: expect.stringContaining("Birch Lane") });
});
