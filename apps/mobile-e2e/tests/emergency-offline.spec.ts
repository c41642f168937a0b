import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { alertsOf, announced, chooseKind, inspectStep, sendAlert } from "../support/emergency";
import { button, checkbox, heading, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

/**
 * Fails the alerts' requests while the app's own files still load, as they do on a phone.
 * `page.route` would not do: it lets through a request that is made as the page unloads.
 */
function withCuttableLine(page: Page) {
  return page.addInitScript(`{
    const { open, send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      this.isCut = localStorage.lineIsCut === "true" && new URL(url, location).pathname.startsWith("/alerts");
      open.call(this, method, url, ...rest);
    };
    XMLHttpRequest.prototype.send = function (body) {
      if (this.isCut) queueMicrotask(() => this.dispatchEvent(new ProgressEvent("error")));
      else send.call(this, body);
    };
  }`);
}

const cutLine = (page: Page, isCut: boolean) => page.evaluate(`localStorage.lineIsCut = ${isCut}`);

test("offline, it says so at once, tries across a restart, stops after 5 minutes and never leaves later", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, {
    before: (page) => Promise.all([withCuttableLine(page), page.clock.install()]),
  });
  await cutLine(page, true);
  await sendAlert(page, "Feeling scared");
  await expect(announced(page, "No connection – call 112")).toBeAttached();
  await expect(page.getByRole("timer")).toHaveText(/Trying for another [45]:\d\d/);
  await inspectStep(page, "offline");

  await page.goto("/app/");
  await expect(button(page, "Cancel")).toBeVisible();
  await page.clock.fastForward("05:00");
  await expect(words(page, "Nobody is known to have been told")).toBeVisible();
  await expect(heading(page, "No connection – call 112")).toBeVisible();
  await inspectStep(page, "gave-up");

  const checked = page.waitForResponse((response) => response.status() === 404);
  await cutLine(page, false);
  await page.clock.fastForward("03:00:00");
  await checked;
  await page.goto("/app/");
  await expect(button(page, /^Your alert: Feeling scared/)).toContainText("No connection – call 112");
  expect(await alertsOf(bo)).toEqual([]);

  await button(page, /^Your alert/).click();
  await button(page, "Try again").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  await expect(words(page, "2 members in all")).toBeVisible();

  await cutLine(page, true);
  await checkbox(page, "Please call 112 for me").click();
  await expect(checkbox(page, "Please call 112 for me")).toContainText("Not told yet");
  await cutLine(page, false);
  await page.clock.fastForward(10_000);
  await expect(checkbox(page, "Please call 112 for me")).toContainText("Shown with your alert");

  await page.context().setOffline(true);
  await button(page, "I no longer need help").click();
  await button(page, "I am safe").click();
  await expect(words(page, "Your neighbours may still think that you need help")).toBeVisible();
  await button(page, "Not now").click();
  await expect(words(page, "new answers cannot reach you")).toBeVisible();
});

test("an alert leaves though the phone says it is offline, its position never comes and its clock is 13 h fast", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, {
    before: async (page) => {
      await page.clock.install({ time: Date.now() + 13 * 3_600_000 });
      await page.addInitScript(`
        Object.defineProperty(navigator, "onLine", { value: false });
        navigator.permissions.query = () => new Promise(() => {});
        navigator.geolocation.watchPosition = navigator.geolocation.getCurrentPosition = () => 0;
      `);
    },
  });
  await sendAlert(page, "Fire");
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([{ status: "active", lat: null }]);
});

test("an alert that is cancelled after it got through unnoticed ends as a mistake", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna);
  await page.route("/alerts", async (route) => {
    await route.fetch();
    await route.fulfill({ contentType: "text/html", body: "<h1>Welcome to the hotel's Wi-Fi</h1>" });
  });
  await sendAlert(page, "Fire");
  await expect(heading(page, "No connection – call 112")).toBeVisible();
  await button(page, "Cancel").click();
  await expect(heading(page, "Cancelled")).toBeVisible();
  await expect.poll(() => alertsOf(bo)).toMatchObject([{ outcome: "mistake" }]);
  await inspectStep(page, "cancelled");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("after Cancel and I still need help, the alert keeps its statements and its choice of groups", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await street(server);
  const unticked = await groupOf([anna, bo]);
  await ok(anna.patch(`/groups/${unticked.id}`, { name: "The allotments" }));
  const page = await openApp(anna, { before: withCuttableLine });
  await cutLine(page, true);
  await chooseKind(page, "Feeling scared");
  await checkbox(page, "I am not at home").click();
  await button(page, "Alert my groups").click();
  await checkbox(page, "The allotments").click();
  await button(page, "Send").click();
  await expect(heading(page, "No connection – call 112")).toBeVisible();
  await checkbox(page, "Can't talk").click();
  await button(page, "Cancel").click();
  await button(page, "I still need help").click();
  await expect(checkbox(page, "The allotments")).not.toBeChecked();

  await cutLine(page, false);
  await button(page, "Send").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([
    { groupIds: [group.id], cannotTalk: true, awayFromHome: true, homeAddress: null },
  ]);
});
