import { groupOf, signUp } from "@watch/test-utils/people";
import { alertsOf, atHome, chooseKind, inspectStep, inStockholm } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, checkbox, heading, watchDialler, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("4. Call 112 is shown before the group alert option, and the flow is where they left it after the call", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  const page = await openApp(anna, inStockholm);
  const dialled = await watchDialler(page);

  await button(page, "Emergency").click();
  await expect(button(page, /^Injury/)).toContainText("sudden illness");
  await inspectStep(page, "kinds");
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
  await inspectStep(page, "call");

  await checkbox(page, "Can't talk").click();
  await button(page, "Call 112").click();
  await expect.poll(() => dialled).toEqual(["tel:112"]);
  await expect(words(page, "dial it on any phone")).toBeVisible();
  await inspect(page, "dialled");

  await page.goto("/app/");
  await expect(heading(page, "Fire")).toBeVisible();
  await expect(checkbox(page, "Can't talk")).toBeChecked();
  await button(page, "Alert my groups").click();
  await expect(checkbox(page, "Birch Lane Watch")).toBeChecked();
  await expect(button(page, "Call 112")).toBeInViewport();
  await inspectStep(page, "groups");
  await button(page, "Send").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([
    { kind: "fire", lat: 59.33258, cannotTalk: true, senderCall: null },
  ]);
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
  await tapThenTouch("I no longer need help", "Sent by mistake");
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
  await inspectStep(page, "zoom-kinds");
  await button(page, /^Fire/).click();
  await inspectStep(page, "zoom-call");
  await button(page, "Alert my groups").click();
  await expect(heading(page, "Nobody else would be told")).toBeVisible();
  await expect(button(page, "Send")).toBeHidden();
  await inspectStep(page, "zoom-no-groups");

  await groupOf([anna]);
  await expect(words(page, "You are the only member so far")).toBeVisible();
  await button(page, "Send").click();
  await expect(heading(page, "Nobody was told – call 112")).toBeVisible();
  await expect(button(page, "Call 112")).toBeInViewport();
  await inspectStep(page, "zoom-sent");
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
  await inspectStep(page, "practice-call");
  await button(page, "Alert my groups").click();
  await button(page, "Send").click();
  await expect(heading(page, "Practice finished")).toBeVisible();
  await inspectStep(page, "practice-end");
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
  await chooseKind(await atHome(page), "Feeling scared");
  await expect(heading(page, "Feeling scared")).toBeVisible();

  await page.clock.fastForward("01:01:00");
  await expect(button(page, "Emergency")).toBeVisible();
});
