import { afterEach, expect, test } from "bun:test";
import { activeAlerts, alertStore, knownAlert, refreshAlert } from "@watch/client-core/features/alerts/store";
import { alertResponses } from "@watch/client-core/features/alerts/responses";
import { takeoverOf } from "@watch/client-core/features/alerts/takeover";
import { NetworkError } from "@watch/client-core/platform/http/errors";
import { openSocket } from "@watch/client-core/platform/live/socket";
import { startSession } from "@watch/client-core/start";
import { alertApi } from "@watch/shared/contracts/alerts";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { serverForSuite } from "./suite";

const server = await serverForSuite({ durable: true });
const started = [];
afterEach(() => started.splice(0).forEach((session) => session.stop()));

/** The app on a network that a test can disturb: events can be held back, and calls wrapped. */
async function openApp(device) {
  const network = { holding: false, held: [] };
  const openRealtime = (...args) => {
    const live = openSocket(...args);
    const on = (name, listener) =>
      live.on(name, (event) =>
        network.holding ? network.held.push({ name, arrive: () => listener(event) }) : listener(event),
      );
    return { ...live, on };
  };
  const session = startSession({ ...device, openRealtime }, server.url);
  started.push(session);
  const account = await eventually(() => session.state.getState().account ?? false);
  const takeover = takeoverOf(account);
  const rang = new Set(takeover.state.getState().ringing ? [takeover.state.getState().ringing.id] : []);
  takeover.state.subscribe(({ ringing }) => ringing && rang.add(ringing.id));
  const { api } = account;
  const settled = () =>
    eventually(
      () => account.live.status.getState() === "connected" && account.queryClient.isFetching() === 0,
    );
  await settled();
  return {
    session,
    account,
    network,
    takeover,
    rang,
    settled,
    copyOf: ({ id }) => knownAlert(account, id)?.view,
    stack: () => takeover.state.getState().stack.map(({ id }) => id),
    ringing: () => takeover.state.getState().ringing?.id,
    wrapCalls: (wrapper) =>
      (account.api = (endpoint, input, options) => wrapper(endpoint, () => api(endpoint, input, options))),
  };
}

async function street() {
  const [anna, bo, cleo] = await Promise.all(["Anna", "Bo", "Cleo"].map((name) => signUp(server, name)));
  const group = await groupOf([cleo, anna, bo]);
  const raise = (sender = anna) => ok(sender.post("/alerts", { kind: "fire", groupIds: [group.id] }));
  const reach = async ({ id }) => (await ok(anna.get(`/alerts/${id}`))).reach;
  const device = fakeDevice(bo);
  return { anna, bo, cleo, group, raise, reach, device, app: await openApp(device) };
}

test("an alert rings straight from its event, and its delivery is confirmed once requests get through", async () => {
  const { app, raise, reach } = await street();
  let failing = true;
  app.wrapCalls((_, call) => (failing ? Promise.reject(new NetworkError()) : call()));
  const alert = await raise();
  await eventually(() => app.ringing() === alert.id);
  expect((await reach(alert)).delivered).toBe(0);
  failing = false;
  await eventually(async () => expect(await reach(alert)).toMatchObject({ delivered: 1, seen: 0 }) ?? true);
});

test("a slow answer never brings back an alert that has ended meanwhile", async () => {
  const { app, anna, raise } = await street();
  const alert = await raise();
  await eventually(() => app.copyOf(alert));
  app.wrapCalls(async (endpoint, call) => {
    const answer = await call();
    if (endpoint !== alertApi.read) return answer;
    await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
    await eventually(() => app.copyOf(alert).status === "resolved");
    return answer;
  });
  await refreshAlert(app.account, alert.id);
  expect(app.copyOf(alert).status).toBe("resolved");
  expect(app.ringing()).toBeUndefined();
});

test.each(["in order", "reversed"])(
  "an alert and its ending that arrive hours late, %s, are one quiet, ended item",
  async (order) => {
    const { app, anna, raise } = await street();
    app.network.holding = true;
    const alert = await raise();
    await server.skip(15 * 60_000);
    await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
    await eventually(() => app.network.held.some(({ name }) => name === "alert:update"));
    await server.skip(4.5 * 3_600_000);
    app.account.wake();
    await app.account.api(alertApi.list, {});
    await app.settled();

    const events = app.network.held.filter(({ name }) => name.startsWith("alert:"));
    for (const { arrive } of order === "reversed" ? events.toReversed() : events) arrive();
    expect(app.copyOf(alert)).toMatchObject({
      status: "resolved",
      raisedAt: alert.raisedAt,
      resolvedAt: expect.any(String),
    });
    expect([...app.rang, ...app.stack()]).toEqual([]);
  },
);

