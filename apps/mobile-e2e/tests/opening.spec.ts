import { asPerson, groupOf, signUp } from "@watch/test-utils/people";
import { chooseKind } from "../support/emergency";
import { gatewayTo } from "../support/gateway";
import { button, heading, screenshot } from "../support/steps";
import { expect, test } from "../support/test";

const restOfApp = "**/rest-*.js";
const workerIsReady = "navigator.serviceWorker.ready.then(() => true)";

test("Emergency takes a tap before the rest of the app has come, and 112 is offered meanwhile", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  const page = await openApp(anna);
  await page.route(restOfApp, (route) => route.abort());
  await page.reload();
  const earlyPlace = await button(page, "Emergency").boundingBox();
  await button(page, "Emergency").tap();
  await expect(button(page, "Call 112")).toBeVisible();
  await screenshot(page, "slow-opening");

  await page.unroute(restOfApp);
  await expect(heading(page, "What is wrong?")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Join with code")).toBeVisible();
  expect(await button(page, "Emergency").boundingBox()).toEqual(earlyPlace);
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
