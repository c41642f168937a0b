import { screenPath } from "@watch/shared/contracts/screens";
import { ok } from "@watch/test-utils/http";
import { groupOf, signUp } from "@watch/test-utils/people";
import { expectSounding, listening } from "../support/alarm";
import { alertsOf, atHome, chooseKind, inspectStep, pressAtOnce } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, checkbox, heading, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("with nobody coming the sender tells everyone again, and the helper is rung when the danger changes", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, raise } = await street(server);
  const dan = await signUp(server, "Dan Holm");
  await groupOf([dan, anna], { name: "The Allotments" });
  const { id } = await raise(anna, "injury");
  await ok(cleo.post(`/alerts/${id}/responses`, { status: "cannot_help" }));
  await server.skip(61_000);
  const annas = await openApp(anna);
  await button(annas, /^Your active alert/).click();
  await expect(heading(annas, "Nobody is coming yet")).toBeVisible();
  await expect(words(annas, "Cleo Lind")).toBeVisible();
  await ok(bo.post(`/alerts/${id}/responses`, { status: "seen" }));
  await expect(words(annas, "Bo Ek")).toBeVisible();
  await inspectStep(annas, "nobody-coming");

  const bos = await atHome(await openApp(bo, listening));
  await button(annas, "Also alert The Allotments").click();
  await expect.poll(() => alertsOf(dan)).toMatchObject([{ id }]);
  await button(annas, "Tell everyone again").click();
  await expect(words(annas, "Your alert was sent again")).toBeVisible();
  await checkbox(bos, "I'm coming").click();
  await expect(heading(annas, "Bo Ek is coming")).toBeVisible();
  await button(bos, "Close").click();
  await expectSounding(bos);

  await ok(anna.patch(`/alerts/${id}`, { kind: "crime" }));
  await ok(anna.post(`/alerts/${id}/replies`, { text: "He has a knife, do not come in" }));
  await expectSounding(bos, "emergency");
  await expect(words(bos, "has changed to: Crime in progress")).toBeInViewport();
  await expect(words(bos, "He has a knife").first()).toBeInViewport();
  await inspect(bos, "danger-changed");
  await button(bos, "Silence").click();
  await expectSounding(bos);
});

test("someone whose alerts go to coordinators is told so, sees a neighbour's alert in their flow, and is passed on", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo, group, raise } = await street(server);
  const cleos = await openApp(cleo, { path: screenPath("Roster", { groupId: group.id }) });
  await button(cleos, /Bo Ek/).click();
  await button(cleos, /^Alerts go to coordinators only/).click();
  await button(cleos, "Coordinators only").click();
  const bos = await openApp(bo);
  await expect(words(bos, "Your alerts go to the coordinators first")).toBeVisible();
  await inspect(bos, "held-warning");

  await chooseKind(bos, "Fire");
  await raise(anna, "injury");
  await expect(button(bos, /Injury: Anna Berg needs help/)).toBeVisible();
  await inspectStep(bos, "neighbour-in-flow");
  await button(cleos, "Close").click();
  await pressAtOnce(bos, "Alert my groups");
  await pressAtOnce(bos, "Send");
  await expect(words(bos, "it went to the coordinators only")).toBeVisible();
  expect(await alertsOf(anna)).toHaveLength(1);
  await inspect(cleos, "held-alert");
  await button(cleos, "Pass it on to everyone").click();
  await expect(words(bos, "it went to the coordinators only")).toHaveCount(0);
  expect(await alertsOf(anna)).toHaveLength(2);
});
