import { ok } from "@watch/test-utils/http";
import { busyAssociation, longName } from "../support/association";
import { inspect } from "../support/inspect";
import { button, checkbox, field, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

const laptop = { width: 1280, height: 800 };
const phone = { width: 390, height: 844 };

test("at a laptop, a coordinator moves between tools and chats without Back, and selects in a table", async ({
  server,
  openApp,
}) => {
  const { anna, ids } = await busyAssociation(server);
  const page = await openApp(anna, { viewport: laptop });
  const rail = page.getByRole("navigation", { name: "Main" });
  const pane = page.getByRole("navigation", { name: ids.group.name });
  await expect(button(page, "Emergency")).toHaveCount(1);
  await expect(page.getByRole("tab")).toHaveCount(0);
  await inspect(page, "desk-home");

  await button(rail, /^Bostads/).click();
  await expect(button(pane, /^Feed/)).toHaveAttribute("aria-current", "page");
  await button(pane, "Admin 1 waiting").click();
  await expect(button(page, /^Requests to join/)).toBeVisible();
  await expect(button(page, /^Member list/)).toHaveCount(1);
  await inspect(page, "desk-admin");

  await button(pane, "Drills").click();
  await button(pane, "Member list").click();
  await checkbox(page, longName).click();
  await expect(checkbox(page, "Select everyone")).toHaveAttribute("aria-checked", "mixed");
  await checkbox(page, "Select everyone").click();
  await button(page, "Put 2 in a section").click();
  await button(page, "New section").click();
  await field(page, "Name of the section").fill("Stairwell B");
  await button(page, "Save").click();
  await expect(button(page, /^(Anna|Hubert).*Stairwell B/)).toHaveText([/^Anna/, /^Hubert/]);
  await button(page, "Sort by Joined").click();
  await expect(button(page, /^(Anna|Hubert).*Stairwell B/)).toHaveText([/^Hubert/, /^Anna/]);
  await checkbox(page, "Anna Berg").click();
  await inspect(page, "desk-roster");
  await page.goBack();
  await expect(button(page, /^Requests to join/)).toBeVisible();

  await button(rail, /^Chats/).click();
  const chats = page.getByRole("navigation", { name: "Your chats" });
  await button(chats, /^Hubert/).click();
  await page.getByRole("textbox").fill("Half a thought");
  await button(chats, /^Bostads/).click();
  await expect(page.getByRole("textbox")).toHaveValue("");
  await inspect(page, "desk-chats");
  await button(chats, /^Hubert/).click();
  await expect(page.getByRole("textbox")).toHaveValue("Half a thought");
  await button(rail, "Home").click();
  await expect(button(page, "New report")).toBeVisible();
});

test("typed text outlasts resizing, the rail, an alert that covers the window, and Emergency", async ({
  server,
  openApp,
}) => {
  const { anna, cleo, group, raise } = await street(server);
  const page = await openApp(cleo, { path: `/groups/${group.id}/edit`, viewport: laptop });
  const rail = page.getByRole("navigation", { name: "Main" });
  const rules = field(page, "Rules");
  await rules.fill("Shut the gate.");
  for (const size of [phone, laptop]) {
    await page.setViewportSize(size);
    await expect(rail).toHaveCount(size === laptop ? 1 : 0);
    await expect(button(page, "Emergency")).toBeInViewport();
    await expect(rules).toHaveValue("Shut the gate.");
  }
  for (const elsewhere of ["Map", "Member list"]) {
    await button(page, elsewhere).click();
    await button(page, "Keep editing").click();
  }

  const alert = await raise(anna, "fire");
  const takeover = page.getByRole("dialog");
  await expect(takeover).toContainText("needs help");
  expect(await takeover.boundingBox()).toEqual({ x: 0, y: 0, ...laptop });
  await expect(rail).toHaveCount(0);
  await button(takeover, "Close").click();
  await ok(anna.post(`/alerts/${alert.id}/resolve`, {}));

  await button(rail, "Emergency").click();
  await expect(words(page, "What is wrong?")).toBeVisible();
  await expect(rail).toHaveCount(0);
  await button(page, "Back").click();
  await expect(rules).toHaveValue("Shut the gate.");
});
