import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import fc from "fast-check";
import { steadyTime } from "#platform/clock";
import { pendingFollowUps } from "./follow-ups";
import { transition } from "./machine";
import { initialState } from "./state";
import { fromStored, storedState, toStored } from "./stored-state";

const [second, minute, hour] = [1000, 60_000, 3_600_000];

function frozen(value) {
  if (value && typeof value === "object") Object.values(Object.freeze(value)).forEach(frozen);
  return value;
}

/** The machine on a phone with a clock and storage, and a model of the server behind a network that loses things. */
function simulation() {
  const time = { trueMs: 0, wallMs: 0, uptimeMs: 0 };
  const clock = { wallMs: () => time.wallMs, uptimeMs: () => time.uptimeMs };
  const server = { alerts: new Map(), withdrawn: new Set(), latest: undefined };
  /** `said` is what the person last said about each alert, and `shownAsSent` what the phone told them. */
  const record = { posts: [], arrows: new Set(), said: new Map(), shownAsSent: new Set(), server };
  const requests = [];
  let [state, now, run, saved, press, idCount] = [
    initialState,
    steadyTime(clock),
    0,
    undefined,
    undefined,
    0,
  ];
  let followUpInFlight;

  const phase = () => state.attempt?.progress.phase ?? "idle";
  const moment = () => ({ now: now(), uptimeMs: time.uptimeMs });

  function dispatch(event) {
    const [before, from] = [state, phase()];
    const next = transition(frozen(state), { ...event, now: now() });
    state = next.state;
    if (from !== phase() && event.type !== "restored") record.arrows.add(`${from} --> ${phase()}`);
    if (phase() === "sent") record.shownAsSent.add(state.attempt.id);
    if (state !== before) saved = JSON.stringify({ at: time.wallMs, state: toStored(state, moment()) });
    for (const { type, body } of next.effects) {
      if (type === "abortRequests") run += 1;
      if (type !== "postAlert") continue;
      record.posts.push({ body, press, leftAt: time.trueMs });
      requests.push({ body, run });
    }
  }

  function receive({ id, cannotTalk, note = "", lat = null, lng = null }) {
    const { alerts, withdrawn, latest } = server;
    if (withdrawn.has(id)) return { type: "refused", id, reason: "Cancelled" };
    if (!alerts.has(id)) {
      const waitMs = latest ? latest.at + 2 * minute - time.trueMs : 0;
      if (waitMs > 0) return { type: "tooSoon", id, firstAlertId: latest.id, waitMs };
      alerts.set(id, { id, cannotTalk, note, lat, lng, groupIds: [] });
      server.latest = { id, at: time.trueMs };
    }
    return { type: "arrived", alert: { ...alerts.get(id) } };
  }

  function receiveFollowUp({ type, id, details }) {
    const alert = server.alerts.get(id);
    if (type === "check") return alert ? { type: "arrived", alert: { ...alert } } : { type: "notFound", id };
    if (type === "withdraw") {
      server.withdrawn.add(id);
      return { type: "withdrawn", id };
    }
    if (alert) Object.assign(alert, details);
    return { type: "updateSettled", id, details };
  }

  function pass(ms, uptimeMs = ms) {
    time.trueMs += ms;
    time.wallMs += ms;
    time.uptimeMs += uptimeMs;
  }

  const act = {
    send(cannotTalk) {
      const id = `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, "0")}`;
      if (phase() !== "sending") {
        press = { id, at: time.trueMs };
        record.said.set(id, { cannotTalk });
      }
      dispatch({ type: "send", id, input: { kind: "fire", groups: null, cannotTalk } });
    },
    sendAgain() {
      if (["gave_up", "too_soon", "refused"].includes(phase())) press = { ...press, at: time.trueMs };
      dispatch({ type: "sendAgain" });
    },
    cancel() {
      press = undefined;
      dispatch({ type: "cancel" });
    },
    dismiss: () => dispatch({ type: "dismiss" }),
    say(details) {
      if (!["sending", "sent"].includes(phase())) return;
      const { id } = state.attempt;
      record.said.set(id, { ...record.said.get(id), ...details });
      dispatch({ type: "update", id, details });
    },
    updateFirstAlert() {
      dispatch({ type: "chooseFirstAlert" });
      if (phase() !== "too_soon") return;
      const { id, progress } = state.attempt;
      // What was said about an alert that was cancelled or dismissed went with it.
      if (!record.shownAsSent.has(progress.firstAlertId)) record.said.delete(progress.firstAlertId);
      dispatch({ type: "firstAlertUpdated", id, skippedGroupIds: [] });
    },
    move: (lat) =>
      dispatch({ type: "located", fix: { lat, lng: 18, accuracyM: 10, takenAt: now() }, endedIds: [] }),
    wake: () => dispatch({ type: "wake" }),
    wait: pass,
    sleep: (ms) => pass(ms, 0),
    setClock: (ms) => void (time.wallMs += ms),
    restart({ awayMs, clockSetBack, uptimeRunsOn }) {
      pass(awayMs);
      if (clockSetBack) time.wallMs -= uptimeRunsOn ? awayMs : awayMs + 4 * hour;
      if (!uptimeRunsOn) time.uptimeMs = 0;
      [state, now, run, followUpInFlight] = [initialState, steadyTime(clock), run + 1, undefined];
      const { at, state: stored } = JSON.parse(saved);
      dispatch({
        type: "restored",
        earlier: fromStored(storedState.parse(stored), time.wallMs - at, moment()),
      });
    },
    /** The oldest or the newest request under way meets its fate. */
    network({ fate, newest }) {
      const request = newest ? requests.pop() : requests.shift();
      if (!request) return;
      const { id } = request.body;
      const failed = { type: "requestFailed", id };
      const refused = { type: "refused", id, reason: "No group is left" };
      const response =
        fate === "request lost" ? failed : fate === "refused" ? refused : receive(request.body);
      if (request.run === run) dispatch(fate === "response lost" ? failed : response);
      if (response.type === "arrived" && fate === "delivered") dispatch({ type: "seenOnSocket", id });
    },
    /** A follow-up leaves in one step and is confirmed in another, so that anything can happen in between. */
    followUp(isResponseLost) {
      const [next] = pendingFollowUps(state);
      const response = followUpInFlight;
      followUpInFlight = response || !next ? undefined : receiveFollowUp(next);
      if (response && !isResponseLost) dispatch(response);
    },
  };

  return (steps) => {
    for (const [name, value] of [["send", false], ...steps]) {
      act[name](value);
      dispatch({ type: "tick" });
    }
    // The connection comes back for good.
    act.wake();
    while (requests.length > 0) act.network({ fate: "delivered" });
    for (let left = 100; left > 0; left--) act.followUp(false);
    return { ...record, state };
  };
}

