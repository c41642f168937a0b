import type { Page } from "@playwright/test";
import { ok, visitor } from "@watch/test-utils/http";
import { reportBy } from "@watch/test-utils/reports";
import { expectSounding, listenForSounds } from "../support/alarm";
import { inspect } from "../support/inspect";
import { button, heading, turnSoundOn, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

/** A headless browser has no tray, so this one keeps its notifications in a list. */
const withTray = (permission: string) => (page: Page) =>
  page.addInitScript(`
    window.tray = [];
    window.Notification = class {
      static permission = "${permission}";
      static async requestPermission() { return (Notification.permission = "granted"); }
      constructor(title) { this.title = title; tray.push(this); }
      close() {}
    };`);

const trayOf = (page: Page) => page.evaluate("tray.map(({ title }) => title)");

test("a notification follows the group's toggles, opens its screen, and is listed", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group, raise } = await street(server);
  await ok(bo.patch("/me", { home: { street: "Birch Lane 6" }, homeConfirmed: true }));
  const page = await openApp(bo, { before: withTray("default") });
  await turnSoundOn(page);
  await button(page, "Set it up").tap();
  await button(page, "More choices").tap();
  await button(page, "Allow notifications").tap();
  await button(page, "Back").tap();
  await button(page, "Hide this").tap();
  await expect(button(page, "Set it up")).toHaveCount(0);

  await button(page, "Settings").tap();
  await button(page, "Notifications").tap();
  await page.getByRole("radio", { name: "Daily" }).tap();
  await expect.poll(() => ok(bo.get("/me/news-mail"))).toEqual({ frequency: "daily" });
  await inspect(page, "news-by-mail");
  await page.getByRole("switch", { name: "Burglar alarms" }).tap();
  await expect
    .poll(async () => (await ok(bo.get("/me/notifications"))).items)
    .toMatchObject([{ notifyAlarms: false, notifyReports: true }]);

  const groupIds = [group.id];
  await ok(anna.post("/alarm-notices", { status: "triggered", groupIds }));
  const description = "The cellar door has been forced open.";
  const report = await ok(
    anna.post("/reports", {
      category: "burglary",
      description,
      occurredAt: group.createdAt,
      lat: 59.33,
      lng: 18.06,
      groupIds,
    }),
  );
  await expect.poll(() => trayOf(page)).toEqual([expect.stringMatching(/burglary/i)]);
  await page.evaluate("tray[0].onclick()");
  await expect(page).toHaveURL(new RegExp(`/reports/${report.id}$`));

  const alert = await raise(anna, "fire");
  await button(page, "Close").tap();
  await server.catchUp();
  await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));
  await expect(words(page, "All clear: Anna Berg is safe")).toBeVisible();

  await page.goto("/app/");
  await button(page, "Inbox, 1 unread").tap();
  await expect(button(page, /needs help/)).toHaveCount(0);
  await button(page, /^All clear: Anna Berg is safe/).tap();
  await expect(heading(page, "All clear: Anna Berg is safe")).toBeVisible();
  await button(page, "Back").tap();
  await button(page, "Back").tap();
  await expect(button(page, "Inbox")).toBeVisible();
});

test("Will alerts reach me? sets up ntfy, sends a test by every way, and revokes the topic", async ({
  server,
  openApp,
}) => {
  const { bo } = await street(server);
  const page = await openApp(bo, {
    path: "/settings/alert-reach",
    before: listenForSounds,
    userAgent: "Mozilla/5.0 (Linux; Android 15)",
  });
  await expect(words(page, "you get only an e-mail").first()).toBeVisible();
  await button(page, "Set up ntfy").tap();
  await expect(words(page, "No ntfy app has connected yet")).toBeVisible();
  const { topic } = (await ok(bo.get("/me/ntfy"))).subscription;
  await expect(words(page, topic)).toBeVisible();
  await button(page, "Turn off ntfy").scrollIntoViewIfNeeded();

  await inspect(page, "reach ntfy");
  const stream = await fetch(`${server.url}/${topic}/json`);
  await expect(words(page, "The ntfy app is listening").first()).toBeVisible({ timeout: 15_000 });
  await inspect(page, "reach yes");

  await button(page, "Send it in a minute").tap();
  await expect(words(page, "The test leaves in a minute").first()).toBeVisible();
  await button(page, "Back").tap();
  await server.skip(60_000);
  await expectSounding(page, "emergency");
  expect((await server.mailbox.next(bo.email)).subject).toContain("Test alert");
  const poll = () => visitor(server).get(`/${topic}/json?poll=1`);
  expect(String((await poll()).body)).toContain("Test alert");
  await stream.body?.cancel();

  await page.goto("/app/settings/alert-reach");
  await button(page, "More choices").tap();
  await button(page, "Ring a closed Android phone").tap();
  await button(page, "Turn off ntfy").tap();
  await button(page, "Turn it off").tap();
  await expect(button(page, "Set up ntfy").last()).toBeVisible();
  expect((await poll()).status).toBe(403);
});

test("with notifications denied, Settings shows a banner and the feed still updates", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await street(server);
  const page = await openApp(bo, { path: "/settings", before: withTray("denied") });
  await expect(words(page, "Notifications are turned off")).toBeVisible();
  await reportBy(anna, [group]);
  await button(page, "Back").tap();
  await expect(button(page, /^Burglary/)).toBeVisible();
  expect(await trayOf(page)).toEqual([]);
});
