import type { Locator } from "@playwright/test";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { expectAccessible, inspect } from "../support/inspect";
import { button, checkbox, field, words } from "../support/steps";
import { expect, test } from "../support/test";

/** Playwright's own touchscreen can only tap. */
async function slideFinger(over: Locator, by: { x: number; y: number }) {
  await over.click({ trial: true });
  const { x, y, width, height } = (await over.boundingBox())!;
  const screen = await over.page().context().newCDPSession(over.page());
  for (let step = 0; step <= 10; step++) {
    const finger = { x: x + width / 2 + (by.x * step) / 10, y: y + height / 2 + (by.y * step) / 10 };
    await screen.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [finger],
    });
  }
  await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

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

  await checkbox(page, "Lock up").click();
  await expect(checkbox(page, "Lock up")).toBeChecked();
  await expect(words(page, "Pending")).toHaveCount(0);
  await slideFinger(page.getByTestId("drag-handle").nth(2), { x: 0, y: -55 });
  await expect(page.getByRole("checkbox")).toHaveText(["Lock up", "Stop the post", "Set the alarm"]);
  await button(page, "Move, edit or delete Stop the post").click();
  await button(page, "Move up").click();
  const order = ["Stop the post", "Lock up", "Set the alarm"];
  await expect(page.getByRole("checkbox")).toHaveText(order);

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
  await checkbox(annas, "Bo").click();
  await button(annas, "Done").click();

  const bos = await openApp(bo, { path: "/checklists" });
  await button(bos, /^Cleaning day/).click();
  await bos.context().setOffline(true);
  await checkbox(bos, "Bin bags").click();
  await checkbox(bos, "Rakes").click();
  await expect(checkbox(bos, "Rakes")).toHaveText(/Pending/);

  await checkbox(annas, "Coffee").click();
  await button(annas, "Move, edit or delete Bin bags").click();
  await button(annas, "Delete").click();
  await expect.poll(async () => (await ok(anna.get(`/checklists/${list.id}`))).items.length).toBe(2);
  await bos.context().setOffline(false);

  for (const page of [annas, bos]) {
    await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Rakes", /^Coffee/]);
  }
  await expect(words(bos, "Tick “Bin bags”")).toBeVisible();
  await inspect(bos, "checklist-refused");
  await button(bos, "Discard").click();
  await expect(words(bos, "Tick “Bin bags”")).toHaveCount(0);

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

test("a swipe uncovers Delete and ticks nothing, and a half-written change is not dropped unasked", async ({
  server,
  openApp,
}) => {
  const anna = await signUp(server, "Anna");
  const { id } = await ok(
    anna.post("/checklists", {
      title: "Before a trip",
      items: [{ text: "Lock up" }, { text: "Stop the post" }],
    }),
  );
  const page = await openApp(anna, { path: `/checklists/${id}` });

  await slideFinger(checkbox(page, "Lock up"), { x: -120, y: 0 });
  await expect(button(page, "Delete Lock up")).toBeInViewport({ ratio: 1 });
  await expect(checkbox(page, "Lock up")).not.toBeChecked();
  await expectAccessible(page.mainFrame());
  await button(page, "Delete Lock up").click();
  await expect
    .poll(async () => (await ok(anna.get(`/checklists/${id}`))).items)
    .toMatchObject([{ text: "Stop the post", done: false }]);

  await button(page, "Move, edit or delete Stop the post").click();
  await button(page, "Edit").click();
  await field(page, "Item").fill("Stop the post and the paper");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByRole("checkbox")).toHaveText(["Stop the post and the paper"]);
});
