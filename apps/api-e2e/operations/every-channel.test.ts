import { afterAll, describe, expect, test } from "bun:test";
import { partsOf } from "@watch/api/platform/sms/length";
import { languages } from "@watch/shared/i18n/catalogues/languages";
import { eventually } from "@watch/test-utils/eventually";
import { ok, request } from "@watch/test-utils/http";
import { hasKannel, startKannel } from "@watch/test-utils/kannel";
import { codeIn } from "@watch/test-utils/mailbox";
import { groupOf, signUp } from "@watch/test-utils/people";
import { listen } from "@watch/test-utils/sockets";
import { wording } from "@watch/test-utils/wording";
import { answer, fire, street } from "../tests/alert-scene";
import { serverForSuite } from "../tests/suite";

const kannel = hasKannel ? await startKannel() : undefined;
const streams = [];
afterAll(() => streams.forEach((stream) => stream.close()));
const server = await serverForSuite({ env: { ...kannel?.env, SMS_PER_MINUTE: "600" } });
afterAll(() => kannel?.stop());

async function textsOf(person, number) {
  const all = () => kannel.texts.filter(({ to }) => to === number);
  await ok(person.put("/me/phone", { number }));
  await ok(person.post("/me/phone/verify", { code: codeIn(await eventually(() => all()[0])) }));
  return () =>
    all()
      .slice(1)
      .map(({ text }) => text);
}

async function ntfyOf(person) {
  const { url } = (await ok(person.put("/me/ntfy"))).subscription;
  const events = [];
  const stream = new WebSocket(`${url.replace("http", "ws")}/ws`);
  stream.addEventListener("message", ({ data }) => events.push(JSON.parse(data)));
  streams.push(stream);
  await eventually(async () => (await ok(person.get("/me/ntfy"))).subscription.heardAt !== null);
  return () => events.filter(({ event }) => event === "message");
}

describe.skipIf(!hasKannel)("with no app open", () => {
  test("a repeat and each change go by text, mail and ntfy at once, and a reply by all but text", async () => {
    const { anna, bo, group } = await street(server);
    const moveTo = (flat) =>
      ok(anna.patch("/me", { home: { street: "Mill Road 4", flat }, homeConfirmed: true }));
    await moveTo("1302");
    const [texts, ntfy] = [await textsOf(bo, "+46701740611"), await ntfyOf(bo)];
    const mails = () => server.mailbox.to(bo.email).filter(({ subject }) => subject.includes("Anna"));
    async function expectRung(count, title) {
      await eventually(() => [texts, ntfy, mails].every((channel) => channel().length === count));
      expect(texts().at(-1)).toStartWith(title);
      expect(mails().at(-1).subject).toBe(title);
      expect(ntfy().at(-1)).toMatchObject({ title, priority: 5 });
    }

    const alert = await fire(anna, [group]);
    await expectRung(1, "Fire: Anna needs help");
    await ok(anna.post(`/alerts/${alert.id}/reopen`));
    await expectRung(2, "Fire: Anna needs help");
    await answer(bo, alert, "coming");
    await ok(anna.patch(`/alerts/${alert.id}`, { kind: "crime" }));
    await expectRung(3, "Anna's alert has changed to: Crime in progress");
    await moveTo("1402");
    await expectRung(4, "The place has changed in Anna's alert");
    for (const text of [texts().at(-1), mails().at(-1).text]) expect(text).toContain("1402");

    await ok(anna.post(`/alerts/${alert.id}/replies`, { text: "Hiding in the laundry room" }));
    await eventually(() => mails().length === 5 && ntfy().length === 5);
    expect(JSON.stringify([mails(), ntfy()])).not.toContain("laundry");
    await ok(anna.post(`/alerts/${alert.id}/resolve`));
    expect(await eventually(() => texts()[4])).toStartWith("All clear: Anna is safe");
  });

  test("one alert reaches each neighbour in their own language, in one SMS", async () => {
    const anna = await signUp(server, "Anna Lindström");
    const readers = [];
    for (const language of languages)
      readers.push({ language, person: await signUp(server, `Reader ${language}`) });
    const group = await groupOf([anna, ...readers.map(({ person }) => person)]);
    await ok(
      anna.patch("/me", {
        language: "de",
        homeConfirmed: true,
        home: { street: "Björkvägen 14", stair: "B", floor: "7", flat: "1702" },
      }),
    );
    for (const [index, reader] of readers.entries()) {
      const { person, language } = reader;
      await ok(person.patch("/me", { language }));
      Object.assign(reader, {
        texts: await textsOf(person, `+467017406${20 + index}`),
        ntfy: await ntfyOf(person),
        app: await listen(person),
      });
    }

    await ok(anna.post("/alerts", { kind: "crime", groupIds: [group.id] }, { "accept-language": "de" }));
    await server.skip(60_000);
    const titles = new Set();
    for (const { language, person, texts, ntfy, app } of readers) {
      const say = wording(language);
      const title = `${say("Crime in progress")}: ${say("{name} needs help", { name: anna.name })}`;
      titles.add(title);
      expect((await app.waitFor("notice:new")).title).toBe(title);
      const inbox = await ok(person.get("/notices", undefined, { "accept-language": language }));
      expect(inbox.items[0].title).toBe(title);
      expect((await eventually(() => ntfy()[0])).title).toBe(title);
      await eventually(() => server.mailbox.to(person.email).find(({ subject }) => subject === title));
      const text = await eventually(() => texts()[0]);
      expect(text).toStartWith(title);
      expect(partsOf(text)).toBe(1);
      const page = String(await ok(request(text.match(/http\S+$/)[0], "GET")));
      for (const words of [`lang="${language}"`, title, say("Call 112")]) expect(page).toContain(words);
    }
    expect(titles.size).toBe(languages.length);
  });

  test.each([
    ["texts", (person) => textsOf(person, "+46701740612")],
    ["ntfy", ntfyOf],
  ])("an alert is held for a coordinator who has %s", async (_, setUp) => {
    const { anna, bo, cai, group } = await street(server);
    const received = await setUp(anna);
    const mailsToCai = () =>
      server.mailbox.to(cai.email).filter(({ subject }) => subject.includes("Bo needs help"));
    await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { alertsToCoordinators: true }));
    await fire(bo, [group]);
    await eventually(() => JSON.stringify(received()).includes("Bo needs help"));
    await server.skip(40_000);
    expect(mailsToCai()).toEqual([]);
    await server.skip(20_000);
    await eventually(() => mailsToCai().length === 1);
  });
});