test("an alert sent while the token had expired and the server was restarting is fetched and shown once", async () => {
  const { app, raise, reach } = await street();
  await server.skip(3_600_000);
  app.network.holding = true;
  const sent = Promise.withResolvers();
  app.wrapCalls(async (_, call) => {
    await sent.promise;
    return call();
  });
  await server.restart();
  const alert = await raise();
  sent.resolve();
  await eventually(() => app.ringing() === alert.id);
  app.network.held.forEach(({ arrive }) => arrive());
  await eventually(async () => (await reach(alert)).delivered === 1);
  expect(app.stack()).toEqual([alert.id]);
});

test("an alert that ended while the app was closed does not ring when it opens", async () => {
  const { app, anna, raise, device } = await street();
  const alert = await raise();
  await eventually(() => [...device.storage.entries.values()].join().includes(alert.id));
  app.session.stop();
  await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
  const reopened = await openApp(device);
  await eventually(() => reopened.copyOf(alert)?.status === "resolved");
  expect([...reopened.rang]).toEqual([]);
});

test("an active alert can still be read after a restart with no connection", async () => {
  const { app, raise, device } = await street();
  const alert = await raise();
  await eventually(() => app.copyOf(alert));
  app.session.stop();
  await server.restart(async () => {
    const session = startSession(device, server.url);
    started.push(session);
    const { known } = alertStore(await eventually(() => session.state.getState().account ?? false));
    expect((await eventually(() => activeAlerts(known.getState())[0])).id).toBe(alert.id);
  });
});

test("an answer whose confirmation was lost can still be taken back", async () => {
  const { app, raise, reach } = await street();
  const alert = await raise();
  await eventually(() => app.copyOf(alert)?.myResponse.delivered);
  app.network.holding = true;
  let losing = true;
  app.wrapCalls((_, call) => call().then((answer) => (losing ? Promise.reject(new NetworkError()) : answer)));
  const responses = alertResponses(app.account);
  responses.respond(alert.id, { answer: "coming" });
  await eventually(() => responses.localResponse(alert.id).struggling);
  expect([(await reach(alert)).coming, app.copyOf(alert).myResponse.answer]).toEqual([1, null]);

  responses.respond(alert.id, { answer: null });
  losing = false;
  await eventually(async () => (await reach(alert)).coming === 0);
});

test("a reopened alert rings again, and is confirmed again", async () => {
  const { app, anna, raise, reach } = await street();
  const alert = await raise();
  await eventually(() => app.ringing());
  app.takeover.close(alert.id);
  await eventually(async () => (await reach(alert)).seen === 1);
  await ok(anna.post(`/alerts/${alert.id}/resolve`, { outcome: "mistake" }));
  await eventually(() => app.copyOf(alert).status === "resolved");
  expect(app.stack()).toEqual([]);

  await ok(anna.post(`/alerts/${alert.id}/reopen`));
  await eventually(() => app.ringing() === alert.id);
  await eventually(async () => expect(await reach(alert)).toMatchObject({ delivered: 1, seen: 0 }) ?? true);
});

test("a touch silences the phone, but only the alert in front counts as seen", async () => {
  const { app, cleo, raise, reach } = await street();
  const [first, second] = [await raise(), await raise(cleo)];
  await eventually(() => app.stack().length === 2);
  expect(app.stack()).toEqual([second.id, first.id]);
  app.takeover.touch(second.id);
  expect(app.ringing()).toBeUndefined();
  await eventually(() => app.copyOf(second).myResponse.seen);
  expect((await reach(first)).seen).toBe(0);
});

test("an all-clear never covers an alert that is still active", async () => {
  const { app, cleo, raise } = await street();
  const [active, ending] = [await raise(), await raise(cleo)];
  await ok(cleo.post(`/alerts/${ending.id}/resolve`, {}));
  await eventually(() => app.copyOf(ending)?.status === "resolved");
  expect(app.stack()).toEqual([active.id, ending.id]);
});

test("a removed member loses the alert, on screen and in storage", async () => {
  const { app, bo, cleo, group, raise, device } = await street();
  const alert = await raise();
  await eventually(() => app.ringing());
  await eventually(() => [...device.storage.entries.values()].join().includes(`${alert.id}/replies`));
  await ok(cleo.delete(`/groups/${group.id}/members/${bo.id}`));
  await eventually(() => app.copyOf(alert) === undefined);
  expect([app.stack(), app.ringing()]).toEqual([[], undefined]);
  await eventually(() => ![...device.storage.entries.values()].join().includes(alert.id));
});

/** Bo has tapped "I'm coming" with no signal, and the app was killed before it got through. */
async function answeredAndKilled() {
  const scene = await street();
  const { app, raise } = scene;
  const alert = await raise();
  await eventually(() => app.copyOf(alert)?.myResponse.delivered);
  app.wrapCalls(() => Promise.reject(new NetworkError()));
  const responses = alertResponses(app.account);
  responses.respond(alert.id, { answer: "coming" });
  await eventually(() => responses.localResponse(alert.id).struggling);
  app.session.stop();
  expect((await scene.reach(alert)).coming).toBe(0);
  return { ...scene, alert };
}

