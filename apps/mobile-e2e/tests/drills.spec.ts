import { ok } from "@watch/test-utils/http";
import { expectSounding, listening } from "../support/alarm";
import { atHome, reachOf } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, checkbox, heading, watchDialler, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("a drill is marked, never dials, gives way to a real alert, and shows who answered", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, group, raise } = await street(server);
  const [bos, cleos] = await Promise.all([
    openApp(bo, listening).then(atHome),
    openApp(cleo, { path: `/groups/${group.id}/drills` }),
  ]);
  await expect(words(cleos, "No drills yet")).toBeVisible();
  await button(cleos, "Hold a drill").tap();
  await button(cleos, "Start the drill now").tap();

  await expect(heading(bos, "Drill, not a real emergency: Fire")).toBeVisible();
  await expectSounding(bos, "drill");
  await inspect(bos, "drill");
  const dialled = await watchDialler(bos);
  await button(bos, "Call 112 (practice)").tap();
  await expect(words(bos, "nothing was dialled")).toBeVisible();
  await checkbox(bos, "I would call 112").tap();
  expect(dialled).toEqual([]);

  for (const result of [
    "Reached 1 of 2 members. Seen by 1.",
    /In the app.*Would call 112/,
    /E-mailed.*No answer/,
  ]) {
    await expect(words(cleos, result).last()).toBeVisible();
  }
  await inspect(cleos, "drill-results");
  await button(cleos, "End the drill").tap();
  await expect(heading(bos, "The drill is over")).toBeVisible();
  await button(cleos, "Back").tap();

  await raise(anna, "fire");
  await expect(heading(bos, "Fire: Anna Berg needs help")).toBeVisible();
  const drill = await ok(cleo.post(`/groups/${group.id}/drills`, { kind: "injury" }));
  await expect.poll(async () => (await reachOf(cleo, drill)).delivered).toBe(1);
  await expect(heading(bos, "Fire: Anna Berg needs help")).toBeVisible();
  await expectSounding(bos, "emergency");
});

test("a drill leads straight to the real emergency flow", async ({ server, openApp }) => {
  const { bo, cleo, group } = await street(server);
  await ok(cleo.post(`/groups/${group.id}/drills`, { kind: "crime" }));
  const page = await openApp(bo, listening);
  await button(page, "I have a real emergency").tap();
  await button(page, /^Fire/).tap();
  await expect(button(page, "Call 112")).toBeVisible();
  await expectSounding(page);
});