const span = fc.constantFrom(second, 6 * second, 2 * minute, 299 * second, 5 * minute, 3 * hour);
const step = (weight, name, value = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), value),
});
const fate = fc.constantFrom(
  "delivered",
  "delivered",
  "response lost",
  "response lost",
  "request lost",
  "refused",
);
const steps = fc.array(
  fc.oneof(
    step(3, "send", fc.boolean()),
    step(2, "sendAgain"),
    step(1, "cancel"),
    step(1, "dismiss"),
    step(
      4,
      "say",
      fc.oneof(fc.record({ cannotTalk: fc.boolean() }), fc.record({ note: fc.constantFrom("A", "B") })),
    ),
    step(1, "updateFirstAlert"),
    step(1, "move", fc.integer({ min: 1, max: 3 })),
    step(1, "wake"),
    step(3, "wait", span),
    step(1, "sleep", span),
    step(
      2,
      "setClock",
      fc.oneof(
        span,
        span.map((ms) => -ms),
      ),
    ),
    step(2, "restart", fc.record({ awayMs: span, clockSetBack: fc.boolean(), uptimeRunsOn: fc.boolean() })),
    step(6, "network", fc.record({ fate, newest: fc.boolean() })),
    step(4, "followUp", fc.boolean()),
  ),
  { maxLength: 40, size: "max" },
);

function forEveryHistory(check) {
  fc.assert(
    fc.property(steps, (history) => void check(simulation()(history))),
    { seed: 112, numRuns: 1500, includeErrorInReport: true },
  );
}

test("never two alerts: every request carries the id of the latest Send, and none leaves after Cancel", () =>
  forEveryHistory(({ posts }) =>
    expect(posts.filter(({ body, press }) => body.id !== press?.id)).toEqual([]),
  ));

test("never a late alert: no request leaves 5 minutes or more after Send or Try again", () =>
  forEveryHistory(({ posts }) =>
    expect(posts.filter(({ press, leftAt }) => leftAt - press.at >= 5 * minute)).toEqual([]),
  ));

test("never a statement dropped: an alert shown as sent is on the server, with what was last said", () =>
  forEveryHistory(({ shownAsSent, said, server, state }) => {
    for (const id of shownAsSent) expect(server.alerts.get(id)).toMatchObject({ id, ...said.get(id) });
    expect(pendingFollowUps(state)).toEqual([]);
  }));

test("the machine takes every arrow of its diagram, and no other", () => {
  const page = readFileSync(new URL("../../../../../docs/sending-an-alert.md", import.meta.url), "utf8");
  const taken = new Set();
  forEveryHistory(({ arrows }) => arrows.forEach((arrow) => taken.add(arrow)));
  expect(taken).toEqual(new Set(page.match(/\w+ --> \w+/g)));
});