test("an answer given with no signal survives the app being killed, and the alert does not ring again", async () => {
  const { alert, device, reach } = await answeredAndKilled();
  const restarted = await openApp(device);
  await eventually(async () => (await reach(alert)).coming === 1);
  expect([...restarted.rang]).toEqual([]);
});

test("two tabs keep each other's unsent answers, and none stays stored once it is sent", async () => {
  const { app, device, raise, reach } = await street();
  const tabs = [app, await openApp(device)];
  const alert = await raise();
  for (const [index, change] of [{ answer: "coming" }, { called112: true }].entries()) {
    const tab = tabs[index];
    await eventually(() => tab.copyOf(alert)?.myResponse.delivered);
    tab.wrapCalls(() => Promise.reject(new NetworkError()));
    alertResponses(tab.account).respond(alert.id, change);
    await eventually(() => alertResponses(tab.account).localResponse(alert.id).struggling);
  }
  for (const tab of tabs) tab.session.stop();

  const restarted = await openApp(device);
  await eventually(() => restarted.copyOf(alert)?.myResponse.called112);
  expect((await reach(alert)).coming).toBe(1);
  const stored = async () => JSON.parse(await restarted.account.storage.getItem("alert-responses")).state;
  await eventually(async () => (await stored()).length === 0);
});

test("an answer that was still unsent does not count for an alert that has been reopened since", async () => {
  const { alert, anna, device, reach } = await answeredAndKilled();
  await ok(anna.post(`/alerts/${alert.id}/reopen`));
  const restarted = await openApp(device);
  await eventually(() => restarted.ringing() === alert.id && restarted.copyOf(alert).myResponse.delivered);
  expect(await reach(alert)).toMatchObject({ delivered: 1, seen: 0, coming: 0 });
});

test("an answer is sent though the phone's storage is full", async () => {
  const { app, device, raise, reach } = await street();
  device.storage.setItem = () => Promise.reject(new Error("The disk is full"));
  const alert = await raise();
  await eventually(() => app.ringing());
  alertResponses(app.account).respond(alert.id, { answer: "coming" });
  await eventually(async () => (await reach(alert)).coming === 1);
});

/** Bo is on his way, and has closed the alert on his screen. */
async function onTheWay() {
  const scene = await street();
  const { app, raise } = scene;
  const alert = await raise();
  await eventually(() => app.ringing());
  alertResponses(app.account).respond(alert.id, { answer: "coming" });
  app.takeover.close(alert.id);
  await eventually(() => app.copyOf(alert).myResponse.answer === "coming");
  app.rang.clear();
  const hasSeenNews = async () => (await ok(scene.bo.get(`/alerts/${alert.id}`))).myResponse.news.seen;
  return {
    ...scene,
    alert,
    hasSeenNews,
    change: (body) => ok(scene.anna.patch(`/alerts/${alert.id}`, body)),
  };
}

test("each change of the danger rings for a helper, also after a restart, and a new position does not", async () => {
  const { app, alert, device, change, hasSeenNews } = await onTheWay();
  await change({ lat: 59, lng: 18 });
  await eventually(() => app.copyOf(alert).lat === 59);
  expect([...app.rang]).toEqual([]);

  await change({ kind: "crime" });
  await eventually(() => app.ringing());
  expect(app.takeover.state.getState().stack).toMatchObject([{ kind: "crime" }]);
  app.takeover.close(alert.id);
  expect([app.ringing(), app.stack()]).toEqual([undefined, []]);
  await eventually(hasSeenNews);

  app.session.stop();
  await change({ awayFromHome: true });
  const restarted = await openApp(device);
  await eventually(() => restarted.ringing() === alert.id);
});

test("a helper whose app was closed at the end gets the all-clear on opening any device, once", async () => {
  const { app, alert, anna, bo, device, hasSeenNews } = await onTheWay();
  app.session.stop();
  await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
  const [phone, tablet] = [await openApp(device), await openApp(fakeDevice(bo))];
  for (const opened of [phone, tablet]) {
    await eventually(() => opened.stack().length > 0);
    expect(opened.takeover.state.getState().stack).toMatchObject([{ outcome: "safe" }]);
    expect([...opened.rang]).toEqual([]);
  }
  phone.takeover.close(alert.id);
  await eventually(hasSeenNews);
  await eventually(() => tablet.stack().length === 0);
  phone.session.stop();
  expect((await openApp(device)).stack()).toEqual([]);
});

test.each([
  ["stays quiet if the alert has ended", true],
  ["rings if it has not", false],
])("a connection that recovers from a short stall %s", async (_, ends) => {
  const { app, anna, raise } = await street();
  app.network.holding = true;
  app.wrapCalls(() => new Promise(() => {}));
  const alert = await raise();
  if (ends) await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
  await Bun.sleep(2000);
  for (const { arrive } of app.network.held) {
    arrive();
    await Bun.sleep(20);
  }
  await Bun.sleep(1000);
  expect([...app.rang]).toEqual(ends ? [] : [alert.id]);
});
