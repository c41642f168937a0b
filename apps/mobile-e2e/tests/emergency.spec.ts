import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { groupOf, type Person, signUp } from "@watch/test-utils/people";
import { checkbox, chooseKind, expectAccessibleDayAndNight, sendAlert } from "../support/emergency";
import { button, field, screenshot, watchDialler, words } from "../support/steps";
import { heading, street } from "../support/street";
import { expect, test } from "../support/test";

const inStockholm = {
  geolocation: { latitude: 59.33258, longitude: 18.0649, accuracy: 12 },
  permissions: ["geolocation"],
};

const alertsOf = async (person: Person) => (await ok(person.get("/alerts"))).items;

/** Every screen of the flow passes axe and has targets of 64. */
async function inspect(page: Page, name: string) {
  await expectAccessibleDayAndNight(page);
  const targets = page.getByRole("button").or(page.getByRole("checkbox"));
  const small = await targets.evaluateAll((all) =>
    all
      .filter((target) => target.getBoundingClientRect().height < 64)
      .map((target) => target.ariaLabel ?? target.textContent),
  );
  expect(small).toEqual([]);
  await screenshot(page, name);
}

const announced = (page: Page, text: string) => page.locator(`[aria-live] [aria-label*="${text}"]`).first();

test("4. Call 112 is shown before the group alert option, and the flow is where they left it after the call", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, inStockholm);
  const dialled = await watchDialler(page);

  await button(page, "Emergency").click();
  await expect(button(page, /^Injury/)).toContainText("sudden illness");
  await inspect(page, "kinds");
  await button(page, /^Fire/).click();

  const [call, alert] = [
    await button(page, "Call 112").boundingBox(),
    await button(page, "Alert my groups").boundingBox(),
  ];
  expect(call!.y).toBeLessThan(alert!.y);
  await expect(page.getByRole("button", { name: /^(Call 112|Alert my groups)$/ })).toHaveText([
    "Call 112",
    "Alert my groups",
  ]);
  await expect(words(page, "Birch Lane 4 stair B, floor 7, flat 1702")).toBeVisible();
  await expect(words(page, "59.33258, 18.06490")).toBeVisible();
  await inspect(page, "call");

  await checkbox(page, "Can't talk").click();
  await button(page, "Call 112").click();
  await expect.poll(() => dialled).toEqual(["tel:112"]);
  await expect(words(page, "dial it on any phone")).toBeVisible();
  await screenshot(page, "dialled");

  await page.goto("/app/");
  await expect(heading(page, "Fire")).toBeVisible();
  await expect(checkbox(page, "Can't talk")).toBeChecked();
  await button(page, "Alert my groups").click();
  await expect(checkbox(page, "Birch Lane Watch")).toBeChecked();
  await expect(button(page, "Call 112")).toBeInViewport();
  await inspect(page, "groups");
  await button(page, "Send").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([
    { kind: "fire", lat: 59.33258, cannotTalk: true, senderCall: null },
  ]);
});

test("the confirmation follows who has it, who has seen it and who is coming, and the sender can add to it", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo } = await street(server);
  const dan = await signUp(server, "Dan Holm");
  await groupOf([dan, anna], { name: "Björken Homeowners' Association, stairs A to F" });
  const page = await openApp(anna, inStockholm);
  await chooseKind(page, "Injury");
  await button(page, "Alert my groups").click();
  await checkbox(page, "Björken").click();
  await button(page, "Send").click();

  await expect(announced(page, "Alert sent. Nobody has seen it yet.")).toBeAttached();
  await expect(words(page, "2 members alerted")).toBeVisible();
  await expect(words(page, "does not contact the emergency services")).toBeVisible();
  await inspect(page, "sent");
  const [{ id }] = await alertsOf(bo);
  const answer = (person: Person, status: string) => ok(person.post(`/alerts/${id}/responses`, { status }));

  await answer(bo, "delivered");
  await expect(words(page, "1 phone has it")).toBeVisible();
  await server.skip(61_000);
  await page.reload();
  await expect(heading(page, "Nobody has seen your alert")).toBeVisible();
  await inspect(page, "unseen");

  await answer(cleo, "called_112");
  await expect(heading(page, "1 person has seen your alert")).toBeVisible();
  await answer(bo, "coming");
  await expect(announced(page, "Bo Ek is coming")).toBeAttached();
  await expect(words(page, "Has called 112")).toBeVisible();
  await ok(bo.post(`/alerts/${id}/replies`, { text: "At the street door. Which bell?" }));
  await expect(words(page, "Which bell?").first()).toBeInViewport();
  await inspect(page, "coming");

  await checkbox(page, "I am not at home").click();
  await expect(checkbox(page, "I am not at home")).toContainText("Shown with your alert");
  await page.context().setGeolocation({ latitude: 0, longitude: 18, accuracy: 8 });
  await button(page, /^Add a note/).click();
  await field(page, "Note").fill("In the laundry room");
  await inspect(page, "note");
  await button(page, "Send note").click();
  await button(page, /^Correct the kind/).click();
  await button(page, "Fire").click();
  await button(page, /^Add a group/).click();
  await inspect(page, "add-group");
  await button(page, /^Björken/).click();
  await expect
    .poll(() => alertsOf(dan))
    .toMatchObject([{ id, kind: "fire", note: "In the laundry room", homeAddress: null, lat: 0 }]);
  await screenshot(page, "details");

  const laptop = await openApp(anna);
  await expect(button(laptop, /^Your active alert: Fire/)).toContainText("Bo Ek is coming");
  await screenshot(laptop, "home-card");
  await button(page, "Mark as resolved").click();
  await inspect(page, "resolve");
  await button(page, "Help has arrived").click();
  await expect(heading(page, "Your alert has ended")).toBeVisible();
  await inspect(page, "ended");
  await expect(button(laptop, /^Your active alert/)).toBeHidden();
});

