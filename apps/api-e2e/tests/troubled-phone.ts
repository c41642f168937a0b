import { randomUUID } from "node:crypto";
import { startSender } from "@watch/client-core/features/emergency/sender";
import { createTransport } from "@watch/client-core/platform/http/api";
import { NetworkError } from "@watch/client-core/platform/http/errors";
import { alertApi } from "@watch/shared/contracts/alerts";
import { memoryStore } from "@watch/test-utils/fake-device";
import { ok } from "@watch/test-utils/http";

export const [second, minute, hour] = [1000, 60_000, 3_600_000];
export const alertsOf = async (person) => (await ok(person.get("/alerts"))).items;
export const networks = ["up", "requests lost", "replies lost", "hanging"];

/** The real sender and the real server, with a clock and a network between them that do as the test says. */
export function troubledPhone(person, storage = memoryStore()) {
  const transport = createTransport(person.serverUrl);
  const tickers = new Set<() => void>();
  const onTheWire = new Set();
  const hanging = [];
  let wallMs = Date.now();
  let uptimeMs = 0;

  async function deliver(endpoint, input) {
    const call = transport.call(endpoint, input, { accessToken: person.accessToken });
    onTheWire.add(call);
    return call.finally(() => onTheWire.delete(call));
  }

  async function api(endpoint, input) {
    const { network } = phone;
    if (endpoint === alertApi.send) phone.tries.push({ ...input.body, leftAt: phone.trueMs });
    if (network === "hanging") await new Promise((fail) => hanging.push({ endpoint, input, fail }));
    if (network === "up") return deliver(endpoint, input);
    if (network === "replies lost") await deliver(endpoint, input).catch(() => {});
    throw new NetworkError();
  }

  function launch() {
    const everySecond = (listener) => {
      tickers.add(listener);
      return () => tickers.delete(listener);
    };
    const clock = { wallMs: () => wallMs, uptimeMs: () => uptimeMs, everySecond };
    // A killed app gets no response and writes nothing more.
    const isAlive = () => phone.sender === undefined || phone.sender === sender;
    const sender = startSender({
      api: (...call) => api(...call).finally(() => isAlive() || new Promise(() => {})),
      storage,
      clock,
      newId: randomUUID,
      cacheAlert: () => {},
      hasEnded: () => false,
    });
    return sender;
  }

  const phone = {
    network: "up",
    /** Time as it really passes, which the phone cannot know. */
    trueMs: 0,
    /** Every POST /alerts that left the phone. */
    tries: [],
    sender: undefined,
    progress: () => phone.sender.state.getState().attempt?.progress,

    async settle() {
      do {
        await Promise.allSettled(onTheWire);
        await new Promise(setImmediate);
      } while (onTheWire.size > 0);
    },
    async wait(ms) {
      await phone.settle();
      uptimeMs += ms;
      await phone.sleep(ms);
    },
    /** Time passes with the uptime standing still. */
    async sleep(ms) {
      phone.trueMs += ms;
      await phone.setClockBy(ms);
    },
    async setClockBy(ms) {
      wallMs += ms;
      for (const tick of Array.from(tickers)) tick();
      await phone.settle();
    },
    /** The uptime runs on when only the app is closed, and starts again with the phone or in a browser. */
    async restart({ awayMs = 0, clockSetByMs = 0, uptimeRunsOn = false } = {}) {
      await phone.settle();
      phone.sender.stop();
      phone.trueMs += awayMs;
      wallMs += awayMs + clockSetByMs;
      uptimeMs = uptimeRunsOn ? uptimeMs + awayMs : 0;
      phone.sender = launch();
      await phone.sender.restored;
      await phone.settle();
    },
    /** Hanging tries reach the server at last, long after the phone has stopped listening for their responses. */
    async release() {
      for (const { endpoint, input, fail } of hanging.splice(0)) {
        const alert = endpoint === alertApi.send && (await deliver(endpoint, input).catch(() => null));
        fail();
        await phone.settle();
        // As the socket would.
        if (alert) phone.sender.seenOnSocket(alert.id);
      }
      await phone.settle();
    },
    async reconnect() {
      phone.network = "up";
      await phone.release();
      phone.sender.wake();
      await phone.settle();
    },
  };
  phone.sender = launch();
  return phone;
}
