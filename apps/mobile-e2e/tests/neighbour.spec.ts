import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import type { Person } from "@watch/test-utils/people";
import { expectSounding, listenForSounds, soundsEverPlayed } from "../support/alarm";
import { expectAccessibleDayAndNight } from "../support/emergency";
import { button, field, screenshot, watchDialler, words } from "../support/steps";
import { heading, street } from "../support/street";
import { expect, test } from "../support/test";

const here = { lat: 59.3326, lng: 18.0649, accuracyM: 12 };
const listening = { before: listenForSounds };

async function atHome(page: Page): Promise<Page> {
  await expect(button(page, "New report")).toBeVisible();
  return page;
}

const answer = (page: Page, name: string) => page.getByRole("checkbox", { name });
const reachOf = async (sender: Person, { id }: { id: string }) =>
  (await ok(sender.get(`/alerts/${id}`))).reach;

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
    "Position, within 12 m",
    "Nobody has said that they called 112",
    "laundry room",
  ]) {
    await expect(words(bos, fact)).toBeVisible();
  }
  await expectSounding(bos, "emergency");
  expect(await bos.evaluate("fetch(sounds[0].src).then((reply) => reply.text())")).toMatch(/^RIFF/);
  await expect.poll(() => reachOf(anna, alert)).toEqual({ members: 2, delivered: 2, seen: 0, coming: 0 });
  await expect(bos.getByRole("checkbox").first()).toHaveAccessibleName("I'm coming");
  await screenshot(bos, "takeover");
  await expectAccessibleDayAndNight(bos);

  await answer(bos, "I'm coming").tap();
  await expect(answer(bos, "I'm coming")).toBeChecked();
  await expectSounding(bos);
  expect(await reachOf(anna, alert)).toMatchObject({ seen: 1, coming: 1 });

  const dialled = await watchDialler(cleos);
  await button(cleos, "Call 112").tap();
  await expect.poll(() => dialled).toEqual(["tel:112"]);
  await expect(words(cleos, "Nobody has said that they called 112")).toBeVisible();
  await answer(cleos, "I called 112").tap();
  await expect(words(bos, "Cleo Lind says they have called 112")).toBeVisible();
  await screenshot(bos, "takeover-answered");

  await field(bos, "Short reply").fill("On the stairs <b>now</b>");
  await button(bos, "Send reply").tap();
  await expect(cleos.getByRole("log")).toContainText("On the stairs <b>now</b>");
  await screenshot(bos, "takeover-replies");

  await field(cleos, "Short reply").fill("I have the spare k");
  await button(bos, "Close").tap();
  await expect(button(bos, /^Injury: Anna Berg needs help.*You: Coming/)).toBeVisible();
  await screenshot(bos, "home-with-alert");
  await ok(anna.post(`/alerts/${alert.id}/resolve`, { outcome: "help_arrived" }));
  for (const page of [bos, cleos])
    await expect(heading(page, "All clear: help has reached Anna Berg")).toBeVisible();
  await expect(words(cleos, "I have the spare k")).toBeInViewport();
  expect(await soundsEverPlayed(bos)).toBe(1);
  await screenshot(bos, "all-clear");
  await expectAccessibleDayAndNight(bos);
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
    "Approximate position, within 2 km",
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
  await answer(page, "I'm watching").click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await answer(page, "I'm watching").dblclick();
  await page.clock.resume();
  await expect(words(page, "Anna Berg may not have your latest answer")).toBeVisible();
  await expect(answer(page, "I'm watching")).not.toBeChecked();
  await screenshot(page, "takeover-untold");
  await page.unroute("**/responses");
  await page.clock.fastForward(10_000);
  await expect(answer(page, "I'm watching")).toBeChecked();

  await answer(page, "I'm watching").tap();
  await expect(answer(page, "I'm watching")).not.toBeChecked();
  await expect.poll(async () => (await ok(anna.get(`/alerts/${alert.id}`))).helpers).toEqual([]);
});