test("5. a second alert within 2 minutes is blocked with a wait message, and the first can be reopened", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await street(server);
  const page = await openApp(anna);
  await chooseKind(page, "Crime in progress");
  await button(page, "Alert my groups").click();
  const first = await ok(anna.post("/alerts", { kind: "scared", groupIds: [group.id] }));
  await button(page, "Send").click();

  await expect(heading(page, "Please wait before sending another alert")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/You can send it in [012]:\d\d/);
  await expect(button(page, "Call 112")).toBeInViewport();
  await expect(button(page, "Update my first alert")).toBeVisible();
  await inspect(page, "too-soon");
  expect(await alertsOf(bo)).toMatchObject([{ id: first.id, kind: "scared" }]);

  await ok(anna.post(`/alerts/${first.id}/resolve`, {}));
  await button(page, "Reopen my first alert").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([{ id: first.id, kind: "crime", status: "active" }]);
});

test("offline, it says so at once, tries across a restart, stops after 5 minutes and never leaves later", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, { before: (page) => page.clock.install() });
  // The app's own files still load, as they do on a phone.
  await page.route(
    (url) => url.pathname.startsWith("/alerts"),
    (route) => route.abort(),
  );
  await sendAlert(page, "Feeling scared");
  await expect(announced(page, "No connection – call 112")).toBeAttached();
  await expect(page.getByRole("timer")).toHaveText(/Trying for another [45]:\d\d/);
  await inspect(page, "offline");

  await page.goto("/app/");
  await expect(button(page, "Cancel")).toBeVisible();
  await page.clock.fastForward("05:00");
  await expect(words(page, "Nobody is known to have been told")).toBeVisible();
  await expect(heading(page, "No connection – call 112")).toBeVisible();
  await inspect(page, "gave-up");

  await page.unrouteAll();
  const checked = page.waitForResponse((response) => response.status() === 404);
  await page.clock.fastForward("03:00:00");
  await checked;
  await page.goto("/app/");
  await expect(button(page, /^Your alert: Feeling scared/)).toContainText("No connection – call 112");
  expect(await alertsOf(bo)).toEqual([]);

  await button(page, /^Your alert/).click();
  await button(page, "Try again").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  await expect(words(page, "2 members alerted")).toBeVisible();

  await page.route(
    (url) => url.pathname.startsWith("/alerts"),
    (route) => route.abort(),
  );
  await checkbox(page, "Please call 112 for me").click();
  await expect(checkbox(page, "Please call 112 for me")).toContainText("Not told yet");
  await page.unrouteAll();
  await page.clock.fastForward(10_000);
  await expect(checkbox(page, "Please call 112 for me")).toContainText("Shown with your alert");

  await page.context().setOffline(true);
  await button(page, "Mark as resolved").click();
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

