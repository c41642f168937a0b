import type { Locator, Page } from "@playwright/test";
import { catalogueVersions } from "@watch/shared/i18n/catalogues/languages";
import { eventually } from "@watch/test-utils/eventually";
import { ok } from "@watch/test-utils/http";
import { codeIn } from "@watch/test-utils/mailbox";
import { wording } from "@watch/test-utils/wording";
import { chooseKind, inStockholm, pressAtOnce } from "../support/emergency";
import { expectToFit } from "../support/inspect";
import { button, checkbox, field, heading, screenshot, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

const [sv, de, nl] = [wording("sv"), wording("de"), wording("nl")];
const starting = (text: string) => new RegExp(`^${text}`);

test("each language adds under 50 kB to the first load", async ({ server, request }) => {
  for (const [language, version] of Object.entries(catalogueVersions)) {
    const headers = { "accept-encoding": "gzip" };
    const reply = await request.get(`${server.url}/app/languages/${language}-${version}.json`, { headers });
    expect(Object.keys(await reply.json()).length).toBeGreaterThan(1000);
    expect(Number(reply.headers()["content-length"]), language).toBeLessThan(50_000);
  }
});

test("a Swedish phone gets a Swedish cover, manifest and app, downloads no other language, and opens offline", async ({
  openApp,
}) => {
  const downloads: string[] = [];
  const page = await openApp(null, {
    locale: "sv-SE",
    serviceWorkers: "allow",
    before: (tab) =>
      tab
        .context()
        .on("request", (sent) => downloads.push(...(sent.url().match(/(?<=languages\/)\w+/) ?? []))),
  });
  const manifest = () => page.evaluate("fetch('/app/manifest.webmanifest').then((reply) => reply.json())");
  const keptCover = () => page.evaluate("caches.match('/app/').then((kept) => kept?.text() ?? '')");
  await expect(button(page, sv("Send me a code"))).toBeVisible();
  expect(await manifest()).toMatchObject({ lang: "sv", name: sv("Neighbourhood Watch") });
  await expect.poll(keptCover).toContain(">Ring 112<");
  expect(await keptCover()).toContain(`<title>${sv("Neighbourhood Watch")}<`);
  await screenshot(page, "swedish-sign-in");

  await page.evaluate("navigator.serviceWorker.ready");
  await page.context().setOffline(true);
  await page.reload();
  await button(page, starting("Språk")).click();
  await screenshot(page, "language-choice");
  await button(page, "Deutsch").click();
  await expect(words(page, sv("You need a connection to change the language."))).toBeVisible();
  expect(downloads).toEqual(["sv", "de"]);

  await page.context().setOffline(false);
  await button(page, starting("Språk")).click();
  await button(page, "Deutsch").click();
  await expect(button(page, de("Send me a code"))).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "de");
  expect(await manifest()).toMatchObject({ lang: "de" });
  await expect.poll(keptCover).toContain(`>${de("Call 112")}<`);
});

test("a language chosen in Settings follows the account to a second device, and the week starts as the phone's does", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  await ok(bo.post(`/alerts/${(await raise(bo, "fire")).id}/resolve`, {}));
  const first = await openApp(anna, { locale: "en-US", path: "/notices" });
  await expect(words(first, "All clear: Bo Ek is safe")).toBeVisible();
  await button(first, "Back").click();
  await button(first, "Settings").click();
  await button(first, /^Language/).click();
  await button(first, "Nederlands").click();
  await expect(heading(first, nl("Settings"))).toBeVisible();
  await expect.poll(async () => (await ok(anna.get("/me"))).language).toBe("nl");
  await button(first, nl("Back")).click();
  await button(first, starting(nl("Inbox"))).click();
  await expect(words(first, nl("All clear: {name} is safe", { name: "Bo Ek" }))).toBeVisible();

  const second = await openApp(null, { locale: "sv-SE" });
  await field(second, sv("E-mail address")).fill(anna.email);
  const mailsBefore = server.mailbox.to(anna.email).length;
  await button(second, sv("Send me a code")).click();
  const codeMail = () =>
    server.mailbox
      .to(anna.email)
      .slice(mailsBefore)
      .find(({ text }) => !text.includes("Bo Ek"));
  await field(second, sv("Six-digit code")).fill(codeIn(await eventually(codeMail)));
  await button(second, sv("Sign in")).click();
  await expect(button(second, nl("Not now"))).toBeVisible();

  for (const [page, sundayColumn] of [
    [first, 0],
    [await openApp(anna, { locale: "sv-SE" }), 6],
  ] as const) {
    await page.goto("/app/calendar");
    const sunday = (await page
      .getByRole("radio", { name: /^zondag/ })
      .first()
      .boundingBox())!;
    expect(Math.floor(sunday.x / sunday.width)).toBe(sundayColumn);
  }
});

test("on a bad signal an emergency starts in English, and keeps its place when the language arrives", async ({
  server,
  openApp,
}) => {
  const { anna } = await street(server);
  const page = await openApp(anna, {
    locale: "sv-SE",
    before: (tab) => tab.route("**/languages/*", (route) => route.abort()),
  });
  await chooseKind(page, "Fire");
  const call = await button(page, "Call 112").elementHandle();
  await page.unroute("**/languages/*");
  await expect(page.locator("html")).toHaveAttribute("lang", "sv");
  expect(await call.evaluate((drawn) => drawn.isConnected)).toBe(true);
  await button(page, "Alert my groups")
    .or(button(page, sv("Alert my groups")))
    .click();
  await button(page, sv("Send")).click();
  await expect(button(page, sv("I no longer need help"))).toBeVisible();
});

for (const language of ["de", "fi"] as const) {
  test(`at 200% nothing in the emergency flow is clipped in ${language}`, async ({ server, openApp }) => {
    const say = wording(language);
    const { anna, bo } = await street(server);
    const zoomed = { ...inStockholm, locale: language, viewport: { width: 195, height: 422 } };
    const [annas, bos] = await Promise.all([openApp(anna, zoomed), openApp(bo, zoomed)]);
    let step = 0;
    async function look(page: Page, ...inView: Locator[]) {
      await expect(inView[0]!).toBeVisible();
      await screenshot(page, `zoom-${language}-${++step}`);
      for (const target of inView) await expect.soft(target).toBeInViewport({ ratio: 0.9 });
      await expectToFit(page);
    }
    async function press(name: string | RegExp) {
      await look(annas, button(annas, name));
      await pressAtOnce(annas, name);
    }

    await press(say("Emergency"));
    await press(starting(say("Fire")));
    await expect(button(annas, say("Call 112"))).toBeInViewport({ ratio: 1 });
    await press(say("Alert my groups"));
    await press(say("Send"));
    await expect(bos.getByRole("checkbox")).toHaveCount(4);
    await look(bos, button(bos, say("Call 112")), ...(await bos.getByRole("checkbox").all()));
    await checkbox(bos, say("I'm coming")).click();
    await look(annas, heading(annas, /^Bo Ek/));
    await button(annas, say("I no longer need help")).scrollIntoViewIfNeeded();
    await press(say("I no longer need help"));
    await press(say("I am safe"));
    await look(bos, heading(bos, say("All clear: {name} is safe", { name: "Anna Berg" })));
    await press(say("Done"));
  });
}
