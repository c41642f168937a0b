import { expect, test } from "bun:test";
import { memoryStore } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";
import { alertsOf, hour, minute, second, troubledPhone } from "./troubled-phone";

const server = await serverForSuite();
const here = { lat: 59.33, lng: 18.06, accuracyM: 10, ageMs: 0 };

/** Anna has pressed Send on the given network. */
async function pressedSend(network, before = (_phone) => {}) {
  const scene = await street(server);
  const phone = troubledPhone(scene.anna);
  phone.network = network;
  await before(phone);
  phone.sender.send({ kind: "fire", groups: [scene.group] });
  await phone.settle();
  return { ...scene, phone, id: phone.tries[0].id };
}

test("a failed try says so at once, and a hanging one within 5 s, while the tries go on", async () => {
  expect((await pressedSend("requests lost")).phone.progress()).toEqual({
    phase: "sending",
    struggling: true,
  });

  const { phone, bo } = await pressedSend("hanging");
  expect(phone.progress()).toEqual({ phase: "sending", struggling: false });
  await phone.wait(4 * second);
  expect(phone.progress()).toEqual({ phase: "sending", struggling: true });
  phone.network = "up";
  await phone.wait(second);
  expect(phone.progress().phase).toBe("sent");
  expect(await alertsOf(bo)).toHaveLength(1);
});

test("a socket event for the alert causes no second request, unless the response is still missing a second later", async () => {
  const { phone, id } = await pressedSend("hanging");
  phone.sender.seenOnSocket(id);
  expect(phone.tries).toHaveLength(1);
  phone.network = "up";
  await phone.wait(second);
  expect(phone.progress().phase).toBe("sent");
});

test("when a reply is lost, the retry finds the same alert, and what was said meanwhile follows it", async () => {
  const { phone, bo, id } = await pressedSend("replies lost");
  phone.sender.update(id, { cannotTalk: true });
  phone.sender.locate(here);
  await phone.reconnect();
  expect(phone.progress().phase).toBe("sent");
  expect(await alertsOf(bo)).toMatchObject([{ id, cannotTalk: true, lat: here.lat }]);
  expect(phone.sender.state.getState().unconfirmed).toEqual({});
});

test("an alert that gets through late, after a restart, carries the ages of its raising and of its position", async () => {
  const { phone, bo } = await pressedSend("requests lost", ({ sender }) =>
    sender.locate({ ...here, ageMs: 30 * second }),
  );
  await phone.wait(minute);
  await phone.restart({ awayMs: 2 * minute });
  await phone.reconnect();
  const [{ createdAt, raisedAt, locatedAt }] = await alertsOf(bo);
  expect(Date.parse(createdAt) - Date.parse(raisedAt)).toBe(3 * minute);
  expect(Date.parse(createdAt) - Date.parse(locatedAt)).toBe(3.5 * minute);
});

test.each([
  ["cancelled", (phone) => phone.sender.cancel()],
  ["5 minutes old", (phone) => phone.wait(5 * minute)],
  ["found with the clock set back", (phone) => phone.restart({ awayMs: hour, clockSetByMs: -2 * hour })],
])("an unsent alert that is %s does not leave when the network returns 3 h later", async (_name, end) => {
  const { phone, bo } = await pressedSend("requests lost");
  await end(phone);
  await phone.restart({ awayMs: 3 * hour });
  await phone.reconnect();
  expect(phone.tries).toHaveLength(1);
  expect(await alertsOf(bo)).toEqual([]);
});

test.each([
  ["2 minutes does not end the tries", 2 * minute, 1],
  ["3 h, with the clock set back to hide it, ends the tries", 3 * hour, 0],
])("on a phone that stays awake, the app being closed for %s", async (_name, awayMs, alerts) => {
  const { phone, bo } = await pressedSend("requests lost", (early) => early.wait(hour));
  await phone.restart({ awayMs, clockSetByMs: minute - awayMs, uptimeRunsOn: true });
  await phone.reconnect();
  expect(await alertsOf(bo)).toHaveLength(alerts);
});

