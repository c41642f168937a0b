import { groupOf, signUp } from "@watch/test-utils/people";
import { button, screenshot } from "../support/steps";
import { expect, test } from "../support/test";

test("every tab has its own address and the Emergency button, and the tabs behind it are out of reach", async ({
  openApp,
  server,
}) => {
  const anna = await signUp(server, "Anna");
  await groupOf([anna]);
  const page = await openApp(anna);
  await expect(button(page, "Burglar alarm")).toBeVisible();

  for (const name of ["Groups", "Map", "Calendar", "Chats"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page).toHaveURL(`/app/${name.toLowerCase()}`);
    await expect(page).toHaveTitle(`${name} – Neighbourhood Watch`);
    await expect(button(page, "Emergency")).toBeInViewport();
    await expect(page.getByText("Burglar alarm")).toBeHidden();
    await screenshot(page, `tab-${name}`);
  }

  await page.reload();
  await expect(page.getByRole("tab", { name: "Chats", selected: true })).toBeVisible();
});

test("the Tab key goes through a long list in order, down and up again", async ({ openApp, server }) => {
  const names = Array.from({ length: 40 }, (_, index) => `Resident ${index + 10}`);
  const [anna, ...residents] = await Promise.all(["Anna", ...names].map((name) => signUp(server, name)));
  const group = await groupOf([anna, ...residents]);
  const page = await openApp(anna, { path: `/groups/${group.id}/roster` });
  const focused = page.locator(":focus");

  async function walk(key: string, expected: string[]) {
    for (const name of expected) {
      await expect(page.getByText(name)).toBeAttached();
      await page.keyboard.press(key);
      await expect(focused).toContainText(name);
    }
  }

  await button(page, /^Anna \(you\)/).focus();
  await walk("Tab", names);
  await walk("Shift+Tab", names.toReversed().slice(1));
});
