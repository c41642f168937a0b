import { demo as sample } from "@watch/shared/rules/demo";
import { ok } from "@watch/test-utils/http";
import { groupOf } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import { type Demo, spawnDemo } from "../support/demo";
import { inStockholm } from "../support/emergency";
import { inspect } from "../support/inspect";
import { expectStreets, mapOf } from "../support/map";
import { button, field, screenshot, words } from "../support/steps";
import { expect, test } from "../support/test";

// In one worker, so that the demo starts once.
test.describe.configure({ mode: "default" });

let demo: Demo;
test.beforeAll(async () => {
  demo = await spawnDemo();
});
test.afterAll(() => demo.stop());

test("the demo is marked as one, before and after signing in with its code", async ({ openApp }) => {
  const page = await openApp(null, { baseURL: demo.url, ...inStockholm });
  await expect(words(page, /^Demo$/)).toBeVisible();
  await inspect(page, "demo-sign-in");
  await field(page, "E-mail address").fill(sample.coordinatorEmail);
  await button(page, "Send me a code").click();
  await expect(words(page, `nothing was e-mailed. The code is ${sample.signInCode}`)).toBeVisible();
  await field(page, "Six-digit code").fill(sample.signInCode);
  await button(page, "Sign in").click();

  await expect(button(page, /^Vandalism/)).toBeVisible();
  await expect(words(page, /^Demo$/)).toBeVisible();
  await inspect(page, "demo-home");
});

test("with no mail server, the app says that mail is only printed, and calls no invitation sent", async ({
  openApp,
}) => {
  const anna = await demo.signUp("Anna");
  const { id } = await groupOf([anna]);
  const page = await openApp(anna, { path: "/settings" });
  await expect(words(page, "alerts are not e-mailed")).toBeVisible();
  await button(page, "Will alerts reach me?").click();
  await expect(words(page, "you get nothing, not even an e-mail").first()).toBeVisible();

  await page.goto(`/app/groups/${id}/import`);
  await expect(words(page, "This server cannot send e-mail")).toBeVisible();
  await field(page, "Or type or paste").fill("bo@example.org");
  await button(page, "Check the list").click();
  await button(page, "Invite 1 person").click();
  await expect(button(page, /bo@example.org.*Not sent/)).toBeVisible();
  await expect(button(page, "Print the 1 not mailed")).toBeVisible();
  await expect(words(page, /e-mails? sent/)).toHaveCount(0);
  await inspect(page, "invitations-unsent");
});

test("the server's streets are drawn and kept, and a pin is placed on them with no connection", async ({
  openApp,
}) => {
  const anna = await demo.signUp("Anna");
  const group = await groupOf([anna]);
  await reportBy(anna, [group], { category: "burglary", lat: 59.301, lng: 18.002 });
  await reportBy(anna, [group], { category: "vandalism", lat: 59.2985, lng: 17.998 });
  const page = await openApp(anna, { path: "/map" });
  await expectStreets(mapOf(page));
  await expect(mapOf(page).getByText("Made-up streets")).toBeVisible();
  await expect(mapOf(page).getByText("No street map here")).toBeHidden();
  await screenshot(page, "map");

  await expect.poll(() => page.evaluate(`caches.match("/streets.pmtiles").then(Boolean)`)).toBe(true);
  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Home" }).click();
  await button(page, /^New report/)
    .first()
    .click();
  const picker = mapOf(page, "Map for placing the pin");
  await expectStreets(picker);
  await button(page, "Put the pin at the centre").click();
  await expect(words(page, /The pin is at (59\.300|59\.299)\d+, (18\.000|17\.999)\d+/)).toBeVisible();
  await picker.getByRole("group").click({ position: { x: 20, y: 20 } });
  await expect(words(page, /The pin is at 59\.30[1-3]\d+, 17\.99[5-8]\d+/)).toBeVisible();
  await screenshot(page, "map-picking");
});

test("a home is marked with a pin, and an alert has a map only where there are streets", async ({
  openApp,
}) => {
  const [anna, bo] = [await demo.signUp("Anna"), await demo.signUp("Bo")];
  const groupIds = [(await groupOf([anna, bo])).id];
  const page = await openApp(bo, { path: "/settings/home-address" });
  await field(page, "Street address").fill("Birch Lane 4");
  await button(page, "Put a pin on the map").click();
  await expectStreets(mapOf(page, "Map for marking your home"));
  await button(page, "Put the pin at the centre").click();
  await expect(words(page, "Your home is marked")).toBeVisible();
  await button(page, "Save").click();
  await expect.poll(async () => (await ok(bo.get("/me"))).home?.lat ?? 0).toBeCloseTo(59.3);

  const { id } = await ok(anna.post("/alerts", { kind: "fire", groupIds, lat: 59.3, lng: 18, accuracyM: 9 }));
  await expectStreets(mapOf(page, "Map of where Anna's phone was"));
  await ok(anna.patch(`/alerts/${id}`, { lat: 57.7, lng: 11.97, accuracyM: 9 }));
  await expect(page.locator("iframe")).toHaveCount(0);
});
