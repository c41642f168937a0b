import { afterAll, describe, expect, test } from "bun:test";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { hasKannel, startKannel } from "@watch/test-utils/kannel";
import { codeIn } from "@watch/test-utils/mailbox";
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
