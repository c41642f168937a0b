import { ok, visitor } from "@watch/test-utils/http";
import { groupOf, newEmail, signUp } from "@watch/test-utils/people";
import { inspect } from "../support/inspect";
import { button, field, signInByMail, words } from "../support/steps";
import { expect, test } from "../support/test";

test("with tokens but no stored lists, Home waits for the groups and never claims that there are none", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  await groupOf([anna]);
  const page = await openApp(anna, {
    before: (blank) => blank.route("**/groups?*", (route) => route.abort()),
  });

  await expect(words(page, "No connection to the server")).toBeVisible();
  await expect(button(page, "Emergency")).toBeVisible();
  await expect(button(page, "Create a group")).toHaveCount(0);

  await page.unrouteAll();
  await button(page, "Try again").click();
  await expect(button(page, "Burglar alarm")).toBeVisible();
});

test("tokens of a deleted account lead to a clean sign-in", async ({ openApp, server }) => {
  const anna = await signUp(server, "Anna");
  await ok(anna.delete("/me"));

  const page = await openApp(anna);

  await expect(field(page, "E-mail address")).toHaveValue("");
});

test("after A signs out offline and B signs in on the same phone, nothing of A's is left", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna Ek");
  await groupOf([anna], { name: "Birch Lane" });
  const page = await openApp(anna);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain("Birch Lane");

  await button(page, "Settings").click();
  await page.context().setOffline(true);
  await expect(words(page, "Offline. You may miss alerts.")).toBeVisible();
  await button(page, "Sign out").click();
  await expect(words(page, "Alerts from your neighbours will stop")).toBeVisible();
  await inspect(page, "sign-out");
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect(field(page, "E-mail address")).toBeVisible();

  await page.context().setOffline(false);
  await signInByMail(page, server, newEmail(), "Bo");

  await expect(button(page, "Create a group")).toBeVisible();
  for (const trace of ["Birch Lane", anna.name, anna.email, anna.id, anna.refreshToken]) {
    await expect.poll(stored).not.toContain(trace);
  }
  const refresh = await visitor(server).post("/auth/refresh", { refreshToken: anna.refreshToken });
  expect(refresh.status).toBe(401);
});

test("a link opened while signed out opens after sign-in and set-up, even if the app was closed", async ({
  openApp,
  server,
}) => {
  const first = await openApp(null, { path: "/settings/home-address" });
  await expect(field(first, "E-mail address")).toBeVisible();
  const page = await first.context().newPage();
  await first.close();
  await page.goto("/app/");

  await signInByMail(page, server, newEmail(), "Bo");

  await expect(field(page, "Street address")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Create a group")).toBeVisible();
  await page.reload();
  await expect(button(page, "Create a group")).toBeVisible();
});

test("the profile with its photo, the home address and theme are saved, and leaving a changed form asks first", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  const page = await openApp(anna);
  await button(page, "Settings").click();

  await button(page, "Edit profile").click();
  await field(page, "Your name").fill("Anna-Karin Lindqvist von Hohenzollern");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add a photo").click();
  await (await chooser).setFiles(`${import.meta.dirname}/../../mobile/assets/icon.png`);
  await expect(button(page, "Change photo")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await page.goBack();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Anna-Karin Lindqvist von Hohenzollern" })).toBeVisible();

  expect((await anna.get((await ok(anna.get("/me"))).photoUrl)).status).toBe(200);

  await button(page, /^Home address/).click();
  await field(page, "Street address").fill("Björkvägen 4");
  await field(page, "Flat").fill("0701");
  await button(page, "Save").click();
  await expect(button(page, /Björkvägen 4/)).toBeVisible();
  expect((await ok(anna.get("/me"))).home).toMatchObject({ street: "Björkvägen 4", flat: "0701" });

  await page.getByRole("radio", { name: "Dark" }).click();
  await page.reload();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("color", "rgb(229, 231, 235)");
});

test("a last coordinator must hand over before deleting their account", async ({ openApp, server }) => {
  const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "Bo")];
  const group = await groupOf([anna, bo], { name: "Birch Lane" });
  await groupOf([anna], { name: "Summer house" });
  const page = await openApp(anna, { path: "/settings/delete-account" });
  async function deleteAccount() {
    await button(page, "Delete my account").click();
    await expect(button(page, "Delete for good")).toBeDisabled();
    await field(page, /to confirm/).fill("Delete");
    await button(page, "Delete for good").click();
  }

  await deleteAccount();
  await expect(button(page, /^Birch Lane/)).toBeVisible();
  await expect(words(page, "The group Summer house is deleted too")).toBeVisible();
  await inspect(page, "delete-account");

  await button(page, /^Birch Lane/).click();
  await expect(page).toHaveURL(/roster/);
  await ok(anna.patch(`/groups/${group.id}/members/${bo.id}`, { role: "coordinator" }));
  await page.goBack();
  await page.getByRole("checkbox", { name: /Also erase/ }).click();
  await expect(words(page, /Hand over first|coordinator/)).toHaveCount(0);
  const erasing = page.waitForRequest(/eraseMessages=true/);
  await deleteAccount();
  await erasing;
  await expect(field(page, "E-mail address")).toBeVisible();
  expect((await anna.get("/me")).status).toBe(401);
});
