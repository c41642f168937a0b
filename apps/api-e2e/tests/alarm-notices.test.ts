import { expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { millisecondsInHour } from "date-fns/constants";
import { serverForSuite } from "./suite";

const server = await serverForSuite();

async function triggeredAlarm() {
  const [anna, bo, cleo] = await Promise.all(["Anna", "Bo", "Cleo"].map((name) => signUp(server, name)));
  const groups = [await groupOf([bo, anna]), await groupOf([cleo, anna])];
  const fields = { id: randomUUID(), groupIds: groups.map(({ id }) => id), status: "triggered" };
  const notice = await ok(anna.post("/alarm-notices", fields));
  return { anna, bo, cleo, fields, notice, path: `/alarm-notices/${notice.id}` };
}

test("a change of status updates the same notice in every target group, live and by notification", async () => {
  const { anna, bo, cleo, notice, path } = await triggeredAlarm();
  const listeners = await Promise.all([listen(bo), listen(cleo)]);
  await ok(anna.patch(path, { status: "false_alarm" }));
  const updated = { id: notice.id, status: "false_alarm", ownerName: "Anna" };
  for (const listener of listeners) {
    expect(await listener.waitFor("alarm:update")).toMatchObject(updated);
    await listener.waitFor("notice:new", ({ title }) => title.includes("False alarm"));
  }
  expect((await ok(bo.get("/feed"))).items).toMatchObject([{ ...updated, type: "alarm" }]);
  expect((await ok(cleo.get("/alarm-notices"))).items).toMatchObject([updated]);
});

test("a notice never goes back to triggered, but a false alarm may turn out to be real", async () => {
  const { anna, fields, path } = await triggeredAlarm();
  await ok(anna.patch(path, { status: "false_alarm" }));
  expect((await anna.patch(path, { status: "triggered" })).status).toBe(409);
  expect((await ok(anna.post("/alarm-notices", fields))).status).toBe("false_alarm");
  expect((await ok(anna.patch(path, { status: "real_incident" }))).status).toBe("real_incident");
  expect((await anna.patch(path, { status: "triggered" })).status).toBe(409);
});

test("only its owner changes a notice, and only members read or post one", async () => {
  const { bo, fields, path } = await triggeredAlarm();
  const eve = await signUp(server, "Eve");
  expect((await bo.patch(path, { status: "false_alarm" })).status).toBe(403);
  expect((await bo.post("/alarm-notices", fields)).status).toBe(409);
  expect((await eve.get(path)).status).toBe(403);
  expect((await eve.post("/alarm-notices", { groupIds: fields.groupIds })).status).toBe(403);
});

test("a notice left triggered for 24 hours is unconfirmed, until its owner says what it was", async () => {
  const { anna, bo, notice, path } = await triggeredAlarm();
  await server.skip(23.9 * millisecondsInHour);
  expect((await ok(bo.get(path))).unconfirmed).toBe(false);
  expect((await ok(anna.get("/alarm-notices/ongoing"))).notice.id).toBe(notice.id);

  await server.skip(0.1 * millisecondsInHour);
  expect((await ok(bo.get("/feed"))).items).toMatchObject([{ status: "triggered", unconfirmed: true }]);
  expect((await ok(anna.get("/alarm-notices/ongoing"))).notice).toBeNull();
  expect((await ok(anna.patch(path, { status: "false_alarm" }))).unconfirmed).toBe(false);
});
