import { readFile } from "node:fs/promises";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import { inspect } from "../support/inspect";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

const minutes = "https://example.org/minutes_(2027).pdf";

test("a stairwell's notice, with a link and files, is read from Home while its author watches", async ({
  server,
  openApp,
}) => {
  const [anna, bo, cleo] = [
    await signUp(server, "Anna"),
    await signUp(server, "Bo"),
    await signUp(server, "Cleo"),
  ];
  const group = await groupOf([anna, bo, cleo]);
  const at = `/groups/${group.id}`;
  const section = await ok(anna.post(`${at}/sections`, { name: "Stair A" }));
  await ok(anna.post(`${at}/sections/assign`, { sectionId: section.id, userIds: [bo.id, cleo.id] }));
  await ok(anna.post(`${at}/announcements`, { title: "Bicycles", text: "Mark yours by May." }));
  await ok(
    anna.post(`${at}/announcements`, {
      title: "Annual meeting",
      text: "Send in your motions.",
      pinned: true,
    }),
  );
  const [startsAt, endsAt] = ["2099-04-10T16:00:00Z", "2099-04-10T18:00:00Z"];
  await ok(
    anna.post("/events", {
      title: "Yard party",
      type: "other",
      startsAt,
      endsAt,
      visibleGroupIds: [group.id],
    }),
  );
  await reportBy(cleo, [group]);

  const annas = await openApp(anna, { path: `/noticeboard/${group.id}` });
  await expect(words(annas, "Mark yours")).toBeVisible();
  await button(annas, "New notice").click();
  await field(annas, "Title").fill("No water on Friday");
  await field(annas, "Text").fill(`From 9 to 12. Minutes (${minutes})`);
  for (const [label, name, mimeType, buffer] of [
    ["Add a PDF", "Plan.pdf", "application/pdf", Buffer.from("%PDF-1.4 plan")],
    ["Add a photo", "Photo", "image/png", await annas.screenshot()],
  ] as const) {
    const [chooser] = await Promise.all([annas.waitForEvent("filechooser"), button(annas, label).click()]);
    await chooser.setFiles({ name, mimeType, buffer });
    await expect(button(annas, `Remove ${name}`)).toBeVisible();
  }
  await annas.getByRole("checkbox", { name: "Stair A" }).click();
  await annas.getByRole("switch", { name: "Set an end date" }).click();
  await inspect(annas, "notice-form");
  await button(annas, "Post and notify").click();
  await expect(words(annas, "Read by 0 of 2")).toBeVisible();

  const bos = await openApp(bo);
  await expect(button(bos, /^No water/)).toBeVisible();
  await expect(button(bos, /^Yard party/)).toBeVisible();
  await expect(words(bos, "Burglary")).toBeInViewport();
  await inspect(bos, "home-notices");
  await button(bos, /^No water/).click();
  await expect(bos.getByRole("link", { name: minutes })).toHaveAttribute("href", minutes);
  const [download] = await Promise.all([bos.waitForEvent("download"), button(bos, /^Plan.pdf/).click()]);
  expect(await readFile(await download.path(), "utf8")).toBe("%PDF-1.4 plan");

  await expect(words(annas, "Read by 1 of 2")).toBeVisible();
  await inspect(annas, "notice");
  await button(annas, "Remind the others").click();
  await expect(words(annas, "1 member will get a reminder").first()).toBeVisible();
  await button(annas, "Print").click();
  await expect(annas.frameLocator("#printed-page").locator("h1")).toHaveText("No water on Friday");
  await button(annas, "Edit").click();
  await field(annas, "Title").fill("No water on Monday");
  await button(annas, "Save notice").click();
  await expect(bos.getByRole("heading", { name: "No water on Monday" })).toBeVisible();
});

test("an all-day event keeps the end that was chosen first, shows its day, and a coordinator edits it from Home", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "Bo")];
  const group = await groupOf([anna, bo]);
  const bos = await openApp(bo, { path: "/calendar" });
  await button(bos, "New event").click();
  await field(bos, "Title").fill("Skip in the yard");
  await bos.getByRole("radio", { name: "Cleaning day" }).click();
  await bos.getByRole("switch", { name: "All day" }).click();
  await bos.getByLabel("Ends").fill("2099-05-12");
  await bos.getByLabel("Starts").fill("2099-05-10");
  await bos.getByRole("checkbox", { name: group.name }).click();
  await button(bos, "Save event").click();
  await expect(button(bos, /^Skip in the yard.*10 May 2099 to 12 May 2099, all day/)).toBeVisible();

  const annas = await openApp(anna);
  await button(annas, /^Skip in the yard/).click();
  await button(annas, "Edit").click();
  await annas.getByLabel("Starts").fill("2099-05-09");
  await button(annas, "Save event").click();
  await button(bos, /^Skip in the yard.*9 May 2099 to 11 May 2099/).click();
  await expect(words(bos, "Changed by Anna")).toBeVisible();
});
