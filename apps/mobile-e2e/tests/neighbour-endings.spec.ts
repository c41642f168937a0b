import { ok } from "@watch/test-utils/http";
import { expectSounding, listening } from "../support/alarm";
import { here } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, field, heading, screenshot, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("an all-clear is taken back on the screen while the same neighbour has another alert", async ({
  server,
  openApp,
}) => {
  const { anna, bo, raise } = await street(server);
  const first = await raise(anna, "scared");
  const page = await openApp(bo);
  await expect(heading(page, /^Feeling scared/)).toBeVisible();
  await ok(anna.post(`/alerts/${first.id}/withdraw`));
  await expect(heading(page, "All clear: Anna Berg sent it by mistake")).toBeVisible();

  await server.skip(2 * 60_000);
  await raise(anna, "crime");
  await expect(heading(page, "Crime in progress: Anna Berg needs help")).toBeVisible();
  await button(page, "Close").tap();
  await expect(heading(page, "Anna Berg still has another active alert")).toBeVisible();
  await expect(button(page, "Call 112")).toBeVisible();
  await screenshot(page, "another-active");
});

test("a coordinator's closing and an ending by itself are never good news", async ({ server, openApp }) => {
  const { anna, bo, cleo, raise } = await street(server);
  const alert = await raise(anna, "scared", here);
  const opening = { ...listening, path: `/alerts/${alert.id}` };
  const [bos, cleos] = await Promise.all([openApp(bo, opening), openApp(cleo, opening)]);
  await expect(heading(bos, "Feeling scared: Anna Berg needs help")).toBeVisible();
  await expectSounding(bos, "emergency");
  await expect(button(bos, /^Close this alert/)).toHaveCount(0);

  await button(cleos, "Close this alert for Birch Lane Watch").tap();
  await field(cleos, "Reason").fill("The police are with her");
  await inspect(cleos, "closing");
  await button(cleos, "Close it for the group").tap();
  await expect(words(bos, /Cleo Lind closed it for Birch Lane Watch/)).toBeVisible();
  await expect(words(bos, /not an all-clear: Anna Berg has not ended/)).toBeVisible();
  await expectSounding(bos);
  await inspect(bos, "closed");

  await server.skip(12 * 3_600_000 + 60_000);
  await expect(heading(bos, "Ended, nobody confirmed that Anna Berg is safe")).toBeVisible();
  await expect(button(bos, "Call 112")).toBeVisible();
  await inspect(bos, "unconfirmed");
});
