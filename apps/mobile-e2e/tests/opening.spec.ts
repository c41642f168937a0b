import { ok } from "@watch/test-utils/http";
import { asPerson, groupOf, signUp } from "@watch/test-utils/people";
import { alertsOf, chooseKind, pressAtOnce } from "../support/emergency";
import { gatewayTo } from "../support/gateway";
import { button, heading, screenshot, watchDialler, words } from "../support/steps";
import { expect, test } from "../support/test";
import { workersAreReady } from "../support/workers";

const newerBuild = {
  "/app/": (text) => text.replace("<body>", '<body id="newer">'),
  "/app/offline.js": (text) => text.replace('"version":"', '"version":"newer'),
};
const link = (page, name) => page.getByRole("link", { name, exact: true });

/** Reloads as far as the cover. Returns the function that lets the app's script arrive. */
async function reopenWithoutScript(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route("**/_expo/static/js/**", (route) => released.then(() => route.continue()));
  await page.reload({ waitUntil: "commit" });
  await link(page, "Call 112").waitFor();
  return release;
}

test("112 can be called before any script has come, and a tap on Emergency opens the flow when it has", async ({
  openApp,
  server,
}) => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna"), signUp(server, "Bo")]);
  await groupOf([anna, bo]);
  const page = await openApp(anna, { path: "/emergency?practice=true" });
  const letScriptCome = await reopenWithoutScript(page);
  const dialled = await watchDialler(page);

  await link(page, "Emergency").tap();
  await expect(words(page, /^Emergency opens in a moment/)).toBeVisible();
  await link(page, "Call 112").tap();
  await expect.poll(() => dialled).toEqual(["tel:112"]);

  letScriptCome();
  await expect(page).toHaveURL(/\/app\/emergency$/);
  await pressAtOnce(page, /^Fire/);
  await pressAtOnce(page, "Alert my groups");
  await pressAtOnce(page, "Send");
  await expect(button(page, "I no longer need help")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([{ kind: "fire" }]);
});

test("no touch is lost as the app takes over from its cover, and the Emergency button stays put", async ({
  openApp,
  server,
}) => {
  const page = await openApp(await signUp(server, "Anna"));
  const letScriptCome = await reopenWithoutScript(page);
  const placeOnCover = await link(page, "Emergency").boundingBox();
  await link(page, "Emergency").hover();
  await page.mouse.down();
  letScriptCome();
  await expect(button(page, "Join with code")).toBeVisible();
  expect(await button(page, "Emergency").boundingBox()).toEqual(placeOnCover);
  await page.mouse.up();
  await expect(heading(page, "What is wrong?")).toBeVisible();
  await expect(page.locator("#cover")).toHaveCount(0);
});

test("a tap on the cover keeps the draft that the page was closed with", async ({ openApp, server }) => {
  const page = await openApp(await signUp(server, "Anna"));
  await chooseKind(page, "Injury");
  await expect(heading(page, "Injury")).toBeVisible();
  const letScriptCome = await reopenWithoutScript(page);
  await link(page, "Emergency").tap();
  letScriptCome();
  await expect(heading(page, "Injury")).toBeVisible();
  await expect(button(page, "Alert my groups")).toBeVisible();
});

test("a neighbour's alert does not wait for a finger that rests on the cover", async ({
  openApp,
  server,
}) => {
  const [anna, bo] = await Promise.all([signUp(server, "Anna"), signUp(server, "Bo")]);
  const group = await groupOf([anna, bo]);
  const page = await openApp(anna);
  const letScriptCome = await reopenWithoutScript(page);
  await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id] }));
  await link(page, "Call 112").hover();
  await page.mouse.down();
  letScriptCome();
  await expect(heading(page, "Fire: Bo needs help")).toBeVisible();
  await expect(page.locator("#cover")).toHaveCount(0);
});

test("a tap on the cover leads to 112 when nobody is signed in, and then to sign-in", async ({ openApp }) => {
  const page = await openApp(null);
  const letScriptCome = await reopenWithoutScript(page);
  await link(page, "Emergency").tap();
  letScriptCome();
  await expect(heading(page, "In an emergency, call 112")).toBeVisible();
  await expect(button(page, "Call 112")).toBeVisible();
  await screenshot(page, "signed-out-emergency");
  await button(page, "Continue to the app").click();
  await expect(button(page, "Send me a code")).toBeVisible();
});

test("the web app opens again with no answer from the server, with what it had loaded, the map and the way to 112", async ({
  openApp,
  server,
}) => {
  using gateway = await gatewayTo(server);
  const anna = await signUp(server, "Anna");
  await groupOf([anna], { name: "Birch Lane Watch" });
  const page = await openApp(asPerson(gateway, anna), { serviceWorkers: "allow" });
  await workersAreReady(page);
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
  await workersAreReady(page);

  gateway.edits = newerBuild;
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

test("an open app finds a new build, and loads it at a change of tab, but not over an alert or typed text", async ({
  openApp,
  server,
}) => {
  using gateway = await gatewayTo(server);
  const [anna, bo] = await Promise.all([signUp(server, "Anna"), signUp(server, "Bo")]);
  const group = await groupOf([anna, bo]);
  const page = await openApp(asPerson(gateway, anna), { serviceWorkers: "allow" });
  await workersAreReady(page);
  const openTab = (name) => page.getByRole("tab", { name }).click();
  async function expectSameBuildAfterOpening(name) {
    await openTab(name);
    await page.waitForTimeout(1000);
    expect(await page.locator("#newer").count()).toBe(0);
  }

  const alert = await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id] }));
  await button(page, "Close").click();
  gateway.edits = newerBuild;
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expect.poll(() => page.evaluate("caches.keys()")).toHaveLength(2);
  await expectSameBuildAfterOpening("Calendar");
  await expectSameBuildAfterOpening("Home");

  await ok(bo.post(`/alerts/${alert.id}/resolve`, {}));
  await expect(button(page, /^Fire: Bo needs help/)).toHaveCount(0);
  // No tab has a field today, so the test adds one.
  await page.evaluate(
    "document.body.append(Object.assign(document.createElement('input'), { id: 'typed' }))",
  );
  await page.locator("#typed").fill("Half a sentence");
  await expectSameBuildAfterOpening("Chats");

  await page.locator("#typed").clear();
  await openTab("Groups");
  await expect(page.locator("#newer")).toHaveCount(1);
  await expect(button(page, /^Birch Lane Watch/)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/groups$/);
});
