import { asPerson, groupOf, signUp } from "@watch/test-utils/people";
import { alertsOf, chooseKind, inspectStep, pressAtOnce } from "../support/emergency";
import { gatewayTo } from "../support/gateway";
import { button, heading, screenshot, watchDialler, words } from "../support/steps";
import { expect, test } from "../support/test";

const restOfApp = "**/rest-*.js";
const workerIsReady = "navigator.serviceWorker.ready.then(() => true)";

async function reopenWithoutTheRest(page) {
  await page.route(restOfApp, (route) => route.abort());
  await page.reload();
  return () => page.unroute(restOfApp);
}

test("112 can be called before the rest of the app has come, and the alert goes on from there", async ({
  openApp,
  server,
}) => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna"), signUp(server, "Bo")]);
  await groupOf([anna, bo]);
  const page = await openApp(anna, { path: "/emergency?practice=true" });
  const letTheRestCome = await reopenWithoutTheRest(page);
  const dialled = await watchDialler(page);
  await expect(button(page, "Call 112")).toBeVisible();
  await screenshot(page, "slow-opening");

  await chooseKind(page, "Fire");
  await expect(words(page, /^You can alert your groups next/)).toBeVisible();
  await inspectStep(page, "early-call");
  const earlyPlace = await button(page, "Call 112").boundingBox();
  await button(page, "Call 112").tap();
  await expect.poll(() => dialled).toEqual(["tel:112"]);

  await letTheRestCome();
  await expect(button(page, "Alert my groups")).toBeVisible();
  expect(await button(page, "Call 112").boundingBox()).toEqual(earlyPlace);
  await pressAtOnce(page, "Alert my groups");
  await pressAtOnce(page, "Send");
  await expect(button(page, "Mark as resolved")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([{ kind: "fire" }]);
});

test("no touch is lost as the app takes over from its opening, and the Emergency button stays put", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await signUp(server, "Anna"));
  const opening = page.getByTestId("opening");
  let letTheRestCome = await reopenWithoutTheRest(page);
  const earlyPlace = await button(page, "Emergency").boundingBox();
  await button(page, "Emergency").tap();
  await button(page, /^Injury/).hover();
  await page.mouse.down();
  await letTheRestCome();
  await page.locator("[role=tablist]").waitFor({ state: "attached" });
  await page.mouse.up();
  await opening.waitFor({ state: "detached" });
  await expect(heading(page, "Injury")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(button(page, "Join with code")).toBeVisible();
  expect(await button(page, "Emergency").boundingBox()).toEqual(earlyPlace);

  letTheRestCome = await reopenWithoutTheRest(page);
  await button(page, "Emergency").tap();
  await button(page, /^Fire/).hover();
  await letTheRestCome();
  await opening.waitFor({ state: "detached" });
  await page.mouse.down();
  await page.mouse.up();
  await expect(heading(page, "Fire")).toBeVisible();
});

test("the web app opens again with no answer from the server, with what it had loaded, the map and the way to 112", async ({
  openApp,
  server,
}) => {
  using gateway = await gatewayTo(server);
  const anna = await signUp(server, "Anna");
  await groupOf([anna], { name: "Birch Lane Watch" });
  const page = await openApp(asPerson(gateway, anna), { serviceWorkers: "allow" });
  await page.evaluate(workerIsReady);
  await expect.poll(() => page.evaluate("JSON.stringify(localStorage)")).toContain("Birch Lane Watch");

  gateway.stalled = true;
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
  await page.goto("/app/groups", { waitUntil: "commit" });
  await expect(button(page, /^Birch Lane Watch/)).toBeVisible();

  await page.context().setOffline(true);
  await page.goto("/app/map");
  await expect(page.frameLocator("iframe").locator(".map")).toBeVisible();
  await chooseKind(page, "Fire");
  await expect(button(page, "Call 112")).toBeVisible();
});

test("a new version is fetched behind the running app, and opens at the next start", async ({
  openApp,
  server,
}) => {
  using gateway = await gatewayTo(server);
  const page = await openApp(null, { baseURL: gateway.url, serviceWorkers: "allow" });
  await page.evaluate(workerIsReady);

  gateway.edits = {
    "/app/": (text) => text.replace("<body>", '<body id="newer">'),
    "/app/offline.js": (text) => text.replace('"version":"', '"version":"newer'),
  };
  await page.reload();
  await expect(button(page, "Send me a code")).toBeVisible();
  await expect(page.locator("#newer")).toHaveCount(0);

  await expect.poll(() => page.evaluate("caches.keys()")).toHaveLength(2);
  await expect(async () => {
    await page.reload();
    expect(await page.locator("#newer").count()).toBe(1);
  }).toPass();
  await expect(button(page, "Send me a code")).toBeVisible();
});