test("a cancelled alert that had arrived ends as a mistake, across a restart", async () => {
  const { phone, bo } = await pressedSend("replies lost");
  phone.network = "requests lost";
  phone.sender.cancel();
  await phone.restart({ awayMs: 3 * hour });
  await phone.reconnect();
  expect(await alertsOf(bo)).toMatchObject([{ outcome: "mistake" }]);
});

/** Her first alert arrived unnoticed. She cancelled it with no signal, and has pressed Send again. */
async function cancelledAndSentAgain() {
  const scene = await pressedSend("replies lost");
  const { phone, group } = scene;
  phone.network = "requests lost";
  phone.sender.cancel();
  phone.sender.send({ kind: "crime", groups: [group] });
  await phone.settle();
  return scene;
}

test("a cancelled alert is not called a mistake while a second one has to wait, nor when that is put away", async () => {
  const { phone, bo, id } = await cancelledAndSentAgain();
  await phone.reconnect();
  expect(phone.progress()).toMatchObject({ phase: "too_soon", firstAlertId: id });
  phone.sender.dismiss();
  await phone.reconnect();
  expect(await alertsOf(bo)).toMatchObject([{ id, status: "active" }]);
});

test("a cancelled alert is withdrawn only once the second is out, and is then no all-clear", async () => {
  const { phone, bo, id } = await cancelledAndSentAgain();
  await server.skip(2 * minute);
  await phone.reconnect();
  expect(await alertsOf(bo)).toMatchObject([
    { kind: "crime", status: "active" },
    { id, outcome: "mistake", anotherIsActive: true },
  ]);
});

test("a cancelling that arrives hours late does not end an alert that they have since told everyone again", async () => {
  const { phone, anna, bo, id } = await pressedSend("replies lost");
  phone.network = "requests lost";
  phone.sender.cancel();
  await ok(anna.post(`/alerts/${id}/reopen`));
  await phone.restart({ awayMs: 3 * hour });
  await phone.reconnect();
  expect(await alertsOf(bo)).toMatchObject([{ status: "active" }]);
});

test("an alert that turns out to have arrived after the phone gave up is live, not a mistake", async () => {
  const { phone, bo } = await pressedSend("replies lost");
  phone.network = "requests lost";
  await phone.wait(5 * minute);
  expect(phone.progress().phase).toBe("gave_up");
  await phone.restart({ awayMs: hour });
  await phone.reconnect();
  expect(phone.progress().phase).toBe("sent");
  expect(await alertsOf(bo)).toMatchObject([{ status: "active" }]);
});

test("a fix from 3 h ago is not used; a later or better one updates the alert, and a worse one does not", async () => {
  const { phone, bo } = await pressedSend("up", ({ sender }) => sender.locate({ ...here, ageMs: 3 * hour }));
  const after = async (fix) => {
    phone.sender.locate({ ...here, ...fix });
    await phone.settle();
    return alertsOf(bo);
  };
  expect(phone.sender.state.getState().bestFix).toBeNull();
  expect(await alertsOf(bo)).toMatchObject([{ lat: null, lng: null }]);
  expect(await after({ lat: 0, accuracyM: null })).toMatchObject([{ lat: 0, accuracyM: null }]);
  expect(await after({ lat: 0, accuracyM: 2000 })).toMatchObject([{ lat: 0, accuracyM: 2000 }]);
  expect(await after({ lat: 0.001 })).toMatchObject([{ lat: 0.001, accuracyM: 10 }]);
  expect(await after({ lat: 0.002, accuracyM: 900 })).toMatchObject([{ lat: 0.001, accuracyM: 10 }]);
  expect(await after({ lat: 0.002 })).toMatchObject([{ lat: 0.002 }]);
});

