import { afterEach, expect, test } from "bun:test";
import { randomUUID } from "node:crypto";
import { ApiError, NetworkError } from "@watch/client-core/platform/http/errors";
import { discardReport, queueReport, reportWrite } from "@watch/client-core/features/reports/writes";
import { startSession } from "@watch/client-core/start";
import { discardWrite, queuedWrites } from "@watch/client-core/platform/write-queue/queue";
import { storedWrites } from "@watch/client-core/platform/write-queue/stored-writes";
import { sessionApi } from "@watch/shared/contracts/sessions";
import { reportApi } from "@watch/shared/contracts/reports";
import { eventually } from "@watch/test-utils/eventually";
import { fakeDevice } from "@watch/test-utils/fake-device";
import { ok, visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, signUp } from "@watch/test-utils/people";
import { cameraPhoto, reportFields } from "@watch/test-utils/reports";
import { serverForSuite } from "./suite";
import { delayReasons } from "@watch/client-core/platform/write-queue/delays";

const server = await serverForSuite({ durable: true });
const sessions = [];
afterEach(() => sessions.splice(0).forEach((session) => session.stop()));

async function openApp(device) {
  const session = startSession(device, server.url);
  sessions.push(session);
  return { session, account: await eventually(() => session.state.getState().account ?? false) };
}

async function scene() {
  const anna = await signUp(server, "Anna");
  const device = fakeDevice(anna);
  return { anna, device, group: await groupOf([anna]), ...(await openApp(device)) };
}

/** Puts a bad signal between the app and the server. */
function interfere(account, signal) {
  const { api } = account;
  account.api = (endpoint, input, options) =>
    signal(endpoint.path, input, () => api(endpoint, input, options));
}

const pickedPhoto = async () => ({
  id: randomUUID(),
  uri: `data:image/jpeg;base64,${(await cameraPhoto()).toString("base64")}`,
});
const write = (account, group, description, photos = []) =>
  queueReport(account, reportFields([group], { description }), photos);
const waiting = (account) => queuedWrites(account, reportWrite);
const posted = async (person) =>
  (await ok(person.get("/reports"))).items.map(({ description }) => description).toReversed();

function whenLeft(account, count) {
  return eventually(() => {
    account.wake();
    return waiting(account).length === count;
  });
}

test("writes made offline survive a restart and arrive once, in order, with their photos", async () => {
  const { anna, device, group, session, account } = await scene();
  const texts = ["The first report", "The second report", "The third report"];
  let restarted;
  await server.restart(async () => {
    for (const text of texts) await write(account, group, text, [await pickedPhoto()]);
    session.stop();
    restarted = (await openApp(device)).account;
    await whenLeft(restarted, 3);
  });
  await whenLeft(restarted, 0);

  expect(await posted(anna)).toEqual(texts);
  for (const { photoUrls } of (await ok(anna.get("/reports"))).items) await ok(anna.get(photoUrls[0]));
  await eventually(async () => (await device.photos.names()).length === 0);
});

test("a write whose answer is lost is not posted twice, nor its photo uploaded twice", async () => {
  const { anna, group, account } = await scene();
  const calls = [];
  interfere(account, async (path, _, send) => {
    const answer = await send();
    if (path === "/uploads" || path === "/reports") calls.push(path);
    if (calls.length === 2 && path === "/reports") throw new NetworkError();
    return answer;
  });
  await write(account, group, "The only report", [await pickedPhoto()]);
  await whenLeft(account, 0);
  expect(calls).toEqual(["/uploads", "/reports", "/reports"]);
  expect(await posted(anna)).toEqual(["The only report"]);
});

test("a refused write keeps its reason and content, blocks no other, and can be corrected", async () => {
  const { anna, group, account } = await scene();
  const closed = await groupOf([anna]);
  await ok(anna.patch(`/groups/${closed.id}`, { archived: true }));
  const photo = await pickedPhoto();
  await write(account, closed, "The refused report", [photo]);
  await write(account, group, "The next report");
  await whenLeft(account, 1);
  const [refused] = waiting(account);
  expect(refused).toMatchObject({
    error: expect.stringContaining("archived"),
    payload: { description: "The refused report" },
  });
  expect(await posted(anna)).toEqual(["The next report"]);

  await queueReport(
    account,
    reportFields([group], { description: "The corrected report" }),
    [photo],
    refused,
  );
  await whenLeft(account, 0);
  expect((await ok(anna.get("/reports"))).items[0]).toMatchObject({
    description: "The corrected report",
    photoUrls: [expect.any(String)],
  });
});

test("a write that keeps timing out gives way, and discarding it takes its photo along", async () => {
  const { anna, device, group, account } = await scene();
  interfere(account, (path, _, send) => (path === "/uploads" ? Promise.reject(new NetworkError()) : send()));
  await write(account, group, "The heavy report", [await pickedPhoto()]);
  await write(account, group, "The light report");
  await whenLeft(account, 1);
  expect(await posted(anna)).toEqual(["The light report"]);
  expect(waiting(account)[0].error).toBeNull();

  await discardWrite(account, reportWrite, waiting(account)[0]);
  expect([waiting(account), await device.photos.names()]).toEqual([[], []]);
});

