import { ok } from "@watch/test-utils/http";
import { signUp } from "@watch/test-utils/people";
import {
  alertsOf,
  atHome,
  chooseKind,
  here,
  inspectStep,
  inStockholm,
  pressAtOnce,
} from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, checkbox, field, signInByMail, turnSoundOn, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("the first join asks once where help should come, and Home asks until it is answered", async ({
  server,
  openApp,
}) => {
  const { group } = await street(server);
  const greta = await signUp(server, "Greta Holm");
  const page = await openApp(greta, { ...inStockholm, path: `/join/${group.inviteCode}` });
  await field(page, /^Your house/).fill("Birch Lane 9, 3rd floor, Flat 1302");
  await button(page, "Join this group").click();
  await expect(field(page, "Street address")).toHaveValue("Birch Lane 9");
  await inspect(page, "door step");
  await button(page, "Not now").click();
  await expect(words(page, "Will alerts reach me?")).toBeVisible();
  await button(page, "Not now").click();
  await expect(button(page, "About this group")).toBeVisible();
  await inspect(page, "door group");
  await button(page, "Emergency").click();
  await expect(words(page, "What is wrong?")).toBeVisible();
  expect(await ok(greta.get("/me"))).toMatchObject({ home: null, homeAsked: true });

  await page.goto("/app/");
  await atHome(page);
  await turnSoundOn(page);
  await inspect(page, "door prompt");
  await button(page, /^Where should help come/).click();
  await button(page, "I am at home now").click();
  await expect(words(page, "Your home is marked")).toBeVisible();
  await button(page, "Make a family group").click();
  await expect(button(page, "Invite my family")).toBeVisible();
  await button(page, "Save").click();
  await atHome(page);
  await expect(button(page, /^Where should help come/)).toBeHidden();
  expect(await ok(greta.get("/me"))).toMatchObject({
    home: { street: "Birch Lane 9", flat: "Flat 1302", lat: 59.33258 },
    homeConfirmed: true,
    areaLabel: null,
  });
  expect((await ok(greta.get("/groups"))).items).toHaveLength(2);

  await chooseKind(page, "Injury");
  await expect(words(page, /^Birch Lane 9\s3rd floor, Flat 1302$/)).toBeInViewport();
  await expect(checkbox(page, "I am not at home")).toBeInViewport({ ratio: 1 });
  await inspectStep(page, "door call at home");
  await pressAtOnce(page, "Alert my groups");
  await pressAtOnce(page, "Send");
  await button(page, /^Correct the address.*1302/).click();
  await field(page, "Flat").fill("1402");
  await button(page, "Save").click();
  await expect(button(page, /^Correct the address.*flat 1402/)).toBeVisible();
  expect((await ok(greta.get("/me"))).home.lat).toBe(59.33258);

  await page.goto("/app/settings");
  await button(page, "Sign out").click();
  await expect(words(page, "Your alert is still active")).toBeVisible();
});

test("far from home, the address is neither read out nor sent, until one tap says otherwise", async ({
  server,
  openApp,
}) => {
  const { anna, bo } = await street(server);
  await ok(anna.patch("/me", { home: { street: "Birch Lane 4", lat: 57.7, lng: 11.97 } }));
  const bos = await atHome(await openApp(bo));
  const page = await atHome(await openApp(anna, inStockholm));
  await chooseKind(page, "Injury");
  await expect(checkbox(page, "I am not at home")).toBeChecked();
  await expect(words(page, "Birch Lane 4")).toHaveCount(0);
  await inspectStep(page, "door call away");
  await button(page, "Where are you?").click();
  await field(page, "The street, or what you can see").fill("By the fountain");
  await button(page, "Add to my alert").click();
  await button(page, "Alert my groups").click();
  await pressAtOnce(page, "Send");

  await expect(words(page, /^Not at home$/).last()).toBeInViewport();
  await inspectStep(page, "door sent away");
  for (const shown of ["Not at home", "By the fountain", "59.33258, 18.06490"])
    await expect(words(bos, shown)).toHaveCount(1);
  await expect(bos.locator("iframe")).toHaveCount(0);
  await inspect(bos, "door neighbour");
  expect((await alertsOf(bo))[0].homeAddress).toBeNull();
  await checkbox(page, "I am not at home").click();
  await expect(words(bos, "Birch Lane 4").last()).toBeVisible();
});

test("with no place at all, the sender is asked, and a coordinator sees the roster's", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, group } = await street(server);
  await ok(cleo.patch(`/groups/${group.id}/members/${bo.id}`, { addressLabel: "Birch Lane 7" }));
  const [annas, cleos] = [await atHome(await openApp(anna)), await atHome(await openApp(cleo))];
  const page = await atHome(await openApp(bo));
  await chooseKind(page, "Injury");
  await pressAtOnce(page, "Alert my groups");
  const send = (await button(page, "Send").boundingBox())!;
  await pressAtOnce(page, "Send");

  await expect(button(page, "Say where I am")).toBeInViewport({ ratio: 1 });
  await expect(words(annas, "Ask where they are.")).toBeVisible();
  await expect(words(cleos, "Birch Lane 7")).toBeVisible();
  await inspectStep(page, "door sent nowhere");
  await page.mouse.click(send.x + send.width / 2, send.y + send.height / 2);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Say where I am").click();
  await field(page, "The street, or what you can see").fill("In the cellar");
  await button(page, "Add to my alert").click();
  await expect(words(annas, "In the cellar")).toBeVisible();
  await expect(words(annas, "Birch Lane 7")).toHaveCount(0);
});

test("an alert's link opens the alert after a fresh sign-in, before any question", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  const alert = await raise(anna, "fire", here);
  const page = await openApp(null, { path: `/alerts/${alert.id}` });
  await signInByMail(page, server, bo.email);
  await expect(checkbox(page, "I'm coming")).toBeVisible();
  expect((await ok(bo.get("/me"))).homeAsked).toBe(false);
});
