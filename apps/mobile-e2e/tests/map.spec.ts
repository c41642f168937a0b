import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { reportBy } from "@watch/test-utils/reports";
import { expectAccessible, inspect } from "../support/inspect";
import { mapOf } from "../support/map";
import { button, field, words } from "../support/steps";
import { expect, test } from "../support/test";

test("pins arrive live, keep names as text, obey the filter and open what they stand for", async ({
  server,
  openApp,
}) => {
  const [anna, bo] = [await signUp(server, "Anna"), await signUp(server, "<b>Bo</b>")];
  const group = await groupOf([anna, bo]);
  const requested: string[] = [];
  const page = await openApp(anna, {
    before: (blank) => blank.on("request", (request) => requested.push(request.url())),
  });
  await page.getByRole("tab", { name: "Map" }).hover();
  expect(requested.filter((url) => url.includes("/map"))).toEqual([]);
  await page.getByRole("tab", { name: "Map" }).click();
  await expect(words(page, "Nothing on the map")).toBeVisible();

  const map = mapOf(page);
  const theft = await reportBy(bo, [group], { category: "theft", lat: 59.3, lng: 18 });
  await expect(map.getByRole("status")).toHaveText("No street map here59.30000, 18.00000");
  const fire = await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id], lat: 59.302, lng: 18.004 }));
  await ok(bo.post(`/alerts/${fire.id}/resolve`, {}));
  await expect(map.getByLabel("Ended alert from <b>Bo</b>: Fire")).toBeAttached();
  await expect(map.locator("b")).toHaveCount(0);

  await page.goto("/app/map");
  await page.getByRole("tab", { name: "List" }).click();
  await expect(button(page, /^(Theft|Ended alert)/)).toHaveCount(2);
  await button(page, "Filter: Everything").click();
  await page.getByRole("radio", { name: "Theft" }).click();
  await page.getByRole("tablist", { name: "View" }).getByRole("tab", { name: "Map" }).click();
  await expect(map.getByRole("button", { name: /^(Theft|Ended alert)/ })).toHaveCount(1);
  await expectAccessible(page.mainFrame().childFrames()[0]!);
  await map.getByRole("button", { name: "Theft" }).press("Enter");
  await expect(page).toHaveURL(`/app/reports/${theft.id}`);
});

test("no report hides another or stays out of sight, and its author can correct one", async ({
  server,
  openApp,
}) => {
  const anna = await signUp(server, "Anna");
  const group = await groupOf([anna]);
  await reportBy(anna, [group], { category: "theft" });
  await reportBy(anna, [group], { category: "vandalism" });
  const page = await openApp(anna, { path: "/map" });
  await mapOf(page)
    .getByRole("button", { name: /Vandalism.*Theft/ })
    .click();
  await inspect(page, "map-one-spot");
  await button(page, /^Theft/).click();
  await button(page, "Edit").click();
  await field(page, "The place in words (optional)").fill("Behind the shop");
  await button(page, "Save").click();
  await expect(words(page, /^(Edited|Where: Behind the shop)$/)).toHaveCount(2);
  await inspect(page, "report-edited");

  await button(page, "Back").click();
  await reportBy(anna, [group], { lat: 60.17, lng: 24.94 });
  await button(page, "Show 1 more outside this view").click();
  await expect(mapOf(page).getByRole("button", { name: /^Burglary/ })).toBeInViewport();
});
