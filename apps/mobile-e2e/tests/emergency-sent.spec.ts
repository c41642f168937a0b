import { ok } from "@watch/test-utils/http";
import { groupOf, type Person, signUp } from "@watch/test-utils/people";
import { alertsOf, announced, chooseKind, inspectStep, inStockholm } from "../support/emergency";
import { inspect } from "../support/inspect";
import { button, checkbox, field, heading, words } from "../support/steps";
import { street } from "../support/street";
import { expect, test } from "../support/test";

test("the confirmation follows who has it, who has seen it and who is coming, and the sender can add to it", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo } = await street(server);
  const dan = await signUp(server, "Dan Holm");
  await groupOf([dan, anna], { name: "Björken Homeowners' Association, stairs A to F" });
  const page = await openApp(anna, inStockholm);
  await chooseKind(page, "Injury");
  await button(page, "Alert my groups").click();
  await checkbox(page, "Björken").click();
  await button(page, "Send").click();

  await expect(announced(page, "Alert sent. Nobody has seen it yet.")).toBeAttached();
  await expect(words(page, "2 members in all")).toBeVisible();
  await expect(words(page, "does not contact the emergency services")).toBeVisible();
  await inspectStep(page, "sent");
  const [{ id }] = await alertsOf(bo);
  const answer = (person: Person, status: string) => ok(person.post(`/alerts/${id}/responses`, { status }));

  await answer(bo, "delivered");
  await expect(words(page, "1 phone has it")).toBeVisible();
  await server.skip(61_000);
  await page.reload();
  await expect(heading(page, "Nobody has seen your alert")).toBeVisible();
  await inspectStep(page, "unseen");

  await answer(cleo, "called_112");
  await expect(heading(page, "Nobody is coming yet")).toBeVisible();
  await answer(bo, "coming");
  await expect(announced(page, "Bo Ek is coming")).toBeAttached();
  await expect(words(page, /^Called 112$/)).toBeVisible();
  await ok(bo.post(`/alerts/${id}/replies`, { text: "At the street door. Which bell?" }));
  await expect(words(page, "Which bell?").first()).toBeInViewport();
  await inspectStep(page, "coming");

  await checkbox(page, "I am not at home").click();
  await expect(checkbox(page, "I am not at home")).toContainText("Shown with your alert");
  await page.context().setGeolocation({ latitude: 0, longitude: 18, accuracy: 8 });
  await button(page, /^Add a note/).click();
  await field(page, "Note").fill("In the laundry room");
  await inspectStep(page, "note");
  await button(page, "Send note").click();
  await button(page, /^Change what is wrong/).click();
  await inspectStep(page, "correct-kind");
  await button(page, "Fire").click();
  await button(page, /^Add a group/).click();
  await inspectStep(page, "add-group");
  await button(page, /^Björken/).click();
  await expect
    .poll(() => alertsOf(dan))
    .toMatchObject([{ id, kind: "fire", note: "In the laundry room", homeAddress: null, lat: 0 }]);

  const laptop = await openApp(anna);
  await expect(button(laptop, /^Your active alert: Fire/)).toContainText("Bo Ek is coming");
  await inspect(laptop, "home-card");
  await button(page, "I no longer need help").click();
  await inspectStep(page, "resolve");
  await button(page, "Help has arrived").click();
  await expect(heading(page, "Your alert has ended")).toBeVisible();
  await inspectStep(page, "ended");
  await expect(button(laptop, /^Your active alert/)).toBeHidden();
});

test("5. a second alert within 2 minutes is blocked with a wait message, and the first can be reopened", async ({
  server,
  openApp,
}) => {
  const { anna, bo, group } = await street(server);
  const page = await openApp(anna);
  await chooseKind(page, "Crime in progress");
  await button(page, "Alert my groups").click();
  const first = await ok(anna.post("/alerts", { kind: "scared", groupIds: [group.id] }));
  await button(page, "Send").click();

  await expect(heading(page, "Please wait before sending another alert")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/You can send it in [012]:\d\d/);
  await expect(button(page, "Call 112")).toBeInViewport();
  await expect(button(page, "Update my first alert")).toBeVisible();
  await inspectStep(page, "too-soon");
  expect(await alertsOf(bo)).toMatchObject([{ id: first.id, kind: "scared" }]);

  await ok(anna.post(`/alerts/${first.id}/resolve`, {}));
  await button(page, "Reopen my first alert").click();
  await expect(heading(page, "Alert sent")).toBeVisible();
  expect(await alertsOf(bo)).toMatchObject([{ id: first.id, kind: "crime", status: "active" }]);
});

test("the sender is told by name which group was not alerted, and which has closed the alert", async ({
  server,
  openApp,
}) => {
  const { anna, bo, cleo } = await street(server);
  const allotments = await groupOf([bo, anna], { name: "The Allotments" });
  const stair = await groupOf([cleo, anna], { name: "Stair B" });
  const page = await openApp(anna);
  await page.route(
    "/alerts",
    async (route) => {
      await ok(bo.delete(`/groups/${allotments.id}/members/${anna.id}`));
      await route.continue();
    },
    { times: 1 },
  );
  await chooseKind(page, "Fire");
  await button(page, "Alert my groups").click();
  await expect(checkbox(page, "The Allotments")).toBeChecked();
  await button(page, "Send").click();
  await expect(words(page, "The Allotments was not alerted")).toBeVisible();

  const [{ id }] = await alertsOf(cleo);
  await ok(cleo.post(`/alerts/${id}/closures`, { groupId: stair.id, reason: "The fire brigade is here" }));
  await expect(words(page, "Cleo Lind closed it for Stair B")).toBeVisible();
  await inspectStep(page, "caveats");
});
