import { afterAll, describe, expect, test } from "bun:test";
import { groups } from "@watch/api/features/groups/tables";
import { partsOf } from "@watch/api/platform/sms/length";
import { eventually } from "@watch/test-utils/eventually";
import { ok, visitor } from "@watch/test-utils/http";
import { hasKannel, startKannel } from "@watch/test-utils/kannel";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, signUp } from "@watch/test-utils/people";
import { fire } from "../tests/alert-scene";
import { serverForSuite } from "../tests/suite";

const kannel = hasKannel ? await startKannel() : undefined;
const server = await serverForSuite({ env: { ...kannel?.env, SMS_PER_MINUTE: "1" } });
afterAll(() => kannel?.stop());

let numbersUsed = 10;
const textsTo = ({ number }) => kannel.texts.filter(({ to }) => to === number).map(({ text }) => text);

/** Gives the modem its next minute, and returns the text that it sends. */
async function nextText(action) {
  const before = kannel.texts.length;
  await server.skip(60_000);
  await action?.();
  return eventually(() => kannel.texts[before]);
}

async function expectNoMoreTexts() {
  const before = kannel.texts.length;
  await server.skip(60_000);
  await Bun.sleep(1200);
  expect(kannel.texts.slice(before)).toEqual([]);
}

async function addNumber(person) {
  person.number = `+467017406${numbersUsed++}`;
  const text = await nextText(() => ok(person.put("/me/phone", { number: person.number })));
  await ok(person.post("/me/phone/verify", { code: codeIn(text) }));
}

async function people(...names) {
  const everyone = await Promise.all(names.map((name) => signUp(server, name)));
  const group = await groupOf(everyone);
  await server.runtime.db.update(groups).set({ established: true });
  return [group, ...everyone];
}

describe.skipIf(!hasKannel)("through Kannel", () => {
  test("a number is read as people type it, confirmed by code, and shown to nobody else", async () => {
    const [group, anna, bo] = await people("Anna", "Bo");
    for (const number of ["08-465 004 00", "+44 7400 123456", "0900-100 00 00", "call me"])
      expect((await bo.put("/me/phone", { number })).status).toBe(422);
    let text;
    for (const number of ["070-174 06 05", "\u202a+46 (0)70 174 06 05\u202c", "0046701740605"]) {
      text = await nextText(() => ok(bo.put("/me/phone", { number })));
      expect(text.to).toBe("+46701740605");
    }
    const code = codeIn(text);
    expect(
      (await bo.post("/me/phone/verify", { code: code === "111111" ? "222222" : "111111" })).status,
    ).toBe(400);
    expect(await ok(bo.get("/me/phone"))).toMatchObject({ number: null, awaitedNumber: "+46701740605" });
    await ok(bo.post("/me/phone/verify", { code }));
    expect(await ok(bo.post("/me/phone/verify", { code }))).toMatchObject({ number: "+46701740605" });
    expect(
      JSON.stringify([await ok(anna.get(`/groups/${group.id}/members`)), server.logLines]),
    ).not.toContain("1740605");
  });

  test("codes are limited, and are only for members of an established group", async () => {
    const [, anna] = await people("Anna");
    const number = "+46701740606";
    expect((await (await signUp(server, "Stranger")).put("/me/phone", { number })).status).toBe(403);
    for (let count = 0; count < 5; count++) await nextText(() => ok(anna.put("/me/phone", { number })));
    expect((await anna.put("/me/phone", { number })).status).toBe(429);
  });

  test("coordinators and the nearest go first, at the modem's pace, and the rest get nothing once it has ended", async () => {
    const [group, coordinator, far, near, sender] = await people("Anna", "Far", "Near", "Åsa O’Neil");
    const home = (lat) => ({ home: { street: "Björkvägen 4", lat, lng: 18 }, homeConfirmed: true });
    await Promise.all([
      ok(far.patch("/me", home(59.31))),
      ok(near.patch("/me", home(59.301))),
      ok(sender.patch("/me", home(59.3))),
    ]);
    for (const person of [far, near, coordinator]) await addNumber(person);

    let alert;
    const first = await nextText(
      async () => (alert = await fire(sender, [group], { note: "Key under the mat" })),
    );
    expect(first.to).toBe(coordinator.number);
    expect(first.text).toMatch(/^Fire: Åsa O'Neil needs help\. Björkvägen 4\. Call 112\. http\S+\/a\/\w+$/);
    expect(partsOf(first.text)).toBe(1);
    expect((await nextText()).to).toBe(near.number);

    await ok(sender.post(`/alerts/${alert.id}/resolve`));
    await server.catchUp();
    const text = "All clear: Åsa O'Neil is safe.";
    expect([await nextText(), await nextText()]).toEqual([
      { to: coordinator.number, text },
      { to: near.number, text },
    ]);
    await expectNoMoreTexts();
    expect(textsTo(far)).toHaveLength(1);
  });

  test("nobody is texted while they may be hiding", async () => {
    const [group, anna, bo] = await people("Anna", "Bo");
    await addNumber(bo);
    const own = await fire(bo, [group], { kind: "scared" });
    await fire(anna, [group]);
    await ok(bo.post("/me/test-alert", {}));
    await expectNoMoreTexts();
    await ok(bo.post(`/alerts/${own.id}/resolve`));
    expect((await nextText()).text).toStartWith("Fire: Anna needs help");
  });

  test("letters outside the SMS alphabet arrive whole", async () => {
    const { text } = await nextText(() => server.runtime.texts.send("+46701740607", "Pożar"));
    expect(text).toBe("Pożar");
  });

  test("with the modem gone, the channel is failing until a text gets through", async () => {
    const [, anna] = await people("Anna");
    await addNumber(anna);
    const statusAfterTest = async () => {
      await ok(anna.post("/me/test-alert", {}));
      await server.skip(60_000);
      return (await ok(visitor(server).get("/health"))).status;
    };
    await kannel.unplugModem();
    expect(await statusAfterTest()).toBe("degraded");
    await kannel.plugInModem();
    expect(await statusAfterTest()).toBe("ok");
  });
});
