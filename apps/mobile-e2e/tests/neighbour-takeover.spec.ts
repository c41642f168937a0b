import { expectSounding, listening, soundsEverPlayed } from "../support/alarm";
import { atHome, reachOf } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, field, heading, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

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
  await inspect(phone, "takeover-stacked");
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
