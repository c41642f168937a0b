import type { Page } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { button, expectAccessible, field, screenshot, words } from "../support/steps";
import { expect, test } from "../support/test";

const item = (page: Page, name: string) => page.getByRole("checkbox", { name });

test("9. a ticked item and a new order are still there after restarting the app", async ({
  server,
  openApp,
}) => {
  const anna = await signUp(server, "Anna");
  const page = await openApp(anna, { path: "/calendar" });
  await button(page, "Checklists").click();
  await expect(words(page, "No checklists yet")).toBeVisible();
  await button(page, "New checklist").click();
  await field(page, "Title").fill("Before a trip");
  await button(page, "Create").click();
  for (const text of ["Lock up", "Set the alarm", "Stop the post"]) {
    await field(page, "New item").fill(text);
    await field(page, "New item").press("Enter");
  }

  await item(page, "Lock up").click();
  await expect(item(page, "Lock up")).toBeChecked();
  await expect(words(page, "Pending")).toHaveCount(0);
  const handles = page.getByTestId("drag-handle");
  const target = await handles.nth(1).boundingBox();
  await handles.nth(2).hover();
  await page.mouse.down();
  await page.mouse.move(target!.x, target!.y + target!.height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole("checkbox")).toHaveText(["Lock up", "Stop the post", "Set the alarm"]);
  await button(page, "Move, edit or delete Stop the post").click();
  await button(page, "Move up").click();
  const order = ["Stop the post", "Lock up", "Set the alarm"];
  await expect(page.getByRole("checkbox")).toHaveText(order);
  await screenshot(page, "checklist");
  await expectAccessible(page);

  await page.reload();
  for (const restarted of [
    page,
    await openApp(anna, { path: new URL(page.url()).pathname.slice("/app".length) }),
  ]) {
    await expect(restarted.getByRole("checkbox")).toHaveText(order);
    await expect(restarted.getByRole("checkbox", { checked: true })).toHaveText(["Lock up"]);
  }
});

test("changes made offline join a neighbour's, and one that is refused is explained", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "Bo")];
  await groupOf([anna, bo]);
  const items = ["Rakes", "Bin bags", "Coffee and something to go with it for about twenty people"].map(
    (text) => ({ text }),
  );
  const list = await ok(anna.post("/checklists", { title: "Cleaning day in the courtyard", items }));
  const annas = await openApp(anna, { path: `/checklists/${list.id}` });
  await button(annas, "Share this checklist").click();
  await item(annas, "Bo").click();
  await button(annas, "Done").click();

  const bos = await openApp(bo, { path: "/checklists" });
  await screenshot(bos, "checklists");
  await button(bos, /^Cleaning day/).click();
  await bos.context().setOffline(true);
  await item(bos, "Bin bags").click();
  await item(bos, "Rakes").click();
  await expect(item(bos, "Rakes")).toHaveText(/Pending/);

  await item(annas, "Coffee").click();
  await button(annas, "Move, edit or delete Bin bags").click();
  await button(annas, "Delete").click();
  await expect.poll(async () => (await ok(anna.get(`/checklists/${list.id}`))).items.length).toBe(2);
  await bos.context().setOffline(false);

  for (const page of [annas, bos]) {
    await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Rakes", /^Coffee/]);
  }
  await expect(words(bos, "Tick “Bin bags”")).toBeVisible();
  await screenshot(bos, "checklist-refused");
  await button(bos, "Discard").click();
  await expect(words(bos, "Tick “Bin bags”")).toBeHidden();

  await annas.goto("/app/checklists");
  await button(annas, /^Cleaning day/).click();
  await annas.context().setOffline(true);
  await button(annas, "Rename or delete this checklist").click();
  await button(annas, "Delete").click();
  await button(annas, "Delete checklist").click();
  await expect(words(annas, "Deletion pending")).toBeVisible();
  await annas.context().setOffline(false);
  await expect(words(annas, "No checklists yet")).toBeVisible();
  await expect(words(bos, "This checklist is gone")).toBeVisible();
});
