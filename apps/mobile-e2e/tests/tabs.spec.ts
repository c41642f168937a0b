import { groupOf, signUp } from "@watch/test-utils/people";
import { chooseKind } from "../support/emergency";
import { button, screenshot } from "../support/steps";
import { expect, test } from "../support/test";

test("every tab has its own address and the Emergency button, and the tabs behind it are out of reach", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  await groupOf([anna]);
  const page = await openApp(anna);
  await expect(button(page, "My alarm")).toBeVisible();

  for (const name of ["Groups", "Map", "Calendar", "Chats"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
    await expect(page).toHaveTitle(`${name} – Neighbourhood Watch`);
    await expect(button(page, "Emergency")).toBeInViewport();
    await expect(page.getByText("My alarm")).toBeHidden();
    await screenshot(page, `tab-${name}`);
  }

  await page.reload();
  await expect(page.getByRole("tab", { name: "Chats", selected: true })).toBeVisible();
});

test("the web app opens again with no connection, with what it had loaded and the way to 112", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  await groupOf([anna], { name: "Birch Lane Watch" });
  const page = await openApp(anna, { serviceWorkers: "allow" });
  await page.evaluate("navigator.serviceWorker.ready.then(() => true)");
  await expect.poll(() => page.evaluate("JSON.stringify(localStorage)")).toContain("Birch Lane Watch");

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole("tab", { name: "Groups" }).click();
  await page.reload();
  await expect(button(page, /^Birch Lane Watch/)).toBeVisible();
  await chooseKind(page, "Fire");
  await expect(button(page, "Call 112")).toBeVisible();
});
