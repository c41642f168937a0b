import { ok } from "@watch/test-utils/http";
import { expectSounding, listenForSounds, listening, soundsEverPlayed } from "../support/alarm";
import { atHome, here, reachOf } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, checkbox, field, heading, screenshot, watchDialler, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("an alert takes over and rings, is seen only by a touch, and ends in an all-clear", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, group, raise } = await street(server);
  await ok(
    cleo.patch(`/groups/${group.id}`, { emergencyInstructions: "The defibrillator is in the laundry room." }),
  );
  const nearby = {
    geolocation: { latitude: 59.3336, longitude: 18.0649, accuracy: 10 },
    permissions: ["geolocation"],
  };
  const [bos, cleos] = await Promise.all([
    openApp(bo, { ...listening, ...nearby }).then(atHome),
    openApp(cleo, listening).then(atHome),
  ]);
  const alert = await raise(anna, "injury", here);

  await expect(heading(bos, "Injury: Anna Berg needs help")).toBeVisible();
  for (const fact of [
    /Birch Lane 4.*1702/,
    "About 110 m from you",
    "Location, within 12 m",
    "Nobody has said that they called 112",
    "laundry room",
  ]) {
    await expect(words(bos, fact)).toBeVisible();
  }
  await expectSounding(bos, "emergency");
  expect(await bos.evaluate("fetch(sounds[0].src).then((reply) => reply.text())")).toMatch(/^RIFF/);
  await expect.poll(() => reachOf(anna, alert)).toEqual({ members: 2, delivered: 2, seen: 0, coming: 0 });
  await expect(bos.getByRole("checkbox").first()).toHaveAccessibleName("I'm coming");
  await inspect(bos, "takeover");

  await checkbox(bos, "I'm coming").tap();
  await expect(checkbox(bos, "I'm coming")).toBeChecked();
  await expectSounding(bos);
  expect(await reachOf(anna, alert)).toMatchObject({ seen: 1, coming: 1 });

  const dialled = await watchDialler(cleos);
  await button(cleos, "Call 112").tap();
  await expect.poll(() => dialled).toEqual(["tel:112"]);
  await expect(words(cleos, "Nobody has said that they called 112")).toBeVisible();
  await checkbox(cleos, "I called 112").tap();
  await expect(words(bos, "Cleo Lind says they have called 112")).toBeVisible();

  await field(bos, "Short reply").fill("On the stairs <b>now</b>");
  await button(bos, "Send reply").tap();
  await expect(cleos.getByRole("log")).toContainText("On the stairs <b>now</b>");
  await inspect(bos, "takeover-replies");

  await field(cleos, "Short reply").fill("I have the spare k");
  await button(bos, "Close").tap();
  await expect(button(bos, /^Injury: Anna Berg needs help.*You: Coming/)).toBeVisible();
  await inspect(bos, "home-with-alert");
  await ok(anna.post(`/alerts/${alert.id}/resolve`, { outcome: "help_arrived" }));
  for (const page of [bos, cleos])
    await expect(heading(page, "All clear: help has reached Anna Berg")).toBeVisible();
  await expect(words(cleos, "I have the spare k")).toBeInViewport();
  expect(await soundsEverPlayed(bos)).toBe(1);
  await inspect(bos, "all-clear");
});

