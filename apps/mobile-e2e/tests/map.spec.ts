import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { FrameLocator, Page } from "@playwright/test";
import { writeDemoStreets } from "@watch/api/map/demo-streets";
import { ok } from "@watch/test-utils/http";
import { groupOf, type Person, signUp } from "@watch/test-utils/people";
import { spawnTestServer } from "@watch/test-utils/server-process";
import { button, expectAccessible, screenshot, words } from "../support/steps";
import { expect, test } from "../support/test";

const mapOf = (page: Page, title = "Map of reports and alerts") => page.getByTitle(title).contentFrame();

function report(author: Person, groupId: string, category: string, lat: number, lng: number) {
  const what = {
    category,
    description: "Seen from the kitchen window.",
    occurredAt: new Date().toISOString(),
  };
  return ok(author.post("/reports", { ...what, lat, lng, groupIds: [groupId] }));
}

/** Land alone is one colour. Streets, houses and their names make many. */
async function expectStreets(map: FrameLocator): Promise<void> {
  const colours = () =>
    map
      .locator("canvas")
      .evaluateAll((tiles: HTMLCanvasElement[]) =>
        Math.max(
          ...tiles.map(
            (tile) =>
              new Set(new Uint32Array(tile.getContext("2d")!.getImageData(0, 0, 256, 256).data.buffer)).size,
          ),
        ),
      );
  await expect.poll(colours).toBeGreaterThan(100);
}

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
  await screenshot(page, "map-empty");

  const map = mapOf(page);
  const theft = await report(bo, group.id, "theft", 59.3, 18);
  await expect(map.getByRole("status")).toHaveText("No street map here59.30000, 18.00000");
  const fire = await ok(bo.post("/alerts", { kind: "fire", groupIds: [group.id], lat: 59.302, lng: 18.004 }));
  await ok(bo.post(`/alerts/${fire.id}/resolve`, {}));
  await expect(map.getByLabel("Ended alert from <b>Bo</b>: Fire")).toBeAttached();
  await expect(map.locator("b")).toHaveCount(0);

  await page.goto("/app/map");
  await page.getByRole("tab", { name: "List" }).click();
  await expect(button(page, /^(Theft|Ended alert)/)).toHaveCount(2);
  await screenshot(page, "map-list");
  await expectAccessible(page);
  await button(page, "Filter: Everything").click();
  await screenshot(page, "map-filter");
  await page.getByRole("radio", { name: "Theft" }).click();
  await page.getByRole("tablist", { name: "View" }).getByRole("tab", { name: "Map" }).click();
  await expect(map.getByRole("button", { name: /^(Theft|Ended alert)/ })).toHaveCount(1);
  await expectAccessible(page);
  await map.getByRole("button", { name: "Theft" }).press("Enter");
  await expect(page).toHaveURL(`/app/reports/${theft.id}`);
});

test("the server's streets are drawn and kept, and a pin is placed on them with no connection", async ({
  openApp,
}) => {
  const dataDir = await mkdtemp(join(tmpdir(), "streets-"));
  await writeDemoStreets(dataDir);
  const server = await spawnTestServer({ env: { DATA_DIR: dataDir } });
  try {
    const anna = await signUp(server, "Anna");
    const group = await groupOf([anna]);
    await report(anna, group.id, "burglary", 59.301, 18.002);
    await report(anna, group.id, "vandalism", 59.2985, 17.998);
    const page = await openApp(anna, { path: "/map" });
    await expectStreets(mapOf(page));
    await expect(mapOf(page).getByText("Made-up streets")).toBeVisible();
    await expect(mapOf(page).getByText("No street map here")).toBeHidden();
    await screenshot(page, "map");

    await expect.poll(() => page.evaluate(`caches.match("/streets.pmtiles").then(Boolean)`)).toBe(true);
    await page.context().setOffline(true);
    await page.getByRole("tab", { name: "Home" }).click();
    await button(page, /^New report/)
      .first()
      .click();
    const picker = mapOf(page, "Map for placing the pin");
    await expectStreets(picker);
    await button(page, "Put the pin at the centre").click();
    await expect(words(page, /The pin is at (59\.300|59\.299)\d+, (18\.000|17\.999)\d+/)).toBeVisible();
    await picker.getByRole("group").click({ position: { x: 20, y: 20 } });
    await expect(words(page, /The pin is at 59\.30[1-3]\d+, 17\.99[5-8]\d+/)).toBeVisible();
    await screenshot(page, "map-picking");
  } finally {
    await server.stop();
    await rm(dataDir, { recursive: true });
  }
});
