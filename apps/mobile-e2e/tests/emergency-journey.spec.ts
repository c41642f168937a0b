import { newEmail } from "@watch/test-utils/people";
import { expectSounding, listening, soundsEverPlayed } from "../support/alarm";
import { chooseKind, inStockholm, sendAlert } from "../support/emergency";
import { button, checkbox, field, heading, screenshot, signInByMail, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("two people sign in by mail and share a group; one alerts it, sees the other reached, and resolves it", async ({
  server,
  openApp,
}) => {
  const [annas, bos] = await Promise.all([openApp(null, inStockholm), openApp(null)]);
  await signInByMail(annas, server, newEmail(), "Anna Berg");
  await signInByMail(bos, server, newEmail(), "Bo Ek");

  await button(annas, "Create a group").click();
  await field(annas, "Group name").fill("Birch Lane Watch");
  await button(annas, "Create group").click();
  await annas.getByRole("tab", { name: /^Admin/ }).click();
  await button(annas, /^Invite people/).click();
  const code = await words(annas, /^[A-Z0-9]{4} [A-Z0-9]{4}$/).innerText();

  await button(bos, "Join with code").click();
  await field(bos, "Code or link").fill(code);
  await button(bos, "Find the group").click();
  await button(bos, "Join this group").click();
  await expect(bos.getByRole("tab", { name: /^Members/ })).toBeVisible();

  await button(annas, "Back").click();
  await button(annas, "Back").click();
  await chooseKind(annas, "Injury");
  await expect(button(annas, "Call 112")).toBeInViewport();
  await expect(words(annas, "59.33258, 18.06490")).toBeVisible();
  await button(annas, "Alert my groups").click();
  await expect(checkbox(annas, "Birch Lane Watch")).toContainText("1 other member");
  await button(annas, "Send").click();

  await expect(heading(bos, "Injury: Anna Berg needs help")).toBeVisible();
  await expect(words(bos, "Location, within 12 m")).toBeVisible();
  await expect(words(annas, "1 member in all")).toBeVisible();
  await expect(words(annas, "1 phone has it")).toBeVisible();
  await expect(words(annas, "0 people have seen it")).toBeVisible();
  await checkbox(bos, "I'm coming").click();
  await expect(heading(annas, "Bo Ek is coming")).toBeVisible();

  await button(annas, "I no longer need help").click();
  await button(annas, "I am safe").click();
  await expect(heading(bos, "All clear: Anna Berg is safe")).toBeVisible();
  await button(annas, "Done").click();
  await expect(button(annas, "Emergency")).toBeVisible();
  await expect(button(annas, /^Your active alert/)).toBeHidden();
});

test("6. With location permission denied, recipients see location unknown", async ({ server, openApp }) => {
  const { anna, bo, cleo } = await street(server);
  const [annas, ...neighbours] = await Promise.all([
    openApp(anna, { permissions: [] }),
    openApp(bo),
    openApp(cleo),
  ]);
  // Three apps that start at once would use up the first tap's time on a busy machine.
  for (const page of [annas, ...neighbours]) await expect(button(page, "New report")).toBeVisible();
  await chooseKind(annas, "Fire");
  expect(
    await annas.evaluate("navigator.permissions.query({ name: 'geolocation' }).then(({ state }) => state)"),
  ).toBe("denied");
  await button(annas, "Alert my groups").click();
  await button(annas, "Send").click();

  for (const page of neighbours) {
    await expect(heading(page, "Fire: Anna Berg needs help")).toBeVisible();
    await expect(words(page.getByRole("dialog"), "Location unknown")).toBeVisible();
  }
  await expect(words(annas, "2 phones have it")).toBeVisible();
});

test("while someone hides, their neighbours hear that they can't talk, and no other alert covers their screen or rings", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, raise } = await street(server);
  const [annas, bos] = await Promise.all([openApp(anna, listening), openApp(bo, listening)]);
  await sendAlert(annas, "Crime in progress");
  await expectSounding(bos, "emergency");
  await raise(cleo, "fire");
  await checkbox(annas, "Can't talk").click();
  await expect(checkbox(annas, "Can't talk")).toContainText("Shown with your alert");
  await expect(bos.getByText("Anna Berg can't talk")).toBeAttached();

  await expect(button(annas, /Fire: Cleo Lind needs help/)).toBeVisible();
  await screenshot(annas, "others-too");

  await button(annas, "Back").click();
  await expect(heading(annas, "Fire: Cleo Lind needs help")).toBeVisible();
  expect(await soundsEverPlayed(annas)).toBe(0);
});