test("a report that is discarded on its way does not stay posted", async () => {
  const { anna, group, account } = await scene();
  interfere(account, async (path, _, send) => {
    if (path === "/reports") await discardReport(account, waiting(account)[0]);
    return send();
  });
  await write(account, group, "The regretted report");
  await eventually(() => storedWrites(account).state.getState().length === 0);
  expect(await posted(anna)).toEqual([]);
});

test("a write that the server puts off shows the server's reason", async () => {
  const { group, account } = await scene();
  const message = "Too many reports today.";
  interfere(account, () => Promise.reject(new ApiError(429, { code: "rate_limited", message })));
  await write(account, group, "One report too many");
  const { id } = waiting(account)[0].payload;
  expect(await eventually(() => delayReasons(account).getState()[id] ?? false)).toBe(message);
});

test("two tabs that share a storage lose neither's writes", async () => {
  const { anna, device, group, account } = await scene();
  const other = (await openApp(device)).account;
  await server.restart(async () => {
    await write(account, group, "From the first tab");
    await write(other, group, "From the second tab");
  });
  await Promise.all([whenLeft(account, 0), whenLeft(other, 0)]);
  expect(await posted(anna)).toEqual(["From the first tab", "From the second tab"]);
});

test("a write that the phone cannot store fails at once, and is never shown as pending", async () => {
  const { device, group, account } = await scene();
  device.storage.setItem = () => Promise.reject(new Error("The disk is full"));
  expect(await write(account, group, "The lost report").catch(String)).toContain("full");
  expect(waiting(account)).toEqual([]);
});

test("signing out erases what was waiting, photos included", async () => {
  const { anna, device, group, session, account } = await scene();
  await server.restart(async () => {
    await write(account, group, "The private report", [await pickedPhoto()]);
    await session.signOut();
  });
  expect([await device.photos.names(), await device.storage.getAllKeys()]).toEqual([[], []]);
  expect(await posted(await signUp(server, "Anna", anna.email))).toEqual([]);
});

test("a report whose photo was uploading is not posted after its author has signed out", async () => {
  const { anna, device, group, session, account } = await scene();
  const { promise: outcome, resolve } = Promise.withResolvers();
  // The server hears of the sign-out only later.
  device.secureStorage.setItem = () => new Promise(() => {});
  interfere(account, (path, _, send) => {
    if (path === "/uploads") return send().finally(() => void session.signOut());
    if (path === "/reports") return send().finally(resolve);
    return send();
  });
  await write(account, group, "Written before signing out", [await pickedPhoto()]);
  await outcome;
  expect(await posted(anna)).toEqual([]);
});

async function revokedWithUnsentReport() {
  const { anna, device, group, session, account } = await scene();
  interfere(account, () => Promise.reject(new NetworkError()));
  await write(account, group, "Written with no signal", [await pickedPhoto()]);
  await eventually(() => account.live.status.getState() === "connected");
  await ok(visitor(server).post("/auth/sign-out", { refreshToken: anna.refreshToken }));
  await eventually(() => device.storage.entries.size === 1);
  return { anna, device, group, session };
}

async function signInAgain(session, { email }) {
  await session.openApi(sessionApi.request, { body: { email } });
  await session.signIn(email, codeIn(await server.mailbox.next(email)));
  return session.state.getState().account;
}

test("unsent writes outlast a session that the server ends, and wait unseen for their author", async () => {
  const { anna, session } = await revokedWithUnsentReport();
  expect(await storedWrites(await signInAgain(session, await signUp(server, "Bo"))).read()).toEqual([]);
  await session.signOut();

  const account = await signInAgain(session, anna);
  await eventually(async () => (await storedWrites(account).read()).length === 0);
  expect((await account.api(reportApi.list, {})).items).toMatchObject([
    { description: "Written with no signal", photoUrls: [expect.any(String)] },
  ]);
});

test("signing out gives up unsent writes, also when deleting the account has already ended the session", async () => {
  const { device, session } = await revokedWithUnsentReport();
  await session.signOut();
  expect([...device.storage.entries.keys(), ...(await device.photos.names())]).toEqual([]);
});

test("a write that format 1 stored as rejected keeps its reason, and is not sent", async () => {
  const { anna, group, account } = await scene();
  const payload = { ...reportFields([group]), id: randomUUID(), photoIds: [] };
  const stored = { id: randomUUID(), kind: "post a report", payload, queuedAt: new Date().toISOString() };
  await account.storage.setItem(
    "writes, format 1",
    JSON.stringify([{ ...stored, refusal: "It is archived." }]),
  );
  await write(account, group, "The next report");
  await whenLeft(account, 1);
  expect(waiting(account)).toEqual([{ ...stored, error: "It is archived." }]);
  expect(await posted(anna)).toEqual(["The next report"]);
});