test("an answer shows as told only once it is, and can be taken back", async ({ server, openApp }) => {
  const { anna, bo, raise } = await street(server);
  const page = await openApp(bo, {
    viewport: { width: 320, height: 640 },
    before: (tab) => tab.clock.install(),
  }).then(atHome);
  const alert = await raise(anna, "crime", {
    ...here,
    accuracyM: 2000,
    cannotTalk: true,
    senderCall: "please_call",
  });
  for (const fact of [
    "Approximate location, within 2 km",
    "Anna Berg can't talk",
    "asks you to call 112",
    "confront nobody",
  ]) {
    await expect(words(page, fact)).toBeVisible();
  }
  await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("I called 112");
  await screenshot(page, "takeover-crime");
  for (const target of [button(page, "Call 112"), ...(await page.getByRole("checkbox").all())])
    await expect(target).toBeInViewport({ ratio: 0.98 });

  await page.route("**/responses", (route) => route.abort());
  await checkbox(page, "I'm watching").click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await checkbox(page, "I'm watching").dblclick();
  await page.clock.resume();
  await expect(words(page, "Anna Berg may not have your latest answer")).toBeVisible();
  await expect(checkbox(page, "I'm watching")).not.toBeChecked();
  await inspect(page, "takeover-untold");
  await page.unroute("**/responses");
  await page.clock.fastForward(10_000);
  await expect(checkbox(page, "I'm watching")).toBeChecked();

  await checkbox(page, "I'm watching").tap();
  await expect(checkbox(page, "I'm watching")).not.toBeChecked();
  await expect.poll(async () => (await ok(anna.get(`/alerts/${alert.id}`))).helpers).toEqual([]);
});

test("a phone whose clock is 13 hours fast shows the alert as active and just now", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  const serverNow = Date.parse(String((await anna.get("/me")).headers["server-time"]));
  const page = await openApp(bo, {
    before: (tab) => tab.clock.install({ time: serverNow + 13 * 3_600_000 }),
  });
  await atHome(page);
  await raise(anna, "fire", { lat: 0, lng: 18, accuracyM: 5 });
  const takeover = page.getByRole("dialog", { name: "Fire: Anna Berg needs help" });
  await expect(words(takeover, /^Raised just now/)).toBeVisible();
  await expect(words(takeover, "0.00000, 18.00000 · measured just now")).toBeVisible();
});

test("at 200% the address and every answer show without a scroll, and a long name hides no answer", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  const alert = await raise(anna, "crime", here);
  const page = await openApp(bo, { viewport: { width: 195, height: 422 } });

  async function expectAnswersInView() {
    await expect(page.getByRole("checkbox")).toHaveCount(4);
    for (const target of [
      button(page, /^(Close|Back)$/),
      button(page, "Call 112"),
      ...(await page.getByRole("checkbox").all()),
    ])
      await expect(target).toBeInViewport({ ratio: 1 });
  }

  await expectAnswersInView();
  await expect(words(page, /Birch Lane 4.*1702/)).toBeInViewport({ ratio: 1 });
  await inspect(page, "takeover-zoomed");
  await checkbox(page, "I'm coming").tap();
  await expect(checkbox(page, "I'm coming")).toBeChecked();
  await expect(words(page, "confront nobody").first()).toBeInViewport({ ratio: 1 });
  expect(await reachOf(anna, alert)).toMatchObject({ coming: 1 });

  await ok(anna.patch("/me", { displayName: "Anna-Karolina Wolfeschlegelsteinhausenbergerdorff" }));
  await page.goto(`/app/alerts/${alert.id}`);
  await expect(heading(page, /Wolfeschlegelstein/)).toBeVisible();
  await expectAnswersInView();
  await screenshot(page, "takeover-zoomed-answered");
});

test("the link to an alert opens its sender's own view", async ({ server, openApp }) => {
  const { anna, raise } = await street(server);
  const { id } = await raise(anna, "crime");
  await expect(await openApp(anna, { path: `/alerts/${id}` })).toHaveURL(`/app/my-alerts/${id}`);
});

test("a finger that lands as the alert appears neither dials nor counts as seeing it", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  const page = await openApp(bo, {
    before: async (tab) => [await listenForSounds(tab), await tab.clock.install()],
  }).then(atHome);
  const dialled = await watchDialler(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  const alert = await raise(anna, "fire");
  await button(page, "Call 112").tap({ force: true });
  await page.clock.resume();
  await expect.poll(() => reachOf(anna, alert)).toMatchObject({ delivered: 1, seen: 0 });
  await expectSounding(page, "emergency");
  expect(dialled).toEqual([]);
});