test("what is said on a bad signal counts as unconfirmed until the server has it, across a restart", async () => {
  const { phone, bo, id } = await pressedSend("up");
  phone.network = "requests lost";
  phone.sender.update(id, { senderCall: "called", note: "Back door" });
  await phone.restart();
  expect(phone.sender.state.getState().unconfirmed).toEqual({
    [id]: { senderCall: "called", note: "Back door" },
  });
  await phone.reconnect();
  expect(await alertsOf(bo)).toMatchObject([{ senderCall: "called", note: "Back door" }]);
  expect(phone.sender.state.getState().unconfirmed).toEqual({});
});

test.each([
  ["never answers", () => new Promise(() => {})],
  ["throws", () => Promise.reject(new Error("Disk full"))],
])(
  "storage that %s holds no alert back, and with no list of groups all are alerted",
  async (_name, broken) => {
    const { anna, bo, group } = await street(server);
    const phone = troubledPhone(anna, { ...memoryStore(), getItem: broken, setItem: broken });
    phone.sender.send({ kind: "injury", groups: null });
    await phone.settle();
    expect(await alertsOf(bo)).toMatchObject([{ kind: "injury", groupIds: [group.id] }]);
  },
);

test("an alert that came too soon never leaves by itself, but can update the first", async () => {
  const { anna, bo, group } = await street(server);
  const first = await fire(anna, [group], { cannotTalk: true });
  const phone = troubledPhone(anna);
  phone.sender.send({ kind: "crime", groups: [group], cannotTalk: false, senderCall: "please_call" });
  await phone.wait(3 * minute);
  expect(phone.progress()).toMatchObject({ phase: "too_soon", firstAlertId: first.id });
  expect(phone.tries).toHaveLength(1);

  await phone.sender.updateFirstAlert({ reopen: false });
  expect(await alertsOf(bo)).toMatchObject([
    { id: first.id, kind: "crime", cannotTalk: true, senderCall: "please_call" },
  ]);
});

test("with no group left the alert is refused in the server's words, and not tried again", async () => {
  const { anna, bo, group } = await street(server);
  await ok(anna.delete(`/groups/${group.id}/members/${bo.id}`));
  const phone = troubledPhone(bo);
  phone.sender.send({ kind: "fire", groups: [group] });
  await phone.wait(minute);
  expect(phone.progress()).toMatchObject({
    phase: "refused",
    reason: expect.stringContaining("Nobody was told"),
  });
  expect(phone.tries).toHaveLength(1);
});

test("the first alert still gets new positions after a second came too soon and was dismissed", async () => {
  const { phone, bo, group, id } = await pressedSend("up", ({ sender }) => sender.locate(here));
  phone.sender.send({ kind: "fire", groups: [group] });
  await phone.settle();
  expect(phone.progress().phase).toBe("too_soon");
  phone.sender.dismiss();
  await phone.restart();
  phone.sender.locate({ ...here, lat: 59.34 });
  await phone.settle();
  expect(await alertsOf(bo)).toMatchObject([{ id, lat: 59.34 }]);
});

test.each([
  ["no position", () => {}, null],
  ["the new position", ({ sender }) => sender.locate({ ...here, lat: 59.34 }), 59.34],
])("Try again after 5 minutes sends %s, and never the old one", async (_name, meanwhile, lat) => {
  const { phone, bo } = await pressedSend("requests lost", ({ sender }) => sender.locate(here));
  await phone.wait(6 * minute);
  meanwhile(phone);
  phone.network = "up";
  phone.sender.sendAgain();
  await phone.settle();
  expect(await alertsOf(bo)).toMatchObject([{ lat }]);
});

test("Try again after 5 minutes does not send the position from the first try", async () => {
  const { phone, bo } = await pressedSend("requests lost", ({ sender }) => sender.locate(here));
  await phone.wait(6 * minute);
  phone.network = "up";
  phone.sender.sendAgain();
  await phone.settle();
  expect(await alertsOf(bo)).toMatchObject([{ lat: null, lng: null }]);
});