test("alerts stack above a dialog, drafts survive, and another device is quieted", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, raise } = await street(server);
  const laptop = await openApp(bo, listening).then(atHome);
  const phone = await openApp(bo, { ...listening, path: "/settings/profile" });
  await field(phone, "Your name").fill("Bo Half-typed");
  await button(phone, "Back").tap();
  await expect(button(phone, "Keep editing")).toBeVisible();

  await raise(anna, "fire");
  await expect(words(phone, "Location unknown")).toBeVisible();
  await expectSounding(laptop, "emergency");
  await button(phone, "Silence").tap();
  await expectSounding(laptop);
  await expect(laptop.getByRole("dialog")).toHaveCount(0);
  await field(phone, "Short reply").fill("I can see sm");

  await raise(cleo, "scared");
  await expect(heading(phone, "Feeling scared: Cleo Lind needs help")).toBeVisible();
  await expectSounding(phone, "emergency");
  await screenshot(phone, "takeover-stacked");
  await button(phone, "1 more alert. Fire: Anna Berg needs help").tap();
  await expect(field(phone, "Short reply")).toHaveValue("I can see sm");
  await button(phone, "Close").tap();
  await expect(heading(phone, "Feeling scared: Cleo Lind needs help")).toBeVisible();
  await button(phone, "Close").tap();
  await button(phone, "Keep editing").tap();
  await expect(field(phone, "Your name")).toHaveValue("Bo Half-typed");
});

test("someone who may be hiding is shown a neighbour's alert without a sound", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  await raise(bo, "crime");
  await raise(anna, "fire");
  const page = await openApp(bo, listening);
  await expect(heading(page, "Fire: Anna Berg needs help")).toBeVisible();
  await button(page, "Close").tap();
  expect(await soundsEverPlayed(page)).toBe(0);
});

test("an all-clear is taken back on the screen while the same neighbour has another alert", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  const first = await raise(anna, "scared");
  const page = await openApp(bo);
  await expect(heading(page, /^Feeling scared/)).toBeVisible();
  await ok(anna.post(`/alerts/${first.id}/withdraw`));
  await expect(heading(page, "All clear: Anna Berg sent it by mistake")).toBeVisible();

  await server.skip(2 * 60_000);
  await raise(anna, "crime");
  await expect(heading(page, "Crime in progress: Anna Berg needs help")).toBeVisible();
  await button(page, "Close").tap();
  await expect(heading(page, "Anna Berg still has another active alert")).toBeVisible();
  await expect(button(page, "Call 112")).toBeVisible();
  await screenshot(page, "another-active");
});

test("a coordinator's closing and an ending by itself are never good news", async ({ server, openApp }) => {
  const { anna, bo, cleo, raise } = await street(server);
  const alert = await raise(anna, "scared", here);
  const opening = { ...listening, path: `/alerts/${alert.id}` };
  const [bos, cleos] = await Promise.all([openApp(bo, opening), openApp(cleo, opening)]);
  await expect(heading(bos, "Feeling scared: Anna Berg needs help")).toBeVisible();
  await expectSounding(bos, "emergency");
  await expect(button(bos, /^Close this alert/)).toHaveCount(0);
  await screenshot(bos, "alert-screen");

  await button(cleos, "Close this alert for Birch Lane Watch").tap();
  await field(cleos, "Reason").fill("The police are with her");
  await screenshot(cleos, "closing");
  await expectAccessibleDayAndNight(cleos);
  await button(cleos, "Close it for the group").tap();
  await expect(words(bos, /Cleo Lind closed it for Birch Lane Watch/)).toBeVisible();
  await expect(words(bos, /not an all-clear: Anna Berg has not ended/)).toBeVisible();
  await expectSounding(bos);
  await screenshot(bos, "closed");

  await server.skip(12 * 3_600_000 + 60_000);
  await expect(heading(bos, "Ended, nobody confirmed that Anna Berg is safe")).toBeVisible();
  await expect(button(bos, "Call 112")).toBeVisible();
  await screenshot(bos, "unconfirmed");
  await expectAccessibleDayAndNight(bos);
});

