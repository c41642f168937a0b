import { expect, test } from "bun:test";
import { flowOf } from "@watch/client-core/features/emergency/flow";
import { memoryStore } from "@watch/test-utils/fake-device";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";
import { alertsOf, minute, second, troubledPhone } from "./troubled-phone";

const server = await serverForSuite();
const uptime = 90 * minute;

/** A phone on which an app of format 1 has just stored this under the key. */
function storageWith(key, state) {
  const storage = memoryStore();
  storage.entries.set(key, JSON.stringify({ savedAt: Date.now(), state }));
  return storage;
}

async function upgradedPhone(person, state) {
  const phone = troubledPhone(person, storageWith("emergency", { now: uptime, toWithdraw: [], ...state }));
  await phone.sender.restored;
  await phone.settle();
  return phone;
}

test("an alert that format 1 was still sending goes out whole", async () => {
  const { anna, bo, group } = await street(server);
  const id = crypto.randomUUID();
  await upgradedPhone(anna, {
    attempt: {
      id,
      kind: "crime",
      groups: [{ id: group.id, name: group.name }],
      raisedAt: uptime - minute,
      progress: { phase: "sending", struggling: true },
    },
    untold: {
      [id]: {
        awayFromHome: true,
        cannotTalk: true,
        senderCall: "please_call",
        fix: { lat: 59.33, lng: 18.06, accuracyM: 10, takenAt: uptime - 90 * second },
      },
    },
  });
  const [alert] = await alertsOf(bo);
  expect(alert).toMatchObject({
    id,
    kind: "crime",
    awayFromHome: true,
    cannotTalk: true,
    senderCall: "please_call",
    lat: 59.33,
  });
  expect(Date.parse(alert.createdAt) - Date.parse(alert.raisedAt)).toBe(minute);
  expect(Date.parse(alert.createdAt) - Date.parse(alert.locatedAt)).toBe(90 * second);
});

test("the note and the withdrawal that format 1 had pending are sent, and its alert still gets positions", async () => {
  const { anna, bo, group } = await street(server);
  const cancelled = await fire(anna, [group]);
  await server.skip(2 * minute);
  const { id } = await fire(anna, [group]);
  const phone = await upgradedPhone(anna, {
    attempt: {
      id,
      kind: "fire",
      groups: null,
      raisedAt: uptime,
      progress: { phase: "sent", skippedGroupIds: [] },
    },
    untold: { [id]: { note: "Back door", kind: "injury" } },
    toWithdraw: [cancelled.id],
  });
  expect(phone.sender.state.getState().sentAlerts).toMatchObject([{ id }]);
  phone.sender.locate({ lat: 59.34, lng: 18.06, accuracyM: 10, ageMs: 0 });
  await phone.settle();
  expect(await alertsOf(bo)).toMatchObject([
    { id, note: "Back door", kind: "injury", lat: 59.34 },
    { id: cancelled.id, outcome: "mistake" },
  ]);
});

test("a flow that format 1 left open keeps its step, statements and unticked groups", async () => {
  const choices = { step: "groups", kind: "scared", untickedGroupIds: [crypto.randomUUID()] };
  const signals = { awayFromHome: true, cannotTalk: true, senderCall: "called" };
  const flow = flowOf({
    storage: storageWith("emergency-flow", { draft: { ...choices, signals }, dialledFromAlertId: null }),
  });
  await flow.restored;
  expect(flow.store.getState().draft).toEqual({ ...choices, statements: signals });
});
