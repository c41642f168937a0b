import { expect, test } from "bun:test";
import { ok, visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { newEmail, signUp } from "@watch/test-utils/people";
import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { chunk } from "es-toolkit";
import { fire, street } from "./alert-scene";
import { serverForSuite } from "./suite";

const server = await serverForSuite({ env: { MAIL_PER_HOUR: "60" } });
const anyone = visitor(server);
const ask = (email) => anyone.post("/auth/request", { email });
const verify = (body) => anyone.post("/auth/verify", body);

async function mailFor(email) {
  await ok(ask(email));
  const mail = await server.mailbox.next(email);
  const [, path, token] = /(\/app\S+token=(\S+))/.exec(mail.text);
  return { code: codeIn(mail), path, token };
}

test("the link outlasts wrong guesses, further requests and a scanner, and works once", async () => {
  const { email, id } = await signUp(server, "Anna");
  const { code, path, token } = await mailFor(email);
  for (let round = 0; round < 12; round++) {
    await ask(email);
    for (let guess = 0; guess < 10; guess++) await verify({ email, code: "123456" });
  }
  expect(await ask(email)).toMatchObject({ status: 429, body: { code: "already_mailed" } });
  expect(await verify({ email, code })).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining("link") },
  });
  expect((await verify({ token: token.slice(0, -1) })).status).toBe(400);
  await fetch(server.url + path);

  const both = await Promise.all([verify({ token }), verify({ token })]);
  expect(both.flatMap(({ body }) => body.user?.id ?? [])).toEqual([id]);
  expect(server.logLines.join()).not.toContain(token);
});

test("asking again gives a guesser no second code to hit, and a link expires with its code", async () => {
  const email = newEmail();
  const { code, token } = await mailFor(email);
  expect((await mailFor(email)).code).toBe(code);
  await server.skip(15 * millisecondsInMinute);
  expect((await verify({ token })).status).toBe(400);
});

test("a request with neither code nor token says which field is missing", async () => {
  expect((await verify({ email: newEmail() })).body.fields).toContainAllKeys(["code"]);
});

test.each(["٠١٢٣٤٥٦٧٨٩", "۰۱۲۳۴۵۶۷۸۹"])("a code in the digits %s signs in", async (digits) => {
  const email = newEmail();
  const code = (await mailFor(email)).code.replace(/\d/g, (digit) => digits[digit]);
  expect((await verify({ email, code })).status).toBe(200);
});

test("while mail is failing, a request says that it is delayed", async () => {
  server.mailbox.gate = () => 421;
  expect((await ok(ask(newEmail()))).mailDelayed).toBe(false);
  await server.catchUp();
  expect((await ok(anyone.get("/health"))).mail).toBe("failing");
  expect((await ok(ask(newEmail()))).mailDelayed).toBe(true);
  server.mailbox.gate = () => undefined;
  await server.skip(millisecondsInHour);
});

test("1,000 codes for made-up addresses hold up neither an alert nor a member's code", async () => {
  const { anna, bo, group } = await street(server);
  const madeUp = new Set(Array.from({ length: 1000 }, () => newEmail()));
  for (const some of chunk([...madeUp], 10)) await Promise.all(some.map((email) => ok(ask(email))));
  await fire(anna, [group]);
  expect((await server.mailbox.next(bo.email)).text).toContain("/a/");
  expect((await signUp(server, "Bo", bo.email)).id).toBe(bo.id);
  expect(server.mailbox.all.filter(({ to }) => madeUp.has(to)).length).toBeLessThanOrEqual(30);
});
