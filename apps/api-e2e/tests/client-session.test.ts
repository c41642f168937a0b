import { afterEach, expect, test } from "bun:test";
import { createTransport } from "@watch/client-core/platform/http/api";
import { apiQuery, atPaths } from "@watch/client-core/platform/query/queries";
import { startEmpty } from "@watch/client-core/platform/query/pages";
import { startSession } from "@watch/client-core/start";
import { sessionApi } from "@watch/shared/contracts/sessions";
import { chatApi } from "@watch/shared/contracts/chat";
import { groupAdminApi } from "@watch/shared/contracts/group-admin";
import { groupApi } from "@watch/shared/contracts/groups";
import { accountApi } from "@watch/shared/contracts/accounts";
import { serverApi } from "@watch/shared/contracts/server";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok, visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { millisecondsInHour } from "date-fns/constants";
import { serverForSuite } from "./suite";

const server = await serverForSuite({ durable: true });
const started = [];
afterEach(() => started.splice(0).forEach((session) => session.stop()));

async function openApp(device) {
  const session = startSession(device, server.url);
  started.push(session);
  await eventually(() => !session.state.getState().restoring);
  return session;
}

async function signInThrough(session, email) {
  await session.openApi(sessionApi.request, { body: { email } });
  await session.signIn(email, codeIn(await server.mailbox.next(email)));
}

const accountOf = (session) => session.state.getState().account;
const connected = (session) => eventually(() => accountOf(session).live.status.getState() === "connected");

test("a sign-in outlives the app", async () => {
  const device = fakeDevice();
  const first = await openApp(device);
  await signInThrough(first, newEmail());
  expect(first.state.getState().hasProfile).toBe(false);
  first.stop();
  expect(accountOf(await openApp(device)).userId).toBe(accountOf(first).userId);
});

test("secure storage that throws, as on a locked iPhone, signs nobody out", async () => {
  const anna = await signUp(server, "Anna");
  const device = fakeDevice(anna);
  const { getItem } = device.secureStorage;
  let failures = 2;
  device.secureStorage.getItem = (key) =>
    failures-- > 0 ? Promise.reject(new Error("locked")) : getItem(key);
  expect(accountOf(await openApp(device)).userId).toBe(anna.id);
});

test("an expired token and a server restart are survived by requests and the socket alike", async () => {
  const anna = await signUp(server, "Anna");
  const session = await openApp(fakeDevice(anna));
  await connected(session);
  await server.skip(3_600_000);
  await server.restart(async () => {
    expect(await accountOf(session).api(accountApi.read, {}).catch(String)).toContain("No connection");
  });
  await connected(session);
  expect((await accountOf(session).api(accountApi.read, {})).id).toBe(anna.id);
});

test("a session that the server has ended returns to sign-in by itself", async () => {
  const anna = await signUp(server, "Anna");
  const session = await openApp(fakeDevice(anna));
  await connected(session);
  await ok(visitor(server).post("/auth/sign-out", { refreshToken: anna.refreshToken }));
  expect(await eventually(() => accountOf(session) === null)).toBe(true);
});

test("signing out offline leaves nothing on the phone, and the server hears of it later", async () => {
  const anna = await signUp(server, "Anna");
  await groupOf([anna], { name: "Annas Private Lane" });
  const device = fakeDevice(anna);
  const session = await openApp(device);
  const stored = () => [...device.storage.entries.values()].join();
  await connected(session);
  await accountOf(session).queryClient.fetchQuery(apiQuery(accountOf(session), groupApi.list, {}));
  await eventually(() => stored().includes("Annas Private Lane"));

  await server.restart(() => session.signOut());
  expect(stored()).toBe("");
  await signInThrough(session, newEmail());
  await eventually(async () => (await anna.get("/me")).status === 401);
  expect(stored()).not.toContain("Annas Private Lane");
});

test("the server can be changed only while signed out", async () => {
  const session = await openApp(fakeDevice(await signUp(server, "Anna")));
  expect(await session.chooseServer("https://other.example").catch(String)).toContain("Sign out");
  expect(session.state.getState().serverUrl).toBe(server.url);
});

test("a tab that was left open neither keeps a signed-out person nor signs the next one out", async () => {
  const device = fakeDevice(await signUp(server, "Anna"));
  const [front, forgotten, asleep] = [await openApp(device), await openApp(device), await openApp(device)];
  const stale = accountOf(asleep);
  stale.live.close();
  await server.restart(async () => {
    await front.signOut();
    forgotten.wake();
    await eventually(() => accountOf(forgotten) === null);
  });
  await signInThrough(front, newEmail());
  await accountOf(front).storage.setItem("draft", "Mine");

  await eventually(() =>
    stale
      .api(accountApi.read, {})
      .then(Boolean, Boolean)
      .then(() => accountOf(asleep) === null),
  );
  await eventually(() => JSON.parse(device.secureStorage.entries.get("session")).toRevoke.length === 0);
  const restarted = accountOf(await openApp(device));
  expect(restarted.userId).toBe(accountOf(front).userId);
  expect(await restarted.storage.getItem("draft")).toBe("Mine");
});

test("a line that was missed is still fetched, though a later one arrives before its chat is opened", async () => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna"), signUp(server, "Bo")]);
  const { id } = await groupOf([anna, bo]);
  const session = await openApp(fakeDevice(anna));
  const account = accountOf(session);
  await connected(session);
  startEmpty(account, chatApi.messages, { params: { id } });
  const chat = account.queryClient.getQueryCache().find(atPaths(`/conversations/${id}/messages`));
  session.wake();
  await eventually(() => chat.isStaleByTime(Infinity));

  await (await listen(bo)).socket.emitWithAck("message:send", { conversationId: id, text: "The later line" });
  await eventually(() => JSON.stringify(chat.state.data).includes("The later line"));
  expect(chat.isStaleByTime(Infinity)).toBe(true);
});

test("the app takes the time from the server, but not from a download, which may come from a cache", async () => {
  const anna = await signUp(server, "Anna");
  const params = { id: (await groupOf([anna])).id };
  const transport = createTransport(server.url);
  const hoursBehind = () => (server.runtime.clock.now() - transport.serverNow()) / millisecondsInHour;
  await transport.call(serverApi.about, {});
  await server.skip(5 * millisecondsInHour);
  await anna.refresh();

  await transport.call(groupAdminApi.exportMembers, { params }, { accessToken: anna.accessToken });
  expect(hoursBehind()).toBeCloseTo(5);
  await transport.call(serverApi.about, {});
  expect(hoursBehind()).toBeCloseTo(0);
});

test("an answer that is too large to store leaves the others stored", async () => {
  const device = fakeDevice();
  const session = await openApp(device);
  await signInThrough(session, newEmail());
  const { queryClient, storage } = session.state.getState().account;

  queryClient.setQueryData(["huge"], "å".repeat(1_100_000));
  queryClient.setQueryData(["small"], "Birch Lane");

  await eventually(async () => (await storage.getItem("cache"))?.includes("Birch Lane"));
  expect(Buffer.byteLength(await storage.getItem("cache"))).toBeLessThan(2_000_000);
});
