import { describe, expect, test } from "bun:test";
import { signInCodes } from "@watch/api/features/accounts/session-tables";
import { outbox } from "@watch/api/platform/outbox/tables";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { newEmail, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { millisecondsInMinute } from "date-fns/constants";
import { serverForSuite } from "./suite";

const server = await serverForSuite({ durable: true });
const anyone = visitor(server);

async function askForCode(email) {
  await ok(anyone.post("/auth/request", { email }));
  return codeIn(await server.mailbox.next(email.trim().toLowerCase()));
}

const verify = (email, code) => anyone.post("/auth/verify", { email, code });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

describe("sign-in codes", () => {
  test("a mailed code signs in once", async () => {
    const email = newEmail();
    const code = await askForCode(email);
    const { accessToken, user } = await ok(verify(email, code));
    expect(user.displayName).toBeNull();
    expect(await ok(visitor(server, accessToken).get("/me"))).toMatchObject({ id: user.id, email });
    expect((await verify(email, code)).status).toBe(400);
  });

  test("an address is the same in any case and with space around it", async () => {
    const anna = await signUp(server, "Anna");
    const typed = `  ${anna.email.toUpperCase()} `;
    expect((await ok(verify(typed, await askForCode(typed)))).user.id).toBe(anna.id);
  });

  test("every spelling of an address with other letters opens one account", async () => {
    const stored = "sean.o'neil@xn--bjrk-6qa.example.org";
    const accounts = new Set();
    for (const email of [stored, "Sean.O’Neil@björk.example.org", `\u202a${stored}\u200b`]) {
      await ok(anyone.post("/auth/request", { email }));
      // The test's mail server turns Punycode back into letters.
      const code = codeIn(await server.mailbox.next("sean.o'neil@björk.example.org"));
      accounts.add((await ok(verify(email, code))).user.id);
    }
    expect(accounts.size).toBe(1);
  });

  test("the first of three codes still works after 8 minutes, pasted with a space, and ends the others", async () => {
    const email = newEmail();
    const codes = [];
    for (const waitMinutes of [1, 1, 6]) {
      codes.push(await askForCode(email));
      await server.skip(waitMinutes * millisecondsInMinute);
    }
    expect((await verify(email, `${codes[0].slice(0, 3)} ${codes[0].slice(3)}`)).status).toBe(200);
    expect((await verify(email, codes[2])).status).toBe(400);
  });

  test("a code expires after 15 minutes", async () => {
    const email = newEmail();
    const code = await askForCode(email);
    await server.skip(15 * millisecondsInMinute);
    expect(await verify(email, code)).toMatchObject({ status: 400, body: { code: "wrong_code" } });
  });

  test("ten wrong tries, even side by side, end all of an address's codes", async () => {
    const email = newEmail();
    const codes = [await askForCode(email), await askForCode(email)];
    await Promise.all(Array.from({ length: 10 }, () => verify(email, "12345")));
    for (const code of codes) expect((await verify(email, code)).status).toBe(400);
    expect((await verify(email, await askForCode(email))).status).toBe(200);
  });

  test("nine wrong tries do not", async () => {
    const email = newEmail();
    const code = await askForCode(email);
    for (let tries = 0; tries < 9; tries++) await verify(email, otherThan(code));
    expect((await verify(email, code)).status).toBe(200);
  });

  test("123456 does not work outside the demo", async () => {
    const email = newEmail();
    await askForCode(email);
    expect((await verify(email, "123456")).status).toBe(400);
  });

  test("a request gets the same answer whether or not there is an account", async () => {
    const anna = await signUp(server, "Anna");
    const known = await anyone.post("/auth/request", { email: anna.email });
    const unknown = await anyone.post("/auth/request", { email: newEmail() });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test("one address cannot be flooded, while a hall on one network can all ask", async () => {
    const email = newEmail();
    for (let count = 0; count < 10; count++) await ok(anyone.post("/auth/request", { email }));
    const refused = await anyone.post("/auth/request", { email });
    expect(refused.status).toBe(429);
    expect(refused.headers["retry-after"]).toBe(String(refused.body.retryAfter));

    for (let count = 0; count < 120; count++) await ok(anyone.post("/auth/request", { email: newEmail() }));
    await server.catchUp();
  });

  test("a code waits out a refusing mail server, and is never stored or logged in the clear", async () => {
    const email = newEmail();
    server.mailbox.gate = () => 450;
    await ok(anyone.post("/auth/request", { email }));
    await server.catchUp();
    const { db } = server.runtime;
    const stored = JSON.stringify([await db.select().from(outbox), await db.select().from(signInCodes)]);

    server.mailbox.gate = () => undefined;
    await server.skip(10_000);
    const code = codeIn(await server.mailbox.next(email));
    expect(stored).toContain("sign-in code");
    expect(stored).not.toContain(`"${code}"`);
    expect(stored + server.logLines.join()).not.toContain(email);
    expect((await verify(email, code)).status).toBe(200);
  });
});

describe("sessions", () => {
  test("an access token survives a restart but not a quarter of an hour", async () => {
    const anna = await signUp(server, "Anna");
    const withToken = visitor(server, anna.accessToken);
    await server.restart();
    await server.skip(10 * millisecondsInMinute);
    expect((await withToken.get("/me")).status).toBe(200);
    await server.skip(6 * millisecondsInMinute);
    expect((await withToken.get("/me")).status).toBe(401);
  });

  test("a refresh token survives a year unused, lost replies and races", async () => {
    const { refreshToken } = await signUp(server, "Anna");
    await server.skip(400 * 24 * 60 * millisecondsInMinute);
    const racing = await Promise.all([1, 2, 3].map(() => ok(anyone.post("/auth/refresh", { refreshToken }))));
    for (const tokens of racing) {
      expect((await visitor(server, tokens.accessToken).get("/me")).status).toBe(200);
      expect((await anyone.post("/auth/refresh", tokens)).status).toBe(200);
    }
  });

  test("signing out ends that session's tokens and sockets, and no other's", async () => {
    const phone = await signUp(server, "Anna");
    const laptop = await signUp(server, "Anna", phone.email);
    const [onPhone, onLaptop] = [await listen(phone), await listen(laptop)];
    await ok(anyone.post("/auth/sign-out", { refreshToken: phone.refreshToken }));

    await eventually(() => onPhone.socket.disconnected);
    expect((await phone.get("/me")).status).toBe(401);
    expect(await listen(phone).catch((error) => error.data.code)).toBe("signed_out");
    expect((await laptop.get("/me")).status).toBe(200);
    expect(onLaptop.socket.connected).toBe(true);
  });

  test("a made-up token gets 401 and no socket", async () => {
    expect((await visitor(server, "made.up.token").get("/me")).status).toBe(401);
    const attempt = listen({ serverUrl: server.url, accessToken: "made.up.token" });
    expect(await attempt.catch((error) => error.data.code)).toBe("signed_out");
  });
});
