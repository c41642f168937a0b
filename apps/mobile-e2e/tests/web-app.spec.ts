import { ok, visitor } from "@watch/test-utils/http";
import { expectSounding, listenForSounds } from "../support/alarm";
import { alertsOf, atHome, inStockholm, pressAtOnce, sendAlert } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, heading, signInByMail, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";
import { workersAreReady } from "../support/workers";

const stored = (page) => page.evaluate("JSON.stringify(localStorage)");
const android = { userAgent: "Mozilla/5.0 (Linux; Android 15)", serviceWorkers: "allow" };

test("an alert from a session that had ended is said to be unsent, and is offered again after sign-in", async ({
  openApp,
  server,
}) => {
  const { anna, bo } = await street(server);
  const page = await atHome(await openApp(anna, inStockholm));
  await page.context().setOffline(true);
  await ok(visitor(server).post("/auth/sign-out", { refreshToken: anna.refreshToken }));
  await sendAlert(page, "Fire");
  await page.context().setOffline(false);
  await expect(words(page, "Your alert was not sent. Call 112")).toBeVisible();

  // The phone closes the app while its owner reads the mail.
  await page.reload();
  await expect(words(page, "Your alert was not sent. Call 112")).toBeVisible();
  await expect(button(page, "Call 112")).toBeInViewport();
  await inspect(page, "alert-interrupted");
  await signInByMail(page, server, anna.email);
  await expect(words(page, "You had been signed out")).toBeVisible();
  expect(await alertsOf(bo)).toEqual([]);
  await pressAtOnce(page, "Try again");
  await expect.poll(() => alertsOf(bo)).toMatchObject([{ kind: "fire", senderId: anna.id }]);
});

test("the next person starts on Home, stays signed in with no storage, and stays out after signing out offline", async ({
  openApp,
  server,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(bo, { path: "/settings", ...inStockholm });
  await expect.poll(() => stored(page)).not.toContain(bo.refreshToken);
  await ok(visitor(server).post("/auth/sign-out", { refreshToken: bo.refreshToken }));
  await signInByMail(page, server, anna.email);
  await atHome(page);

  await page.goto("/about");
  await page.evaluate("localStorage.clear()");
  await page.goto("/app/settings");
  await page.route("**/auth/sign-out", (route) => route.abort());
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect.poll(() => stored(page)).not.toContain(anna.id);
  await page.reload();
  await expect(button(page, "Send me a code")).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => page.context().cookies()).toMatchObject([{ name: "language", value: "en" }]);
});

test("a position that was once allowed is looked for again, though the browser reports prompt", async ({
  openApp,
  server,
}) => {
  const { anna } = await street(server);
  const page = await openApp(anna, { path: "/settings", ...inStockholm });
  await expect.poll(() => stored(page)).toContain("location-permission");
  await page.addInitScript(`{
    navigator.permissions.query = async () => ({ state: "prompt" });
    navigator.geolocation.watchPosition = () => (window.looked = true);
  }`);
  await page.goto("/app/emergency");
  await expect.poll(() => page.evaluate("window.looked")).toBe(true);
});

test("on Android it can be installed, notifies from the background, and opens offline from its address or shortcut", async ({
  openApp,
  server,
}) => {
  const { anna, bo, raise } = await street(server);
  const page = await openApp(bo, { ...android, path: "/settings", permissions: ["notifications"] });
  await button(page, /^Install the app/).tap();
  await expect(words(page, "In Chrome, tap the three dots")).toBeVisible();
  await page.getByRole("tab", { name: "iPhone" }).tap();
  await inspect(page, "install-iphone");
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send("Page.getAppManifest");
  const { icons, shortcuts } = JSON.parse(data);
  expect(errors).toEqual([]);
  for (const { src } of [...icons, ...shortcuts[0].icons])
    expect((await visitor(server).get(src)).headers["content-type"]).toBe("image/png");

  await workersAreReady(page);
  const worker = page
    .context()
    .serviceWorkers()
    .find((one) => one.url().endsWith("offline.js"));
  const tray = () =>
    worker.evaluate("registration.getNotifications().then((all) => all.map(({ title }) => title))");
  await page.evaluate(`Object.defineProperty(document, "visibilityState", { value: "hidden" }) && 0`);
  const alert = await raise(anna, "fire");
  await expect.poll(tray).toEqual(["Fire: Anna Berg needs help"]);
  // A browser lets only a real tap focus a window.
  await worker.evaluate(`registration.getNotifications().then(([notification]) => {
    WindowClient.prototype.focus = ExtendableEvent.prototype.waitUntil = () => {};
    dispatchEvent(new NotificationEvent("notificationclick", { notification }));
  })`);
  await expect(page).toHaveURL(new RegExp(`/alerts/${alert.id}$`));

  await page.context().setOffline(true);
  await page.goto("/");
  await expect(page).toHaveURL(/\/app\/?$/);
  await page.goto(shortcuts[0].url);
  await expect(heading(page, "What is wrong?")).toBeVisible();
});

test("Night watch holds the screen, rings, and tells the server only while it is armed", async ({
  openApp,
  server,
}) => {
  const { anna, bo, raise } = await street(server);
  let reported;
  const page = await openApp(bo, {
    path: "/settings",
    async before(tab) {
      tab.on("websocket", (socket) =>
        socket.on("framesent", ({ payload }) => {
          if (payload.includes("night-watch:set")) reported = payload.includes("true");
        }),
      );
      await listenForSounds(tab);
      // A headless browser has no screen to hold. Older Firefox has no userActivation.
      await tab.addInitScript(`
        delete Navigator.prototype.userActivation;
        WakeLock.prototype.request = async () => {
          const lock = Object.assign(new EventTarget(), { released: false });
          lock.release = async () => { lock.released = true; lock.dispatchEvent(new Event("release")); };
          return (window.lock = lock);
        };`);
    },
  });
  async function expectState(shown, armed) {
    await expect(words(page, shown)).toBeVisible();
    await expect.poll(() => reported).toBe(armed);
  }

  await button(page, /^Night watch/).tap();
  await expectState("Night watch is on", true);
  await inspect(page, "night-watch");

  await page.evaluate("lock.release()");
  await expectState("The screen may lock", false);
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expectState("Night watch is on", true);

  await page.context().setOffline(true);
  await expect(words(page, "No connection")).toBeVisible();
  await inspect(page, "night-watch-offline");
  reported = undefined;
  await page.context().setOffline(false);
  await expectState("Night watch is on", true);

  await raise(anna, "fire");
  await expectSounding(page, "emergency");
  await button(page, "Close").tap();
  await expectSounding(page);
  await button(page, "End Night watch").tap();
  await expectState("A dim bedside screen", false);
});