test("the second touch of a double tap neither dials, sends nor resolves", async ({ server, openApp }) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, { before: (page) => page.clock.install() });
  const dialled = await watchDialler(page);

  /** Time stands still between the two touches, however slow this machine is. */
  async function tapThenTouch(first: string | RegExp, second: string) {
    await button(page, first).click({ trial: true });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await button(page, first).dispatchEvent("click");
    await page.clock.runFor(400);
    await button(page, second).click({ force: true });
    await page.clock.resume();
  }

  await button(page, "Emergency").click();
  await tapThenTouch(/^Crime/, "Call 112");
  await tapThenTouch("Alert my groups", "Send");
  await button(page, "Send").click({ trial: true });
  expect(await alertsOf(bo)).toEqual([]);
  await button(page, "Send").click();
  await tapThenTouch("Mark as resolved", "Sent by mistake");
  await button(page, "Not now").click();
  expect(await alertsOf(bo)).toMatchObject([{ status: "active" }]);
  expect(dialled).toEqual([]);
});

test("with no groups, or nobody else in them, the flow says that nobody else would be told, at 200% too", async ({
  server,
  openApp,
}) => {
  const anna = await signUp(server, "Anna Berg");
  // What a browser's 200% zoom leaves of a 390 by 844 phone.
  const page = await openApp(anna, { viewport: { width: 195, height: 422 } });
  await button(page, "Emergency").click();
  await expect(button(page, /^Fire/)).toBeInViewport({ ratio: 0.9 });
  await inspect(page, "zoom-kinds");
  await button(page, /^Fire/).click();
  await inspect(page, "zoom-call");
  await button(page, "Alert my groups").click();
  await expect(heading(page, "Nobody else would be told")).toBeVisible();
  await expect(button(page, "Send")).toBeHidden();
  await inspect(page, "zoom-no-groups");

  await groupOf([anna]);
  await expect(words(page, "You are the only member so far")).toBeVisible();
  await button(page, "Send").click();
  await expect(heading(page, "Nobody was told – call 112")).toBeVisible();
  await expect(button(page, "Call 112")).toBeInViewport();
  await inspect(page, "zoom-sent");
});

test("practice is marked, sends nothing, dials nothing, and gives way to a real alert in one tap", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, { ...inStockholm, path: "/settings" });
  const dialled = await watchDialler(page);
  await button(page, /^Practi[cs]e/).click();
  await button(page, /^Fire/).click();
  await expect(button(page, "Call 112 (practice)")).toHaveCSS("background-color", "rgba(0, 0, 0, 0)");
  await button(page, "Call 112 (practice)").click();
  await inspect(page, "practice-call");
  await button(page, "Alert my groups").click();
  await button(page, "Send").click();
  await expect(heading(page, "Practice finished")).toBeVisible();
  await inspect(page, "practice-end");
  expect(dialled).toEqual([]);
  expect(await alertsOf(bo)).toEqual([]);

  await button(page, /^PRACTICE/).click();
  await button(page, /^Injury/).click();
  await button(page, "Alert my groups").click();
  await button(page, "Send").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([{ kind: "injury", drill: false }]);
});

test("a flow that was left is not come back to: after Back, or an hour later", async ({
  server,
  openApp,
}) => {
  const { anna } = await street(server);
  const page = await openApp(anna, { before: (page) => page.clock.install() });
  await chooseKind(page, "Fire");
  await page.goBack();
  await chooseKind(page, "Injury");
  await expect(heading(page, "Injury")).toBeVisible();

  await page.goto("about:blank");
  await page.clock.fastForward("01:01:00");
  await page.goto("/app/");
  await chooseKind(page, "Feeling scared");
  await expect(heading(page, "Feeling scared")).toBeVisible();

  await page.clock.fastForward("01:01:00");
  await expect(button(page, "Emergency")).toBeVisible();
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
  await inspect(page, "cancelled");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("the sender is told by name which group was not alerted, and which has closed the alert", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo } = await street(server);
  const allotments = await groupOf([bo, anna], { name: "The Allotments" });
  const stair = await groupOf([cleo, anna], { name: "Stair B" });
  const page = await openApp(anna);
  await page.route(
    "/alerts",
    async (route) => {
      await ok(bo.delete(`/groups/${allotments.id}/members/${anna.id}`));
      await route.continue();
    },
    { times: 1 },
  );
  await chooseKind(page, "Fire");
  await button(page, "Alert my groups").click();
  await expect(checkbox(page, "The Allotments")).toBeChecked();
  await button(page, "Send").click();
  await expect(words(page, "The Allotments was not alerted")).toBeVisible();

  const [{ id }] = await alertsOf(cleo);
  await ok(cleo.post(`/alerts/${id}/closures`, { groupId: stair.id, reason: "The fire brigade is here" }));
  await expect(words(page, "Cleo Lind closed it for Stair B")).toBeVisible();
  await inspect(page, "caveats");
});