test("a drill is marked, never dials, gives way to a real alert, and shows who answered", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, group, raise } = await street(server);
  const [bos, cleos] = await Promise.all([
    openApp(bo, listening).then(atHome),
    openApp(cleo, { path: `/groups/${group.id}/drills` }),
  ]);
  await expect(words(cleos, "No drills yet")).toBeVisible();
  await expectAccessibleDayAndNight(cleos);
  await button(cleos, "Hold a drill").tap();
  await screenshot(cleos, "drill-new");
  await button(cleos, "Start the drill now").tap();

  await expect(heading(bos, "Drill, not a real emergency: Fire")).toBeVisible();
  await expectSounding(bos, "drill");
  await screenshot(bos, "drill");
  await expectAccessibleDayAndNight(bos);
  const dialled = await watchDialler(bos);
  await button(bos, "Call 112 (practice)").tap();
  await expect(words(bos, "nothing was dialled")).toBeVisible();
  await answer(bos, "I would call 112").tap();
  expect(dialled).toEqual([]);

  for (const result of ["Reached 1 of 2 members. Seen by 1.", "Would call 112", "Did not reach the phone"]) {
    await expect(words(cleos, result).last()).toBeVisible();
  }
  await screenshot(cleos, "drill-results");
  await expectAccessibleDayAndNight(cleos);
  await button(cleos, "End the drill").tap();
  await expect(heading(bos, "The drill is over")).toBeVisible();
  await button(cleos, "Back").tap();
  await screenshot(cleos, "drills");

  await raise(anna, "fire");
  await expect(heading(bos, "Fire: Anna Berg needs help")).toBeVisible();
  const drill = await ok(cleo.post(`/groups/${group.id}/drills`, { kind: "injury" }));
  await expect.poll(async () => (await reachOf(cleo, drill)).delivered).toBe(1);
  await expect(heading(bos, "Fire: Anna Berg needs help")).toBeVisible();
  await expectSounding(bos, "emergency");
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

test("an alert waits behind their own emergency, and not behind practice", async ({ server, openApp }) => {
  const { anna, bo, cleo, raise } = await street(server);
  const [bos, cleos] = await Promise.all([
    openApp(bo, { ...listening, path: "/emergency" }),
    openApp(cleo, { path: "/emergency?practice=true" }),
  ]);
  await expect(button(bos, /^Injury/)).toBeVisible();
  const alert = await raise(anna, "fire");
  await expect(heading(cleos, "Fire: Anna Berg needs help")).toBeVisible();
  await expect.poll(async () => (await reachOf(anna, alert)).delivered).toBe(2);
  await expect(bos.getByRole("dialog")).toHaveCount(0);
  expect(await soundsEverPlayed(bos)).toBe(0);

  await button(bos, /^(Close|Cancel|Back)/).tap();
  await expect(heading(bos, "Fire: Anna Berg needs help")).toBeVisible();
  await expectSounding(bos, "emergency");
});

test("a long name at 200% leaves every answer within reach, and the sender's link opens their own view", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  await ok(anna.patch("/me", { displayName: "Anna-Karolina Wolfeschlegelsteinhausenbergerdorff" }));
  const alert = await raise(anna, "crime", here);
  const page = await openApp(bo, { viewport: { width: 195, height: 422 } });
  await expect(heading(page, /^Crime in progress/)).toBeVisible();
  await screenshot(page, "takeover-zoomed");
  await expect(button(page, "Close")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Call 112")).toBeInViewport({ ratio: 1 });
  await answer(page, "I can't help").scrollIntoViewIfNeeded();
  await expect(answer(page, "I can't help")).toBeInViewport({ ratio: 0.98 });
  await screenshot(page, "takeover-zoomed-answers");

  await expect(await openApp(anna, { path: `/alerts/${alert.id}` })).toHaveURL(
    new RegExp(`/my-alerts/${alert.id}$`),
  );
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

test("a drill leads straight to the real emergency flow", async ({ server, openApp }) => {
  const { bo, cleo, group } = await street(server);
  await ok(cleo.post(`/groups/${group.id}/drills`, { kind: "crime" }));
  const page = await openApp(bo, listening);
  await button(page, "I have a real emergency").tap();
  await button(page, /^Fire/).tap();
  await expect(button(page, "Call 112")).toBeVisible();
  await expectSounding(page);
});
