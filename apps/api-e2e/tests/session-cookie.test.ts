import { expect, test } from "bun:test";
import { visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { newEmail, signUp } from "@watch/test-utils/people";
import { serverForSuite } from "./suite";

const server = await serverForSuite();
const anyone = visitor(server);
const webApp = { "session-cookie": "1" };
const setCookieIn = ({ headers }) => String(headers["set-cookie"]);
const cookieIn = (reply) => setCookieIn(reply).split(";")[0];

async function signIn(headers) {
  const email = newEmail();
  await anyone.post("/auth/request", { email });
  return anyone.post("/auth/verify", { email, code: codeIn(await server.mailbox.next(email)) }, headers);
}

async function browserSession() {
  const reply = await signIn(webApp);
  const { user, refreshToken } = reply.body;
  return { user, handle: { refreshToken }, headers: { ...webApp, cookie: cookieIn(reply) } };
}

test("the web app gets its refresh token only as a cookie, and other callers only in the body", async () => {
  const [browser, program] = await Promise.all([signIn(webApp), signIn({})]);
  expect(setCookieIn(browser)).toMatch(/Max-Age=34560000; Path=\/auth; HttpOnly; SameSite=Strict/);
  expect(JSON.stringify(browser.body)).not.toContain(cookieIn(browser).split("=")[1]);
  expect(program.headers["set-cookie"]).toBeUndefined();
  expect((await anyone.post("/auth/refresh", program.body)).status).toBe(200);
});

test("the cookie alone resumes the session, but not in a request that another site could make", async () => {
  const { user, handle, headers } = await browserSession();
  expect((await anyone.post("/auth/resume", {}, headers)).body).toMatchObject({ user, ...handle });
  const { cookie } = headers;
  expect((await anyone.post("/auth/resume", {}, { cookie })).status).toBe(401);
  expect((await anyone.post("/auth/refresh", handle, { cookie })).status).toBe(401);
});

test("a handle refreshes only beside its own cookie", async () => {
  const [anna, bo] = await Promise.all([browserSession(), browserSession()]);
  expect((await anyone.post("/auth/refresh", anna.handle, anna.headers)).status).toBe(200);
  expect((await anyone.post("/auth/refresh", anna.handle, webApp)).status).toBe(401);
  expect((await anyone.post("/auth/refresh", anna.handle, bo.headers)).status).toBe(401);
  const cookie = anna.headers.cookie.replace(/=.*/, `=${anna.handle.refreshToken}`);
  expect((await anyone.post("/auth/resume", {}, { ...webApp, cookie })).status).toBe(401);
});

test("a late sign-out ends its own session and leaves the next person's cookie", async () => {
  const [anna, bo] = await Promise.all([browserSession(), browserSession()]);
  expect(
    (await anyone.post("/auth/sign-out", anna.handle, bo.headers)).headers["set-cookie"],
  ).toBeUndefined();
  expect((await anyone.post("/auth/resume", {}, anna.headers)).status).toBe(401);
  expect((await anyone.post("/auth/resume", {}, bo.headers)).status).toBe(200);

  const own = await anyone.post("/auth/sign-out", bo.handle, bo.headers);
  expect(setCookieIn(own)).toContain("=; Max-Age=0");
});

test("a token that a browser had stored moves into the cookie at its next refresh", async () => {
  const { id, refreshToken } = await signUp(server, "Anna");
  const moved = await anyone.post("/auth/refresh", { refreshToken }, webApp);
  expect(moved.body.refreshToken).not.toContain(refreshToken);
  const resumed = await anyone.post("/auth/resume", {}, { ...webApp, cookie: cookieIn(moved) });
  expect(resumed.body.user.id).toBe(id);
});
