import { expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { openMailbox } from "@watch/test-utils/mailbox";
import { newEmail } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { operatorsMachine } from "../operations/setting";
import { fire, linksTo, street } from "../tests/alert-scene";

const { install } = await operatorsMachine({ withPostgres: false });
const watch = await (await install()).start();

const mailIs = (state) =>
  eventually(async () => (await ok(visitor(watch).get("/health"))).mail === state, 60_000);

/** Invites people by mail, and returns a way to read what their coordinator is told. */
async function invite({ anna, group }, count) {
  const people = Array.from({ length: count }, () => ({ email: newEmail() }));
  await ok(anna.post(`/groups/${group.id}/invites`, { people }));
  return async () => [
    ...new Set((await ok(anna.get(`/groups/${group.id}/invites`))).items.map(({ status }) => status)),
  ];
}

const allSent = (statuses) => eventually(async () => String(await statuses()) === "sent", 120_000);

test("while the mail server refuses for now, nothing counts as sent, and all goes afterwards", async () => {
  const scene = await street(watch);
  watch.mailbox.gate = () => 451;
  const statuses = await invite(scene, 3);
  await mailIs("failing");
  expect(await statuses()).toEqual(["queued"]);
  watch.mailbox.gate = () => undefined;
  await allSent(statuses);
  await mailIs("ok");
});

test("an address that is refused for good fails, and the mail server is not blamed", async () => {
  const scene = await street(watch);
  watch.mailbox.gate = () => 550;
  const statuses = await invite(scene, 1);
  await eventually(async () => String(await statuses()) === "failed");
  expect(await ok(visitor(watch).get("/health"))).toEqual({ status: "ok", mail: "ok" });
  watch.mailbox.gate = () => undefined;
});

test("a mail server that hangs holds up no alert, and no mail goes twice", async () => {
  const scene = await street(watch);
  const phone = await listen(scene.bo);
  const { promise: answer, resolve: wakeUp } = Promise.withResolvers();
  let waiting = 0;
  watch.mailbox.gate = () => (waiting++, answer);
  const statuses = await invite(scene, 10);
  await eventually(() => waiting >= 3);

  await fire(scene.anna, [scene.group]);
  await phone.waitFor("alert:new");
  await phone.waitFor("notice:new", ({ topic }) => topic === "alert");
  expect(await statuses()).toEqual(["queued"]);
  wakeUp();
  await allSent(statuses);
  const invited = watch.mailbox.all.filter(({ subject }) => subject.includes("invites")).map(({ to }) => to);
  expect(invited).toEqual([...new Set(invited)]);
});

test("while the mail server is down, /health says so, and the mail goes when it is back", async () => {
  const scene = await street(watch);
  await watch.mailbox.close();
  const statuses = await invite(scene, 3);
  const alert = await fire(scene.anna, [scene.group]);
  await mailIs("failing");
  expect(await ok(visitor(watch).get("/health"))).toMatchObject({ status: "degraded" });
  expect(await statuses()).toEqual(["queued"]);

  const mailbox = await openMailbox(Number(new URL(watch.mailbox.url).port));
  await allSent(statuses);
  await eventually(() => mailbox.to(scene.bo.email).some(linksTo(alert)), 60_000);
  await mailIs("ok");
  await mailbox.close();
  expect(watch.output).not.toContain("@example.org");
});
