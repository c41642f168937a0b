import { afterEach, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { senderOf } from "@watch/client-core/features/emergency/account-sender";
import { flowOf, newDraft } from "@watch/client-core/features/emergency/flow";
import { mayBeHiding } from "@watch/client-core/features/emergency/presence";
import { queueReport, reportWrite } from "@watch/client-core/features/reports/writes";
import { startSession } from "@watch/client-core/start";
import { queuedWrites } from "@watch/client-core/platform/write-queue/queue";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { reportFields } from "@watch/test-utils/reports";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const sessions = [];
afterEach(() => sessions.splice(0).forEach((session) => session.stop()));

function accountOn(device) {
  const session = startSession(device, server.url);
  sessions.push(session);
  return eventually(() => session.state.getState().account ?? false);
}

const sent = (account) =>
  eventually(() => senderOf(account).state.getState().attempt?.progress.phase === "sent");

test("an alert goes first while a four-photo report is uploading and another queued write keeps failing", async () => {
  const { anna, bo, group } = await street(server);
  const device = fakeDevice(anna);
  const account = await accountOn(device);
  const photos = () => Array.from({ length: 4 }, () => ({ id: randomUUID(), uri: "data:image/jpeg,photo" }));
  const [failing, stuck] = [photos(), photos()];
  let reads = 0;
  device.photos.formPart = (name) => {
    reads += 1;
    return name.includes(failing[0].id) ? Promise.reject(new Error("Busy")) : new Promise(() => {});
  };
  await queueReport(account, reportFields([group]), failing);
  await queueReport(account, reportFields([group]), stuck);
  await eventually(() => reads > 0);

  senderOf(account).send({ kind: "fire", groups: [group] });
  await sent(account);
  expect((await ok(bo.get("/feed"))).items).toMatchObject([{ type: "alert" }]);
  expect(queuedWrites(account, reportWrite)).toHaveLength(2);
});

test("an expired access token does not stop an alert", async () => {
  const { anna, bo, group } = await street(server);
  const account = await accountOn(fakeDevice(anna));
  await server.skip(24 * 3_600_000);
  senderOf(account).send({ kind: "fire", groups: [group] });
  await sent(account);
  expect((await ok(bo.get("/alerts"))).items).toHaveLength(1);
});

test("they may be hiding from choosing crime or scared until that alert ends, on each of their devices", async () => {
  const { anna, bo, group } = await street(server);
  const [phone, laptop, bosPhone] = await Promise.all(
    [anna, anna, bo].map((person) => accountOn(fakeDevice(person))),
  );
  await fire(bo, [group]);
  expect(mayBeHiding(phone)).toBe(false);

  flowOf(phone).store.setState({ draft: newDraft("scared") });
  expect(mayBeHiding(phone)).toBe(true);
  senderOf(phone).send({ kind: "scared", groups: [group] });
  flowOf(phone).store.setState({ draft: null });
  expect(mayBeHiding(phone)).toBe(true);
  await sent(phone);
  expect(mayBeHiding(phone)).toBe(true);
  await eventually(() => mayBeHiding(laptop));
  expect(mayBeHiding(bosPhone)).toBe(false);

  await ok(anna.post(`/alerts/${senderOf(phone).state.getState().attempt.id}/resolve`, {}));
  await eventually(() => !mayBeHiding(phone) && !mayBeHiding(laptop));
});
