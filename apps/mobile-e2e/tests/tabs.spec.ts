import { groupOf, signUp } from "@watch/test-utils/people";
import { button, expectAccessible, screenshot } from "../support/steps";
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
    await expectAccessible(page);
    await screenshot(page, `tab-${name}`);
  }

  await page.reload();
  await expect(page.getByRole("tab", { name: "Chats", selected: true })).toBeVisible();
});
